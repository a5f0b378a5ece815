import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../hooks/useServices';

export function useBookmarkedPaths(serverId: string): string[] {
  const { bookmarks } = useServices();
  return useStore(
    bookmarks.collection.store,
    useShallow(() => bookmarks.listPaths(serverId)),
  );
}
