import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { readContainerFixture } from './containerFixtures';
import { findProgram } from './requirements';
import { buildHideProgramScript, startSudoSshd, SUDO_REQUIREMENTS } from './sudoSshd';
import { createTemporaryDirectory } from './temporaryDirectory';

/** For `describeIfAvailable`. BusyBox must be the static build, because it is the whole image. */
export const PODMAN_REQUIREMENTS = [...SUDO_REQUIREMENTS, 'nsenter', 'podman', 'runc', 'busybox'];

export const TEST_IMAGE = 'localhost/busybox:test';
/** Runs until the container is stopped. Without the trap, process 1 would ignore TERM. */
export const IDLE_SCRIPT = 'trap exit TERM; sleep 900 & wait';

/**
 * Podman's locks and its blob cache have fixed paths. The machine's own `docker` is hidden, because
 * the app would prefer it.
 */
const SETUP_SCRIPT = `mount -t tmpfs tmpfs /dev/shm
mount -t tmpfs tmpfs /var/lib
${buildHideProgramScript('docker')}
echo $$ > sshd.pid`;

const runProgram = promisify(execFile);

/** Returns the variables that select the files. Containers get no network, and nothing is pulled. */
function writeConfigFiles(stateDirectory: string) {
  const writeConfig = (name: string) => {
    const configPath = path.join(stateDirectory, `${name}.conf`);
    const config = readContainerFixture(`podman-${name}.conf`);
    fs.writeFileSync(configPath, config.replaceAll('/STATE_DIRECTORY', stateDirectory));
    return configPath;
  };
  return {
    CONTAINERS_CONF: writeConfig('containers'),
    CONTAINERS_STORAGE_CONF: writeConfig('storage'),
  };
}

async function writeImageArchive(stateDirectory: string) {
  const binDirectory = path.join(stateDirectory, 'bin');
  fs.mkdirSync(binDirectory);
  fs.copyFileSync(findProgram('busybox')!, path.join(binDirectory, 'busybox'));
  ['sh', 'sleep'].forEach(name => fs.symlinkSync('busybox', path.join(binDirectory, name)));
  await runProgram('tar', ['-cf', 'image.tar', 'bin'], { cwd: stateDirectory });
  return path.join(stateDirectory, 'image.tar');
}

/**
 * Starts an sshd whose account reaches a real Podman through sudo. Podman's state is in a temporary
 * directory that only root can read, and its mounts are in the sshd's private namespace.
 */
export async function startPodmanSshd() {
  const stateDirectory = createTemporaryDirectory();
  const environment = writeConfigFiles(stateDirectory);
  const sshd = await startSudoSshd({
    sudoPolicy: 'noPassword',
    sudoersLines: [`Defaults env_keep += "${Object.keys(environment).join(' ')}"`],
    sessionEnvironment: environment,
    setupScript: SETUP_SCRIPT,
  });

  /** Resolves the command's stdout. */
  async function runPodman(...args: string[]) {
    const namespaceOptions = ['--mount', '--target', String(sshd.readFile('sshd.pid')).trim()];
    // `sshd.stop` finds leftover processes by their HOME.
    const env = { PATH: process.env.PATH, HOME: sshd.homeDirectory, ...environment };
    const result = await runProgram('nsenter', [...namespaceOptions, 'podman', ...args], { env });
    return result.stdout.trim();
  }

  /** Resolves the container's ID. */
  function runContainer(name: string, script = IDLE_SCRIPT, options: string[] = []) {
    const allOptions = ['--detach', '--network', 'none', '--name', name, ...options];
    return runPodman('run', ...allOptions, TEST_IMAGE, 'sh', '-c', script);
  }

  function removeContainers() {
    return runPodman('rm', '--all', '--force', '--time', '0');
  }

  async function stop() {
    await removeContainers().finally(sshd.stop);
    fs.rmSync(stateDirectory, { recursive: true, force: true });
  }

  const defaultCommand = `CMD ${JSON.stringify(['/bin/sh', '-c', IDLE_SCRIPT])}`;
  const archivePath = await writeImageArchive(stateDirectory);
  await runPodman('import', '--change', defaultCommand, archivePath, TEST_IMAGE);
  return { ...sshd, runPodman, runContainer, removeContainers, stop };
}

export type PodmanSshd = Awaited<ReturnType<typeof startPodmanSshd>>;
