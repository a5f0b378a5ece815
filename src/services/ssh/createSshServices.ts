import type { CoreServices } from '../createCoreServices';
import { ConnectionManager } from './ConnectionManager';
import { followAppLifecycle } from './followAppLifecycle';
import { PromptQueue } from './PromptQueue';
import { TrustedHostKeys } from './TrustedHostKeys';

export interface SshServices {
  connections: ConnectionManager;
  prompts: PromptQueue;
  trustedHostKeys: TrustedHostKeys;
}

export async function createSshServices(services: CoreServices): Promise<SshServices> {
  const { platform, servers, knownHosts, addCleanup } = services;
  const prompts = new PromptQueue();
  const trustedHostKeys = new TrustedHostKeys(knownHosts, platform);
  const connections = new ConnectionManager({ ...services, prompts, trustedHostKeys });
  addCleanup(() => connections.closeAllConnections());
  addCleanup(servers.subscribeToDeletions(serverId => connections.removeServer(serverId)));
  addCleanup(followAppLifecycle(platform, connections, prompts));
  return { connections, prompts, trustedHostKeys };
}
