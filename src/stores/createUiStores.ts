import { createStore, type StoreApi } from 'zustand/vanilla';
import { Dialogs } from './Dialogs';
import { createPortalStore, type PortalStore } from './portalStore';

interface ShellState {
  isDrawerOpen: boolean;
  /** While above 0, the navigation pane shrinks to the rail. */
  dockedSheetCount: number;
}

export interface UiStores {
  dialogs: Dialogs;
  overlays: PortalStore;
  shell: StoreApi<ShellState>;
}

export function createUiStores(): UiStores {
  return {
    dialogs: new Dialogs(),
    overlays: createPortalStore(),
    shell: createStore<ShellState>(() => ({ isDrawerOpen: false, dockedSheetCount: 0 })),
  };
}
