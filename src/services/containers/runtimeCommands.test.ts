import { readContainerFixture } from '../../../test/support/containerFixtures';
import { createListError, parseRuntimes } from './runtimeCommands';

const PODMAN_LINE = 'podman|/usr/bin/podman|podman version 4.3.1\n';

test('detects both runtimes with their versions', () => {
  const stdout = `docker|/snap/bin/docker|Docker version 20.10.24+dfsg1, build 297e128\n${PODMAN_LINE}`;

  expect(parseRuntimes(stdout)).toEqual([
    { name: 'docker', path: '/snap/bin/docker', version: '20.10.24' },
    { name: 'podman', path: '/usr/bin/podman', version: '4.3.1' },
  ]);
});

test.each([
  ['script', 'podman version 4.3.1'],
  ['symlink', 'docker version 4.3.1'],
])('does not count a docker %s that runs Podman as Docker', (_aliasKind, versionText) => {
  const stdout = `docker|/usr/bin/docker|${versionText}\n${PODMAN_LINE}`;

  expect(parseRuntimes(stdout)).toMatchObject([{ name: 'podman' }]);
});

test('tells a denied socket from a stopped daemon', () => {
  const messages = readContainerFixture('docker-errors.txt').trim().split('\n');

  expect(messages.map(stderr => createListError({ exitCode: 1, stderr }).code)).toEqual([
    'containerPermissionDenied',
    'containerPermissionDenied',
    'containerDaemonStopped',
    'containerDaemonStopped',
  ]);
});

test('reports a stopped daemon despite a warning about an unreadable config file', () => {
  const stderr = `WARNING: Error loading config file: open /home/a/.docker/config.json: permission denied
Cannot connect to the Docker daemon at unix:///var/run/docker.sock. Is the docker daemon running?`;

  expect(createListError({ exitCode: 1, stderr }).code).toBe('containerDaemonStopped');
});

test('passes on any other error of the runtime', () => {
  const error = createListError({ exitCode: 1, stderr: 'client version 1.52 is too new\n' });

  expect(error.detail).toBe('client version 1.52 is too new');
});
