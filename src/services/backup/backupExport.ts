import { format } from 'date-fns/format';
import { encodeUtf8 } from '../../utils/bytes';
import type { CoreServices } from '../createCoreServices';
import { requireDeviceOwner } from '../lock/deviceOwner';
import type { AppStorage } from '../storage/openStorage';
import { encryptBackup, type BackupRecord } from './backupFile';

export const MIN_PASSPHRASE_LENGTH = 10;

interface CollectedRecords {
  records: BackupRecord[];
  /** Records that this device cannot decrypt. */
  skippedCount: number;
}

async function collectRecords({ records: store, secrets }: AppStorage): Promise<CollectedRecords> {
  const collected: CollectedRecords = { records: [], skippedCount: 0 };
  for (const collection of store.listCollections()) {
    const unreadableIds = [...collection.store.getState().unreadableReasonsById.keys()];
    collected.skippedCount += unreadableIds.filter(id => !collection.findRecord(id)).length;
    for (const { value, updatedAt } of collection.listVersions()) {
      const decryptedValue = await secrets.decryptFields(value).catch(() => null);
      if (decryptedValue) {
        collected.records.push({ type: collection.type, updatedAt, value: { ...decryptedValue } });
      } else {
        collected.skippedCount += 1;
      }
    }
  }
  return collected;
}

/** Offers every synced record, as one encrypted file, to the share sheet. Resolves the number left out. */
export async function exportBackup(
  { platform, storage }: Pick<CoreServices, 'platform' | 'storage'>,
  passphrase: string,
): Promise<number> {
  const { biometrics, clock, crypto, deviceFiles } = platform;
  await requireDeviceOwner(biometrics, 'Export a backup of Rackside');
  const createdAt = clock.getTime();
  const { records, skippedCount } = await storage.records.runExclusive(() =>
    collectRecords(storage),
  );
  const text = await encryptBackup(crypto, { createdAt, records }, passphrase);
  const path = `${deviceFiles.temporaryDirectory}/Rackside backup ${format(createdAt, 'yyyy-MM-dd')}.json`;
  try {
    await deviceFiles.writeFile(path, encodeUtf8(text));
    await deviceFiles.shareFile(path);
  } finally {
    await deviceFiles.removePath(path);
  }
  return skippedCount;
}
