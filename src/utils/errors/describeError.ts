import { AppError } from './AppError';
import { ERROR_MESSAGES } from './errorMessages';

export interface ErrorDescription {
  /** A few words that name the cause, such as "No network". */
  title: string;
  /** One or two sentences that say what to do next. */
  message: string;
}

/** Returns the text that users see for `error`. A technical message never reaches them. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof AppError)) {
    return ERROR_MESSAGES.unexpected;
  }
  const { title, message } = ERROR_MESSAGES[error.code];
  return { title, message: `${message} ${error.detail ?? ''}`.trim() };
}
