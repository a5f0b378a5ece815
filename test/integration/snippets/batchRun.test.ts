import { createNodeSshTransport } from '../../../dev/ssh/createNodeSshTransport';
import { BatchRunner } from '../../../src/services/batch/BatchRunner';
import { addSshdServer } from '../../support/addSshdServer';
import { runScripts, startScripts } from '../../support/batchRuns';
import { createTestServices } from '../../support/createTestServices';
import { describeIfAvailable } from '../../support/describeIfAvailable';
import { createUniqueSleep } from '../../support/scriptRunner';
import { startSshd, type Sshd } from '../../support/sshd';
import { startSudoSshd, SUDO_REQUIREMENTS } from '../../support/sudoSshd';
import { startTcpProxy, type TcpProxy } from '../../support/tcpProxy';
import { waitUntil } from '../../support/waitUntil';

const SHORT_TIMEOUT_MS = 1000;

let sshd: Sshd;
let proxy: TcpProxy;

beforeAll(async () => {
  sshd = await startSshd();
  proxy = await startTcpProxy({ targetPort: sshd.port });
});
afterAll(async () => {
  await proxy.stop();
  await sshd.stop();
});

async function createServices() {
  const services = await createTestServices({ sshTransport: createNodeSshTransport() });
  return { services, server: await addSshdServer(services, sshd, { port: proxy.port }) };
}

async function startSleepingRun() {
  const { services, server } = await createServices();
  const sleep = createUniqueSleep();
  const run = await startScripts(services, [`echo started; ${sleep.command}`, 'true'], [server]);
  await waitUntil(() => sleep.countProcesses() === 1);
  return { services, sleep, run };
}

test('streams output before the snippet ends', async () => {
  const { services, run } = await startSleepingRun();

  await waitUntil(
    async () =>
      (await services.batchRunner.readOutput(run.getRun().targets[0].results[0].id)) === 'started',
  );

  expect(run.listStatuses()).toEqual(['running', 'pending']);
});

test('Stop ends the remote process and starts nothing more', async () => {
  const { services, sleep, run } = await startSleepingRun();

  services.batchRunner.stopRun();

  expect(await run.waitForResults()).toMatchObject([
    { status: 'stopped' },
    { status: 'stopped', startedAt: null },
  ]);
  await waitUntil(() => sleep.countProcesses() === 0);
});

test('a timeout fails the snippet and leaves no remote process', async () => {
  const { services, server } = await createServices();
  const batchRunner = new BatchRunner(services, services.batchHistory, SHORT_TIMEOUT_MS);
  const sleep = createUniqueSleep();

  const results = await runScripts({ ...services, batchRunner }, [sleep.command], [server]);

  expect(results).toMatchObject([{ status: 'failed', error: { code: 'commandTimedOut' } }]);
  await waitUntil(() => sleep.countProcesses() === 0);
});

test('a dropped connection fails the snippet and runs nothing again', async () => {
  const { sleep, run } = await startSleepingRun();

  proxy.dropConnections();

  expect(await run.waitForResults()).toMatchObject([
    { status: 'failed', error: { code: 'connectionLost' } },
    { status: 'skipped' },
  ]);
  await waitUntil(() => sleep.countProcesses() === 0);
});

test('uses one connection for all snippets of a server, and closes it', async () => {
  const { services, server } = await createServices();
  const initialConnectionCount = proxy.getConnectionCount();

  await runScripts(services, ['true', 'true', 'true'], [server]);

  expect(proxy.getConnectionCount()).toBe(initialConnectionCount + 1);
  await waitUntil(() => proxy.getOpenConnectionCount() === 0);
});

test('starts each snippet only after the previous one has ended', async () => {
  const { services, server } = await createServices();

  const results = await runScripts(
    services,
    ['true', 'sleep 0.2; echo late >late.txt', 'cat late.txt'],
    [server],
  );

  expect(results[2].output).toBe('late');
});

describe('on a restricted server', () => {
  let restrictedSshd: Sshd;

  afterEach(() => restrictedSshd.stop());

  async function runWithConfig(configLine: string) {
    restrictedSshd = await startSshd({ extraConfig: [configLine] });
    const services = await createTestServices({ sshTransport: createNodeSshTransport() });
    const server = await addSshdServer(services, restrictedSshd);
    return runScripts(services, ['true', 'true', 'true', 'true'], [server], {
      skipsAfterFailure: true,
    });
  }

  test('runs every snippet with a limit of one session', async () => {
    const results = await runWithConfig('MaxSessions 1');

    expect(results.map(result => result.status)).toEqual(['ok', 'ok', 'ok', 'ok']);
  });

  test('starts a forced command only once', async () => {
    await runWithConfig('ForceCommand echo started >>starts.txt');

    expect(restrictedSshd.readFile('starts.txt')).toBe('started\n');
  });
});

describeIfAvailable(SUDO_REQUIREMENTS, 'with a sudo password', () => {
  let sudoSshd: Sshd;

  beforeAll(async () => {
    sudoSshd = await startSudoSshd({ sudoPolicy: 'password' });
  });
  afterAll(() => sudoSshd.stop());

  test('asks once for all snippets of a server', async () => {
    const services = await createTestServices({ sshTransport: createNodeSshTransport() });
    const server = await addSshdServer(services, sudoSshd);
    const requestPassword = jest
      .spyOn(services.prompts, 'requestSudoPassword')
      .mockResolvedValue(sudoSshd.password);

    const results = await runScripts(
      services,
      ['true', 'sudo id -u', 'echo piped | sudo cat'],
      [server],
    );

    expect(results.map(result => result.output)).toEqual(['', '0', 'piped']);
    expect(requestPassword).toHaveBeenCalledTimes(1);
  });
});
