import type { z } from 'zod';
import type { EncryptedRecord } from '../../types/storage';
import { hasErrorCode } from '../../utils/errors/AppError';
import type { MasterKeyring } from './MasterKeyring';

export const RECORD_FORMAT_VERSION = 1;

export type RecordHeader = Pick<EncryptedRecord, 'id' | 'type' | 'updatedAt' | 'deletedAt'>;
export type UnreadableReason = 'waitingForKey' | 'newerFormat' | 'damaged';

export type DecryptedRecord<Value> =
  | { status: 'readable'; value: Value }
  | { status: 'deleted' }
  | { status: 'unreadable'; reason: UnreadableReason };

function getAssociatedData({ id, type, updatedAt, deletedAt }: RecordHeader): string {
  return JSON.stringify([id, type, updatedAt, deletedAt]);
}

/** Encrypts record payloads. The header is authenticated, so it cannot be altered or swapped. */
export class RecordCipher {
  constructor(private readonly keyring: MasterKeyring) {}

  isKeyAvailable(masterKeyId: string): Promise<boolean> {
    return this.keyring.getKey(masterKeyId).then(
      () => true,
      () => false,
    );
  }

  /** A tombstone encrypts an empty payload, and `value` is ignored. */
  async encryptRecord(header: RecordHeader, value: unknown): Promise<EncryptedRecord> {
    const plaintext = header.deletedAt === null ? JSON.stringify(value) : '';
    return {
      ...header,
      masterKeyId: this.keyring.activeKeyId,
      formatVersion: RECORD_FORMAT_VERSION,
      payload: await this.keyring.activeKey.encryptText(plaintext, getAssociatedData(header)),
    };
  }

  async decryptRecord<Value>(
    record: EncryptedRecord,
    schema: z.ZodType<Value>,
  ): Promise<DecryptedRecord<Value>> {
    if (record.formatVersion > RECORD_FORMAT_VERSION) {
      return { status: 'unreadable', reason: 'newerFormat' };
    }
    try {
      const key = await this.keyring.getKey(record.masterKeyId);
      const plaintext = await key.decryptText(record.payload, getAssociatedData(record));
      return record.deletedAt === null
        ? { status: 'readable', value: schema.parse(JSON.parse(plaintext)) }
        : { status: 'deleted' };
    } catch (error) {
      const isKeyMissing = hasErrorCode(error, 'masterKeyMissing', 'keychainUnavailable');
      return { status: 'unreadable', reason: isKeyMissing ? 'waitingForKey' : 'damaged' };
    }
  }
}
