import { AppError } from '../../utils/errors/AppError';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { SshServices } from '../ssh/createSshServices';
import { parseUptimeSec } from './sampling/procParsers';

export interface ProcessUsage {
  pid: number;
  name: string;
  /** Of one core, as in top. */
  cpuPct: number;
  residentBytes: number;
}

const SNAPSHOT_MARKER = 'process-snapshot';
/** USER_HZ, the unit of CPU time in /proc. */
const TICKS_PER_SEC = 100;
/** For BusyBox, which has no getconf. */
const DEFAULT_PAGE_BYTES = 4096;

/**
 * On Linux, ps averages CPU usage over a process's whole life, and BusyBox's ps has none. So the
 * script reads fields 1, 2, 14, 15 and 24 (PID, name, user and system ticks, resident pages) twice.
 */
const PROCESS_SCRIPT = `
print_snapshot() {
  echo ${SNAPSHOT_MARKER}
  cat /proc/uptime /proc/[0-9]*/stat |
    sed -E 's/^(.*[)]) ([^ ]+ ){11}([0-9]+ [0-9]+) ([^ ]+ ){8}([0-9]+).*/\\1 \\3 \\5/'
}
if [ -r /proc/uptime ]; then
  getconf PAGESIZE
  print_snapshot
  sleep 1
  print_snapshot
else
  ps -Ac -o pid,pcpu,rss,comm
fi`;

type ProcessCounters = Map<number, { name: string; ticks: number; pageCount: number }>;

function parseSnapshot(text: string): ProcessCounters {
  const matches = [...text.matchAll(/^(\d+) \((.*)\) (\d+) (\d+) (\d+)$/gm)];
  return new Map(
    matches.map(([, pid, name, userTicks, systemTicks, pageCount]) => [
      Number(pid),
      { name, ticks: Number(userTicks) + Number(systemTicks), pageCount: Number(pageCount) },
    ]),
  );
}

function parseProcOutput(output: string): ProcessUsage[] {
  const [pageSizeText, firstText, secondText = ''] = output.split(`${SNAPSHOT_MARKER}\n`);
  const pageBytes = Number(pageSizeText) || DEFAULT_PAGE_BYTES;
  const elapsedSec = Math.max(
    1,
    (parseUptimeSec(secondText) ?? 0) - (parseUptimeSec(firstText) ?? 0),
  );
  const baselines = parseSnapshot(firstText);
  return [...parseSnapshot(secondText)].map(([pid, { name, ticks, pageCount }]) => {
    const cpuSec = Math.max(0, ticks - (baselines.get(pid)?.ticks ?? 0)) / TICKS_PER_SEC;
    return { pid, name, cpuPct: (100 * cpuSec) / elapsedSec, residentBytes: pageCount * pageBytes };
  });
}

function parsePsOutput(output: string): ProcessUsage[] {
  const matches = [...output.matchAll(/^ *(\d+) +(\d+\.\d+) +(\d+) +(.+)$/gm)];
  return matches.map(([, pid, cpuPct, residentKb, name]) => ({
    pid: Number(pid),
    name,
    cpuPct: Number(cpuPct),
    residentBytes: Number(residentKb) * 1024,
  }));
}

export function parseProcessList(output: string): ProcessUsage[] {
  return output.includes(`${SNAPSHOT_MARKER}\n`) ? parseProcOutput(output) : parsePsOutput(output);
}

/** Measures every process that the account can see. On Linux this takes one second. */
export async function listProcesses(
  { connections, remote }: SshServices & RemoteServices,
  serverId: string,
): Promise<ProcessUsage[]> {
  const lease = await connections.acquireConnection(serverId, { canPrompt: false });
  const { stdout } = await remote
    .runScript(lease.connection, PROCESS_SCRIPT)
    .finally(lease.release);
  const processes = parseProcessList(stdout);
  if (processes.length === 0) {
    throw new AppError('processListUnavailable', 'neither /proc nor ps listed a process');
  }
  return processes;
}
