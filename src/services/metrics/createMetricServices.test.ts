import { addDemoServer } from '../../../test/support/addDemoServer';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import { buildSample } from '../../../test/support/metrics';
import { waitUntil } from '../../../test/support/waitUntil';
import { RETENTION_MS } from './SampleTable';
import { createDefaultSchedule } from './schedule';

afterEach(() => jest.useRealTimers());

function listStoredRows({ platform }: TestServices) {
  return platform.database.executeStatement('SELECT * FROM metricSamples');
}

function getSummary({ metricSummaries }: TestServices) {
  return metricSummaries.store.getState().summariesByServerId.server;
}

test('deletes samples that are older than 24 h soon after launch', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const services = await createTestServices();
  const recentSample = buildSample({ sampledAt: Date.now() - RETENTION_MS + 60_000 });
  await services.metricSamples.saveSamples([
    buildSample({ sampledAt: Date.now() - RETENTION_MS }),
    recentSample,
  ]);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await listStoredRows(services)).toEqual([recentSample]);
});

test('deletes the samples and the schedule of a deleted server', async () => {
  const services = await createTestServices();
  const server = await addDemoServer(services);
  await services.metricSchedules.saveRecord(createDefaultSchedule(server.id));
  await services.metricSamples.saveSamples([buildSample({ serverId: server.id })]);

  await services.servers.deleteRecord(server.id);

  await waitUntil(() => services.metricSchedules.listRecords().length === 0);
  expect(await listStoredRows(services)).toEqual([]);
});

test('summarises the stored samples on request', async () => {
  const services = await createTestServices();
  await services.metricSamples.saveSamples([
    buildSample({ sampledAt: Date.now() - 5000, cpuPct: 20 }),
    buildSample({ cpuPct: 30 }),
  ]);

  await services.metricSummaries.requestSummary('server');

  expect(getSummary(services)).toMatchObject({
    cpuPct: 30,
    memUsedPct: 25,
    recentCpuPcts: [20, 30],
  });
});

test('keeps a requested summary current', async () => {
  const services = await createTestServices();
  await services.metricSummaries.requestSummary('server');

  await services.metricSamples.saveSamples([buildSample({ cpuPct: 70 })]);

  await waitUntil(() => getSummary(services));
  expect(getSummary(services)?.cpuPct).toBe(70);
});

test.each([
  ['web-01.example.com', { diskUsedPct: expect.closeTo(93, 0), netRxBps: expect.any(Number) }],
  ['build.example.com', { diskUsedPct: null, netRxBps: null }],
])('samples the demo host %s', async (hostname, expectedValues) => {
  const services = await createTestServices();
  const server = await addDemoServer(services, { hostname });

  await services.metricSchedules.saveRecord({ ...createDefaultSchedule(server.id), enabled: true });

  await waitUntil(async () => (await listStoredRows(services)).length > 0);
  expect((await listStoredRows(services))[0]).toMatchObject({
    cpuPct: expect.any(Number),
    memTotalMb: 7950,
    ...expectedValues,
  });
});
