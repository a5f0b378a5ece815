import { getCommandNames } from 'just-bash';
import { createDiagnosePrograms } from './commands/diagnose';
import { createDiskPrograms } from './commands/disks';
import { createDockerPrograms } from './commands/docker/createDockerPrograms';
import { createEditorPrograms } from './commands/editor';
import { createFilePrograms } from './commands/files';
import { createSnippetPrograms } from './commands/snippets';
import { createMetricPrograms } from './commands/metrics';
import { createSudoPrograms } from './commands/sudo';
import { createSystemPrograms } from './commands/system';
import { createSystemdPrograms } from './commands/systemd';
import { createTerminalPrograms } from './commands/terminal';
import { createWebStackPrograms } from './commands/webStack';
import type { DemoPrograms } from './commands/types';
import { createWindowsPrograms } from './commands/windows';
import type { DemoHost } from './demoHosts';
import { DemoMachine } from './DemoMachine';
import { addNginxFiles } from './files/nginxFiles';
import { addOrdersFiles } from './files/ordersFiles';
import { addSystemFiles } from './files/systemFiles';

/** Each runs once for a machine. It can keep state in its closure, and add files to the machine. */
const PROGRAM_FACTORIES: ((machine: DemoMachine) => DemoPrograms)[] = [
  createSystemPrograms,
  createSudoPrograms,
  createFilePrograms,
  createEditorPrograms,
  createDiskPrograms,
  createDockerPrograms,
  createSystemdPrograms,
  createMetricPrograms,
  createDiagnosePrograms,
  createTerminalPrograms,
  createWebStackPrograms,
  createSnippetPrograms,
];

export function createDemoMachine(host: DemoHost): DemoMachine {
  const machine = new DemoMachine(host);
  addSystemFiles(machine);
  if (host.osFamily === 'linux') {
    addNginxFiles(machine);
    addOrdersFiles(machine);
  }
  machine.addExecutables(getCommandNames());
  const factories = host.osFamily === 'windows' ? [createWindowsPrograms] : PROGRAM_FACTORIES;
  factories.forEach(createPrograms => machine.addPrograms(createPrograms(machine)));
  return machine;
}
