import type { AppServices } from '../../src/services/createAppServices';
import { SERVER_DEFAULTS, type Server } from '../../src/types/server';
import { DEMO_HOSTS, DEMO_USERNAME, getDemoHostKey } from '../demoServer/demoHosts';

const SERVER_DETAILS: Record<string, Partial<Server>> = {
  'web-01': { tags: ['production', 'web'] },
  'web-02': { tags: ['production', 'web'] },
  'app-01': { tags: ['production'] },
  'db-primary': { tags: ['production'] },
  'ci-runner': { tags: ['build'] },
  'build-mac': { tags: ['build'] },
  'backup-nas': { macAddress: '00:00:5E:00:53:1A', wolAuthorized: true },
  'lab-gpu': { macAddress: '00:00:5E:00:53:2B' },
};

/** Fixed, so that two demo devices that sync hold one set of servers. */
export function getDemoServerId(hostIndex: number): string {
  return `demo-server-${hostIndex}`;
}

async function seedKey({ platform, storage, sshKeys }: AppServices): Promise<string> {
  const { privateKey, ...publicFields } = await platform.sshKeyCodec.generateKey('deploy-key');
  const id = 'demo-key';
  await sshKeys.saveRecord({
    ...publicFields,
    id,
    label: 'deploy-key',
    privateKeyEnc: await storage.secrets.encryptSecret(privateKey),
    createdAt: platform.clock.getTime(),
  });
  return id;
}

export async function seedServers(services: AppServices): Promise<void> {
  const keyId = await seedKey(services);
  const createdAt = services.platform.clock.getTime();
  const servers = DEMO_HOSTS.map(({ name, hostname, osFamily }, index): Server => ({
    ...SERVER_DEFAULTS,
    id: getDemoServerId(index),
    name,
    hostname,
    osFamily,
    username: DEMO_USERNAME,
    authType: 'key',
    keyId,
    createdAt: createdAt - DEMO_HOSTS.length + index,
    ...SERVER_DETAILS[name],
  }));
  await services.servers.saveRecords(servers);
  await services.knownHosts.saveRecords(
    servers.map(({ id, hostname, port }) => ({
      id: `${id}-host-key`,
      hostname,
      port,
      jumpRoute: [],
      createdAt,
      ...getDemoHostKey(hostname),
    })),
  );
}
