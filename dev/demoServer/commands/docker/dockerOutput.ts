import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { joinLines } from '../programHelpers';
import { MEMORY_LIMIT_MB, type DemoContainer } from './demoContainers';

type TemplateData = Record<string, unknown>;

const TEMPLATE_FIELD_PATTERN = /\{\{\s*(json )?\.([\w.]*)\s*\}\}/g;
const COLUMN_GAP = 3;

export function hasProcesses({ state }: DemoContainer): boolean {
  return state === 'running' || state === 'paused';
}

function formatStatus({ state, changedAt, exitCode, health }: DemoContainer): string {
  const age = formatDistanceToNowStrict(changedAt);
  switch (state) {
    case 'running':
      return `Up ${age}${health ? ` (${health})` : ''}`;
    case 'paused':
      return `Up ${age} (Paused)`;
    case 'restarting':
      return `Restarting (${exitCode}) 12 seconds ago`;
    case 'exited':
      return `Exited (${exitCode}) ${age} ago`;
    default:
      return 'Created';
  }
}

function listBindings({ ports }: DemoContainer): [hostPort: string, containerPort: string][] {
  return ports.map(port => port.split(':').slice(-2) as [string, string]);
}

export function buildListRecord(container: DemoContainer): TemplateData {
  const { id, name, image, state, composeProject } = container;
  const portTexts = listBindings(container).map(([host, target]) => `0.0.0.0:${host}->${target}`);
  return {
    ID: id,
    Image: image,
    Labels: composeProject ? `com.docker.compose.project=${composeProject}` : '',
    Names: name,
    Ports: hasProcesses(container) ? portTexts.join(', ') : '',
    State: state,
    Status: formatStatus(container),
  };
}

export function buildStatsRecord({
  id,
  name,
  state,
  cpuPct,
  memoryMb,
}: DemoContainer): TemplateData {
  const loadFactor = state === 'running' ? 0.9 + Math.random() / 5 : 0;
  return {
    CPUPerc: `${(cpuPct * loadFactor).toFixed(2)}%`,
    ID: id.slice(0, 12),
    MemPerc: `${((100 * memoryMb) / MEMORY_LIMIT_MB).toFixed(2)}%`,
    MemUsage: `${memoryMb}MiB / ${MEMORY_LIMIT_MB / 1024}GiB`,
    Name: name,
  };
}

export function buildInspectRecord(container: DemoContainer): TemplateData {
  const { id, name, image, state, health, composeProject } = container;
  const changedAt = new Date(container.changedAt).toISOString();
  const portBindings = Object.fromEntries(
    listBindings(container).map(([host, target]) => [target, [{ HostIp: '', HostPort: host }]]),
  );
  return {
    Id: id,
    Created: changedAt,
    Path: 'docker-entrypoint.sh',
    Args: [],
    State: {
      Status: state,
      Running: hasProcesses(container),
      Paused: state === 'paused',
      Restarting: state === 'restarting',
      OOMKilled: false,
      Pid: hasProcesses(container) ? parseInt(id.slice(0, 4), 16) : 0,
      ExitCode: container.exitCode,
      Error: '',
      StartedAt: changedAt,
      FinishedAt: hasProcesses(container) ? '0001-01-01T00:00:00Z' : changedAt,
      ...(health && { Health: { Status: health, FailingStreak: health === 'healthy' ? 0 : 4 } }),
    },
    Name: `/${name}`,
    RestartCount: container.restartCount,
    Driver: 'overlay2',
    Platform: 'linux',
    ExecIDs: null,
    HostConfig: {
      LogConfig: { Type: 'json-file', Config: { 'max-size': '10m' } },
      NetworkMode: composeProject ? `${composeProject}_default` : 'bridge',
      PortBindings: portBindings,
      RestartPolicy: { Name: container.restartPolicy, MaximumRetryCount: 0 },
      Memory: MEMORY_LIMIT_MB * 1024 * 1024,
      Privileged: false,
    },
    Mounts: [{ Type: 'volume', Name: `${name}-data`, Destination: '/data', RW: true }],
    Config: {
      Hostname: id.slice(0, 12),
      Env: [...container.environment, 'PATH=/usr/local/bin:/usr/bin:/bin'],
      Image: image,
      Labels: composeProject ? { 'com.docker.compose.project': composeProject } : {},
    },
    NetworkSettings: { Ports: portBindings },
  };
}

function readField(data: TemplateData, fieldPath: string): unknown {
  const keys = fieldPath.split('.').filter(Boolean);
  return keys.reduce<unknown>((value, key) => (value as TemplateData | undefined)?.[key], data);
}

function alignColumns(lines: string[]): string[] {
  const rows = lines.map(line => line.split('\t'));
  const widths = rows[0].map((_, index) => Math.max(...rows.map(cells => cells[index].length)));
  return rows.map(cells =>
    cells
      .map((cell, index) => cell.padEnd(widths[index] + COLUMN_GAP))
      .join('')
      .trimEnd(),
  );
}

/** Renders the Go templates that have only `table`, `{{.A.B}}` and `{{json .A}}`. */
export function renderTemplate(format: string, records: TemplateData[]): string {
  const template = format.replace(/^table /, '').replaceAll('\\t', '\t');
  const lines = records.map(record =>
    template.replace(TEMPLATE_FIELD_PATTERN, (_, isJson, fieldPath) => {
      const value = readField(record, fieldPath);
      return isJson ? JSON.stringify(value ?? null) : String(value ?? '');
    }),
  );
  const header = template.replace(TEMPLATE_FIELD_PATTERN, '$2').toUpperCase();
  return joinLines(format.startsWith('table ') ? alignColumns([header, ...lines]) : lines);
}
