import pLimit from 'p-limit';
import type { Clock } from '../../../types/device';
import type { SampleTable } from '../SampleTable';
import { MAX_INTERVAL_SEC } from '../schedule';
import type { MetricSample } from '../types';
import { DownsampledSeries, type SeriesSnapshot } from './DownsampledSeries';

const SERIES_NAMES = ['cpuPct', 'memUsedMb', 'diskUsedPct', 'netRxBps', 'netTxBps'] as const;
export type SeriesName = (typeof SERIES_NAMES)[number];

/** A full day loads in pages, so that touches are handled in between. */
const PAGE_SIZE = 2000;
/** A late sample is no gap, but a missed one is. */
const GAP_INTERVAL_FACTOR = 1.5;
const GAP_TOLERANCE_MS = 2000;

export interface HistorySnapshot {
  startTime: number;
  endTime: number;
  series: Record<SeriesName, SeriesSnapshot>;
  /** The last known total. */
  memTotalMb: number | null;
}

function mapSeriesNames<Value>(
  createValue: (name: SeriesName) => Value,
): Record<SeriesName, Value> {
  const entries = SERIES_NAMES.map(name => [name, createValue(name)]);
  return Object.fromEntries(entries);
}

/** The last `rangeMs` of one server's samples, downsampled for its charts. */
export class MetricHistory {
  private readonly readQueue = pLimit(1);
  private seriesByName: Record<SeriesName, DownsampledSeries>;
  private latestSample: MetricSample | null = null;
  private memTotalMb: number | null = null;

  constructor(
    private readonly serverId: string,
    private readonly rangeMs: number,
    private readonly samples: Pick<SampleTable, 'listSamplesAfter'>,
    private readonly clock: Clock,
  ) {
    this.seriesByName = this.createEmptySeries();
  }

  /** Reads only the samples that were stored since the previous call. */
  loadSnapshot(): Promise<HistorySnapshot> {
    return this.readQueue(async () => {
      const wasClockSetBack = this.clock.getTime() < (this.latestSample?.sampledAt ?? 0);
      if (wasClockSetBack) {
        this.seriesByName = this.createEmptySeries();
        this.latestSample = null;
      }
      await this.readNewSamples();
      const endTime = this.clock.getTime();
      return {
        startTime: endTime - this.rangeMs,
        endTime,
        series: mapSeriesNames(name => this.seriesByName[name].takeSnapshot(endTime)),
        memTotalMb: this.memTotalMb,
      };
    });
  }

  private createEmptySeries(): Record<SeriesName, DownsampledSeries> {
    return mapSeriesNames(() => new DownsampledSeries(this.rangeMs));
  }

  private async readNewSamples(): Promise<void> {
    // The sample before the range starts the line at the left edge.
    const earliestTime = this.clock.getTime() - this.rangeMs - MAX_INTERVAL_SEC * 1000;
    let page: MetricSample[];
    do {
      const afterTime = Math.max(earliestTime, this.latestSample?.sampledAt ?? 0);
      page = await this.samples.listSamplesAfter(this.serverId, afterTime, PAGE_SIZE);
      page.forEach(sample => this.appendSample(sample));
    } while (page.length === PAGE_SIZE);
  }

  private appendSample(sample: MetricSample): void {
    const { intervalSec } = this.latestSample ?? sample;
    const maxDistanceMs = GAP_INTERVAL_FACTOR * intervalSec * 1000 + GAP_TOLERANCE_MS;
    for (const name of SERIES_NAMES) {
      const value = sample[name];
      if (value !== null) {
        this.seriesByName[name].appendPoint({ time: sample.sampledAt, value }, maxDistanceMs);
      }
    }
    this.memTotalMb = sample.memTotalMb ?? this.memTotalMb;
    this.latestSample = sample;
  }
}
