import nodeCrypto from 'node:crypto';
import initSqlJs from 'sql.js';
import { FakeSshTransport } from '../../dev/demoServer/FakeSshTransport';
import { FakeDevice } from '../../dev/standIns/fakeDevice';
import { FakeKeychain } from '../../dev/standIns/FakeKeychain';
import { MemoryKeyValueStore } from '../../dev/standIns/MemoryKeyValueStore';
import { MemorySyncStore } from '../../dev/standIns/MemorySyncStore';
import { SqlJsDatabase } from '../../dev/standIns/SqlJsDatabase';
import { createSshKeyCodec } from '../../src/services/keys/sshKeyCodec';
import type { WebCrypto } from '../../src/types/crypto';
import type { PlatformServices } from '../../src/types/platformServices';
import { FetchStreamClient } from './FetchStreamClient';
import { NodeDeviceFiles } from './NodeDeviceFiles';

export async function openTestDatabase(fileBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  return new SqlJsDatabase(new Database(fileBytes));
}

async function createDefaultPlatform() {
  return {
    ...new FakeDevice(),
    sshTransport: new FakeSshTransport(),
    sshKeyCodec: createSshKeyCodec(nodeCrypto),
    syncStore: new MemorySyncStore(),
    http: new FetchStreamClient(),
    crypto: nodeCrypto.webcrypto as WebCrypto,
    database: await openTestDatabase(),
    keyValueStore: new MemoryKeyValueStore(),
    keychain: new FakeKeychain(),
    deviceFiles: new NodeDeviceFiles(),
    fallbackFontUris: [],
    TerminalInput: () => null,
    EditorHost: () => null,
  };
}

export type TestPlatform = Awaited<ReturnType<typeof createDefaultPlatform>> & PlatformServices;

/** A new device with empty storage. To simulate a restart, create services on it again. */
export async function createTestPlatform(overrides: Partial<PlatformServices> = {}) {
  return { ...(await createDefaultPlatform()), ...overrides } as TestPlatform;
}
