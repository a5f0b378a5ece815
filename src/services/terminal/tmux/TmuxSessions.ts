import { z } from 'zod';
import { hasErrorCode } from '../../../utils/errors/AppError';
import type { CoreServices } from '../../createCoreServices';
import type { RemoteServices } from '../../remote/createRemoteServices';
import type { ServerConnection } from '../../ssh/ServerConnection';
import type { LocalCollection } from '../../storage/LocalCollection';
import { buildKillSessionScript, getTmuxSessionName, LIST_SESSIONS_SCRIPT } from './tmuxScripts';

const tmuxTabSchema = z.object({
  /** The tab's ID, which also names its session. */
  id: z.string(),
  title: z.string().optional(),
  /** True if the tab was closed and its session may still run. */
  isClosed: z.boolean(),
});
type TmuxTab = z.infer<typeof tmuxTabSchema>;

export type TmuxSessionStatus = 'running' | 'absent' | 'tmuxMissing';

/** The tmux sessions that this device has started, remembered across restarts of the app. */
export class TmuxSessions {
  private readonly tabs: LocalCollection<TmuxTab>;

  constructor(
    private readonly services: Pick<CoreServices & RemoteServices, 'storage' | 'remote'>,
  ) {
    this.tabs = services.storage.openLocalCollection('tmuxTab', tmuxTabSchema);
  }

  async getSessionStatus(connection: ServerConnection, tabId: string): Promise<TmuxSessionStatus> {
    const sessionNames = await this.listSessionNames(connection);
    if (!sessionNames) {
      return 'tmuxMissing';
    }
    return sessionNames.includes(getTmuxSessionName(tabId)) ? 'running' : 'absent';
  }

  rememberTab(serverId: string, tabId: string, title?: string): Promise<void> {
    return this.tabs.saveRecord({ id: tabId, title, isClosed: false }, serverId);
  }

  /**
   * Resolves the tabs whose sessions still run, oldest first, and ends the sessions of closed tabs.
   * It skips `openTabIds`, since those tabs can create or end their sessions meanwhile.
   */
  async listRestorableTabs(connection: ServerConnection, openTabIds: string[]): Promise<TmuxTab[]> {
    const { items } = await this.tabs.listRecords(connection.serverId);
    const storedTabs = items.filter(tab => !openTabIds.includes(tab.id));
    const sessionNames = storedTabs.length > 0 ? await this.listSessionNames(connection) : null;
    if (!sessionNames) {
      return [];
    }
    const restorableTabs: TmuxTab[] = [];
    for (const tab of storedTabs) {
      if (!sessionNames.includes(getTmuxSessionName(tab.id))) {
        await this.tabs.deleteRecord(tab.id);
      } else if (tab.isClosed) {
        await this.killSession(connection, tab.id);
      } else {
        restorableTabs.unshift(tab);
      }
    }
    return restorableTabs;
  }

  /** Without a working connection, the session ends after the next login. */
  async endSession(
    serverId: string,
    tabId: string,
    connection: ServerConnection | null,
  ): Promise<void> {
    await this.tabs.saveRecord({ id: tabId, isClosed: true }, serverId);
    if (connection) {
      await this.killSession(connection, tabId).catch(() => {});
    }
  }

  forgetServer(serverId: string): Promise<void> {
    return this.tabs.deleteGroup(serverId);
  }

  private async killSession(connection: ServerConnection, tabId: string): Promise<void> {
    const result = await this.services.remote.runScript(connection, buildKillSessionScript(tabId));
    // The session of a tab that was still starting can appear later, so the next login checks again.
    if (result.exitCode === 0) {
      await this.tabs.deleteRecord(tabId);
    }
  }

  /** Resolves null if the server has no usable tmux. */
  private async listSessionNames(connection: ServerConnection): Promise<string[] | null> {
    try {
      const result = await this.services.remote.runScript(connection, LIST_SESSIONS_SCRIPT);
      return result.exitCode === 0 ? result.stdout.split('\n') : null;
    } catch (error) {
      if (hasErrorCode(error, 'shellUnavailable')) {
        return null;
      }
      throw error;
    }
  }
}
