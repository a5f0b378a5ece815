import { useEffect, useReducer } from 'react';
import { useIsVisible } from './useIsVisible';
import { useServices } from './useServices';

/** Returns the time, and renders again every `intervalMs` while the component is visible. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices().platform;
  const isVisible = useIsVisible();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isVisible]);

  return clock.getTime();
}
