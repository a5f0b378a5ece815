import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { MetricSummary } from '../services/metrics/MetricSummaries';
import { useServices } from './useServices';

export type { MetricSummary };

/** Returns null until the summary has loaded, and for a server with no sample in the last 24 h. */
export function useMetricSummary(serverId: string): MetricSummary | null {
  const { metricSummaries } = useServices();

  useEffect(() => {
    void metricSummaries.requestSummary(serverId);
  }, [metricSummaries, serverId]);

  return useStore(metricSummaries.store, state => state.summariesByServerId[serverId] ?? null);
}
