import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@wardroom/contracts/common';
import axios, { type AxiosAdapter } from 'axios';
import { ApiError, parseApiError } from './api-error';

/** Android's HTTP client has no timeout of its own. */
const DEFAULT_TIMEOUT_MS = 20_000;

export interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export type SendRequest = <E extends Endpoint>(
  endpoint: E,
  input?: EndpointInput<E>,
  options?: RequestOptions & { accessToken?: string },
) => Promise<EndpointResponse<E>>;

interface RequestParts {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

/** Sends one request, and parses the response with the endpoint's schema. */
export function createRequestSender(serverUrl: string, adapter: AxiosAdapter): SendRequest {
  const http = axios.create({ baseURL: serverUrl, adapter, validateStatus: null });
  return async (endpoint, input, { accessToken, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) => {
    const { params, query, body } = (input ?? {}) as RequestParts;
    const response = await http
      .request<unknown>({
        method: endpoint.method,
        url: buildPath(endpoint.path, params),
        params: query,
        data: body,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
        timeout: timeoutMs,
        signal,
      })
      .catch(() => {
        // The axios error is dropped because it holds the request's token and body.
        throw new ApiError('network_error', `no response from ${endpoint.path}`);
      });
    if (response.status >= 300) throw parseApiError(response.data);
    return endpoint.response?.parse(response.data) as EndpointResponse<typeof endpoint>;
  };
}
