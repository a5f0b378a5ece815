import type { Server } from '../../types/server';
import { APP_VERSION } from '../../utils/appVersion';
import { escapeRegExp } from '../../utils/escapeRegExp';
import { redactSecrets } from '../ai/redaction';

const MAX_REPORT_LENGTH = 16_000;
const IPV4_ADDRESS_PATTERN = /\d{1,3}(?:\.\d{1,3}){3}/;

function redactServers(text: string, servers: Server[]): string {
  const patterns = servers
    .flatMap(({ name, hostname, username }) => [name, hostname, username])
    .filter(value => value !== '')
    // Longest first, since a name is often the start of its hostname.
    .sort((first, second) => second.length - first.length)
    .map(escapeRegExp);
  const alternatives = [...patterns, IPV4_ADDRESS_PATTERN.source].join('|');
  return text.replace(new RegExp(`(?<!\\w)(?:${alternatives})(?!\\w)`, 'gi'), '[server]');
}

/** Returns the report's text, without secrets and without anything that identifies a server. */
export function formatCrashReport(
  error: unknown,
  componentStack: string,
  servers: Server[],
): string {
  const stack = (error instanceof Error && error.stack) || String(error);
  const text = redactServers(redactSecrets(`${stack}\n${componentStack}`).text, servers);
  return `${text.slice(0, MAX_REPORT_LENGTH).trim()}\n\nRackside ${APP_VERSION}`;
}
