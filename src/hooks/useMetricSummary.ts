export interface MetricSummary {
  sampledAt: number;
  cpuPct: number | null;
  memUsedPct: number | null;
  diskUsedPct: number | null;
  /** Oldest first. */
  recentCpuPcts: number[];
}

export function useMetricSummary(_serverId: string): MetricSummary | null {
  return null;
}
