import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { canInsertCommand } from '../services/terminal/commandInput';
import {
  deliverCommand,
  type BusyTerminal,
  type DeliveryRequest,
} from '../services/terminal/deliverCommand';
import type { ChoiceRequest } from '../stores/Dialogs';
import type { CommandTarget } from '../types/commandTarget';
import { useConnectionState } from './useConnectionState';
import { useDialogs } from './useDialogs';
import { useOpenServer } from './useOpenServer';
import { useRecord } from './useRecords';
import { useServices } from './useServices';

const QUOTED_LINE_LENGTH = 80;

function buildBusyQuestion(
  mode: DeliveryRequest['mode'],
  { cursorLine }: BusyTerminal,
): ChoiceRequest<'sameTerminal' | 'newTerminal'> {
  const verb = mode === 'run' ? 'Run' : 'Insert';
  const position = cursorLine
    ? `The cursor is at “${cursorLine.slice(-QUOTED_LINE_LENGTH)}”. `
    : '';
  return {
    icon: SquareTerminal,
    title: 'The terminal may be busy',
    message: `${position}The command could join what you typed, or go to a running program. A new terminal starts in your home folder.`,
    options: [
      { value: 'newTerminal', label: `${verb} in new terminal` },
      { value: 'sameTerminal', label: `${verb} here anyway` },
    ],
  };
}

function useHasTrustedBracketedPaste(serverId: string): boolean {
  const { terminals } = useServices();
  const tabId = useStore(terminals.store, state => state.activeTabIdsByServerId[serverId]);
  const emulator = tabId
    ? terminals.getServerTerminals(serverId).findSession(tabId)?.model.emulator
    : undefined;
  const subscribe = useCallback(
    (listener: () => void) => emulator?.subscribeToChanges(listener) ?? (() => {}),
    [emulator],
  );
  return useSyncExternalStore(subscribe, () => emulator?.hasTrustedBracketedPaste ?? false);
}

/** Sends commands to the server's active terminal, which it opens and shows if needed. */
export function useTerminalCommandTarget(serverId: string): CommandTarget {
  const { servers, terminals } = useServices();
  const dialogs = useDialogs();
  const openServer = useOpenServer();
  const serverName = useRecord(servers, serverId)?.name ?? '';
  const isConnected = useConnectionState(serverId)?.status === 'connected';
  const hasTrustedBracketedPaste = useHasTrustedBracketedPaste(serverId);

  return useMemo(() => {
    function sendCommand(command: string, mode: DeliveryRequest['mode']): Promise<boolean> {
      openServer(serverId, 'terminal');
      return deliverCommand(terminals, {
        serverId,
        command,
        mode,
        chooseDestination: terminal => dialogs.chooseOption(buildBusyQuestion(mode, terminal)),
      });
    }
    return {
      serverName,
      isConnected,
      runCommand: command => sendCommand(command, 'run'),
      canInsertCommand: command => canInsertCommand(command, hasTrustedBracketedPaste),
      insertCommand: command => sendCommand(command, 'insert'),
    };
  }, [dialogs, hasTrustedBracketedPaste, isConnected, openServer, serverId, serverName, terminals]);
}
