import type { CoreServices } from '../createCoreServices';
import { SyncEngine } from './SyncEngine';
import { SyncReplica } from './SyncReplica';
import { syncSettingsSchema } from './syncSettings';
import { watchForMasterKeys } from './watchForMasterKeys';

/** Lets a burst of edits go out as one push. */
const CHANGE_DEBOUNCE_MS = 1000;

export interface SyncServices {
  sync: SyncEngine;
}

export async function createSyncServices({
  platform,
  storage,
  addCleanup,
}: CoreServices): Promise<SyncServices> {
  const settings = storage.openSettings('sync', syncSettingsSchema);
  const sync = new SyncEngine(settings, new SyncReplica(storage.records), platform);
  addCleanup(() => sync.dispose());
  addCleanup(storage.records.subscribeToLocalChanges(() => sync.scheduleSync(CHANGE_DEBOUNCE_MS)));
  addCleanup(platform.lifecycle.subscribe(() => sync.scheduleSync(0)));
  addCleanup(platform.network.subscribe(() => sync.scheduleSync(0)));
  addCleanup(watchForMasterKeys(storage.records));
  sync.scheduleSync(0);
  return { sync };
}
