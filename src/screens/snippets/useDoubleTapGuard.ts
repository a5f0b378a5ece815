import { useEffect, useState } from 'react';

/** Slightly longer than the interval within which iOS recognizes a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns true until `isShown` has been true for a moment. A Run button that appears where the user
 * has just tapped must not receive the second half of a double tap.
 */
export function useDoubleTapGuard(isShown: boolean): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    if (!isShown) {
      return undefined;
    }
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_INTERVAL_MS);
    return () => {
      clearTimeout(timer);
      setIsGuarded(true);
    };
  }, [isShown]);
  return isGuarded;
}
