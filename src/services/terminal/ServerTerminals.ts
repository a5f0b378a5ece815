import type { TerminalSize } from '../../types/ssh';
import type { TerminalTheme } from '../../types/terminalTheme';
import type { ServerConnection } from '../ssh/ServerConnection';
import { TerminalSession, type SessionContext, type SessionOptions } from './TerminalSession';
import type { TerminalTabState } from './types';

/** Used until the view has been measured. */
const DEFAULT_SIZE: TerminalSize = { columnCount: 80, rowCount: 24 };

interface ServerTerminalsContext extends Omit<SessionContext, 'getTheme'> {
  serverId: string;
  onChange(): void;
}

/** The terminal tabs of one server. */
export class ServerTerminals {
  sessions: TerminalSession[] = [];
  activeSession: TerminalSession | undefined;

  private theme: TerminalTheme | undefined;
  private connection: ServerConnection | null = null;
  private size = DEFAULT_SIZE;
  private readonly sessionsWithActivity = new Set<TerminalSession>();

  constructor(private readonly context: ServerTerminalsContext) {}

  listTabs(): TerminalTabState[] {
    return this.sessions.map(session => ({
      ...session.store.getState(),
      id: session.id,
      hasActivity: this.sessionsWithActivity.has(session),
    }));
  }

  /** Starts the waiting tabs, and reopens those that were left running in tmux. */
  async attachConnection(connection: ServerConnection): Promise<void> {
    this.connection = connection;
    connection.subscribeToClose(() => {
      this.connection = null;
    });
    this.sessions.forEach(session => session.resume(connection));
    const openTabIds = this.sessions.map(session => session.id);
    const tabs = await this.context.tmuxSessions.listRestorableTabs(connection, openTabIds);
    for (const { id, title } of tabs) {
      if (this.connection === connection && !this.findSession(id)) {
        this.addSession({ id, title, isRestored: true });
      }
    }
  }

  findSession(tabId: string): TerminalSession | undefined {
    return this.sessions.find(session => session.id === tabId);
  }

  addSession(options: Omit<SessionOptions, 'size'>): TerminalSession {
    const session = new TerminalSession(
      { ...options, size: this.size },
      { ...this.context, getTheme: () => this.theme },
    );
    session.store.subscribe(this.context.onChange);
    session.model.emulator.xterm.onWriteParsed(() => this.recordActivity(session));
    this.sessions = [...this.sessions, session];
    this.activeSession ??= session;
    this.context.onChange();
    if (this.connection) {
      void session.resume(this.connection);
    }
    return session;
  }

  selectTab(tabId: string): void {
    const session = this.findSession(tabId);
    if (session) {
      this.activeSession = session;
      this.sessionsWithActivity.delete(session);
      session.resize(this.size);
      this.context.onChange();
    }
  }

  /** Selects the tab `step` positions after the active one, and wraps around. */
  selectAdjacentTab(step: number): void {
    const { sessions, activeSession } = this;
    if (activeSession) {
      const index = (sessions.indexOf(activeSession) + step + sessions.length) % sessions.length;
      this.selectTab(sessions[index].id);
    }
  }

  /** Sets the colours that programs are told about when they ask. */
  setTheme(theme: TerminalTheme): void {
    this.theme = theme;
  }

  /** The other tabs follow when they are selected. */
  resize(size: TerminalSize): void {
    this.size = size;
    this.activeSession?.resize(size);
  }

  async restartTab(tabId: string): Promise<void> {
    if (this.connection) {
      await this.findSession(tabId)?.restart(this.connection);
    }
  }

  /** Also ends the tab's tmux session. */
  async closeTab(tabId: string): Promise<void> {
    const session = this.findSession(tabId);
    if (!session) {
      return;
    }
    const index = this.sessions.indexOf(session);
    this.sessions = this.sessions.filter(other => other !== session);
    this.sessionsWithActivity.delete(session);
    if (session === this.activeSession) {
      this.activeSession = this.sessions[Math.min(index, this.sessions.length - 1)];
    }
    session.dispose();
    if (this.activeSession) {
      this.selectTab(this.activeSession.id);
    }
    if (session.hasTmuxSession) {
      await this.context.tmuxSessions.endSession(this.context.serverId, tabId, this.connection);
    }
  }

  /** Closes every tab, and leaves the tmux sessions running. */
  dispose(): void {
    this.connection = null;
    this.sessions.forEach(session => session.dispose());
  }

  private recordActivity(session: TerminalSession): void {
    if (session !== this.activeSession && !this.sessionsWithActivity.has(session)) {
      this.sessionsWithActivity.add(session);
      this.context.onChange();
    }
  }
}
