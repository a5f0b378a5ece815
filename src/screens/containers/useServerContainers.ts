import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type {
  ServerContainers,
  ServerContainersState,
} from '../../services/containers/ServerContainers';

/** Returns a server's containers service, together with its current state. */
export function useServerContainers(
  serverId: string,
): ServerContainersState & { serverContainers: ServerContainers } {
  const serverContainers = useServices().containers.getServerContainers(serverId);
  return { ...useStore(serverContainers.store), serverContainers };
}
