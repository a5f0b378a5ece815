import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';
import type { RemoteServices } from '../remote/createRemoteServices';

export interface KeyServices {}

export async function createKeyServices(
  _services: CoreServices & SshServices & RemoteServices,
): Promise<KeyServices> {
  return {};
}
