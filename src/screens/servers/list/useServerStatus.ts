import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { useServices } from '../../../hooks/useServices';
import { getServerStatus, type ServerStatus } from '../../../services/servers/serverStatus';
import type { Server } from '../../../types/server';

/** Returns a function that gives a server's status. It changes whenever a status may have. */
export function useServerStatusGetter(): (server: Server) => ServerStatus {
  const { connections, reachability, wakeOnLan } = useServices();
  const { statesByServerId } = useStore(connections.store);
  const { resultsByEndpoint } = useStore(reachability.store);
  const { wakingServerIds } = useStore(wakeOnLan.store);
  return useCallback(
    server => getServerStatus(server, { statesByServerId, resultsByEndpoint, wakingServerIds }),
    [resultsByEndpoint, statesByServerId, wakingServerIds],
  );
}

/** Keeps the status of `servers` current while the calling component is visible. */
export function useReachabilityWatch(servers: Server[] | null): void {
  const { reachability } = useServices();
  const isVisible = useIsVisible();
  useEffect(
    () => (isVisible && servers ? reachability.watchServers(servers) : undefined),
    [isVisible, reachability, servers],
  );
}
