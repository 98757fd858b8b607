import { errorResponseSchema, isErrorCode, type ErrorCode } from '@wardroom/contracts/errors';

/** `network_error` means that no response arrived. */
export type ApiErrorCode = ErrorCode | 'network_error';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: Record<string, unknown>;

  constructor(code: ApiErrorCode, message: string, details: Record<string, unknown> = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

/** A body that is not in the server's error format came from a proxy, so the server is unreachable. */
export function parseApiError(responseBody: unknown): ApiError {
  const result = errorResponseSchema.safeParse(responseBody);
  if (!result.success)
    return new ApiError('network_error', 'responseBody is not an error response');
  const { code, message, details } = result.data.error;
  return new ApiError(isErrorCode(code) ? code : 'internal_error', message, details);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True for a write that was sent while online and got no response. */
export function isOutcomeUnknown(error: unknown): boolean {
  return error instanceof ApiError && error.details.isUnconfirmed === true;
}
