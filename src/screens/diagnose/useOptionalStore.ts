import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** Like zustand's `useStore`, but returns undefined while there is no `store`. */
export function useOptionalStore<State, Value>(
  store: StoreApi<State> | undefined,
  selectValue: (state: State) => Value,
): Value | undefined {
  const subscribe = useCallback(
    (listener: () => void) => store?.subscribe(listener) ?? (() => {}),
    [store],
  );
  return useSyncExternalStore(subscribe, () => store && selectValue(store.getState()));
}
