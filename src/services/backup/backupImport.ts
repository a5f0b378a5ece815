import type { DeviceFiles } from '../../types/deviceFiles';
import type { EncryptedRecord } from '../../types/storage';
import { AppError } from '../../utils/errors/AppError';
import { pickTextFile } from '../pickTextFile';
import type { AppStorage } from '../storage/openStorage';
import type { RecordStore } from '../storage/RecordStore';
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
  /** Above the backed-up version or the tombstone that it replaces, and below any later edit. */
  nextUpdatedAt: number;
}

/** Resolves null if the user cancels. */
export async function pickBackupFile(deviceFiles: DeviceFiles): Promise<BackupFile | null> {
  const file = await pickTextFile(deviceFiles, MAX_BACKUP_BYTES);
  return file && parseBackupFile(file.text);
}

function getImportEffect(
  record: BackupRecord,
  stored: EncryptedRecord | undefined,
  isStoredReadable: boolean,
): ImportEffect {
  if (!stored) {
    return 'added';
  }
  const isBackupNewer = record.updatedAt > stored.updatedAt;
  if (stored.deletedAt !== null) {
    return isBackupNewer ? 'added' : 'deletedSinceBackup';
  }
  const isSameVersion = record.updatedAt === stored.updatedAt;
  return isBackupNewer || (isSameVersion && !isStoredReadable) ? 'updated' : 'unchanged';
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
      effect: getImportEffect(record, stored, collection.findRecord(record.value.id) !== undefined),
      nextUpdatedAt: Math.max(record.updatedAt, stored?.updatedAt ?? 0) + 1,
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
  return store.commitLocalChanges(async () => {
    const items = (await planImport(store, content)).filter(item =>
      isImported(item, restoresDeleted),
    );
    return Promise.all(
      items.map(async ({ record: { type, value }, nextUpdatedAt }) =>
        store.cipher.encryptRecord(
          { id: value.id, type, updatedAt: nextUpdatedAt, deletedAt: null },
          await secrets.encryptFields(value),
        ),
      ),
    );
  });
}
