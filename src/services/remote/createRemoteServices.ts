import type { Unsubscribe } from '../../types/device';
import { AppError } from '../../utils/errors/AppError';
import type { CoreServices } from '../createCoreServices';
import type { ConnectionManager } from '../ssh/ConnectionManager';
import type { ConnectionsState } from '../ssh/connectionState';
import type { SshServices } from '../ssh/createSshServices';
import { ScriptRunner } from './ScriptRunner';
import { ServerFactsCache } from './ServerFactsCache';

export interface RemoteServices {
  remote: ScriptRunner;
  serverFacts: ServerFactsCache;
}

export function isConnectedByUser(
  { statesByServerId }: ConnectionsState,
  serverId: string,
): boolean {
  const state = statesByServerId[serverId];
  return state?.status === 'connected' && state.isOpenedByUser;
}

function collectFactsAfterLogins(
  connections: ConnectionManager,
  serverFacts: ServerFactsCache,
): Unsubscribe {
  async function collectFacts(serverId: string): Promise<void> {
    try {
      const lease = await connections.acquireConnection(serverId, { canPrompt: false });
      // The user keeps the connection open, and collecting must not delay their disconnect.
      lease.release();
      await serverFacts.getFacts(lease.connection);
    } catch {
      // Facts are optional: an SFTP-only account has none.
    }
  }
  return connections.store.subscribe((state, previousState) =>
    Object.keys(state.statesByServerId)
      .filter(id => isConnectedByUser(state, id) && !isConnectedByUser(previousState, id))
      .forEach(collectFacts),
  );
}

export async function createRemoteServices(
  services: CoreServices & SshServices,
): Promise<RemoteServices> {
  const { platform, servers, prompts, connections, addCleanup } = services;
  const remote = new ScriptRunner(platform.crypto, async (serverId, wasRejected, signal) => {
    const server = servers.findRecord(serverId);
    if (!server) {
      throw new AppError('serverMissing', `no server has the ID ${serverId}`);
    }
    const request = { serverName: server.name, username: server.username, wasRejected };
    return prompts.requestSudoPassword(request, signal);
  });
  const serverFacts = new ServerFactsCache(services, remote);
  addCleanup(() => remote.forgetSudoPasswords());
  addCleanup(servers.subscribeToDeletions(serverId => serverFacts.removeFacts(serverId)));
  addCleanup(collectFactsAfterLogins(connections, serverFacts));
  return { remote, serverFacts };
}
