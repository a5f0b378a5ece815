import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { Keychain, KeyValueStore, SqlDatabase, SqlRow } from '../types/storage';

const KEYCHAIN_ACCOUNT = 'rackside';

/** The library queues asynchronous calls, so they run one at a time and in call order. */
export function createDatabase(): SqlDatabase {
  let connection: NitroSQLiteConnection | undefined;

  // Opening on first use turns a failure into a rejection, which the app can show.
  function getConnection(): NitroSQLiteConnection {
    connection ??= open({ name: 'rackside.sqlite' });
    return connection;
  }

  return {
    async executeStatement(sql, parameters) {
      const { rows } = await getConnection().executeAsync<SqlRow>(sql, parameters);
      return rows._array;
    },

    async executeTransaction(statements) {
      // The library rejects an empty batch.
      if (statements.length === 0) {
        return;
      }
      await getConnection().executeBatchAsync(
        statements.map(({ sql, parameters }) => ({
          query: sql,
          // `params` may also be a list of parameter lists, so `[]` could mean "run zero times".
          params: parameters?.length ? parameters : undefined,
        })),
      );
    },
  };
}

export function createKeyValueStore(): KeyValueStore {
  const storage = createAsyncStorage('settings');
  return {
    async getAllItems() {
      const valuesByKey = await storage.getMany(await storage.getAllKeys());
      return Object.fromEntries(
        Object.entries(valuesByKey).filter((entry): entry is [string, string] => entry[1] !== null),
      );
    },
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
  };
}

export function createKeychain(): Keychain {
  return {
    async getSecret(name) {
      const credentials = await getGenericPassword({ service: name, cloudSync: true });
      return credentials ? credentials.password : null;
    },

    async setSecret(name, value) {
      const result = await setGenericPassword(KEYCHAIN_ACCOUNT, value, {
        service: name,
        cloudSync: true,
        // Work that finishes just after the device locks must still be able to read a key.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      });
      if (!result) {
        throw new Error(`keychain did not store the item ${name}`);
      }
    },
  };
}
