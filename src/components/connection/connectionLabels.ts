import type { ConnectionState, ConnectionStatus } from '../../services/ssh/connectionState';
import { RETRY_DELAYS_MS } from '../../services/ssh/retryPolicy';
import type { Tone } from '../../theme';
import { formatCount } from '../../utils/format';

export const STATUS_APPEARANCES: Record<ConnectionStatus, { label: string; tone: Tone }> = {
  connecting: { label: 'Connecting…', tone: 'warning' },
  connected: { label: 'Connected', tone: 'primary' },
  reconnecting: { label: 'Reconnecting…', tone: 'warning' },
  disconnected: { label: 'Disconnected', tone: 'error' },
  failed: { label: 'Not connected', tone: 'error' },
};

/** Returns "try 2 of 3". */
export function formatAttempt(attemptNumber: number): string {
  return `try ${attemptNumber} of ${RETRY_DELAYS_MS.length}`;
}

/** Returns "3 terminals · 24 ms" or "Reconnecting, try 2 of 3". */
export function summarizeConnection(state: ConnectionState, terminalCount: number): string {
  const { label } = STATUS_APPEARANCES[state.status];
  if (state.retry) {
    return `Reconnecting, ${formatAttempt(state.retry.attemptNumber)}`;
  }
  if (state.status !== 'connected') {
    return label;
  }
  const activity = terminalCount > 0 ? formatCount(terminalCount, 'terminal') : label;
  return state.latencyMs === null ? activity : `${activity} · ${state.latencyMs} ms`;
}

/** Returns "W1" for "web-01", "DP" for "db-primary" and "NA" for "nas". */
export function abbreviateServerName(name: string): string {
  const words = name.match(/\d+|[^\d\s._()-]+/g) ?? [name];
  const [firstLetter = '', secondLetter = ''] = Array.from(words[0]);
  if (words.length === 1) {
    return (firstLetter + secondLetter).toUpperCase();
  }
  const lastWord = words[words.length - 1];
  const suffix = /^\d/.test(lastWord) ? Number(lastWord.slice(-2)) : Array.from(words[1])[0];
  return `${firstLetter}${suffix}`.toUpperCase();
}

/** Returns `ed25519`, `ecdsa` or `rsa`, as `ssh-keygen -t` and the host key files name the type. */
export function formatHostKeyType(keyType: string): string {
  return keyType.replace(/^ssh-|-sha2-.*$/g, '');
}
