import type {
  SshConnection,
  SshConnectOptions,
  SshEndpoint,
  SshTransport,
} from '../../src/types/ssh';
import { AppError } from '../../src/utils/errors/AppError';
import type { ErrorCode } from '../../src/utils/errors/errorMessages';
import { createDemoMachine } from './createDemoMachine';
import { DemoConnection } from './DemoConnection';
import type { ExecutedCommand } from './DemoConnection';
import {
  DEMO_PASSWORD,
  DEMO_VERIFICATION_CODE,
  getDemoHost,
  getDemoHostKey,
  isDemoHost,
} from './demoHosts';
import type { DemoFault } from './demoHosts';
import type { DemoMachine } from './DemoMachine';

const NETWORK_ERROR_CODES: Partial<Record<DemoFault, ErrorCode>> = {
  offline: 'hostUnreachable',
  unknownName: 'hostNotFound',
  refusesConnections: 'connectionRefused',
  neverAnswers: 'connectionTimedOut',
};

function rejectOnAbort(signal?: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    const rejectAsCancelled = (): void => reject(new AppError('cancelled', 'signal was aborted'));
    signal?.addEventListener('abort', rejectAsCancelled);
    if (signal?.aborted) {
      rejectAsCancelled();
    }
  });
}

/** Simulates the hosts of demoHosts.ts in memory. It never uses the network. */
export class FakeSshTransport implements SshTransport {
  /** Every command line that ran on any host, oldest first. */
  readonly executedCommands: ExecutedCommand[] = [];
  private readonly machines = new Map<string, DemoMachine>();
  private readonly faultOverrides = new Map<string, DemoFault | null>();
  private readonly connections = new Set<DemoConnection>();
  private hostKeyRotationCount = 0;

  async connect(options: SshConnectOptions): Promise<SshConnection> {
    await Promise.race([rejectOnAbort(options.signal), this.logIn(options)]);
    const connection = new DemoConnection(this.getMachine(options.hostname), options.username, {
      onCommand: command => this.executedCommands.push(command),
      onClose: isConnectionLost => {
        this.connections.delete(connection);
        if (isConnectionLost) {
          options.onConnectionLost();
        }
      },
    });
    connection.machine.addAccount(options.username);
    this.connections.add(connection);
    return connection;
  }

  async checkReachability({ hostname }: SshEndpoint): Promise<boolean> {
    const fault = this.getFault(hostname);
    return !(fault && NETWORK_ERROR_CODES[fault]);
  }

  /** Returns the host's files and programs, which last as long as this transport. */
  getMachine(hostname: string): DemoMachine {
    const host = getDemoHost(hostname);
    const machine = this.machines.get(host.hostname) ?? createDemoMachine(host);
    this.machines.set(host.hostname, machine);
    return machine;
  }

  /** Changes how later logins to the host fail. Null lets them succeed. */
  setFault(hostname: string, fault: Exclude<DemoFault, 'sftpOnly'> | null): void {
    this.faultOverrides.set(hostname, fault);
  }

  /** Ends the connections to `hostname`, or to every host, as a network failure would. */
  dropConnections(hostname?: string): void {
    [...this.connections]
      .filter(({ machine }) => hostname === undefined || machine.host.hostname === hostname)
      .forEach(connection => connection.dropConnection());
  }

  countOpenConnections(): number {
    return this.connections.size;
  }

  private getFault(hostname: string): DemoFault | null {
    const override = this.faultOverrides.get(hostname);
    const defaultFault = isDemoHost(hostname) ? getDemoHost(hostname).fault : 'unknownName';
    return override === undefined ? defaultFault : override;
  }

  private async logIn(options: SshConnectOptions): Promise<void> {
    const { hostname } = options;
    const fault = this.getFault(hostname);
    const networkErrorCode = fault && NETWORK_ERROR_CODES[fault];
    if (fault === 'neverAnswers') {
      await rejectOnAbort(options.signal);
    }
    if (networkErrorCode) {
      throw new AppError(networkErrorCode, `demo host ${hostname} has the fault ${fault}`);
    }
    const rotationCount = fault === 'changesHostKey' ? ++this.hostKeyRotationCount : 0;
    await options.verifyHostKey(getDemoHostKey(hostname, rotationCount));

    const hasKey = (await options.getPrivateKey()) !== null;
    const hasCredential = hasKey || (await options.getPassword()) === DEMO_PASSWORD;
    if (!hasCredential || fault === 'rejectsLogins') {
      const code = hasKey ? 'loginKeyRejected' : 'loginPasswordRejected';
      throw new AppError(code, `demo host ${hostname} rejected the login`);
    }
    if (fault === 'needsSecondFactor') {
      const [answer] = await options.answerChallenge({
        name: 'Two-factor authentication',
        instructions: 'Enter the code from your authenticator app.',
        prompts: [{ text: 'Verification code: ', isEchoed: true }],
      });
      if (answer !== DEMO_VERIFICATION_CODE) {
        throw new AppError('loginAnswerRejected', `demo host ${hostname} rejected the code`);
      }
    }
  }
}
