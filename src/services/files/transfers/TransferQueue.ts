import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../../types/device';
import { hasErrorCode } from '../../../utils/errors/AppError';
import { ListenerSet } from '../../../utils/ListenerSet';
import { MAX_PARALLEL_REQUESTS } from '../concurrency';
import type { SftpSource } from '../sftpAccess';
import { Transfer } from './Transfer';
import {
  NameConflictError,
  type ConflictChoice,
  type TransferJob,
  type TransferState,
  type TransferStatus,
} from './types';

/** More would only share the same bandwidth, and each holds up to 16 MB. */
const MAX_LARGE_TRANSFERS = 2;
/** The store changes this often while transfers run, however many they are. */
const PUBLISH_INTERVAL_MS = 250;

interface QueueState {
  transfers: TransferState[];
  /** The transfer to ask about. It stays the same until it is answered, whatever else conflicts. */
  oldestConflict: TransferState | null;
}

/** The transfers of one server. They continue while no screen shows them. */
export class TransferQueue {
  readonly store = createStore<QueueState>(() => ({ transfers: [], oldestConflict: null }));

  private readonly completionListeners = new ListenerSet<TransferState>();
  readonly subscribeToCompletions = this.completionListeners.subscribe;

  private readonly transfersById = new Map<number, Transfer>();
  private readonly choicesByBatchId = new Map<number, ConflictChoice>();
  /** Cancelled jobs whose partial file can be removed only after a reconnect. */
  private readonly pendingCleanups = new Set<TransferJob>();
  private readonly runSmallTransfer = pLimit(MAX_PARALLEL_REQUESTS);
  private readonly runLargeTransfer = pLimit(MAX_LARGE_TRANSFERS);
  private publishTimer: ReturnType<typeof setTimeout> | undefined;
  private lastId = 0;

  constructor(
    private readonly source: SftpSource,
    private readonly clock: Clock,
  ) {}

  addBatch(jobs: readonly TransferJob[]): void {
    const batchId = ++this.lastId;
    for (const job of jobs) {
      const transfer = new Transfer(job, ++this.lastId, batchId);
      this.transfersById.set(transfer.state.id, transfer);
      this.enqueueTransfer(transfer);
    }
    this.publishState();
  }

  /** With `appliesToBatch`, the choice also settles the batch's other conflicts, now and later. */
  resolveConflict(id: number, choice: ConflictChoice, appliesToBatch: boolean = false): void {
    const transfer = this.transfersById.get(id);
    if (transfer?.state.status !== 'conflict') {
      return;
    }
    this.applyChoice(transfer, choice);
    if (appliesToBatch) {
      this.choicesByBatchId.set(transfer.state.batchId, choice);
      this.listTransfers('conflict').forEach(other => this.applyBatchChoice(other));
    }
    this.publishState();
  }

  retryTransfers(ids: readonly number[]): void {
    this.findTransfers(ids)
      .filter(transfer => transfer.state.status === 'failed')
      .forEach(transfer => this.enqueueTransfer(transfer));
    this.publishState();
  }

  /** Cancels the transfers that are unfinished, and removes their partial files. */
  removeTransfers(ids: readonly number[]): void {
    this.findTransfers(ids).forEach(transfer => this.removeTransfer(transfer));
    this.publishState();
  }

  removeAllTransfers(): void {
    this.removeTransfers([...this.transfersById.keys()]);
  }

  /** Call when the server has connected again. */
  resumeTransfers(): void {
    [...this.pendingCleanups].forEach(job => this.discardJob(job));
    this.listTransfers('paused').forEach(transfer => this.enqueueTransfer(transfer));
    this.publishState();
  }

  private enqueueTransfer(transfer: Transfer): void {
    transfer.setStatus('queued');
    const runLimited = transfer.job.isLarge ? this.runLargeTransfer : this.runSmallTransfer;
    runLimited(() => this.runTransfer(transfer));
  }

