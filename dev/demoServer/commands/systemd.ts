import { format } from 'date-fns/format';
import type { DemoHost } from '../demoHosts';
import type { DemoMachine } from '../DemoMachine';
import { DemoUnits } from './DemoUnits';
import type { DemoUnit } from './DemoUnits';
import {
  colorText,
  createFailure,
  getOptionValue,
  hasFlag,
  joinLines,
  listOperands,
} from './programHelpers';
import type { DemoOutput, DemoProcess, DemoPrograms } from './types';

const STATE_STYLES = {
  active: { symbol: '●', color: 'green', subState: 'running', label: 'active (running)' },
  inactive: { symbol: '○', color: undefined, subState: 'dead', label: 'inactive (dead)' },
  failed: { symbol: '×', color: 'red', subState: 'failed', label: 'failed (Result: exit-code)' },
} as const;
const PRIORITY_COLORS = { err: 'red', warning: 'yellow', info: undefined } as const;
const PRIORITY_LEVELS: Record<string, number> = { crit: 2, err: 3, warning: 4, info: 6 };

/** The exit codes of `systemctl status`. */
const UNIT_NOT_ACTIVE = 3;
const UNIT_NOT_FOUND = 4;

function getProcessName(unit: DemoUnit): string {
  return unit.commandLine.split(' ')[0];
}

function formatUnitStatus(unit: DemoUnit, process: DemoProcess): string {
  const { symbol, color, label } = STATE_STYLES[unit.state];
  const enabled = colorText(process, 'green', 'enabled');
  const changedAt = format(unit.changedAt, 'EEE yyyy-MM-dd HH:mm:ss');
  const pidDetail =
    unit.state === 'failed' ? 'code=exited, status=1/FAILURE' : getProcessName(unit);
  return joinLines([
    `${colorText(process, color, symbol)} ${unit.name}.service - ${unit.description}`,
    `     Loaded: loaded (/etc/systemd/system/${unit.name}.service; ${enabled}; preset: ${enabled})`,
    `     Active: ${colorText(process, color, label)} since ${changedAt} UTC`,
    `   Main PID: ${unit.pid} (${pidDetail})`,
  ]);
}

function formatUnitProperties({ state, username, commandLine }: DemoUnit): string {
  return joinLines([
    'Restart=no',
    `Result=${state === 'failed' ? 'exit-code' : 'success'}`,
    'NRestarts=0',
    `ExecStart={ argv[]=${commandLine} }`,
    'MemoryMax=infinity',
    'LimitNOFILE=524288',
    `User=${username}`,
  ]);
}

function formatUnitList({ units }: DemoUnits, args: string[]): string {
  const stateFilter = args.includes('--failed') ? 'failed' : getOptionValue(args, '--state');
  const rows = units
    .map(unit => ({ ...unit, subState: STATE_STYLES[unit.state].subState }))
    .filter(({ state, subState }) => !stateFilter || stateFilter.match(`\\b(${state}|${subState})`))
    .sort((first, second) => first.name.localeCompare(second.name))
    .map(({ name, state, subState, description }) => [
      `${name}.service`,
      'loaded',
      state,
      subState,
      description,
    ]);
  const formatRow = ([name, ...cells]: string[]): string =>
    [name.padEnd(22), ...cells.map(cell => cell.padEnd(8))].join(' ').trimEnd();
  const header = formatRow(['UNIT', 'LOAD', 'ACTIVE', 'SUB', 'DESCRIPTION']);
  const lines = rows.map(formatRow);
  const footer = `\n${rows.length} loaded units listed.`;
  return joinLines(args.includes('--no-legend') ? lines : [header, ...lines, footer]);
}

function formatFailedUnits(units: DemoUnits, host: DemoHost, process: DemoProcess): string {
  const reports = units.units
    .filter(({ state }) => state === 'failed')
    .map(unit => {
      const log = formatJournal(units, host, ['-u', unit.name, '-n', '8'], process);
      return `${formatUnitStatus(unit, process)}\n${log}`;
    });
  return reports.join('\n');
}

