import type { Unsubscribe } from '../../types/device';
import type { SftpClient } from '../../types/sftp';
import type { ChannelListener, ShellOptions, SshChannel } from '../../types/ssh';

export interface ExecOptions {
  /** Exempts a channel that stays open, such as a log stream, from the queue of short commands. */
  isLongLived?: boolean;
  /** For a channel that may go unused: the session limit rejects it, without a wait or another login. */
  isSpeculative?: boolean;
  /** Removes a command that has not started from the queue, which rejects with `cancelled`. */
  signal?: AbortSignal;
}

/**
 * One login to a server. After it has closed, every method rejects with `connectionLost`; a
 * reconnect makes a new one, so that no command is ever replayed.
 */
export interface ServerConnection {
  readonly serverId: string;
  openShell(options: ShellOptions, listener: ChannelListener): Promise<SshChannel>;
  /** Resolves after the server has accepted the command. */
  openExec(command: string, listener: ChannelListener, options?: ExecOptions): Promise<SshChannel>;
  /** Resolves the SFTP client that all features share. Call it for each operation. */
  getSftp(): Promise<SftpClient>;
  /** The listener is called once, whether the connection was lost or closed. */
  subscribeToClose(listener: () => void): Unsubscribe;
}
