import { useCallback, useState, useSyncExternalStore } from 'react';
import { useHasOpenOverlay } from '../../hooks/useHasOpenOverlay';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useServices } from '../../hooks/useServices';

export interface TerminalFocus {
  isFocused: boolean;
  /** Keeps its identity. */
  setFocusRequested(isRequested: boolean): void;
  /** For the input view's own report. */
  handleFocusChange(isFocused: boolean): void;
}

/** The terminal gives up the keyboard while it is hidden or covered, and takes it back afterwards. */
export function useTerminalFocus(): TerminalFocus {
  const { lifecycle } = useServices().platform;
  const [isFocusRequested, setFocusRequested] = useState(true);
  const subscribeToLifecycle = useCallback(
    (listener: () => void) => lifecycle.subscribe(listener),
    [lifecycle],
  );
  const isInBackground = useSyncExternalStore(
    subscribeToLifecycle,
    () => lifecycle.getActivity() === 'background',
  );
  const isVisible = useIsVisible();
  const hasOpenOverlay = useHasOpenOverlay();
  const isFocused = isFocusRequested && isVisible && !hasOpenOverlay && !isInBackground;

  function handleFocusChange(hasFocus: boolean): void {
    if (hasFocus !== isFocused && lifecycle.getActivity() === 'active') {
      setFocusRequested(hasFocus);
    }
  }

  return { isFocused, setFocusRequested, handleFocusChange };
}