function runSystemctl(
  units: DemoUnits,
  host: DemoHost,
  args: string[],
  process: DemoProcess,
): DemoOutput {
  const [verb = 'list-units', name] = listOperands(args, ['-t', '--type', '--state', '-n']);
  if (name === undefined) {
    return verb.startsWith('list-') ? formatUnitList(units, args) : '';
  }
  if (verb === 'status' && getOptionValue(args, '--state')?.includes('failed')) {
    return formatFailedUnits(units, host, process);
  }
  const unit = units.findUnit(name);
  if (!unit) {
    return createFailure(`Unit ${name} could not be found.`, UNIT_NOT_FOUND);
  }
  if (verb === 'show') {
    return formatUnitProperties(unit);
  }
  if (verb === 'status' || verb === 'is-active') {
    const stdout = verb === 'status' ? formatUnitStatus(unit, process) : `${unit.state}\n`;
    return { stdout, stderr: '', exitCode: unit.state === 'active' ? 0 : UNIT_NOT_ACTIVE };
  }
  if (!['start', 'stop', 'restart', 'reload'].includes(verb)) {
    return createFailure(`Unknown command verb '${verb}'.`);
  }
  if (process.username !== 'root') {
    return createFailure(`Failed to ${verb} ${name}: Interactive authentication required.`);
  }
  if (verb === 'stop') {
    units.stopUnit(unit);
  } else {
    units.startUnit(unit);
  }
  const failure = `Job for ${unit.name}.service failed because the control process exited with error.`;
  return unit.state === 'failed' ? createFailure(colorText(process, 'red', failure)) : '';
}

function formatJournal(
  { journal }: DemoUnits,
  host: DemoHost,
  args: string[],
  process: DemoProcess,
): string {
  const unitName = getOptionValue(args, '-u', '--unit')?.replace(/\.service$/, '');
  const priorityOption = getOptionValue(args, '-p', '--priority') ?? 'info';
  const maxLevel = PRIORITY_LEVELS[priorityOption] ?? Number(priorityOption);
  const isRestricted = host.sudoPolicy !== 'noPassword' && process.username !== 'root';
  const lines = (args.includes('-k') || isRestricted ? [] : journal)
    .filter(({ unit }) => unitName === undefined || unit.name === unitName)
    .filter(({ priority }) => PRIORITY_LEVELS[priority] <= maxLevel)
    .slice(-Number(getOptionValue(args, '-n', '--lines') ?? journal.length))
    .map(({ unit, loggedAt, priority, message }) => {
      const text = colorText(process, PRIORITY_COLORS[priority], message);
      const source = `${format(loggedAt, 'MMM dd HH:mm:ss')} ${host.name} ${unit.name}[${unit.pid}]`;
      return getOptionValue(args, '-o', '--output') === 'cat' ? text : `${source}: ${text}`;
    });
  return joinLines(lines.length > 0 || hasFlag(args, 'q') ? lines : ['-- No entries --']);
}

function formatSockets(units: DemoUnits, args: string[], { username }: DemoProcess): string {
  const rows = units.listActiveUnits().flatMap(unit => {
    const showsProcess = hasFlag(args, 'p') && username === 'root';
    const owner = showsProcess ? ` users:(("${getProcessName(unit)}",pid=${unit.pid},fd=6))` : '';
    const address = unit.listenAddress?.padStart(18);
    return address ? [`LISTEN 0      511    ${address}         0.0.0.0:*${owner}`] : [];
  });
  return joinLines(['State  Recv-Q Send-Q Local Address:Port Peer Address:Port Process', ...rows]);
}

/** Supports `aux` and `-o` with a list of columns. Each process uses half of the previous one. */
function formatProcesses(units: DemoUnits, machine: DemoMachine, args: string[]): string {
  const { host, memoryBytes } = machine;
  const columnList = args.find(arg => arg.includes(',')) ?? 'user,pid,%cpu,%mem,rss,stat,command';
  const columns = columnList
    .replaceAll('=', '')
    .replace(/p(cpu|mem)/g, '%$1')
    .replace(/args|cmd/, 'command')
    .split(',');
  const rows = units.listActiveUnits().map((unit, index) => {
    const memoryPct = host.memUsedPct / 2 ** (index + 1);
    const cells: Record<string, string | number> = {
      user: unit.username,
      pid: unit.pid,
      ppid: 1,
      '%cpu': (host.cpuPct / 2 ** index).toFixed(1),
      '%mem': memoryPct.toFixed(1),
      rss: Math.round((memoryBytes * memoryPct) / 100 / 1024),
      stat: 'Ss',
      comm: getProcessName(unit),
      command: unit.commandLine,
    };
    return columns.map(column => String(cells[column] ?? '-'));
  });
  const header = columnList.includes('=') ? [] : [columns.map(column => column.toUpperCase())];
  const paddedRows = [...header, ...rows].map(row => row.map(cell => cell.padEnd(8)));
  return joinLines(paddedRows.map(row => row.join(' ').trimEnd()));
}

export function createSystemdPrograms(machine: DemoMachine): DemoPrograms {
  const units = new DemoUnits(machine);
  const ps = (args: string[]): string => formatProcesses(units, machine, args);
  if (machine.host.osFamily !== 'linux') {
    return { ps };
  }
  return {
    journalctl: (args, process) => formatJournal(units, machine.host, args, process),
    ps,
    ss: (args, process) => formatSockets(units, args, process),
    systemctl: (args, process) => runSystemctl(units, machine.host, args, process),
  };
}
