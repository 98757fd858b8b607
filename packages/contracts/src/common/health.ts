import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const getHealthEndpoint = defineEndpoint({
  method: 'get',
  path: '/health',
  summary: 'Check that the server can reach its database',
  isPublic: true,
  response: z.object({ status: z.literal('ok') }),
});
