import { ERROR_STATUSES, type ErrorCode } from '@wardroom/contracts/errors';

/** An expected failure. `message` and `details` reach the client, so they hold no secrets. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly status: (typeof ERROR_STATUSES)[ErrorCode];
  readonly details?: Record<string, unknown>;

  constructor(code: ErrorCode, message: string, details?: Record<string, unknown>) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
  }
}
