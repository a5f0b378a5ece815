import fs from 'node:fs';
import { version as currentVersion } from '../../package.json';
import * as localCollectionModule from '../../src/services/storage/LocalCollection';
import * as settingsGroupModule from '../../src/services/storage/SettingsGroup';
import { importBackupText } from '../../test/support/backups';
import { openTestDatabase } from '../../test/support/createTestPlatform';
import { createTestServices, type TestServices } from '../../test/support/createTestServices';
import { recordInstances } from '../../test/support/recordInstances';
import { FakeKeychain } from '../standIns/FakeKeychain';
import { MemoryKeyValueStore } from '../standIns/MemoryKeyValueStore';
import { MemorySyncStore } from '../standIns/MemorySyncStore';
import {
  FIXTURE_BACKUP_PASSPHRASE,
  FIXTURE_PASSCODE,
  getFixturePaths,
  listFixtureVersions,
  type ExpectedRecord,
  type FixtureManifest,
} from './fixtureFiles';

afterEach(() => jest.restoreAllMocks());

function readManifest(version: string): FixtureManifest {
  return JSON.parse(fs.readFileSync(getFixturePaths(version).manifest, 'utf8'));
}

/** A collection's first constructor argument is its record type, and a settings group's is its key. */
function indexByName(creations: ReturnType<typeof recordInstances>) {
  return new Map(creations.map(({ constructorArguments: [name], instance }) => [name, instance]));
}

/** Launches the current code on the storage that `version` left. */
async function launchOnFixture(version: string) {
  const { keychainItems, settingsItems } = readManifest(version);
  const localCollections = recordInstances(localCollectionModule, 'LocalCollection');
  const settingsGroups = recordInstances(settingsGroupModule, 'SettingsGroup');
  // A sync at launch would change the sync settings.
  const syncStore = new MemorySyncStore();
  syncStore.status = { isAvailable: false };
  const services = await createTestServices({
    database: await openTestDatabase(fs.readFileSync(getFixturePaths(version).database)),
    keychain: new FakeKeychain(new Map(Object.entries(keychainItems))),
    keyValueStore: new MemoryKeyValueStore(new Map(Object.entries(settingsItems))),
    syncStore,
  });
  return {
    services,
    localCollectionsByType: indexByName(localCollections),
    settingsGroupsByKey: indexByName(settingsGroups),
  };
}

function readSyncedRecords({ storage }: TestServices, expectedRecords: ExpectedRecord[]) {
  return Promise.all(
    expectedRecords.map(async ({ type, value: { id } }) => {
      const value = storage.records.findCollection(type)?.findRecord(id);
      return { type, value: value && (await storage.secrets.decryptFields(value)) };
    }),
  );
}

function listSettingsEntries(settingsItems: Record<string, string>) {
  return Object.entries(settingsItems).filter(([key]) => key.startsWith('settings.'));
}

function collectTypes(records: readonly { type: string }[]) {
  return new Set(records.map(({ type }) => type));
}

describe.each(listFixtureVersions())('the data of release %s', version => {
  const { expectedSyncedRecords, expectedLocalRecords, expectedMetricSamples, settingsItems } =
    readManifest(version);

  test('every synced record opens, with its secrets', async () => {
    const { services } = await launchOnFixture(version);

    expect(await readSyncedRecords(services, expectedSyncedRecords)).toMatchObject(
      expectedSyncedRecords,
    );
  });

  test('every local record opens', async () => {
    const { localCollectionsByType } = await launchOnFixture(version);

    for (const { type, value } of expectedLocalRecords) {
      expect(await localCollectionsByType.get(type).findRecord(value.id)).toMatchObject(value);
    }
  });

  test('the metric samples load', async () => {
    const { services } = await launchOnFixture(version);
    const [{ serverId, sampledAt }] = expectedMetricSamples;
    jest.spyOn(services.platform.clock, 'getTime').mockReturnValue(sampledAt);

    expect(await services.metricSamples.listLatestSamples(serverId, 1)).toMatchObject(
      expectedMetricSamples,
    );
  });

  test('every setting keeps its value', async () => {
    const { settingsGroupsByKey } = await launchOnFixture(version);

    for (const [key, json] of listSettingsEntries(settingsItems)) {
      expect(settingsGroupsByKey.get(key).getValues()).toMatchObject(JSON.parse(json));
    }
  });

  test('the passcode unlocks the app', async () => {
    const { services } = await launchOnFixture(version);

    expect(await services.appLock.unlockWithPasscode(FIXTURE_PASSCODE)).toBe(true);
  });

  test('the backup restores every synced record on a new device', async () => {
    const services = await createTestServices();
    const backupText = fs.readFileSync(getFixturePaths(version).backup, 'utf8');

    await importBackupText(services, backupText, { passphrase: FIXTURE_BACKUP_PASSPHRASE });

    expect(await readSyncedRecords(services, expectedSyncedRecords)).toMatchObject(
      expectedSyncedRecords,
    );
  });
});

describe('the fixture of the current version', () => {
  const { expectedSyncedRecords, expectedLocalRecords, settingsItems } =
    readManifest(currentVersion);

  test('has a record of every synced type', async () => {
    const { services } = await launchOnFixture(currentVersion);

    expect(collectTypes(expectedSyncedRecords)).toEqual(
      collectTypes(services.storage.records.listCollections()),
    );
  });

  test('has a record of every local type', async () => {
    const { localCollectionsByType } = await launchOnFixture(currentVersion);

    expect(collectTypes(expectedLocalRecords)).toEqual(new Set(localCollectionsByType.keys()));
  });

  test('has every settings group', async () => {
    const { settingsGroupsByKey } = await launchOnFixture(currentVersion);

    expect(new Set(listSettingsEntries(settingsItems).map(([key]) => key))).toEqual(
      new Set(settingsGroupsByKey.keys()),
    );
  });
});
