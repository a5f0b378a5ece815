import { useState } from 'react';
import { useHasOpenOverlay } from '../../hooks/useHasOpenOverlay';
import { useIsInBackground } from '../../hooks/useIsInBackground';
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
  const isInBackground = useIsInBackground();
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
