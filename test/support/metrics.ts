import fs from 'node:fs';
import path from 'node:path';
import type { MetricSample } from '../../src/services/metrics/types';
import { formatTime } from '../../src/utils/format';

const HOUR_MS = 3_600_000;

export function readMetricFixture(name: string) {
  return fs.readFileSync(path.join(__dirname, '../fixtures/metrics', `${name}.txt`), 'utf8');
}

export function buildSample(overrides: Partial<MetricSample> = {}): MetricSample {
  return {
    serverId: 'server',
    sampledAt: Date.now(),
    intervalSec: 5,
    cpuPct: 10,
    memUsedMb: 1024,
    memTotalMb: 4096,
    diskUsedPct: 50,
    netRxBps: 2000,
    netTxBps: 1000,
    ...overrides,
  };
}

/** The fields of an enabled schedule whose window starts in two hours and lasts one. */
export function buildLaterWindow() {
  return {
    enabled: true,
    windowStart: formatTime(Date.now() + 2 * HOUR_MS),
    windowEnd: formatTime(Date.now() + 3 * HOUR_MS),
  };
}
