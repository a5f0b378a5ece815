import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import type { AppServices } from '../../src/services/createAppServices';
import type { MetricSample } from '../../src/services/metrics/types';
import { DEMO_HOSTS, type DemoHost } from '../demoServer/demoHosts';
import { getDemoUsage, type DemoUsage } from '../demoServer/demoUsage';
import { getDemoServerId } from './seedServers';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const MEMORY_TOTAL_MB = 7950;
const BURST_AGE_MS = 6 * MINUTE_MS;
const BURST_WIDTH_MS = 40_000;

const LAST_SEEN_TIMES: Record<string, { hours: number; minutes: number } | undefined> = {
  'backup-nas': { hours: 3, minutes: 12 },
  'lab-gpu': { hours: 18, minutes: 40 },
};

interface SamplingPeriod {
  endTime: number;
  intervalSec: number;
  sampleCount: number;
}

/** Every end-to-end test stores these samples, so only the host with the incident has a long history. */
function listSamplingPeriods(host: DemoHost, currentTime: number): SamplingPeriod[] {
  if (host.osFamily === 'windows') {
    return [];
  }
  if (host.hasIncident) {
    return [
      { endTime: currentTime - 15 * HOUR_MS, intervalSec: 300, sampleCount: 60 },
      { endTime: currentTime - HOUR_MS, intervalSec: 300, sampleCount: 48 },
      { endTime: currentTime - 15 * MINUTE_MS, intervalSec: 60, sampleCount: 45 },
      { endTime: currentTime, intervalSec: 10, sampleCount: 90 },
    ];
  }
  const lastSeenTime = set(currentTime, LAST_SEEN_TIMES[host.name] ?? {}).getTime();
  const endTime = lastSeenTime > currentTime ? subDays(lastSeenTime, 1).getTime() : lastSeenTime;
  return [{ endTime, intervalSec: 30, sampleCount: 31 }];
}

/** Adds a burst of traffic, after which memory usage stays higher than before. */
function addBurst(usage: DemoUsage, timeSinceBurstMs: number): DemoUsage {
  const position = timeSinceBurstMs / BURST_WIDTH_MS;
  const loadFactor = 1 + 1.25 * Math.exp(-(position ** 2));
  return {
    cpuPct: usage.cpuPct * loadFactor,
    memUsedPct: usage.memUsedPct - 14 / (1 + Math.exp(3 * position + 2)) + 6 * (loadFactor - 1),
    rxBps: usage.rxBps * loadFactor,
    txBps: usage.txBps * loadFactor,
  };
}

function buildSamples(host: DemoHost, serverId: string, currentTime: number): MetricSample[] {
  const isLinux = host.osFamily === 'linux';
  const burstTime = currentTime - BURST_AGE_MS;
  const periods = listSamplingPeriods(host, currentTime);
  return periods.flatMap(({ endTime, intervalSec, sampleCount }) =>
    Array.from({ length: sampleCount }, (_, index) => {
      const sampledAt = endTime - index * intervalSec * 1000;
      const typicalUsage = getDemoUsage(host, sampledAt);
      const usage = host.hasIncident ? addBurst(typicalUsage, sampledAt - burstTime) : typicalUsage;
      // The latest values are fixed, so that the server cards are the same in every run.
      const { cpuPct, memUsedPct } = sampledAt === periods.at(-1)?.endTime ? host : usage;
      return {
        serverId,
        sampledAt,
        intervalSec,
        cpuPct,
        memUsedMb: Math.round((MEMORY_TOTAL_MB * memUsedPct) / 100),
        memTotalMb: MEMORY_TOTAL_MB,
        diskUsedPct: isLinux ? host.diskUsedPct : null,
        netRxBps: isLinux ? Math.round(usage.rxBps) : null,
        netTxBps: isLinux ? Math.round(usage.txBps) : null,
      };
    }),
  );
}

export async function seedMetrics({ platform, metricSamples }: AppServices): Promise<void> {
  const currentTime = platform.clock.getTime();
  await metricSamples.saveSamples(
    DEMO_HOSTS.flatMap((host, index) => buildSamples(host, getDemoServerId(index), currentTime)),
  );
}
