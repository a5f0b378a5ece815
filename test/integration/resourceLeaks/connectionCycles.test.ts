import { ContainerLog } from '../../../src/services/containers/logs/ContainerLog';
import { createAppServices } from '../../../src/services/createAppServices';
import { addSshdServer } from '../../support/addSshdServer';
import { buildProvider } from '../../support/buildProvider';
import { createTestPlatform } from '../../support/createTestPlatform';
import type { TestServices } from '../../support/createTestServices';
import { AGREEING_PROMPTS, getFixRun, openDiagnosis } from '../../support/diagnoses';
import { saveFileText } from '../../support/editorFiles';
import { FakeLlmServer } from '../../support/FakeLlmServer';
import { connectFileManager } from '../../support/fileSession';
import { startSshd, type Sshd } from '../../support/sshd';
import { installStandInPrograms } from '../../support/standInPrograms';
import { createTerminalDriver } from '../../support/terminalDriver';
import { waitUntil } from '../../support/waitUntil';
import {
  createTrackedTransport,
  trackChannels,
  trackEmitters,
  trackTimers,
} from './trackResources';

const CYCLE_COUNT = 50;
const CYCLES_TIMEOUT_MS = 600_000;
const ENDLESS_COMMAND = 'echo started; sleep 1000';

const listTimers = trackTimers();
const listEmitters = trackEmitters();
const openChannels = trackChannels();
const { sshTransport, openSockets } = createTrackedTransport();
const llm = new FakeLlmServer();

let sshd: Sshd;
let services: TestServices;
let serverId: string;

async function startTerminalCommand() {
  const terminal = createTerminalDriver((await services.terminals.ensureTerminal(serverId))!);
  await terminal.waitForPrompt();
  terminal.typeText(`${ENDLESS_COMMAND}\r`);
  await terminal.waitForText(/^started$/m);
}

async function startMetrics() {
  const stopWatching = services.metricScheduler.watchServer(serverId);
  const { store } = services.metricScheduler.getSampler(serverId);
  await waitUntil(() => store.getState().status === 'sampling');
  return stopWatching;
}

async function uploadAndEditFile(name: string) {
  const fileManager = await connectFileManager(services, serverId);
  await fileManager.listEntries(sshd.homeDirectory);
  await fileManager.startUploads(sshd.homeDirectory, { [name]: 'port 80\n' });
  await fileManager.waitForAllTransfers('completed');
  const file = await services.editor.openFile(serverId, `${sshd.homeDirectory}/${name}`);
  await saveFileText(file, 'port 8080\n');
}

async function startContainerLog() {
  const containers = services.containers.getServerContainers(serverId);
  const stopPolling = containers.startPolling();
  await waitUntil(() => containers.store.getState().containers);
  const log = new ContainerLog(
    containers.runRuntime,
    containers.store.getState().containers![0].id,
  );
  void log.startFollowing();
  await waitUntil(() => sshd.listSessionProcesses().some(line => line.startsWith('tail -f')));
  return stopPolling;
}

async function startDiagnosisAndFix() {
  llm.queueStall('## Warning');
  const diagnosis = await openDiagnosis(services, serverId, {
    kind: 'container',
    name: 'web',
    runtimeName: 'docker',
  });
  await diagnosis.runDiagnosis(AGREEING_PROMPTS);
  void diagnosis.fixes.runFix(ENDLESS_COMMAND, ENDLESS_COMMAND);
  await waitUntil(() => getFixRun(diagnosis, ENDLESS_COMMAND)?.output);
}

function readResources() {
  return {
    timers: listTimers(),
    channels: [...openChannels],
    socketCount: openSockets.size,
    backgroundTasks: [...services.platform.backgroundTask.runningTasks],
    remoteProcesses: sshd.listSessionProcesses(),
  };
}

/** Disconnects while a command, a sampler, a log, a reply and a fix run. Resolves what they held. */
async function runCycle(cycleNumber: number) {
  await services.connections.connectServer(serverId);
  const [stopMetrics, stopContainerPolling] = await Promise.all([
    startMetrics(),
    startContainerLog(),
    startTerminalCommand(),
    uploadAndEditFile(`app-${cycleNumber}.conf`),
    startDiagnosisAndFix(),
  ]);
  const resources = readResources();
  services.connections.disconnectServer(serverId);
  stopMetrics();
  stopContainerPolling();
  await waitUntil(() => openSockets.size === 0);
  return resources;
}

function countListeners(emitters: { size: number }[]) {
  return emitters.reduce((total, { size }) => total + size, 0);
}

let launchTimers: string[];
let connectedResources: ReturnType<typeof readResources>;
/** Includes what the first connection creates for the app's lifetime, such as the transfer list. */
let earlyEmitters: { size: number }[];
let earlyListenerCount: number;

beforeAll(async () => {
  sshd = await startSshd();
  installStandInPrograms(sshd);
  sshd.writeFile('container.log', 'ready\n');
  services = await createAppServices(await createTestPlatform({ sshTransport, http: llm }));
  await services.aiProviders.records.saveRecord(buildProvider('https://llm.example.com/v1'));
  serverId = (await addSshdServer(services, sshd)).id;
  launchTimers = listTimers();

  connectedResources = await runCycle(1);
  earlyEmitters = listEmitters();
  earlyListenerCount = countListeners(earlyEmitters);
  for (let cycleNumber = 2; cycleNumber <= CYCLE_COUNT; cycleNumber += 1) {
    await runCycle(cycleNumber);
  }
}, CYCLES_TIMEOUT_MS);

afterAll(async () => {
  services.dispose();
  await sshd.stop();
});

test('the trackers see the resources of an open connection', () => {
  expect(connectedResources).toMatchObject({
    timers: expect.arrayContaining(['src/services/ssh/Keepalive.ts']),
    channels: expect.arrayContaining([expect.objectContaining({ name: 'openShell' })]),
    backgroundTasks: [{ name: 'AI reply' }],
    remoteProcesses: expect.arrayContaining([expect.stringMatching(/^tail -f/)]),
  });
  expect(connectedResources.socketCount).toBeGreaterThan(0);
  expect(earlyListenerCount).toBeGreaterThan(0);
});

describe(`after ${CYCLE_COUNT} connections`, () => {
  test('only the timers of the launch are left', () => {
    // The last-seen time is stored shortly after a disconnect.
    const timers = listTimers().filter(file => !file.endsWith('LastSeenTimes.ts'));

    expect(timers).toEqual(launchTimers);
  });

  test('no listener has been added', () => {
    expect(countListeners(earlyEmitters)).toBe(earlyListenerCount);
  });

  test('no channel or socket is open', () => {
    expect(readResources()).toMatchObject({ channels: [], socketCount: 0 });
  });

  test('no background task is running', () => {
    expect(readResources().backgroundTasks).toEqual([]);
  });

  test('no process is left on the server', async () => {
    // After a timeout, the assertion names the processes.
    await Promise.allSettled([waitUntil(() => sshd.listSessionProcesses().length === 0)]);

    expect(sshd.listSessionProcesses()).toEqual([]);
  });
});
