import type { Server } from '../../types/server';

export function isKeyUsedByServer(keyId: string, server: Server): boolean {
  return server.authType === 'key' && server.keyId === keyId;
}

export function listServersUsingKey(keyId: string, servers: Server[]): Server[] {
  return servers.filter(server => isKeyUsedByServer(keyId, server));
}
