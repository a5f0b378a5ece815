import { buildKeyEvent } from '../../../../test/support/hardwareKeys';
import { encodeKey } from './keyEncoding';
import { TerminalKeyboard } from './TerminalKeyboard';

jest.useFakeTimers();

function createKeyboard() {
  const sentData: string[] = [];
  const keyboard = new TerminalKeyboard({
    sendKey: (key, modifiers) => sentData.push(encodeKey(key, modifiers, false)),
  });
  return { keyboard, sentData };
}

test.each([
  ['Ctrl+C', buildKeyEvent('c', { hasControl: true, characters: '\r' }), '\x03'],
  [
    'Ctrl+C on a Cyrillic layout',
    buildKeyEvent('c', { hasControl: true, baseCharacters: 'с' }),
    '\x03',
  ],
  ['Option+B as Meta', buildKeyEvent('b', { hasAlt: true, characters: '∫' }), '\x1bb'],
  [
    'Option+Shift+. as Meta',
    buildKeyEvent('.', { hasAlt: true, hasShift: true, characters: '˘' }),
    '\x1b>',
  ],
  ['Option+7 as a German pipe', buildKeyEvent('7', { hasAlt: true, characters: '|' }), '|'],
  ['Cmd+. as Esc', buildKeyEvent('.', { hasCommand: true }), '\x1b'],
  ['Cmd+Left as Home', buildKeyEvent('left', { hasCommand: true }), '\x1b[H'],
])('sends %s', (_name, event, expectedData) => {
  const { keyboard, sentData } = createKeyboard();

  keyboard.handleKeyDown(event);

  expect(sentData).toEqual([expectedData]);
});

test('returns a shortcut instead of sending it', () => {
  const { keyboard, sentData } = createKeyboard();

  expect(keyboard.handleKeyDown(buildKeyEvent('v', { hasCommand: true }))).toEqual({
    name: 'paste',
  });
  expect(sentData).toEqual([]);
});

test('repeats a hardware key until its release', () => {
  const { keyboard, sentData } = createKeyboard();

  keyboard.handleKeyDown(buildKeyEvent('up'));
  jest.advanceTimersByTime(500);
  keyboard.handleKeyUp(buildKeyEvent('up'));
  jest.advanceTimersByTime(500);

  expect(sentData).toHaveLength(4);
});

test('sends quotes and dashes as they were typed', () => {
  const { keyboard, sentData } = createKeyboard();
  const command = `grep --count 'a' "b"`;

  Array.from(command).forEach(character => keyboard.typeText(character));

  expect(sentData.join('')).toBe(command);
});

test('sends only the committed text of a composition', () => {
  const { keyboard, sentData } = createKeyboard();

  ['ㅎ', '하', '한', ''].forEach(text => keyboard.setMarkedText(text));
  keyboard.typeText('한');

  expect(sentData).toEqual(['한']);
});

test('does not execute a line break in dictated text', () => {
  const { keyboard, sentData } = createKeyboard();

  keyboard.typeText('first\nsecond');

  expect(sentData).toEqual(['first second']);
});

test.each([
  [1, ['\x01', 'a']],
  [2, ['\x01', '\x01']],
  [3, ['a', 'a']],
])('applies Ctrl after %i presses of its key', (pressCount, expectedData) => {
  const { keyboard, sentData } = createKeyboard();
  Array.from({ length: pressCount }, () => keyboard.cycleModifier('control'));

  keyboard.typeText('a');
  keyboard.typeText('a');

  expect(sentData).toEqual(expectedData);
});
