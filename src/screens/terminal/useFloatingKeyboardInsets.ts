import { useEffect, useState, type RefObject } from 'react';
import {
  Dimensions,
  Keyboard,
  type KeyboardMetrics,
  type LayoutRectangle,
  type View,
} from 'react-native';
import { isKeyboardDocked } from '../../hooks/useKeyboardOverlap';

/** The shortcut bar of a hardware keyboard is lower than this, and is ignored. */
const MIN_KEYBOARD_HEIGHT = 120;

interface Insets {
  paddingTop: number;
  paddingBottom: number;
}

const NO_INSETS: Insets = { paddingTop: 0, paddingBottom: 0 };

/**
 * Returns the padding that confines `view` to its larger part above or below a floating keyboard. A
 * docked keyboard needs none, since the whole window shrinks above it.
 */
export function calculateKeyboardInsets(
  view: LayoutRectangle,
  keyboard: KeyboardMetrics,
  windowSize: { width: number; height: number },
): Insets {
  const keyboardBottom = keyboard.screenY + keyboard.height;
  const isDocked = isKeyboardDocked(keyboard, windowSize);
  const heightAbove = keyboard.screenY - view.y;
  const heightBelow = view.y + view.height - keyboardBottom;
  const overlapsView =
    keyboard.screenX < view.x + view.width &&
    keyboard.screenX + keyboard.width > view.x &&
    Math.max(heightAbove, heightBelow) < view.height;
  if (isDocked || !overlapsView || keyboard.height < MIN_KEYBOARD_HEIGHT) {
    return NO_INSETS;
  }
  return heightAbove >= heightBelow
    ? { paddingTop: 0, paddingBottom: view.height - heightAbove }
    : { paddingTop: view.height - heightBelow, paddingBottom: 0 };
}

/** Keeps every row, and so the cursor, clear of the iPad's floating keyboard. */
export function useFloatingKeyboardInsets(
  viewRef: RefObject<View | null>,
  isFocused: boolean,
): Insets {
  const [insets, setInsets] = useState(NO_INSETS);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidChangeFrame', ({ endCoordinates }) =>
      viewRef.current?.measureInWindow((x, y, width, height) =>
        setInsets(
          calculateKeyboardInsets(
            { x, y, width, height },
            endCoordinates,
            Dimensions.get('window'),
          ),
        ),
      ),
    );
    return () => subscription.remove();
  }, [viewRef]);

  return isFocused ? insets : NO_INSETS;
}
