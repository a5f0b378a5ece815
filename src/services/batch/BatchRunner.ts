import pLimit from 'p-limit';
import type {
  BatchItem,
  BatchPlan,
  BatchResult,
  BatchRun,
  BatchTarget,
} from '../../types/batchRun';
import type { OsFamily } from '../../types/server';
import { AppError } from '../../utils/errors/AppError';
import { describeError } from '../../utils/errors/describeError';
import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import type { ScriptConnection } from '../remote/types';
import type { SshServices } from '../ssh/createSshServices';
import type { BatchHistory } from './BatchHistory';
import {
  isUnfinished,
  ITEM_TIMEOUT_MS,
  listItems,
  mapResults,
  MAX_CONCURRENT_SERVERS,
} from './batchRuns';
import { LiveOutputs } from './LiveOutputs';
import { PrefetchingConnection } from './PrefetchingConnection';
import { runStep } from './runStep';

type RunnerServices = Pick<
  CoreServices & SshServices & RemoteServices,
  'platform' | 'servers' | 'connections' | 'remote'
>;

function describeFailure(error: unknown, signal: AbortSignal): Partial<BatchResult> {
  if (signal.aborted) {
    return { status: 'stopped' };
  }
  const code = error instanceof AppError ? error.code : 'unexpected';
  return { status: 'failed', error: { code, ...describeError(error) } };
}

/** Runs one batch at a time, whatever screen is open, and publishes its progress in the history. */
export class BatchRunner {
  readonly liveOutputs = new LiveOutputs();
  private activeRunController: AbortController | null = null;

  constructor(
    private readonly services: RunnerServices,
    private readonly history: BatchHistory,
    private readonly itemTimeoutMs: number = ITEM_TIMEOUT_MS,
  ) {}

  /** Resolves the ID of the run as soon as it has started. */
  async startRun(plan: BatchPlan): Promise<string> {
    if (this.activeRunController) {
      throw new AppError('batchAlreadyRunning', 'another batch run is active');
    }
    const controller = new AbortController();
    const run = this.createRun(plan);
    this.activeRunController = controller;
    try {
      await this.history.addRun(run);
    } catch (error) {
      this.activeRunController = null;
      throw error;
    }
    this.liveOutputs.clearOutputs();
    void this.executeRun(run, controller.signal);
    return run.id;
  }

  /** Ends the remote processes, closes open prompts and starts nothing more. */
  stopRun(): void {
    this.activeRunController?.abort();
  }

  /** Resolves the output of a result of any run, as far as it has arrived. */
  async readOutput(resultId: string): Promise<string> {
    return (
      this.liveOutputs.store.getState().outputsById[resultId] ?? this.history.loadOutput(resultId)
    );
  }

  private createRun({ steps, targets, skipsAfterFailure }: BatchPlan): BatchRun {
    const { crypto, clock } = this.services.platform;
    const createResult = (snippetId: string): BatchResult => ({
      id: crypto.randomUUID(),
      snippetId,
      status: 'pending',
      exitCode: null,
      startedAt: null,
      durationMs: null,
      error: null,
    });
    return {
      id: crypto.randomUUID(),
      startedAt: clock.getTime(),
      status: 'running',
      skipsAfterFailure,
      steps,
      targets: targets.map(({ snippetIds, ...target }) => ({
        ...target,
        results: snippetIds.map(createResult),
      })),
    };
  }

  private async executeRun(run: BatchRun, signal: AbortSignal): Promise<void> {
    const endBackgroundTask = this.services.platform.backgroundTask.beginTask('Batch run');
    await pLimit(MAX_CONCURRENT_SERVERS).map(run.targets, target =>
      this.runTarget(run, target, signal),
    );
    this.activeRunController = null;
    this.history.updateRun(run.id, currentRun => ({
      ...currentRun,
      status: signal.aborted ? 'stopped' : 'finished',
    }));
    run.targets
      .filter(({ serverId }) => !this.services.servers.findRecord(serverId))
      .forEach(({ serverId }) => this.history.removeServer(serverId));
    endBackgroundTask();
  }

  /** Never rejects: a failure becomes the status of the target's results. */
  private async runTarget(run: BatchRun, target: BatchTarget, signal: AbortSignal): Promise<void> {
    try {
      if (!signal.aborted) {
        this.assertSameHost(target);
        this.updateResults(run, [target.results[0]], { status: 'connecting' });
        const lease = await this.services.connections.acquireConnection(target.serverId, {
          canPrompt: true,
          signal,
        });
        await this.runItems(run, target, lease.connection, signal).finally(() => lease.release());
      }
      this.updateResults(run, target.results, { status: signal.aborted ? 'stopped' : 'skipped' });
    } catch (error) {
      this.updateResults(run, target.results, describeFailure(error, signal));
    }
  }

  /** An edit or a sync can change a server while it waits for its turn. */
  private assertSameHost({ serverId, hostname }: BatchTarget): void {
    const server = this.services.servers.findRecord(serverId);
    if (server && server.hostname !== hostname) {
      throw new AppError('serverRedirected', `the hostname of server ${serverId} changed`);
    }
  }

  private async runItems(
    run: BatchRun,
    target: BatchTarget,
    serverConnection: ScriptConnection,
    signal: AbortSignal,
  ): Promise<void> {
    const connection = new PrefetchingConnection(serverConnection);
    const osFamily = this.services.servers.findRecord(target.serverId)?.osFamily ?? 'linux';
    const items = listItems({ steps: run.steps, targets: [target] });
    for (let index = 0; index < items.length && !signal.aborted; index++) {
      const { status, error } = await this.runItem(run, items[index], connection, osFamily, signal);
      if (status !== 'ok' && (run.skipsAfterFailure || error?.code === 'connectionLost')) {
        break;
      }
      // Only a success shows that the account has a shell. A forced command would run for each channel.
      if (status === 'ok' && osFamily !== 'windows') {
        connection.prefetchShells(items.length - index - 1);
      }
    }
    connection.closeUnusedShells();
  }

  /** Resolves the outcome, and never rejects. */
  private async runItem(
    run: BatchRun,
    { step, result }: BatchItem,
    connection: ScriptConnection,
    osFamily: OsFamily,
    signal: AbortSignal,
  ): Promise<Partial<BatchResult>> {
    const { clock } = this.services.platform;
    const appendOutput = (text: string): void => this.liveOutputs.appendText(result.id, text);
    const startTime = clock.getMonotonicTime();
    this.updateResults(run, [result], { status: 'running', startedAt: clock.getTime() });
    let outcome: Partial<BatchResult>;
    try {
      const { exitCode } = await runStep(this.services.remote, connection, step, osFamily, {
        signal,
        timeoutMs: this.itemTimeoutMs,
        maxOutputBytes: 0,
        onStdout: appendOutput,
        onStderr: appendOutput,
      });
      outcome = { status: exitCode === 0 ? 'ok' : 'failed', exitCode };
    } catch (error) {
      outcome = describeFailure(error, signal);
    }
    this.history.saveOutput(run.id, result.id, this.liveOutputs.finishOutput(result.id));
    this.updateResults(run, [result], {
      ...outcome,
      durationMs: clock.getMonotonicTime() - startTime,
    });
    return outcome;
  }

  /** A result that has finished never changes again. */
  private updateResults(
    run: BatchRun,
    results: BatchResult[],
    changes: Partial<BatchResult>,
  ): void {
    const ids = new Set(results.map(result => result.id));
    this.history.updateRun(run.id, currentRun =>
      mapResults(currentRun, result =>
        ids.has(result.id) && isUnfinished(result) ? { ...result, ...changes } : result,
      ),
    );
  }
}
