import type { ConflictChoice, TransferJob, TransferState, TransferStatus } from './types';

/** Long enough to even out bursts, and short enough to follow a change of network. */
const SPEED_WINDOW_MS = 3000;
/** A transfer that itself breaks the connection must not repeat forever. */
const MAX_INTERRUPTIONS_WITHOUT_PROGRESS = 5;

/** A job with its state in the queue. `state` is replaced on each change, so unchanged rows do not render. */
export class Transfer {
  readonly abortController = new AbortController();
  state: TransferState;
  conflictChoice: ConflictChoice | null = null;

  private samples: { time: number; transferredBytes: number }[] = [];
  private interruptionCount = 0;
  private bytesAtLastInterruption = 0;

  constructor(
    readonly job: TransferJob,
    id: number,
    batchId: number,
  ) {
    this.state = {
      ...job.description,
      ...job.getProgress(),
      id,
      batchId,
      status: 'queued',
      bytesPerSecond: null,
      conflict: null,
      error: null,
      result: null,
    };
  }

  setStatus(
    status: TransferStatus,
    details: Partial<Pick<TransferState, 'conflict' | 'error' | 'result'>> = {},
  ): void {
    this.samples = [];
    this.state = {
      ...this.state,
      ...this.job.getProgress(),
      status,
      bytesPerSecond: null,
      conflict: null,
      error: null,
      ...details,
    };
  }

  sampleProgress(time: number): void {
    const progress = this.job.getProgress();
    this.samples = this.samples.filter(
      sample =>
        time - sample.time <= SPEED_WINDOW_MS &&
        sample.transferredBytes <= progress.transferredBytes,
    );
    this.samples.push({ time, transferredBytes: progress.transferredBytes });
    const [oldest] = this.samples;
    const byteCount = progress.transferredBytes - oldest.transferredBytes;
    const bytesPerSecond =
      byteCount > 0 && time > oldest.time ? (1000 * byteCount) / (time - oldest.time) : null;
    this.state = { ...this.state, ...progress, bytesPerSecond };
  }

  /** Records a lost connection, and returns whether the transfer may resume by itself. */
  recordInterruption(): boolean {
    const { transferredBytes } = this.job.getProgress();
    this.interruptionCount =
      transferredBytes > this.bytesAtLastInterruption ? 0 : this.interruptionCount + 1;
    this.bytesAtLastInterruption = transferredBytes;
    return this.interruptionCount < MAX_INTERRUPTIONS_WITHOUT_PROGRESS;
  }
}
