import type { SshConnection, SshConnectOptions, SshEndpoint, SshTransport } from '../../types/ssh';
import { Ssh2Login, type Ssh2Settings } from './ssh2/Ssh2Login';

/** Output that is in flight at Ctrl+C must still be parsed. ssh2's 2 MB default is 3 s of that. */
const SHELL_WINDOW_BYTES = 64 * 1024;
/** Long enough for three lost SYN packets on a mobile network. */
const CONNECT_TIMEOUT_MS = 15_000;
/** Long enough for two lost SYN packets. The server list waits for many of these checks. */
const REACHABILITY_TIMEOUT_MS = 4_000;

export type Ssh2TransportOptions = Pick<Ssh2Settings, 'crypto' | 'openSocket'> &
  Partial<Ssh2Settings>;

/** SSH and SFTP over `ssh2`, on the device and on Node. The first login loads `ssh2`. */
export class Ssh2Transport implements SshTransport {
  private readonly settings: Ssh2Settings;

  constructor({
    crypto,
    openSocket,
    shellWindowBytes = SHELL_WINDOW_BYTES,
    connectTimeoutMs = CONNECT_TIMEOUT_MS,
  }: Ssh2TransportOptions) {
    this.settings = { crypto, openSocket, shellWindowBytes, connectTimeoutMs };
  }

  connect(options: SshConnectOptions): Promise<SshConnection> {
    return new Promise((onSuccess, onFailure) =>
      new Ssh2Login(this.settings, options, { onSuccess, onFailure }).start(),
    );
  }

  async checkReachability(endpoint: SshEndpoint): Promise<boolean> {
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), REACHABILITY_TIMEOUT_MS);
    try {
      const socket = await this.settings.openSocket(endpoint, abortController.signal);
      socket.destroy();
      return true;
    } catch {
      return false;
    } finally {
      clearTimeout(timer);
    }
  }
}
