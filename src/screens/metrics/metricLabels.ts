import type { MetricKind } from '../../services/metrics/types';

export const METRIC_LABELS: Record<MetricKind, string> = {
  cpu: 'CPU',
  mem: 'Memory',
  disk: 'Disk',
  net: 'Network',
};

/** Returns "Disk" or "CPU, memory and network". */
export function formatMetricList(metrics: readonly MetricKind[]): string {
  const labels = metrics.map((metric, index) =>
    index === 0 ? METRIC_LABELS[metric] : METRIC_LABELS[metric].toLowerCase(),
  );
  return labels.join(', ').replace(/, (\w+)$/, ' and $1');
}
