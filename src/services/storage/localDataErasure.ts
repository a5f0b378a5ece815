import type { KeyValueStore, SqlDatabase } from '../../types/storage';

const ERASURE_REQUEST_ITEM = 'isErasureRequested';

/** The erasure itself runs at the next start, when no service holds data or can write tombstones. */
export function requestLocalDataErasure(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.setItem(ERASURE_REQUEST_ITEM, 'true');
}

/** Empties every table and removes every setting. Master keys stay, since other devices use them. */
export async function eraseLocalDataIfRequested(
  database: SqlDatabase,
  keyValueStore: KeyValueStore,
): Promise<void> {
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
