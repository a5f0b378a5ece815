import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions, type KeyboardMetrics } from 'react-native';

/** `keyboard` is in the window's coordinates, so in Slide Over it extends past the window. */
export function isKeyboardDocked(
  keyboard: KeyboardMetrics,
  windowSize: { width: number; height: number },
): boolean {
  return (
    Math.ceil(keyboard.width) >= windowSize.width &&
    Math.ceil(keyboard.screenY + keyboard.height) >= windowSize.height
  );
}

/**
 * Returns the height of the window that a docked keyboard covers. `KeyboardAvoidingView` would also
 * avoid the iPad's floating keyboard, whose frame can start at the top of the window.
 */
export function useKeyboardOverlap(): number {
  const windowSize = useWindowDimensions();
  const [keyboard, setKeyboard] = useState<KeyboardMetrics | null>(null);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event => setKeyboard(event.endCoordinates)),
      // Stage Manager can move the window while the keyboard appears.
      Keyboard.addListener('keyboardDidShow', event =>
        setKeyboard(shownKeyboard => shownKeyboard && event.endCoordinates),
      ),
      Keyboard.addListener('keyboardWillHide', () => setKeyboard(null)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return keyboard && isKeyboardDocked(keyboard, windowSize)
    ? Math.max(0, windowSize.height - keyboard.screenY)
    : 0;
}
