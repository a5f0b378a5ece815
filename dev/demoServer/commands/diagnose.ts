import type { DemoMachine } from '../DemoMachine';
import { getDemoUsage } from '../demoUsage';
import { createFailure, joinLines } from './programHelpers';
import type { DemoOutput, DemoPrograms } from './types';

const SAMPLE_AGES_MS = [2000, 1000, 0];

const LAUNCHD_JOBS = [
  { pid: '412', exitStatus: 0, label: 'com.openssh.sshd' },
  { pid: '538', exitStatus: 0, label: 'homebrew.mxcl.redis' },
  { pid: '604', exitStatus: 0, label: 'com.example.build-agent' },
  { pid: '-', exitStatus: 0, label: 'com.example.nightly-cleanup' },
];

function listCpuPercents({ host }: DemoMachine): number[] {
  return SAMPLE_AGES_MS.map(ageMs => Math.round(getDemoUsage(host, Date.now() - ageMs).cpuPct));
}

function formatCpuColumns(busyPct: number): string {
  const systemPct = Math.round(busyPct / 5);
  const percents = [busyPct - systemPct, systemPct, 100 - busyPct];
  return percents.map(percent => String(percent).padStart(2)).join(' ');
}

function formatVmstat(machine: DemoMachine): string {
  const availableKb = (machine.memoryBytes * (100 - machine.host.memUsedPct)) / 100 / 1024;
  const [free, buffers, cache] = [0.2, 0.1, 0.7].map(share => Math.round(share * availableKb));
  return joinLines([
    'procs -----------memory----------- ---swap-- -----io---- -system-- ------cpu-----',
    ' r  b   swpd   free   buff   cache   si   so    bi    bo   in   cs us sy id wa st',
    ...listCpuPercents(machine).map(busyPct => {
      const runnableCount = Math.round((busyPct * machine.cpuCount) / 100);
      return ` ${runnableCount}  0      0 ${free} ${buffers} ${cache}    0    0    12   148  912 1730 ${formatCpuColumns(busyPct)}  0  0`;
    }),
  ]);
}

function formatIostat(machine: DemoMachine): string {
  return joinLines([
    '              disk0       cpu',
    '    KB/t  tps  MB/s  us sy id',
    ...listCpuPercents(machine).map(busyPct => `   18.42   41  0.74  ${formatCpuColumns(busyPct)}`),
  ]);
}

function runLaunchctl([verb, operand]: string[]): DemoOutput {
  if (verb === 'list' && operand === undefined) {
    const rows = LAUNCHD_JOBS.map(
      ({ pid, exitStatus, label }) => `${pid}\t${exitStatus}\t${label}`,
    );
    return joinLines(['PID\tStatus\tLabel', ...rows]);
  }
  const job = LAUNCHD_JOBS.find(({ label }) => verb === 'list' && label === operand);
  return job
    ? `{\n\t"Label" = "${job.label}";\n\t"LastExitStatus" = ${job.exitStatus};\n};\n`
    : createFailure(`Could not find service "${operand}"`);
}

function createMacosPrograms(machine: DemoMachine): DemoPrograms {
  machine.addDirectory('/Library/Logs/DiagnosticReports');
  return {
    iostat: () => formatIostat(machine),
    launchctl: runLaunchctl,
    log: () => 'Timestamp               Ty Process[PID:TID]\n',
    memory_pressure: () =>
      `System-wide memory free percentage: ${100 - machine.host.memUsedPct}%\n`,
    netstat: () =>
      joinLines([
        'tcp4       0      0  *.22                   *.*                    LISTEN',
        'tcp4       0      0  127.0.0.1.6379         *.*                    LISTEN',
      ]),
  };
}

/** The programs that only the probes of Diagnose use. */
export function createDiagnosePrograms(machine: DemoMachine): DemoPrograms {
  if (machine.host.osFamily === 'macos') {
    return createMacosPrograms(machine);
  }
  machine.addDirectory('/run/systemd/system');
  return { vmstat: () => formatVmstat(machine) };
}
