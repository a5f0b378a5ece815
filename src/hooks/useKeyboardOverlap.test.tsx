import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { useKeyboardOverlap } from './useKeyboardOverlap';

const { width: WINDOW_WIDTH, height: WINDOW_HEIGHT } = Dimensions.get('window');
const DOCKED_FRAME = { screenX: 0, screenY: WINDOW_HEIGHT - 300, width: WINDOW_WIDTH, height: 300 };

function emitKeyboardEvent(eventName: string, endCoordinates = DOCKED_FRAME) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

test.each([
  ['a docked keyboard', DOCKED_FRAME, 300],
  ['a floating keyboard', { screenX: 40, screenY: 200, width: 320, height: 260 }, 0],
  ['an empty frame', { screenX: 0, screenY: 0, width: 0, height: 0 }, 0],
  ['a keyboard that extends past the window', { ...DOCKED_FRAME, screenY: WINDOW_HEIGHT - 80 }, 80],
  ['a keyboard below the window', { ...DOCKED_FRAME, screenY: WINDOW_HEIGHT + 20 }, 0],
])('measures the overlap of %s', (_description, frame, expected) => {
  const { result } = renderHook(useKeyboardOverlap);

  emitKeyboardEvent('keyboardWillShow', frame);

  expect(result.current).toBe(expected);
});

test('reports no overlap once the keyboard starts to hide', () => {
  const { result } = renderHook(useKeyboardOverlap);
  emitKeyboardEvent('keyboardWillShow');

  emitKeyboardEvent('keyboardWillHide');

  expect(result.current).toBe(0);
});

test('ignores a keyboardDidShow that arrives after keyboardWillHide', () => {
  const { result } = renderHook(useKeyboardOverlap);
  emitKeyboardEvent('keyboardWillShow');
  emitKeyboardEvent('keyboardWillHide');

  emitKeyboardEvent('keyboardDidShow');

  expect(result.current).toBe(0);
});
