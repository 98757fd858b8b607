import { z } from 'zod';
import { defineEndpoint, idSchema, publicProfileSchema } from '../common';

const blockParamsSchema = z.object({ userId: idSchema });

export const listBlockedUsersEndpoint = defineEndpoint({
  method: 'get',
  path: '/blocks',
  summary: 'List the users whom the caller has blocked, by name',
  response: z.array(publicProfileSchema),
});

export const blockUserEndpoint = defineEndpoint({
  method: 'put',
  path: '/blocks/{userId}',
  summary: 'Block a user without notifying them',
  params: blockParamsSchema,
});

export const unblockUserEndpoint = defineEndpoint({
  method: 'delete',
  path: '/blocks/{userId}',
  summary: 'Unblock a user',
  params: blockParamsSchema,
});
