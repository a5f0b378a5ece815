import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { redactSecrets } from '../ai/redaction';
import { extractScript, restoreSecrets } from './generation';

function createSecretLine() {
  return `export PGPASSWORD=${randomBytes(12).toString('hex')}`;
}

test('takes the longest code block of a reply', () => {
  expect(extractScript('```bash\nuptime\ndf -h\n```\nRun it:\n```bash\n./a.sh\n```')).toBe(
    'uptime\ndf -h',
  );
});

test('finds no script in a reply without code', () => {
  expect(extractScript('Which folder do you mean?')).toBeNull();
});

test('puts a secret back into a line that the model only indented', () => {
  const line = createSecretLine();

  expect(restoreSecrets(`main() {\n  ${redactSecrets(line).text}\n}`, line)).toEqual({
    script: `main() {\n  ${line}\n}`,
    lostSecretCount: 0,
  });
});

test.each(['PGPASSWORD="[REDACTED]" pg_dump', 'export PGPASSWORD=changeme', 'pg_dump'])(
  'reports a secret that the revision %j loses',
  revision => {
    expect(restoreSecrets(revision, createSecretLine()).lostSecretCount).toBe(1);
  },
);

test('does not guess between two secrets with the same line', () => {
  const body = `${createSecretLine()}\n${createSecretLine()}`;
  const revision = redactSecrets(body).text;

  expect(restoreSecrets(revision, body)).toEqual({ script: revision, lostSecretCount: 2 });
});

test('never loses a private key silently', () => {
  const key = generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' });
  const body = `cat >key <<'END'\n${key}END`;
  const { script, lostSecretCount } = restoreSecrets(redactSecrets(body).text, body);

  expect(script === body || lostSecretCount > 0).toBe(true);
});

test('reports a placeholder that the model copied to a new line', () => {
  const line = createSecretLine();

  expect(
    restoreSecrets(`${redactSecrets(line).text}\nlogin '[REDACTED]'`, line).lostSecretCount,
  ).toBe(1);
});
