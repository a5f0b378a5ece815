import type { Clock } from '../../types/device';
import { AppError, hasErrorCode } from '../../utils/errors/AppError';
import type { ConnectionState } from './connectionState';
import type { Login, LoginOptions } from './logInToServer';
import { PooledConnection } from './PooledConnection';
import { isTransientError, RETRY_DELAYS_MS } from './retryPolicy';

interface StateMachineOptions {
  serverId: string;
  clock: Clock;
  openLogin(options: LoginOptions): Promise<Login>;
  /** Receives null when the server becomes idle. */
  onStateChange(state: ConnectionState | null): void;
}

/** One caller's claim on the connection, from its request until its release or a loss. */
interface Claim {
  canPrompt: boolean;
  resolve(connection: PooledConnection): void;
  reject(error: unknown): void;
}

export interface Lease<Connection> {
  connection: Connection;
  release(): void;
}

const EMPTY_DETAILS = { error: null, retry: null, latencyMs: null, hostKeyType: null };

/** The connection of one server: who needs it, the current login attempt, and the retries. */
export class ConnectionStateMachine {
  private readonly claims = new Set<Claim>();
  private state: ConnectionState | null = null;
  private connection: PooledConnection | null = null;
  private attempt: { abortController: AbortController; canPrompt: boolean } | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isOpenedByUser = false;

  constructor(private readonly options: StateMachineOptions) {}

  /** While true, the connection stays open without a lease, and is retried after a loss. */
  setOpenedByUser(isOpenedByUser: boolean): void {
    if (this.isOpenedByUser === isOpenedByUser) {
      return;
    }
    this.isOpenedByUser = isOpenedByUser;
    this.updatePromptPermission();
    this.closeIfUnused();
    if (this.state) {
      this.setState(this.state);
    }
  }

  /** Waits for the attempt or the retries in progress. With neither, it starts an attempt. */
  async acquireLease(canPrompt: boolean, signal?: AbortSignal): Promise<Lease<PooledConnection>> {
    let claim!: Claim;
    const request = new Promise<PooledConnection>((resolve, reject) => {
      claim = { canPrompt, resolve, reject };
    });
    const release = (): void => {
      this.claims.delete(claim);
      this.updatePromptPermission();
      this.closeIfUnused();
    };
    const cancelRequest = (): void => {
      claim.reject(new AppError('cancelled', 'signal aborted the request for a connection'));
      release();
    };
    signal?.addEventListener('abort', cancelRequest);
    this.claims.add(claim);
    if (signal?.aborted) {
      cancelRequest();
    } else if (this.connection) {
      claim.resolve(this.connection);
    } else if (!this.state?.retry) {
      this.startAttempt(canPrompt);
    }
    try {
      return { connection: await request, release };
    } finally {
      signal?.removeEventListener('abort', cancelRequest);
    }
  }

  /** Replaces automatic retries, if any are in progress, with an attempt that may prompt. */
  skipRetries(): void {
    if (this.state?.retry) {
      this.cancelAttempt();
      this.startAttempt(true);
    }
  }

  /** Checks the connection after a return to the foreground or a network change. */
  checkConnection(): void {
    if (this.connection) {
      this.connection.probe();
    } else if (this.state?.status === 'failed') {
      // The user comes back from granting the permission, so a prompt is no surprise.
      const wasDenied = hasErrorCode(this.state.error, 'localNetworkDenied');
      if (wasDenied || hasErrorCode(this.state.error, 'noNetwork')) {
        this.startAttempt(wasDenied);
      }
    } else if (this.state && !this.attempt && isTransientError(this.state.error)) {
      this.scheduleRetry(1, 0, this.state.error);
    }
  }

  /** Closes the connection, whoever holds it, and rejects waiting callers with `error`. */
  close(error: unknown): void {
    this.isOpenedByUser = false;
    this.closeAsFailed(error);
  }

  /** Like `close`, but a server that the user has opened keeps `error` as its state. */
  closeAsFailed(error: unknown): void {
    this.cancelAttempt();
    this.rejectClaims(error);
    this.closeConnection(() =>
      this.setState(this.isOpenedByUser ? { ...EMPTY_DETAILS, status: 'failed', error } : null),
    );
  }

