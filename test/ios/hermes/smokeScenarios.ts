/** The Hermes CLI has no sockets, SQLite or crypto, so these scenarios run on inert stand-ins. */
import { Buffer } from 'buffer';
import { Duplex } from 'readable-stream';
import { FakeDevice } from '../../../dev/standIns/fakeDevice';
import { FakeKeychain } from '../../../dev/standIns/FakeKeychain';
import { MemoryKeyValueStore } from '../../../dev/standIns/MemoryKeyValueStore';
import { MemorySyncStore } from '../../../dev/standIns/MemorySyncStore';
import { createAppServices } from '../../../src/services/createAppServices';
import { Ssh2Transport } from '../../../src/services/ssh/Ssh2Transport';

const ED25519_SIGNATURE_BYTES = 64;

const inertCrypto = {
  randomUUID: () => 'uuid',
  randomBytes: byteCount => Buffer.alloc(byteCount),
  randomFillSync: bytes => bytes,
  getRandomValues: bytes => bytes,
  getCiphers: () => ['aes-128-gcm'],
  getHashes: () => ['sha256'],
  getCurves: () => [],
  sign: () => Buffer.alloc(ED25519_SIGNATURE_BYTES),
  verify: () => true,
  subtle: { importKey: async () => ({}) },
};

const emptyDatabase = {
  executeStatement: async sql => (sql === 'PRAGMA user_version' ? [{ user_version: 0 }] : []),
  executeTransaction: async () => {},
};

/** Resolves the names of the services of a fresh install. */
export async function startAndStopServices() {
  const services = await createAppServices({
    ...new FakeDevice(),
    crypto: inertCrypto,
    database: emptyDatabase,
    keyValueStore: new MemoryKeyValueStore(),
    keychain: new FakeKeychain(),
    syncStore: new MemorySyncStore(),
    deviceFiles: { temporaryDirectory: '/tmp', removePath: async () => {} },
  });
  services.dispose();
  return Object.keys(services).sort();
}

/** Resolves the first line that the SSH client sends. */
export function readClientIdentification() {
  return new Promise((resolve, reject) => {
    const socket = new Duplex({
      read() {},
      write(chunk) {
        resolve(chunk.toString());
        socket.destroy();
      },
    });
    new Ssh2Transport({ crypto: inertCrypto, openSocket: async () => socket })
      .connect({ hostname: 'web.example.com', port: 22, username: 'admin' })
      .catch(reject);
  });
}
