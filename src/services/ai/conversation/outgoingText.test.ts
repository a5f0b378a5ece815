import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { MAX_OUTGOING_LENGTH, prepareOutgoingText, truncateMiddle } from './outgoingText';
import { buildSystemPrompt, DEFAULT_INSTRUCTIONS } from './systemPrompts';

const SECRET = randomBytes(18).toString('hex');

test('leaves text of the maximum length whole', () => {
  const text = 'ok\n'.repeat(MAX_OUTGOING_LENGTH / 3);

  expect(prepareOutgoingText(text)).toEqual({ text, redactionCount: 0, isTruncated: false });
});

test.each([5000, 500_000])('keeps the start and the end of %d lines', lineCount => {
  const { text } = prepareOutgoingText(`first\n${'line\n'.repeat(lineCount)}last`);

  expect(text).toHaveLength(MAX_OUTGOING_LENGTH);
  expect(text).toMatch(/^first\n[^[]+\[… middle omitted …\][^[]+last$/);
});

test('redacts a secret that escape sequences interrupt', () => {
  const { text } = prepareOutgoingText(`DB_\x1b[01;31mPASSWORD\x1b[m\x1b[K=${SECRET}\r\n`);

  expect(text).toBe('DB_PASSWORD=[REDACTED]\n');
});

test('redacts a private key that begins in the omitted part', () => {
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString();

  const { text } = prepareOutgoingText(`${'line\n'.repeat(50_000)}${key}${'line\n'.repeat(1000)}`);

  expect(text).not.toContain(key.split('\n').at(-4));
});

test('sends no part of a cut secret when redaction shortens the text', () => {
  const { text } = prepareOutgoingText(
    `API_TOKEN=${SECRET.repeat(6)}\n`.repeat(500) + 'ok\n'.repeat(30),
  );

  expect(text).not.toContain(SECRET);
});

test.each([100, 101, 102, 103])('does not split a surrogate pair at length %d', maxLength => {
  expect(() => encodeURIComponent(truncateMiddle('💾'.repeat(200), maxLength))).not.toThrow();
});

test.each(Object.entries(DEFAULT_INSTRUCTIONS))(
  'leaves the %s instructions unchanged',
  (_, instructions) => {
    const prompt = buildSystemPrompt(instructions, { osFamily: 'windows' });

    expect(prepareOutgoingText(prompt).text).toBe(prompt);
  },
);
