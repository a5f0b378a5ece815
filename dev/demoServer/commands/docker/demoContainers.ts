import { createHash } from 'node:crypto';
import type { ContainerState } from '../../../../src/services/containers/types';
import type { DemoHost } from '../../demoHosts';
import { LOG_MESSAGES } from './logMessages';

export interface DemoContainer {
  id: string;
  name: string;
  image: string;
  state: ContainerState;
  /** When the container last started or exited. */
  changedAt: number;
  exitCode: number;
  restartCount: number;
  restartPolicy: string;
  health: 'healthy' | 'unhealthy' | null;
  composeProject: string | null;
  /** As for `--publish`, such as `8080:80/tcp`. */
  ports: string[];
  environment: string[];
  cpuPct: number;
  memoryMb: number;
  /** The log repeats these. */
  logMessages: string[];
}

export const MEMORY_LIMIT_MB = 2048;
const HOUR_MS = 3_600_000;
const FLEET_CONTAINER_COUNT = 600;

export function createContainer(
  name: string,
  image: string,
  overrides: Partial<DemoContainer> = {},
): DemoContainer {
  return {
    id: createHash('sha256').update(name).digest('hex'),
    name,
    image,
    state: 'running',
    changedAt: Date.now() - 6 * HOUR_MS,
    exitCode: 0,
    restartCount: 0,
    restartPolicy: 'unless-stopped',
    health: null,
    composeProject: null,
    ports: [],
    environment: [],
    cpuPct: 0.4,
    memoryMb: 24,
    logMessages: LOG_MESSAGES.generic,
    ...overrides,
  };
}

function createProject(composeProject: string, containers: DemoContainer[]): DemoContainer[] {
  return containers.map(container => ({ ...container, composeProject }));
}

function createShopContainers(): DemoContainer[] {
  return [
    ...createProject('shop', [
      createContainer('checkout-api', 'shop/checkout:2.14.1', {
        health: 'healthy',
        ports: ['8080:8080/tcp'],
        environment: ['NODE_ENV=production', 'DB_HOST=postgres', 'DB_POOL_SIZE=20'],
        cpuPct: 31.4,
        memoryMb: 612,
        logMessages: LOG_MESSAGES.checkout,
      }),
      createContainer('edge-proxy', 'nginx:1.27-alpine', {
        ports: ['8000:80/tcp', '8443:443/tcp'],
        cpuPct: 2.1,
        memoryMb: 38,
        logMessages: LOG_MESSAGES.nginx,
      }),
      createContainer('postgres', 'postgres:16.4', {
        health: 'healthy',
        ports: ['5432:5432/tcp'],
        cpuPct: 9.8,
        memoryMb: 1434,
        logMessages: LOG_MESSAGES.postgres,
      }),
      createContainer('session-cache', 'redis:7.4-alpine', {
        cpuPct: 0.6,
        memoryMb: 96,
        logMessages: LOG_MESSAGES.redis,
      }),
      createContainer('mail-worker', 'shop/mailer:1.8.0', {
        state: 'restarting',
        exitCode: 1,
        restartCount: 214,
        logMessages: LOG_MESSAGES.mailer,
      }),
      createContainer('db-migrate', 'shop/migrate:2.14.1', {
        state: 'exited',
        exitCode: 1,
        restartPolicy: 'no',
        logMessages: LOG_MESSAGES.migration,
      }),
    ]),
    ...createProject('telemetry', [
      createContainer('prometheus', 'prom/prometheus:v2.55.1', {
        ports: ['9090:9090/tcp'],
        cpuPct: 3.2,
        memoryMb: 344,
      }),
      createContainer('grafana', 'grafana/grafana:11.3.0', {
        state: 'paused',
        ports: ['3000:3000/tcp'],
        memoryMb: 182,
      }),
    ]),
    createContainer('search-index', 'opensearch:2.18.0', { state: 'created' }),
  ];
}

function createFleetContainers(): DemoContainer[] {
  return Array.from({ length: FLEET_CONTAINER_COUNT }, (_, index) =>
    createContainer(
      `eu-central-production-order-events-consumer-for-reports-${index + 1}`,
      'registry.example.com/platform/order-events-consumer:2027.01.08-rc.3',
      {
        composeProject: `tenant-${Math.floor(index / 20) + 1}`,
        health: index % 7 === 1 ? 'unhealthy' : 'healthy',
        ports: [`${20_000 + index}:8080/tcp`],
        cpuPct: index === 1 ? 142 : (index % 23) / 10,
        memoryMb: 100 + ((index * 611) % 1900),
      },
    ),
  );
}

export function createHostContainers({ name }: DemoHost): DemoContainer[] {
  switch (name) {
    case 'app-01':
      return createShopContainers();
    case 'docker-fleet':
      return createFleetContainers();
    case 'docker-empty':
      return [];
    default:
      return [
        createContainer('cache', 'redis:7.4-alpine', {
          ports: ['6379:6379/tcp'],
          memoryMb: 58,
          logMessages: LOG_MESSAGES.redis,
        }),
        createContainer('log-shipper', 'timberio/vector:0.43.0', { cpuPct: 1.8, memoryMb: 71 }),
        createContainer('certbot', 'certbot/certbot:v3.0.1', { state: 'exited' }),
      ];
  }
}
