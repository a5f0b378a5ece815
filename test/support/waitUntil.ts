const POLL_INTERVAL_MS = 10;

/** Resolves when `condition` is truthy, and rejects after `timeoutMs`. */
export async function waitUntil(condition: () => unknown, timeoutMs = 20_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`condition was still false after ${timeoutMs} ms: ${condition}`);
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
