import { once } from 'node:events';
import net from 'node:net';

interface TcpProxyOptions {
  targetPort: number;
  /** Each direction is delayed by half of this. Bandwidth is not limited. */
  roundTripMs?: number;
}

/** Starts a loopback proxy that simulates latency and network failures. */
export async function startTcpProxy({ targetPort, roundTripMs = 0 }: TcpProxyOptions) {
  const sockets = new Set<net.Socket>();
  const stalledSockets = new WeakSet<net.Socket>();
  let remainingByteCount = Infinity;
  let forwardedByteCount = 0;
  let connectionCount = 0;
  let isRejecting = false;

  function dropConnections() {
    sockets.forEach(socket => socket.destroy());
  }

  function runAfterDelay(action: () => void) {
    if (roundTripMs === 0) {
      action();
    } else {
      setTimeout(action, roundTripMs / 2);
    }
  }

  function forwardChunk(chunk: Buffer, destination: net.Socket) {
    if (!destination.writable || stalledSockets.has(destination)) {
      return;
    }
    const allowedChunk = chunk.subarray(0, Math.min(chunk.length, remainingByteCount));
    destination.write(allowedChunk);
    forwardedByteCount += allowedChunk.length;
    remainingByteCount -= allowedChunk.length;
    if (remainingByteCount === 0) {
      remainingByteCount = Infinity;
      dropConnections();
    }
  }

  function forwardSocket(source: net.Socket, destination: net.Socket) {
    sockets.add(source);
    source.on('data', chunk => runAfterDelay(() => forwardChunk(chunk, destination)));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      runAfterDelay(() => destination.end());
    });
  }

  const server = net.createServer({ noDelay: true }, clientSocket => {
    connectionCount += 1;
    if (isRejecting) {
      clientSocket.destroy();
      return;
    }
    const targetSocket = net.connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    forwardSocket(clientSocket, targetSocket);
    forwardSocket(targetSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as net.AddressInfo).port,
    /** Closes the open connections. New ones are accepted. */
    dropConnections,
    /** Drops the connections once, after `byteCount` more bytes in both directions together. */
    dropAfterBytes(byteCount: number) {
      remainingByteCount = byteCount;
    },
    /** Discards the traffic of the open connections without closing them. New ones work. */
    stallConnections() {
      sockets.forEach(socket => stalledSockets.add(socket));
    },
    /** While true, each new connection is closed at once. */
    setRejecting(shouldReject: boolean) {
      isRejecting = shouldReject;
    },
    /** Counts every connection since the start, rejected ones included. */
    getConnectionCount: () => connectionCount,
    getOpenConnectionCount: () => Math.ceil(sockets.size / 2),
    getForwardedByteCount: () => forwardedByteCount,
    async stop() {
      dropConnections();
      await new Promise(resolve => server.close(resolve));
    },
  };
}

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;
