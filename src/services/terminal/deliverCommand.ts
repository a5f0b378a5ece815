import { AppError } from '../../utils/errors/AppError';
import { waitForDelay } from '../../utils/waitForDelay';
import {
  assertCommandFitsShell,
  assertCommandIsVisible,
  encodeExecution,
  encodeInsertion,
} from './commandInput';
import { readLogicalLine } from './emulator/bufferText';
import { assertShellIsOpen } from './ShellChannel';
import type { TerminalManager } from './TerminalManager';
import type { TerminalSession } from './TerminalSession';

const POLL_INTERVAL_MS = 25;

/** How long a login's startup files may take to show the first prompt. */
const FIRST_PROMPT_TIMEOUT_MS = 4000;

/** How long a prompt may take to return, which covers a round trip on a slow link. */
const NEXT_PROMPT_TIMEOUT_MS = 600;

export interface BusyTerminal {
  /** The text of the cursor's line. */
  cursorLine: string;
}

export interface DeliveryRequest {
  serverId: string;
  command: string;
  mode: 'run' | 'insert';
  /** Called when the terminal is not at an empty prompt. Resolves null to send nothing. */
  chooseDestination(terminal: BusyTerminal): Promise<'sameTerminal' | 'newTerminal' | null>;
}

function isAtEmptyPrompt({ model, store }: TerminalSession): boolean {
  return (
    store.getState().status === 'running' &&
    !model.tmuxScrollback.store.getState().isInCopyMode &&
    model.prompt.readEmptyPrompt() !== null
  );
}

/** Also resolves when waiting longer is pointless. The timeout starts once the shell is open. */
async function waitForEmptyPrompt(session: TerminalSession): Promise<void> {
  const { input, prompt } = session.model;
  let remainingMs = prompt.hasReceivedInput ? NEXT_PROMPT_TIMEOUT_MS : FIRST_PROMPT_TIMEOUT_MS;
  input.scrollToEnd();
  while (remainingMs > 0 && !prompt.hasPendingInput && !isAtEmptyPrompt(session)) {
    const { status } = session.store.getState();
    if (status === 'running') {
      remainingMs -= POLL_INTERVAL_MS;
    } else if (status !== 'starting') {
      return;
    }
    await waitForDelay(POLL_INTERVAL_MS);
  }
}

function sendCommand(session: TerminalSession, { command, mode }: DeliveryRequest): void {
  const { emulator, input } = session.model;
  const context = {
    shellName: isAtEmptyPrompt(session) ? (session.shellName ?? 'sh') : null,
    isBracketedPasteOn: emulator.xterm.modes.bracketedPasteMode,
    hasTrustedBracketedPaste: emulator.hasTrustedBracketedPaste,
  };
  assertCommandFitsShell(command, context);
  const data =
    mode === 'run' ? encodeExecution(command, context) : encodeInsertion(command, context);
  if (data === null) {
    throw new AppError(
      'terminalInsertUnsafe',
      'command has a line feed or tab, and bracketed paste is off',
    );
  }
  input.sendData(data);
}

async function deliverToSession(
  terminals: TerminalManager,
  session: TerminalSession,
  request: DeliveryRequest,
): Promise<boolean> {
  await waitForEmptyPrompt(session);
  const { shell, model } = session;
  assertShellIsOpen(shell);
  if (!isAtEmptyPrompt(session)) {
    const { buffer } = model.emulator;
    const cursorLine = readLogicalLine(buffer, buffer.baseY + buffer.cursorY).text.trim();
    const destination = await request.chooseDestination({ cursorLine });
    if (destination === null) {
      return false;
    }
    // The answer applies to the shell that the user saw, not to one that a reconnect has started.
    assertShellIsOpen(shell);
    if (destination === 'newTerminal') {
      return deliverToSession(terminals, terminals.openTerminal(request.serverId), request);
    }
    model.prompt.confirmPrompt();
  }
  sendCommand(session, request);
  return true;
}

/**
 * Sends a reviewed command to the server's active terminal, or to a new one if that has ended.
 * Resolves false if the user declined.
 */
export async function deliverCommand(
  terminals: TerminalManager,
  request: DeliveryRequest,
): Promise<boolean> {
  assertCommandIsVisible(request.command);
  const session = await terminals.ensureTerminal(request.serverId);
  if (!session) {
    throw new AppError('terminalNotRunning', `server ${request.serverId} was disconnected`);
  }
  const { status } = session.store.getState();
  const isUsable = status !== 'ended' && status !== 'failed';
  return deliverToSession(
    terminals,
    isUsable ? session : terminals.openTerminal(request.serverId),
    request,
  );
}
