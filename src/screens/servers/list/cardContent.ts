import type { MetricSummary } from '../../../hooks/useMetricSummary';
import type { ServerStatus } from '../../../services/servers/serverStatus';
import { formatAddress } from '../../../services/ssh/hostIdentity';
import type { Server } from '../../../types/server';
import { formatDateTime } from '../../../utils/format';
import { OS_FAMILIES } from '../osFamilies';

/** Twice the longest sampling interval, so an older sample means that sampling has stopped. */
const MAX_CURRENT_SAMPLE_AGE_MS = 10 * 60_000;

const STATUS_LABELS: Record<ServerStatus, string> = {
  online: 'Online',
  connecting: 'Connecting',
  reconnecting: 'Reconnecting',
  waking: 'Waking…',
  offline: 'Offline',
  checking: 'Checking…',
  unknown: 'Unknown',
};

export interface CardSources {
  server: Server;
  status: ServerStatus;
  summary: MetricSummary | null;
  osName: string | undefined;
  jumpServerName: string | undefined;
  lastSeenAt: number | undefined;
  currentTime: number;
}

export interface Usage {
  label: string;
  percent: number;
}

/** What a card shows, in either layout. */
export interface CardContent {
  server: Server;
  status: ServerStatus;
  statusLabel: string;
  /** False greys the card out, because nothing shows that the server is running. */
  isActive: boolean;
  osLabel: string;
  cpu: (Usage & { recentPercents: number[] }) | null;
  /** Memory and disk. */
  usages: Usage[];
  /** Shown when `usages` is empty. */
  note: string;
}

function formatOsLabel({ server, osName }: CardSources): string {
  const familyLabel = OS_FAMILIES[server.osFamily].label;
  if (!osName) {
    return familyLabel;
  }
  return osName.includes(familyLabel) ? osName : `${familyLabel} · ${osName}`;
}

function formatNote(sources: CardSources, isActive: boolean): string {
  const { server, status, summary, jumpServerName, currentTime } = sources;
  if (isActive) {
    return server.osFamily === 'windows' ? 'No metrics or containers on Windows' : 'No metrics yet';
  }
  if (status === 'unknown' && server.jumpServerId !== null) {
    return jumpServerName ? `Behind ${jumpServerName}` : 'Jump host missing';
  }
  const lastSeenAt = Math.max(sources.lastSeenAt ?? 0, summary?.sampledAt ?? 0);
  if (lastSeenAt === 0) {
    return 'Not seen yet';
  }
  const dateTime = formatDateTime(lastSeenAt, currentTime);
  return `Last seen ${dateTime[0].toLowerCase()}${dateTime.slice(1)}`;
}

function getCpuUsage({ summary, currentTime }: CardSources, isActive: boolean): CardContent['cpu'] {
  if (summary === null || summary.cpuPct === null) {
    return null;
  }
  const isCurrent = isActive && currentTime - summary.sampledAt < MAX_CURRENT_SAMPLE_AGE_MS;
  return {
    label: isCurrent ? 'CPU' : 'last CPU',
    percent: Math.round(summary.cpuPct),
    recentPercents: summary.recentCpuPcts,
  };
}

function listUsages({ memUsedPct, diskUsedPct }: MetricSummary): Usage[] {
  return Object.entries({ Memory: memUsedPct, Disk: diskUsedPct }).flatMap(([label, percent]) =>
    percent === null ? [] : [{ label, percent: Math.round(percent) }],
  );
}

export function buildCardContent(sources: CardSources): CardContent {
  const { server, status, summary } = sources;
  const isActive = status === 'online' || status === 'reconnecting';
  return {
    server,
    status,
    statusLabel: STATUS_LABELS[status],
    isActive,
    osLabel: formatOsLabel(sources),
    cpu: getCpuUsage(sources, isActive),
    usages: isActive && summary ? listUsages(summary) : [],
    note: formatNote(sources, isActive),
  };
}

export function formatAccessibilityLabel(content: CardContent): string {
  const { server, statusLabel, osLabel, cpu, usages, note } = content;
  const figures = (cpu ? [cpu, ...usages] : usages).map(
    usage => `${usage.label} ${usage.percent}%`,
  );
  const notes = usages.length === 0 ? [note] : [];
  return [server.name, formatAddress(server), statusLabel, osLabel, ...figures, ...notes].join(
    ', ',
  );
}
