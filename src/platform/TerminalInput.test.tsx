import '../../test/support/native/nativeModules';
import { render, screen } from '@testing-library/react-native';
import { TerminalInput } from './TerminalInput';

const C_KEY = 0x06;
const UP_ARROW_KEY = 0x52;
const LEFT_CONTROL_KEY = 0xe0;
const CONTROL_FLAG = 0x40000;

function renderInput() {
  const handlers = {
    onFocusChange: jest.fn(),
    onText: jest.fn(),
    onMarkedText: jest.fn(),
    onDeleteBackward: jest.fn(),
    onKeyDown: jest.fn(),
    onKeyUp: jest.fn(),
  };
  render(<TerminalInput isFocused {...handlers} />);
  return handlers;
}

function emitNativeEvent(name, ...parameters) {
  screen.root.props[name].f(...parameters);
}

test.each([
  ['onFocusChange', [false]],
  ['onText', ['한']],
  ['onMarkedText', ['하']],
  ['onDeleteBackward', []],
])('forwards %s', (name, parameters) => {
  const handlers = renderInput();

  emitNativeEvent(name, ...parameters);

  expect(handlers[name]).toHaveBeenCalledWith(...parameters);
});

test('reports Ctrl+C as the C key with Control', () => {
  const { onKeyDown } = renderInput();

  emitNativeEvent('onHardwareKey', true, C_KEY, CONTROL_FLAG, '\x03', 'c');

  expect(onKeyDown).toHaveBeenCalledWith({
    keyCode: C_KEY,
    characters: '\x03',
    baseCharacters: 'c',
    hasShift: false,
    hasControl: true,
    hasAlt: false,
    hasCommand: false,
  });
});

test.each([
  ['hasShift', 0x20000],
  ['hasAlt', 0x80000],
  ['hasCommand', 0x100000],
])('decodes %s', (modifier, flags) => {
  const { onKeyDown } = renderInput();

  emitNativeEvent('onHardwareKey', true, C_KEY, flags, 'c', 'c');

  expect(onKeyDown.mock.lastCall[0][modifier]).toBe(true);
});

test('reports a key release', () => {
  const { onKeyUp } = renderInput();

  emitNativeEvent('onHardwareKey', false, UP_ARROW_KEY, 0, '', '');

  expect(onKeyUp.mock.lastCall[0].keyCode).toBe(UP_ARROW_KEY);
});

test('does not report UIKit’s key names as text', () => {
  const { onKeyDown } = renderInput();

  emitNativeEvent('onHardwareKey', true, UP_ARROW_KEY, 0, 'UIKeyInputUpArrow', 'UIKeyInputUpArrow');

  expect(onKeyDown.mock.lastCall[0]).toMatchObject({ characters: '', baseCharacters: '' });
});

test('ignores a modifier key on its own', () => {
  const { onKeyDown } = renderInput();

  emitNativeEvent('onHardwareKey', true, LEFT_CONTROL_KEY, CONTROL_FLAG, '', '');

  expect(onKeyDown).not.toHaveBeenCalled();
});
