import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD, getDemoHost, getDemoHostKey } from '../../dev/demoServer/demoHosts';
import type { CoreServices } from '../../src/services/createCoreServices';
import { getHostIdentity } from '../../src/services/ssh/hostIdentity';
import type { Server } from '../../src/types/server';
import { buildServer } from './buildServer';

/** Saves a server for a demo host, web-01 by default, so that it connects without a prompt. */
export async function addDemoServer(
  services: Pick<CoreServices, 'storage' | 'servers' | 'knownHosts'>,
  overrides: Partial<Server> = {},
): Promise<Server> {
  const { name, hostname, osFamily } = getDemoHost(overrides.hostname ?? 'web-01.example.com');
  const secretEnc = await services.storage.secrets.encryptSecret(DEMO_PASSWORD);
  const server = buildServer({ name, hostname, osFamily, secretEnc, ...overrides });
  await services.knownHosts.saveRecord({
    id: randomUUID(),
    ...getHostIdentity(server, services.servers),
    ...getDemoHostKey(hostname),
    createdAt: Date.now(),
  });
  await services.servers.saveRecord(server);
  return server;
}
