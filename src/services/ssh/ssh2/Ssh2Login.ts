import type { Client, ConnectConfig } from 'ssh2';
import type { SocketFactory, TcpSocket } from '../../../types/socket';
import type { HostKey, SshConnectOptions } from '../../../types/ssh';
import type { SshCrypto } from '../../../types/sshCrypto';
import { AppError } from '../../../utils/errors/AppError';
import { loadSsh2 } from '../loadSsh2';
import { AuthenticationSequence } from './AuthenticationSequence';
import { convertHandshakeError, convertSocketError } from './convertErrors';
import { listHostKeyAlgorithms, parseHostKey } from './hostKeys';
import { Ssh2Connection } from './Ssh2Connection';

/** For SFTP and tunnels, whose users limit their own data in flight. It must never be the limit. */
const TRANSFER_WINDOW_BYTES = 16 * 1024 * 1024;
/** A push-based second factor holds the server's reply until the user approves, for about a minute. */
const AUTHENTICATION_STEP_TIMEOUT_MS = 75_000;

export interface Ssh2Settings {
  crypto: SshCrypto;
  openSocket: SocketFactory;
  /** The receive window of a terminal's channel. */
  shellWindowBytes: number;
  /** How long the server may take to accept the socket and present its host key. */
  connectTimeoutMs: number;
}

interface LoginListener {
  onSuccess(connection: Ssh2Connection): void;
  onFailure(error: unknown): void;
}

/** One attempt to log in: socket, key exchange, host key check, authentication. */
export class Ssh2Login {
  private readonly socketAbortController = new AbortController();
  private socket: TcpSocket | null = null;
  private authentication: AuthenticationSequence | null = null;
  private hasReceivedHostKey = false;
  private trustedFingerprint: string | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private isFinished = false;

  constructor(
    private readonly settings: Ssh2Settings,
    private readonly options: SshConnectOptions,
    private readonly listener: LoginListener,
  ) {}

  start(): void {
    if (this.options.signal?.aborted) {
      this.cancelLogin();
      return;
    }
    this.options.signal?.addEventListener('abort', this.cancelLogin);
    this.startTimer(this.settings.connectTimeoutMs);
    this.openSocket()
      .then(socket => (this.isFinished ? socket.destroy() : this.startHandshake(socket)))
      .catch(this.failLogin);
  }

  private async openSocket(): Promise<TcpSocket> {
    const { hostname, port, jumpConnection } = this.options;
    if (jumpConnection instanceof Ssh2Connection) {
      return jumpConnection.openTunnel({ hostname, port });
    }
    if (jumpConnection) {
      throw new AppError('jumpForwardingDenied', 'jumpConnection belongs to another transport');
    }
    try {
      return await this.settings.openSocket({ hostname, port }, this.socketAbortController.signal);
    } catch (error) {
      throw convertSocketError(error as Error);
    }
  }

  private startHandshake(socket: TcpSocket): void {
    this.socket = socket;
    const client = new (loadSsh2(this.settings.crypto).Client)();
    client.on('error', error => this.handleClientError(error));
    client.on('end', () => this.handleClientError(new Error('the server ended the connection')));
    client.on('close', () => this.handleClientError(new Error('the socket closed')));
    client.on('change password', () =>
      this.failLogin(new AppError('loginPasswordExpired', 'the server requires a new password')),
    );
    client.on('ready', () => this.completeLogin(client, socket));
    client.connect({
      sock: socket as unknown as ConnectConfig['sock'],
      username: this.options.username,
      algorithms: { serverHostKey: listHostKeyAlgorithms(this.options.preferredHostKeyType) },
      windowSize: TRANSFER_WINDOW_BYTES,
      // ssh2's timer would keep running while the user reads a prompt.
      readyTimeout: 0,
      // Must return undefined: ssh2 takes any other value as the verdict, and a Promise is truthy.
      hostVerifier: (keyBlob: Buffer, sendVerdict: (isTrusted: boolean) => void): undefined => {
        this.verifyHostKey(parseHostKey(keyBlob, this.settings.crypto), sendVerdict);
      },
      authHandler: this.createAuthHandler(),
    });
  }

  private verifyHostKey(hostKey: HostKey, sendVerdict: (isTrusted: boolean) => void): void {
    if (this.hasReceivedHostKey) {
      // A rekey must present the key of the first exchange.
      sendVerdict(hostKey.fingerprint === this.trustedFingerprint);
      return;
    }
    this.hasReceivedHostKey = true;
    this.runCallback(() => this.options.verifyHostKey(hostKey))
      .then(() => {
        this.trustedFingerprint = hostKey.fingerprint;
        sendVerdict(true);
      })
      .catch(this.failLogin);
  }

  private createAuthHandler(): ConnectConfig['authHandler'] {
    const { options } = this;
    const sequence = new AuthenticationSequence(
      {
        username: options.username,
        getPrivateKey: () => this.runCallback(() => options.getPrivateKey()),
        getPassword: () => this.runCallback(() => options.getPassword()),
        answerChallenge: challenge => this.runCallback(() => options.answerChallenge(challenge)),
      },
      this.failLogin,
    );
    this.authentication = sequence;
    return (offeredNames, wasLastMethodAccepted, startMethod) => {
      sequence
        .selectNextMethod(offeredNames, wasLastMethodAccepted)
        .then(startMethod)
        .catch(this.failLogin);
    };
  }

  /** Stops the timer during `callback`, which may wait for the user. */
  private async runCallback<Result>(callback: () => Promise<Result>): Promise<Result> {
    clearTimeout(this.timer);
    const result = await callback();
    if (this.isFinished) {
      throw new AppError('loginInterrupted', 'the login ended during a callback');
    }
    this.startTimer(AUTHENTICATION_STEP_TIMEOUT_MS);
    return result;
  }

  private startTimer(timeoutMs: number): void {
    this.timer = setTimeout(
      () => this.failLogin(new AppError('connectionTimedOut', `no reply within ${timeoutMs} ms`)),
      timeoutMs,
    );
  }

  private handleClientError(error: Error): void {
    const code = this.authentication?.findRejectionCode(error) ?? 'loginInterrupted';
    this.failLogin(
      this.hasReceivedHostKey
        ? new AppError(code, error.message, { cause: error })
        : convertHandshakeError(error),
    );
  }

  private completeLogin(client: Client, socket: TcpSocket): void {
    if (this.isFinished) {
      return;
    }
    this.markFinished();
    const { shellWindowBytes } = this.settings;
    const onConnectionLost = (): void => this.options.onConnectionLost();
    this.listener.onSuccess(
      new Ssh2Connection({ client, socket, shellWindowBytes, onConnectionLost }),
    );
  }

  private readonly cancelLogin = (): void => {
    this.failLogin(new AppError('cancelled', 'signal aborted the login'));
  };

  private readonly failLogin = (error: unknown): void => {
    if (this.isFinished) {
      return;
    }
    this.markFinished();
    if (this.socket) {
      this.socket.destroy();
    } else {
      this.socketAbortController.abort();
    }
    this.listener.onFailure(error);
  };

  private markFinished(): void {
    this.isFinished = true;
    clearTimeout(this.timer);
    this.options.signal?.removeEventListener('abort', this.cancelLogin);
  }
}
