import { generateKeyPairSync } from 'node:crypto';
import { redactSecrets } from '../../ai/redaction';
import { compareTimestamps, formatLogText, parseLogLine } from './logLine';

const TIMESTAMP = '2027-01-08T16:53:12.235472863Z';

test.each([
  ['\x1b[31mred\x1b[0m', 'red'],
  ['\x1b]0;title\x07text', 'text'],
  ['from a terminal\r', 'from a terminal'],
  ['10%\r50%\r100%', '100%'],
  ['a\x00\u202eb', 'ab'],
])('shows %j as plain text', (rawText, expectedText) => {
  expect(parseLogLine(`${TIMESTAMP} ${rawText}`, null).text).toBe(expectedText);
});

test.each([
  ['ERROR no connection', 'error'],
  ['2027/01/08 16:53:12 [warn] 29#29: slow upstream', 'warning'],
  ['{"level":"info","msg":"ready"}', 'info'],
  ['ts=1 level=debug msg=flushed', 'debug'],
  ['finished without an error', null],
])('finds the level of %j', (text, expectedLevel) => {
  expect(parseLogLine(`${TIMESTAMP} ${text}`, null).level).toBe(expectedLevel);
});

test('gives a stack frame the level of its error', () => {
  expect(parseLogLine(`${TIMESTAMP}   at acquire (pool.js:88)`, 'error').level).toBe('error');
});

test('orders timestamps across a change of UTC offset', () => {
  const order = compareTimestamps('2027-10-31T02:10:00.0+01:00', '2027-10-31T02:50:00.0+02:00');

  expect(order).toBeGreaterThan(0);
});

test('keeps the newest whole lines that fit', () => {
  const lines = ['one', 'two'].map((text, id) => ({ id, timestamp: TIMESTAMP, text, level: null }));

  expect(formatLogText(lines, 40)).toBe('2027-01-08T16:53:12.235Z two');
});

test('timestamps do not hide a private key from redaction', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const keyTexts = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString().split('\n');
  const lines = keyTexts.map((text, id) => ({ id, timestamp: TIMESTAMP, text, level: null }));

  expect(redactSecrets(formatLogText(lines)).text).not.toContain(keyTexts[2]);
});
