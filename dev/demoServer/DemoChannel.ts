import { StringDecoder } from 'node:string_decoder';
import type { ChannelExit, ChannelListener, SshChannel, TerminalSize } from '../../src/types/ssh';
import type { DemoStreams } from './commands/types';

/** Both ends of a channel: the app uses it as an `SshChannel`, and the demo host uses the rest. */
export class DemoChannel implements SshChannel {
  size: TerminalSize = { columnCount: 80, rowCount: 24 };
  private readonly closeController = new AbortController();
  private readonly inputDecoder = new StringDecoder();
  private readonly unreadInputs: string[] = [];
  private readonly pausedDeliveries: (() => void)[] = [];
  private notifyReader = (): void => {};
  private isInputEnded = false;
  private isPaused = false;

  readonly streams: DemoStreams = {
    isTerminal: false,
    signal: this.closeController.signal,
    writeStdout: data => this.sendOutput('onStdout', data),
    writeStderr: data => this.sendOutput('onStderr', data),
  };

  constructor(private readonly listener: ChannelListener) {}

  write(data: Uint8Array | string): void {
    this.unreadInputs.push(this.inputDecoder.write(Buffer.from(data)));
    this.notifyReader();
  }

  endInput(): void {
    this.isInputEnded = true;
    this.notifyReader();
  }

  resize(size: TerminalSize): void {
    this.size = size;
  }

  pause(): void {
    this.isPaused = true;
  }

  resume(): void {
    this.isPaused = false;
    while (!this.isPaused && this.pausedDeliveries.length > 0) {
      this.pausedDeliveries.shift()?.();
    }
  }

  close(): void {
    this.sendExit({ exitCode: null, isConnectionLost: false });
    this.resume();
  }

  /** Resolves the text of the app's next `write`, or null at EOF. */
  async readInput(): Promise<string | null> {
    while (this.unreadInputs.length === 0 && !this.isInputEnded) {
      await new Promise<void>(resolve => (this.notifyReader = resolve));
    }
    return this.unreadInputs.shift() ?? null;
  }

  sendExit(exit: ChannelExit): void {
    if (!this.closeController.signal.aborted) {
      this.closeController.abort();
      this.endInput();
      // A real channel never reports its end from inside the call that closes it.
      void Promise.resolve().then(() => this.deliverEvent(() => this.listener.onClose(exit)));
    }
  }

  private sendOutput(event: 'onStdout' | 'onStderr', data: Uint8Array | string): void {
    if (data.length > 0 && !this.closeController.signal.aborted) {
      const bytes = new Uint8Array(Buffer.from(data));
      this.deliverEvent(() => this.listener[event](bytes));
    }
  }

  private deliverEvent(delivery: () => void): void {
    if (this.isPaused) {
      this.pausedDeliveries.push(delivery);
    } else {
      delivery();
    }
  }
}
