/** A timeout that does not count the time spent waiting for the user. */
export class PausableTimer {
  private remainingMs: number | null = null;
  private resumedAt = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onExpired: () => void) {}

  /** Replaces any earlier timeout. Null never expires. */
  setTimeout(timeoutMs: number | null): void {
    clearTimeout(this.timer);
    this.remainingMs = timeoutMs;
    if (timeoutMs !== null) {
      this.resumedAt = Date.now();
      this.timer = setTimeout(this.onExpired, timeoutMs);
    }
  }

  async runPaused<Result>(task: () => Promise<Result>): Promise<Result> {
    clearTimeout(this.timer);
    if (this.remainingMs !== null) {
      this.remainingMs -= Date.now() - this.resumedAt;
    }
    try {
      return await task();
    } finally {
      this.setTimeout(this.remainingMs);
    }
  }
}
