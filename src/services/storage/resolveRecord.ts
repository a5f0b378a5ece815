import type { z } from 'zod';
import type { EncryptedRecord } from '../../types/storage';
import type { RecordCipher, UnreadableReason } from './RecordCipher';

export interface RecordVersion<Value> {
  value: Value;
  updatedAt: number;
}

export interface ResolvedRecord<Value> {
  id: string;
  /** Null if the record is deleted or has no readable version. */
  readableVersion: RecordVersion<Value> | null;
  /** Set if the user misses the record, or a change to it. */
  unreadableReason: UnreadableReason | null;
}

/** Decrypts `stored`, or `fallback` if `stored` is unreadable. */
export async function resolveRecord<Value>(
  cipher: RecordCipher,
  schema: z.ZodType<Value>,
  stored: EncryptedRecord,
  fallback: EncryptedRecord | undefined,
): Promise<ResolvedRecord<Value>> {
  const { id, updatedAt } = stored;
  const result = await cipher.decryptRecord(stored, schema);
  if (result.status === 'readable') {
    return { id, readableVersion: { value: result.value, updatedAt }, unreadableReason: null };
  }
  if (result.status === 'deleted') {
    return { id, readableVersion: null, unreadableReason: null };
  }
  if (fallback) {
    const { readableVersion } = await resolveRecord(cipher, schema, fallback, undefined);
    return { id, readableVersion, unreadableReason: result.reason };
  }
  // Without a fallback, a tombstone deletes nothing that this device has shown.
  const isTombstone = stored.deletedAt !== null && result.reason !== 'damaged';
  return { id, readableVersion: null, unreadableReason: isTombstone ? null : result.reason };
}
