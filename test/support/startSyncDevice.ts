import { createCoreServices } from '../../src/services/createCoreServices';
import { createSyncServices } from '../../src/services/sync/createSyncServices';
import type { TestPlatform } from './createTestPlatform';

/** Starts only storage and sync. Use fake timers, so that no scheduled cycle runs by itself. */
export async function startSyncDevice(platform: TestPlatform) {
  const core = await createCoreServices(platform);
  return { ...core, ...(await createSyncServices(core)), platform };
}
