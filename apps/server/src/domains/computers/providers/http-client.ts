import type { IncomingHttpHeaders } from 'node:http';
import type { LinkFailureReason } from '@wardroom/contracts/computers';
import { Agent, errors } from 'undici';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { createBackoff } from './backoff';
import { createConnector, type ConnectionOptions } from './connector';
import { failureReasonSchema } from './fields';
import { ProviderError } from './provider-error';

export const PROVIDER_TIMEOUT_MS = 10_000;
export const PROVIDER_RESPONSE_MAX_BYTES = 10_000_000;

/** A proxy returns these when it got no response. 596 is Proxmox VE's, between two nodes. */
const LOST_RESPONSE_STATUSES = [502, 504, 596];

export interface ResponseFormat {
  /** May return a promise. */
  parseBody: (text: string) => unknown;
  errorSchema: z.ZodType<{ code?: string; message: string | null }>;
  /** The standard status of each error that the provider sends with another one. */
  statusesByErrorCode?: Map<string, number>;
}

export const JSON_FORMAT: ResponseFormat = {
  parseBody: JSON.parse,
  errorSchema: z.object({ message: failureReasonSchema }),
};

export interface ProviderRequest {
  method: 'GET' | 'POST';
  /** By default the link's endpoint. */
  origin?: string;
  path: string;
  headers: Record<string, string>;
  body?: string;
  format?: ResponseFormat;
  /** The privilege that a 403 response shows to be missing. */
  privilege?: string;
  /** Not sent while the provider reports that little of its quota remains. */
  isDeferrable?: boolean;
}

export interface ProviderHttpClient {
  /** Follows no redirect and never retries. Rejects only with a `ProviderError`. */
  sendRequest<Body>(request: ProviderRequest, bodySchema: z.ZodType<Body>): Promise<Body>;
  /** Resolves when the requests in flight have ended. */
  close(): Promise<void>;
}

interface ProviderResponse {
  status: number;
  headers: IncomingHttpHeaders;
  /** Undefined when the body is not in the expected format. */
  body: unknown;
  errorMessage?: string | null;
}

export async function parseOptionalBody(format: ResponseFormat, text: string): Promise<unknown> {
  try {
    return await format.parseBody(text);
  } catch {
    return undefined;
  }
}

async function fetchResponse(
  agent: Agent,
  { endpoint, timeoutMs }: ConnectionOptions,
  { method, origin = endpoint, path, headers, body, format = JSON_FORMAT }: ProviderRequest,
): Promise<ProviderResponse> {
  try {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await agent.request({ method, origin, path, headers, body, signal });
    const result = {
      status: response.statusCode,
      headers: response.headers,
      body: await parseOptionalBody(format, await response.body.text()),
    };
    if (result.status < 300) return result;
    const { code = '', message } = format.errorSchema.safeParse(result.body).data ?? {};
    return {
      ...result,
      status: format.statusesByErrorCode?.get(code) ?? result.status,
      errorMessage: message ?? failureReasonSchema.parse(response.statusText),
    };
  } catch (error) {
    // The connector's errors occur before the request is written; any other may occur after.
    if (error instanceof ProviderError) throw error;
    const isTooLarge = error instanceof errors.ResponseExceededMaxSizeError;
    throw new ProviderError(
      isTooLarge ? 'response_invalid' : 'unreachable',
      `${method} ${path} got no complete response`,
      { isOutcomeUnknown: true },
      { cause: error },
    );
  }
}

function getFailureReason(status: number): LinkFailureReason {
  if (status === 401 || status === 403) return 'token_rejected';
  return status >= 500 ? 'unreachable' : 'response_invalid';
}

function createStatusError(
  { method, path, privilege }: ProviderRequest,
  { status, errorMessage }: ProviderResponse,
): ProviderError {
  const message = `${method} ${path} returned status ${status}`;
  const details = {
    status,
    providerMessage: errorMessage,
    isOutcomeUnknown: LOST_RESPONSE_STATUSES.includes(status),
  };
  if (status === 403 && privilege)
    return new ProviderError('privileges_missing', message, {
      ...details,
      missingPrivileges: [privilege],
    });
  return new ProviderError(getFailureReason(status), message, details);
}

function createRateLimitError(retryAfterMs: number): ProviderError {
  return new ProviderError('unreachable', `rate limit allows no request for ${retryAfterMs} ms`, {
    status: 429,
    providerMessage: 'Too many requests. Try again later.',
    retryAfterMs,
  });
}

type ApiRequestSender = <Body>(
  path: string,
  bodySchema: z.ZodType<Body>,
  options?: Partial<ProviderRequest>,
) => Promise<Body>;

/** Its requests are GET by default, with a `path` that is relative to `basePath`. */
export function createApiRequestSender(
  client: ProviderHttpClient,
  basePath: string,
  defaults: Pick<ProviderRequest, 'headers' | 'format'>,
): ApiRequestSender {
  return (path, bodySchema, options) =>
    client.sendRequest(
      { method: 'GET', path: basePath + path, ...defaults, ...options },
      bodySchema,
    );
}

export function createProviderHttpClient(
  { endpointPolicy, clock }: Pick<ServerContext, 'endpointPolicy' | 'clock'>,
  options: ConnectionOptions,
): ProviderHttpClient {
  const agent = new Agent({
    connect: createConnector(endpointPolicy, options),
    maxResponseSize: PROVIDER_RESPONSE_MAX_BYTES,
  });
  const backoff = createBackoff(clock);
  return {
    async sendRequest(request, bodySchema) {
      const delayMs = backoff.getDelayMs(request.isDeferrable);
      if (delayMs > 0) throw createRateLimitError(delayMs);

      const response = await fetchResponse(agent, options, request);
      backoff.recordResponse(response.status, response.headers);
      if (response.status === 429) throw createRateLimitError(backoff.getDelayMs());
      if (response.status >= 300) throw createStatusError(request, response);

      const result = bodySchema.safeParse(response.body);
      if (result.success) return result.data;
      throw new ProviderError(
        'response_invalid',
        `${request.method} ${request.path} returned a malformed body`,
        { isOutcomeUnknown: true },
      );
    },
    close: () => agent.close(),
  };
}
