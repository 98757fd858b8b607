import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@wardroom/contracts/common';
import { errorResponseSchema } from '@wardroom/contracts/errors';

/** A typed REST client for seed data, tests and benchmarks. */
export interface ApiClient {
  /** Rejects with an error that has the response's `status`, `code` and `details`. */
  request: <E extends Endpoint>(
    endpoint: E,
    input?: EndpointInput<E>,
  ) => Promise<EndpointResponse<E>>;
}

export interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

/** Sends the request and returns the response, whatever its status. */
export function fetchEndpoint(
  baseUrl: string,
  endpoint: Endpoint,
  { params, query = {}, body }: RequestParts = {},
  accessToken?: string,
): Promise<Response> {
  const url = new URL(baseUrl + buildPath(endpoint.path, params));
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  return fetch(url, {
    method: endpoint.method.toUpperCase(),
    headers: {
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
}

export function createApiClient(
  baseUrl: string,
  getAccessToken?: () => string | Promise<string>,
): ApiClient {
  return {
    async request<E extends Endpoint>(endpoint: E, input?: EndpointInput<E>) {
      const response = await fetchEndpoint(
        baseUrl,
        endpoint,
        input as RequestParts,
        await getAccessToken?.(),
      );
      if (!response.ok) {
        const { code, message, details } = errorResponseSchema.parse(await response.json()).error;
        const error = new Error(`${endpoint.method} ${endpoint.path}: ${code}: ${message}`);
        throw Object.assign(error, { status: response.status, code, details });
      }
      if (!endpoint.response) return undefined as EndpointResponse<E>;
      // Returns the body as sent, so that a test sees a field that the schema would strip.
      const responseBody: unknown = await response.json();
      endpoint.response.parse(responseBody);
      return responseBody as EndpointResponse<E>;
    },
  };
}
