import { readContainerFixture } from '../../../test/support/containerFixtures';
import { parseContainerList } from './containerOutput';
import { calculateRecentCpu, findStats, parseContainerStats } from './containerStats';

const DOCKER_STATS = parseContainerStats(readContainerFixture('docker-stats.jsonl'));

function parsePodmanStats(fields: object) {
  return parseContainerStats(JSON.stringify([{ id: 'abc', cpu_percent: '1.00%', ...fields }]));
}

test('reads binary units and a CPU above 100% from Docker', () => {
  expect(DOCKER_STATS.get('4b5e57f6eb2f')).toMatchObject({
    cpuPct: 153.2,
    memoryBytes: 1.5 * 1024 ** 3,
    memoryLimitBytes: 7.5 * 1024 ** 3,
  });
});

test('reads "--" as no value', () => {
  expect(DOCKER_STATS.get('00b109cf1123')).toMatchObject({ cpuPct: null, memoryBytes: null });
});

test('reads decimal units from Podman', () => {
  expect(parsePodmanStats({ mem_usage: '50MB / 1GB' }).get('abc')?.memoryBytes).toBe(50_000_000);
});

test('finds stats only for containers that have processes', () => {
  const statsById = parseContainerStats(readContainerFixture('podman-stats-array.json'));
  const containers = parseContainerList(readContainerFixture('podman-ps-array.json'));

  const memorySizes = containers.map(container => findStats(statsById, container)?.memoryBytes);

  expect(memorySizes).toEqual([1_348_000, 356_400, undefined, undefined]);
});

test('replaces the lifetime average of Podman with the recent CPU usage', () => {
  const previous = parsePodmanStats({ cpu_time: '59.5s' });
  const current = parsePodmanStats({ cpu_time: '1m2s' });

  expect(calculateRecentCpu(previous, current, 5000).get('abc')?.cpuPct).toBe(50);
});

test('keeps the reported CPU usage after a restart resets the CPU time', () => {
  const previous = parsePodmanStats({ cpu_time: '1h' });
  const current = parsePodmanStats({ cpu_time: '37ms' });

  expect(calculateRecentCpu(previous, current, 5000).get('abc')?.cpuPct).toBe(1);
});
