import { isValidServiceName } from './probes/serviceProbes';
import type { ServiceInfo, ServiceManager } from './types';

export const SERVICE_LIST_COMMANDS: Record<ServiceManager, string> = {
  systemd: 'systemctl list-units --type=service --all --plain --no-legend --full',
  initScripts: '[ ! -d /etc/init.d ] || ls /etc/init.d',
  // The first lists the system's daemons, and the second the account's own jobs.
  launchd: 'launchctl print system; launchctl list',
};

const STATE_ORDER: ServiceInfo['state'][] = [
  'failed',
  'restarting',
  'running',
  'stopped',
  'unknown',
];

/** UNIT, LOAD, ACTIVE, SUB and DESCRIPTION. Old versions mark a failed unit despite `--plain`. */
const UNIT_LINE = /^[●* ]*(\S+\.service) +(\S+) +(\S+) +(\S+) *(.*)$/;
/** PID, the last exit status and the label. */
const LAUNCHD_LINE = /^\s*(\d+|-)\s+(-?\d+|-|\(\w+\))\s+(\S+)$/;

function getUnitState(activeState: string, subState: string): ServiceInfo['state'] {
  if (subState.startsWith('auto-restart')) {
    return 'restarting';
  }
  if (activeState === 'failed') {
    return 'failed';
  }
  return activeState === 'inactive' ? 'stopped' : 'running';
}

function parseUnitLine(line: string): ServiceInfo | null {
  const [, name, loadState, activeState, subState, description] = UNIT_LINE.exec(line) ?? [];
  if (!name || loadState === 'not-found') {
    return null;
  }
  return { name, description, state: getUnitState(activeState, subState) };
}

function parseInitScriptLine(name: string): ServiceInfo | null {
  const isHelperFile = /^(README|functions(\.sh)?|skeleton|rcS?|rcK)$/.test(name);
  return isHelperFile ? null : { name, description: '', state: 'unknown' };
}

function parseLaunchdLine(line: string): ServiceInfo | null {
  const [, processId, exitStatus, name] = LAUNCHD_LINE.exec(line) ?? [];
  if (!name) {
    return null;
  }
  const exitState = Number(exitStatus) > 0 ? 'failed' : 'stopped';
  return { name, description: '', state: Number(processId) > 0 ? 'running' : exitState };
}

const LINE_PARSERS: Record<ServiceManager, (line: string) => ServiceInfo | null> = {
  systemd: parseUnitLine,
  initScripts: parseInitScriptLine,
  launchd: parseLaunchdLine,
};

/** Returns each service once, the failing ones first. */
export function parseServiceList(serviceManager: ServiceManager, stdout: string): ServiceInfo[] {
  const services = stdout
    .split('\n')
    .flatMap(line => LINE_PARSERS[serviceManager](line.trimEnd()) ?? [])
    .filter(({ name }) => isValidServiceName(name));
  return [...new Map(services.map(service => [service.name, service])).values()].sort(
    (left, right) =>
      STATE_ORDER.indexOf(left.state) - STATE_ORDER.indexOf(right.state) ||
      (left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1),
  );
}
