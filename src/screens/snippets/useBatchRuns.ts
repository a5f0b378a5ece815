import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { BatchRun } from '../../types/batchRun';

interface BatchRunList {
  /** Newest first. Null while loading, and after `loadError`. */
  runs: BatchRun[] | null;
  loadError: unknown;
  loadRuns(): void;
}

export function useBatchRuns(): BatchRunList {
  const { batchHistory } = useServices();
  const [loadError, setLoadError] = useState<unknown>(null);
  const loadRuns = useCallback(() => {
    batchHistory.loadRuns().then(() => setLoadError(null), setLoadError);
  }, [batchHistory]);
  useEffect(loadRuns, [loadRuns]);
  return { runs: useStore(batchHistory.store, state => state.runs), loadError, loadRuns };
}

/** Renders again when a run starts or ends, and not for its progress. */
export function useActiveRunId(): string | undefined {
  return useStore(
    useServices().batchHistory.store,
    state => state.runs?.find(run => run.status === 'running')?.id,
  );
}
