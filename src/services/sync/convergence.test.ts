import fc from 'fast-check';
import { MemorySyncStore } from '../../../dev/standIns/MemorySyncStore';
import { buildServer } from '../../../test/support/buildServer';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { startSyncDevice } from '../../../test/support/startSyncDevice';
import { AppError } from '../../utils/errors/AppError';

const DEVICE_INDEXES = [0, 1, 2];
const RECORD_IDS = ['a', 'b', 'c'];
const TEST_TIMEOUT_MS = 300_000;

/** Three devices on one account, and a log of every version that any of them wrote. */
class Simulation {
  syncStore = Object.assign(new MemorySyncStore(), { pageSize: 2 });
  devices = [];
  versions = [];

  async start() {
    for (const index of DEVICE_INDEXES) {
      this.devices[index] = await startSyncDevice(
        await createTestPlatform({ syncStore: this.syncStore }),
      );
      await this.devices[index].sync.enableSync();
    }
  }

  /** A null `name` deletes the record. */
  async writeVersion({ servers, storage }, id, name) {
    await (name === null
      ? servers.deleteRecord(id)
      : servers.saveRecord(buildServer({ id, name })));
    const { updatedAt } = (await storage.records.table.findRecords([id])).get(id);
    this.versions.push({ id, name, updatedAt });
  }

  /** Runs a cycle whose first push is `interceptPush`. */
  async syncWithInterception(device, interceptPush) {
    const pushRecords = requests =>
      MemorySyncStore.prototype.pushRecords.call(this.syncStore, requests);
    this.syncStore.pushRecords = requests => {
      this.syncStore.pushRecords = pushRecords;
      return interceptPush(requests, pushRecords);
    };
    await device.sync.syncNow();
    this.syncStore.pushRecords = pushRecords;
  }

  async applyStep({ action, deviceIndex, recordId, clockOffsetMs }) {
    const device = this.devices[deviceIndex];
    const { network, clock, keychain } = device.platform;
    const editRecord = () => this.writeVersion(device, recordId, `edit ${this.versions.length}`);
    const handlers = {
      edit: editRecord,
      delete: () => this.writeVersion(device, recordId, null),
      sync: () => device.sync.syncNow(),
      toggleNetwork: () => network.setState({ isConnected: !network.getState().isConnected }),
      skewClock: () => Object.assign(clock, { wallOffsetMs: clockOffsetMs }),
      receiveKey: () =>
        keychain.receiveItems(this.devices[(deviceIndex + 1) % 3].platform.keychain),
      failPush: () =>
        this.syncWithInterception(device, async (requests, pushRecords) => {
          await pushRecords(requests.slice(0, 1));
          throw new AppError('syncTemporaryFailure', 'connection lost after the first record');
        }),
      editDuringPush: () =>
        this.syncWithInterception(device, (requests, pushRecords) =>
          editRecord().then(() => pushRecords(requests)),
        ),
      otherSyncDuringPush: () =>
        this.syncWithInterception(device, (requests, pushRecords) =>
          this.devices[(deviceIndex + 1) % 3].sync.syncNow().then(() => pushRecords(requests)),
        ),
      restart: async () => {
        device.dispose();
        this.devices[deviceIndex] = await startSyncDevice(device.platform);
      },
    };
    await handlers[action]();
  }

  async syncEveryDevice() {
    for (const { platform, storage, sync } of [...this.devices, ...this.devices]) {
      platform.network.setState({ isConnected: true });
      this.devices.forEach(other => platform.keychain.receiveItems(other.platform.keychain));
      await storage.records.retryWaitingRecords();
      await sync.syncNow();
    }
  }

  /** Several versions can share the newest time. */
  listNewestNames(id) {
    const versions = this.versions.filter(version => version.id === id);
    const newestTime = Math.max(...versions.map(version => version.updatedAt));
    return versions.length === 0
      ? [null]
      : versions.filter(version => version.updatedAt === newestTime).map(version => version.name);
  }
}

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'toggleNetwork',
    'skewClock',
    'receiveKey',
    'failPush',
    'editDuringPush',
    'otherSyncDuringPush',
    'restart',
  ),
  deviceIndex: fc.constantFrom(...DEVICE_INDEXES),
  recordId: fc.constantFrom(...RECORD_IDS),
  clockOffsetMs: fc.constantFrom(-3_600_000, -1, 0, 1, 3_600_000),
});

test(
  'three devices converge on the newest version through 1,000 random histories',
  async () => {
    jest.useFakeTimers();

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), async steps => {
        const simulation = new Simulation();
        await simulation.start();
        for (const step of steps) {
          await simulation.applyStep(step);
        }

        await simulation.syncEveryDevice();

        for (const id of RECORD_IDS) {
          const names = simulation.devices.map(
            device => device.servers.findRecord(id)?.name ?? null,
          );
          expect(new Set(names).size).toBe(1);
          expect(simulation.listNewestNames(id)).toContain(names[0]);
        }
        simulation.devices.forEach(device => device.dispose());
      }),
      { numRuns: 1000, seed: 20270108 },
    );
  },
  TEST_TIMEOUT_MS,
);
