import { z } from 'zod';
import { defineEndpoint, idSchema, timestampSchema } from '../common';
import { teamRoleSchema } from '../teams';
import { actionKindSchema, activityEntrySchema } from './activity';
import { computerSchema, cpuSampleSchema } from './computer';
import { providerLinkSchema } from './provider-link';

const computerListSchema = z.object({
  /** Null when the team has no provider link. */
  link: providerLinkSchema.nullable(),
  role: teamRoleSchema,
  /** In natural order by name: `render-2` precedes `render-10`. */
  computers: z.array(computerSchema),
  /** Ages are measured from this time, because the phone's clock may be wrong. */
  serverTime: timestampSchema,
});
export type ComputerList = z.infer<typeof computerListSchema>;

const computerDetailSchema = z.object({
  computer: computerSchema,
  teamName: z.string(),
  link: providerLinkSchema,
  role: teamRoleSchema,
  /** Newest first. */
  activity: z.array(activityEntrySchema),
  serverTime: timestampSchema,
});
export type ComputerDetail = z.infer<typeof computerDetailSchema>;

const cpuHistorySchema = z.object({
  /** One sample for each minute of the hour before `fetchedAt`, oldest first. */
  samples: z.array(cpuSampleSchema),
  /** Null, with no samples, when the provider is failing and no earlier copy exists. */
  fetchedAt: timestampSchema.nullable(),
});
export type CpuHistory = z.infer<typeof cpuHistorySchema>;

const computerParams = z.object({ computerId: idSchema });

/** `refresh=true` requests a listing. The response never waits for it: see `isRefreshing`. */
const refreshQuery = z.object({ refresh: z.stringbool().default(false) });

export const listComputersEndpoint = defineEndpoint({
  method: 'get',
  path: '/teams/{teamId}/computers',
  summary: "List the team's computers from the cache",
  params: z.object({ teamId: idSchema }),
  query: refreshQuery,
  response: computerListSchema,
});

export const getComputerEndpoint = defineEndpoint({
  method: 'get',
  path: '/computers/{computerId}',
  summary: 'Get a computer and its activity from the cache',
  params: computerParams,
  query: refreshQuery,
  response: computerDetailSchema,
});

export const getCpuHistoryEndpoint = defineEndpoint({
  method: 'get',
  path: '/computers/{computerId}/cpu-history',
  summary: "Get a computer's CPU usage over the last hour",
  params: computerParams,
  response: cpuHistorySchema,
});

export const recheckComputerEndpoint = defineEndpoint({
  method: 'post',
  path: '/computers/{computerId}/state/recheck',
  summary: "Adopt the provider's current state for a computer in the error state",
  params: computerParams,
  response: computerSchema,
});

/** When the provider refuses, the response is still 200 and `lastAction.outcome` is `failed`. */
export const runComputerActionEndpoint = defineEndpoint({
  method: 'post',
  path: '/computers/{computerId}/{action}',
  summary: 'Start, stop or restart a computer',
  params: computerParams.extend({ action: actionKindSchema }),
  response: computerSchema,
});
