import { createStore } from 'zustand/vanilla';
import type { Server } from '../../types/server';
import type { HostKey } from '../../types/ssh';
import { AppError, hasErrorCode } from '../../utils/errors/AppError';
import { ListenerSet } from '../../utils/ListenerSet';
import { listDependentServers } from '../servers/jumpHosts';
import type { ConnectionsState, ConnectionState } from './connectionState';
import { ConnectionStateMachine, type Lease } from './ConnectionStateMachine';
import { listJumpServers } from './hostIdentity';
import { JumpHostError } from './JumpHostError';
import { logInToServer, type Login, type LoginOptions, type LoginServices } from './logInToServer';
import type { PooledConnection } from './PooledConnection';
import { hasSameLogin, isSavedCredentialRejected } from './retryPolicy';
import type { ServerConnection } from './ServerConnection';

export type ConnectionLease = Lease<ServerConnection>;

export interface LeaseOptions {
  /** True if the user has just asked for this. Otherwise a prompt fails with `loginNeedsUser`. */
  canPrompt: boolean;
  /** Cancels the wait. It has no effect on a granted lease. */
  signal?: AbortSignal;
}

export interface ConnectionTestResult {
  hostKey: HostKey;
  latencyMs: number;
}

/** Owns the one connection of each server, which all features share. */
export class ConnectionManager {
  readonly store = createStore<ConnectionsState>(() => ({ statesByServerId: {} }));

  private readonly disconnectListeners = new ListenerSet<string>();
  /** The listener receives the ID of a server that the user has disconnected or deleted. */
  readonly subscribeToDisconnects = this.disconnectListeners.subscribe;

  private readonly machinesByServerId = new Map<string, ConnectionStateMachine>();
  /** Saved credentials that are not sent again until the user asks for it or edits them. */
  private readonly rejectionsByServerId = new Map<string, { server: Server; error: unknown }>();

  constructor(private readonly services: LoginServices) {}

  /**
   * Resolves the open connection, or opens one that stays open until `disconnectServer`. During
   * automatic retries it waits for their result.
   */
  async connectServer(serverId: string): Promise<ServerConnection> {
    const abortController = new AbortController();
    const unsubscribe = this.subscribeToDisconnects(disconnectedId => {
      if (disconnectedId === serverId) {
        abortController.abort();
      }
    });
    const machine = this.getMachine(serverId);
    machine.setOpenedByUser(true);
    const lease = await machine.acquireLease(true, abortController.signal).finally(unsubscribe);
    lease.release();
    return lease.connection;
  }

  /** For the user's "Reconnect" or "Try again": it neither waits for a retry nor skips a credential. */
  reconnectServer(serverId: string): Promise<ServerConnection> {
    this.forgetJumpRejections(this.services.servers.findRecord(serverId));
    this.prepareManualAttempt(serverId);
    return this.connectServer(serverId);
  }

  /** The connection closes with its last lease, unless the user has opened it. */
  acquireConnection(serverId: string, options: LeaseOptions): Promise<ConnectionLease> {
    if (options.canPrompt) {
      this.prepareManualAttempt(serverId);
    }
    return this.getMachine(serverId).acquireLease(options.canPrompt, options.signal);
  }

  /** A connection that has leases stays open for them. */
  disconnectServer(serverId: string): void {
    this.disconnectListeners.emit(serverId);
    this.machinesByServerId.get(serverId)?.setOpenedByUser(false);
  }

  /** Logs in to `server`, which need not be saved, on a connection of its own. */
  async testConnection(server: Server, signal?: AbortSignal): Promise<ConnectionTestResult> {
    this.forgetJumpRejections(server);
    const options = { canPrompt: () => true, signal, onConnectionLost: () => {} };
    const login = await this.openLogin(server, options);
    try {
      const latencyMs = await login.sshConnection.measureLatency();
      return { hostKey: login.hostKey, latencyMs: Math.max(1, Math.round(latencyMs)) };
    } finally {
      login.close();
    }
  }

  /** Probes each open connection, and retries those that failed for lack of a network. */
  checkConnections(): void {
    this.machinesByServerId.forEach(machine => machine.checkConnection());
  }

  /** Closes the connection, leases included, because it leads to the server's former address. */
  closeRedirectedServer(serverId: string): void {
    this.disconnectListeners.emit(serverId);
    const error = new AppError('serverRedirected', `the address of server ${serverId} changed`);
    this.machinesByServerId.get(serverId)?.closeAsFailed(error);
  }

