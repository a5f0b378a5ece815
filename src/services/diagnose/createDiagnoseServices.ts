import type { CoreServices } from '../createCoreServices';
import { ServerDiagnoses, type DiagnosisDependencies } from './ServerDiagnoses';

export interface DiagnoseServices {
  /** Returns the same object until the user disconnects from the server. */
  getServerDiagnoses(serverId: string): ServerDiagnoses;
}

export async function createDiagnoseServices(
  services: CoreServices & DiagnosisDependencies,
): Promise<DiagnoseServices> {
  const { servers, connections, addCleanup } = services;
  const diagnosesByServerId = new Map<string, ServerDiagnoses>();

  function getServerDiagnoses(serverId: string): ServerDiagnoses {
    const diagnoses = diagnosesByServerId.get(serverId) ?? new ServerDiagnoses(serverId, services);
    diagnosesByServerId.set(serverId, diagnoses);
    return diagnoses;
  }

  function closeServer(serverId: string): void {
    diagnosesByServerId.get(serverId)?.dispose();
    diagnosesByServerId.delete(serverId);
  }

  addCleanup(connections.subscribeToDisconnects(closeServer));
  addCleanup(servers.subscribeToDeletions(closeServer));
  addCleanup(() => [...diagnosesByServerId.keys()].forEach(closeServer));
  return { getServerDiagnoses };
}
