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

test('does not count the docker script of Podman as Docker', () => {
  const stdout = `docker|/usr/bin/docker|podman version 4.3.1\n${PODMAN_LINE}`;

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

test('passes on any other error of the runtime', () => {
  const error = createListError({ exitCode: 1, stderr: 'client version 1.52 is too new\n' });

  expect(error.detail).toBe('client version 1.52 is too new');
});
