import { randomUUID } from 'node:crypto';
import type { CoreServices } from '../../src/services/createCoreServices';
import { getHostIdentity } from '../../src/services/ssh/hostIdentity';
import type { Server } from '../../src/types/server';
import { buildServer } from './buildServer';
import type { Sshd } from './sshd';

/**
 * Saves a server for `sshd`, with its key and known host, so that it connects without a prompt.
 * With `authType: 'password'` it saves the password. For a proxy, override `port`.
 */
export async function addSshdServer(
  services: Pick<CoreServices, 'storage' | 'servers' | 'sshKeys' | 'knownHosts'>,
  sshd: Sshd,
  overrides: Partial<Server> = {},
): Promise<Server> {
  const { secrets } = services.storage;
  const usesPassword = overrides.authType === 'password';
  const keyId = usesPassword ? null : randomUUID();
  if (keyId) {
    await services.sshKeys.saveRecord({
      id: keyId,
      label: 'Test key',
      type: 'ed25519',
      publicKey: sshd.publicKey,
      fingerprint: sshd.keyFingerprint,
      privateKeyEnc: await secrets.encryptSecret(sshd.privateKey),
      createdAt: 0,
    });
  }
  const server = buildServer({
    hostname: sshd.hostname,
    port: sshd.port,
    username: sshd.username,
    authType: 'key',
    keyId,
    secretEnc: usesPassword ? await secrets.encryptSecret(sshd.password) : null,
    ...overrides,
  });
  await services.knownHosts.saveRecord({
    id: randomUUID(),
    ...getHostIdentity(server, services.servers),
    ...sshd.hostKey,
    createdAt: Date.now(),
  });
  await services.servers.saveRecord(server);
  return server;
}
