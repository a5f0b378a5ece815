import type { Clock } from '../../../types/device';
import type { ScriptSession } from '../../remote/ScriptSession';
import type { MetricKind, MetricReader, MetricReading } from '../types';
import { LINUX_FUNCTIONS, LinuxReader } from './LinuxReader';
import { MACOS_SCRIPT, parseMacosReading } from './macosReading';

const SETUP_SCRIPT = `${LINUX_FUNCTIONS}
uname -s
nproc 2>/dev/null || sysctl -n hw.ncpu 2>/dev/null || grep -c '^cpu[0-9]' /proc/stat`;

function selectMetrics(reading: MetricReading, metrics: readonly MetricKind[]): MetricReading {
  return {
    ...reading,
    ...(!metrics.includes('cpu') && { cpuPct: null }),
    ...(!metrics.includes('mem') && { memory: null, swap: null }),
    ...(!metrics.includes('net') && { network: null }),
  };
}

/** Prepares `session` for the operating system that it finds, whatever the server's record says. */
export async function createMetricReader(
  session: Pick<ScriptSession, 'runScript'>,
  metrics: readonly MetricKind[],
  clock: Clock,
): Promise<MetricReader> {
  const [kernelName, cpuCountText] = (await session.runScript(SETUP_SCRIPT)).stdout.split('\n');
  const cpuCount = Number(cpuCountText) || null;
  const readMacosMetrics = async (): Promise<MetricReading> =>
    parseMacosReading((await session.runScript(MACOS_SCRIPT)).stdout, cpuCount);
  const reader: MetricReader =
    kernelName === 'Darwin'
      ? { readMetrics: readMacosMetrics }
      : new LinuxReader(session, { cpuCount, includesDisk: metrics.includes('disk'), clock });
  return { readMetrics: async () => selectMetrics(await reader.readMetrics(), metrics) };
}
