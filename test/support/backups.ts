import { randomUUID } from 'node:crypto';
import { exportBackup } from '../../src/services/backup/backupExport';
import { decryptBackup, parseBackupFile } from '../../src/services/backup/backupFile';
import { importBackup } from '../../src/services/backup/backupImport';
import type { TestServices } from './createTestServices';

const PASSPHRASE = randomUUID();

export async function exportBackupText(services: TestServices, passphrase: string = PASSPHRASE) {
  await exportBackup(services, passphrase);
  return Buffer.from(services.platform.deviceFiles.sharedFiles.at(-1)!.bytes).toString();
}

export async function importBackupText(
  services: TestServices,
  text: string,
  { passphrase = PASSPHRASE as string, restoresDeleted = false } = {},
) {
  const content = await decryptBackup(services.platform.crypto, parseBackupFile(text), passphrase);
  await importBackup(services.storage, content, { restoresDeleted });
}
