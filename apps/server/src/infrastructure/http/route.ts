import type { HttpBindings } from '@hono/node-server';
import type { Endpoint, EndpointResponse, ParsedEndpointInput } from '@wardroom/contracts/common';
import type { Context } from 'hono';
import type { Caller } from './transport-context';

export interface HttpEnvironment {
  Bindings: HttpBindings;
}

export type HttpContext = Context<HttpEnvironment, string>;

export type RouteRequest<E extends Endpoint> = ParsedEndpointInput<E> & {
  caller: E extends { isPublic: true } ? undefined : Caller;
  clientAddress: string;
  http: HttpContext;
};

/** A request that has been authenticated and validated against its route's `endpoint`. */
interface ValidatedRequest {
  params: unknown;
  query: unknown;
  body: unknown;
  caller: Caller | undefined;
  clientAddress: string;
  http: HttpContext;
}

export interface Route {
  endpoint: Endpoint;
  handleRequest(request: ValidatedRequest): Response | Promise<Response>;
}

/** For routes that build their own response, such as a page or a file stream. */
export function createRawRoute<E extends Endpoint>(
  endpoint: E,
  handler: (request: RouteRequest<E>) => Response | Promise<Response>,
): Route {
  return {
    endpoint,
    // The cast holds because the request was parsed with this endpoint's schemas.
    handleRequest: request => handler(request as ValidatedRequest & RouteRequest<E>),
  };
}

export function createRoute<E extends Endpoint>(
  endpoint: E,
  handler: (request: RouteRequest<E>) => Promise<EndpointResponse<E>>,
): Route {
  return createRawRoute(endpoint, async request => {
    const result: unknown = await handler(request);
    if (!endpoint.response) return request.http.body(null, 204);
    return request.http.body(JSON.stringify(result), 200, { 'Content-Type': 'application/json' });
  });
}
