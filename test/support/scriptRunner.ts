import { spawnSync } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { FakeSshTransport } from '../../dev/demoServer/FakeSshTransport';
import { createNodeSshTransport } from '../../dev/ssh/createNodeSshTransport';
import { ScriptRunner } from '../../src/services/remote/ScriptRunner';
import type { SshConnection, SshTransport } from '../../src/types/ssh';
import { AppError } from '../../src/utils/errors/AppError';
import { ListenerSet } from '../../src/utils/ListenerSet';
import { buildConnectOptions } from './sshd';

type LoginTarget = Parameters<typeof buildConnectOptions>[0];

const openConnections: SshConnection[] = [];

afterEach(() => openConnections.splice(0).forEach(connection => connection.close()));

/**
 * Returns a runner and a connection that closes after the test. `requestPassword` stands in for
 * the sudo prompt, and cancels it unless the test gives it an answer.
 */
export async function connectRunner(
  target: LoginTarget,
  transport: SshTransport = createNodeSshTransport(),
) {
  const sshConnection = await transport.connect(buildConnectOptions(target));
  openConnections.push(sshConnection);
  const closeListeners = new ListenerSet();
  const connection = {
    serverId: randomUUID(),
    openExec: sshConnection.openExec.bind(sshConnection),
    subscribeToClose: closeListeners.subscribe,
  };
  const requestPassword = jest.fn(
    async (_serverId: string, _wasRejected: boolean, _signal: AbortSignal): Promise<string> => {
      throw new AppError('cancelled', 'the test has no answer for the sudo prompt');
    },
  );
  const runner = new ScriptRunner({ randomUUID }, requestPassword);
  return {
    runner,
    connection,
    requestPassword,
    runScript: runner.runScript.bind(runner, connection),
    closeConnection: () => {
      sshConnection.close();
      closeListeners.emit();
    },
  };
}

export async function connectDemoRunner(hostname = 'web-01.example.com') {
  const transport = new FakeSshTransport();
  const target = { hostname, port: 22, username: 'deploy', privateKey: 'any key' };
  return { transport, ...(await connectRunner(target, transport)) };
}

/** Returns a `sleep` command that no other test uses, and a count of its running processes. */
export function createUniqueSleep() {
  const command = `sleep ${randomInt(1e8, 1e9)}`;
  const countProcesses = () => Number(spawnSync('pgrep', ['-cxf', command]).stdout.toString());
  return { command, countProcesses };
}
