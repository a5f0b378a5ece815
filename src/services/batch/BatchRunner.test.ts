import { seedSnippets } from '../../../dev/demoData/seedSnippets';
import { DEMO_PASSWORD, DEMO_VERIFICATION_CODE } from '../../../dev/demoServer/demoHosts';
import { addDemoServer } from '../../../test/support/addDemoServer';
import { runScripts, startPlan, startScripts } from '../../../test/support/batchRuns';
import { createTestServices } from '../../../test/support/createTestServices';
import { waitUntil } from '../../../test/support/waitUntil';
import { MAX_KEPT_RUN_COUNT } from './BatchHistory';
import { buildRunReport } from './batchReport';
import { buildPlan, buildRerunPlan, ITEM_TIMEOUT_MS, listResults } from './batchRuns';
import { convertToSteps, createStepDraft } from './stepDraft';

async function createServices(...hostLabels: string[]) {
  const services = await createTestServices();
  const servers = [];
  for (const label of hostLabels) {
    servers.push(await addDemoServer(services, { hostname: `${label}.example.com` }));
  }
  return { services, servers };
}

describe('a run', () => {
  test('works on at most four servers at a time', async () => {
    const { services, servers } = await createServices(...Array(6).fill('stalled'));

    const run = await startScripts(services, ['true'], servers);
    await waitUntil(() => run.listStatuses()[3] === 'connecting');

    expect(run.listStatuses()).toEqual([...Array(4).fill('connecting'), 'pending', 'pending']);
  });

  test('runs the snippets of a server in order', async () => {
    const { services, servers } = await createServices('app');

    const results = await runScripts(
      services,
      ['echo 1 >/tmp/order', 'echo 2 >>/tmp/order', 'cat /tmp/order'],
      servers,
    );

    expect(results[2].output).toBe('1\n2');
  });

  test('fails every snippet of an unreachable server, and no other', async () => {
    const { services, servers } = await createServices('refused', 'app');

    const results = await runScripts(services, ['true', 'true'], servers, {
      skipsAfterFailure: true,
    });

    expect(results.map(result => result.status)).toEqual(['failed', 'failed', 'ok', 'ok']);
  });

  test.each([
    [true, 'skipped'],
    [false, 'ok'],
  ])(
    'with skipsAfterFailure %s, leaves the snippet after a failure %s',
    async (skipsAfterFailure, expectedStatus) => {
      const { services, servers } = await createServices('app');

      const results = await runScripts(services, ['false', 'true'], servers, { skipsAfterFailure });

      expect(results.map(result => result.status)).toEqual(['failed', expectedStatus]);
    },
  );

  test('refuses a shell snippet on Windows', async () => {
    const { services } = await createServices();
    const server = await addDemoServer(services, { hostname: '192.0.2.52' });

    expect(await runScripts(services, ['true'], [server])).toMatchObject([
      { error: { code: 'snippetLanguageUnsupported' } },
    ]);
  });

  test('refuses to start beside another', async () => {
    const { services, servers } = await createServices('stalled');
    await startScripts(services, ['true'], servers);

    await expect(startScripts(services, ['true'], servers)).rejects.toMatchObject({
      code: 'batchAlreadyRunning',
    });
  });

  test('stops while it waits at a sudo prompt', async () => {
    const { services, servers } = await createServices('sudo-password');
    const requestPassword = jest.spyOn(services.prompts, 'requestSudoPassword');
    const run = await startScripts(services, ['sudo true'], servers);
    await waitUntil(() => requestPassword.mock.calls.length > 0);

    services.batchRunner.stopRun();

    expect(await run.waitForResults()).toMatchObject([{ status: 'stopped' }]);
  });

  test('reuses the sudo password of an open connection', async () => {
    const { services, servers } = await createServices('sudo-password');
    const requestPassword = jest
      .spyOn(services.prompts, 'requestSudoPassword')
      .mockResolvedValue(DEMO_PASSWORD);
    await services.connections.connectServer(servers[0].id);

    await runScripts(services, ['sudo true'], servers);
    await runScripts(services, ['sudo true'], servers);

    expect(requestPassword).toHaveBeenCalledTimes(1);
  });

  test('runs nothing on a server whose address changed after the review', async () => {
    const { services, servers } = await createServices('app');
    await services.servers.saveRecord({ ...servers[0], hostname: 'other.example.com' });

    expect(await runScripts(services, ['true'], servers)).toMatchObject([
      { startedAt: null, error: { code: 'serverRedirected' } },
    ]);
  });

  test('shows output without colours and redrawn progress', async () => {
    const { services, servers } = await createServices('app');

    const [{ output }] = await runScripts(
      services,
      ["printf '10%%\\r\\033[32mdone\\033[0m\\r\\n'"],
      servers,
    );

    expect(output).toBe('done');
  });

  test('reruns only the chosen results', async () => {
    const { services, servers } = await createServices('web-01', 'web-02');
    const run = await startScripts(services, ['true', 'sudo nginx -t'], servers);
    const failedResults = (await run.waitForResults()).filter(result => result.status === 'failed');

    expect(buildRerunPlan(run.getRun(), failedResults, servers)).toMatchObject({
      steps: [{ script: 'sudo nginx -t' }],
      targets: [{ name: 'web-02', snippetIds: [failedResults[0].snippetId] }],
    });
  });

  test('reports each output and each connection error', async () => {
    const { services, servers } = await createServices('app', 'refused');
    const run = await startScripts(services, ['echo hello'], servers);
    await run.waitForResults();

    const report = await buildRunReport(run.getRun(), id => services.batchRunner.readOutput(id));

    expect(report).toMatch(
      /1 OK, 1 failed[^]*on app ==\n.*\nhello\n[^]*on refused ==\nFailed: Connection refused/,
    );
  });

  test('succeeds with every demo snippet on a healthy demo server', async () => {
    const { services, servers } = await createServices('app-01');
    await seedSnippets(services);
    const steps = convertToSteps(
      services.snippets.listRecords().map(snippet => createStepDraft(snippet)),
    )!;

    const results = await (
      await startPlan(services, buildPlan(steps, servers, false))
    ).waitForResults();

    expect(results.filter(result => result.status !== 'ok')).toEqual([]);
  });
});