  /** An attempt that the user has cancelled can continue for a schedule, which must not prompt. */
  private updatePromptPermission(): void {
    if (this.attempt && !this.isOpenedByUser) {
      this.attempt.canPrompt &&= [...this.claims].some(claim => claim.canPrompt);
    }
  }

  private closeIfUnused(): void {
    if (this.state && !this.isOpenedByUser && this.claims.size === 0) {
      this.close(null);
    }
  }

  private startAttempt(canPrompt: boolean): void {
    if (this.attempt) {
      this.attempt.canPrompt ||= canPrompt;
      return;
    }
    const isFirstLogin = this.state === null || this.state.status === 'failed';
    this.runAttempt(canPrompt);
    this.setState({ ...EMPTY_DETAILS, status: isFirstLogin ? 'connecting' : 'reconnecting' });
  }

  private runAttempt(canPrompt: boolean): void {
    const attempt = { abortController: new AbortController(), canPrompt };
    const { signal } = attempt.abortController;
    const onConnectionLost = (): void => {
      if (!signal.aborted) {
        this.handleLoss();
      }
    };
    this.attempt = attempt;
    this.options.openLogin({ signal, canPrompt: () => attempt.canPrompt, onConnectionLost }).then(
      login => (signal.aborted ? login.close() : this.handleLogin(login)),
      error => (signal.aborted ? undefined : this.handleFailure(error)),
    );
  }

  private cancelAttempt(): void {
    clearTimeout(this.retryTimer);
    this.attempt?.abortController.abort();
    this.attempt = null;
  }

  private handleLogin(login: Login): void {
    const onConnectionLost = (): void => this.handleLoss();
    const connection = new PooledConnection(this.options.serverId, login, {
      openExtraLogin: signal =>
        this.options.openLogin({ signal, canPrompt: () => this.isOpenedByUser, onConnectionLost }),
      onLatency: latencyMs => this.setConnected(login, Math.max(1, Math.round(latencyMs))),
      onConnectionLost,
    });
    this.attempt = null;
    this.connection = connection;
    this.claims.forEach(claim => claim.resolve(connection));
    this.setConnected(login, null);
  }

  private handleLoss(): void {
    if (!this.connection) {
      return;
    }
    this.claims.clear();
    const error = new AppError('connectionLost', `lost server ${this.options.serverId}`);
    this.closeConnection(() =>
      this.isOpenedByUser ? this.scheduleRetry(1, RETRY_DELAYS_MS[0], error) : this.setState(null),
    );
  }

  private handleFailure(error: unknown): void {
    this.attempt = null;
    const retryCount = this.state?.retry?.attemptNumber;
    if (!this.isOpenedByUser) {
      this.close(error);
    } else if (retryCount && retryCount < RETRY_DELAYS_MS.length && isTransientError(error)) {
      this.scheduleRetry(retryCount + 1, RETRY_DELAYS_MS[retryCount], error);
    } else {
      const status = this.state?.status === 'connecting' ? 'failed' : 'disconnected';
      this.rejectClaims(error);
      this.setState({ ...EMPTY_DETAILS, status, error });
    }
  }

  private scheduleRetry(attemptNumber: number, delayMs: number, error: unknown): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.runAttempt(false), delayMs);
    const retry = { attemptNumber, nextAttemptAt: this.options.clock.getTime() + delayMs };
    this.setState({ ...EMPTY_DETAILS, status: 'reconnecting', error, retry });
  }

  /** `updateState` runs first, so that the listeners of the connection read the new state. */
  private closeConnection(updateState: () => void): void {
    const { connection } = this;
    this.connection = null;
    updateState();
    connection?.close();
  }

  private rejectClaims(error: unknown): void {
    this.claims.forEach(claim => claim.reject(error));
    this.claims.clear();
  }

  private setConnected({ hostKey }: Login, latencyMs: number | null): void {
    const hostKeyType = hostKey.keyType;
    this.setState({ ...EMPTY_DETAILS, status: 'connected', hostKeyType, latencyMs });
  }

  private setState(state: Omit<ConnectionState, 'isOpenedByUser'> | null): void {
    this.state = state && { ...state, isOpenedByUser: this.isOpenedByUser };
    this.options.onStateChange(this.state);
  }
}
