import { spawnSync } from 'node:child_process';
import { createNodeSshTransport } from '../../dev/ssh/createNodeSshTransport';
import { listValidActions } from '../../src/services/containers/containerActions';
import { findStats } from '../../src/services/containers/containerStats';
import { parseInspectLines } from '../../src/services/containers/inspectDocument';
import { ContainerLog } from '../../src/services/containers/logs/ContainerLog';
import { EMPTY_NEW_CONTAINER } from '../../src/services/containers/newContainer';
import { buildShellScript } from '../../src/services/containers/runtimeCommands';
import { addSshdServer } from '../support/addSshdServer';
import { createTestServices } from '../support/createTestServices';
import { describeIfAvailable } from '../support/describeIfAvailable';
import {
  IDLE_SCRIPT,
  PODMAN_REQUIREMENTS,
  startPodmanSshd,
  TEST_IMAGE,
  type PodmanSshd,
} from '../support/podmanSshd';
import { createTerminalDriver } from '../support/terminalDriver';
import { waitUntil } from '../support/waitUntil';

function countFollowProcesses(containerId: string) {
  const pattern = `^podman logs .*--follow -- ${containerId}`;
  return Number(spawnSync('pgrep', ['-cf', pattern]).stdout.toString());
}

describeIfAvailable(PODMAN_REQUIREMENTS, 'Podman through sshd', () => {
  let sshd: PodmanSshd;
  beforeAll(async () => {
    sshd = await startPodmanSshd();
  });
  afterEach(() => sshd.removeContainers());
  afterAll(() => sshd.stop());

  async function connectApp() {
    const services = await createTestServices({ sshTransport: createNodeSshTransport() });
    const { id: serverId } = await addSshdServer(services, sshd);
    await services.connections.connectServer(serverId);
    const serverContainers = services.containers.getServerContainers(serverId);
    serverContainers.changeAccess({ usesSudo: true });
    await serverContainers.refreshList();
    return { services, serverId, serverContainers, getState: serverContainers.store.getState };
  }

  async function openLog(script: string) {
    const containerId = await sshd.runContainer('web', script);
    const app = await connectApp();
    const log = new ContainerLog(app.serverContainers.runRuntime, containerId);
    const listTexts = () => log.store.getState().lines?.map(line => line.text) ?? [];
    const printLine = (text: string) =>
      sshd.runPodman('exec', 'web', 'sh', '-c', `echo ${text} > /proc/1/fd/1`);
    return { ...app, containerId, log, listTexts, printLine };
  }

  test('lists a container with its Compose project', async () => {
    const labelOptions = ['--label', 'com.docker.compose.project=shop'];
    const id = await sshd.runContainer('web', IDLE_SCRIPT, labelOptions);

    const { getState } = await connectApp();

    expect(getState().containers).toMatchObject([
      { id, name: 'web', image: TEST_IMAGE, state: 'running', composeProject: 'shop' },
    ]);
  });

  test('reads the memory usage of a running container', async () => {
    await sshd.runContainer('web');
    const { serverContainers, getState } = await connectApp();

    await serverContainers.refreshStats();

    const { statsById, containers } = getState();
    expect(findStats(statsById, containers![0])?.memoryBytes).toBeGreaterThan(0);
  });

  test('each action leads to its state', async () => {
    const id = await sshd.runContainer('web');
    const { serverContainers, getState } = await connectApp();
    const states = [];

    for (const action of [
      'pause',
      'unpause',
      'restart',
      'stop',
      'start',
      'stop',
      'remove',
    ] as const) {
      await serverContainers.runAction(id, action);
      states.push(getState().containers![0]?.state ?? 'gone');
    }

    expect(states.join(' ')).toBe('paused running running exited running exited gone');
  });

  test('does not offer the restart that Podman refuses while paused', async () => {
    const id = await sshd.runContainer('web');
    await sshd.runPodman('pause', id);
    const { serverContainers } = await connectApp();

    await expect(serverContainers.runAction(id, 'restart')).rejects.toMatchObject({
      detail: expect.stringContaining('container state improper'),
    });
    expect(listValidActions('paused', 'podman')).toEqual(['unpause']);
  });

  test('inspects a container as foldable lines', async () => {
    const id = await sshd.runContainer('web');
    const { serverContainers } = await connectApp();

    const lines = parseInspectLines(await serverContainers.inspectContainer(id));

    expect(lines).toContainEqual(
      expect.objectContaining({ text: '"State": {', depth: 1, endIndex: expect.any(Number) }),
    );
  });

  test('creates a container whose variable holds shell syntax as text', async () => {
    const { serverContainers } = await connectApp();
    const value = `it's "$(echo a)"; --privileged é`;
    const variables = [{ name: 'NOTE', value }];

    await serverContainers.createContainer(
      { ...EMPTY_NEW_CONTAINER, image: TEST_IMAGE, name: 'web', variables },
      jest.fn(),
    );

    expect(JSON.parse(await sshd.runPodman('inspect', 'web'))[0]).toMatchObject({
      State: { Running: true },
      Config: { Env: expect.arrayContaining([`NOTE=${value}`]) },
      HostConfig: { Privileged: false, NetworkMode: 'none' },
    });
  });

  test('streams the error of a creation that fails', async () => {
    await sshd.runContainer('web');
    const { serverContainers } = await connectApp();
    let output = '';

    const exitCode = await serverContainers.createContainer(
      { ...EMPTY_NEW_CONTAINER, image: TEST_IMAGE, name: 'web' },
      text => (output += text),
    );

    expect([exitCode, output]).toEqual([125, expect.stringContaining('already in use')]);
  });

  test('opens a shell inside a container', async () => {
    const id = await sshd.runContainer('web', IDLE_SCRIPT, ['--env', 'LOCATION=inside']);
    const { services, serverId, getState } = await connectApp();
    const script = buildShellScript(getState().runtime!, id, true);
    const terminal = createTerminalDriver(services.terminals.openTerminal(serverId, { script }));
    await terminal.waitForText(/ #/);

    terminal.typeText('echo "[$LOCATION]"\r');

    await terminal.waitForText(/^\[\w*\]/m);
    expect(terminal.readText()).toContain('[inside]');
  });

  test('loads the last 500 lines of a log', async () => {
    const { log, listTexts } = await openLog('for n in $(busybox seq 600); do echo $n; done');
    await sshd.runPodman('wait', 'web');

    await log.startFollowing();

    expect(listTexts()).toEqual(Array.from({ length: 500 }, (_, index) => String(index + 101)));
  });

  test('shows stdout and stderr without escape sequences', async () => {
    const { log, listTexts } = await openLog('echo out; printf "\\033[31merr\\033[0m\\n" >&2');
    await sshd.runPodman('wait', 'web');

    await log.startFollowing();

    expect(listTexts().sort()).toEqual(['err', 'out']);
  });

  test('closing an idle log ends the remote process', async () => {
    const { log, containerId } = await openLog(IDLE_SCRIPT);
    const following = log.startFollowing();
    await waitUntil(() => countFollowProcesses(containerId) > 0);

    log.stopFollowing();
    await following;

    await waitUntil(() => countFollowProcesses(containerId) === 0);
    expect(log.store.getState()).toEqual({ lines: [], error: null });
  });

  test('resumes a log after a reconnect, with each line once', async () => {
    const { services, serverId, log, listTexts, printLine } = await openLog(IDLE_SCRIPT);
    await printLine('before');
    const following = log.startFollowing();
    await waitUntil(() => listTexts().includes('before'));
    services.connections.disconnectServer(serverId);
    await following;
    await printLine('offline');

    await services.connections.connectServer(serverId);
    void log.startFollowing();
    await waitUntil(() => listTexts().includes('offline'));
    await printLine('after');
    await waitUntil(() => listTexts().includes('after'));
    log.stopFollowing();

    expect(listTexts()).toEqual(['before', 'offline', 'after']);
  });
});
