import { openTestDatabase } from '../../../../test/support/createTestPlatform';
import { buildSample } from '../../../../test/support/metrics';
import { migrateDatabase } from '../../storage/migrations';
import { buildMetricReport } from '../metricReport';
import { SampleTable } from '../SampleTable';
import type { MetricSample } from '../types';
import { MetricHistory } from './MetricHistory';

const HOUR_MS = 3_600_000;
const END_TIME = Date.UTC(2027, 0, 8, 12);

async function createHistory(rangeMs: number) {
  const clock = { getTime: jest.fn(() => END_TIME), getMonotonicTime: () => 0 };
  const database = await openTestDatabase();
  await migrateDatabase(database);
  const table = new SampleTable({ database, clock });
  const saveSamples = (agesSec: number[], overrides: Partial<MetricSample> = {}) =>
    table.saveSamples(
      agesSec.map(ageSec => buildSample({ sampledAt: END_TIME - ageSec * 1000, ...overrides })),
    );
  return { clock, saveSamples, history: new MetricHistory('server', rangeMs, table, clock) };
}

async function listCpuAges(history: MetricHistory) {
  const { segments } = (await history.loadSnapshot()).series.cpuPct;
  return segments.map(points => points.map(({ time }) => (END_TIME - time) / 1000));
}

test('splits the line where samples are missing', async () => {
  const { history, saveSamples } = await createHistory(300_000);
  await saveSamples([100, 95, 10, 5]);

  expect(await listCpuAges(history)).toEqual([
    [100, 95],
    [10, 5],
  ]);
});

test('splits the line at a sample that lacks the value', async () => {
  const { history, saveSamples } = await createHistory(300_000);
  await saveSamples([15, 5]);
  await saveSamples([10], { cpuPct: null });

  expect(await listCpuAges(history)).toEqual([[15], [5]]);
});

test('connects samples that a long interval separates', async () => {
  const { history, saveSamples } = await createHistory(HOUR_MS);
  await saveSamples([600, 300, 0], { intervalSec: 300 });

  expect(await listCpuAges(history)).toEqual([[600, 300, 0]]);
});

test('appends a new sample once', async () => {
  const { history, saveSamples } = await createHistory(300_000);
  await saveSamples([10]);
  await history.loadSnapshot();

  await saveSamples([5]);

  expect(await listCpuAges(history)).toEqual([[10, 5]]);
});

test('has no statistics after the samples leave the range', async () => {
  const { history, saveSamples, clock } = await createHistory(300_000);
  await saveSamples([10, 5]);
  await history.loadSnapshot();

  clock.getTime.mockReturnValue(END_TIME + HOUR_MS);

  expect((await history.loadSnapshot()).series.cpuPct.statistics).toBeNull();
});

test('plots new samples after the clock is set back', async () => {
  const { history, saveSamples, clock } = await createHistory(300_000);
  await saveSamples([0]);
  await history.loadSnapshot();

  clock.getTime.mockReturnValue(END_TIME - HOUR_MS);
  await saveSamples([3600]);

  expect(await listCpuAges(history)).toEqual([[3600]]);
});

describe('with 10,000 samples', () => {
  let snapshot: Awaited<ReturnType<MetricHistory['loadSnapshot']>>;

  beforeAll(async () => {
    const { history, saveSamples } = await createHistory(6 * HOUR_MS);
    await saveSamples(Array.from({ length: 10_000 }, (_, index) => 2 * index));
    await saveSamples([5000], { cpuPct: 99 });
    await saveSamples([5002], { cpuPct: 1 });
    snapshot = await history.loadSnapshot();
  });

  test('reads every page', () => {
    expect(snapshot.series.cpuPct.statistics?.sampleCount).toBe(10_000);
  });

  test('draws at most two points for each bucket', () => {
    expect(snapshot.series.cpuPct.segments.flat().length).toBeLessThanOrEqual(300);
  });

  test('keeps a spike and a dip of one sample each', () => {
    const values = snapshot.series.cpuPct.segments.flat().map(point => point.value);

    expect(values.filter(value => value !== 10)).toEqual([1, 99]);
  });

  test('reports the spike to the AI', () => {
    expect(buildMetricReport(snapshot, null)).toMatch(
      /^CPU: .*average 10%, minimum 1%, maximum 99%/m,
    );
  });
});
