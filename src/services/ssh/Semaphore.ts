import { AppError } from '../../utils/errors/AppError';

/** Grants a limited number of permits, in request order. */
export class Semaphore {
  private readonly waiters = new Set<() => void>();

  constructor(private availableCount: number) {}

  /** Rejects with `cancelled` if `signal` aborts first. Each grant needs one `releasePermit`. */
  acquirePermit(signal?: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const grantPermit = (): void => {
        signal?.removeEventListener('abort', cancelRequest);
        resolve();
      };
      const cancelRequest = (): void => {
        this.waiters.delete(grantPermit);
        reject(new AppError('cancelled', 'signal aborted the wait for a permit'));
      };
      if (signal?.aborted) {
        cancelRequest();
      } else if (this.availableCount > 0) {
        this.availableCount -= 1;
        resolve();
      } else {
        this.waiters.add(grantPermit);
        signal?.addEventListener('abort', cancelRequest);
      }
    });
  }

  releasePermit(): void {
    const [grantPermit] = this.waiters;
    if (grantPermit) {
      this.waiters.delete(grantPermit);
      grantPermit();
    } else {
      this.availableCount += 1;
    }
  }
}
