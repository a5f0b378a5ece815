import { FakeKeychain } from '../../../dev/standIns/FakeKeychain';
import { MemorySyncStore } from '../../../dev/standIns/MemorySyncStore';
import { buildServer } from '../../../test/support/buildServer';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { startSyncDevice } from '../../../test/support/startSyncDevice';
import { AppError } from '../../utils/errors/AppError';
import { SYNC_INTERVAL_MS } from './SyncEngine';
import { KEY_POLL_INTERVAL_MS } from './watchForMasterKeys';
import { CALL_TIMEOUT_MS } from './withCallTimeout';

const SERVER = buildServer();
let syncStore;
let keychain;

beforeEach(() => {
  jest.useFakeTimers();
  syncStore = new MemorySyncStore();
  keychain = new FakeKeychain();
});

afterEach(() => jest.clearAllTimers());

async function startDevice(overrides = {}) {
  const device = await startSyncDevice(
    await createTestPlatform({ syncStore, keychain, ...overrides }),
  );
  await device.sync.enableSync();
  return device;
}

async function startDeviceWithServer() {
  const device = await startDevice();
  await device.servers.saveRecord(SERVER);
  await device.sync.syncNow();
  return device;
}

async function syncDevices(...devices) {
  for (const device of [...devices, ...devices]) {
    await device.sync.syncNow();
  }
}

test('an empty device that turns sync on receives every record', async () => {
  const first = await startDevice();
  await first.servers.saveRecords([buildServer(), buildServer(), buildServer()]);
  await first.sync.syncNow();
  syncStore.pageSize = 2;

  const second = await startDevice();

  expect(second.servers.listRecords()).toEqual(first.servers.listRecords());
  expect(syncStore.recordsById.size).toBe(3);
});

test('keeps a record that a pull omits', async () => {
  const device = await startDeviceWithServer();
  syncStore.recordsById.clear();

  await device.sync.syncNow();

  expect(device.servers.listRecords()).toEqual([SERVER]);
});

test('an edit from a device whose clock is behind beats the version that it was made on', async () => {
  const first = await startDeviceWithServer();
  const second = await startDevice();
  second.platform.clock.wallOffsetMs = -86_400_000;

  await second.servers.saveRecord({ ...SERVER, name: 'edited' });
  await syncDevices(second, first);

  expect(first.servers.findRecord(SERVER.id).name).toBe('edited');
});

test.each([
  ['an older edit does not bring', 1000, 0],
  ['an edit at the same time does not bring', 2000, 0],
  ['a newer edit brings', 3000, 1],
])('%s a deleted record back', async (_title, editOffsetMs, expectedCount) => {
  const first = await startDeviceWithServer();
  const second = await startDevice();
  first.platform.clock.wallOffsetMs = 2000;
  second.platform.clock.wallOffsetMs = editOffsetMs;

  await first.servers.deleteRecord(SERVER.id);
  await second.servers.saveRecord({ ...SERVER, name: 'edited' });
  await syncDevices(first, second);

  expect(first.servers.listRecords()).toHaveLength(expectedCount);
});

test('pushes an offline change after a restart', async () => {
  const device = await startDevice();
  device.platform.network.setState({ isConnected: false });
  await device.servers.saveRecord(SERVER);
  await device.sync.syncNow();
  device.dispose();
  device.platform.network.setState({ isConnected: true });

  await (await startSyncDevice(device.platform)).sync.syncNow();

  expect(syncStore.recordsById.has(SERVER.id)).toBe(true);
});

test('opens a waiting record when its master key arrives', async () => {
  await startDeviceWithServer();
  const second = await startDevice({ keychain: new FakeKeychain() });
  expect(second.servers.countUnreadableRecords('waitingForKey')).toBe(1);

  second.platform.keychain.receiveItems(keychain);
  jest.advanceTimersByTime(KEY_POLL_INTERVAL_MS);
  await new Promise(resolve => second.servers.store.subscribe(resolve));

  expect(second.servers.listRecords()).toEqual([SERVER]);
});

test('refuses to overwrite a record from a newer format version', async () => {
  await startDeviceWithServer();
  syncStore.recordsById.get(SERVER.id).record.formatVersion = 2;
  const second = await startDevice();

  await expect(second.servers.saveRecord(SERVER)).rejects.toMatchObject({ code: 'databaseTooNew' });
});

