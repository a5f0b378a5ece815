import { useEffect, useMemo, useState } from 'react';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useServices } from '../../hooks/useServices';
import { MetricHistory, type HistorySnapshot } from '../../services/metrics/history/MetricHistory';

/** The time axis moves this often when no sample arrives. */
const IDLE_REFRESH_DELAY_MS = 10_000;

interface HistoryState {
  history: HistorySnapshot | null;
  error: unknown;
}

/** Follows new samples while visible. The previous range stays until a new one has loaded. */
export function useMetricHistory(serverId: string, rangeMs: number): HistoryState {
  const { metricSamples, platform } = useServices();
  const isVisible = useIsVisible();
  const [state, setState] = useState<HistoryState>({ history: null, error: null });
  const source = useMemo(
    () => new MetricHistory(serverId, rangeMs, metricSamples, platform.clock),
    [metricSamples, platform, rangeMs, serverId],
  );

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function refreshHistory(): Promise<void> {
      clearTimeout(timer);
      timer = setTimeout(refreshHistory, IDLE_REFRESH_DELAY_MS);
      const nextState = await source.loadSnapshot().then(
        history => ({ history, error: null }),
        error => ({ history: null, error }),
      );
      if (!isCancelled) {
        setState(nextState);
      }
    }
    const unsubscribe = metricSamples.subscribeToChanges(changedId => {
      if (changedId === serverId) {
        void refreshHistory();
      }
    });
    void refreshHistory();
    return () => {
      isCancelled = true;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isVisible, metricSamples, serverId, source]);

  return state;
}
