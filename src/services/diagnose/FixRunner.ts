import { createStore } from 'zustand/vanilla';
import { hasErrorCode } from '../../utils/errors/AppError';
import { convertToPlainText } from '../batch/outputText';
import { OutputBuffer } from '../remote/OutputBuffer';
import type { DiagnosedHost } from './DiagnosedHost';

/** One Text view lays this out without a visible delay. */
const MAX_OUTPUT_LENGTH = 16_000;
/** Limits how often a flood of output renders. */
const OUTPUT_UPDATE_INTERVAL_MS = 100;

export interface FixRun {
  /** What ran, after any edit. */
  command: string;
  status: 'running' | 'exited' | 'stopped' | 'failed';
  output: string;
  /** Set if `status` is `exited`. */
  exitCode?: number;
  /** Set if `status` is `failed`. */
  error?: unknown;
}

interface FixRunnerState {
  /** The last run of each fix, by the command that the model proposed. */
  runsByProposal: ReadonlyMap<string, FixRun>;
}

export function hasRunningFix({ runsByProposal }: FixRunnerState): boolean {
  return [...runsByProposal.values()].some(run => run.status === 'running');
}

/** Runs the fixes of one diagnosis, and keeps their output. */
export class FixRunner {
  readonly store = createStore<FixRunnerState>(() => ({ runsByProposal: new Map() }));
  private readonly controllersByProposal = new Map<string, AbortController>();

  constructor(private readonly host: Pick<DiagnosedHost, 'runFix'>) {}

  /** Never rejects: the outcome is in the store. There is no timeout, since an upgrade can take long. */
  async runFix(proposal: string, command: string): Promise<void> {
    if (this.controllersByProposal.has(proposal)) {
      return;
    }
    const controller = new AbortController();
    this.controllersByProposal.set(proposal, controller);
    const buffer = new OutputBuffer(MAX_OUTPUT_LENGTH);
    let updateTimer: ReturnType<typeof setTimeout> | undefined;

    const publishRun = (outcome: Omit<FixRun, 'command' | 'output'>): void => {
      clearTimeout(updateTimer);
      updateTimer = undefined;
      const run = { ...outcome, command, output: convertToPlainText(buffer.getText()) };
      this.store.setState(state => ({
        runsByProposal: new Map(state.runsByProposal).set(proposal, run),
      }));
    };
    const appendOutput = (text: string): void => {
      buffer.appendText(text);
      updateTimer ??= setTimeout(
        () => publishRun({ status: 'running' }),
        OUTPUT_UPDATE_INTERVAL_MS,
      );
    };

    publishRun({ status: 'running' });
    try {
      const { exitCode } = await this.host.runFix(command, {
        signal: controller.signal,
        timeoutMs: null,
        maxOutputBytes: 0,
        onStdout: appendOutput,
        onStderr: appendOutput,
      });
      publishRun({ status: 'exited', exitCode });
    } catch (error) {
      publishRun(
        hasErrorCode(error, 'cancelled') ? { status: 'stopped' } : { status: 'failed', error },
      );
    } finally {
      this.controllersByProposal.delete(proposal);
    }
  }

  stopFix(proposal: string): void {
    this.controllersByProposal.get(proposal)?.abort();
  }

  stopAllFixes(): void {
    this.controllersByProposal.forEach(controller => controller.abort());
  }

  clearRuns(): void {
    this.store.setState({ runsByProposal: new Map() });
  }
}
