import type { DemoMachine } from '../../DemoMachine';
import { createFailure } from '../programHelpers';
import type { DemoPrograms } from '../types';
import { createHostContainers } from './demoContainers';
import { DemoDocker } from './DemoDocker';

const SOCKET_URL = 'unix:///var/run/docker.sock';

export function createDockerPrograms({ host }: DemoMachine): DemoPrograms {
  if (host.osFamily !== 'linux' || host.name === 'no-docker') {
    return {};
  }
  const daemon = new DemoDocker(createHostContainers(host));
  const needsRoot = host.name === 'docker-denied' || host.name === 'no-sudo';
  return {
    docker(args, process) {
      if (args.length === 0 || ['--version', '-v', 'version'].includes(args[0])) {
        return 'Docker version 27.3.1, build ce12230\n';
      }
      if (host.name === 'docker-stopped') {
        return createFailure(
          `Cannot connect to the Docker daemon at ${SOCKET_URL}. Is the docker daemon running?`,
        );
      }
      if (needsRoot && process.username !== 'root') {
        return createFailure(
          `permission denied while trying to connect to the docker API at ${SOCKET_URL}`,
        );
      }
      return daemon.runCommand(args, process);
    },
  };
}
