import { AppError } from '../../utils/errors/AppError';

/** Hides the round trip of small requests, and stays well below a server's limit on open handles. */
export const MAX_PARALLEL_REQUESTS = 32;

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new AppError('cancelled', 'signal aborted the file operation');
  }
}

/**
 * Runs `runTask` for each item, `workerCount` at a time. After a failure it starts no more, and
 * rejects only when the running ones have ended, so a retry never overlaps them.
 */
export async function runInParallel<Item>(
  items: readonly Item[],
  runTask: (item: Item) => Promise<void>,
  workerCount: number = MAX_PARALLEL_REQUESTS,
): Promise<void> {
  const errors: unknown[] = [];
  let nextIndex = 0;
  async function runWorker(): Promise<void> {
    while (nextIndex < items.length && errors.length === 0) {
      await runTask(items[nextIndex++]).catch(error => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: Math.min(workerCount, items.length) }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}
