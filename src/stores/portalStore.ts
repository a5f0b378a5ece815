import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface PortalEntry {
  id: string;
  node: ReactNode;
  /** A hidden entry stays mounted, so that it keeps its state. */
  isVisible: boolean;
}

interface PortalState {
  /** In mount order. */
  entries: PortalEntry[];
  setEntry(entry: PortalEntry): void;
  removeEntry(id: string): void;
}

export type PortalStore = StoreApi<PortalState>;

export function createPortalStore(): PortalStore {
  return createStore<PortalState>(set => ({
    entries: [],
    setEntry: entry =>
      set(({ entries }) => ({
        entries: entries.some(({ id }) => id === entry.id)
          ? entries.map(existing => (existing.id === entry.id ? entry : existing))
          : [...entries, entry],
      })),
    removeEntry: id =>
      set(({ entries }) => ({ entries: entries.filter(entry => entry.id !== id) })),
  }));
}

export function findTopEntry({ entries }: PortalState): PortalEntry | undefined {
  return entries.findLast(entry => entry.isVisible);
}
