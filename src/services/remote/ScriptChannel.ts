import type { ChannelExit, SshChannel } from '../../types/ssh';
import { decodeUtf8 } from '../../utils/bytes';
import { AppError } from '../../utils/errors/AppError';
import { MarkerParser } from './MarkerParser';
import type { Marker, MarkerName } from './MarkerParser';
import { PausableTimer } from './PausableTimer';
import type { ScriptConnection, StreamName } from './types';

export const DEFAULT_TIMEOUT_MS = 30_000;

/** Enough for the last message of a login shell or of sudo. */
const MAX_STARTUP_TEXT_LENGTH = 300;

/** The wrapper prints these on both streams. Each counts once it has arrived on both. */
const PAIRED_MARKER_NAMES: MarkerName[] = ['start', 'end'];

export interface ScriptChannelOptions {
  connection: ScriptConnection;
  /** Random text that identifies this channel's markers. */
  token: string;
  signal?: AbortSignal;
  /** Whether output continues to count after an end marker. */
  isPersistent?: boolean;
  onOutput?(streamName: StreamName, bytes: Uint8Array): void;
}

/** An exec channel whose output is split into startup noise, markers and the script's output. */
export class ScriptChannel {
  readonly connection: ScriptConnection;
  readonly token: string;
  readonly timer = new PausableTimer(() =>
    this.close(new AppError('commandTimedOut', 'the script ran longer than timeoutMs')),
  );
  /** Null until the server has closed the channel. */
  exit: ChannelExit | null = null;

  private readonly closeController = new AbortController();
  private readonly unreadMarkers: Marker[] = [];
  private readonly unpairedMarkerNames = new Set<MarkerName>();
  private sshChannel: SshChannel | null = null;
  private closeError: unknown = null;
  private startupText = '';
  private notifyReader = (): void => {};

  constructor(private readonly options: ScriptChannelOptions) {
    this.connection = options.connection;
    this.token = options.token;
  }

  /** Aborts when the channel closes, for any reason. */
  get closeSignal(): AbortSignal {
    return this.closeController.signal;
  }

  async open(command: string, { isLongLived }: { isLongLived: boolean }): Promise<void> {
    const { signal } = this.options;
    signal?.addEventListener('abort', this.cancel);
    if (signal?.aborted) {
      this.cancel();
    } else {
      this.startCommand(command, isLongLived).catch(error => this.close(error));
    }
    await this.waitUntil(() => this.sshChannel !== null);
  }

  write(text: string): void {
    if (!this.closeSignal.aborted) {
      this.sshChannel?.write(text);
    }
  }

  endInput(): void {
    if (!this.closeSignal.aborted) {
      this.sshChannel?.endInput();
    }
  }

  /** Resolves null if the server closes the channel first, and rejects with the error of `close`. */
  async readMarker(): Promise<Marker | null> {
    await this.waitUntil(() => this.unreadMarkers.length > 0 || this.exit !== null);
    return this.unreadMarkers.shift() ?? null;
  }

  /** Reads the marker that shows that a shell is running the wrapper. */
  async readFirstMarker(): Promise<Marker> {
    const marker = await this.readMarker();
    if (!marker) {
      throw new AppError('shellUnavailable', `no marker before exit code ${this.exit?.exitCode}`, {
        detail: this.takeStartupText(),
      });
    }
    return marker;
  }

  /** Returns and clears the end of the text that was printed before the script started. */
  takeStartupText(): string {
    const text = this.startupText.replace(/[\s\x00-\x1f]+/g, ' ').trim();
    this.startupText = '';
    return text;
  }

  /** Closes the channel, which ends a running script. Pending reads reject with `error`. */
  close(error: unknown = new AppError('cancelled', 'the script channel was closed')): void {
    this.timer.setTimeout(null);
    if (!this.closeSignal.aborted) {
      this.closeError = error;
      this.markClosed();
      this.sshChannel?.close();
    }
  }

  /** Throws the error of `close`, such as `connectionLost`, if it was called. */
  assertNotAborted(): void {
    if (this.closeError) {
      throw this.closeError;
    }
  }

  /** Rejects with the error of `close`, and never resolves. */
  rejectOnAbort(): Promise<never> {
    return new Promise((_, reject) => {
      this.closeSignal.addEventListener('abort', () => {
        if (this.closeError) {
          reject(this.closeError);
        }
      });
    });
  }

  private readonly cancel = (): void => this.close();

  private async startCommand(command: string, isLongLived: boolean): Promise<void> {
    const stdoutParser = this.createParser('stdout');
    const stderrParser = this.createParser('stderr');
    const sshChannel = await this.connection.openExec(
      command,
      {
        onStdout: bytes => stdoutParser.parseChunk(bytes),
        onStderr: bytes => stderrParser.parseChunk(bytes),
        onClose: exit => {
          stdoutParser.flushOutput();
          stderrParser.flushOutput();
          this.handleExit(exit);
        },
      },
      { isLongLived, signal: this.closeSignal },
    );
    if (this.closeError) {
      sshChannel.close();
    } else {
      this.sshChannel = sshChannel;
      this.notifyReader();
    }
  }

  private createParser(streamName: StreamName): MarkerParser {
    let isScriptOutput = false;
    return new MarkerParser(this.token, {
      onOutput: bytes => {
        if (!isScriptOutput) {
          this.startupText = (this.startupText + decodeUtf8(bytes)).slice(-MAX_STARTUP_TEXT_LENGTH);
        } else if (!this.closeSignal.aborted) {
          this.options.onOutput?.(streamName, bytes);
        }
      },
      onMarker: marker => {
        if (marker.name === 'start' || (marker.name === 'end' && !this.options.isPersistent)) {
          isScriptOutput = marker.name === 'start';
        }
        this.handleMarker(marker);
      },
    });
  }

  private handleMarker(marker: Marker): void {
    if (marker.name === 'sudoStart') {
      this.startupText = '';
    }
    const wasWaitingForPair = this.unpairedMarkerNames.delete(marker.name);
    if (PAIRED_MARKER_NAMES.includes(marker.name) && !wasWaitingForPair) {
      this.unpairedMarkerNames.add(marker.name);
    } else if (!this.closeSignal.aborted) {
      this.unreadMarkers.push(marker);
      this.notifyReader();
    }
  }

  private handleExit(exit: ChannelExit): void {
    if (exit.isConnectionLost) {
      this.close(new AppError('connectionLost', 'the connection closed during the script'));
    } else if (!this.closeSignal.aborted) {
      this.exit = exit;
      this.markClosed();
    }
  }

  private markClosed(): void {
    this.timer.setTimeout(null);
    this.options.signal?.removeEventListener('abort', this.cancel);
    this.closeController.abort();
    this.notifyReader();
  }

  private async waitUntil(condition: () => boolean): Promise<void> {
    while (!condition()) {
      this.assertNotAborted();
      await new Promise<void>(resolve => (this.notifyReader = resolve));
    }
  }
}
