import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { SyncServices } from '../sync/createSyncServices';

export interface LockServices {}

export async function createLockServices(
  _services: CoreServices & SshServices & RemoteServices & SyncServices,
): Promise<LockServices> {
  return {};
}
