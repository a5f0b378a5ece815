/**
 * Requests in flight queue up in front of keystrokes, listings and a cancellation, because all share
 * one TCP connection. The window stops growing when they add this much latency.
 */
const MAX_QUEUEING_DELAY_MS = 400;
/** The window jumps only as far as keeps the latency below this, even with no bandwidth to spare. */
const FAST_GROWTH_LATENCY_MS = 300;
/** With fewer, the link would idle between a reply and the next request. */
const MIN_WINDOW_SIZE = 2;

/** Added for each reply, this multiplies the window by `growthFactor` in one round trip. */
function getWindowIncrement(latencyMs: number): number {
  const growthFactor = Math.max(2, Math.floor(FAST_GROWTH_LATENCY_MS / Math.max(1, latencyMs)));
  return growthFactor - 1;
}

/** Keeps overlapping requests in order, and adapts their number to the speed of the link. */
export class RequestPipeline<Result> {
  private readonly requests: Promise<Result>[] = [];
  private minLatencyMs = Infinity;

  constructor(
    private windowSize: number,
    private readonly maxWindowSize: number,
  ) {}

  get isEmpty(): boolean {
    return this.requests.length === 0;
  }

  get isFull(): boolean {
    return this.requests.length >= this.windowSize;
  }

  addRequest(request: Promise<Result>): void {
    const startedAt = Date.now();
    this.requests.push(request);
    request.then(
      () => this.adaptWindow(Date.now() - startedAt),
      // `takeResult` reports the failure when its turn comes.
      () => {},
    );
  }

  /** Resolves the result of the oldest request. */
  takeResult(): Promise<Result> {
    return this.requests.shift() ?? Promise.reject(new RangeError('the pipeline is empty'));
  }

  /** Waits for every remaining request, and resolves the results of those that succeed. */
  async drainResults(): Promise<Result[]> {
    const outcomes = await Promise.allSettled(this.requests.splice(0));
    return outcomes.flatMap(outcome => (outcome.status === 'fulfilled' ? [outcome.value] : []));
  }

  private adaptWindow(latencyMs: number): void {
    this.minLatencyMs = Math.min(this.minLatencyMs, Math.max(0, latencyMs));
    this.windowSize =
      latencyMs - this.minLatencyMs > MAX_QUEUEING_DELAY_MS
        ? Math.max(MIN_WINDOW_SIZE, this.windowSize - 1)
        : Math.min(this.maxWindowSize, this.windowSize + getWindowIncrement(latencyMs));
  }
}
