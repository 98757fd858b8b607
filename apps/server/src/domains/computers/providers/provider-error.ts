import type { LinkFailureReason } from '@wardroom/contracts/computers';
import { AppError } from '../../../infrastructure/app-error';

interface ProviderErrorDetails {
  /** The HTTP status of the response, or the standard one for its error code. */
  status?: number;
  /** The provider's own text, sanitised. */
  providerMessage?: string | null;
  /** The request may have been carried out, although no usable response arrived. */
  isOutcomeUnknown?: boolean;
  /** Set when a rate limit was reached: the delay before the next request. */
  retryAfterMs?: number;
  fingerprint?: string;
  missingPrivileges?: string[];
}

export class ProviderError extends Error {
  constructor(
    readonly reason: LinkFailureReason,
    message: string,
    readonly details: ProviderErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ProviderError';
  }

  /** A 4xx response other than 401 rejects one request and does not fail the link. */
  get isRequestRejected(): boolean {
    const { status = 0 } = this.details;
    return status >= 400 && status < 500 && status !== 401;
  }
}

/** A rejection of one action, for a provider that does not express it as a 4xx status. */
export function createRejectionError(providerMessage: string | null = null): ProviderError {
  return new ProviderError('response_invalid', `action was rejected: ${providerMessage}`, {
    status: 409,
    providerMessage,
  });
}

/** Resolves to the result of `request` or to its `ProviderError`. Other errors still reject. */
export async function catchProviderError<Result>(
  request: Promise<Result>,
): Promise<Result | ProviderError> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof ProviderError) return error;
    throw error;
  }
}

/** Resolves to the result of `request`, and converts its `ProviderError` to an API error. */
export async function requireProviderResult<Result>(request: Promise<Result>): Promise<Result> {
  const result = await catchProviderError(request);
  if (!(result instanceof ProviderError)) return result;
  const { fingerprint, missingPrivileges } = result.details;
  throw new AppError(`provider_${result.reason}`, result.message, {
    fingerprint,
    missingPrivileges,
  });
}

/** For a request about one computer, whose failure must not affect the link or other computers. */
export async function getResultOrNull<Result>(request: Promise<Result>): Promise<Result | null> {
  const result = await catchProviderError(request);
  return result instanceof ProviderError ? null : result;
}

/** Resolves to the result of `request`, or to that of `handleError` when it fails with `status`. */
export async function catchStatus<Result>(
  request: Promise<Result>,
  status: number,
  handleError: (error: ProviderError) => Result | Promise<Result>,
): Promise<Result> {
  const result = await catchProviderError(request);
  if (!(result instanceof ProviderError)) return result;
  if (result.details.status === status) return handleError(result);
  throw result;
}
