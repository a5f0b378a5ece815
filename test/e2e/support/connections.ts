import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD, getDemoHostKey } from '../../../dev/demoServer/demoHosts';
import type { Server } from '../../../src/types/server';
import { buildServer } from '../../support/buildServer';

/** Seed records for a demo host named "local", with its password and host key saved. */
export function buildDemoHostRecords(hostname: string, overrides: Partial<Server> = {}) {
  const server = buildServer({ name: 'local', hostname, secretEnc: DEMO_PASSWORD, ...overrides });
  const knownHost = {
    id: randomUUID(),
    hostname,
    port: 22,
    jumpRoute: [],
    createdAt: Date.now(),
    ...getDemoHostKey(hostname),
  };
  return [
    { type: 'server', value: server },
    { type: 'knownHost', value: knownHost },
  ];
}
