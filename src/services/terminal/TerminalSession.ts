import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Server } from '../../types/server';
import type { ChannelExit, TerminalSize } from '../../types/ssh';
import type { TerminalTheme } from '../../types/terminalTheme';
import { hasErrorCode } from '../../utils/errors/AppError';
import type { ServerConnection } from '../ssh/ServerConnection';
import { createTerminalModel, type TerminalModel } from './createTerminalModel';
import { ShellChannel } from './ShellChannel';
import { buildShellCommand, buildTmuxCommand } from './startupCommand';
import { TitleTracker } from './TitleTracker';
import type { TmuxSessions, TmuxSessionStatus } from './tmux/TmuxSessions';
import type { SessionState, TerminalOptions } from './types';

/** Reflowing 10,000 lines blocks Hermes for half a second, so a long scrollback waits for the final width. */
const REFLOW_DEBOUNCE_MS = 200;
const IMMEDIATE_REFLOW_LINE_COUNT = 300;

export interface SessionContext {
  tmuxSessions: TmuxSessions;
  getServer(): Server | undefined;
  getShellName(): string | null;
  getTheme(): TerminalTheme | undefined;
}

export interface SessionOptions extends TerminalOptions {
  id: string;
  size: TerminalSize;
  /** True for a tab whose tmux session was started before this tab was opened. */
  isRestored?: boolean;
}

/** One terminal tab: a screen that lasts, and the remote shells that write to it one after another. */
export class TerminalSession {
  readonly id: string;
  readonly store: StoreApi<SessionState>;
  readonly model: TerminalModel;
  /** Whether the shell runs in tmux, and so outlives the connection. */
  hasTmuxSession: boolean;
  /** The current shell. Each start replaces it. */
  shell: ShellChannel | null = null;

