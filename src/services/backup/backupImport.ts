import type { DeviceFiles } from '../../types/deviceFiles';
import type { EncryptedRecord } from '../../types/storage';
import { AppError } from '../../utils/errors/AppError';
import { pickTextFile } from '../pickTextFile';
import type { AppStorage } from '../storage/openStorage';
import { RECORD_FORMAT_VERSION } from '../storage/RecordCipher';
import type { RecordStore } from '../storage/RecordStore';
import type { RecordVersion } from '../storage/resolveRecord';
import {
  parseBackupFile,
  type BackupContent,
  type BackupFile,
  type BackupRecord,
} from './backupFile';

const MAX_BACKUP_BYTES = 32 * 1024 * 1024;

export type ImportEffect = 'added' | 'updated' | 'unchanged' | 'deletedSinceBackup';

export interface ImportItem {
  record: BackupRecord;
  effect: ImportEffect;
  stored: EncryptedRecord | undefined;
}

/** Resolves null if the user cancels. */
export async function pickBackupFile(deviceFiles: DeviceFiles): Promise<BackupFile | null> {
  const file = await pickTextFile(deviceFiles, MAX_BACKUP_BYTES);
  return file && parseBackupFile(file.text);
}

function getImportEffect(
  record: BackupRecord,
  stored: EncryptedRecord | undefined,
  readableVersion: RecordVersion<unknown> | undefined,
): ImportEffect {
  if (readableVersion) {
    return record.updatedAt > readableVersion.updatedAt ? 'updated' : 'unchanged';
  }
  const isDeletedSince =
    stored && stored.deletedAt !== null && stored.updatedAt >= record.updatedAt;
  return isDeletedSince ? 'deletedSinceBackup' : 'added';
}

/** A newer edit or format that this device cannot read is kept, and the import becomes its fallback. */
function isFallback({ record, effect, stored }: ImportItem): boolean {
  if (!stored) {
    return false;
  }
  const hasNewerEdit = effect !== 'deletedSinceBackup' && stored.updatedAt > record.updatedAt;
  return hasNewerEdit || stored.formatVersion > RECORD_FORMAT_VERSION;
}

/** Returns a time above the backed-up version or the tombstone that it replaces, and below any later edit. */
function calculateUpdatedAt(item: ImportItem): number {
  const { record, stored } = item;
  return isFallback(item)
    ? record.updatedAt
    : Math.max(record.updatedAt, stored?.updatedAt ?? 0) + 1;
}

/** Compares a backup with the stored records, and changes nothing. */
export async function planImport(
  store: RecordStore,
  { records }: BackupContent,
): Promise<ImportItem[]> {
  const storedById = await store.table.findRecords(records.map(({ value }) => value.id));
  return records.map(record => {
    const collection = store.findCollection(record.type);
    if (!collection?.schema.safeParse(record.value).success) {
      throw new AppError(
        'backupTooNew',
        `a record of type "${record.type}" matches no known schema`,
      );
    }
    const stored = storedById.get(record.value.id);
    return {
      record,
      stored,
      effect: getImportEffect(record, stored, collection.findVersion(record.value.id)),
    };
  });
}

export function isImported({ effect }: ImportItem, restoresDeleted: boolean): boolean {
  return effect === 'deletedSinceBackup' ? restoresDeleted : effect !== 'unchanged';
}

/** Merges a backup in one transaction. Nothing is deleted, and a newer stored record is kept. */
export function importBackup(
  { records: store, secrets }: AppStorage,
  content: BackupContent,
  { restoresDeleted }: { restoresDeleted: boolean },
): Promise<void> {
  async function encryptItem(item: ImportItem): Promise<EncryptedRecord> {
    const { type, value } = item.record;
    return store.cipher.encryptRecord(
      { id: value.id, type, updatedAt: calculateUpdatedAt(item), deletedAt: null },
      await secrets.encryptFields(value),
    );
  }

  return store.commitLocalChanges(async () => {
    const items = (await planImport(store, content)).filter(item =>
      isImported(item, restoresDeleted),
    );
    return {
      records: await Promise.all(items.filter(item => !isFallback(item)).map(encryptItem)),
      fallbacks: await Promise.all(items.filter(isFallback).map(encryptItem)),
    };
  });
}
