import { subDays } from 'date-fns/subDays';
import type { AppServices } from '../../src/services/createAppServices';
import type { ServerFacts } from '../../src/services/remote/factScripts';
import { SERVER_DEFAULTS, type Server } from '../../src/types/server';
import { DEMO_HOSTS, DEMO_USERNAME, getDemoHostKey } from '../demoServer/demoHosts';

const DEMO_KEYS = [
  { id: 'demo-key', label: 'deploy-key', ageDays: 214 },
  { id: 'demo-build-key', label: 'ops-builds', ageDays: 96 },
  { id: 'demo-lab-key', label: 'office-lab', ageDays: 12 },
];

/** Keyed by the first word of a demo host's `osName`. */
const PROGRAMS_BY_OS: Record<string, Pick<ServerFacts, 'shell' | 'packageManager'>> = {
  Ubuntu: { shell: 'bash', packageManager: 'apt' },
  Debian: { shell: 'bash', packageManager: 'apt' },
  Fedora: { shell: 'bash', packageManager: 'dnf' },
  macOS: { shell: 'zsh', packageManager: 'brew' },
  Windows: { shell: 'powershell', packageManager: 'winget' },
};

const SERVER_DETAILS: Record<string, Partial<Server>> = {
  'web-01': { tags: ['production', 'web'] },
  'web-02': { tags: ['production', 'web'] },
  'app-01': { tags: ['production'] },
  'db-primary': { tags: ['production'] },
  'ci-runner': { tags: ['build'], keyId: 'demo-build-key' },
  'build-mac': { tags: ['build'], keyId: 'demo-build-key' },
  'backup-nas': { macAddress: '00:00:5E:00:53:1A', wolAuthorized: true, keyId: 'demo-lab-key' },
  'lab-gpu': { macAddress: '00:00:5E:00:53:2B', keyId: 'demo-lab-key' },
};

/** Fixed, so that two demo devices that sync hold one set of servers. */
export function getDemoServerId(hostIndex: number): string {
  return `demo-server-${hostIndex}`;
}

async function seedKeys({ platform, storage, sshKeys }: AppServices): Promise<void> {
  for (const { id, label, ageDays } of DEMO_KEYS) {
    const { privateKey, ...publicFields } = await platform.sshKeyCodec.generateKey(label);
    await sshKeys.saveRecord({
      ...publicFields,
      id,
      label,
      privateKeyEnc: await storage.secrets.encryptSecret(privateKey),
      createdAt: subDays(platform.clock.getTime(), ageDays).getTime(),
    });
  }
}

/** Stores what a login would collect, so that the cards show OS names from the first launch. */
async function seedFacts({ serverFacts }: AppServices): Promise<void> {
  for (const [index, { osName }] of DEMO_HOSTS.entries()) {
    const facts = { osName, isRoot: false, ...PROGRAMS_BY_OS[osName.split(' ')[0]] };
    await serverFacts.saveFacts(getDemoServerId(index), facts);
  }
}

export async function seedServers(services: AppServices): Promise<void> {
  await seedKeys(services);
  await seedFacts(services);
  const createdAt = services.platform.clock.getTime();
  const servers = DEMO_HOSTS.map(({ name, hostname, osFamily }, index): Server => ({
    ...SERVER_DEFAULTS,
    id: getDemoServerId(index),
    name,
    hostname,
    osFamily,
    username: DEMO_USERNAME,
    authType: 'key',
    keyId: 'demo-key',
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
