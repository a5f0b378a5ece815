import Unplug from 'lucide-react-native/icons/unplug';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { listRedirectedServers } from '../../../services/servers/redirectedServers';
import type { Server } from '../../../types/server';
import { formatServerNames } from '../formatServerNames';

/** Returns a function that saves a server. It resolves false if the user keeps a connection open instead. */
export function useSaveServer(): (server: Server) => Promise<boolean> {
  const { servers, connections } = useServices();
  const dialogs = useDialogs();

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
    const redirectedServers = listRedirectedServers(server, servers.listRecords());
    if (!(await confirmDisconnect(redirectedServers))) {
      return false;
    }
    await servers.saveRecord(server);
    // Saving has closed these connections as failed. The user expects that, so the error is cleared.
    redirectedServers.forEach(({ id }) => connections.disconnectServer(id));
    return true;
  };
}
