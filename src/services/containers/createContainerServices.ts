import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { SshServices } from '../ssh/createSshServices';
import { ContainerManager } from './ContainerManager';

export interface ContainerServices {
  containers: ContainerManager;
}

export async function createContainerServices(
  services: CoreServices & SshServices & RemoteServices,
): Promise<ContainerServices> {
  const { servers, connections, addCleanup } = services;
  const containers = new ContainerManager(services);
  addCleanup(connections.subscribeToDisconnects(serverId => containers.closeServer(serverId)));
  addCleanup(servers.subscribeToDeletions(serverId => containers.removeServer(serverId)));
  return { containers };
}
