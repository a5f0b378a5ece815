import { useMemo, type ComponentType, type ReactNode } from 'react';
import type { HistorySnapshot } from '../../../services/metrics/history/MetricHistory';
import type { MetricSchedule } from '../../../services/metrics/schedule';
import type { SamplerState } from '../../../services/metrics/ServerSampler';
import type { MetricKind } from '../../../services/metrics/types';
import { buildChartModels } from '../chart/chartModels';
import { ColumnGrid, getColumnWidth } from '../ColumnGrid';
import { METRIC_LABELS } from '../metricLabels';
import type { CardFrame } from './MetricCard';
import {
  CpuCard,
  DiskCard,
  MemoryCard,
  NetworkCard,
  type ResourceCardProps,
} from './resourceCards';

/** A narrower card cannot hold its subtitle, its badge and its values in one row. */
const MIN_WIDE_CARD_WIDTH = 430;

const CARDS: Record<MetricKind, ComponentType<ResourceCardProps>> = {
  cpu: CpuCard,
  mem: MemoryCard,
  disk: DiskCard,
  net: NetworkCard,
};

interface Props {
  metrics: readonly MetricKind[];
  history: HistorySnapshot;
  schedule: MetricSchedule;
  sampler: SamplerState;
  width: number;
}

/** Whether sampling runs without yielding `metric`. */
function isMetricMissing(metric: MetricKind, { status, reading }: SamplerState): boolean {
  if (status !== 'sampling' || !reading) {
    return false;
  }
  const { cpuPct, memory, fileSystems, network } = reading;
  const valuesByMetric = { cpu: cpuPct, mem: memory, disk: fileSystems[0] ?? null, net: network };
  return valuesByMetric[metric] === null;
}

function getPlaceholder(
  metric: MetricKind,
  schedule: MetricSchedule,
  sampler: SamplerState,
): CardFrame['placeholder'] {
  if (!schedule.metrics.includes(metric)) {
    return { message: 'Not captured. Turn it on under Edit schedule.' };
  }
  if (isMetricMissing(metric, sampler)) {
    return { message: 'Unavailable. The server isn’t reporting this.' };
  }
  const isLoading = sampler.status === 'starting' || sampler.status === 'sampling';
  return {
    message: isLoading ? 'Waiting for the first sample…' : 'No samples in this period.',
    isLoading,
  };
}

export function ChartGrid({ metrics, history, schedule, sampler, width }: Props): ReactNode {
  const charts = useMemo(() => buildChartModels(history), [history]);
  return (
    <ColumnGrid width={width}>
      {metrics.map(metric => {
        const ResourceCard = CARDS[metric];
        const frame = {
          title: METRIC_LABELS[metric],
          chart: charts[metric],
          isNarrow: getColumnWidth(width) < MIN_WIDE_CARD_WIDTH,
          isOutdated: isMetricMissing(metric, sampler),
          placeholder: getPlaceholder(metric, schedule, sampler),
        };
        return (
          <ResourceCard key={metric} frame={frame} history={history} reading={sampler.reading} />
        );
      })}
    </ColumnGrid>
  );
}
