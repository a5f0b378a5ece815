import type { PlatformServices } from '../../types/platformServices';

const ERASURE_REQUEST_ITEM = 'isErasureRequested';

type LocalStores = Pick<PlatformServices, 'database' | 'keyValueStore'>;

interface ErasableStores extends LocalStores {
  requestErasure(): Promise<void>;
}

/**
 * Wraps `stores`, so that they ignore every write after `requestErasure`. Otherwise a sync cycle or
 * a draft save that is still running could store its data after the erasure.
 */
export function createErasableStores(stores: LocalStores): ErasableStores {
  let isWritable = true;
  return {
    database: {
      executeStatement: async (...args) =>
        isWritable ? stores.database.executeStatement(...args) : [],
      executeTransaction: async statements =>
        isWritable ? stores.database.executeTransaction(statements) : undefined,
    },
    keyValueStore: {
      getAllItems: () => stores.keyValueStore.getAllItems(),
      setItem: async (key, value) =>
        isWritable ? stores.keyValueStore.setItem(key, value) : undefined,
      removeItem: async key => (isWritable ? stores.keyValueStore.removeItem(key) : undefined),
    },
    async requestErasure() {
      await stores.keyValueStore.setItem(ERASURE_REQUEST_ITEM, 'true');
      isWritable = false;
    },
  };
}

/** Empties every table and removes every setting. Master keys stay, since other devices use them. */
export async function eraseLocalDataIfRequested({
  database,
  keyValueStore,
}: LocalStores): Promise<void> {
  const { [ERASURE_REQUEST_ITEM]: isRequested, ...otherItems } = await keyValueStore.getAllItems();
  if (!isRequested) {
    return;
  }
  const tables = await database.executeStatement(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  await database.executeTransaction(tables.map(({ name }) => ({ sql: `DELETE FROM "${name}"` })));
  await database.executeStatement('VACUUM');
  await Promise.all(Object.keys(otherItems).map(key => keyValueStore.removeItem(key)));
  // Removed last, so that an interrupted erasure runs again.
  await keyValueStore.removeItem(ERASURE_REQUEST_ITEM);
}
