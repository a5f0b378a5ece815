import Trash from 'lucide-react-native/icons/trash-2';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { listDependentServers } from '../../services/servers/jumpHosts';
import type { Server } from '../../types/server';
import { formatServerNames } from './formatServerNames';

/** Returns a function that deletes a server after a confirmation, and resolves whether it did. */
export function useDeleteServer(): (server: Server) => Promise<boolean> {
  const { servers, connections } = useServices();
  const dialogs = useDialogs();

  return async server => {
    const dependentServers = listDependentServers(server.id, servers.listRecords());
    const isConnected =
      connections.store.getState().statesByServerId[server.id]?.status === 'connected';
    const sentences = [
      'This removes it from Rackside, with its history and drafts.',
      isConnected && 'Its open connection closes.',
      dependentServers.length > 0 &&
        `It’s the jump host for ${formatServerNames(dependentServers)}, which won’t connect until you choose another.`,
    ];
    const isConfirmed = await dialogs.confirmAction({
      icon: Trash,
      title: `Delete ${server.name}?`,
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: 'Delete server',
      isDestructive: true,
    });
    if (isConfirmed) {
      await servers.deleteRecord(server.id);
    }
    return isConfirmed;
  };
}
