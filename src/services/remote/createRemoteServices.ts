import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';

export interface RemoteServices {}

export async function createRemoteServices(
  _services: CoreServices & SshServices,
): Promise<RemoteServices> {
  return {};
}
