import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { ConnectionsState } from '../ssh/connectionState';
import type { SshServices } from '../ssh/createSshServices';
import { ServerTerminals } from './ServerTerminals';
import type { TerminalSession } from './TerminalSession';
import type { TmuxSessions } from './tmux/TmuxSessions';
import type { TerminalOptions, TerminalsState } from './types';

/** Owns the terminals of all servers. They run until their tab is closed or the user disconnects. */
export class TerminalManager {
  readonly store = createStore<TerminalsState>(() => ({
    tabsByServerId: {},
    activeTabIdsByServerId: {},
  }));

  private readonly terminalsByServerId = new Map<string, ServerTerminals>();
  /** Has an entry for each connected server. It resolves when the server's tabs are restored. */
  private readonly attachmentsByServerId = new Map<string, Promise<void>>();

  constructor(
    private readonly services: CoreServices & SshServices & RemoteServices,
    private readonly tmuxSessions: TmuxSessions,
  ) {}

  getServerTerminals(serverId: string): ServerTerminals {
    const { servers, serverFacts } = this.services;
    const terminals =
      this.terminalsByServerId.get(serverId) ??
      new ServerTerminals({
        serverId,
        tmuxSessions: this.tmuxSessions,
        getServer: () => servers.findRecord(serverId),
        getShellName: () => serverFacts.store.getState().factsByServerId[serverId]?.shell ?? null,
        onChange: () => this.publishState(),
      });
    this.terminalsByServerId.set(serverId, terminals);
    return terminals;
  }

  /** Adds a tab and selects it. Its shell starts when the server is connected. */
  openTerminal(serverId: string, options: TerminalOptions = {}): TerminalSession {
    const terminals = this.getServerTerminals(serverId);
    const session = terminals.addSession({
      ...options,
      id: this.services.platform.crypto.randomUUID(),
    });
    terminals.selectTab(session.id);
    return session;
  }

  /** Resolves the active terminal. It opens one if the server has none, and none to restore. */
  async ensureTerminal(serverId: string): Promise<TerminalSession | undefined> {
    const terminals = this.getServerTerminals(serverId);
    await this.attachmentsByServerId.get(serverId);
    const wasDisconnected = this.terminalsByServerId.get(serverId) !== terminals;
    return wasDisconnected ? undefined : (terminals.activeSession ?? this.openTerminal(serverId));
  }

  /** Counts the terminals whose work a disconnect could end. tmux sessions keep running. */
  countTerminalsAtRisk(serverId: string): number {
    const sessions = this.terminalsByServerId.get(serverId)?.sessions ?? [];
    return sessions.filter(session => session.mayHaveRunningWork && !session.hasTmuxSession).length;
  }

  followConnections({ statesByServerId }: ConnectionsState): void {
    const serverIds = [...Object.keys(statesByServerId), ...this.attachmentsByServerId.keys()];
    for (const serverId of serverIds) {
      const state = statesByServerId[serverId];
      if (state?.status !== 'connected' || !state.isOpenedByUser) {
        this.attachmentsByServerId.delete(serverId);
      } else if (!this.attachmentsByServerId.has(serverId)) {
        this.attachmentsByServerId.set(serverId, this.attachServer(serverId));
      }
    }
  }

  closeServerTerminals(serverId: string): void {
    const terminals = this.terminalsByServerId.get(serverId);
    this.terminalsByServerId.delete(serverId);
    terminals?.dispose();
    this.publishState();
  }

  dispose(): void {
    [...this.terminalsByServerId.keys()].forEach(serverId => this.closeServerTerminals(serverId));
  }

  private async attachServer(serverId: string): Promise<void> {
    try {
      const connection = await this.services.connections.connectServer(serverId);
      await this.getServerTerminals(serverId).attachConnection(connection);
    } catch {
      // The tabs stay remembered, and the next login restores them.
    }
  }

  private publishState(): void {
    const state: TerminalsState = { tabsByServerId: {}, activeTabIdsByServerId: {} };
    this.terminalsByServerId.forEach((terminals, serverId) => {
      state.tabsByServerId[serverId] = terminals.listTabs();
      state.activeTabIdsByServerId[serverId] = terminals.activeSession?.id;
    });
    this.store.setState(state);
  }
}
