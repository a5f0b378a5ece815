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
  /** True if the tab was closed while its server was unreachable. */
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

  /** Resolves the tabs whose sessions still run, oldest first. It ends those of closed tabs. */
  async listRestorableTabs(connection: ServerConnection): Promise<TmuxTab[]> {
    const { items } = await this.tabs.listRecords(connection.serverId);
    const sessionNames = items.length > 0 ? await this.listSessionNames(connection) : null;
    if (!sessionNames) {
      return [];
    }
    const restorableTabs: TmuxTab[] = [];
    for (const tab of items) {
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
    await this.services.remote.runScript(connection, buildKillSessionScript(tabId));
    await this.tabs.deleteRecord(tabId);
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
