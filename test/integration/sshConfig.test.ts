import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { parseSshConfig } from '../../src/services/servers/sshConfig';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

const configPath = path.join(createTemporaryDirectory(), 'config');

/** `ssh -G` prints the resolved options and exits without connecting. */
function resolveWithOpenSsh(name: string) {
  const output = execFileSync('ssh', ['-G', '-T', '-F', configPath, name], { encoding: 'utf8' });
  const findValue = (keyword: string) => new RegExp(`^${keyword} (.*)$`, 'm').exec(output)?.[1];
  return {
    name,
    hostname: findValue('hostname'),
    port: Number(findValue('port')),
    username: findValue('user'),
    proxyJump: findValue('proxyjump'),
  };
}

function resolveWithBoth(text: string) {
  fs.writeFileSync(configPath, text);
  const actual = parseSshConfig(text).hosts.map(
    ({ name, hostname, port, username = os.userInfo().username, proxyJump }) => ({
      name,
      hostname,
      port,
      username,
      proxyJump,
    }),
  );
  return { actual, expected: actual.map(host => resolveWithOpenSsh(host.name)) };
}

test.each([
  ['defaults', 'Host a'],
  ['several names on one line', 'Host a b\n Port 2200'],
  ['wildcards', 'Host web-1 web-10 db\nHost web-?\n Port 1\nHost web-*\n Port 2\n User www'],
  ['several stars', 'Host eu-db-1-a eu-1-db-a\nHost e*db*1*a\n Port 1'],
  ['dots in a pattern', 'Host a.b axb\nHost a.*\n Port 1'],
  ['negation', 'Host a b\nHost * !b\n User other'],
  ['a negation without another pattern', 'Host a b\nHost !b\n User other'],
  ['a name that its own line negates', 'Host a !a\n User other'],
  ['the first value of an option', 'Host *\n User first\nHost a\n User second\n Port 1\n Port 2'],
  ['options above the first Host', 'Port 2200\nHost a\n Port 1'],
  ['repeated blocks', 'Host a\n User one\nHost b\nHost a\n User two\n Port 2'],
  ['equals signs', 'Host=a\n Port = 2200\n User= one\n HostName =b.example.com'],
  ['tabs', 'Host\ta\n\tPort\t\t2200'],
  ['quotes', 'Host "a"\n User "John Smith"\n HostName \'b.example.com\'\n Port "22"00'],
  [
    'backslashes',
    'Host a\n User CORP\\alice\nHost b\n User CORP\\\\bob\nHost c\n User John\\ Smith',
  ],
  ['comments', '# Host x\nHost a # isn\'t "b\n User one#two\n Port 2200 # old'],
  ['%h', 'Host a b\nHost *\n HostName %h.example.com'],
  ['keywords in any case', 'HOST a\n hostname b.example.com\n PORT 2200'],
  [
    'names in mixed case',
    'Host Web db\n User Deploy\nHost web\n Port 1\nHost db\n HostName DB.Example.com',
  ],
  ['CRLF line ends', 'Host a\r\n Port 2200\r\n User one\r\n'],
  ['IPv6', 'Host a\n HostName 2001:db8::1\nHost b\n HostName fe80::1%%lo'],
  ['a multi-hop ProxyJump', 'Host a\n ProxyJump one@b.example.com:2200,two@c.example.com'],
  ['ProxyJump none', 'Host a b\nHost a\n ProxyJump none\nHost *\n ProxyJump a'],
  ['ProxyCommand before ProxyJump', 'Host a\n ProxyCommand nc %h %p\n ProxyJump b'],
  ['ProxyCommand none before ProxyJump', 'Host a\n ProxyCommand none\n ProxyJump b'],
  ['ProxyJump before ProxyCommand', 'Host a\n ProxyJump b\n ProxyCommand nc %h %p'],
  ['the end of a block at Match', 'Host a\nMatch host other\n Port 1\nMatch all\n User one'],
])('resolves %s as ssh -G does', (_title, text) => {
  const { actual, expected } = resolveWithBoth(text);

  expect(parseSshConfig(text).warnings.join()).not.toContain('left out');
  expect(actual).not.toEqual([]);
  expect(actual).toEqual(expected);
});

test('resolves generated configs as ssh -G does', () => {
  const pattern = fc.constantFrom('a1', 'a2', 'B1', 'b1', '*', 'a*', '?1', '!a2', '!*1');
  const directive = fc.oneof(
    fc.array(pattern, { minLength: 1, maxLength: 3 }).map(patterns => ['Host', patterns.join(' ')]),
    fc.tuple(
      fc.constant('HostName'),
      fc.constantFrom('%h.example.com', 'X.example.com', '192.0.2.7'),
    ),
    fc.tuple(fc.constant('user'), fc.constantFrom('one', '"two words"', 'Three')),
    fc.tuple(fc.constant('PORT'), fc.constantFrom('1', '2200', '65535')),
    fc.tuple(fc.constant('ProxyJump'), fc.constantFrom('none', 'gate', 'one@gate:2,inner')),
  );
  const line = fc
    .tuple(directive, fc.constantFrom(' ', '=', ' = ', '\t'))
    .map(([parts, separator]) => parts.join(separator));

  fc.assert(
    fc.property(fc.array(line, { minLength: 8, maxLength: 20 }), lines => {
      const { actual, expected } = resolveWithBoth(['Host a1', ...lines].join('\n'));
      expect(actual).toEqual(expected);
    }),
    { seed: 1, numRuns: 60 },
  );
});
