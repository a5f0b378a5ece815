import type { Clock } from '../../types/device';

/** sshd logs each probe that it accepts, and since OpenSSH 9.8 penalises the source for it. */
export const REACHABLE_PROBE_INTERVAL_MS = 5 * 60_000;
/** A probe that fails never reached sshd, so it cannot count toward a ban. */
export const UNREACHABLE_PROBE_INTERVAL_MS = 30_000;
/** fail2ban's stricter sshd modes ban a source for 5 connections without a login in 10 minutes. */
export const MAX_ANSWERED_PROBES = 3;
const RATE_LIMIT_WINDOW_MS = 10 * 60_000;
/** A result that has missed a refresh no longer says anything about the present. */
export const MAX_RESULT_AGE_MS = 2 * REACHABLE_PROBE_INTERVAL_MS;

/** Decides when each endpoint may be probed. */
export class ProbeSchedule {
  private readonly results = new Map<string, { checkedAt: number; isReachable: boolean }>();
  private readonly answerTimesByEndpoint = new Map<string, number[]>();

  constructor(private readonly clock: Clock) {}

  isDue(endpoint: string): boolean {
    const result = this.results.get(endpoint);
    if (!result) {
      return true;
    }
    const intervalMs = result.isReachable
      ? REACHABLE_PROBE_INTERVAL_MS
      : UNREACHABLE_PROBE_INTERVAL_MS;
    return this.getElapsedMs(result.checkedAt) >= intervalMs;
  }

  isWithinRateLimit(endpoint: string): boolean {
    return this.listRecentAnswerTimes(endpoint).length < MAX_ANSWERED_PROBES;
  }

  recordAnsweredProbe(endpoint: string): void {
    const answerTimes = [...this.listRecentAnswerTimes(endpoint), this.clock.getMonotonicTime()];
    this.answerTimesByEndpoint.set(endpoint, answerTimes);
  }

  recordResult(endpoint: string, isReachable: boolean): void {
    this.results.set(endpoint, { checkedAt: this.clock.getMonotonicTime(), isReachable });
  }

  /** Makes every endpoint due. The rate limit still applies. */
  clearResults(): void {
    this.results.clear();
  }

  /** Removes the results that are too old to show, and returns their endpoints. */
  takeExpiredEndpoints(): string[] {
    const endpoints = [...this.results]
      .filter(([, result]) => this.getElapsedMs(result.checkedAt) >= MAX_RESULT_AGE_MS)
      .map(([endpoint]) => endpoint);
    endpoints.forEach(endpoint => this.results.delete(endpoint));
    return endpoints;
  }

  private listRecentAnswerTimes(endpoint: string): number[] {
    const answerTimes = this.answerTimesByEndpoint.get(endpoint) ?? [];
    return answerTimes.filter(time => this.getElapsedMs(time) < RATE_LIMIT_WINDOW_MS);
  }

  private getElapsedMs(monotonicTime: number): number {
    return this.clock.getMonotonicTime() - monotonicTime;
  }
}
