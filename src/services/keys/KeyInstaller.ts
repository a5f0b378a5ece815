import type { Server } from '../../types/server';
import type { SshKey } from '../../types/sshKey';
import { AppError, hasErrorCode } from '../../utils/errors/AppError';
import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { SshServices } from '../ssh/createSshServices';
import type { ServerConnection } from '../ssh/ServerConnection';
import { buildInstallKeyScript, KEY_PRESENT_OUTPUT } from './authorizedKeysScript';

export type InstallStep = 'connect' | 'append' | 'verify';

interface InstallOptions {
  onStepStart?(step: InstallStep): void;
  signal?: AbortSignal;
}

export interface InstallResult {
  wasAlreadyInstalled: boolean;
}

type Dependencies = Pick<
  CoreServices & SshServices & RemoteServices,
  'servers' | 'connections' | 'remote'
>;

/** OpenSSH for Windows has no POSIX shell, and keeps administrators' keys in a shared file. */
export function canInstallKeys(server: Server): boolean {
  return server.osFamily !== 'windows';
}

function applyKeyLogin(server: Server, keyId: string): Server {
  return { ...server, authType: 'key', keyId, secretEnc: null };
}

export class KeyInstaller {
  constructor(private readonly services: Dependencies) {}

  /** Adds the public key through the server's current login, then logs in again with the key. */
  async installKey(
    sshKey: SshKey,
    server: Server,
    { onStepStart, signal }: InstallOptions = {},
  ): Promise<InstallResult> {
    onStepStart?.('connect');
    const lease = await this.services.connections.acquireConnection(server.id, {
      canPrompt: true,
      signal,
    });
    try {
      onStepStart?.('append');
      const result = await this.appendKey(lease.connection, sshKey, signal);
      onStepStart?.('verify');
      await this.verifyLogin(applyKeyLogin(server, sshKey.id), signal);
      return result;
    } finally {
      // Held until now so that the second login reuses the jump host's connection.
      lease.release();
    }
  }

  /** Makes the server log in with the key, and removes its saved password. */
  async switchServerToKey(serverId: string, keyId: string): Promise<void> {
    const server = this.services.servers.findRecord(serverId);
    if (!server) {
      throw new AppError('serverMissing', `no server has the ID ${serverId}`);
    }
    await this.services.servers.saveRecord(applyKeyLogin(server, keyId));
  }

  private async appendKey(
    connection: ServerConnection,
    sshKey: SshKey,
    signal?: AbortSignal,
  ): Promise<InstallResult> {
    const script = buildInstallKeyScript(sshKey.publicKey);
    const { exitCode, stdout, stderr } = await this.services.remote.runScript(connection, script, {
      signal,
    });
    if (exitCode !== 0) {
      throw new AppError('keyInstallFailed', `install script exited with code ${exitCode}`, {
        detail: stderr.trim().split('\n').pop(),
      });
    }
    return { wasAlreadyInstalled: stdout.trim() === KEY_PRESENT_OUTPUT };
  }

  private async verifyLogin(server: Server, signal?: AbortSignal): Promise<void> {
    try {
      await this.services.connections.testConnection(server, signal);
    } catch (cause) {
      throw hasErrorCode(cause, 'loginKeyRejected', 'loginMethodUnavailable')
        ? new AppError('keyInstalledButRefused', 'public key authentication failed', { cause })
        : cause;
    }
  }
}
