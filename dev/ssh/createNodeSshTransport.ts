import nodeCrypto from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { Ssh2Transport, type Ssh2TransportOptions } from '../../src/services/ssh/Ssh2Transport';
import type { SocketFactory } from '../../src/types/socket';

/** Sends the parts that ssh2 writes for a packet as one TCP segment, as the device's socket does. */
function coalesceWrites(socket: net.Socket): void {
  const writeChunk = socket.write.bind(socket);
  socket.write = (chunk: Uint8Array | string): boolean => {
    if (socket.writableCorked === 0) {
      socket.cork();
      queueMicrotask(() => socket.uncork());
    }
    return writeChunk(chunk);
  };
}

export const openNodeSocket: SocketFactory = async ({ hostname, port }, signal) => {
  const socket = net.connect({ host: hostname, port, noDelay: true, signal });
  await once(socket, 'connect');
  coalesceWrites(socket);
  return socket;
};

/** The production transport, over `node:net` and `node:crypto`. */
export function createNodeSshTransport(
  overrides: Partial<Ssh2TransportOptions> = {},
): Ssh2Transport {
  return new Ssh2Transport({ crypto: nodeCrypto, openSocket: openNodeSocket, ...overrides });
}
