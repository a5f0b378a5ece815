import { readContainerFixture } from '../../../test/support/containerFixtures';
import { formatPort, parseContainerList } from './containerOutput';

const DOCKER_LIST = readContainerFixture('docker-ps.jsonl');

function parseRecord(fields: object) {
  return parseContainerList(JSON.stringify({ ID: 'abc123', Names: 'web', ...fields }))[0];
}

test('reads every Docker state from JSON Lines', () => {
  expect(parseContainerList(DOCKER_LIST).map(({ name, state }) => `${name} ${state}`)).toEqual([
    'web running',
    'worker paused',
    'failed exited',
    'pending created',
    'queue restarting',
    'old removing',
    'db dead',
  ]);
});

test('reads the array that Podman prints', () => {
  expect(parseContainerList(readContainerFixture('podman-ps-array.json'))).toMatchObject([
    { name: 'web', state: 'running', image: 'localhost/busybox:test', status: 'Up 1 second' },
    { name: 'worker', state: 'paused' },
    { name: 'failed', state: 'exited', exitCode: 3 },
    { name: 'pending', state: 'created' },
  ]);
});

test('ignores a byte order mark, CRLF and blank lines', () => {
  const stdout = `\ufeff${DOCKER_LIST.replaceAll('\n', '\r\n\r\n')}`;

  expect(parseContainerList(stdout)).toEqual(parseContainerList(DOCKER_LIST));
});

test.each([
  'WARNING: Error loading config file: /home/a/.docker/config.json: permission denied',
  'time="2027-01-08T16:53:12Z" level=warning msg="Failed to add pause process to systemd"',
  'Emulate Docker CLI using podman. Create /etc/containers/nodocker to quiet msg.',
])('skips the line %j before the JSON', warning => {
  expect(parseContainerList(`${warning}\r\n[{"Id":"abc123"}]`)).toMatchObject([{ id: 'abc123' }]);
});

test.each([
  [`nginx:1.27@sha256:${'ab'.repeat(32)}`, 'nginx:1.27'],
  [`sha256:${'ab'.repeat(32)}`, 'abababababab'],
])('shortens the image %s', (Image, expectedImage) => {
  expect(parseRecord({ Image }).image).toBe(expectedImage);
});

test.each(['', '\n', '[]\n', 'null\n'])('reads %j as an empty list', stdout => {
  expect(parseContainerList(stdout)).toEqual([]);
});

test.each(['json\njson\n', '{"ID":"abc', '{"ID":"--all"}'])('rejects the output %j', stdout => {
  expect(() => parseContainerList(stdout)).toThrow(
    expect.objectContaining({ code: 'containerOutputInvalid' }),
  );
});

test.each([
  ['Up 2 hours', 'running'],
  ['Up 2 hours (Paused)', 'paused'],
  ['Exited (0) 1 hour ago', 'exited'],
  ['Removal In Progress', 'removing'],
  ['Hibernating', 'unknown'],
])('derives the state from "%s" where State is missing', (Status, expectedState) => {
  expect(parseRecord({ Status }).state).toBe(expectedState);
});

test.each([
  ['Up 2 hours (healthy)', 'healthy'],
  ['Up 2 hours (unhealthy)', 'unhealthy'],
  ['Up 2 hours (health: starting)', 'starting'],
  ['Up 2 hours ago (starting)', 'starting'],
  ['Up 2 hours', null],
])('separates the health from "%s"', (Status, health) => {
  expect(parseRecord({ Status })).toMatchObject({ status: 'Up 2 hours', health });
});

test('lists a Docker port once for IPv4 and IPv6', () => {
  const Ports = '443/tcp, 0.0.0.0:8080->80/tcp, [::]:8080->80/tcp, :::53-54->53-54/udp';

  expect(parseRecord({ Ports }).ports.map(formatPort)).toEqual([
    '8080 → 80/tcp',
    '53-54 → 53-54/udp',
    '443/tcp',
  ]);
});

test('expands a Podman port range', () => {
  const Ports = [{ host_ip: '', host_port: 8000, container_port: 80, range: 3, protocol: 'tcp' }];

  expect(parseRecord({ Ports }).ports.map(formatPort)).toEqual(['8000-8002 → 80-82/tcp']);
});

test.each([
  'com.docker.compose.project.config_files=/a.yml,/b.yml,com.docker.compose.project=shop,x=y',
  { 'com.docker.compose.project': 'shop' },
  { 'io.podman.compose.project': 'shop' },
])('finds the Compose project in %j', Labels => {
  expect(parseRecord({ Labels }).composeProject).toBe('shop');
});
