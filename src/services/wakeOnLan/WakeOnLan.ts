import { createStore } from 'zustand/vanilla';
import type { NetworkState } from '../../types/device';
import type { Server } from '../../types/server';
import { AppError } from '../../utils/errors/AppError';
import type { CoreServices } from '../createCoreServices';
import type { ReachabilityMonitor } from '../servers/ReachabilityMonitor';
import { buildMagicPacket, deriveBroadcastAddress } from './magicPacket';

const WAKE_PORT = 9;
/** A NAS or a rack server needs up to about two minutes from power-on until sshd listens. */
export const WAKE_TIMEOUT_MS = 150_000;
/** Only the last of these probes reaches sshd, so they can be frequent. */
export const WAKE_PROBE_INTERVAL_MS = 3000;

export type WakeRestriction = 'wakeNotAuthorized' | 'wakeNeedsWifi';

export interface WakeState {
  wakingServerIds: string[];
}

/** Returns the error code that says why `server` cannot be woken, or null if it can. */
export function getWakeRestriction(server: Server, network: NetworkState): WakeRestriction | null {
  if (!server.wolAuthorized || server.macAddress === null) {
    return 'wakeNotAuthorized';
  }
  return network.isConnected && network.isWifi ? null : 'wakeNeedsWifi';
}

function getBroadcastAddress(server: Server, { ipAddress, subnetMask }: NetworkState): string {
  if (server.broadcast !== null) {
    return server.broadcast;
  }
  if (ipAddress === null || subnetMask === null) {
    throw new AppError('wakeSubnetUnknown', 'broadcast is null, and the device has no IPv4 subnet');
  }
  return deriveBroadcastAddress(ipAddress, subnetMask);
}

export class WakeOnLan {
  readonly store = createStore<WakeState>(() => ({ wakingServerIds: [] }));
  private readonly timersByServerId = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly services: Pick<CoreServices, 'platform' | 'servers'>,
    private readonly reachability: ReachabilityMonitor,
  ) {}

  async sendPacket(server: Server): Promise<void> {
    const { network, udpSender } = this.services.platform;
    const restriction = getWakeRestriction(server, network.getState());
    if (restriction !== null || server.macAddress === null) {
      throw new AppError(restriction ?? 'wakeNotAuthorized', `server ${server.id} cannot be woken`);
    }
    const address = getBroadcastAddress(server, network.getState());
    try {
      await udpSender.sendBroadcast(buildMagicPacket(server.macAddress), address, WAKE_PORT);
    } catch (cause) {
      const isDenied = await network.checkLocalNetworkDenied(server.hostname, server.port);
      const code = isDenied ? 'localNetworkDenied' : 'wakeSendFailed';
      throw new AppError(code, `the UDP send for server ${server.id} failed`, { cause });
    }
  }

  /**
   * Lists `server` as waking until it answers, and rejects with `wakeTimedOut` if it does not.
   * Resolves false without a result: behind a jump host, during another wait, or after a deletion.
   */
  async waitUntilAwake(server: Server): Promise<boolean> {
    const { wakingServerIds } = this.store.getState();
    if (server.jumpServerId !== null || wakingServerIds.includes(server.id)) {
      return false;
    }
    this.store.setState({ wakingServerIds: [...wakingServerIds, server.id] });
    try {
      return await this.pollServer(server.id);
    } finally {
      this.timersByServerId.delete(server.id);
      this.store.setState(state => ({
        wakingServerIds: state.wakingServerIds.filter(id => id !== server.id),
      }));
    }
  }

  dispose(): void {
    this.timersByServerId.forEach(timer => clearTimeout(timer));
  }

  private async pollServer(serverId: string): Promise<boolean> {
    const { clock, lifecycle } = this.services.platform;
    const deadline = clock.getMonotonicTime() + WAKE_TIMEOUT_MS;
    while (true) {
      await new Promise<void>(resolve =>
        this.timersByServerId.set(serverId, setTimeout(resolve, WAKE_PROBE_INTERVAL_MS)),
      );
      const server = this.services.servers.findRecord(serverId);
      if (!server) {
        return false;
      }
      if (await this.reachability.probeServer(server)) {
        return true;
      }
      // No probe runs in the background, so the server gets one more on return.
      if (clock.getMonotonicTime() >= deadline && lifecycle.getActivity() === 'active') {
        throw new AppError('wakeTimedOut', `no answer within ${WAKE_TIMEOUT_MS} ms`, {
          detail: `${server.name} is still offline.`,
        });
      }
    }
  }
}