test('reports iCloud as unavailable when signed out, and keeps local data', async () => {
  const device = await startDeviceWithServer();
  syncStore.status = { isAvailable: false };

  await device.sync.syncNow();

  expect(device.sync.store.getState().error.code).toBe('syncUnavailable');
  expect(device.servers.listRecords()).toEqual([SERVER]);
});

describe('after an account change', () => {
  let device;
  let otherStore;

  beforeEach(async () => {
    device = await startDeviceWithServer();
    otherStore = Object.assign(new MemorySyncStore(), {
      status: { isAvailable: true, accountId: 'account-2' },
    });
    device.platform.syncStore = otherStore;
    await device.servers.saveRecord(buildServer());
    await device.sync.syncNow();
  });

  test('uploads nothing unasked', () => {
    expect(otherStore.recordsById.size).toBe(0);
  });

  test('uploads every record once the user agrees', async () => {
    await device.sync.uploadToCurrentAccount();

    expect(otherStore.recordsById.size).toBe(2);
  });

  test('the consent does not extend to a third account', async () => {
    jest.spyOn(otherStore, 'getStatus').mockRejectedValueOnce(new AppError('noNetwork', 'offline'));
    await Promise.allSettled([device.sync.uploadToCurrentAccount()]);

    otherStore.status = { isAvailable: true, accountId: 'account-3' };
    await device.sync.syncNow();

    expect(otherStore.recordsById.size).toBe(0);
  });
});

test('stays off without device authentication', async () => {
  const device = await startSyncDevice(await createTestPlatform());
  device.platform.biometrics.ownerVerification = 'rejected';

  await expect(device.sync.enableSync()).rejects.toMatchObject({ code: 'deviceOwnerRejected' });

  expect(device.sync.settings.getValues().isEnabled).toBe(false);
});

test('halves a batch that is too large', async () => {
  const device = await startDevice();
  await device.servers.saveRecords([buildServer(), buildServer()]);
  jest
    .spyOn(syncStore, 'pushRecords')
    .mockRejectedValueOnce(new AppError('syncBatchTooLarge', 'limit'));

  await device.sync.syncNow();

  expect(syncStore.pushRecords.mock.calls.map(([requests]) => requests.length)).toEqual([2, 1, 1]);
});

test('pulls everything again when the change token has expired', async () => {
  const device = await startDeviceWithServer();
  jest
    .spyOn(syncStore, 'pullChanges')
    .mockRejectedValueOnce(new AppError('syncTokenExpired', 'expired'));

  await device.sync.syncNow();

  expect(syncStore.pullChanges).toHaveBeenLastCalledWith(null);
});

test.each([
  ['a change', 1000, device => device.servers.saveRecord(SERVER)],
  ['the return to the foreground', 0, device => device.platform.lifecycle.setActivity('active')],
  [
    'the return of the network',
    0,
    device => device.platform.network.setState({ isConnected: true }),
  ],
  ['a launch', 0, device => startSyncDevice(device.platform)],
  ['the interval', SYNC_INTERVAL_MS, () => {}],
])('starts a cycle after %s', async (_title, delayMs, triggerSync) => {
  const device = await startDevice();
  jest.spyOn(syncStore, 'getStatus');

  await triggerSync(device);
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(syncStore.getStatus).toHaveBeenCalled();
});

test('retries a call that does not answer, with backoff', async () => {
  const device = await startDevice();
  const startTime = Date.now();
  const callTimes = [];
  syncStore.getStatus = () => new Promise(() => callTimes.push(Date.now() - startTime));

  device.sync.syncNow();
  await jest.advanceTimersByTimeAsync(2 * CALL_TIMEOUT_MS + 6000);

  expect(callTimes).toEqual([0, CALL_TIMEOUT_MS + 2000, 2 * CALL_TIMEOUT_MS + 6000]);
});

test('waits for the delay that iCloud asks for', async () => {
  const device = await startDevice();
  jest
    .spyOn(syncStore, 'getStatus')
    .mockRejectedValue(new AppError('syncTemporaryFailure', 'throttled', { retryAfterMs: 30_000 }));

  await device.sync.syncNow();
  await jest.advanceTimersByTimeAsync(29_000);

  expect(syncStore.getStatus).toHaveBeenCalledTimes(1);
});
