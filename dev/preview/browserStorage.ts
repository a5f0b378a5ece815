import { get, set } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';
import { FakeKeychain } from '../standIns/FakeKeychain';
import { MemoryKeyValueStore } from '../standIns/MemoryKeyValueStore';
import { SqlJsDatabase } from '../standIns/SqlJsDatabase';

declare const initSqlJs: () => Promise<SqlJsStatic>;

interface DeviceSnapshot {
  deviceId: string;
  databaseFile: Uint8Array;
  settings: Map<string, string>;
  secrets: Map<string, string>;
}

interface BrowserStorage {
  deviceId: string;
  isNewDevice: boolean;
  database: SqlJsDatabase;
  keyValueStore: MemoryKeyValueStore;
  keychain: FakeKeychain;
  /** A new device is persisted only from this call on, so a reload never finds it half seeded. */
  markSeeded(): Promise<void>;
}

/** Opens the storage of the simulated device `deviceName`, which IndexedDB keeps across reloads. */
export async function openBrowserStorage(deviceName: string): Promise<BrowserStorage> {
  const [{ Database }, snapshot] = await Promise.all([
    initSqlJs(),
    get<DeviceSnapshot>(deviceName),
  ]);
  const deviceId = snapshot?.deviceId ?? crypto.randomUUID();
  let isSeeded = snapshot !== undefined;
  const database = new SqlJsDatabase(new Database(snapshot?.databaseFile), saveSnapshot);
  const keyValueStore = new MemoryKeyValueStore(snapshot?.settings, saveSnapshot);
  const keychain = new FakeKeychain(snapshot?.secrets, saveSnapshot);

  async function saveSnapshot(): Promise<void> {
    if (isSeeded) {
      const databaseFile = database.exportFile();
      await set(deviceName, {
        deviceId,
        databaseFile,
        settings: keyValueStore.items,
        secrets: keychain.items,
      });
    }
  }

  function markSeeded(): Promise<void> {
    isSeeded = true;
    return saveSnapshot();
  }

  return { deviceId, isNewDevice: !isSeeded, database, keyValueStore, keychain, markSeeded };
}
