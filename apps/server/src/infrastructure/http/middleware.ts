import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { JSON_BODY_MAX_BYTES } from '@wardroom/contracts/common';
import type { ErrorResponse } from '@wardroom/contracts/errors';
import type { Context, MiddlewareHandler } from 'hono';
import { accepts } from 'hono/accepts';
import { bodyLimit } from 'hono/body-limit';
import { routePath } from 'hono/route';
import { AppError } from '../app-error';
import type { Logger } from '../logger';

/** Takes half the time of the level that `hono/compress` uses, for about 5% more bytes. */
const GZIP_LEVEL = 3;

export function createErrorResponse(
  http: Context,
  { code, message, details, status }: AppError,
): Response {
  if (typeof details?.retryAfterSeconds === 'number')
    http.header('Retry-After', String(details.retryAfterSeconds));
  return http.json({ error: { code, message, details } } satisfies ErrorResponse, status);
}

export const limitBodySize: MiddlewareHandler = bodyLimit({
  maxSize: JSON_BODY_MAX_BYTES,
  onError(http) {
    // The unread body makes the connection unusable for another request.
    http.header('Connection', 'close');
    return createErrorResponse(
      http,
      new AppError('payload_too_large', `body exceeds ${JSON_BODY_MAX_BYTES} bytes`),
    );
  },
});

export const compressResponse: MiddlewareHandler = async (http, next) => {
  http.header('Vary', 'Accept-Encoding');
  await next();
  const encoding = accepts(http, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  if (encoding !== 'gzip') return;
  const body = await promisify(gzip)(await http.res.arrayBuffer(), { level: GZIP_LEVEL });
  http.res = new Response(body, http.res);
  http.res.headers.set('Content-Encoding', 'gzip');
};

/** Keeps responses out of proxies and out of the phone's HTTP cache, which sign-out does not clear. */
export const disableCaching: MiddlewareHandler = (http, next) => {
  http.header('Cache-Control', 'no-store');
  return next();
};

/** Logs the route's pattern and never its URL, which may hold a signature or a search term. */
export function createRequestLogger(logger: Logger): MiddlewareHandler {
  return async (http, next) => {
    const startTimeMs = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startTimeMs);
    logger.info(
      { method: http.req.method, route: routePath(http), status: http.res.status, durationMs },
      'request',
    );
  };
}
