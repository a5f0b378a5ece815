import { randomUUID } from 'node:crypto';
import type { Server } from '../../../src/types/server';
import { buildServer } from '../../support/buildServer';
import type { Sshd } from '../../support/sshd';

/** Seed records for a server named "local" that logs in to `sshd` without a prompt. */
export function buildSshdRecords(sshd: Sshd, overrides: Partial<Server> = {}) {
  const { hostname, username, password } = sshd;
  const server = buildServer({
    name: 'local',
    hostname,
    port: sshd.port,
    username,
    secretEnc: password,
    ...overrides,
  });
  const knownHost = {
    id: randomUUID(),
    hostname,
    port: server.port,
    jumpRoute: [],
    createdAt: Date.now(),
    ...sshd.hostKey,
  };
  return [
    { type: 'server', value: server },
    { type: 'knownHost', value: knownHost },
  ];
}
