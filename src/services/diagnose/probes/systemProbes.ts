import type { RuntimeName } from '../../containers/types';
import type { Probe, ServiceManager } from '../types';

const OOM_FILTER = "grep -iE 'out of memory|oom-kill' | tail -n 15";
/** A service in a restart loop never reaches the state `failed`. */
const FAILING_UNITS = '--state=failed,auto-restart';
/** Snap images are always 100% full, and each container repeats the disk that it is on. */
const REAL_FILE_SYSTEMS = '-x squashfs -x overlay';

/** Distributions write one of these two files. */
export const READ_SYSLOG =
  'tail -n 2000 "$(ls /var/log/syslog 2>/dev/null || echo /var/log/messages)"';

const LINUX_LOAD: Probe = { title: 'Load and cores', command: 'date; uptime; nproc' };
const LINUX_MEMORY: Probe = { title: 'Memory and swap', command: 'free -m' };

/** What a server can run out of. Every scope includes these, since they make anything fail. */
export const RESOURCE_PROBES: Record<ServiceManager, Probe[]> = {
  systemd: [
    LINUX_MEMORY,
    {
      title: 'Out-of-memory kills',
      command: `journalctl -k -n 20000 | ${OOM_FILTER}`,
      keptPart: 'tail',
      readsJournal: true,
    },
    { title: 'Disk space', command: `df -h ${REAL_FILE_SYSTEMS}`, isUsageTable: true },
    { title: 'Inodes', command: `df -i ${REAL_FILE_SYSTEMS}`, isUsageTable: true },
    { title: 'Listening ports', command: 'ss -tulnp' },
  ],
  initScripts: [
    LINUX_MEMORY,
    { title: 'Out-of-memory kills', command: `dmesg | ${OOM_FILTER}`, keptPart: 'tail' },
    // Without -P, BusyBox wraps the row of a long device name, as LVM has them.
    { title: 'Disk space', command: 'df -hP', isUsageTable: true },
    { title: 'Inodes', command: 'df -iP', isUsageTable: true },
    { title: 'Listening ports', command: 'ss -tulnp || netstat -tulnp || netstat -tuln' },
  ],
  launchd: [
    { title: 'Memory and swap', command: 'memory_pressure -Q; vm_stat' },
    {
      title: 'Crashes and memory kills',
      command: 'ls -lt /Library/Logs/DiagnosticReports | head -n 15',
    },
    { title: 'Disk space', command: 'df -h' },
    { title: 'Inodes', command: 'df -i' },
    { title: 'Listening ports', command: 'netstat -an -p tcp | grep LISTEN | sort' },
  ],
};

export const ACTIVITY_PROBES: Record<ServiceManager, Probe[]> = {
  systemd: [
    LINUX_LOAD,
    { title: 'CPU and disk activity', command: 'vmstat 1 3' },
    {
      title: 'Busiest processes',
      command: 'ps -eo pid,user,stat,pcpu,pmem,comm --sort=-pcpu | head -n 12',
    },
  ],
  initScripts: [
    LINUX_LOAD,
    { title: 'CPU and disk activity', command: 'vmstat 1 3' },
    // BusyBox has no vmstat, and its ps has no CPU column. Its top also shows I/O wait.
    { title: 'Busiest processes', command: 'top -b -n 1 | head -n 17' },
  ],
  launchd: [
    { title: 'Load and cores', command: 'date; uptime; sysctl hw.ncpu' },
    { title: 'CPU and disk activity', command: 'iostat -c 3' },
    { title: 'Busiest processes', command: 'ps -Arco pid,user,stat,pcpu,pmem,comm | head -n 12' },
  ],
};

export const FAILURE_PROBES: Record<ServiceManager, Probe[]> = {
  systemd: [
    { title: 'Largest folders', command: 'du -xh -d 2 /var /home | sort -rh | head -n 15' },
    { title: 'Failed services', command: `systemctl list-units ${FAILING_UNITS}` },
    {
      // A service's own stderr has the priority `info`, so "Recent errors" lacks it.
      title: 'Why they failed',
      command: `systemctl status ${FAILING_UNITS} -l -n 8 '*.service'`,
      readsJournal: true,
    },
    {
      title: 'Recent errors',
      command: 'journalctl -p err -n 100',
      keptPart: 'tail',
      readsJournal: true,
    },
  ],
  initScripts: [
    // BusyBox's sort has no -h.
    { title: 'Largest folders', command: 'du -xm -d 2 /var /home | sort -rn | head -n 15' },
    { title: 'Services', command: 'rc-status -a || service --status-all' },
    {
      title: 'Recent errors',
      command: `${READ_SYSLOG} | grep -iE 'err|fail|fatal|in use' | tail -n 100`,
      keptPart: 'tail',
    },
  ],
  launchd: [
    { title: 'Largest folders', command: 'du -xh -d 2 /var/ | sort -rh | head -n 15' },
    { title: 'Failed services', command: "launchctl list | awk '$2 != 0'" },
    {
      title: 'Recent errors',
      command: "log show --last 5m --style compact --predicate 'messageType == fault' | tail -n 60",
      keptPart: 'tail',
    },
  ],
};

export function listRuntimeProbes(runtimeName: RuntimeName): Probe[] {
  const restartFormat = '{{.RestartCount}} restarts, exit code {{.State.ExitCode}}: {{.Name}}';
  return [
    {
      title: 'Containers',
      command: `${runtimeName} ps -a --format 'table {{.Names}}\\t{{.Status}}\\t{{.Ports}}'`,
    },
    {
      // Between two crashes, the list shows a container as "Up".
      title: 'Container restarts',
      command: `${runtimeName} ps -aq | xargs -r ${runtimeName} inspect --format '${restartFormat}' | sort -rn | head -n 10`,
    },
  ];
}
