import type { CoreServices } from '../createCoreServices';

export interface SyncServices {}

export async function createSyncServices(_services: CoreServices): Promise<SyncServices> {
  return {};
}
