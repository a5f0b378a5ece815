import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Timers still run in the background while an open connection delays the app's suspension. */
export function useIsInBackground(): boolean {
  const { lifecycle } = useServices().platform;
  const subscribe = useCallback(
    (listener: () => void) => lifecycle.subscribe(listener),
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => lifecycle.getActivity() === 'background');
}
