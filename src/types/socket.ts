import type { SshEndpoint } from './ssh';

/** A connected TCP socket: a `Duplex` of `node:stream` or of `readable-stream`. */
export interface TcpSocket extends NodeJS.ReadWriteStream {
  /** Closes the socket at once, and emits `close`. */
  destroy(): void;
}

/**
 * Resolves a socket with Nagle's algorithm off. Rejects with an error whose `code` is Node's for
 * the cause, if that is known: `ENOTFOUND`, `ECONNREFUSED`, `ETIMEDOUT`, `EHOSTUNREACH` or
 * `ENETUNREACH`. The caller owns the timeout: `signal` aborts only while the socket is connecting.
 */
export type SocketFactory = (endpoint: SshEndpoint, signal: AbortSignal) => Promise<TcpSocket>;
