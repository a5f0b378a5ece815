import { scaleLinear } from 'd3-scale';
import type { HistorySnapshot } from '../../../services/metrics/history/MetricHistory';
import {
  formatMegabytes,
  formatPercent,
  formatRate,
  getUnitBytes,
} from '../../../services/metrics/metricFormat';
import type { MetricKind } from '../../../services/metrics/types';
import { getUsageTone, USAGE_WARNING_PERCENT } from '../../../theme/colors';
import { formatCount, formatDuration, formatTime } from '../../../utils/format';
import type { ChartModel } from './types';

const TICK_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
/** Keeps the traffic of sampling itself, on an idle server, from looking like a heavy load. */
const MIN_NETWORK_AXIS_BPS = 8 * 1024;

export const NETWORK_TONES = { in: 'info', out: 'warning' } as const;

/** The kernel reports slightly less than the installed memory, so 7.8 GB gets an 8 GB axis. */
function listMemoryTicks(totalMb: number): number[] {
  const stepMb = 2 ** Math.floor(Math.log2(totalMb)) / 4;
  return TICK_FRACTIONS.map(fraction => fraction * Math.ceil(totalMb / stepMb) * stepMb);
}

/** The ticks are round numbers in the unit that their labels use. */
function listRateTicks(maxBps: number): number[] {
  const unitBytes = getUnitBytes(maxBps);
  const [, step] = scaleLinear()
    .domain([0, maxBps / unitBytes])
    .ticks(3.5);
  const stepBytes = step * unitBytes;
  return Array.from({ length: Math.ceil(maxBps / stepBytes) + 1 }, (_, index) => index * stepBytes);
}

export function buildChartModels({
  startTime,
  endTime,
  series,
  memTotalMb,
}: HistorySnapshot): Record<MetricKind, ChartModel> {
  const { cpuPct, memUsedMb, diskUsedPct, netRxBps, netTxBps } = series;
  const [maxMemoryMb, maxRxBps, maxTxBps] = [memUsedMb, netRxBps, netTxBps].map(
    ({ statistics }) => statistics?.maximum.value ?? 0,
  );
  const range = { startTime, endTime };
  return {
    cpu: {
      ...range,
      lines: [{ series: cpuPct, tone: 'primary' }],
      valueTicks: [0, 25, 50, 75, 100],
      formatValue: formatPercent,
    },
    mem: {
      ...range,
      lines: [{ series: memUsedMb, tone: 'violet' }],
      valueTicks: listMemoryTicks(Math.max(memTotalMb ?? 0, maxMemoryMb, 1)),
      formatValue: formatMegabytes,
    },
    disk: {
      ...range,
      lines: [
        { series: diskUsedPct, tone: getUsageTone(diskUsedPct.statistics?.latest.value ?? 0) },
      ],
      valueTicks: [0, 20, 40, 60, 80, 100],
      warningValue: USAGE_WARNING_PERCENT,
      formatValue: formatPercent,
    },
    net: {
      ...range,
      lines: [
        { series: netRxBps, tone: NETWORK_TONES.in, label: 'In' },
        { series: netTxBps, tone: NETWORK_TONES.out, label: 'Out', isDashed: true },
      ],
      valueTicks: listRateTicks(Math.max(maxRxBps, maxTxBps, MIN_NETWORK_AXIS_BPS)),
      formatValue: formatRate,
    },
  };
}

/** Returns what VoiceOver reads in place of the chart. */
export function describeChart(
  title: string,
  { startTime, endTime, lines, formatValue }: ChartModel,
): string {
  const sentences = lines.flatMap(({ label, series: { statistics } }) => {
    if (!statistics) {
      return [];
    }
    const { latest, average, maximum, sampleCount } = statistics;
    const figures = [
      formatCount(sampleCount, 'sample'),
      `latest ${formatValue(latest.value)}`,
      `average ${formatValue(average)}`,
      `peak ${formatValue(maximum.value)} at ${formatTime(maximum.time)}`,
    ];
    return `${label ? `${label}: ` : ''}${figures.join(', ')}.`;
  });
  return [`${title} chart, last ${formatDuration(endTime - startTime)}.`, ...sentences].join(' ');
}
