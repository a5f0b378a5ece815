import type { Client, ClientCallback, ClientChannel } from 'ssh2';
import type { SftpClient } from '../../../types/sftp';
import type { TcpSocket } from '../../../types/socket';
import type {
  ChannelListener,
  ShellOptions,
  SshChannel,
  SshConnection,
  SshEndpoint,
} from '../../../types/ssh';
import { ListenerSet } from '../../../utils/ListenerSet';
import { convertSessionError, convertSftpStartError, convertTunnelError } from './convertErrors';
import { PendingRequests } from './PendingRequests';
import { Ssh2Channel, toBuffer } from './Ssh2Channel';
import { Ssh2SftpClient } from './Ssh2SftpClient';

const TERMINAL_TYPE = 'xterm-256color';
/** Bounds what a paused log stream buffers, and still carries 25 MB/s at a 40 ms round trip. */
const EXEC_WINDOW_BYTES = 1024 * 1024;
/** A shell startup file that reads stdin consumes the SFTP greeting, and no reply ever comes. */
const SFTP_START_TIMEOUT_MS = 15_000;

interface Ssh2ConnectionOptions {
  client: Client;
  socket: TcpSocket;
  shellWindowBytes: number;
  onConnectionLost(): void;
}

/** An ssh2 client that has logged in. */
export class Ssh2Connection implements SshConnection {
  private readonly client: Client;
  private readonly requests = new PendingRequests();
  private readonly endListeners = new ListenerSet();
  private receivedByteCount = 0;
  private isClosed = false;

  constructor(private readonly options: Ssh2ConnectionOptions) {
    this.client = options.client;
    const handleLoss = (): void => this.endConnection(options.onConnectionLost);
    this.client.on('error', handleLoss).on('end', handleLoss).on('close', handleLoss);
    options.socket.on('data', (chunk: Buffer) => {
      this.receivedByteCount += chunk.length;
    });
  }

  openShell({ size, command }: ShellOptions, listener: ChannelListener): Promise<SshChannel> {
    const { columnCount: cols, rowCount: rows } = size;
    const pty = { term: TERMINAL_TYPE, cols, rows, width: 0, height: 0 };
    const windowSize = this.options.shellWindowBytes;
    return this.openChannel(listener, callback =>
      command === undefined
        ? this.client.shell(pty, { windowSize }, callback)
        : this.client.exec(toBuffer(command), { pty, windowSize }, callback),
    );
  }

  openExec(command: string, listener: ChannelListener): Promise<SshChannel> {
    return this.openChannel(listener, callback =>
      this.client.exec(toBuffer(command), { windowSize: EXEC_WINDOW_BYTES }, callback),
    );
  }

  openSftp(onClose?: () => void): Promise<SftpClient> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let hasTimedOut = false;
    const request = this.requests.sendRequest<SftpClient>(callback => {
      timer = setTimeout(() => {
        hasTimedOut = true;
        callback(new Error(`no SFTP greeting within ${SFTP_START_TIMEOUT_MS} ms`));
      }, SFTP_START_TIMEOUT_MS);
      this.client.sftp((error, sftp) => {
        if (error) {
          callback(error);
        } else if (hasTimedOut) {
          sftp.end();
        } else {
          sftp.on('error', () => sftp.end()).once('end', () => onClose?.());
          callback(null, new Ssh2SftpClient(sftp, this.requests));
        }
      });
    }, convertSftpStartError);
    return request.finally(() => clearTimeout(timer));
  }

  /** Opens a TCP connection from the server to `endpoint`. */
  openTunnel({ hostname, port }: SshEndpoint): Promise<TcpSocket> {
    return this.requests.sendRequest<ClientChannel>(
      callback => this.client.forwardOut('127.0.0.1', 0, hostname, port, callback),
      convertTunnelError,
    );
  }

  async measureLatency(): Promise<number> {
    const startTime = performance.now();
    await this.requests.sendRequest(callback => this.client.ping(callback), convertSessionError);
    return performance.now() - startTime;
  }

  async getReceivedByteCount(): Promise<number> {
    return this.receivedByteCount;
  }

  close(): void {
    this.endConnection(() => this.client.end());
  }

  /** `announceEnd` runs first, so that the owner knows of a loss before any channel reports it. */
  private endConnection(announceEnd: () => void): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.requests.close();
    announceEnd();
    this.endListeners.emit();
    this.options.socket.destroy();
  }

  private openChannel(
    listener: ChannelListener,
    startRequest: (callback: ClientCallback) => void,
  ): Promise<SshChannel> {
    // The channel is wrapped inside the callback, since its exit status can follow in the same tick.
    return this.requests.sendRequest<SshChannel>(
      callback =>
        startRequest((error, stream) =>
          error
            ? callback(error)
            : callback(null, new Ssh2Channel(stream, listener, this.endListeners.subscribe)),
        ),
      convertSessionError,
    );
  }
}
