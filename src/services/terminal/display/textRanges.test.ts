import { createTestTerminal } from '../../../../test/support/terminalModel';
import { readRangeText, readRecentOutput } from '../emulator/bufferText';
import { findContentRange, findOutputRange, findUrl, findWordRange } from './textRanges';

async function createBuffer(...lines: string[]) {
  return (await createTestTerminal(lines.join('\r\n'))).emulator.buffer;
}

test.each([
  ['a long word', 'x'.repeat(100)],
  ['a space at the wrap', `${'x'.repeat(39)} next`],
  ['a wide character at the wrap', `x${'服'.repeat(30)}`],
])('joins a wrapped line with %s', async (_name, line) => {
  const buffer = await createBuffer(line, 'end');

  expect(readRangeText(buffer, findContentRange(buffer))).toBe(`${line}\nend`);
});

test('cuts no wrapped line out of the recent output', async () => {
  const line = `TOKEN=${'a'.repeat(600)}`;

  expect(readRecentOutput(await createBuffer('old', line), 3)).toBe(line);
});

test.each([
  ['open "/var/log/app.log" failed', 10, '/var/log/app.log'],
  ['from 192.0.2.1:22, retrying', 7, '192.0.2.1:22'],
  ['服务器 🚀 ready', 11, 'ready'],
])('finds the word in %j at column %i', async (line, columnIndex, expectedWord) => {
  const buffer = await createBuffer(line);

  const range = findWordRange(buffer, { lineIndex: 0, columnIndex });

  expect(readRangeText(buffer, range!)).toBe(expectedWord);
});

test.each([
  ['see https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['doc (https://example.com/a)', 'https://example.com/a'],
  ['doc https://example.com/a_(b)', 'https://example.com/a_(b)'],
  [`get https://example.com/${'a'.repeat(80)}`, `https://example.com/${'a'.repeat(80)}`],
  ['run shortcuts://run?name=x', null],
])('finds the address in %j', async (line, expectedUrl) => {
  expect(findUrl(await createBuffer(line), { lineIndex: 0, columnIndex: 10 })).toBe(expectedUrl);
});

test.each(['deploy@web:~$ ', '[root@db log]# ', 'bash-5.2$ ', '❯ ', 'PS C:\\> '])(
  'finds the output between two prompts like %j',
  async prompt => {
    const buffer = await createBuffer('old', `${prompt}df`, '/dev/vda 36% /', '', 'total', prompt);

    expect(readRangeText(buffer, findOutputRange(buffer, 2)!)).toBe('/dev/vda 36% /\n\ntotal');
  },
);

test('finds one line where no prompt is near', async () => {
  const buffer = await createBuffer('first', 'second', 'third');

  expect(readRangeText(buffer, findOutputRange(buffer, 1)!)).toBe('second');
});