  /** Closes the connection of a deleted server, leases included. */
  removeServer(serverId: string): void {
    this.disconnectListeners.emit(serverId);
    const error = new AppError('serverMissing', `server ${serverId} was deleted`);
    this.machinesByServerId.get(serverId)?.close(error);
    this.machinesByServerId.delete(serverId);
    this.rejectionsByServerId.delete(serverId);
  }

  closeAllConnections(): void {
    const error = new AppError('cancelled', 'the connection manager was disposed');
    this.machinesByServerId.forEach(machine => machine.close(error));
  }

  private prepareManualAttempt(serverId: string): void {
    this.rejectionsByServerId.delete(serverId);
    this.getMachine(serverId).skipRetries();
  }

  private forgetJumpRejections(server: Server | undefined): void {
    const { servers } = this.services;
    for (const rejectedId of this.rejectionsByServerId.keys()) {
      const dependentIds = listDependentServers(rejectedId, servers.listRecords()).map(
        ({ id }) => id,
      );
      if ([rejectedId, ...dependentIds].some(id => id === server?.jumpServerId)) {
        this.rejectionsByServerId.delete(rejectedId);
      }
    }
  }

  /**
   * Keeps a rejected password or key blocked, because a batch run would send it once for each server
   * behind the jump host. The user can correct a mistyped code at the next prompt.
   */
  private acquireJumpLease(
    jumpServerId: string,
    { canPrompt, signal }: LeaseOptions,
  ): Promise<Lease<PooledConnection>> {
    const rejection = this.rejectionsByServerId.get(jumpServerId);
    if (canPrompt && (!rejection || hasErrorCode(rejection.error, 'loginAnswerRejected'))) {
      this.prepareManualAttempt(jumpServerId);
    }
    return this.getMachine(jumpServerId).acquireLease(canPrompt, signal);
  }

  private getMachine(serverId: string): ConnectionStateMachine {
    const machine =
      this.machinesByServerId.get(serverId) ??
      new ConnectionStateMachine({
        serverId,
        clock: this.services.platform.clock,
        openLogin: options => this.openSavedLogin(serverId, options),
        onStateChange: state => this.publishState(serverId, state),
      });
    this.machinesByServerId.set(serverId, machine);
    return machine;
  }

  private publishState(serverId: string, state: ConnectionState | null): void {
    const statesByServerId = { ...this.store.getState().statesByServerId };
    if (state) {
      statesByServerId[serverId] = state;
    } else {
      delete statesByServerId[serverId];
    }
    this.store.setState({ statesByServerId });
  }

  private async openSavedLogin(serverId: string, options: LoginOptions): Promise<Login> {
    const server = this.services.servers.findRecord(serverId);
    if (!server) {
      throw new AppError('serverMissing', `no server has the ID ${serverId}`);
    }
    const rejection = this.rejectionsByServerId.get(serverId);
    if (rejection && hasSameLogin(rejection.server, server)) {
      throw rejection.error;
    }
    this.rejectionsByServerId.delete(serverId);
    try {
      return await this.openLogin(server, options);
    } catch (error) {
      if (isSavedCredentialRejected(error, server)) {
        this.rejectionsByServerId.set(serverId, { server, error });
      }
      throw error;
    }
  }

  private async openLogin(server: Server, options: LoginOptions): Promise<Login> {
    const jumpServer = listJumpServers(server, this.services.servers).pop();
    if (!this.services.platform.network.getState().isConnected) {
      throw new AppError('noNetwork', 'no network is attached');
    }
    return jumpServer
      ? this.openTunneledLogin(server, jumpServer, options)
      : logInToServer(this.services, server, options);
  }

  /** The login holds a lease on the connection of `jumpServer` until it closes. */
  private async openTunneledLogin(
    server: Server,
    jumpServer: Server,
    options: LoginOptions,
  ): Promise<Login> {
    const leaseOptions = { canPrompt: options.canPrompt(), signal: options.signal };
    const lease = await this.acquireJumpLease(jumpServer.id, leaseOptions).catch(error => {
      const isFirstReport = error instanceof AppError && !(error instanceof JumpHostError);
      throw isFirstReport ? new JumpHostError(error, jumpServer.name) : error;
    });
    try {
      const jumpConnection = lease.connection.firstLogin.sshConnection;
      const login = await logInToServer(this.services, server, options, jumpConnection);
      const unsubscribe = lease.connection.subscribeToClose(() => options.onConnectionLost());
      const close = (): void => {
        unsubscribe();
        login.close();
        lease.release();
      };
      return { ...login, close };
    } catch (error) {
      lease.release();
      throw error;
    }
  }
}
