import { createTestTerminal } from '../../../../test/support/terminalModel';
import { NO_MODIFIERS } from './keyEncoding';

const CELL = { columnIndex: 4, rowIndex: 2 };
const BRACKETED_PASTE = '\x1b[?2004h';
const ALTERNATE_SCREEN = '\x1b[?1049h';
const SGR_MOUSE = '\x1b[?1000;1006h';

test.each([
  [{ text: 'c' }, { hasControl: true }, '\x03'],
  [{ text: '[' }, { hasControl: true }, '\x1b'],
  [{ text: ' ' }, { hasControl: true }, '\x00'],
  [{ text: '|' }, { hasControl: true }, '\x1c'],
  [{ text: '~' }, { hasControl: true }, '\x1e'],
  [{ text: '/' }, { hasControl: true }, '\x1f'],
  [{ text: 'b' }, { hasAlt: true }, '\x1bb'],
  [{ name: 'enter' }, {}, '\r'],
  [{ name: 'backspace' }, {}, '\x7f'],
  [{ name: 'tab' }, { hasShift: true }, '\x1b[Z'],
  [{ name: 'tab' }, { hasShift: true, hasAlt: true }, '\x1b\x1b[Z'],
  [{ name: 'up' }, {}, '\x1b[A'],
  [{ name: 'left' }, { hasControl: true }, '\x1b[1;5D'],
  [{ name: 'home' }, {}, '\x1b[H'],
  [{ name: 'pageDown' }, {}, '\x1b[6~'],
  [{ name: 'f1' }, {}, '\x1bOP'],
  [{ name: 'f12' }, { hasShift: true }, '\x1b[24;2~'],
] as const)('encodes %j with %j', async (key, modifiers, expectedData) => {
  const { input, sentData } = await createTestTerminal();

  input.sendKey(key, { ...NO_MODIFIERS, ...modifiers });

  expect(sentData).toEqual([expectedData]);
});

test('follows the application cursor keys mode', async () => {
  const { input, sentData } = await createTestTerminal('\x1b[?1h');

  input.sendKey({ name: 'up' });

  expect(sentData).toEqual(['\x1bOA']);
});

test('pastes a file with CRLF and a byte order mark like a clean one', async () => {
  const { input, sentData } = await createTestTerminal();

  input.sendPaste('\ufeffa\r\nb\nc');

  expect(sentData).toEqual(['a\rb\rc']);
});

test('lets no pasted text end a bracketed paste early', async () => {
  const { input, sentData } = await createTestTerminal(BRACKETED_PASTE);

  input.sendPaste('a\x1b[201~\x03b');

  expect(sentData).toEqual(['\x1b[200~a[201~b\x1b[201~']);
});

test('refuses a paste above a million characters', async () => {
  const { input } = await createTestTerminal();

  expect(() => input.sendPaste('x'.repeat(1_000_001))).toThrow('at most 1000000');
});

test.each([
  ['one line', '', 'ls', false],
  ['a final line break', '', 'ls\n', true],
  ['bracketed paste', BRACKETED_PASTE, 'a\nb', false],
  ['bracketed paste on the alternate screen', ALTERNATE_SCREEN + BRACKETED_PASTE, 'a\nb', true],
])('knows whether a paste can execute with %s', async (_name, modes, text, expected) => {
  const { input } = await createTestTerminal(modes);

  expect(input.canPasteExecute(text)).toBe(expected);
});

test.each([
  ['no tracking', '', []],
  ['SGR tracking', SGR_MOUSE, ['\x1b[<0;5;3M', '\x1b[<0;5;3m']],
  ['X10 tracking', '\x1b[?9h', [Uint8Array.of(0x1b, 0x5b, 0x4d, 32, 37, 35)]],
])('encodes a click with %s', async (_name, modes, expectedData) => {
  const { input, sentData } = await createTestTerminal(modes);

  input.sendClick(CELL);

  expect(sentData).toEqual(expectedData);
});

test.each([
  ['the scrollback', '', []],
  ['a pager', ALTERNATE_SCREEN, ['\x1b[A', '\x1b[A']],
  ['a program that tracks the mouse', SGR_MOUSE, ['\x1b[<64;5;3M', '\x1b[<64;5;3M']],
])('encodes a drag in %s', async (_name, modes, expectedData) => {
  const { input, sentData } = await createTestTerminal(modes);

  [-0.75, -0.75, -0.75].forEach(lineCount => input.scrollBy(lineCount, CELL));

  expect(sentData).toEqual(expectedData);
});
