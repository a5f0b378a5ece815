import { generateKeyPairSync } from 'node:crypto';
import { generateSecret, readRedactionCases } from '../../../test/support/labelledCases';
import { containsRedactionPlaceholder, redactSecrets } from './redaction';

const cases = readRedactionCases();
const harmlessTexts = cases.filter(({ secret }) => !secret).map(({ text }) => text);
const secretCases = cases
  .filter(({ secret }) => secret)
  .map(({ text: template, secret }) => {
    const value = generateSecret(secret, template);
    return { template, value, text: template.replace('{secret}', value) };
  });

const password = generateSecret({ alphabet: 'alnum', length: 24 }, 'password');

/** Returns the runs of eight characters of `secret` that `text` contains. */
function findFragments(text, secret) {
  return Array.from({ length: secret.length - 7 }, (_, index) =>
    secret.slice(index, index + 8),
  ).filter(fragment => text.includes(fragment));
}

function wrapText(text, columnCount) {
  return text
    .match(new RegExp(`.{1,${columnCount}}`, 'g'))
    .map(line => line.trimEnd())
    .join('\n');
}

describe('labelled cases', () => {
  test.each(secretCases)('redacts $template', ({ text, value }) => {
    expect(findFragments(redactSecrets(text).text, value)).toEqual([]);
  });

  test.each(harmlessTexts)('keeps %j', text => {
    expect(redactSecrets(text)).toEqual({ text, redactionCount: 0 });
  });

  test.each(secretCases)('changes nothing in a second pass over $template', ({ text }) => {
    const redactedText = redactSecrets(text).text;

    expect(redactSecrets(redactedText)).toEqual({ text: redactedText, redactionCount: 0 });
  });

  test('redacts all cases in one text with CRLF line endings', () => {
    const output = secretCases
      .map(({ text }) => text)
      .join('\n')
      .replace(/\r?\n/g, '\r\n');

    const { text } = redactSecrets(output);

    expect(secretCases.filter(({ value }) => findFragments(text, value).length > 0)).toEqual([]);
  });
});

describe('surrounding text', () => {
  test.each([
    'DB_PASSWORD={secret}\r\nDB_HOST=db\r\n',
    'before\nDB_PASSWORD={secret}\nafter',
    'DB_PASSWORD={secret}\nops@web:~$ ls',
    'requirepass {secret}\nmaxmemory-policy lru',
    '  password: {secret} # rotated',
    '{"token":"{secret}","next":1}',
    'login(user=ops, password={secret})',
    '\ufeffAPI_KEY = {secret}  ',
    'api_key: |\n  {secret}\nport: 80',
  ])('is kept in %j', template => {
    expect(redactSecrets(template.replace('{secret}', password)).text).toBe(
      template.replace('{secret}', '[REDACTED]'),
    );
  });

  test.each([
    'DB_PASSWORD=\nDB_HOST=db',
    '["DB_PASSWORD=", "PORT=80"]',
    "ops@web.example.com's password:\nPermission denied",
    'docker login --password-stdin registry.example.com',
    'psql --no-password shop',
  ])('is not taken for the missing value in %j', text => {
    expect(redactSecrets(text).text).toBe(text);
  });
});

test.each([
  ['DB_PASSWORD=sunshine', 'DB_PASSWORD=[REDACTED]'],
  ['DB_PASSWORD=a#b&c;d"e', 'DB_PASSWORD=[REDACTED]'],
  ['DB_PASSWORD=пароль', 'DB_PASSWORD=[REDACTED]'],
  ['PASS=sunshine1', 'PASS=[REDACTED]'],
  ['passphrase: three plain words', 'passphrase: [REDACTED]'],
  ['"password": "a \\" b"', '"password": "[REDACTED]"'],
  ['postgres://app:a@b@db/shop', 'postgres://app:[REDACTED]@db/shop'],
])('redacts the whole chosen password in %j', (text, expected) => {
  expect(redactSecrets(text).text).toBe(expected);
});

test('counts a secret once when several patterns match it', () => {
  expect(redactSecrets(`GITHUB_TOKEN=ghp_${password}\nDB_PASS=${password}`).redactionCount).toBe(2);
});

describe('private keys', () => {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
  const lines = privateKey.trim().split('\n');
  const body = lines.slice(1, -1).join('');

  test.each([
    ['cut at its end', privateKey.slice(0, 700)],
    ['cut at its start', privateKey.slice(700)],
    ['cut at both ends', lines.slice(3, 9).join('\n')],
    ['cut and indented', lines.slice(0, 9).join('\n    ')],
    ['cut and prefixed by a log', lines.slice(0, 9).join('\nJan  8 10:02:11 web app[7]: ')],
    ['cut inside a JSON string', JSON.stringify(privateKey).slice(0, 700)],
    ['cut and wrapped', wrapText(lines.slice(0, 9).join('\n'), 45)],
  ])('redacts a key that is %s', (_form, text) => {
    expect(findFragments(redactSecrets(text).text, body)).toEqual([]);
  });

  test('keeps a public key', () => {
    expect(redactSecrets(publicKey).text).toBe(publicKey);
  });

  test('keeps a wrapped authorized_keys line', () => {
    const text = wrapText(
      `ssh-rsa AAAAB3NzaC1yc2E${generateSecret({ alphabet: 'base64', length: 500 }, 'public')} ops@laptop`,
      80,
    );

    expect(redactSecrets(text).text).toBe(text);
  });

  test('keeps a list of container IDs', () => {
    const text = ['a', 'b', 'c']
      .map(seed => generateSecret({ alphabet: 'hex', length: 64 }, seed))
      .join('\n');

    expect(redactSecrets(text).text).toBe(text);
  });
});

test('keeps the data of a Kubernetes ConfigMap', () => {
  const text = 'apiVersion: v1\ndata:\n  region: eu-west-1\nkind: ConfigMap';

  expect(redactSecrets(text).text).toBe(text);
});

describe('hard-wrapped lines', () => {
  const token = generateSecret({ alphabet: 'alnum', length: 48 }, 'wrapped');
  const columnCounts = Array.from({ length: 90 }, (_, index) => 30 + index);

  test.each([
    'Jan  8 10:02:11 web app[7]: starting with DB_PASSWORD={secret} on port 80',
    'Jan  8 10:02:11 web app[7]: postgres://app:{secret}@db.example.com/shop',
    'Jan  8 10:02:11 web app[7]: clone failed with ghp_{secret}',
    'curl https://example.com -H "Authorization: Bearer {secret}"',
    'root  8121  0.0  0.1 /usr/local/bin/agent --token {secret} --verbose',
  ])('redacts %j at every width', template => {
    const line = template.replace('{secret}', token);

    const leakingColumnCounts = columnCounts.filter(
      columnCount =>
        findFragments(redactSecrets(wrapText(line, columnCount)).text, token).length > 0,
    );

    expect(leakingColumnCounts).toEqual([]);
  });
});

describe('containsRedactionPlaceholder', () => {
  test.each([
    'mysql -p[REDACTED]',
    'login <REDACTED_TOKEN>',
    'curl https://a:%5BREDACTED%5D@b',
    'echo \\[redacted\\]',
    'echo bob:REDACTED | chpasswd',
  ])('finds it in %j', command => {
    expect(containsRedactionPlaceholder(command)).toBe(true);
  });

  test('ignores the plain word', () => {
    expect(containsRedactionPlaceholder('grep redacted app.log')).toBe(false);
  });
});
