/**
 * `connecting` and `failed` occur only before the first login. After it, a lost connection is
 * `reconnecting` during and between attempts, and `disconnected` when they have stopped.
 */
export type ConnectionStatus =
  'connecting' | 'connected' | 'reconnecting' | 'disconnected' | 'failed';

export interface ConnectionState {
  status: ConnectionStatus;
  /** Why the connection ended or the last attempt failed, for `describeError`. Otherwise null. */
  error: unknown;
  /** The automatic retry that is scheduled or running. `nextAttemptAt` is a wall clock time. */
  retry: { attemptNumber: number; nextAttemptAt: number } | null;
  latencyMs: number | null;
  hostKeyType: string | null;
  /** False if only a schedule, a batch run or a server behind this one uses the connection. */
  isOpenedByUser: boolean;
}

export interface ConnectionsState {
  /** A server without an entry is idle. */
  statesByServerId: Record<string, ConnectionState | undefined>;
}
