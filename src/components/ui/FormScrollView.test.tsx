import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

/** Returns the offsets that the view scrolls to when it shrinks to a height of 300. */
function shrinkAroundField({ top, height = 44, scrollOffset = 0 }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 200, height),
  });
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({});
  ScrollView.prototype.scrollTo.mockClear();
  render(<FormScrollView testID="form" />);
  const form = screen.getByTestId('form');

  fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: scrollOffset } } });
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: 300 } } });

  return ScrollView.prototype.scrollTo.mock.calls.map(([{ y }]) => y);
}

test('scrolls a covered field into view, with a margin below it', () => {
  expect(shrinkAroundField({ top: 500 })).toEqual([284]);
});

test('does not scroll while the field is in view', () => {
  expect(shrinkAroundField({ top: 500, scrollOffset: 400 })).toEqual([]);
});

test('shows the top of a field that is taller than the view', () => {
  expect(shrinkAroundField({ top: 500, height: 400 })).toEqual([500]);
});