  /** Null while the tab has the fixed title of its options. */
  private titleTracker: TitleTracker | null = null;
  private hasStarted: boolean;
  private wasReattached: boolean;
  private resizeTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly options: SessionOptions,
    private readonly context: SessionContext,
  ) {
    this.id = options.id;
    this.hasTmuxSession = this.hasStarted = this.wasReattached = options.isRestored ?? false;
    this.store = createStore<SessionState>(() => ({
      title: options.title ?? this.getDefaultTitle(),
      status: 'waiting',
      exitCode: null,
      error: null,
      isTmuxMissing: false,
      wasInterrupted: false,
    }));
    this.model = createTerminalModel({
      size: options.size,
      getTheme: context.getTheme,
      onInput: data => this.shell?.write(data),
      onBackpressureChange: shouldPause => this.shell?.setPaused(shouldPause),
    });
    if (!options.title) {
      this.startTitleTracking();
    }
  }

  get shellName(): string | null {
    return this.context.getShellName();
  }

  /** An empty prompt proves nothing, since background and suspended jobs do not show. */
  get mayHaveRunningWork(): boolean {
    const { status } = this.store.getState();
    const isAlive = status === 'running' || (this.hasTmuxSession && status !== 'ended');
    const wasUsed = this.model.prompt.hasReceivedInput || this.wasReattached;
    return isAlive && (wasUsed || this.options.script !== undefined);
  }

  /** Starts the first shell, or continues after a reconnect. */
  async resume(connection: ServerConnection): Promise<void> {
    if (this.store.getState().status === 'waiting') {
      await this.startShell(connection, !this.hasStarted);
    }
  }

  /** For the user's request after the shell has ended or failed. */
  async restart(connection: ServerConnection): Promise<void> {
    const { status } = this.store.getState();
    if (status === 'ended' || status === 'failed') {
      await this.startShell(connection, true);
    }
  }

  resize(size: TerminalSize): void {
    const { emulator } = this.model;
    const applySize = (): void => {
      emulator.resize(size);
      this.shell?.resize(size);
    };
    clearTimeout(this.resizeTimer);
    const changesWidth = size.columnCount !== emulator.size.columnCount;
    if (changesWidth && emulator.xterm.buffer.normal.length > IMMEDIATE_REFLOW_LINE_COUNT) {
      this.resizeTimer = setTimeout(applySize, REFLOW_DEBOUNCE_MS);
    } else if (changesWidth || size.rowCount !== emulator.size.rowCount) {
      applySize();
    }
  }

  dispose(): void {
    clearTimeout(this.resizeTimer);
    this.shell?.close();
    this.titleTracker?.dispose();
    this.model.dispose();
    this.store.setState({ status: 'ended' });
  }

  private getDefaultTitle(): string {
    return this.shellName ?? 'Shell';
  }

  private startTitleTracking(): void {
    this.store.setState({ title: this.getDefaultTitle() });
    this.titleTracker ??= new TitleTracker(this.model.emulator, this.model.prompt, {
      getShellName: () => this.getDefaultTitle(),
      onTitleChange: title =>
        this.store.setState(state => (state.title === title ? state : { title })),
    });
  }

  private async startShell(connection: ServerConnection, canRunScript: boolean): Promise<void> {
    const { emulator, prompt } = this.model;
    const shell = new ShellChannel({
      onOutput: bytes => {
        prompt.recordOutput();
        emulator.writeOutput(bytes);
      },
      onClose: exit => this.handleExit(exit),
    });
    // Keys that were meant for the previous shell must not reach this one.
    this.shell = this.hasStarted ? null : shell;
    prompt.resetForNewShell();
    this.store.setState({ status: 'starting', exitCode: null, error: null });
    try {
      const tmuxStatus = await this.checkTmux(connection);
      if (this.options.script !== undefined && !canRunScript && tmuxStatus !== 'running') {
        this.store.setState({ status: 'ended' });
        return;
      }
      const command = await this.prepareCommand(connection, tmuxStatus);
      if (this.isStarting()) {
        this.shell = shell;
        this.hasStarted = true;
        await shell.open(connection, emulator.size, command);
      }
      if (this.isStarting()) {
        this.store.setState({ status: 'running' });
      }
    } catch (error) {
      shell.close();
      this.store.setState(
        hasErrorCode(error, 'connectionLost') ? { status: 'waiting' } : { status: 'failed', error },
      );
    }
  }

  private isStarting(): boolean {
    return this.store.getState().status === 'starting';
  }

  /** Resolves null for a tab that does not use tmux. */
  private async checkTmux(connection: ServerConnection): Promise<TmuxSessionStatus | null> {
    const server = this.context.getServer();
    if (!this.hasTmuxSession && !server?.keepsTerminalsRunning) {
      return null;
    }
    return server?.osFamily === 'windows'
      ? 'tmuxMissing'
      : this.context.tmuxSessions.getSessionStatus(connection, this.id);
  }

  private async prepareCommand(
    { serverId }: ServerConnection,
    tmuxStatus: TmuxSessionStatus | null,
  ): Promise<string | undefined> {
    const { emulator, tmuxScrollback } = this.model;
    this.wasReattached = tmuxStatus === 'running';
    this.hasTmuxSession = this.wasReattached || tmuxStatus === 'absent';
    tmuxScrollback.isEnabled = this.hasTmuxSession;
    this.store.setState({ isTmuxMissing: tmuxStatus === 'tmuxMissing' });
    // A restored tab has no script, and a login shell must not carry a title such as a container's.
    if (this.options.isRestored && !this.wasReattached) {
      this.startTitleTracking();
    }
    if (this.hasStarted) {
      await emulator.prepareForNewShell(this.wasReattached ? 'Reconnected' : 'New shell');
    }
    if (tmuxStatus === 'absent') {
      const fixedTitle = this.titleTracker ? undefined : this.options.title;
      await this.context.tmuxSessions.rememberTab(serverId, this.id, fixedTitle);
    }
    return this.hasTmuxSession
      ? buildTmuxCommand(this.id, this.wasReattached ? {} : this.options)
      : buildShellCommand(this.options, this.context.getServer()?.osFamily ?? 'linux');
  }

  private handleExit({ exitCode, isConnectionLost }: ChannelExit): void {
    if (isConnectionLost) {
      const wasInterrupted = !this.hasTmuxSession && this.model.prompt.readEmptyPrompt() === null;
      this.store.setState({ status: 'waiting', wasInterrupted });
    } else {
      this.store.setState({ status: 'ended', exitCode, wasInterrupted: false });
    }
  }
}
