import nodeCrypto from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { Ssh2Transport, type Ssh2TransportOptions } from '../../src/services/ssh/Ssh2Transport';
import type { SocketFactory } from '../../src/types/socket';

export const openNodeSocket: SocketFactory = async ({ hostname, port }, signal) => {
  const socket = net.connect({ host: hostname, port, noDelay: true, signal });
  await once(socket, 'connect');
  return socket;
};

/** The production transport, over `node:net` and `node:crypto`. */
export function createNodeSshTransport(
  overrides: Partial<Ssh2TransportOptions> = {},
): Ssh2Transport {
  return new Ssh2Transport({ crypto: nodeCrypto, openSocket: openNodeSocket, ...overrides });
}
