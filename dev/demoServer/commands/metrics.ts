import type { DemoMachine } from '../DemoMachine';
import { getDemoUsage, type DemoUsage } from '../demoUsage';
import { createFailure, joinLines } from './programHelpers';
import type { DemoPrograms } from './types';

const TICKS_PER_SEC = 100;
const SWAP_TOTAL_KB = 2047 * 1024;
const LINUX_PAGE_BYTES = 4096;
const MACOS_PAGE_BYTES = 16_384;

/** Each share is a fraction of what the whole host uses. */
const PROCESSES = [
  { pid: 1184, name: 'postgres', cpuShare: 0.38, memoryShare: 0.34 },
  { pid: 2310, name: 'node', cpuShare: 0.27, memoryShare: 0.16 },
  { pid: 912, name: 'nginx', cpuShare: 0.17, memoryShare: 0.02 },
  { pid: 1422, name: 'redis-server', cpuShare: 0.08, memoryShare: 0.21 },
  { pid: 804, name: 'dockerd', cpuShare: 0.04, memoryShare: 0.03 },
  { pid: 377, name: 'systemd-journal', cpuShare: 0.02, memoryShare: 0.012 },
  { pid: 4120, name: 'sshd', cpuShare: 0.01, memoryShare: 0.002 },
  { pid: 1, name: 'systemd', cpuShare: 0, memoryShare: 0.003 },
];

function getUptimeSec({ bootedAt }: DemoMachine): number {
  return (Date.now() - bootedAt.getTime()) / 1000;
}

function getUsedMemoryBytes({ host, memoryBytes }: DemoMachine): number {
  return (memoryBytes * getDemoUsage(host, Date.now()).memUsedPct) / 100;
}

function listLoadAverages({ host, cpuCount }: DemoMachine): string[] {
  const percents = [getDemoUsage(host, Date.now()).cpuPct, 0.96 * host.cpuPct, 0.9 * host.cpuPct];
  return percents.map(percent => ((percent * cpuCount) / 100).toFixed(2));
}

/** Returns a function that reads a counter, which grows by `getRate` each second. */
function createCounter(machine: DemoMachine, getRate: (usage: DemoUsage) => number): () => number {
  let count = 0;
  let previousUptimeSec = 0;
  return () => {
    const uptimeSec = getUptimeSec(machine);
    count += (uptimeSec - previousUptimeSec) * getRate(getDemoUsage(machine.host, Date.now()));
    previousUptimeSec = uptimeSec;
    return Math.floor(count);
  };
}

function addLiveFile(machine: DemoMachine, path: string, listLines: () => string[]): void {
  machine.addFile(path, '', { mode: 0o444, generateContent: () => joinLines(listLines()) });
}

function listMeminfoLines(machine: DemoMachine): string[] {
  const availableKb = (machine.memoryBytes - getUsedMemoryBytes(machine)) / 1024;
  return Object.entries({
    MemTotal: machine.memoryBytes / 1024,
    MemFree: 0.2 * availableKb,
    MemAvailable: availableKb,
    Buffers: 0.1 * availableKb,
    Cached: 0.7 * availableKb,
    SwapTotal: SWAP_TOTAL_KB,
    SwapFree: SWAP_TOTAL_KB,
  }).map(([name, sizeKb]) => `${`${name}:`.padEnd(16)}${sizeKb.toFixed(0).padStart(8)} kB`);
}

function addProcFiles(machine: DemoMachine): void {
  const ticksPerPercent = (machine.cpuCount * TICKS_PER_SEC) / 100;
  const readBusyTicks = createCounter(machine, usage => usage.cpuPct * ticksPerPercent);
  const readIdleTicks = createCounter(machine, usage => (100 - usage.cpuPct) * ticksPerPercent);
  const readRxBytes = createCounter(machine, usage => usage.rxBps);
  const readTxBytes = createCounter(machine, usage => usage.txBps);
  addLiveFile(machine, '/proc/stat', () => [
    `cpu  ${readBusyTicks()} 0 0 ${readIdleTicks()} 0 0 0 0 0 0`,
  ]);
  addLiveFile(machine, '/proc/uptime', () => [
    `${getUptimeSec(machine).toFixed(2)} ${(readIdleTicks() / TICKS_PER_SEC).toFixed(2)}`,
  ]);
  addLiveFile(machine, '/proc/loadavg', () => [
    `${listLoadAverages(machine).join(' ')} 2/318 4120`,
  ]);
  addLiveFile(machine, '/proc/meminfo', () => listMeminfoLines(machine));
  addLiveFile(machine, '/proc/net/dev', () => [
    'Inter-|   Receive                                                |  Transmit',
    ' face |bytes    packets errs drop fifo frame compressed multicast|bytes    packets errs drop fifo colls carrier compressed',
    '    lo: 6411049 2199 0 0 0 0 0 0 6411049 2199 0 0 0 0 0 0',
    `  eth0: ${readRxBytes()} 30608 0 0 0 0 0 0 ${readTxBytes()} 27387 0 0 0 0 0 0`,
  ]);
  for (const { pid, name, cpuShare, memoryShare } of PROCESSES) {
    addLiveFile(machine, `/proc/${pid}/stat`, () => {
      const ticks = Math.floor(cpuShare * readBusyTicks());
      const pageCount = Math.floor((memoryShare * getUsedMemoryBytes(machine)) / LINUX_PAGE_BYTES);
      return [`${pid} (${name}) S 1 1 1 0 -1 0 0 0 0 0 ${ticks} 0 0 0 20 0 1 0 9 0 ${pageCount} 0`];
    });
  }
}

function createMacosPrograms(machine: DemoMachine): DemoPrograms {
  const getCpuPercent = (): number => getDemoUsage(machine.host, Date.now()).cpuPct;
  const sysctlValues = new Map([
    ['hw.ncpu', machine.cpuCount],
    ['hw.memsize', machine.memoryBytes],
  ]);
  return {
    top: () => {
      const busyPct = Math.round(getCpuPercent());
      return joinLines([
        `Load Avg: ${listLoadAverages(machine).join(', ')}`,
        `CPU usage: ${busyPct - 1}.0% user, 1.0% sys, ${100 - busyPct}.0% idle `,
      ]);
    },
    vm_stat: () => {
      const usedPages = getUsedMemoryBytes(machine) / MACOS_PAGE_BYTES;
      return joinLines([
        `Mach Virtual Memory Statistics: (page size of ${MACOS_PAGE_BYTES} bytes)`,
        `Pages wired down:                ${Math.round(0.2 * usedPages)}.`,
        `Anonymous pages:                 ${Math.round(0.7 * usedPages)}.`,
        `Pages occupied by compressor:    ${Math.round(0.1 * usedPages)}.`,
      ]);
    },
    sysctl: args => {
      const name = args[args.length - 1];
      if (!sysctlValues.has(name)) {
        return createFailure(`sysctl: unknown oid '${name}'`);
      }
      return `${args.includes('-n') ? '' : `${name}: `}${sysctlValues.get(name)}\n`;
    },
  };
}

/** Linux reports its metrics in /proc, and macOS through programs. */
export function createMetricPrograms(machine: DemoMachine): DemoPrograms {
  if (machine.host.osFamily === 'macos') {
    return createMacosPrograms(machine);
  }
  addProcFiles(machine);
  return {};
}
