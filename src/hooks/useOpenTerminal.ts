import { useCallback } from 'react';
import type { TerminalOptions } from '../services/terminal/types';
import { useOpenServer } from './useOpenServer';
import { useServices } from './useServices';

/** Returns a function that opens a new terminal tab and shows it. */
export function useOpenTerminal(): (serverId: string, options?: TerminalOptions) => void {
  const { terminals } = useServices();
  const openServer = useOpenServer();
  return useCallback(
    (serverId, options) => {
      terminals.openTerminal(serverId, options);
      openServer(serverId, 'terminal');
    },
    [openServer, terminals],
  );
}
