import type { Clock } from '../../../types/device';
import type { ScriptSession } from '../../remote/ScriptSession';
import type { FileSystemUsage, MetricReader, MetricReading } from '../types';
import { parseFileSystems, PSEUDO_FILE_SYSTEM_PATTERN } from './dfParser';
import {
  calculateCpuPercent,
  calculateNetworkRates,
  parseCpuCounters,
  parseInterfaceCounters,
  parseLoadAverages,
  parseMemoryUsage,
  parseSwapUsage,
  parseUptimeSec,
  VIRTUAL_INTERFACE_PATTERN,
  type CpuCounters,
  type InterfaceCounters,
} from './procParsers';

/**
 * A hung mount blocks df beyond the reach of any signal. So df runs in the background, one at a
 * time, and has stderr to itself. `-l` skips network mounts, but BusyBox rejects it; the end marker
 * names the options that worked.
 *
 * A bridge, a bond or a tunnel can have any name, but no `device` in sysfs. Inside LXC or OpenVZ no
 * interface has one, so the names decide there.
 */
export const LINUX_FUNCTIONS = `
print_proc() {
  for proc_file in /proc/stat /proc/uptime /proc/loadavg; do
    read -r proc_line <"$proc_file" && echo "$proc_line"
  done
  [ -r /proc/meminfo ] && while read -r proc_line; do
    case $proc_line in Mem* | Swap* | Buffers* | Cached*) echo "$proc_line" ;; esac
  done </proc/meminfo
  print_physical_interfaces || grep -v -E '${VIRTUAL_INTERFACE_PATTERN}' /proc/net/dev
}
print_physical_interfaces() {
  has_physical_interface=false
  [ -r /proc/net/dev ] && while read -r proc_line; do
    if [ -e "/sys/class/net/\${proc_line%%:*}/device" ]; then
      echo "physical $proc_line"
      has_physical_interface=true
    fi
  done </proc/net/dev
  $has_physical_interface
}
print_df() {
  df "$1" 2>/dev/null | grep -v -E '${PSEUDO_FILE_SYSTEM_PATTERN}' && echo "end-of-df $1"
}
start_df() {
  kill -0 "$df_pid" 2>/dev/null && return
  wait
  { print_df "$1" || print_df -Pk; } >&2 &
  df_pid=$!
}
df_pid=none`;

/** Null for `dfOptions` skips df. */
export function buildSampleScript(dfOptions: string | null): string {
  return `print_proc 2>/dev/null\n${dfOptions ? `start_df ${dfOptions}` : ''}`;
}

const DF_REPORT = /^([^]*?)\nend-of-df (-Pkl?)\n/;

/** A df report normally arrives with the next reading. One that is older than this has hung. */
const MAX_READINGS_WITHOUT_DF = 2;

interface Counters {
  cpu: CpuCounters | null;
  interfaces: InterfaceCounters;
  uptimeSec: number | null;
  receivedAtMs: number;
}

interface LinuxReaderOptions {
  cpuCount: number | null;
  includesDisk: boolean;
  clock: Clock;
}

/** Prefers the server's own clock, which network delay does not distort. */
function getElapsedSec(previous: Counters, current: Counters): number {
  return previous.uptimeSec !== null && current.uptimeSec !== null
    ? current.uptimeSec - previous.uptimeSec
    : (current.receivedAtMs - previous.receivedAtMs) / 1000;
}

function calculateRates(
  previous: Counters,
  current: Counters,
): Pick<MetricReading, 'cpuPct' | 'network'> {
  const elapsedSec = getElapsedSec(previous, current);
  return {
    cpuPct: previous.cpu && current.cpu ? calculateCpuPercent(previous.cpu, current.cpu) : null,
    network: calculateNetworkRates(previous.interfaces, current.interfaces, elapsedSec),
  };
}

/** Reads /proc and df in a session that has `LINUX_FUNCTIONS`. */
export class LinuxReader implements MetricReader {
  private previousCounters: Counters | null = null;
  private fileSystems: FileSystemUsage[] = [];
  private readingsWithoutDf = 0;
  private unparsedDfOutput = '';
  private dfOptions = '-Pkl';

  constructor(
    private readonly session: Pick<ScriptSession, 'runScript'>,
    private readonly options: LinuxReaderOptions,
  ) {}

  async readMetrics(): Promise<MetricReading> {
    const { cpuCount, includesDisk, clock } = this.options;
    const script = buildSampleScript(includesDisk ? this.dfOptions : null);
    const { stdout, stderr } = await this.session.runScript(script);
    const counters: Counters = {
      cpu: parseCpuCounters(stdout),
      interfaces: parseInterfaceCounters(stdout),
      uptimeSec: parseUptimeSec(stdout),
      receivedAtMs: clock.getMonotonicTime(),
    };
    const rates = this.previousCounters
      ? calculateRates(this.previousCounters, counters)
      : { cpuPct: null, network: null };
    this.previousCounters = counters;
    this.appendDfOutput(stderr);
    return {
      ...rates,
      cpuCount,
      loadAverages: parseLoadAverages(stdout),
      uptimeSec: counters.uptimeSec,
      memory: parseMemoryUsage(stdout),
      swap: parseSwapUsage(stdout),
      fileSystems: this.readingsWithoutDf > MAX_READINGS_WITHOUT_DF ? [] : this.fileSystems,
    };
  }

  private appendDfOutput(output: string): void {
    this.unparsedDfOutput += output;
    this.readingsWithoutDf += 1;
    let report: RegExpExecArray | null;
    while ((report = DF_REPORT.exec(this.unparsedDfOutput))) {
      this.unparsedDfOutput = this.unparsedDfOutput.slice(report[0].length);
      this.fileSystems = parseFileSystems(report[1]);
      this.dfOptions = report[2];
      this.readingsWithoutDf = 0;
    }
  }
}
