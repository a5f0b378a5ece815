import type { Server } from '../../types/server';
import type { ConnectionsState } from '../ssh/connectionState';
import { formatEndpoint } from '../ssh/hostIdentity';
import type { WakeState } from '../wakeOnLan/WakeOnLan';
import type { Reachability, ReachabilityState } from './ReachabilityMonitor';

export type ServerStatus =
  'online' | 'connecting' | 'reconnecting' | 'waking' | 'offline' | 'checking' | 'unknown';

const STATUS_BY_REACHABILITY: Record<Reachability, ServerStatus> = {
  checking: 'checking',
  reachable: 'online',
  unreachable: 'offline',
  blocked: 'unknown',
};

export function getServerStatus(
  server: Server,
  state: ConnectionsState & ReachabilityState & WakeState,
): ServerStatus {
  const connectionStatus = state.statesByServerId[server.id]?.status;
  if (connectionStatus === 'connected') {
    return 'online';
  }
  if (state.wakingServerIds.includes(server.id)) {
    return 'waking';
  }
  if (connectionStatus === 'connecting' || connectionStatus === 'reconnecting') {
    return connectionStatus;
  }
  const reachability = state.resultsByEndpoint[formatEndpoint(server)];
  return reachability && server.jumpServerId === null
    ? STATUS_BY_REACHABILITY[reachability]
    : 'unknown';
}
