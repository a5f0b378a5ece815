import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { KeyServices } from '../keys/createKeyServices';

export interface ServerServices {}

export async function createServerServices(
  _services: CoreServices & SshServices & RemoteServices & KeyServices,
): Promise<ServerServices> {
  return {};
}
