import type { SshConnection } from '../../types/ssh';

/** Well below the 30 to 60 s after which mobile NATs drop an idle connection. */
export const KEEPALIVE_INTERVAL_MS = 15_000;
/** TCP survives a short outage, and so do the programs in open terminals. */
export const KEEPALIVE_TIMEOUT_MS = 30_000;
/** After a suspension or a network change the socket is probably dead, and the user is waiting. */
export const PROBE_TIMEOUT_MS = 4_000;

interface KeepaliveListener {
  onLatency(latencyMs: number): void;
  onFailure(): void;
}

/** Measures the latency of one connection periodically, and detects that it has stopped replying. */
export class Keepalive {
  /** Either the timeout of the current request, or the interval before the next one. */
  private timer?: ReturnType<typeof setTimeout>;
  private currentRequest: Promise<number> | null = null;

  constructor(
    private readonly connection: SshConnection,
    private readonly listener: KeepaliveListener,
  ) {}

  start(): void {
    void this.sendRequest(KEEPALIVE_TIMEOUT_MS);
  }

  /** Checks the connection now, with a short timeout. */
  probe(): void {
    void this.sendRequest(PROBE_TIMEOUT_MS);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.currentRequest = null;
  }

  private async sendRequest(timeoutMs: number): Promise<void> {
    const request = this.connection.measureLatency();
    this.currentRequest = request;
    this.startTimeout(timeoutMs);
    const latencyMs = await request.catch(() => null);
    if (this.currentRequest !== request) {
      return;
    }
    this.stop();
    if (latencyMs === null) {
      this.listener.onFailure();
    } else {
      this.timer = setTimeout(() => this.start(), KEEPALIVE_INTERVAL_MS);
      this.listener.onLatency(latencyMs);
    }
  }

  private startTimeout(timeoutMs: number): void {
    const request = this.currentRequest;
    const initialByteCount = this.readByteCount();
    clearTimeout(this.timer);
    this.timer = setTimeout(async () => {
      const hasReceivedBytes = (await this.readByteCount()) !== (await initialByteCount);
      if (this.currentRequest !== request) {
        return;
      }
      if (hasReceivedBytes) {
        // The link is alive, and the reply is queued behind a transfer.
        this.startTimeout(KEEPALIVE_TIMEOUT_MS);
      } else {
        this.stop();
        this.listener.onFailure();
      }
    }, timeoutMs);
  }

  private async readByteCount(): Promise<number> {
    return this.connection.getReceivedByteCount?.() ?? 0;
  }
}
