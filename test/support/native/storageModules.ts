export function createAsyncStorageModule() {
  const valuesByKey = new Map<string, string>();
  return {
    getKeys: async () => [...valuesByKey.keys()],
    getValues: async (_database: string, keys: string[]) =>
      keys.map(key => ({ key, value: valuesByKey.get(key) ?? null })),
    setValues: async (_database: string, entries: { key: string; value: string }[]) =>
      entries.forEach(({ key, value }) => valuesByKey.set(key, value)),
    removeValues: async (_database: string, keys: string[]) =>
      keys.forEach(key => valuesByKey.delete(key)),
  };
}

interface KeychainOptions {
  service: string;
  cloudSync?: boolean;
}

/** As on iOS, a synchronizable item and a local one are different items. */
export function createKeychainModule() {
  const items = new Map<string, object>();
  const getItemKey = ({ service, cloudSync }: KeychainOptions) => `${service} ${!!cloudSync}`;
  return {
    getGenericPasswordForOptions: jest.fn(
      async (options: KeychainOptions) => items.get(getItemKey(options)) ?? false,
    ),
    setGenericPasswordForOptions: jest.fn(
      async (options: KeychainOptions, username: string, password: string) => {
        items.set(getItemKey(options), { username, password });
        return { service: options.service, storage: 'keychain' };
      },
    ),
  };
}
