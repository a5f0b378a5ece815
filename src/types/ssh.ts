import type { SftpClient } from './sftp';

export interface SshEndpoint {
  hostname: string;
  port: number;
}

export interface HostKey {
  /** The key type as `authorized_keys` spells it, such as `ssh-ed25519` or `ssh-rsa`. */
  keyType: string;
  /** `SHA256:` and unpadded base64, as `ssh-keygen -l` prints it. */
  fingerprint: string;
}

/** One round of keyboard-interactive authentication. */
export interface AuthenticationChallenge {
  name: string;
  instructions: string;
  prompts: { text: string; isEchoed: boolean }[];
}

/** A callback that rejects fails `connect` with the same error. No timeout runs during a callback. */
export interface SshConnectOptions extends SshEndpoint {
  username: string;
  /** The connection to tunnel through, for a server behind a jump host. */
  jumpConnection?: SshConnection;
  /** The type of the stored host key, which is negotiated first. */
  preferredHostKeyType?: string;
  signal?: AbortSignal;
  /** Called before any credential is requested. Resolves only if the key is trusted. */
  verifyHostKey(hostKey: HostKey): Promise<void>;
  /** Resolves an unencrypted OpenSSH private key, or null to skip public key authentication. */
  getPrivateKey(): Promise<string | null>;
  /** Resolves the password, or null to skip password authentication. */
  getPassword(): Promise<string | null>;
  answerChallenge(challenge: AuthenticationChallenge): Promise<string[]>;
  /** Called once when an established connection ends, unless `close` ended it. */
  onConnectionLost(): void;
}

export interface TerminalSize {
  columnCount: number;
  rowCount: number;
}

export interface ChannelExit {
  /** Null if the server sent no exit status. */
  exitCode: number | null;
  isConnectionLost: boolean;
}

export interface ChannelListener {
  onStdout(bytes: Uint8Array): void;
  onStderr(bytes: Uint8Array): void;
  /** Called once, after the last output. */
  onClose(exit: ChannelExit): void;
}

export interface SshChannel {
  /** A string is sent as UTF-8. */
  write(data: Uint8Array | string): void;
  /** Sends EOF. */
  endInput(): void;
  resize(size: TerminalSize): void;
  pause(): void;
  resume(): void;
  close(): void;
}

export interface ShellOptions {
  size: TerminalSize;
  /** Runs on the pseudo-terminal instead of the login shell. */
  command?: string;
}

export interface SshConnection {
  openShell(options: ShellOptions, listener: ChannelListener): Promise<SshChannel>;
  /** Resolves after the server has accepted the command. */
  openExec(command: string, listener: ChannelListener): Promise<SshChannel>;
  /** `onClose` is called if the SFTP channel ends, which it can do while the connection lives. */
  openSftp(onClose?: () => void): Promise<SftpClient>;
  /** Resolves the duration of one round trip in milliseconds. */
  measureLatency(): Promise<number>;
  /** Shows that a link is alive while a transfer delays the reply to `measureLatency`. */
  getReceivedByteCount?(): Promise<number>;
  close(): void;
}

export interface SshTransport {
  connect(options: SshConnectOptions): Promise<SshConnection>;
  /** Opens and closes a TCP connection, without logging in. */
  checkReachability(endpoint: SshEndpoint): Promise<boolean>;
}
