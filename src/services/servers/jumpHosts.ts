import type { Server } from '../../types/server';
import { splitDestination } from './sshDestination';

/** Returns the servers that connect through `serverId`, directly or over further hops. */
export function listDependentServers(serverId: string, servers: Server[]): Server[] {
  const routeIds = new Set([serverId]);
  // A Set's iterator also visits the entries that are added during the loop.
  for (const jumpServerId of routeIds) {
    servers
      .filter(server => server.jumpServerId === jumpServerId)
      .forEach(server => routeIds.add(server.id));
  }
  return servers.filter(server => server.id !== serverId && routeIds.has(server.id));
}

/** Returns the servers that `serverId` can use as its jump host without forming a loop. */
export function listJumpCandidates(serverId: string, servers: Server[]): Server[] {
  const dependentServers = new Set(listDependentServers(serverId, servers));
  return servers.filter(server => server.id !== serverId && !dependentServers.has(server));
}

/** Returns the server that the last hop of `proxyJump` names, by its name or its hostname. */
export function findJumpServer(proxyJump: string, servers: Server[]): Server | undefined {
  const { hostname, port, username } = splitDestination(
    proxyJump.slice(proxyJump.lastIndexOf(',') + 1),
  );
  return servers.find(
    server =>
      [server.name.toLowerCase(), server.hostname].includes(hostname.toLowerCase()) &&
      (port === undefined || Number(port) === server.port) &&
      (username === undefined || username === server.username),
  );
}
