import { createAppServices } from '../../../src/services/createAppServices';
import { buildServer } from '../buildServer';
import { createTestPlatform } from '../createTestPlatform';
import { buildSample } from '../metrics';

const CPU_PCT = 37;
/** The last text that a server card gets, since its sample loads after it mounts. */
export const CARD_CPU_TEXT = `${CPU_PCT}%`;

const TAG_COUNT = 12;

/** A device that stores `serverCount` tagged servers, each with a password, a known host and a sample. */
export async function createPlatformWithServers(serverCount: number) {
  const platform = await createTestPlatform();
  const services = await createAppServices(platform);
  const secretEnc = await services.storage.secrets.encryptSecret(platform.crypto.randomUUID());
  const servers = Array.from({ length: serverCount }, (_, index) =>
    buildServer({
      name: `server-${index}`,
      hostname: `server-${index}.example.com`,
      tags: [`group-${index % TAG_COUNT}`],
      secretEnc,
      createdAt: index,
    }),
  );
  await services.servers.saveRecords(servers);
  await services.knownHosts.saveRecords(
    servers.map(({ hostname, port }) => ({
      id: platform.crypto.randomUUID(),
      hostname,
      port,
      jumpRoute: [],
      keyType: 'ssh-ed25519',
      fingerprint: `SHA256:${'A'.repeat(43)}`,
      createdAt: 0,
    })),
  );
  await services.metricSamples.saveSamples(
    servers.map(({ id }) => buildSample({ serverId: id, cpuPct: CPU_PCT })),
  );
  services.dispose();
  return platform;
}
