/** Replaces the native objects of the libraries that are built on Nitro. */
import type { SqlValue } from '../../../src/types/storage';
import { openTestDatabase } from '../createTestPlatform';

function createSqliteObject() {
  let database: ReturnType<typeof openTestDatabase>;
  return {
    open() {
      database = openTestDatabase();
    },
    async executeAsync(_name: string, sql: string, parameters?: SqlValue[]) {
      return { results: await (await database).executeStatement(sql, parameters) };
    },
    async executeBatchAsync(_name: string, commands: { query: string; params?: SqlValue[] }[]) {
      if (commands.length === 0) {
        throw new Error('No SQL batch commands provided');
      }
      const statements = commands.map(({ query, params }) => ({ sql: query, parameters: params }));
      await (await database).executeTransaction(statements);
    },
  };
}

/** `CKAccountStatus.noAccount`. */
const SIGNED_OUT_RESULT = JSON.stringify({ value: 3 });

const mockObjectsByName: Record<string, object> = {
  NitroSQLite: createSqliteObject(),
  CloudKitStore: { fetchAccountStatus: async () => SIGNED_OUT_RESULT },
  DeviceSystem: {
    getMonotonicTime: () => performance.now(),
    beginBackgroundTask: jest.fn(),
    endBackgroundTask: jest.fn(),
    dismissSystemSheet: jest.fn(),
  },
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: (name: string) => mockObjectsByName[name] },
  getHostComponent: (name: string) => name,
  callback: (f: unknown) => ({ f }),
}));

// Nearly all of quick-crypto is C++. Node's crypto stands in, with OpenSSL's algorithm names.
jest.mock('react-native-quick-crypto', () => {
  const nodeCrypto = require('node:crypto');
  return {
    ...nodeCrypto,
    install: jest.fn(),
    getCiphers: () => ['AES-128-GCM', 'AES-256-CTR', 'ChaCha20'],
    getHashes: () => ['SHA1', 'SHA2-256', 'SHA2-512'],
  };
});
