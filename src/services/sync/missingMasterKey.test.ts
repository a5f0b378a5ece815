import { buildServer } from '../../../test/support/buildServer';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { startSyncDevice } from '../../../test/support/startSyncDevice';

const SERVER = buildServer();
const EDITED_SERVER = { ...SERVER, name: 'edited' };

/** Holds SERVER, and lacks the master key of `otherDevice`. */
let device;
let otherDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await startSyncDevice(await createTestPlatform());
  await device.servers.saveRecord(SERVER);
  await device.sync.enableSync();
  const { syncStore, keychain } = device.platform;
  otherDevice = await startSyncDevice(await createTestPlatform({ syncStore }));
  otherDevice.platform.keychain.receiveItems(keychain);
  await otherDevice.sync.enableSync();
});

afterEach(() => jest.clearAllTimers());

async function syncFromOtherDevice() {
  await otherDevice.sync.syncNow();
  await device.sync.syncNow();
}

async function deliverMasterKey() {
  device.platform.keychain.receiveItems(otherDevice.platform.keychain);
  await device.storage.records.retryWaitingRecords();
}

describe('an edit whose master key is missing', () => {
  beforeEach(async () => {
    await otherDevice.servers.saveRecord(EDITED_SERVER);
    await syncFromOtherDevice();
  });

  test('counts as waiting', () => {
    expect(device.servers.countUnreadableRecords('waitingForKey')).toBe(1);
  });

  test('leaves the previous version readable after a restart', async () => {
    const restartedDevice = await startSyncDevice(device.platform);

    expect(restartedDevice.servers.listRecords()).toEqual([SERVER]);
  });

  test('leaves the previous version readable after a second edit', async () => {
    await otherDevice.servers.saveRecord({ ...SERVER, name: 'edited again' });

    await syncFromOtherDevice();

    expect(device.servers.listRecords()).toEqual([SERVER]);
  });

  test('causes no state change at a keychain poll', async () => {
    const state = device.servers.store.getState();

    await device.storage.records.retryWaitingRecords();

    expect(device.servers.store.getState()).toBe(state);
  });

  test('applies when the key arrives', async () => {
    await deliverMasterKey();

    expect(device.servers.listRecords()).toEqual([EDITED_SERVER]);
  });
});

describe('a delete whose master key is missing', () => {
  beforeEach(async () => {
    await otherDevice.servers.deleteRecord(SERVER.id);
    await syncFromOtherDevice();
  });

  test('notifies deletion listeners when the key arrives', async () => {
    const listener = jest.fn();
    device.servers.subscribeToDeletions(listener);

    await deliverMasterKey();

    expect(listener).toHaveBeenCalledWith(SERVER.id);
  });

  test('leaves no fallback when the key arrives', async () => {
    await deliverMasterKey();

    const { database } = device.platform;
    expect(await database.executeStatement('SELECT * FROM fallbackRecords')).toEqual([]);
  });

  test('does not count as waiting on a new device', async () => {
    const { syncStore } = device.platform;
    const newDevice = await startSyncDevice(await createTestPlatform({ syncStore }));

    await newDevice.sync.enableSync();

    expect(newDevice.servers.countUnreadableRecords('waitingForKey')).toBe(0);
  });
});
