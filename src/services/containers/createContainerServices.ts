import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';
import type { RemoteServices } from '../remote/createRemoteServices';

export interface ContainerServices {}

export async function createContainerServices(
  _services: CoreServices & SshServices & RemoteServices,
): Promise<ContainerServices> {
  return {};
}
