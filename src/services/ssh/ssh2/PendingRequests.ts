import { AppError } from '../../../utils/errors/AppError';

export type RequestCallback<Result> = (error?: Error | null, result?: Result) => void;

/** Turns ssh2's callbacks into promises that settle when the connection ends, at the latest. */
export class PendingRequests {
  private readonly rejecters = new Set<(error: Error) => void>();
  private closeError: AppError | null = null;

  sendRequest<Result = void>(
    startRequest: (callback: RequestCallback<Result>) => void,
    convertError: (error: Error) => AppError,
  ): Promise<Result> {
    if (this.closeError) {
      return Promise.reject(this.closeError);
    }
    return new Promise((resolve, reject) => {
      const settleRequest: RequestCallback<Result> = (error, result) => {
        this.rejecters.delete(reject);
        if (error) {
          reject(convertError(error));
        } else {
          resolve(result as Result);
        }
      };
      this.rejecters.add(reject);
      try {
        startRequest(settleRequest);
      } catch (error) {
        settleRequest(error as Error);
      }
    });
  }

  /** Rejects pending and future requests with `connectionLost`. */
  close(): void {
    const error = new AppError('connectionLost', 'the SSH connection is closed');
    this.closeError = error;
    this.rejecters.forEach(reject => reject(error));
    this.rejecters.clear();
  }
}
