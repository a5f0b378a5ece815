import type { Unsubscribe } from '../../types/device';
import type { CoreServices } from '../createCoreServices';
import type { SshServices } from '../ssh/createSshServices';
import type { SettingsGroup } from '../storage/SettingsGroup';
import { WakeOnLan } from '../wakeOnLan/WakeOnLan';
import { LastSeenTimes } from './LastSeenTimes';
import { ReachabilityMonitor } from './ReachabilityMonitor';
import { closeRedirectedConnections } from './redirectedServers';
import { serverListSettingsSchema, type ServerListSettings } from './serverList';

export interface ServerServices {
  reachability: ReachabilityMonitor;
  lastSeenTimes: LastSeenTimes;
  wakeOnLan: WakeOnLan;
  serverListSettings: SettingsGroup<ServerListSettings>;
}

function followConnections(
  { connections, servers }: CoreServices & SshServices,
  reachability: ReachabilityMonitor,
): Unsubscribe {
  return connections.store.subscribe(({ statesByServerId }, previous) => {
    for (const [serverId, state] of Object.entries(statesByServerId)) {
      const server = servers.findRecord(serverId);
      if (server && state && state !== previous.statesByServerId[serverId]) {
        reachability.handleConnectionChange(server, state);
      }
    }
  });
}

export async function createServerServices(
  services: CoreServices & SshServices,
): Promise<ServerServices> {
  const { platform, storage, servers, addCleanup } = services;
  const lastSeenTimes = new LastSeenTimes(services);
  const reachability = new ReachabilityMonitor(services, lastSeenTimes);
  const wakeOnLan = new WakeOnLan(services, reachability);
  const serverListSettings = storage.openSettings('serverList', serverListSettingsSchema);
  addCleanup(() => lastSeenTimes.dispose());
  addCleanup(() => reachability.dispose());
  addCleanup(() => wakeOnLan.dispose());
  addCleanup(closeRedirectedConnections(services));
  addCleanup(followConnections(services, reachability));
  addCleanup(platform.network.subscribe(() => reachability.handleNetworkChange()));
  addCleanup(platform.lifecycle.subscribe(() => reachability.refreshResults()));
  addCleanup(servers.subscribeToDeletions(serverId => lastSeenTimes.removeServer(serverId)));
  return { reachability, lastSeenTimes, wakeOnLan, serverListSettings };
}
