import pLimit from 'p-limit';
import type { Unsubscribe } from '../../types/device';
import type { Server } from '../../types/server';
import type { CoreServices } from '../createCoreServices';
import { isConnectedByUser, type RemoteServices } from '../remote/createRemoteServices';
import type { ConnectionLease } from '../ssh/ConnectionManager';
import type { ConnectionsState } from '../ssh/connectionState';
import type { SshServices } from '../ssh/createSshServices';
import { hasSameLogin } from '../ssh/retryPolicy';
import type { CollectionState, RecordCollection } from '../storage/RecordCollection';
import type { SampleTable } from './SampleTable';
import { getSchedule, isOutsideWindow, type MetricSchedule } from './schedule';
import { ServerSampler, type SamplingPlan } from './ServerSampler';

/** Keeps scheduled logins, which load ssh2, away from the first render. */
const STARTUP_DELAY_MS = 2000;
const MINUTE_MS = 60_000;
/** A key exchange blocks the JavaScript thread, so many at once would stall the screen. */
const MAX_CONCURRENT_LOGINS = 4;

interface Watcher {
  serverId: string;
  /** Whether to sample outside the schedule's window too. */
  ignoresWindow: boolean;
}

/** Decides which servers are sampled: those that a screen watches, and those with a schedule. */
export class SamplingScheduler {
  private readonly samplersByServerId = new Map<string, ServerSampler>();
  private readonly watchers = new Set<Watcher>();
  private readonly loginQueue = pLimit(MAX_CONCURRENT_LOGINS);
  private updateTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly services: CoreServices & SshServices & RemoteServices,
    private readonly schedules: RecordCollection<MetricSchedule>,
    private readonly samples: SampleTable,
  ) {}

  /** Returns the function that stops all sampling. */
  startScheduling(): Unsubscribe {
    const { platform, servers, connections } = this.services;
    const subscriptions = [
      platform.lifecycle.subscribe(this.updatePlans),
      platform.network.subscribe(this.updatePlans),
      this.schedules.store.subscribe(this.updatePlans),
      servers.store.subscribe(this.handleServerChanges),
      connections.store.subscribe(this.handleConnectionChanges),
    ];
    this.scheduleUpdate(STARTUP_DELAY_MS);
    return () => {
      clearTimeout(this.updateTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.watchers.clear();
      this.samplersByServerId.forEach(sampler => sampler.setPlan(null));
    };
  }

  /** Samples the server whenever the user has it connected, until the returned function is called. */
  watchServer(serverId: string, { ignoresWindow } = { ignoresWindow: false }): Unsubscribe {
    const watcher = { serverId, ignoresWindow };
    this.watchers.add(watcher);
    this.updatePlan(serverId);
    return () => {
      if (this.watchers.delete(watcher)) {
        this.updatePlan(serverId);
      }
    };
  }

  getSampler(serverId: string): ServerSampler {
    const sampler =
      this.samplersByServerId.get(serverId) ??
      new ServerSampler(serverId, {
        clock: this.services.platform.clock,
        remote: this.services.remote,
        samples: this.samples,
        acquireConnection: signal => this.acquireConnection(serverId, signal),
      });
    this.samplersByServerId.set(serverId, sampler);
    return sampler;
  }

  private acquireConnection(serverId: string, signal: AbortSignal): Promise<ConnectionLease> {
    const { connections } = this.services;
    const requestLease = (): Promise<ConnectionLease> =>
      connections.acquireConnection(serverId, { canPrompt: false, signal });
    const isConnected =
      connections.store.getState().statesByServerId[serverId]?.status === 'connected';
    return isConnected ? requestLease() : this.loginQueue(requestLease);
  }

  /** Windows start and end on the minute. */
  private scheduleUpdate(delayMs: number): void {
    this.updateTimer = setTimeout(() => {
      this.updatePlans();
      this.scheduleUpdate(MINUTE_MS - (this.services.platform.clock.getTime() % MINUTE_MS));
    }, delayMs);
  }

  private readonly handleServerChanges = (
    state: CollectionState<Server>,
    previousState: CollectionState<Server>,
  ): void => {
    this.samplersByServerId.forEach((sampler, serverId) => {
      const server = state.itemsById.get(serverId);
      const previousServer = previousState.itemsById.get(serverId);
      if (server && previousServer && !hasSameLogin(server, previousServer)) {
        sampler.setPlan(null);
        sampler.restartSampling();
      }
    });
    this.updatePlans();
  };

  private readonly handleConnectionChanges = (
    state: ConnectionsState,
    previousState: ConnectionsState,
  ): void => {
    this.samplersByServerId.forEach((sampler, serverId) => {
      const isConnected = isConnectedByUser(state, serverId);
      if (isConnected === isConnectedByUser(previousState, serverId)) {
        return;
      }
      if (isConnected && sampler.store.getState().error) {
        sampler.restartSampling();
      }
      this.updatePlan(serverId);
    });
  };

  private readonly updatePlans = (): void => {
    const scheduledIds = this.schedules.listRecords().map(schedule => schedule.serverId);
    const serverIds = new Set([...scheduledIds, ...this.samplersByServerId.keys()]);
    serverIds.forEach(serverId => this.updatePlan(serverId));
  };

  private updatePlan(serverId: string): void {
    this.getSampler(serverId).setPlan(this.choosePlan(serverId));
  }

  private choosePlan(serverId: string): SamplingPlan | null {
    const { platform, servers, connections } = this.services;
    const server = servers.findRecord(serverId);
    const canSample =
      platform.lifecycle.getActivity() !== 'background' && platform.network.getState().isConnected;
    if (!canSample || !server || server.osFamily === 'windows') {
      return null;
    }
    const schedule = getSchedule(this.schedules, serverId);
    const isInWindow = !isOutsideWindow(schedule, platform.clock.getTime());
    const isWatched = [...this.watchers].some(
      watcher => watcher.serverId === serverId && (isInWindow || watcher.ignoresWindow),
    );
    const isLive = isWatched && isConnectedByUser(connections.store.getState(), serverId);
    return isLive || (schedule.enabled && isInWindow) ? schedule : null;
  }
}
