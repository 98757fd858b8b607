import type { RouteConfig } from '@hono/zod-openapi';
import type { Endpoint } from '@wardroom/contracts/common';
import { errorResponseSchema } from '@wardroom/contracts/errors';
import type { z } from 'zod';

export const BEARER_SCHEME_NAME = 'accessToken';

function describeJson(schema: z.ZodType): { content: Record<string, { schema: z.ZodType }> } {
  return { content: { 'application/json': { schema } } };
}

export function describeEndpoint(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, isPublic, params, query, body, response } = endpoint;
  return {
    method,
    path,
    summary,
    security: isPublic ? [] : [{ [BEARER_SCHEME_NAME]: [] }],
    request: { params, query, body: body && { required: true, ...describeJson(body) } },
    responses: {
      '2XX': { description: 'Success', ...(response && describeJson(response)) },
      default: { description: 'Error', ...describeJson(errorResponseSchema) },
    },
  };
}
