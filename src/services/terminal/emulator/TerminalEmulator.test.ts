import {
  buildNumberedLines,
  createTestTerminal,
  readVisibleText,
} from '../../../../test/support/terminalModel';
import { SCROLLBACK_LINE_COUNT } from './TerminalEmulator';

test('gives an emoji two columns', async () => {
  const { emulator } = await createTestTerminal('a🚀b');

  expect(emulator.buffer.getLine(0)?.getCell(3)?.getChars()).toBe('b');
});

test('joins a character that is split across chunks', async () => {
  const terminal = await createTestTerminal();

  await terminal.writeOutput(Uint8Array.of(0xe2, 0x94));
  await terminal.writeOutput(Uint8Array.of(0x80));

  expect(readVisibleText(terminal)).toBe('─');
});

test('keeps at most 10,000 lines of scrollback', async () => {
  const { emulator } = await createTestTerminal(buildNumberedLines(12_000));

  expect(emulator.buffer.baseY).toBe(SCROLLBACK_LINE_COUNT);
});

test('pauses the channel during a backlog and resumes it afterwards', async () => {
  const { onBackpressureChange } = await createTestTerminal('x'.repeat(100_000));

  expect(onBackpressureChange.mock.calls).toEqual([[true], [false]]);
});

test.each([
  ['foreground', '\x1b]10;?\x07', '\x1b]10;rgb:ffff/ffff/ffff\x1b\\'],
  ['background', '\x1b]11;?\x1b\\', '\x1b]11;rgb:0000/0000/0000\x1b\\'],
  ['ANSI colour', '\x1b]4;1;?\x07', '\x1b]4;1;rgb:1111/4040/2020\x1b\\'],
  ['cube colour', '\x1b]4;208;?\x07', '\x1b]4;208;rgb:ffff/8787/0000\x1b\\'],
  ['grey', '\x1b]4;255;?\x07', '\x1b]4;255;rgb:eeee/eeee/eeee\x1b\\'],
  ['cursor position', 'ab\x1b[6n', '\x1b[1;3R'],
])('answers a query for the %s', async (_name, query, expectedReply) => {
  const { sentData } = await createTestTerminal(query);

  expect(sentData).toEqual([expectedReply]);
});

test.each([
  ['clipboard', '\x1b]52;c;?\x07'],
  ['window title', '\x1b]2;title\x07\x1b[21t'],
  ['colour outside the palette', '\x1b]4;999;?\x07'],
])('sends nothing for a query for the %s', async (_name, query) => {
  const { sentData } = await createTestTerminal(query);

  expect(sentData).toEqual([]);
});

test('follows the cursor style that a program sets', async () => {
  const { emulator } = await createTestTerminal('\x1b[6 q');

  expect(emulator.extraModes.cursorStyle).toEqual({ shape: 'bar', isBlinking: false });
});

test('resets the modes of the previous shell', async () => {
  const { emulator: expected } = await createTestTerminal();
  const { emulator } = await createTestTerminal(
    '\x1b[?1049;1;1002;1004;1006;2004h\x1b[?25l\x1b[4 q',
  );

  await emulator.prepareForNewShell('New shell');

  expect(emulator.isAlternateScreen).toBe(false);
  expect(emulator.xterm.modes).toEqual(expected.xterm.modes);
  expect(emulator.extraModes).toEqual(expected.extraModes);
});

test('starts a new shell below the old output, even after a cut-off escape sequence', async () => {
  const terminal = await createTestTerminal('first\r\nsecond\x1b[H\x1b]0;cut off');

  await terminal.emulator.prepareForNewShell('New shell');

  expect(readVisibleText(terminal)).toBe('first\nsecond\n── New shell ──');
});

test.each(['b', 'L', 'M', 'S', 'T', 'I', 'Z'])('ignores CSI %s with a huge count', async final => {
  expect(readVisibleText(await createTestTerminal(`a\x1b[2000000000${final}b`))).toBe('ab');
});
