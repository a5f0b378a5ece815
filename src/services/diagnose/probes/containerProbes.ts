import { formatShellWord } from '../../containers/runtimeCommands';
import type { RuntimeName } from '../../containers/types';
import type { Probe } from '../types';

/** Leaves out the environment, where containers keep their secrets. */
const SETTINGS_FORMAT = [
  'image={{.Config.Image}}',
  'restart={{.HostConfig.RestartPolicy.Name}}',
  'memory={{.HostConfig.Memory}}',
  'ports={{json .HostConfig.PortBindings}}',
  'mounts={{json .Mounts}}',
].join(' ');
const STATE_FORMAT = 'restarts={{.RestartCount}} {{json .State}}';

export function listContainerProbes(runtimeName: RuntimeName, name: string): Probe[] {
  const operand = `-- ${formatShellWord(name)}`;
  const inspect = `${runtimeName} container inspect`;
  return [
    { title: 'State', command: `${inspect} --format '${STATE_FORMAT}' ${operand}` },
    { title: 'Settings', command: `${inspect} --format '${SETTINGS_FORMAT}' ${operand}` },
    {
      title: 'Log',
      command: `${runtimeName} logs -t --tail 150 ${operand} 2>&1`,
      keptPart: 'tail',
      mergesStreams: true,
    },
    { title: 'CPU and memory', command: `${runtimeName} stats --no-stream ${operand}` },
  ];
}
