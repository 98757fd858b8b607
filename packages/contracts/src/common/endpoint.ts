import type { z } from 'zod';

/** One JSON route. The server's handler, the OpenAPI document and the app's client derive from it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI path template, such as `/teams/{teamId}`. */
  path: string;
  summary: string;
  /** Without this flag the endpoint requires an access token. */
  isPublic?: true;
  /** The response is sent with gzip to a client that accepts it. */
  isCompressed?: true;
  /** A POST that changes nothing. Its body keeps a token out of the URL. */
  isReadOnly?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without a response schema the endpoint returns 204. */
  response?: z.ZodType;
}

type RequestPart<E extends Endpoint> = keyof E & ('params' | 'query' | 'body');

/** What a client sends. */
export type EndpointInput<E extends Endpoint> = { [Part in RequestPart<E>]: z.input<E[Part]> };

/** What a handler receives after validation. */
export type ParsedEndpointInput<E extends Endpoint> = {
  [Part in RequestPart<E>]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

/** Fills the `{name}` segments of `pathTemplate` with URL-encoded values from `params`. */
export function buildPath(pathTemplate: string, params: Record<string, unknown> = {}): string {
  return pathTemplate.replace(/\{(\w+)\}/g, (_segment, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
