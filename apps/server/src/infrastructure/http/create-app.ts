import { OpenAPIHono } from '@hono/zod-openapi';
import { getHealthEndpoint } from '@wardroom/contracts/common';
import { secureHeaders } from 'hono/secure-headers';
import { AppError } from '../app-error';
import { isDatabaseResponding, PING_TIMEOUT_MS } from '../database/connection';
import {
  compressResponse,
  createErrorResponse,
  createRequestLogger,
  disableCaching,
  limitBodySize,
} from './middleware';
import { BEARER_SCHEME_NAME, describeEndpoint } from './openapi';
import { createRequestHandler } from './request';
import { RequestLimiter } from './request-limiter';
import { createRoute, type HttpEnvironment, type Route } from './route';
import type { TransportContext } from './transport-context';

function createHealthRoute({ database }: TransportContext): Route {
  return createRoute(getHealthEndpoint, async () => {
    if (!(await isDatabaseResponding(database)))
      throw new AppError(
        'internal_error',
        `no response from the database in ${PING_TIMEOUT_MS} ms`,
      );
    return { status: 'ok' as const };
  });
}

export function createApp(
  context: TransportContext,
  routes: Route[],
): OpenAPIHono<HttpEnvironment> {
  const app = new OpenAPIHono<HttpEnvironment>();
  app.use(
    createRequestLogger(context.logger),
    secureHeaders({ strictTransportSecurity: 'max-age=63072000; includeSubDomains' }),
    disableCaching,
  );

  const limiter = new RequestLimiter(context.config.REQUESTS_PER_USER_PER_SECOND, context.clock);
  for (const route of [createHealthRoute(context), ...routes]) {
    const { endpoint } = route;
    const routePattern = endpoint.path.replace(/\{(\w+)\}/g, ':$1');
    if (endpoint.isCompressed) app.on(endpoint.method, routePattern, compressResponse);
    if (endpoint.body) app.on(endpoint.method, routePattern, limitBodySize);
    app.on(endpoint.method, routePattern, createRequestHandler(context, limiter, route));
    app.openAPIRegistry.registerPath(describeEndpoint(endpoint));
  }

  app.openAPIRegistry.registerComponent('securitySchemes', BEARER_SCHEME_NAME, {
    type: 'http',
    scheme: 'bearer',
  });
  // Generating the document blocks the event loop, and anyone can request it.
  let document: object | undefined;
  app.get('/openapi.json', http => {
    document ??= app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Wardroom', version: '1' },
    });
    return http.json(document);
  });

  app.notFound(http =>
    createErrorResponse(http, new AppError('not_found', 'route does not exist')),
  );
  app.onError((error, http) => {
    if (error instanceof AppError) return createErrorResponse(http, error);
    if (error === http.env.incoming.errored)
      return createErrorResponse(
        http,
        new AppError('invalid_request', 'the connection closed before the body was complete'),
      );
    context.logger.error({ error }, 'request failed');
    return createErrorResponse(http, new AppError('internal_error', 'internal server error'));
  });
  return app;
}
