import { buildServer } from '../../../test/support/buildServer';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import { formatEndpoint, listJumpServers } from '../ssh/hostIdentity';
import { createImportPreview } from './importPreview';
import {
  importServers,
  matchKeysByName,
  toggleCandidate,
  type ImportChoices,
} from './importServers';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function importConfig(text: string, choices: Partial<ImportChoices> = {}) {
  const { candidates } = createImportPreview(text);
  return importServers(services, candidates, {
    selectedCandidates: new Set(candidates),
    defaultUsername: 'me',
    keyIdsByIdentityFile: new Map(),
    ...choices,
  });
}

function formatRoute(name: string) {
  const server = services.servers.listRecords().find(other => other.name === name)!;
  return [...listJumpServers(server, services.servers), server]
    .map(hop => `${hop.username}@${formatEndpoint(hop)}`)
    .join(' ');
}

test.each([
  [
    'a jump host with a Host block',
    'Host app\n ProxyJump gate\nHost gate\n HostName g\n Port 2',
    'me@g:2',
  ],
  ['a jump host without a Host block', 'Host app\n ProxyJump ops@gate:2', 'ops@gate:2'],
  [
    'a jump host that only a wildcard matches',
    'Host app\n ProxyJump gate\nHost g*\n User ops',
    'ops@gate:22',
  ],
  [
    'a hop that overrides its Host block',
    'Host app\n ProxyJump a@gate:3\nHost gate\n User b\n Port 2',
    'a@gate:3',
  ],
  ['an IPv6 hop', 'Host app\n ProxyJump [2001:db8::1]:2', 'me@[2001:db8::1]:2'],
  ['a hop that is an ssh:// link', 'Host app\n ProxyJump ssh://ops@gate:2', 'ops@gate:2'],
  ['several hops', 'Host app\n ProxyJump one,two', 'me@one:22 me@two:22'],
  [
    'the ProxyJump of the first hop',
    'Host app\n ProxyJump two\nHost two\n ProxyJump one',
    'me@one:22 me@two:22',
  ],
  [
    'a list that overrides the ProxyJump of a later hop',
    'Host app\n ProxyJump one,two\nHost two\n ProxyJump other',
    'me@one:22 me@two:22',
  ],
])('routes through %s', async (_title, text, expectedHops) => {
  await importConfig(text);

  expect(formatRoute('app')).toBe(`${expectedHops} me@app:22`);
});

test('creates a shared jump host once', async () => {
  const servers = await importConfig('Host a b\n ProxyJump gate');

  expect(servers.map(server => server.name)).toEqual(['gate', 'a', 'b']);
});

test('creates one server for two names of one account', async () => {
  const servers = await importConfig('Host web www\n HostName web.example.com');

  expect(servers.map(server => server.name)).toEqual(['web']);
});

test('adds nothing on a second import', async () => {
  await importConfig('Host app\n ProxyJump one,two');

  expect(await importConfig('Host app\n ProxyJump one,two')).toEqual([]);
});

test('uses a saved server as the jump host', async () => {
  const savedServer = buildServer({ name: 'Office', hostname: 'gate', username: 'me' });
  await services.servers.saveRecord(savedServer);

  expect(await importConfig('Host app\n ProxyJump GATE')).toMatchObject([
    { name: 'app', jumpServerId: savedServer.id },
  ]);
});

test('treats a saved address behind another jump host as a new server', async () => {
  await importConfig('Host a\n HostName 192.0.2.5\n ProxyJump one');

  await importConfig('Host b\n HostName 192.0.2.5\n ProxyJump two');

  expect(formatRoute('b')).toBe('me@two:22 me@192.0.2.5:22');
});

test('uses the first identity file that has a key', async () => {
  const keyIdsByIdentityFile = new Map([['~/second', 'key-2']]);

  const servers = await importConfig('Host a\n IdentityFile ~/first\n IdentityFile ~/second', {
    keyIdsByIdentityFile,
  });

  expect(servers).toMatchObject([{ authType: 'key', keyId: 'key-2' }]);
});

test('asks for a password where no key is chosen', async () => {
  expect(await importConfig('Host a\n IdentityFile ~/first')).toMatchObject([
    { authType: 'password', secretEnc: null },
  ]);
});

test('matches an identity file to the key with its name', () => {
  const { candidates } = createImportPreview('Host a\n IdentityFile ~/.ssh/%h-Key.pem');

  expect(matchKeysByName(candidates, [{ id: 'key-1', label: 'a-key' }])).toEqual(
    new Map([['~/.ssh/a-Key.pem', 'key-1']]),
  );
});

test('leaves out a host whose jump hosts loop', () => {
  expect(createImportPreview('Host gate\nHost *\n ProxyJump gate')).toMatchObject({
    candidates: [],
    warnings: ['gate was left out. Its jump hosts form a loop.'],
  });
});

test('marks a host whose jump host needs a ProxyCommand', () => {
  const { candidates } = createImportPreview(
    'Host app\n ProxyJump gate\nHost gate\n ProxyCommand nc %h %p',
  );

  expect(candidates[1]).toMatchObject({ name: 'app', needsProxyCommand: true });
});

test('rejects text that is not a config', () => {
  expect(() => createImportPreview('one\ntwo')).toThrow(
    expect.objectContaining({ code: 'sshConfigHasNoHosts' }),
  );
});

test('selects the jump host with the server behind it', () => {
  const [gate, app] = createImportPreview('Host app\n ProxyJump gate').candidates;

  expect(toggleCandidate(new Set(), app)).toEqual(new Set([gate, app]));
});

test('deselects the servers behind a deselected jump host', () => {
  const [gate, app] = createImportPreview('Host app\n ProxyJump gate').candidates;

  expect(toggleCandidate(new Set([gate, app]), gate)).toEqual(new Set());
});
