import { AppError, hasErrorCode } from '../../utils/errors/AppError';
import { runStep } from '../batch/runStep';
import type { ContainerServices } from '../containers/createContainerServices';
import type { RuntimeName } from '../containers/types';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { CommandOptions, ScriptOptions, ScriptResult } from '../remote/types';
import type { SshServices } from '../ssh/createSshServices';
import type { ServerConnection } from '../ssh/ServerConnection';
import { parseServiceList, SERVICE_LIST_COMMANDS } from './serviceList';
import type { HostProfile, ServiceInfo, ServiceManager } from './types';

/**
 * systemctl is also installed where systemd does not run, as in a container. journalctl succeeds for
 * an account that may read only its own entries, so the script asks it for one of process 1.
 */
const PROFILE_SCRIPT = `if [ "$(uname -s)" = Darwin ]; then
  echo launchd
elif [ -d /run/systemd/system ]; then
  echo systemd
  [ "$(id -u)" = 0 ] || [ -n "$(journalctl -q -n 1 _PID=1)" ] || echo restrictedJournal
fi`;

export type HostDependencies = Pick<
  SshServices & RemoteServices & ContainerServices,
  'connections' | 'remote' | 'serverFacts' | 'containers'
>;

/** Everything that a diagnosis runs on its server. */
export class DiagnosedHost {
  constructor(
    readonly serverId: string,
    private readonly services: HostDependencies,
  ) {}

  async runScript(script: string, options?: ScriptOptions): Promise<ScriptResult> {
    return this.services.remote.runScript(await this.getConnection(), script, options);
  }

  /** Answers the command's sudo calls, and merges its stderr into stdout. */
  async runFix(command: string, options: CommandOptions): Promise<ScriptResult> {
    const connection = await this.getConnection();
    // The model is told the login shell, and then uses bash syntax that dash reads differently.
    const { shell } = await this.services.serverFacts.getFacts(connection);
    const step = { script: command, language: shell === 'bash' ? 'bash' : 'sh' } as const;
    return runStep(this.services.remote, connection, step, 'linux', options);
  }

  async detectProfile(): Promise<HostProfile> {
    const [{ stdout }, runtimeName] = await Promise.all([
      this.runScript(PROFILE_SCRIPT),
      this.findRuntimeName(),
    ]);
    const [manager, journalAccess] = stdout.split('\n');
    return {
      serviceManager: manager === 'launchd' || manager === 'systemd' ? manager : 'initScripts',
      isJournalRestricted: journalAccess === 'restrictedJournal',
      runtimeName,
    };
  }

  async listServices(serviceManager: ServiceManager): Promise<ServiceInfo[]> {
    const { stdout, stderr, exitCode } = await this.runScript(
      SERVICE_LIST_COMMANDS[serviceManager],
    );
    const services = parseServiceList(serviceManager, stdout);
    if (exitCode !== 0 && services.length === 0) {
      throw new AppError('serviceListUnavailable', `the service list exited with ${exitCode}`, {
        detail: stderr.trim().split('\n')[0],
      });
    }
    return services;
  }

  /** Whether the user chose to reach this server's containers through sudo. */
  usesSudoForContainers(): boolean {
    return this.services.containers.getServerContainers(this.serverId).store.getState().usesSudo;
  }

  private async findRuntimeName(): Promise<RuntimeName | null> {
    const containers = this.services.containers.getServerContainers(this.serverId);
    try {
      // Any command detects the runtime, and this one needs neither its daemon nor sudo.
      await containers.runRuntime('--version', { sudo: undefined });
    } catch (error) {
      if (!hasErrorCode(error, 'containerRuntimeMissing')) {
        throw error;
      }
    }
    return containers.store.getState().runtime?.name ?? null;
  }

  /** Never waits for a reconnect, after which a fix would run later than the user expects. */
  private async getConnection(): Promise<ServerConnection> {
    const { connections } = this.services;
    if (connections.store.getState().statesByServerId[this.serverId]?.status !== 'connected') {
      throw new AppError('connectionLost', `server ${this.serverId} is not connected`);
    }
    return connections.connectServer(this.serverId);
  }
}
