import { readMetricFixture } from '../../../../test/support/metrics';
import {
  calculateCpuPercent,
  calculateNetworkRates,
  parseCpuCounters,
  parseInterfaceCounters,
  parseMemoryUsage,
} from './procParsers';

function calculateFromStat(previous: string, current: string) {
  return calculateCpuPercent(parseCpuCounters(previous)!, parseCpuCounters(current)!);
}

function buildCounters(bytesByName: Record<string, [rxBytes: number, txBytes: number]>) {
  const lines = Object.entries(bytesByName).map(
    ([name, [rxBytes, txBytes]]) => `  ${name}: ${rxBytes} 0 0 0 0 0 0 0 ${txBytes} 0 0 0 0 0 0 0`,
  );
  return parseInterfaceCounters(lines.join('\n'));
}

describe('CPU', () => {
  test('is 100% between two captures with no idle time', () => {
    expect(
      calculateFromStat(readMetricFixture('proc-stat-1'), readMetricFixture('proc-stat-2')),
    ).toBe(100);
  });

  test('counts iowait as idle', () => {
    expect(calculateFromStat('cpu  0 0 0 0 0', 'cpu  25 0 0 25 50')).toBe(25);
  });

  test('does not count guest time twice', () => {
    expect(calculateFromStat('cpu  0 0 0 0', 'cpu  50 0 0 50 0 0 0 0 50 0')).toBe(50);
  });

  test('stays at 100% when iowait decreases', () => {
    expect(calculateFromStat('cpu  0 0 0 0 20', 'cpu  100 0 0 0 10')).toBe(100);
  });

  test('is null when the counters do not advance', () => {
    expect(calculateFromStat('cpu  5 0 0 5', 'cpu  5 0 0 5')).toBeNull();
  });
});

describe('memory', () => {
  test('subtracts MemAvailable from the total', () => {
    expect(parseMemoryUsage(readMetricFixture('proc-meminfo'))).toEqual({
      totalBytes: 24_679_656 * 1024,
      usedBytes: (24_679_656 - 20_772_980) * 1024,
    });
  });

  test('uses free, buffers and cache on a kernel without MemAvailable', () => {
    const usage = parseMemoryUsage(readMetricFixture('proc-meminfo-legacy'));

    expect(usage?.usedBytes).toBe((24_679_656 - 19_572_732 - 98_912 - 1_279_084) * 1024);
  });
});

describe('network', () => {
  test.each([
    ['proc-net-dev', { rxBytes: 881_328_675, txBytes: 3_835_906 }],
    ['proc-net-dev-legacy', { rxBytes: 4_294_960_000, txBytes: 1_782_404 }],
  ])('reads only eth0 from %s', (name, expectedCounters) => {
    expect([...parseInterfaceCounters(readMetricFixture(name))]).toEqual([
      ['eth0', expectedCounters],
    ]);
  });

  test('counts container traffic once, and loopback traffic never', () => {
    const previous = buildCounters({ eth0: [0, 0], docker0: [0, 0], veth1: [0, 0], lo: [0, 0] });
    const current = buildCounters({
      eth0: [1000, 0],
      docker0: [0, 1000],
      veth1: [0, 1000],
      lo: [5000, 5000],
    });

    expect(calculateNetworkRates(previous, current, 1)).toMatchObject({ rxBps: 1000, txBps: 0 });
  });

  test.each(['bond0', 'eth0.100', 'br-3f2a', 'virbr0', 'wg0', 'tun0'])('skips %s', name => {
    expect(buildCounters({ [name]: [1, 1] }).size).toBe(0);
  });

  test.each(['venet0', 'host0'])('counts %s, the only interface of a system container', name => {
    expect(buildCounters({ [name]: [1, 1] }).size).toBe(1);
  });

  test('counts a physical interface whatever its name', () => {
    const counters = parseInterfaceCounters('physical vnet0: 1 0 0 0 0 0 0 0 2 0 0 0 0 0 0 0');

    expect(counters.get('vnet0')).toEqual({ rxBytes: 1, txBytes: 2 });
  });

  test('keeps the other interfaces when one counter wraps', () => {
    const previous = buildCounters({ eth0: [4_294_960_000, 0], eth1: [0, 0] });
    const current = buildCounters({ eth0: [500, 0], eth1: [600, 0] });

    expect(calculateNetworkRates(previous, current, 2)?.rxBps).toBe(300);
  });

  test('ignores the lifetime total of an interface that has just appeared', () => {
    const current = buildCounters({ eth0: [10, 0], eth1: [9_000_000, 0] });

    expect(calculateNetworkRates(buildCounters({ eth0: [0, 0] }), current, 1)?.rxBps).toBe(10);
  });
});
