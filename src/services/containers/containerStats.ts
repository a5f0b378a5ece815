import { getShortId, parseJsonRecords, readString } from './containerOutput';
import type { ContainerInfo, ContainerStats } from './types';

/** By short container ID, which is all that Podman prints. */
export type StatsById = ReadonlyMap<string, ContainerStats>;

const SIZE_PATTERN = /^([\d.]+)\s*([kmgtp]?)(i?)b$/i;
const SIZE_PREFIXES = ['', 'k', 'm', 'g', 't', 'p'];
const DURATION_PART_PATTERN = /([\d.]+)(ns|µs|ms|s|m|h)/g;
const MS_BY_DURATION_UNIT: Record<string, number> = {
  ns: 1e-6,
  µs: 1e-3,
  ms: 1,
  s: 1000,
  m: 60_000,
  h: 3_600_000,
};
/** Over a shorter time, the network's jitter would dominate the result. */
const MIN_CPU_INTERVAL_MS = 1000;

/** Docker prints binary units such as `MiB`, and Podman decimal ones such as `MB`. */
function parseSize(text: string = ''): number | null {
  const match = SIZE_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, value, prefix, binaryMarker] = match;
  const exponent = SIZE_PREFIXES.indexOf(prefix.toLowerCase());
  return Math.round(Number(value) * (binaryMarker ? 1024 : 1000) ** exponent);
}

/** Parses a Go duration, such as `1m2.5s`. */
function parseDurationMs(text: string): number | null {
  const parts = [...text.matchAll(DURATION_PART_PATTERN)];
  return parts.length === 0
    ? null
    : parts.reduce((sum, [, value, unit]) => sum + Number(value) * MS_BY_DURATION_UNIT[unit], 0);
}

/** Parses the JSON output of `stats --no-stream`. */
export function parseContainerStats(stdout: string): StatsById {
  const statsById = new Map<string, ContainerStats>();
  for (const record of parseJsonRecords(stdout)) {
    const cpuPct = parseFloat(readString(record.CPUPerc ?? record.cpu_percent));
    const [usageText, limitText] = readString(record.MemUsage ?? record.mem_usage).split('/');
    statsById.set(getShortId(readString(record.ID ?? record.id)), {
      cpuPct: Number.isFinite(cpuPct) ? cpuPct : null,
      cpuTimeMs: parseDurationMs(readString(record.cpu_time)),
      memoryBytes: parseSize(usageText),
      memoryLimitBytes: parseSize(limitText),
    });
  }
  return statsById;
}

/**
 * Podman's single sample is the average since the container started. This replaces it with the
 * usage during the `elapsedMs` since `previous`.
 */
export function calculateRecentCpu(
  previous: StatsById,
  current: StatsById,
  elapsedMs: number,
): StatsById {
  const statsById = new Map(current);
  current.forEach((stats, id) => {
    const { cpuTimeMs: previousTimeMs = null, cpuPct: previousPct = null } = previous.get(id) ?? {};
    if (previousTimeMs !== null && stats.cpuTimeMs !== null && stats.cpuTimeMs >= previousTimeMs) {
      const recentPct = (100 * (stats.cpuTimeMs - previousTimeMs)) / elapsedMs;
      const cpuPct = elapsedMs < MIN_CPU_INTERVAL_MS ? previousPct : recentPct;
      statsById.set(id, { ...stats, cpuPct });
    }
  });
  return statsById;
}

/** Returns undefined for a container without processes, which Podman lists with zeros. */
export function findStats(
  statsById: StatsById,
  { id, state }: ContainerInfo,
): ContainerStats | undefined {
  return state === 'running' || state === 'paused' ? statsById.get(getShortId(id)) : undefined;
}

/** Returns null if none of `containers` has stats. */
export function sumUsage(
  statsById: StatsById,
  containers: ContainerInfo[],
): { cpuPct: number; memoryBytes: number } | null {
  const allStats = containers.flatMap(container => findStats(statsById, container) ?? []);
  if (allStats.length === 0) {
    return null;
  }
  return {
    cpuPct: allStats.reduce((sum, stats) => sum + (stats.cpuPct ?? 0), 0),
    memoryBytes: allStats.reduce((sum, stats) => sum + (stats.memoryBytes ?? 0), 0),
  };
}
