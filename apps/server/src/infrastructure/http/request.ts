import { hash } from 'node:crypto';
import { AppError } from '../app-error';
import { resolveClientAddress } from './client-address';
import type { RequestLimiter } from './request-limiter';
import type { HttpContext, Route } from './route';
import type { Caller, TransportContext } from './transport-context';
import { parseJson, validateInput } from './validation';

function getBearerToken(http: HttpContext): string {
  const accessToken = http.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!accessToken) throw new AppError('unauthenticated', 'Authorization has no bearer token');
  return accessToken;
}

/** Authenticates, limits and validates each request before `route` handles it. */
export function createRequestHandler(
  { config, authenticator }: TransportContext,
  limiter: RequestLimiter,
  route: Route,
): (http: HttpContext) => Promise<Response> {
  const { isPublic, params, query, body } = route.endpoint;
  return async http => {
    const peerAddress = http.env.incoming.socket.remoteAddress;
    if (!peerAddress) throw new AppError('invalid_request', 'the connection is closed');
    // Read before authenticating, so that a slow body cannot carry a request past a revocation.
    const bodyText = body ? await http.req.text() : '';

    const runRoute = (caller?: Caller): Response | Promise<Response> =>
      route.handleRequest({
        caller,
        params: params && validateInput(params, http.req.param(), 'params'),
        query: query && validateInput(query, http.req.query(), 'query'),
        body: body && validateInput(body, parseJson(bodyText, 'body'), 'body'),
        // Few routes need it, and parsing addresses is a measurable part of a cheap request.
        get clientAddress() {
          return resolveClientAddress(
            peerAddress,
            http.req.header('X-Forwarded-For'),
            config.TRUSTED_PROXY_CIDRS,
          );
        },
        http,
      });
    // A public route without input, such as `/health`, is cheap and the same for every client.
    if (isPublic && !params && !query && !body) return runRoute();
    // Other public requests have no user, so the repetitions of one share its limits.
    if (isPublic)
      return limiter.runRequest(hash('sha256', http.req.url + bodyText), async () => runRoute());

    const caller = await authenticator.verifyAccessToken(getBearerToken(http));
    return limiter.runRequest(caller.userId, async () => {
      await authenticator.requireActiveAuthSession(caller);
      return runRoute(caller);
    });
  };
}
