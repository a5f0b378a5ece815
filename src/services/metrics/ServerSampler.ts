import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../types/device';
import { AppError, hasErrorCode } from '../../utils/errors/AppError';
import type { ScriptRunner } from '../remote/ScriptRunner';
import type { ScriptSession } from '../remote/ScriptSession';
import type { ConnectionLease } from '../ssh/ConnectionManager';
import { isTransientError } from '../ssh/retryPolicy';
import type { SampleTable } from './SampleTable';
import { createMetricReader } from './sampling/createMetricReader';
import type { MetricSchedule } from './schedule';
import { BYTES_PER_MB, type MetricReading } from './types';

/** Long enough for a meaningful CPU percentage, and short enough for the tab to fill at once. */
const BASELINE_DURATION_MS = 1000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export type SamplingPlan = Pick<MetricSchedule, 'intervalSec' | 'metrics'>;

export interface SamplerState {
  /** `retrying` recovers by itself. `failed` waits for `restartSampling`. */
  status: 'stopped' | 'starting' | 'sampling' | 'retrying' | 'failed';
  error: unknown;
  /** The latest reading since launch. */
  reading: MetricReading | null;
}

interface SamplerDependencies {
  clock: Clock;
  remote: Pick<ScriptRunner, 'openScriptSession'>;
  samples: Pick<SampleTable, 'saveSamples'>;
  acquireConnection(signal: AbortSignal): Promise<ConnectionLease>;
}

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelWait = (): void => {
      clearTimeout(timer);
      reject(new AppError('cancelled', 'signal aborted the delay'));
    };
    const timer = setTimeout(() => {
      signal.removeEventListener('abort', cancelWait);
      resolve();
    }, delayMs);
    signal.addEventListener('abort', cancelWait);
    if (signal.aborted) {
      cancelWait();
    }
  });
}

function canRetryAfter(error: unknown): boolean {
  return (
    isTransientError(error) ||
    hasErrorCode(error, 'commandTimedOut', 'commandInterrupted', 'sessionLimitReached')
  );
}

function isSamePlan(first: SamplingPlan | null, second: SamplingPlan | null): boolean {
  return (
    first?.intervalSec === second?.intervalSec && first?.metrics.join() === second?.metrics.join()
  );
}

/** Samples one server in one long-lived shell, for as long as it has a plan. */
export class ServerSampler {
  readonly store = createStore<SamplerState>(() => ({
    status: 'stopped',
    error: null,
    reading: null,
  }));

  private plan: SamplingPlan | null = null;
  private runController = new AbortController();

  constructor(
    private readonly serverId: string,
    private readonly dependencies: SamplerDependencies,
  ) {}

  /** Null stops sampling. No change of plan repeats a failed attempt, such as a rejected login. */
  setPlan(plan: SamplingPlan | null): void {
    const hasChanged = !isSamePlan(plan, this.plan);
    this.plan = plan;
    if (hasChanged && this.store.getState().status !== 'failed') {
      this.restartSampling();
    }
  }

  /** Clears any failure, and starts the plan again without delay. */
  restartSampling(): void {
    const previousController = this.runController;
    this.runController = new AbortController();
    this.store.setState({ status: this.plan ? 'starting' : 'stopped', error: null });
    if (this.plan) {
      void this.sampleWithRetries(this.plan, this.runController.signal);
    }
    // The new run takes its lease first, so that a changed plan needs no new login.
    previousController.abort();
  }

  private async sampleWithRetries(plan: SamplingPlan, signal: AbortSignal): Promise<void> {
    let retryDelayMs = 0;
    while (!signal.aborted) {
      try {
        if (retryDelayMs > 0) {
          await waitForDelay(retryDelayMs, signal);
        }
        await this.connectAndSample(plan, signal);
      } catch (error) {
        if (signal.aborted) {
          return;
        }
        if (!canRetryAfter(error)) {
          this.store.setState({ status: 'failed', error });
          return;
        }
        const isRepeatedFailure = this.store.getState().status === 'retrying';
        retryDelayMs = isRepeatedFailure
          ? Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS)
          : FIRST_RETRY_DELAY_MS;
        this.store.setState({ status: 'retrying', error });
      }
    }
  }

  private async connectAndSample(plan: SamplingPlan, signal: AbortSignal): Promise<void> {
    const lease = await this.dependencies.acquireConnection(signal);
    // A stop releases the lease at once, so that the next run cannot reuse an outdated login.
    signal.addEventListener('abort', lease.release);
    try {
      const session = await this.dependencies.remote.openScriptSession(lease.connection, signal);
      await this.sampleRepeatedly(session, plan, signal).finally(() => session.close());
    } finally {
      signal.removeEventListener('abort', lease.release);
      lease.release();
    }
  }

  private async sampleRepeatedly(
    session: ScriptSession,
    { intervalSec, metrics }: SamplingPlan,
    signal: AbortSignal,
  ): Promise<void> {
    const { clock } = this.dependencies;
    const reader = await createMetricReader(session, metrics, clock);
    await reader.readMetrics();
    let dueAt = clock.getMonotonicTime() + BASELINE_DURATION_MS;
    while (!signal.aborted) {
      await waitForDelay(dueAt - clock.getMonotonicTime(), signal);
      const reading = await reader.readMetrics();
      this.store.setState({ status: 'sampling', error: null, reading });
      await this.saveSample(reading, intervalSec);
      // Fixed due times keep latency from stretching the interval. Missed ones are skipped.
      do {
        dueAt += intervalSec * 1000;
      } while (dueAt <= clock.getMonotonicTime());
    }
  }

  private saveSample(
    { cpuPct, memory, fileSystems, network }: MetricReading,
    intervalSec: number,
  ): Promise<void> {
    const { samples, clock } = this.dependencies;
    return samples.saveSamples([
      {
        serverId: this.serverId,
        sampledAt: clock.getTime(),
        intervalSec,
        cpuPct,
        memUsedMb: memory && Math.round(memory.usedBytes / BYTES_PER_MB),
        memTotalMb: memory && Math.round(memory.totalBytes / BYTES_PER_MB),
        diskUsedPct: fileSystems[0]?.usedPct ?? null,
        netRxBps: network && network.rxBps,
        netTxBps: network && network.txBps,
      },
    ]);
  }
}
