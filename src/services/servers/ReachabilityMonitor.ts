import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../types/device';
import type { Server } from '../../types/server';
import { hasErrorCode } from '../../utils/errors/AppError';
import type { CoreServices } from '../createCoreServices';
import type { ConnectionState } from '../ssh/connectionState';
import type { SshServices } from '../ssh/createSshServices';
import { formatEndpoint } from '../ssh/hostIdentity';
import type { LastSeenTimes } from './LastSeenTimes';
import { ProbeSchedule } from './ProbeSchedule';

/** How often watched servers are compared with their schedule. Most ticks probe nothing. */
const TICK_INTERVAL_MS = 10_000;
/** A probe of a host that is off takes 4 s, so a screen of such hosts needs two rounds. */
const MAX_CONCURRENT_PROBES = 6;

/** `blocked` means that iOS denies local network access, so the server's state is unknown. */
export type Reachability = 'checking' | 'reachable' | 'unreachable' | 'blocked';

export interface ReachabilityState {
  /** Keyed by `formatEndpoint`, so that servers with one address share one probe. */
  resultsByEndpoint: Record<string, Reachability | undefined>;
}

/** Finds out with TCP probes which servers are online. It never logs in. */
export class ReachabilityMonitor {
  readonly store = createStore<ReachabilityState>(() => ({ resultsByEndpoint: {} }));

  private readonly watches = new Set<ReadonlySet<Server>>();
  private readonly queuedEndpoints = new Set<string>();
  private readonly probeQueue = pLimit(MAX_CONCURRENT_PROBES);
  private readonly schedule: ProbeSchedule;
  private tickTimer?: ReturnType<typeof setInterval>;

  constructor(
    private readonly services: Pick<CoreServices & SshServices, 'platform' | 'connections'>,
    private readonly lastSeenTimes: LastSeenTimes,
  ) {
    this.schedule = new ProbeSchedule(services.platform.clock);
  }

  /** Keeps the results of `servers` current, until the returned function is called. */
  watchServers(servers: Server[]): Unsubscribe {
    if (this.watches.size === 0) {
      this.tickTimer = setInterval(() => this.refreshResults(), TICK_INTERVAL_MS);
      this.removeExpiredResults();
    }
    const watch = new Set(servers);
    this.watches.add(watch);
    this.enqueueDueProbes(servers);
    return () => {
      this.watches.delete(watch);
      if (this.watches.size === 0) {
        clearInterval(this.tickTimer);
      }
    };
  }

  refreshResults(): void {
    this.removeExpiredResults();
    this.watches.forEach(watch => this.enqueueDueProbes([...watch]));
  }

  /** Results describe the network on which they were measured. */
  handleNetworkChange(): void {
    this.schedule.clearResults();
    this.store.setState({ resultsByEndpoint: {} });
    this.refreshResults();
  }

  /** A login attempt tells as much as a probe, and so postpones the next one. */
  handleConnectionChange(server: Server, { status, error }: ConnectionState): void {
    if (status === 'connected') {
      this.recordResult(server, 'reachable');
    } else if (
      hasErrorCode(
        error,
        'connectionRefused',
        'connectionTimedOut',
        'hostNotFound',
        'hostUnreachable',
      )
    ) {
      this.recordResult(server, 'unreachable');
    }
  }

  /** Probes ahead of the schedule, but within the rate limit. Resolves whether `server` answered. */
  async probeServer(server: Server): Promise<boolean> {
    if (this.canProbe(server)) {
      await this.runProbe(server);
    }
    return this.getResult(formatEndpoint(server)) === 'reachable';
  }

  dispose(): void {
    this.watches.clear();
    clearInterval(this.tickTimer);
  }

  private canProbe(server: Server): boolean {
    const { platform, connections } = this.services;
    return (
      platform.lifecycle.getActivity() === 'active' &&
      platform.network.getState().isConnected &&
      // On this network, the address of a server behind a jump host may belong to another machine.
      server.jumpServerId === null &&
      connections.store.getState().statesByServerId[server.id]?.status !== 'connected' &&
      this.schedule.isWithinRateLimit(formatEndpoint(server))
    );
  }

  private enqueueDueProbes(servers: Server[]): void {
    const pendingResults: ReachabilityState['resultsByEndpoint'] = {};
    for (const server of servers) {
      const endpoint = formatEndpoint(server);
      if (
        !this.queuedEndpoints.has(endpoint) &&
        this.schedule.isDue(endpoint) &&
        this.canProbe(server)
      ) {
        pendingResults[endpoint] = this.getResult(endpoint) ?? 'checking';
        this.queuedEndpoints.add(endpoint);
        void this.probeQueue(() => this.runQueuedProbe(server));
      }
    }
    this.updateResults(pendingResults);
  }

  private async runQueuedProbe(server: Server): Promise<void> {
    const endpoint = formatEndpoint(server);
    const isWatched = (): boolean => [...this.watches].some(watch => watch.has(server));
    // A network change during the probe discards its result, and leaves the endpoint due.
    while (isWatched() && this.schedule.isDue(endpoint) && this.canProbe(server)) {
      await this.runProbe(server);
    }
    this.queuedEndpoints.delete(endpoint);
    if (this.getResult(endpoint) === 'checking') {
      this.updateResults({ [endpoint]: undefined });
    }
  }

  private async runProbe(server: Server): Promise<void> {
    const { sshTransport, network } = this.services.platform;
    const { hostname, port } = server;
    const networkState = network.getState();
    let result: Reachability = 'unreachable';
    if (await sshTransport.checkReachability({ hostname, port })) {
      this.schedule.recordAnsweredProbe(formatEndpoint(server));
      result = 'reachable';
    } else if (await network.checkLocalNetworkDenied(hostname, port)) {
      result = 'blocked';
    }
    if (network.getState() === networkState) {
      this.recordResult(server, result);
    }
  }

  private recordResult(server: Server, result: Reachability): void {
    if (result === 'reachable') {
      this.lastSeenTimes.markSeen(server.id);
    }
    if (server.jumpServerId === null) {
      this.schedule.recordResult(formatEndpoint(server), result === 'reachable');
      this.updateResults({ [formatEndpoint(server)]: result });
    }
  }

  private removeExpiredResults(): void {
    const endpoints = this.schedule.takeExpiredEndpoints();
    this.updateResults(Object.fromEntries(endpoints.map(endpoint => [endpoint, undefined])));
  }

  private getResult(endpoint: string): Reachability | undefined {
    return this.store.getState().resultsByEndpoint[endpoint];
  }

  private updateResults(changes: ReachabilityState['resultsByEndpoint']): void {
    const { resultsByEndpoint } = this.store.getState();
    if (Object.keys(changes).some(endpoint => changes[endpoint] !== resultsByEndpoint[endpoint])) {
      this.store.setState({ resultsByEndpoint: { ...resultsByEndpoint, ...changes } });
    }
  }
}
