import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { useServices } from '../../../hooks/useServices';
import type { ReachabilityState } from '../../../services/servers/ReachabilityMonitor';
import { getServerStatus, type ServerStatus } from '../../../services/servers/serverStatus';
import type { Server } from '../../../types/server';

/** A status filter starts hundreds of probes, and one render for each result would block the list. */
const RESULT_BATCH_INTERVAL_MS = 150;

function useBatchedReachability(): ReachabilityState {
  const { store } = useServices().reachability;
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = store.subscribe(() => {
        timer ??= setTimeout(() => {
          timer = undefined;
          onChange();
        }, RESULT_BATCH_INTERVAL_MS);
      });
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}

/** Returns a function that gives a server's status. It changes whenever a status may have. */
export function useServerStatusGetter(): (server: Server) => ServerStatus {
  const { connections, wakeOnLan } = useServices();
  const { statesByServerId } = useStore(connections.store);
  const { resultsByEndpoint } = useBatchedReachability();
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
