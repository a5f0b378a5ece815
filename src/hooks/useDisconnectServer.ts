import Unplug from 'lucide-react-native/icons/unplug';
import { useCallback } from 'react';
import { formatCount } from '../utils/format';
import { useDialogs } from './useDialogs';
import { useServices } from './useServices';

/**
 * Returns a function that disconnects, after a question if that could end work in a terminal. It
 * resolves false if the user declined.
 */
export function useDisconnectServer(serverId: string): () => Promise<boolean> {
  const { connections, servers, terminals } = useServices();
  const dialogs = useDialogs();
  return useCallback(async () => {
    const terminalCount = terminals.countTerminalsAtRisk(serverId);
    const isConfirmed =
      terminalCount === 0 ||
      (await dialogs.confirmAction({
        icon: Unplug,
        title: `Disconnect from ${servers.findRecord(serverId)?.name}?`,
        message: `This closes ${formatCount(terminalCount, 'terminal')} and stops anything still running there.`,
        confirmLabel: 'Disconnect',
        isDestructive: true,
      }));
    if (isConfirmed) {
      connections.disconnectServer(serverId);
    }
    return isConfirmed;
  }, [connections, dialogs, serverId, servers, terminals]);
}
