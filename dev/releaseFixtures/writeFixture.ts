/** Writes the fixture of the version in package.json. README.md says when to run it. */
import fs from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { z } from 'zod';
import { version } from '../../package.json';
import { exportBackup } from '../../src/services/backup/backupExport';
import { createAppServices, type AppServices } from '../../src/services/createAppServices';
import { encryptedRecordSchema } from '../../src/types/storage';
import { createTestPlatform } from '../../test/support/createTestPlatform';
import { FakeLlmServer } from '../../test/support/FakeLlmServer';
import {
  FIXTURE_BACKUP_PASSPHRASE,
  getFixturePaths,
  type ExpectedRecord,
  type FixtureManifest,
} from './fixtureFiles';
import { populateDevice } from './populateDevice';

const anyRecordSchema = z.looseObject({ id: z.string() });

async function decryptTable(
  { platform, storage }: AppServices,
  tableName: 'records' | 'localRecords',
): Promise<ExpectedRecord[]> {
  const records: ExpectedRecord[] = [];
  for (const row of await platform.database.executeStatement(`SELECT * FROM ${tableName}`)) {
    const record = encryptedRecordSchema.parse({ deletedAt: null, ...row });
    const result = await storage.records.cipher.decryptRecord(record, anyRecordSchema);
    if (result.status === 'readable') {
      records.push({ type: record.type, value: await storage.secrets.decryptFields(result.value) });
    }
  }
  return records;
}

async function writeFixture(): Promise<void> {
  const llm = new FakeLlmServer();
  const platform = await createTestPlatform({ http: llm });
  const services = await createAppServices(platform);
  await populateDevice(services, llm);
  await exportBackup(services, FIXTURE_BACKUP_PASSPHRASE);
  const manifest: FixtureManifest = {
    keychainItems: Object.fromEntries(platform.keychain.items),
    settingsItems: await platform.keyValueStore.getAllItems(),
    expectedSyncedRecords: await decryptTable(services, 'records'),
    expectedLocalRecords: await decryptTable(services, 'localRecords'),
    expectedMetricSamples: await platform.database.executeStatement('SELECT * FROM metricSamples'),
  };

  const paths = getFixturePaths(version);
  const formatOptions = { ...(await resolveConfig(paths.manifest)), filepath: paths.manifest };
  fs.mkdirSync(paths.directory, { recursive: true });
  fs.writeFileSync(paths.database, platform.database.exportFile());
  fs.writeFileSync(paths.backup, platform.deviceFiles.sharedFiles[0].bytes);
  fs.writeFileSync(paths.manifest, await format(JSON.stringify(manifest), formatOptions));
  services.dispose();
  console.log(`Wrote ${paths.directory}`);
}

writeFixture().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
