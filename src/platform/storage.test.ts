import { nativeModules } from '../../test/support/native/nativeModules';
import { createDatabase, createKeychain, createKeyValueStore } from './storage';

describe('database', () => {
  const database = createDatabase();
  const insertName = name => ({ sql: 'INSERT INTO hosts VALUES (?)', parameters: [name] });

  beforeEach(() =>
    database.executeTransaction([
      { sql: 'DROP TABLE IF EXISTS hosts' },
      { sql: 'CREATE TABLE hosts (name TEXT UNIQUE)', parameters: [] },
    ]),
  );

  test('reads what an earlier, unfinished call writes', async () => {
    void database.executeTransaction([insertName('web')]);

    expect(await database.executeStatement('SELECT name FROM hosts')).toEqual([{ name: 'web' }]);
  });

  test('applies nothing of a failed transaction', async () => {
    const transaction = database.executeTransaction([insertName('web'), insertName('web')]);

    await expect(transaction).rejects.toThrow('UNIQUE');
    expect(await database.executeStatement('SELECT name FROM hosts')).toEqual([]);
  });

  test('accepts an empty transaction', async () => {
    await expect(database.executeTransaction([])).resolves.toBeUndefined();
  });
});

describe('key-value store', () => {
  test('returns the items that were set and not removed', async () => {
    const store = createKeyValueStore();
    await store.setItem('kept', '1');
    await store.setItem('removed', '2');

    await store.removeItem('removed');

    expect(await store.getAllItems()).toEqual({ kept: '1' });
  });
});

describe('keychain', () => {
  const { getGenericPasswordForOptions, setGenericPasswordForOptions } =
    nativeModules.RNKeychainManager;

  test('returns a stored secret', async () => {
    await createKeychain().setSecret('masterKey.1', 'key');

    expect(await createKeychain().getSecret('masterKey.1')).toBe('key');
  });

  test('stores items that iCloud Keychain can sync', async () => {
    await createKeychain().setSecret('masterKey.2', 'key');

    expect(setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
      cloudSync: true,
      accessible: 'AccessibleAfterFirstUnlock',
    });
  });

  test('returns null for a missing item', async () => {
    expect(await createKeychain().getSecret('missing')).toBeNull();
  });

  test('does not report a failure as a missing item', async () => {
    getGenericPasswordForOptions.mockRejectedValueOnce(new Error('interaction is not allowed'));

    await expect(createKeychain().getSecret('masterKey.1')).rejects.toThrow('not allowed');
  });
});
