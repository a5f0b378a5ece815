import type { DemoMachine } from '../DemoMachine';
import { ORDERS_LOG_PATH } from '../files/ordersFiles';

export interface DemoUnit {
  name: string;
  description: string;
  commandLine: string;
  username: string;
  pid: number;
  listenAddress: string | null;
  state: 'active' | 'inactive' | 'failed';
  changedAt: Date;
}

export interface JournalEntry {
  unit: DemoUnit;
  loggedAt: Date;
  priority: 'err' | 'warning' | 'info';
  message: string;
}

type JournalMessage = [JournalEntry['priority'], string];

const UNIT_ROWS = [
  ['orders-api', 'Orders API', 'node /srv/orders/src/server.js', 'orders', 48211, '127.0.0.1:8080'],
  [
    'nginx',
    'A high performance web server and a reverse proxy server',
    'nginx -g daemon on;',
    'www-data',
    1184,
    '0.0.0.0:443',
  ],
  ['docker', 'Docker Application Container Engine', 'dockerd -H fd://', 'root', 912, null],
  ['node-exporter', 'Prometheus node exporter', 'node_exporter', 'nobody', 877, '0.0.0.0:9100'],
  ['ssh', 'OpenBSD Secure Shell server', 'sshd -D', 'root', 842, '0.0.0.0:22'],
  ['cron', 'Regular background program processing daemon', 'cron -f', 'root', 801, null],
] as const;

const ORDERS_FAILURE_MESSAGES: JournalMessage[] = [
  ['info', '[config] DATABASE_URL=postgres://orders:example-pass@192.0.2.21:5432/orders'],
  ['info', '[config] WEBHOOK_TOKEN=example-7f3a91c2e8'],
  ['err', `Error: EACCES: permission denied, open '${ORDERS_LOG_PATH}'`],
  ['info', '    at Object.openSync (node:fs:573:18)'],
  ['info', '    at createLogger (/srv/orders/src/logger.js:21:17)'],
  ['err', 'orders-api.service: Main process exited, code=exited, status=1/FAILURE'],
  ['warning', "orders-api.service: Failed with result 'exit-code'."],
];

const INCIDENT_AGE_MS = 90_000;

/** The services of a Linux demo host, and their journal. */
export class DemoUnits {
  /** Busiest first. */
  readonly units: DemoUnit[];
  readonly journal: JournalEntry[] = [];

  constructor(private readonly machine: DemoMachine) {
    this.units = UNIT_ROWS.map(([name, description, commandLine, username, pid, listenAddress]) => {
      const unit = { name, description, commandLine, username, pid, listenAddress };
      return { ...unit, state: 'inactive', changedAt: machine.bootedAt };
    });
    const [ordersUnit, ...otherUnits] = this.units;
    otherUnits.forEach(unit => this.startUnit(unit, machine.bootedAt));
    this.startUnit(ordersUnit, new Date(Date.now() - INCIDENT_AGE_MS));
  }

  findUnit(name: string): DemoUnit | undefined {
    return this.units.find(unit => unit.name === name.replace(/\.service$/, ''));
  }

  listActiveUnits(): DemoUnit[] {
    return this.units.filter(unit => unit.state === 'active');
  }

  /** orders-api fails for as long as its account cannot write to its log file. */
  startUnit(unit: DemoUnit, startedAt: Date = new Date()): void {
    const title = `${unit.name}.service - ${unit.description}`;
    const hasFailed = unit.name === 'orders-api' && !this.canWriteOrdersLog();
    const outcome: JournalMessage[] = hasFailed
      ? ORDERS_FAILURE_MESSAGES
      : [['info', `Started ${title}.`]];
    for (const [priority, message] of [['info', `Starting ${title}...`] as const, ...outcome]) {
      this.journal.push({ unit, loggedAt: startedAt, priority, message });
    }
    unit.state = hasFailed ? 'failed' : 'active';
    unit.changedAt = startedAt;
  }

  stopUnit(unit: DemoUnit): void {
    unit.state = 'inactive';
    unit.changedAt = new Date();
  }

  private canWriteOrdersLog(): boolean {
    const files = this.machine.openFileSystem('orders');
    return (
      !files.hasPath(ORDERS_LOG_PATH) || files.hasAccess(files.getNode(ORDERS_LOG_PATH), 'write')
    );
  }
}
