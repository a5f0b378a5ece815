import { DEMO_USERNAME } from '../demoHosts';
import type { DemoMachine } from '../DemoMachine';
import { BINARY_CONTENT } from './systemFiles';

export const ORDERS_LOG_PATH = '/var/log/orders/api.log';

const GIB = 1024 ** 3;
const RELEASE_SIZES_GIB = [7.1, 7.7, 8.3, 8.6, 9.3];

const SOURCE_FILES = {
  '.env': `DATABASE_URL=postgres://orders:example-pass@192.0.2.21:5432/orders
WEBHOOK_TOKEN=example-7f3a91c2e8
PORT=8080
`,
  Dockerfile: `FROM node:22-alpine
WORKDIR /app
COPY . .
RUN npm ci --omit=dev
CMD ["node", "src/server.js"]
`,
  'compose.yaml': `services:
  api:
    build: .
    env_file: .env
    ports:
      - '127.0.0.1:8080:8080'
  cache:
    image: redis:7-alpine
    restart: unless-stopped
`,
  'package.json': `{
  "name": "orders-api",
  "version": "2.15.0",
  "type": "module",
  "scripts": { "start": "node src/server.js" }
}
`,
  'src/logger.js': `import fs from 'node:fs';

export function createLogger(path = '${ORDERS_LOG_PATH}') {
  const descriptor = fs.openSync(path, 'a');
  return event => fs.writeSync(descriptor, JSON.stringify(event) + '\\n');
}
`,
  'src/server.js': `import http from 'node:http';
import { createLogger } from './logger.js';

const log = createLogger();

http
  .createServer((request, response) => {
    log({ method: request.method, path: request.url });
    response.writeHead(201).end();
  })
  .listen(process.env.PORT ?? 8080, '127.0.0.1');
`,
};

const SERVICE_UNIT = `[Unit]
Description=Orders API
After=network.target

[Service]
User=orders
EnvironmentFile=/srv/orders/.env
ExecStart=/usr/bin/node /srv/orders/src/server.js

[Install]
WantedBy=multi-user.target
`;

const LOG_LINE = '{"level":"info","method":"POST","path":"/api/orders","status":201}\n';

/** On a host with the incident, log rotation has left the log file owned by root. */
export function addOrdersFiles(machine: DemoMachine): void {
  const { hasIncident } = machine.host;
  const logOwner = hasIncident ? 'root' : 'orders';
  machine.addDirectory('/srv');
  for (const [path, content] of Object.entries(SOURCE_FILES)) {
    machine.addFile(`/srv/orders/${path}`, content, { owner: DEMO_USERNAME, ageHours: 26 });
  }
  machine.files.setMode('/srv/orders/.env', 0o600);
  machine.addFile('/etc/systemd/system/orders-api.service', SERVICE_UNIT);
  machine.addFile(
    '/etc/logrotate.d/orders',
    `${ORDERS_LOG_PATH} {\n  daily\n  rotate 7\n  create 0640 ${logOwner} ${logOwner}\n}\n`,
  );
  machine.addFile(`${ORDERS_LOG_PATH}.1`, LOG_LINE, {
    owner: 'orders',
    mode: 0o640,
    virtualSize: LOG_LINE.length * 125_566,
    ageHours: 0.03,
  });
  machine.addFile(ORDERS_LOG_PATH, '', { owner: logOwner, mode: 0o640, ageHours: 14.5 });
  machine.addFile('/var/backups/orders.sql.gz', BINARY_CONTENT, {
    virtualSize: Math.round(2.4 * GIB),
    mode: 0o600,
    ageHours: 11,
  });
  (hasIncident ? RELEASE_SIZES_GIB : []).forEach((sizeGib, index) =>
    machine.addFile(`/var/tmp/release-builds/orders-2.${10 + index}.0.tar.gz`, BINARY_CONTENT, {
      virtualSize: Math.round(sizeGib * GIB),
      ageHours: (RELEASE_SIZES_GIB.length - index) * 14 * 24,
    }),
  );
}
