import { useStore } from 'zustand';
import { findTopEntry } from '../stores/portalStore';
import { useUiStores } from './useUiStores';

/** True while a sheet, alert or menu covers the screens. */
export function useHasOpenOverlay(): boolean {
  return useStore(useUiStores().overlays, state => findTopEntry(state) !== undefined);
}
