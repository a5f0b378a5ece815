import { newWebSocketRpcSession, RpcTarget } from 'capnweb';
import crypto from 'node:crypto';
import { WebSocket as NodeWebSocket } from 'ws';
import { createSshKeyCodec } from '../../src/services/keys/sshKeyCodec';
import type { SshConnection, SshTransport } from '../../src/types/ssh';
import type { HostServices, PreviewHost } from '../bridge/hostServices';
import { exportValue } from '../bridge/marshalling';
import { isDemoHost } from '../demoServer/demoHosts';
import { FakeSshTransport } from '../demoServer/FakeSshTransport';
import { createNodeSshTransport } from '../ssh/createNodeSshTransport';
import { MemorySyncStore } from '../standIns/MemorySyncStore';

// capnweb reads the global WebSocket, which Node 20 lacks.
Object.assign(globalThis, { WebSocket: NodeWebSocket });

function getOrCreate<Value>(
  values: Map<string, Value>,
  key: string,
  createValue: () => Value,
): Value {
  const value = values.get(key) ?? createValue();
  values.set(key, value);
  return value;
}

/** Sends demo hosts to `demoTransport`, and closes every connection when `socket` closes. */
function createPageTransport(demoTransport: SshTransport, socket: NodeWebSocket): SshTransport {
  const realTransport = createNodeSshTransport();
  const selectTransport = (hostname: string): SshTransport =>
    isDemoHost(hostname) ? demoTransport : realTransport;
  const connections = new Map<string, SshConnection>();
  socket.on('close', () => connections.forEach(connection => connection.close()));

  return {
    checkReachability: endpoint => selectTransport(endpoint.hostname).checkReachability(endpoint),
    connect: async options => {
      // A jump connection comes back from the page as a proxy, and is found again by its ID.
      const jumpId = (options.jumpConnection as { id?: string } | undefined)?.id;
      const jumpConnection = jumpId ? connections.get(jumpId) : undefined;
      const connection = await selectTransport(options.hostname).connect({
        ...options,
        jumpConnection,
      });
      const id = crypto.randomUUID();
      connections.set(id, connection);
      const proxy: SshConnection & { id: string } = {
        id,
        openShell: (...args) => connection.openShell(...args),
        openExec: (...args) => connection.openExec(...args),
        openSftp: (...args) => connection.openSftp(...args),
        measureLatency: () => connection.measureLatency(),
        close: () => connection.close(),
      };
      return proxy;
    },
  };
}

class PageHost extends RpcTarget implements PreviewHost {
  constructor(
    private readonly bridge: BridgeServer,
    private readonly socket: NodeWebSocket,
  ) {
    super();
  }

  openServices(deviceId: string, iCloudAccountId: string): unknown {
    const { demoTransports, syncStores } = this.bridge;
    const demoTransport = getOrCreate(demoTransports, deviceId, () => new FakeSshTransport());
    const services: HostServices = {
      sshTransport: createPageTransport(demoTransport, this.socket),
      sshKeyCodec: createSshKeyCodec(crypto),
      syncStore: getOrCreate(syncStores, iCloudAccountId, () => new MemorySyncStore()),
    };
    return exportValue(services);
  }
}

/** Serves SSH, key handling and the fake iCloud to pages. Its state outlives a page reload. */
export class BridgeServer {
  readonly demoTransports = new Map<string, FakeSshTransport>();
  readonly syncStores = new Map<string, MemorySyncStore>();

  acceptSocket(socket: NodeWebSocket): void {
    newWebSocketRpcSession(socket as unknown as WebSocket, new PageHost(this, socket));
  }
}
