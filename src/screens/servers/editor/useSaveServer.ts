import Unplug from 'lucide-react-native/icons/unplug';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { listDependentServers } from '../../../services/servers/jumpHosts';
import { serializeDestination } from '../../../services/servers/serverForm';
import type { Server } from '../../../types/server';
import { formatServerNames } from '../formatServerNames';

/**
 * Returns a function that saves a server, and resolves false if the user declined. A new address or
 * account closes the connections that use the old one, so that no command goes to the wrong machine.
 */
export function useSaveServer(): (server: Server) => Promise<boolean> {
  const { servers, connections } = useServices();
  const dialogs = useDialogs();

  function listRedirectedServers(server: Server): Server[] {
    const savedServer = servers.findRecord(server.id);
    return savedServer && serializeDestination(savedServer) !== serializeDestination(server)
      ? [savedServer, ...listDependentServers(server.id, servers.listRecords())]
      : [];
  }

  async function confirmDisconnect(redirectedServers: Server[]): Promise<boolean> {
    const { statesByServerId } = connections.store.getState();
    const connectedServers = redirectedServers.filter(
      ({ id }) => statesByServerId[id]?.status === 'connected',
    );
    return (
      connectedServers.length === 0 ||
      dialogs.confirmAction({
        icon: Unplug,
        title: 'Disconnect to save?',
        message: `You’re connected to ${formatServerNames(connectedServers)} with the old details. Disconnecting closes the terminals and stops anything still running there.`,
        confirmLabel: 'Save and disconnect',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
    );
  }

  return async server => {
    const redirectedServers = listRedirectedServers(server);
    if (!(await confirmDisconnect(redirectedServers))) {
      return false;
    }
    await servers.saveRecord(server);
    redirectedServers.forEach(({ id }) => connections.closeServer(id));
    return true;
  };
}
