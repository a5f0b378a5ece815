import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { batchRunSchema, type BatchRun } from '../../types/batchRun';
import { AppError } from '../../utils/errors/AppError';
import type { LocalCollection } from '../storage/LocalCollection';
import type { AppStorage } from '../storage/openStorage';
import { isUnfinished, mapResults } from './batchRuns';

export const MAX_KEPT_RUN_COUNT = 30;
/** A run's record changes twice for each result, and is encrypted as a whole. */
const PROGRESS_SAVE_DELAY_MS = 500;

const outputSchema = z.object({ id: z.string(), text: z.string() });

interface HistoryState {
  /** Newest first. Null until `loadRuns` has resolved. */
  runs: BatchRun[] | null;
  /** The last failure to write the latest run. The run itself goes on. */
  saveError: AppError | null;
}

/** A stored run that is still running was cut off by the app's termination. */
function markInterrupted(run: BatchRun): BatchRun {
  return run.status === 'running'
    ? mapResults({ ...run, status: 'interrupted' }, result =>
        isUnfinished(result) ? { ...result, status: 'interrupted' } : result,
      )
    : run;
}

/** The current and past runs, encrypted on this device. Outputs load one at a time. */
export class BatchHistory {
  readonly store = createStore<HistoryState>(() => ({ runs: null, saveError: null }));
  private readonly runRecords: LocalCollection<BatchRun>;
  private readonly outputRecords: LocalCollection<z.infer<typeof outputSchema>>;
  private progressTimer?: ReturnType<typeof setTimeout>;
  private isDisposed = false;

  constructor(storage: AppStorage) {
    this.runRecords = storage.openLocalCollection('batchRun', batchRunSchema);
    this.outputRecords = storage.openLocalCollection('batchOutput', outputSchema);
  }

  async loadRuns(): Promise<void> {
    if (this.store.getState().runs === null) {
      const { items } = await this.runRecords.listRecords();
      const storedRuns = items
        .map(markInterrupted)
        .sort((first, second) => second.startedAt - first.startedAt);
      this.store.setState(({ runs }) => ({ runs: runs ?? storedRuns }));
    }
  }

  findRun(runId: string): BatchRun | undefined {
    return this.listRuns().find(run => run.id === runId);
  }

  async loadOutput(resultId: string): Promise<string> {
    return (await this.outputRecords.findRecord(resultId))?.text ?? '';
  }

  /** Resolves when `run` is stored, so that nothing runs without a record of it. */
  async addRun(run: BatchRun): Promise<void> {
    await this.loadRuns();
    await this.deleteRuns(this.listRuns().slice(MAX_KEPT_RUN_COUNT - 1));
    await this.runRecords.saveRecord(run);
    this.store.setState({ runs: [run, ...this.listRuns()], saveError: null });
  }

  updateRun(runId: string, update: (run: BatchRun) => BatchRun): void {
    this.store.setState({
      runs: this.listRuns().map(run => (run.id === runId ? update(run) : run)),
    });
    if (this.findRun(runId)?.status !== 'running') {
      this.saveRun(runId);
    } else if (!this.isDisposed) {
      this.progressTimer ??= setTimeout(() => {
        this.progressTimer = undefined;
        this.listRuns()
          .filter(run => run.status === 'running')
          .forEach(run => this.saveRun(run.id));
      }, PROGRESS_SAVE_DELAY_MS);
    }
  }

  saveOutput(runId: string, resultId: string, text: string): void {
    if (text !== '') {
      this.writeInBackground(() => this.outputRecords.saveRecord({ id: resultId, text }, runId));
    }
  }

  async deleteRuns(runs: BatchRun[]): Promise<void> {
    for (const { id } of runs) {
      await this.outputRecords.deleteGroup(id);
      await this.runRecords.deleteRecord(id);
      this.store.setState({ runs: this.listRuns().filter(run => run.id !== id) });
    }
  }

  /** Removes the results and outputs of a deleted server from the runs that have ended. */
  removeServer(serverId: string): void {
    this.writeInBackground(async () => {
      await this.loadRuns();
      for (const run of this.listRuns().filter(({ status }) => status !== 'running')) {
        const removedTarget = run.targets.find(target => target.serverId === serverId);
        if (removedTarget && run.targets.length === 1) {
          await this.deleteRuns([run]);
        } else if (removedTarget) {
          await Promise.all(
            removedTarget.results.map(({ id }) => this.outputRecords.deleteRecord(id)),
          );
          this.updateRun(run.id, currentRun => ({
            ...currentRun,
            targets: currentRun.targets.filter(target => target.serverId !== serverId),
          }));
        }
      }
    });
  }

  /** Ends all writing, so that an erased database stays empty. */
  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.progressTimer);
  }

  private listRuns(): BatchRun[] {
    return this.store.getState().runs ?? [];
  }

  private saveRun(runId: string): void {
    const run = this.findRun(runId);
    if (run) {
      this.writeInBackground(() => this.runRecords.saveRecord(run));
    }
  }

  private writeInBackground(write: () => Promise<void>): void {
    if (!this.isDisposed) {
      write().catch(cause =>
        this.store.setState({
          saveError: new AppError('batchHistoryNotSaved', 'writing the batch history failed', {
            cause,
          }),
        }),
      );
    }
  }
}
