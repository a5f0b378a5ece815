import { Buffer } from 'buffer';
import TcpSockets from 'react-native-tcp-socket';
import { Duplex } from 'readable-stream';
import type { TcpSocket } from '../types/socket';
import type { SshEndpoint } from '../types/ssh';

type NativeSocket = InstanceType<typeof TcpSockets.Socket>;

/** iOS reports only the text of `strerror` or `gai_strerror`, which is never localized. */
const ERROR_CODES_BY_MESSAGE: [RegExp, string][] = [
  [/nodename nor servname|name resolution|no address associated/i, 'ENOTFOUND'],
  [/connection refused/i, 'ECONNREFUSED'],
  [/connection reset/i, 'ECONNRESET'],
  [/timed out/i, 'ETIMEDOUT'],
  [/no route to host|host is down/i, 'EHOSTUNREACH'],
  [/network is (unreachable|down)/i, 'ENETUNREACH'],
];

function addErrorCode(error: Error): Error {
  const code = ERROR_CODES_BY_MESSAGE.find(([pattern]) => pattern.test(error.message))?.[1];
  return Object.assign(error, { code });
}

/**
 * The Node stream that ssh2 expects. It applies no backpressure in either direction, because SSH
 * channel windows already bound the data in flight.
 */
class TcpStream extends Duplex {
  private readonly pendingChunks: Uint8Array[] = [];
  private isSocketOpen = true;

  constructor(private readonly socket: NativeSocket) {
    super({ allowHalfOpen: false });
    // The library's Buffer class may be another copy than the one that ssh2 has extended.
    socket.on('data', data => {
      const { buffer, byteOffset, byteLength } = data as Uint8Array;
      this.push(Buffer.from(buffer, byteOffset, byteLength));
    });
    socket.on('error', error => {
      this.isSocketOpen = false;
      this.destroy(addErrorCode(error));
    });
    socket.on('close', () => {
      this.isSocketOpen = false;
      this.push(null);
    });
  }

  /** The socket pushes data without being asked. */
  _read(): void {}

  /** ssh2 writes each packet in several parts, and each native write is a TCP segment. */
  _write(chunk: Uint8Array, _encoding: string, onWritten: () => void): void {
    if (this.pendingChunks.length === 0) {
      queueMicrotask(() => this.flushChunks());
    }
    this.pendingChunks.push(chunk);
    onWritten();
  }

  _final(onFinished: () => void): void {
    this.flushChunks();
    if (this.isSocketOpen) {
      this.socket.end();
    }
    onFinished();
  }

  _destroy(error: Error | null, onDestroyed: (error: Error | null) => void): void {
    if (this.isSocketOpen) {
      this.isSocketOpen = false;
      this.socket.destroy();
    }
    onDestroyed(error);
  }

  private flushChunks(): void {
    const chunks = this.pendingChunks.splice(0);
    if (chunks.length > 0 && this.isSocketOpen) {
      this.socket.write(Buffer.concat(chunks));
    }
  }
}

/** The device's `SocketFactory`. */
export function openTcpSocket(endpoint: SshEndpoint, signal: AbortSignal): Promise<TcpSocket> {
  return new Promise((resolve, reject) => {
    const abortError = new Error(`connection to port ${endpoint.port} was aborted`);
    if (signal.aborted) {
      reject(abortError);
      return;
    }
    const socket = new TcpSockets.Socket();

    function abortConnection(): void {
      socket.destroy();
      reject(abortError);
    }

    signal.addEventListener('abort', abortConnection);
    socket.once('error', error => {
      signal.removeEventListener('abort', abortConnection);
      reject(addErrorCode(error));
    });
    socket.connect({ host: endpoint.hostname, port: endpoint.port }, () => {
      signal.removeEventListener('abort', abortConnection);
      // The native event can arrive after the abort.
      if (!socket.destroyed) {
        socket.setNoDelay(true);
        resolve(new TcpStream(socket));
      }
    });
  });
}
