import { format } from 'date-fns/format';
import type { DemoMachine } from '../DemoMachine';
import { getUserId } from '../FileNode';
import { formatHumanSize, hasFlag, joinLines } from './programHelpers';
import type { DemoPrograms } from './types';

const MIB = 1024 * 1024;
const SWAP_BYTES = 2047 * MIB;
const APT_OUTPUT = 'Reading package lists... Done\nAll packages are up to date.\n';

function formatUname({ host }: DemoMachine, args: string[]): string {
  const isMac = host.osFamily === 'macos';
  const fields = {
    s: isMac ? 'Darwin' : 'Linux',
    n: host.name,
    r: isMac ? '24.6.0' : '6.8.0-71-generic',
    m: isMac ? 'arm64' : 'x86_64',
  };
  const values = Object.entries(fields)
    .filter(([letter]) => hasFlag(args, letter) || hasFlag(args, 'a'))
    .map(([, value]) => value);
  return `${values.join(' ') || fields.s}\n`;
}

function formatUptime({ host, cpuCount, bootedAt }: DemoMachine, args: string[]): string {
  const uptime = new Date(Date.now() - bootedAt.getTime());
  const days = `${uptime.getUTCDate() - 1} days`;
  if (hasFlag(args, 'p')) {
    return `up ${days}, ${uptime.getUTCHours()} hours, ${uptime.getUTCMinutes()} minutes\n`;
  }
  const loads = [1.04, 0.96, 0.9].map(ratio => ((ratio * host.cpuPct * cpuCount) / 100).toFixed(2));
  const duration = `${days}, ${uptime.toISOString().slice(11, 16)}`;
  const time = format(new Date(), 'HH:mm:ss');
  return ` ${time} up ${duration},  1 user,  load average: ${loads.join(', ')}\n`;
}

function formatFreeMemory({ host, memoryBytes }: DemoMachine, args: string[]): string {
  const unitBytes = hasFlag(args, 'm') ? MIB : 1024;
  const formatSize = (size: number): string =>
    hasFlag(args, 'h') ? formatHumanSize(size) : String(Math.round(size / unitBytes));
  const formatRow = (label: string, cells: string[]): string =>
    label.padEnd(8) + cells.map(cell => cell.padStart(12)).join('');
  const used = (memoryBytes * host.memUsedPct) / 100;
  const available = memoryBytes - used;
  const memorySizes = [memoryBytes, used, available * 0.2, 42 * MIB, available * 0.8, available];
  return joinLines([
    formatRow('', ['total', 'used', 'free', 'shared', 'buff/cache', 'available']),
    formatRow('Mem:', memorySizes.map(formatSize)),
    formatRow('Swap:', [SWAP_BYTES, 0, SWAP_BYTES].map(formatSize)),
  ]);
}

function formatId(username: string, args: string[]): string {
  const id = getUserId(username);
  if (hasFlag(args, 'u') || hasFlag(args, 'g')) {
    return `${hasFlag(args, 'n') ? username : id}\n`;
  }
  const account = `${id}(${username})`;
  return `uid=${account} gid=${account} groups=${account}${id === 0 ? '' : ',4(adm),27(sudo)'}\n`;
}

export function createSystemPrograms(machine: DemoMachine): DemoPrograms {
  const programs: DemoPrograms = {
    hostname: () => `${machine.host.name}\n`,
    id: (args, { username }) => formatId(username, args),
    uname: args => formatUname(machine, args),
    uptime: args => formatUptime(machine, args),
    whoami: (_, { username }) => `${username}\n`,
    // just-bash lacks these, and an in-memory host has nothing for them to do.
    sync: () => '',
    trap: () => '',
    umask: () => '',
  };
  const macPrograms: DemoPrograms = {
    brew: () => 'Already up-to-date.\n',
    sw_vers: args =>
      args.includes('-productVersion')
        ? '15.6\n'
        : 'ProductName:\t\tmacOS\nProductVersion:\t\t15.6\nBuildVersion:\t\t24G84\n',
  };
  const packageManagers: DemoPrograms = machine.host.osName.startsWith('Fedora')
    ? { dnf: () => 'Repositories loaded.\nNothing to do.\n' }
    : { apt: () => APT_OUTPUT, 'apt-get': () => APT_OUTPUT };
  const linuxPrograms: DemoPrograms = {
    ...packageManagers,
    free: args => formatFreeMemory(machine, args),
    nproc: () => `${machine.cpuCount}\n`,
  };
  return { ...programs, ...(machine.host.osFamily === 'macos' ? macPrograms : linuxPrograms) };
}
