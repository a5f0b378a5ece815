import { formatShellWord } from '../../containers/runtimeCommands';
import type { Probe, ServiceManager } from '../types';
import { READ_SYSLOG } from './systemProbes';

/** Leaves out `Environment`, where units keep their secrets. */
const UNIT_PROPERTIES = 'Result,NRestarts,Restart,User,ExecStart,MemoryMax,LimitNOFILE';

/** `service` and `launchctl` have no `--`, and `service` appends the name to a directory. */
export function isValidServiceName(name: string): boolean {
  return /^\w[^/\0\n]*$/.test(name);
}

export function listServiceProbes(serviceManager: ServiceManager, name: string): Probe[] {
  if (!isValidServiceName(name)) {
    throw new RangeError(`name must be a service name, received ${JSON.stringify(name)}`);
  }
  const word = formatShellWord(name);
  const probesByManager: Record<ServiceManager, Probe[]> = {
    systemd: [
      { title: 'Status', command: `systemctl status -l -n 0 -- ${word}` },
      { title: 'Settings', command: `systemctl show --property=${UNIT_PROPERTIES} -- ${word}` },
      {
        title: 'Log',
        command: `journalctl --unit=${word} -n 150`,
        keptPart: 'tail',
        readsJournal: true,
      },
    ],
    initScripts: [
      { title: 'Status', command: `service ${word} status` },
      {
        title: 'Log',
        command: `${READ_SYSLOG} | grep -F -e ${word} | tail -n 150`,
        keptPart: 'tail',
      },
    ],
    launchd: [
      { title: 'Status', command: `launchctl list ${word} || launchctl print system/${word}` },
      {
        title: 'Log',
        command: `log show --last 10m --style compact --process launchd | grep -F -e ${word} | tail -n 100`,
        keptPart: 'tail',
      },
    ],
  };
  return probesByManager[serviceManager];
}
