import type { ClientChannel } from 'ssh2';
import type { Unsubscribe } from '../../../types/device';
import type { ChannelListener, SshChannel, TerminalSize } from '../../../types/ssh';
import { encodePath } from '../../../utils/pathEncoding';

/** Returns a view without Buffer's methods, whose `slice` does not copy. */
export function toUint8Array(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

/** Text keeps the original bytes of any file name in it that is not valid UTF-8. */
export function toBuffer(data: Uint8Array | string): Buffer {
  const bytes = typeof data === 'string' ? encodePath(data) : data;
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

export class Ssh2Channel implements SshChannel {
  private exitCode: number | null = null;
  private isClosed = false;
  private readonly unsubscribeFromConnection: Unsubscribe;

  constructor(
    private readonly stream: ClientChannel,
    private readonly listener: ChannelListener,
    subscribeToConnectionEnd: (listener: () => void) => Unsubscribe,
  ) {
    stream.on('data', (chunk: Buffer) => listener.onStdout(toUint8Array(chunk)));
    stream.stderr.on('data', (chunk: Buffer) => listener.onStderr(toUint8Array(chunk)));
    stream.on('exit', (exitCode: number | null) => {
      this.exitCode = exitCode;
    });
    stream.on('error', () => this.close());
    stream.on('close', () => this.reportClose(false));
    this.unsubscribeFromConnection = subscribeToConnectionEnd(() =>
      this.reportClose(this.exitCode === null),
    );
  }

  write(data: Uint8Array | string): void {
    if (!this.isClosed && this.stream.writable) {
      this.stream.write(toBuffer(data));
    }
  }

  endInput(): void {
    if (!this.isClosed) {
      this.stream.end();
    }
  }

  resize({ columnCount, rowCount }: TerminalSize): void {
    if (!this.isClosed) {
      this.stream.setWindow(rowCount, columnCount, 0, 0);
    }
  }

  pause(): void {
    if (!this.isClosed) {
      this.stream.pause();
      this.stream.stderr.pause();
    }
  }

  resume(): void {
    if (!this.isClosed) {
      this.stream.resume();
      this.stream.stderr.resume();
    }
  }

  /** Discards unread output. Does not wait for OpenSSH, which confirms only when the process exits. */
  close(): void {
    if (this.isClosed) {
      return;
    }
    this.stream.removeAllListeners('data');
    this.stream.stderr.removeAllListeners('data');
    this.resume();
    this.stream.close();
    queueMicrotask(() => this.reportClose(false));
  }

  private reportClose(isConnectionLost: boolean): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.unsubscribeFromConnection();
    for (const output of [this.stream, this.stream.stderr]) {
      while (output.readableLength > 0) {
        // Reading emits the buffered output as `data`.
        output.read();
      }
      output.removeAllListeners('data');
    }
    this.listener.onClose({ exitCode: this.exitCode, isConnectionLost });
  }
}
