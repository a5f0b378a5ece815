import { AppError } from '../../utils/errors/AppError';

/** A failed login to a jump host, as the servers behind it report it. */
export class JumpHostError extends AppError {
  constructor(cause: AppError, jumpServerName: string) {
    super(cause.code, `jump host login failed: ${cause.message}`, {
      cause,
      detail: `${cause.detail ?? ''} This happened at the jump host ${jumpServerName}.`.trim(),
    });
  }
}