describe('a prompt', () => {
  afterEach(() => jest.useRealTimers());

  test('waits in one queue with the others, and names its server', async () => {
    const { services, servers } = await createServices('app', 'two-factor', 'sudo-password');
    const knownHost = services.knownHosts
      .listRecords()
      .find(({ hostname }) => hostname === 'app.example.com')!;
    await services.knownHosts.deleteRecord(knownHost.id);

    await startScripts(services, ['sudo true'], servers);
    await waitUntil(() => services.prompts.store.getState().prompts.length === 3);

    expect(
      services.prompts.store
        .getState()
        .prompts.map(prompt => [
          prompt.kind,
          prompt.kind === 'hostKey' ? prompt.endpoint.hostname : prompt.serverName,
        ])
        .sort(),
    ).toEqual([
      ['challenge', 'two-factor'],
      ['hostKey', 'app.example.com'],
      ['sudoPassword', 'sudo-password'],
    ]);
  });

  test.each([
    ['sudo-password', DEMO_PASSWORD],
    ['two-factor', DEMO_VERIFICATION_CODE],
  ])('of the server %s does not use up the timeout', async (hostLabel, answer) => {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
    const { services, servers } = await createServices(hostLabel);
    const run = await startScripts(services, ['sudo true'], servers);
    await waitUntil(() => services.prompts.store.getState().prompts.length === 1);

    await jest.advanceTimersByTimeAsync(ITEM_TIMEOUT_MS + 1);
    services.prompts.store.getState().prompts[0].submit([answer]);

    expect(await run.waitForResults()).toMatchObject([{ status: 'ok' }]);
  });
});

describe('the history', () => {
  test('keeps results and output across a restart', async () => {
    const { services, servers } = await createServices('app');
    const run = await startScripts(services, ['echo hello'], servers);
    const [result] = await run.waitForResults();
    await services.batchHistory.loadOutput(result.id);

    const { batchHistory, batchRunner } = await createTestServices(services.platform);
    await batchHistory.loadRuns();

    expect(batchHistory.findRun(run.runId)).toEqual(run.getRun());
    expect(await batchRunner.readOutput(result.id)).toBe('hello');
  });

  test('shows a run that a termination cut off as interrupted', async () => {
    const { services, servers } = await createServices('stalled');
    const { runId } = await startScripts(services, ['true'], servers);

    const { batchHistory } = await createTestServices(services.platform);
    await batchHistory.loadRuns();

    const run = batchHistory.findRun(runId)!;
    expect([run.status, listResults(run)[0].status]).toEqual(['interrupted', 'interrupted']);
  });

  test('deletes the oldest run with its output', async () => {
    const { services, servers } = await createServices('app');
    const [oldestResult] = await runScripts(services, ['echo hello'], servers);

    for (let index = 0; index < MAX_KEPT_RUN_COUNT; index++) {
      await runScripts(services, ['true'], []);
    }

    expect(services.batchHistory.store.getState().runs).toHaveLength(MAX_KEPT_RUN_COUNT);
    expect(await services.batchHistory.loadOutput(oldestResult.id)).toBe('');
  });

  test('deletes the output of a deleted server', async () => {
    const { services, servers } = await createServices('app', 'ci');
    const run = await startScripts(services, ['echo hello'], servers);
    const results = await run.waitForResults();

    await services.servers.deleteRecord(servers[0].id);
    await waitUntil(() => run.getRun().targets.length === 1);

    expect(
      await Promise.all(results.map(({ id }) => services.batchHistory.loadOutput(id))),
    ).toEqual(['', 'hello']);
  });

  test('drops a server that was deleted during the run', async () => {
    const { services, servers } = await createServices('stalled', 'app');
    const run = await startScripts(services, ['true'], servers);

    await services.servers.deleteRecord(servers[0].id);
    await waitUntil(() => run.getRun().targets.length === 1);

    expect(run.getRun().targets).toMatchObject([{ name: 'app' }]);
  });

  test('reports a failed save, and keeps the results in memory', async () => {
    const { services, servers } = await createServices('app');
    const run = await startScripts(services, ['echo hello'], servers);
    jest
      .spyOn(services.platform.database, 'executeStatement')
      .mockRejectedValue(new Error('disk is full'));

    expect(await run.waitForResults()).toMatchObject([{ status: 'ok', output: 'hello' }]);
    await waitUntil(() => services.batchHistory.store.getState().saveError);
  });
});
