import { useStore } from 'zustand';
import type { ConnectionState } from '../services/ssh/connectionState';
import { useServices } from './useServices';

/** Returns undefined while the server is idle. */
export function useConnectionState(serverId: string): ConnectionState | undefined {
  const { connections } = useServices();
  return useStore(connections.store, state => state.statesByServerId[serverId]);
}
