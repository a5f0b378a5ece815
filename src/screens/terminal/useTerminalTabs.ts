import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { TerminalTabState } from '../../services/terminal/types';

export function useTerminalTabs(serverId: string): TerminalTabState[] {
  return useStore(useServices().terminals.store, state => state.tabsByServerId[serverId]) ?? [];
}

export function useActiveTabId(serverId: string): string | null {
  return (
    useStore(useServices().terminals.store, state => state.activeTabIdsByServerId[serverId]) ?? null
  );
}
