import { MAX_SSH_CONFIG_BYTES, parseSshConfig } from './sshConfig';

const CONFIG = 'Host web\n  HostName web.example.com\n  User "deploy"\n  Port 2222\n';

test('returns the name, address and user of a host', () => {
  expect(parseSshConfig(CONFIG)).toMatchObject({
    hosts: [{ name: 'web', hostname: 'web.example.com', port: 2222, username: 'deploy' }],
    warnings: [],
  });
});

test.each([
  ['a byte order mark', `\ufeff${CONFIG}`],
  ['CR line ends', CONFIG.replaceAll('\n', '\r')],
  ['no-break spaces', CONFIG.replaceAll(' ', '\u00a0')],
  ['curly quotes', CONFIG.replace('"deploy"', '“deploy”')],
])('reads a config with %s like a clean one', (_title, text) => {
  expect(parseSshConfig(text).hosts).toEqual(parseSshConfig(CONFIG).hosts);
});

test('lists no host for a pattern', () => {
  expect(parseSshConfig('Host * web-? !db').hosts).toEqual([]);
});

test.each(['Include other', 'Match exec true', 'ProxyCommand nc %h %p'])(
  'warns about "%s" with its line number',
  line => {
    const [keyword] = line.split(' ');

    expect(parseSshConfig(`Host a\n${line}`).warnings).toEqual([
      expect.stringMatching(`^Line 2: .*${keyword}`),
    ]);
  },
);

test('collects the identity files of every matching block', () => {
  const { hosts } = parseSshConfig('Host a\n IdentityFile "~/my key"\nHost *\n IdentityFile ~/b');

  expect(hosts[0].identityFiles).toEqual(['~/my key', '~/b']);
});

test('lists a misspelled keyword as ignored', () => {
  expect(parseSshConfig('Host a\n HostNmae b').ignoredKeywords).toEqual(['HostNmae']);
});

test.each([
  ['Port 70000', 'The port for a isn’t a number from 1 to 65535.'],
  ['HostName 192.0.2.300', '“192.0.2.300” isn’t a valid hostname.'],
])('leaves out only the host that has "%s"', (line, expectedProblem) => {
  expect(parseSshConfig(`Host a\n ${line}\nHost b`)).toMatchObject({
    hosts: [{ name: 'b' }],
    warnings: [`a was left out. ${expectedProblem}`],
  });
});

test('keeps the settings below an unclosed Host line from the host above', () => {
  expect(parseSshConfig('Host a\nHost "b\n Port 2222')).toMatchObject({
    hosts: [{ name: 'a', port: 22 }],
    warnings: [expect.stringMatching(/^Line 2:/)],
  });
});

test.each([
  ['sshConfigNotText', Buffer.from(CONFIG, 'utf16le').toString()],
  ['sshConfigTooLarge', '#'.repeat(MAX_SSH_CONFIG_BYTES + 1)],
])('throws %s', (code, text) => {
  expect(() => parseSshConfig(text)).toThrow(expect.objectContaining({ code }));
});
