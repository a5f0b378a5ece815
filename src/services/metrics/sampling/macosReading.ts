import { clampNumber } from '../../../utils/clampNumber';
import type { MemoryUsage, MetricReading } from '../types';

/** The first of top's two samples covers only its own startup. */
export const MACOS_SCRIPT = `top -l 2 -n 0
vm_stat
sysctl hw.memsize`;

function parseCpuPercent(text: string): number | null {
  const match = [...text.matchAll(/^CPU usage:.* (\d+)\.(\d+)% idle/gm)].pop();
  // top does not pad hundredths: "3.5" means 3.05.
  return match ? clampNumber(100 - Number(match[1]) - Number(match[2]) / 100, 0, 100) : null;
}

function findNumber(text: string, precedingText: string): number | null {
  const match = new RegExp(`${precedingText} +(\\d+)`).exec(text);
  return match ? Number(match[1]) : null;
}

/** Used memory is the sum of app, wired and compressed memory. */
function parseMemoryUsage(text: string): MemoryUsage | null {
  const totalBytes = findNumber(text, 'hw.memsize:');
  const pageBytes = findNumber(text, 'page size of');
  const anonymousPages = findNumber(text, 'Anonymous pages:');
  if (!totalBytes || !pageBytes || anonymousPages === null) {
    return null;
  }
  const appPages = anonymousPages - (findNumber(text, 'Pages purgeable:') ?? 0);
  const wiredPages = findNumber(text, 'Pages wired down:') ?? 0;
  const compressorPages = findNumber(text, 'Pages occupied by compressor:') ?? 0;
  const usedBytes = (appPages + wiredPages + compressorPages) * pageBytes;
  return { totalBytes, usedBytes: clampNumber(usedBytes, 0, totalBytes) };
}

export function parseMacosReading(text: string, cpuCount: number | null): MetricReading {
  const loadMatch = /^Load Avg: (\d+\.\d+), (\d+\.\d+), (\d+\.\d+)/m.exec(text);
  return {
    cpuPct: parseCpuPercent(text),
    cpuCount,
    loadAverages: loadMatch ? loadMatch.slice(1).map(Number) : null,
    memory: parseMemoryUsage(text),
    uptimeSec: null,
    swap: null,
    fileSystems: [],
    network: null,
  };
}
