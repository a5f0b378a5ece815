import { createFailure } from '../../../dev/demoServer/commands/programHelpers';
import type { DemoProgram } from '../../../dev/demoServer/commands/types';
import { FakeSshTransport } from '../../../dev/demoServer/FakeSshTransport';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { createTestServices } from '../../../test/support/createTestServices';
import { waitUntil } from '../../../test/support/waitUntil';
import { AppError } from '../../utils/errors/AppError';
import { ContainerLog } from './logs/ContainerLog';

async function connectHost(hostName = 'app-01') {
  const hostname = `${hostName}.example.com`;
  const transport = new FakeSshTransport();
  const services = await createTestServices({ sshTransport: transport });
  const { id: serverId } = await addDemoServer(services, { hostname });
  await services.connections.connectServer(serverId);
  const machine = transport.getMachine(hostname);
  const serverContainers = services.containers.getServerContainers(serverId);

  function replaceSubcommand(name: string, program: DemoProgram) {
    const { docker } = machine.programs;
    machine.addPrograms({
      docker: (args, process) => (args[0] === name ? program : docker)(args, process),
    });
  }

  const { getState } = serverContainers.store;
  return { services, serverId, machine, serverContainers, getState, replaceSubcommand };
}

test.each([
  ['no-docker', 'containerRuntimeMissing'],
  ['docker-stopped', 'containerDaemonStopped'],
  ['docker-denied', 'containerPermissionDenied'],
])('reports %s as %s, not as an empty list', async (hostName, code) => {
  const { serverContainers, getState } = await connectHost(hostName);

  await serverContainers.refreshList();

  expect(getState()).toMatchObject({ containers: null, error: { code } });
});

test('publishes the list before it asks for stats', async () => {
  const { serverContainers, getState, replaceSubcommand } = await connectHost();
  const containerCounts: unknown[] = [];
  replaceSubcommand('stats', () => {
    containerCounts.push(getState().containers?.length);
    return '';
  });

  const stopPolling = serverContainers.startPolling();
  await waitUntil(() => containerCounts.length > 0);
  stopPolling();

  expect(containerCounts[0]).toBe(9);
});

test('keeps the last list when a refresh fails', async () => {
  const { serverContainers, getState, replaceSubcommand } = await connectHost();
  await serverContainers.refreshList();
  const { containers, updatedAt } = getState();
  replaceSubcommand('ps', () => createFailure('context deadline exceeded'));

  await serverContainers.refreshList();

  expect(getState()).toMatchObject({
    containers,
    updatedAt,
    error: { detail: 'context deadline exceeded' },
  });
});

test('keeps the list usable when stats fail', async () => {
  const { serverContainers, getState, replaceSubcommand } = await connectHost();
  replaceSubcommand('stats', () => createFailure('stats is not supported in rootless mode'));
  await serverContainers.refreshList();

  await serverContainers.refreshStats();

  expect(getState()).toMatchObject({ error: null, hasStatsFailed: true });
});

test('ignores a slow refresh that ends after a later one', async () => {
  const { serverContainers, machine, getState, replaceSubcommand } = await connectHost();
  const { docker } = machine.programs;
  const resolvers: ((stdout: string) => void)[] = [];
  replaceSubcommand('ps', () => new Promise<string>(resolve => resolvers.push(resolve)));
  const slowRefresh = serverContainers.refreshList();
  await waitUntil(() => resolvers.length > 0);
  machine.addPrograms({ docker });
  await serverContainers.refreshList();

  resolvers[0]('');
  await slowRefresh;

  expect(getState().containers).toHaveLength(9);
});

test('runs an action once for a double tap', async () => {
  const { serverContainers, replaceSubcommand } = await connectHost();
  const restartContainer = jest.fn(() => '');
  replaceSubcommand('restart', restartContainer);

  await Promise.all([1, 2].map(() => serverContainers.runAction('postgres', 'restart')));

  expect(restartContainer).toHaveBeenCalledTimes(1);
});

test('does not ask for the sudo password again after a refusal', async () => {
  const { services, serverContainers } = await connectHost('docker-denied');
  const requestPassword = jest
    .spyOn(services.prompts, 'requestSudoPassword')
    .mockRejectedValue(new AppError('cancelled', 'the user cancelled the prompt'));
  serverContainers.changeAccess({ usesSudo: true });

  await serverContainers.refreshList();
  await serverContainers.refreshList();

  expect(requestPassword).toHaveBeenCalledTimes(1);
});

test('remembers the choice of sudo after a disconnect', async () => {
  const { services, serverId, serverContainers } = await connectHost();
  serverContainers.changeAccess({ usesSudo: true });

  services.connections.disconnectServer(serverId);

  expect(services.containers.getServerContainers(serverId).store.getState().usesSudo).toBe(true);
});

test('switches to Podman where both runtimes are installed', async () => {
  const { serverContainers, machine, getState } = await connectHost();
  machine.addPrograms({ podman: ([name]) => (name === 'ps' ? '[]' : 'podman version 5.2.0') });
  await serverContainers.refreshList();

  serverContainers.changeAccess({ preferredRuntimeName: 'podman' });
  await serverContainers.refreshList();

  expect(getState()).toMatchObject({ runtime: { name: 'podman' }, containers: [] });
});

test('asks Podman for its JSON format instead of a template', async () => {
  const { serverContainers, machine } = await connectHost('no-docker');
  const podman = jest.fn((args: string[]) => (args[0] === 'ps' ? '[]' : 'podman version 5.2.0'));
  machine.addPrograms({ podman });

  await serverContainers.refreshList();

  expect(podman.mock.lastCall?.[0].slice(-2)).toEqual(['--format', 'json']);
});

test('joins a character that is split between two log chunks', async () => {
  const { serverContainers, replaceSubcommand } = await connectHost();
  replaceSubcommand('logs', (_args, process) => {
    process.writeStdout('2027-01-08T16:53:12.1Z ');
    process.writeStdout(Uint8Array.of(0xe2, 0x94));
    process.writeStdout(Uint8Array.of(0x80));
    return '\n';
  });
  const log = new ContainerLog(serverContainers.runRuntime, 'postgres');

  await log.startFollowing();

  expect(log.store.getState().lines).toMatchObject([{ text: '─' }]);
});

test('reports the error of a log that cannot be read', async () => {
  const { serverContainers } = await connectHost();
  const log = new ContainerLog(serverContainers.runRuntime, 'missing');

  await log.startFollowing();

  expect(log.store.getState().error).toMatchObject({
    detail: 'Error response from daemon: No such container: missing',
  });
});
