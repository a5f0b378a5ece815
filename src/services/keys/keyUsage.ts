import type { Server } from '../../types/server';

export function isKeyUsedByServer(keyId: string, server: Server): boolean {
  return server.authType === 'key' && server.keyId === keyId;
}

export function listServersUsingKey(keyId: string, servers: Server[]): Server[] {
  return servers.filter(server => isKeyUsedByServer(keyId, server));
}

/** Returns "a", "a and b" or "a, b and 3 more". */
export function formatServerNames(servers: Server[], maxNameCount: number): string {
  const parts = servers.slice(0, maxNameCount).map(server => server.name);
  if (servers.length > maxNameCount) {
    parts.push(`${servers.length - maxNameCount} more`);
  }
  const lastPart = parts.pop() ?? '';
  return parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
}
