import { z } from 'zod';
import { AppError } from '../../utils/errors/AppError';
import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { ScriptOptions, ScriptResult } from '../remote/types';
import type { SshServices } from '../ssh/createSshServices';
import type { SettingsGroup } from '../storage/SettingsGroup';
import { ServerContainers, type ContainerAccess } from './ServerContainers';

const DEFAULT_ACCESS: ContainerAccess = { usesSudo: false, preferredRuntimeName: 'docker' };

const accessSchema = z.object({
  usesSudo: z.boolean(),
  preferredRuntimeName: z.enum(['docker', 'podman']),
});

const settingsSchema = z.object({
  accessByServerId: z.record(z.string(), accessSchema.optional()).default({}),
});

type Dependencies = Pick<
  CoreServices & SshServices & RemoteServices,
  'platform' | 'storage' | 'connections' | 'remote'
>;

/** Keeps each connected server's containers, and remembers the user's choice of access. */
export class ContainerManager {
  private readonly containersByServerId = new Map<string, ServerContainers>();
  private readonly settings: SettingsGroup<z.infer<typeof settingsSchema>>;

  constructor(private readonly services: Dependencies) {
    this.settings = services.storage.openSettings('containers', settingsSchema);
  }

  getServerContainers(serverId: string): ServerContainers {
    let serverContainers = this.containersByServerId.get(serverId);
    if (!serverContainers) {
      serverContainers = new ServerContainers(
        {
          clock: this.services.platform.clock,
          runScript: (script, options) => this.runScript(serverId, script, options),
          saveAccess: access => this.saveAccess(serverId, access),
        },
        this.settings.getValues().accessByServerId[serverId] ?? DEFAULT_ACCESS,
      );
      this.containersByServerId.set(serverId, serverContainers);
    }
    return serverContainers;
  }

  closeServer(serverId: string): void {
    this.containersByServerId.delete(serverId);
  }

  removeServer(serverId: string): void {
    this.closeServer(serverId);
    this.saveAccess(serverId, undefined);
  }

  /** Never starts a login: a refresh must not bring up its prompts. */
  private async runScript(
    serverId: string,
    script: string,
    options: ScriptOptions,
  ): Promise<ScriptResult> {
    const { connections, remote } = this.services;
    if (connections.store.getState().statesByServerId[serverId]?.status !== 'connected') {
      throw new AppError('connectionLost', `server ${serverId} is not connected`);
    }
    const lease = await connections.acquireConnection(serverId, { canPrompt: false });
    // The user keeps the connection open, and a command must not delay their disconnect.
    lease.release();
    return remote.runScript(lease.connection, script, options);
  }

  private saveAccess(serverId: string, access: ContainerAccess | undefined): void {
    const accessByServerId = { ...this.settings.getValues().accessByServerId, [serverId]: access };
    // If the write fails, the choice still holds until the app closes.
    this.settings.updateValues({ accessByServerId }).catch(() => {});
  }
}