  private async runTransfer(transfer: Transfer): Promise<void> {
    const { signal } = transfer.abortController;
    if (signal.aborted) {
      return;
    }
    this.schedulePublish();
    if (!this.source.isConnected()) {
      transfer.setStatus('paused');
      return;
    }
    transfer.setStatus('running');
    try {
      const sftp = await this.source.getSftp();
      const result = await transfer.job.runAttempt({
        sftp,
        signal,
        conflictChoice: transfer.conflictChoice,
      });
      transfer.setStatus('completed', { result });
      this.completionListeners.emit(transfer.state);
    } catch (error) {
      if (!signal.aborted) {
        await this.handleFailure(transfer, error);
      }
    }
    if (signal.aborted) {
      await this.discardJob(transfer.job);
    } else {
      this.schedulePublish();
    }
  }

  private async handleFailure(transfer: Transfer, error: unknown): Promise<void> {
    if (error instanceof NameConflictError) {
      transfer.setStatus('conflict', { conflict: error.conflict });
      this.applyBatchChoice(transfer);
    } else if (!hasErrorCode(error, 'connectionLost')) {
      // The disk may be full, and then the partial file must not stay on it.
      await this.removePartialFile(transfer.job).catch(() => {});
      transfer.setStatus('failed', { error });
    } else if (!transfer.recordInterruption()) {
      transfer.setStatus('failed', { error });
    } else if (this.source.isConnected()) {
      this.enqueueTransfer(transfer);
    } else {
      transfer.setStatus('paused');
    }
  }

  private applyBatchChoice(transfer: Transfer): void {
    const { batchId, conflict } = transfer.state;
    const choice = this.choicesByBatchId.get(batchId);
    // Replacing through a symlink changes a file somewhere else, which the user must see first.
    const needsOwnAnswer =
      choice === 'replace' && (!conflict?.canReplace || conflict.linkTargetPath !== undefined);
    if (choice && !needsOwnAnswer) {
      this.applyChoice(transfer, choice);
    }
  }

  private applyChoice(transfer: Transfer, choice: ConflictChoice): void {
    transfer.conflictChoice = choice;
    if (choice === 'skip') {
      this.removeTransfer(transfer);
    } else {
      this.enqueueTransfer(transfer);
    }
  }

  private removeTransfer(transfer: Transfer): void {
    this.transfersById.delete(transfer.state.id);
    transfer.abortController.abort();
    // A running job is discarded by `runTransfer`, when it has stopped writing.
    if (transfer.state.status !== 'running') {
      this.discardJob(transfer.job);
    }
  }

  /** The transfer has left the list, so a failure has nowhere to show. */
  private async discardJob(job: TransferJob): Promise<void> {
    this.pendingCleanups.delete(job);
    await this.removePartialFile(job).catch(error => {
      if (hasErrorCode(error, 'connectionLost')) {
        this.pendingCleanups.add(job);
      }
    });
    await job.removeLocalTemporaryFiles().catch(() => {});
  }

  private async removePartialFile(job: TransferJob): Promise<void> {
    await job.removeRemoteTemporaryFiles?.(await this.source.getSftp());
  }

  private findTransfers(ids: readonly number[]): Transfer[] {
    return ids.flatMap(id => this.transfersById.get(id) ?? []);
  }

  private listTransfers(status: TransferStatus): Transfer[] {
    return [...this.transfersById.values()].filter(transfer => transfer.state.status === status);
  }

  private schedulePublish(): void {
    this.publishTimer ??= setTimeout(() => this.publishState(), PUBLISH_INTERVAL_MS);
  }

  private publishState(): void {
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    for (const transfer of this.listTransfers('running')) {
      transfer.sampleProgress(this.clock.getMonotonicTime());
      this.schedulePublish();
    }
    const transfers = [...this.transfersById.values()].map(transfer => transfer.state);
    const conflicts = transfers.filter(transfer => transfer.status === 'conflict');
    const previousId = this.store.getState().oldestConflict?.id;
    const oldestConflict = conflicts.find(({ id }) => id === previousId) ?? conflicts[0] ?? null;
    this.store.setState({ transfers, oldestConflict });
  }
}
