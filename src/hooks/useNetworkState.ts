import { useCallback, useSyncExternalStore } from 'react';
import type { NetworkState } from '../types/device';
import { useServices } from './useServices';

export function useNetworkState(): NetworkState {
  const { network } = useServices().platform;
  const subscribe = useCallback((listener: () => void) => network.subscribe(listener), [network]);
  return useSyncExternalStore(subscribe, () => network.getState());
}
