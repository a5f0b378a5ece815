import type { ErrorCode } from './errorMessages';

interface AppErrorOptions {
  /** Text that the user sees after the code's sentence, such as a provider's own message. */
  detail?: string;
  retryAfterMs?: number;
  cause?: unknown;
}

/** An expected failure. `message` is technical; `describeError` returns the text for users. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly detail?: string;
  readonly retryAfterMs?: number;

  constructor(code: ErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.name = 'AppError';
    this.code = code;
    this.detail = options.detail;
    this.retryAfterMs = options.retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
