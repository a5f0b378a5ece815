import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { SshServices } from '../ssh/createSshServices';
import { TerminalManager } from './TerminalManager';
import { TmuxSessions } from './tmux/TmuxSessions';

export interface TerminalServices {
  terminals: TerminalManager;
}

export async function createTerminalServices(
  services: CoreServices & SshServices & RemoteServices,
): Promise<TerminalServices> {
  const { connections, servers, addCleanup } = services;
  const tmuxSessions = new TmuxSessions(services);
  const terminals = new TerminalManager(services, tmuxSessions);
  addCleanup(() => terminals.dispose());
  addCleanup(connections.store.subscribe(state => terminals.followConnections(state)));
  addCleanup(
    connections.subscribeToDisconnects(serverId => terminals.closeServerTerminals(serverId)),
  );
  addCleanup(servers.subscribeToDeletions(serverId => tmuxSessions.forgetServer(serverId)));
  return { terminals };
}
