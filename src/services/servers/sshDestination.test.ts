import { parseSshDestination } from './sshDestination';

test.each([
  'deploy@web.example.com:2222',
  ' deploy@WEB.example.com:2222\n',
  'ssh://deploy@web.example.com:2222',
  'ssh://deploy:secret@web.example.com:2222/var/www',
  'ssh -p 2222 deploy@web.example.com',
  'ssh -p2222 -l deploy web.example.com',
  'ssh deploy@web.example.com -p 2222',
  'ssh -Ap 2222 -i "~/my key" -L 80:localhost:80 deploy@web.example.com',
  'ssh -o Port=2222 -o "User deploy" web.example.com',
  'ssh -p 2222 \\ deploy@web.example.com',
  '$ ssh -p 2222 deploy@web.example.com mkdir -p logs',
  'sudo ssh -p 2222 deploy@web.example.com',
  'deploy@web.example.com -p 2222',
  '`ssh -p 2222 deploy@web.example.com`',
  'ssh –p 2222 –i “my key.pem” deploy@web.example.com',
])('parses %j', text => {
  expect(parseSshDestination(text)).toEqual({
    username: 'deploy',
    hostname: 'web.example.com',
    port: '2222',
  });
});

test.each([
  ['2001:db8::22', { hostname: '2001:db8::22' }],
  ['root@[2001:db8::1]:2222', { username: 'root', hostname: '2001:db8::1', port: '2222' }],
  ['ssh://[2001:db8::1]', { hostname: '2001:db8::1' }],
  ['alice@corp.example.com@web', { username: 'alice@corp.example.com', hostname: 'web' }],
  ['ssh://alice%40corp@web', { username: 'alice@corp', hostname: 'web' }],
  ['ssh -J ops@gate web', { hostname: 'web', proxyJump: 'ops@gate' }],
  ['ssh web mkdir -p logs', { hostname: 'web' }],
  ['web:70000', { hostname: 'web', port: '70000' }],
])('finds the parts of %j', (text, expected) => {
  expect(parseSshDestination(text)).toEqual(expected);
});

test.each(['', 'deploy@', 'ssh -p 2222', 'two words', 'https://web.example.com'])(
  'returns null for %j',
  text => {
    expect(parseSshDestination(text)).toBeNull();
  },
);
