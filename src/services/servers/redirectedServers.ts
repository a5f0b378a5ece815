import type { Unsubscribe } from '../../types/device';
import type { Server } from '../../types/server';
import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';
import { listDependentServers } from './jumpHosts';
import { serializeDestination } from './serverForm';

/** Returns the servers that reach another machine or account once `editedServer` is saved. */
export function listRedirectedServers(editedServer: Server, savedServers: Server[]): Server[] {
  const savedServer = savedServers.find(server => server.id === editedServer.id);
  return savedServer && serializeDestination(savedServer) !== serializeDestination(editedServer)
    ? [savedServer, ...listDependentServers(savedServer.id, savedServers)]
    : [];
}

/**
 * Closes each connection whose server is redirected by an edit, a sync or a restore, so that no
 * command goes to the former machine.
 */
export function closeRedirectedConnections({
  servers,
  connections,
}: Pick<CoreServices & SshServices, 'servers' | 'connections'>): Unsubscribe {
  return servers.store.subscribe(({ items }, previous) =>
    items
      .filter(server => previous.itemsById.has(server.id))
      .filter(server => previous.itemsById.get(server.id) !== server)
      .flatMap(server => listRedirectedServers(server, previous.items))
      .forEach(server => connections.closeRedirectedServer(server.id)),
  );
}
