import type { LinkFailureReason } from '@wardroom/contracts/computers';
import { Agent, errors, type Dispatcher } from 'undici';
import { z } from 'zod';
import { createConnector, type ConnectionOptions } from './connector';
import type { EndpointPolicy } from '../../../infrastructure/http/endpoint-policy';
import { failureReasonSchema } from './fields';
import { ProviderError } from './provider-error';

export const PROVIDER_TIMEOUT_MS = 10_000;
export const PROVIDER_RESPONSE_MAX_BYTES = 10_000_000;

/** A proxy answers with these when it got no response. 596 is Proxmox VE's, between two nodes. */
const LOST_RESPONSE_STATUSES = [502, 504, 596];

const errorBodySchema = z.object({ message: failureReasonSchema }).catch({ message: null });

export interface ProviderRequest {
  method: 'GET' | 'POST';
  path: string;
  headers: Record<string, string>;
  body?: string;
}

export interface ProviderHttpClient {
  /** Follows no redirect and never retries. Rejects only with a `ProviderError`. */
  requestJson<Body>(request: ProviderRequest, bodySchema: z.ZodType<Body>): Promise<Body>;
  /** Resolves when the requests in flight have ended. */
  close(): Promise<void>;
}

interface ProviderResponse {
  status: number;
  statusText: string;
  /** Undefined when the body is not JSON. */
  json: unknown;
}

function parseOptionalJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function sendRequest(
  agent: Agent,
  options: Dispatcher.RequestOptions,
): Promise<ProviderResponse> {
  try {
    const { statusCode, statusText, body } = await agent.request(options);
    return { status: statusCode, statusText, json: parseOptionalJson(await body.text()) };
  } catch (error) {
    // The connector's errors occur before the request is written; any other may occur after.
    if (error instanceof ProviderError) throw error;
    const isTooLarge = error instanceof errors.ResponseExceededMaxSizeError;
    throw new ProviderError(
      isTooLarge ? 'response_invalid' : 'unreachable',
      { isOutcomeUnknown: true },
      { cause: error },
    );
  }
}

function getFailureReason(status: number): LinkFailureReason {
  if (status === 401 || status === 403) return 'token_rejected';
  return status >= 500 || status === 429 ? 'unreachable' : 'response_invalid';
}

function createStatusError({ status, statusText, json }: ProviderResponse): ProviderError {
  return new ProviderError(getFailureReason(status), {
    status,
    providerMessage: errorBodySchema.parse(json).message ?? failureReasonSchema.parse(statusText),
    isOutcomeUnknown: LOST_RESPONSE_STATUSES.includes(status),
  });
}

export function createProviderHttpClient(
  policy: EndpointPolicy,
  options: ConnectionOptions,
): ProviderHttpClient {
  const agent = new Agent({
    connect: createConnector(policy, options),
    maxResponseSize: PROVIDER_RESPONSE_MAX_BYTES,
  });
  return {
    async requestJson(request, bodySchema) {
      const response = await sendRequest(agent, {
        ...request,
        origin: options.endpoint,
        signal: AbortSignal.timeout(options.timeoutMs),
      });
      if (response.status >= 300) throw createStatusError(response);
      const result = bodySchema.safeParse(response.json);
      if (!result.success) throw new ProviderError('response_invalid', { isOutcomeUnknown: true });
      return result.data;
    },
    close: () => agent.close(),
  };
}
