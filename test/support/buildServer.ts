import { randomUUID } from 'node:crypto';
import { SERVER_DEFAULTS } from '../../src/types/server';
import type { Server } from '../../src/types/server';

export function buildServer(overrides: Partial<Server> = {}): Server {
  return {
    ...SERVER_DEFAULTS,
    id: randomUUID(),
    name: 'web-01',
    hostname: 'web-01.example.com',
    username: 'deploy',
    createdAt: 0,
    ...overrides,
  };
}
