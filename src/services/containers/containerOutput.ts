import { AppError } from '../../utils/errors/AppError';
import { removeRuntimeWarnings } from './runtimeWarnings';
import type { ContainerHealth, ContainerInfo, ContainerState, PortMapping } from './types';

export type JsonRecord = Record<string, unknown>;

const SHORT_ID_LENGTH = 12;
const HEALTH_PATTERN = /\s*\((?:health: )?(healthy|unhealthy|starting)\)/;
const EXIT_CODE_PATTERN = /^(?:Exited|Restarting) \((-?\d+)\)/;
const DOCKER_PORT_PATTERN = /(?::([\d-]+)->)?([\d-]+)\/(\w+)/g;
const DOCKER_PROJECT_PATTERN = /(?:^|,)com\.docker\.compose\.project=([^,]+)/;

/** By `State`, or by the first word of `Status`: Docker has no `State` before 20.10. */
const STATES_BY_WORD = new Map<string, ContainerState>([
  ['running', 'running'],
  ['up', 'running'],
  ['paused', 'paused'],
  ['restarting', 'restarting'],
  ['stopping', 'stopping'],
  ['exited', 'exited'],
  ['stopped', 'exited'],
  ['created', 'created'],
  ['configured', 'created'],
  ['initialized', 'created'],
  ['removing', 'removing'],
  ['removal', 'removing'],
  ['dead', 'dead'],
]);

function isRecord(value: unknown): value is JsonRecord {
  return typeof value === 'object' && value !== null;
}

export function readString(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

export function getShortId(containerId: string): string {
  return containerId.slice(0, SHORT_ID_LENGTH);
}

/** Reads Docker's one object a line, or Podman's one array. */
export function parseJsonRecords(stdout: string): JsonRecord[] {
  // A wrapper script can merge the runtime's stderr into stdout.
  const text = removeRuntimeWarnings(stdout).trim();
  try {
    const values: unknown[] = text.startsWith('[')
      ? JSON.parse(text)
      : text.split('\n').map(line => JSON.parse(line.trim() || 'null'));
    return values.filter(isRecord);
  } catch (cause) {
    throw new AppError('containerOutputInvalid', 'stdout is not JSON or JSON Lines', { cause });
  }
}

function parseState(state: string, status: string): ContainerState {
  const statusWord = status.includes('(Paused)') ? 'paused' : status.split(' ')[0];
  return STATES_BY_WORD.get((state || statusWord).toLowerCase()) ?? 'unknown';
}

/** Docker also lists the aliases of legacy links, such as `web/db`. */
function parseName(names: unknown): string | undefined {
  const allNames = Array.isArray(names) ? names.map(readString) : readString(names).split(',');
  return allNames.find(name => name !== '' && !name.includes('/'));
}

/** `--no-trunc` prints a Swarm task's image with its digest, and an untagged image as its whole ID. */
function shortenImage(image: string): string {
  const imageId = /^(?:sha256:)?([0-9a-f]{64})$/.exec(image)?.[1];
  return imageId ? getShortId(imageId) : image.split('@')[0];
}

/** Podman 3 has camel-case keys and no ranges. */
function parsePodmanPort(port: JsonRecord): PortMapping {
  const portCount = Number(port.range ?? 1);
  const formatRange = (firstPort: unknown): string =>
    portCount > 1 ? `${firstPort}-${Number(firstPort) + portCount - 1}` : String(firstPort);
  const hostPort = port.host_port ?? port.hostPort;
  return {
    hostPort: hostPort ? formatRange(hostPort) : null,
    containerPort: formatRange(port.container_port ?? port.containerPort),
    protocol: readString(port.protocol),
  };
}

function parseDockerPorts(text: string): PortMapping[] {
  return [...text.matchAll(DOCKER_PORT_PATTERN)].map(([, hostPort, containerPort, protocol]) => ({
    hostPort: hostPort ?? null,
    containerPort,
    protocol,
  }));
}

export function formatPort({ hostPort, containerPort, protocol }: PortMapping): string {
  return `${hostPort ? `${hostPort} → ` : ''}${containerPort}/${protocol}`;
}

/** Published ports come first. One that is published on both IPv4 and IPv6 is listed once. */
function parsePorts(value: unknown): PortMapping[] {
  const ports = Array.isArray(value)
    ? value.filter(isRecord).map(parsePodmanPort)
    : parseDockerPorts(readString(value));
  const uniquePorts = [...new Map(ports.map(port => [formatPort(port), port])).values()];
  return [
    ...uniquePorts.filter(port => port.hostPort !== null),
    ...uniquePorts.filter(port => port.hostPort === null),
  ];
}

function parseComposeProject(labels: unknown): string | null {
  const project = isRecord(labels)
    ? readString(labels['com.docker.compose.project'] ?? labels['io.podman.compose.project'])
    : DOCKER_PROJECT_PATTERN.exec(readString(labels))?.[1];
  return project || null;
}

function parseContainer(record: JsonRecord): ContainerInfo {
  const id = readString(record.ID ?? record.Id);
  if (!/^\w+$/.test(id)) {
    throw new AppError('containerOutputInvalid', `container ID "${id}" is not alphanumeric`);
  }
  const status = readString(record.Status);
  const exitCodeText = EXIT_CODE_PATTERN.exec(status)?.[1];
  return {
    id,
    name: parseName(record.Names) ?? getShortId(id),
    image: shortenImage(readString(record.Image)),
    state: parseState(readString(record.State), status),
    // Podman before 4.4 prints "Up 6 hours ago".
    status: status.replace(HEALTH_PATTERN, '').replace(/^(Up .*) ago$/, '$1'),
    health: (HEALTH_PATTERN.exec(status)?.[1] as ContainerHealth | undefined) ?? null,
    exitCode: exitCodeText === undefined ? null : Number(exitCodeText),
    ports: parsePorts(record.Ports),
    composeProject: parseComposeProject(record.Labels),
  };
}

/** Parses the JSON output of `ps`. Throws `containerOutputInvalid`. */
export function parseContainerList(stdout: string): ContainerInfo[] {
  return parseJsonRecords(stdout).map(parseContainer);
}
