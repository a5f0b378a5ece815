import { formatBytes, formatDuration, formatTime } from '../../utils/format';
import type { SeriesSnapshot } from './history/DownsampledSeries';
import type { HistorySnapshot } from './history/MetricHistory';
import { formatLoadAverages, formatMegabytes, formatPercent, formatRate } from './metricFormat';
import type { MetricReading } from './types';

export const RECOMMENDATION_QUESTION =
  'What do you recommend for this server, given these metrics?';

/** Enough to tell a trend from a spike. */
const PERIOD_COUNT = 12;
const MAX_FILE_SYSTEM_COUNT = 20;

function listPeriodPeaks(
  { segments }: SeriesSnapshot,
  { startTime, endTime }: HistorySnapshot,
): (number | null)[] {
  const periodMs = (endTime - startTime) / PERIOD_COUNT;
  const points = segments.flat();
  return Array.from({ length: PERIOD_COUNT }, (_, index) => {
    const values = points
      .filter(({ time }) => Math.ceil((time - startTime) / periodMs) === index + 1)
      .map(point => point.value);
    return values.length > 0 ? Math.max(...values) : null;
  });
}

function describeReading({
  cpuCount,
  loadAverages,
  uptimeSec,
  swap,
  fileSystems,
}: MetricReading): string[] {
  const lines = [
    cpuCount !== null && `CPU cores: ${cpuCount}`,
    loadAverages && `Load averages (1, 5, 15 min): ${formatLoadAverages(loadAverages)}`,
    uptimeSec !== null && `Uptime: ${formatDuration(uptimeSec * 1000)}`,
    swap && `Swap used: ${formatBytes(swap.usedBytes)} of ${formatBytes(swap.totalBytes)}`,
    ...fileSystems
      .slice(0, MAX_FILE_SYSTEM_COUNT)
      .map(
        ({ mountPath, usedPct, totalBytes }) =>
          `File system ${mountPath}: ${formatPercent(usedPct)} of ${formatBytes(totalBytes)} used`,
      ),
  ];
  return lines.filter(line => typeof line === 'string');
}

/** Returns the text that "Get recommendations" sends. Its size does not depend on the range. */
export function buildMetricReport(history: HistorySnapshot, reading: MetricReading | null): string {
  const { startTime, endTime, series, memTotalMb } = history;

  function describeSeries(
    label: string,
    snapshot: SeriesSnapshot,
    formatValue: (value: number) => string,
  ): string[] {
    if (!snapshot.statistics) {
      return [`${label}: no samples`];
    }
    const { latest, average, minimum, maximum, sampleCount } = snapshot.statistics;
    const figures = [
      `latest ${formatValue(latest.value)} at ${formatTime(latest.time)}`,
      `average ${formatValue(average)}`,
      `minimum ${formatValue(minimum.value)}`,
      `maximum ${formatValue(maximum.value)} at ${formatTime(maximum.time)}`,
      `sample count ${sampleCount}`,
    ];
    const peaks = listPeriodPeaks(snapshot, history).map(peak =>
      peak === null ? 'none' : formatValue(peak),
    );
    return [`${label}: ${figures.join(', ')}`, `  Peaks: ${peaks.join(', ')}`];
  }

  return [
    `Metrics of the ${formatDuration(endTime - startTime)} before ${formatTime(endTime)}.`,
    `Peaks are the maximums of ${PERIOD_COUNT} equal periods, oldest first.`,
    ...describeSeries('CPU', series.cpuPct, formatPercent),
    ...describeSeries('Memory used', series.memUsedMb, formatMegabytes),
    ...(memTotalMb === null ? [] : [`Memory total: ${formatMegabytes(memTotalMb)}`]),
    ...describeSeries('Fullest file system', series.diskUsedPct, formatPercent),
    ...describeSeries('Network in', series.netRxBps, formatRate),
    ...describeSeries('Network out', series.netTxBps, formatRate),
    ...(reading ? describeReading(reading) : []),
  ].join('\n');
}
