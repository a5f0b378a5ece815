import { useEffect, useReducer, useState } from 'react';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useServices } from '../../hooks/useServices';
import type { LocalRecordList } from '../../services/storage/LocalCollection';
import type { Conversation } from '../../types/ai';

interface LoadResult {
  /** Null until the first load ends. */
  list: LocalRecordList<Conversation> | null;
  error: unknown;
}

/** Loads a server's conversations, and again after each change while the component is visible. */
export function useSavedConversations(serverId: string): LoadResult & { reloadList(): void } {
  const { conversations } = useServices();
  const isVisible = useIsVisible();
  const [result, setResult] = useState<LoadResult>({ list: null, error: null });
  const [revision, reloadList] = useReducer((count: number) => count + 1, 0);

  useEffect(() => conversations.subscribeToChanges(reloadList), [conversations]);

  useEffect(() => {
    let isCurrent = true;
    if (isVisible) {
      conversations.listConversations(serverId).then(
        list => isCurrent && setResult({ list, error: null }),
        error => isCurrent && setResult({ list: null, error }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [conversations, isVisible, revision, serverId]);

  return { ...result, reloadList };
}
