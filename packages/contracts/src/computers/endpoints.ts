import { z } from 'zod';
import {
  createTolerantArraySchema,
  createTolerantEnumSchema,
  defineEndpoint,
  idSchema,
  timestampSchema,
} from '../common';
import { teamRoleSchema } from '../teams';
import { actionCommandSchema, activityEntrySchema } from './activity';
import { computerMetricsSchema, computerSchema } from './computer';
import { providerLinkSchema } from './provider-link';
import { computerAddressSchema, missingMetricReasonSchema } from './providers';
import { scheduleSettingsSchema } from './schedules';

const computerListSchema = z.object({
  /** In natural order by name, like `computers`: `render-2` precedes `render-10`. */
  links: z.array(providerLinkSchema),
  role: teamRoleSchema,
  computers: z.array(computerSchema),
  /** With `metricsOnly`, this lists every computer and `computers` is empty. */
  metrics: z.array(computerMetricsSchema).optional(),
  /** Ages are measured from this time, because the phone's clock may be wrong. */
  serverTime: timestampSchema,
});
export type ComputerList = z.infer<typeof computerListSchema>;

const missingReasonSchema = createTolerantEnumSchema(
  missingMetricReasonSchema.options,
  'not_provided',
).nullable();

const computerDetailSchema = z.object({
  computer: computerSchema,
  node: z.string().nullable(),
  region: z.string().nullable(),
  machineType: z.string().nullable(),
  gpu: z.string().nullable(),
  addresses: z.array(computerAddressSchema),
  missingCpuReason: missingReasonSchema,
  missingMemoryReason: missingReasonSchema,
  teamName: z.string(),
  link: providerLinkSchema,
  role: teamRoleSchema,
  /** The newest entries of the types `action` and `external`. */
  activity: createTolerantArraySchema(activityEntrySchema),
  serverTime: timestampSchema,
});
export type ComputerDetail = z.infer<typeof computerDetailSchema>;

const activityPageSchema = z.object({
  activity: createTolerantArraySchema(activityEntrySchema),
  nextCursor: z.string().nullable(),
});
export type ActivityPage = z.infer<typeof activityPageSchema>;

/** `<time>_<id>` of the last entry of the previous page. */
const activityCursorSchema = z
  .string()
  .transform(cursor => ({ time: cursor.split('_')[0], id: cursor.split('_')[1] }))
  // PostgreSQL rejects the year 0000, which ISO 8601 allows.
  .pipe(z.object({ time: timestampSchema.regex(/^(?!0000)/), id: idSchema }));
export type ActivityCursor = z.infer<typeof activityCursorSchema>;

const computerParams = z.object({ computerId: idSchema });

/** `refresh=true` requests a listing. The response never waits for it: see `isRefreshing`. */
const refreshQuery = z.object({ refresh: z.stringbool().default(false) });

export const listComputersEndpoint = defineEndpoint({
  method: 'get',
  path: '/teams/{teamId}/computers',
  summary: "List the team's links and computers from the cache",
  isCompressed: true,
  params: z.object({ teamId: idSchema }),
  query: refreshQuery.extend({ metricsOnly: z.stringbool().default(false) }),
  response: computerListSchema,
});

export const getComputerEndpoint = defineEndpoint({
  method: 'get',
  path: '/computers/{computerId}',
  summary: 'Get a computer and its recent activity from the cache',
  params: computerParams,
  query: refreshQuery,
  response: computerDetailSchema,
});

export const listActivityEndpoint = defineEndpoint({
  method: 'get',
  path: '/computers/{computerId}/activity',
  summary: "List a page of a computer's activity, newest first",
  params: computerParams,
  query: z.object({ cursor: activityCursorSchema.optional() }),
  response: activityPageSchema,
});

export const recheckComputerEndpoint = defineEndpoint({
  method: 'post',
  path: '/computers/{computerId}/state/recheck',
  summary: "Adopt the provider's current state for a computer in the error state",
  params: computerParams,
  response: computerSchema,
});

export const saveScheduleEndpoint = defineEndpoint({
  method: 'patch',
  path: '/computers/{computerId}/schedule',
  summary: "Create a computer's schedule, or change the given fields of it",
  params: computerParams,
  body: scheduleSettingsSchema.partial(),
  response: computerSchema,
});

export const removeScheduleEndpoint = defineEndpoint({
  method: 'delete',
  path: '/computers/{computerId}/schedule',
  summary: "Remove a computer's schedule, if it has one",
  params: computerParams,
  response: computerSchema,
});

/** When the provider rejects the action, the response is still 200 and `lastAction.outcome` is `failed`. */
export const runComputerActionEndpoint = defineEndpoint({
  method: 'post',
  path: '/computers/{computerId}/{action}',
  summary: 'Start, stop, restart or force-stop a computer',
  params: computerParams.extend({ action: actionCommandSchema }),
  response: computerSchema,
});

const computerSummarySchema = z.object({
  teamId: idSchema,
  computerCount: z.int(),
  runningCount: z.int(),
  /** Computers that are in the error state or have an open alert. */
  problemCount: z.int(),
  hasFailingLink: z.boolean(),
});
export type ComputerSummary = z.infer<typeof computerSummarySchema>;

export const listComputerSummariesEndpoint = defineEndpoint({
  method: 'get',
  path: '/computer-summaries',
  summary: "Count the computers of each of the caller's teams that has a provider link",
  response: z.array(computerSummarySchema),
});
