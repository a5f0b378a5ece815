import { createStore } from 'zustand/vanilla';
import type { SampleTable } from './SampleTable';
import type { MetricSample } from './types';

const SPARKLINE_SAMPLE_COUNT = 30;

export interface MetricSummary {
  sampledAt: number;
  cpuPct: number | null;
  memUsedPct: number | null;
  diskUsedPct: number | null;
  /** Oldest first. */
  recentCpuPcts: number[];
}

interface SummariesState {
  summariesByServerId: Record<string, MetricSummary | undefined>;
}

/** `samples` is newest first. */
function buildSummary(samples: MetricSample[]): MetricSummary {
  const { sampledAt, cpuPct, memUsedMb, memTotalMb, diskUsedPct } = samples[0];
  return {
    sampledAt,
    cpuPct,
    memUsedPct: memUsedMb !== null && memTotalMb ? (100 * memUsedMb) / memTotalMb : null,
    diskUsedPct,
    recentCpuPcts: samples.flatMap(sample => sample.cpuPct ?? []).reverse(),
  };
}

/** The latest values of each server. Nothing is read at launch: a card asks for its own summary. */
export class MetricSummaries {
  readonly store = createStore<SummariesState>(() => ({ summariesByServerId: {} }));
  private readonly requestedServerIds = new Set<string>();

  constructor(private readonly samples: SampleTable) {}

  /** Loads the summary into `store`, and keeps it current from then on. */
  async requestSummary(serverId: string): Promise<void> {
    if (!this.requestedServerIds.has(serverId)) {
      this.requestedServerIds.add(serverId);
      await this.refreshSummary(serverId);
    }
  }

  async refreshSummary(serverId: string): Promise<void> {
    if (!this.requestedServerIds.has(serverId)) {
      return;
    }
    const samples = await this.samples.listLatestSamples(serverId, SPARKLINE_SAMPLE_COUNT);
    const summary = samples.length > 0 ? buildSummary(samples) : undefined;
    const { summariesByServerId } = this.store.getState();
    if (summary !== summariesByServerId[serverId]) {
      this.store.setState({ summariesByServerId: { ...summariesByServerId, [serverId]: summary } });
    }
  }
}
