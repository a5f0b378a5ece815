import { useMemo } from 'react';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';

interface ConnectionActions {
  connect(): void;
  reconnect(): void;
  disconnect(): void;
  openSettings(): void;
}

/** The connection's state carries the error, and the caller renders that. */
function ignoreError(): void {}

export function useConnectionActions(serverId: string): ConnectionActions {
  const { connections, platform } = useServices();
  const dialogs = useDialogs();
  return useMemo(
    () => ({
      connect: () => connections.connectServer(serverId).catch(ignoreError),
      reconnect: () => connections.reconnectServer(serverId).catch(ignoreError),
      disconnect: () => connections.disconnectServer(serverId),
      openSettings: () => platform.system.openSettings().catch(dialogs.showError),
    }),
    [connections, dialogs, platform, serverId],
  );
}
