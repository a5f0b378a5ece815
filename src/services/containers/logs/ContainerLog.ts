import { createStore } from 'zustand/vanilla';
import { hasErrorCode } from '../../../utils/errors/AppError';
import { createCommandError, formatShellWord } from '../runtimeCommands';
import type { RunRuntime } from '../types';
import { LogBuffer } from './LogBuffer';
import type { LogLine } from './logLine';

export const LOG_TAIL_LINE_COUNT = 500;
/** Five updates a second look live. */
const PUBLISH_INTERVAL_MS = 200;
/** More new lines an interval cannot be read as they pass, and rendering them would delay touches. */
const FAST_LOG_LINE_COUNT = 10;
/** A fast log is published once a second. */
const FAST_LOG_INTERVAL_COUNT = 5;
/** Holds the last line of a failed command, which is the runtime's error. */
const OUTPUT_END_LENGTH = 1000;

export interface ContainerLogState {
  /** Null until the first lines have loaded. */
  lines: LogLine[] | null;
  error: unknown;
}

function getLastLineId(lines: LogLine[] | null): number {
  return lines?.at(-1)?.id ?? 0;
}

/** The log of one container. */
export class ContainerLog {
  readonly store = createStore<ContainerLogState>(() => ({
    lines: null,
    error: null,
  }));
  private readonly buffer = new LogBuffer();
  private controller: AbortController | null = null;
  private publishTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly runRuntime: RunRuntime,
    private readonly containerId: string,
  ) {}

  /**
   * Adds the lines that are new, and follows until the container stops, the connection drops or
   * `stopFollowing` is called. Does nothing while it follows, and never rejects.
   */
  async startFollowing(): Promise<void> {
    if (this.controller) {
      return;
    }
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.store.setState({ error: null });
    try {
      // Only a command that ends can tell an empty log from a slow one.
      if (this.store.getState().lines === null) {
        await this.readLog(false, signal);
      }
      await this.readLog(true, signal);
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled', 'connectionLost')) {
        this.store.setState({ error });
      }
    }
    if (!signal.aborted) {
      this.stopFollowing();
    }
  }

  /** Ends the remote process, and keeps the lines. */
  stopFollowing(): void {
    this.controller?.abort();
    this.controller = null;
    if (this.publishTimer !== undefined) {
      this.publishLines();
    }
  }

  private async readLog(shouldFollow: boolean, signal: AbortSignal): Promise<void> {
    const options = `--tail ${LOG_TAIL_LINE_COUNT} --timestamps${shouldFollow ? ' --follow' : ''}`;
    const argumentText = `logs ${options} -- ${formatShellWord(this.containerId)} 2>&1`;
    let outputEnd = '';
    this.buffer.startStream();
    const { exitCode } = await this.runRuntime(argumentText, {
      signal,
      timeoutMs: shouldFollow ? null : undefined,
      maxOutputBytes: 0,
      onStdout: text => {
        outputEnd = (outputEnd + text).slice(-OUTPUT_END_LENGTH);
        this.buffer.appendText(text);
        if (this.publishTimer === undefined) {
          this.schedulePublishing(1);
        }
      },
    });
    this.buffer.endStream();
    this.publishLines();
    if (exitCode !== 0) {
      throw createCommandError(exitCode, outputEnd.trim().split('\n').at(-1) ?? '');
    }
  }

  private schedulePublishing(intervalNumber: number): void {
    this.publishTimer = setTimeout(() => {
      const newLineCount =
        getLastLineId(this.buffer.readLines()) - getLastLineId(this.store.getState().lines);
      if (newLineCount > FAST_LOG_LINE_COUNT && intervalNumber < FAST_LOG_INTERVAL_COUNT) {
        this.schedulePublishing(intervalNumber + 1);
      } else {
        this.publishLines();
      }
    }, PUBLISH_INTERVAL_MS);
  }

  private publishLines(): void {
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    this.store.setState({ lines: this.buffer.readLines() });
  }
}
