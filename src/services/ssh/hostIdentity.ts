import type { KnownHost } from '../../types/knownHost';
import { SERVER_DEFAULTS, type Server } from '../../types/server';
import type { SshEndpoint } from '../../types/ssh';
import { AppError } from '../../utils/errors/AppError';

/** What a host key is stored under. */
export type HostIdentity = Pick<KnownHost, 'hostname' | 'port' | 'jumpRoute'>;

interface ServerLookup {
  findRecord(id: string): Server | undefined;
}

/** Returns `hostname:port`, with brackets around an IPv6 address. */
export function formatEndpoint({ hostname, port }: SshEndpoint): string {
  return hostname.includes(':') ? `[${hostname}]:${port}` : `${hostname}:${port}`;
}

/** Like `formatEndpoint`, without the default port. */
export function formatAddress(endpoint: SshEndpoint): string {
  return endpoint.port === SERVER_DEFAULTS.port ? endpoint.hostname : formatEndpoint(endpoint);
}

/** Returns the jump hosts of `server`, outermost first. Throws if one is missing or they loop. */
export function listJumpServers(server: Server, servers: ServerLookup): Server[] {
  const route = [server];
  while (route[0].jumpServerId !== null) {
    const { jumpServerId } = route[0];
    if (route.some(hop => hop.id === jumpServerId)) {
      throw new AppError('jumpHostLoop', `jumpServerId ${jumpServerId} is already in the route`);
    }
    const jumpServer = servers.findRecord(jumpServerId);
    if (!jumpServer) {
      throw new AppError('jumpHostMissing', `no server has the ID ${jumpServerId}`);
    }
    route.unshift(jumpServer);
  }
  return route.slice(0, -1);
}

export function getHostIdentity(server: Server, servers: ServerLookup): HostIdentity {
  return {
    hostname: server.hostname,
    port: server.port,
    jumpRoute: listJumpServers(server, servers).map(formatEndpoint),
  };
}

/** Returns a string that is equal for equal identities. DNS names ignore letter case. */
export function serializeHostIdentity(identity: HostIdentity): string {
  return [...identity.jumpRoute, formatEndpoint(identity)].join(' ').toLowerCase();
}
