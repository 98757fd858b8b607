import { z } from 'zod';
import {
  createTolerantArraySchema,
  createTolerantEnumSchema,
  defineEvent,
  idSchema,
  timestampSchema,
} from '../common';
import { computerActionSchema } from './activity';
import { stopWarningSchema } from './providers';
import { reservationSchema, startRequestSchema } from './reservations';
import { scheduleSchema } from './schedules';

const computerStateSchema = createTolerantEnumSchema(
  ['running', 'stopped', 'starting', 'stopping', 'restarting', 'error'],
  'error',
);
export type ComputerState = z.infer<typeof computerStateSchema>;

const computerErrorReasonSchema = createTolerantEnumSchema(
  ['start_timed_out', 'stop_timed_out', 'restart_timed_out', 'paused', 'unknown', 'node_offline'],
  'unknown',
);
export type ComputerErrorReason = z.infer<typeof computerErrorReasonSchema>;

export const percentSchema = z.number().min(0).max(100);

export const computerSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  linkId: idSchema,
  /** `#<the provider's id>` when the provider reports no name. */
  name: z.string(),
  /** Transitional while `lastAction` is pending, or while the provider reports a transition. */
  state: computerStateSchema,
  /** Set exactly while `state` is `error`. */
  errorReason: computerErrorReasonSchema.nullable(),
  /**
   * When the provider's state last changed, or null if it has not since the first listing. It equals
   * `lastAction.finishedAt` when that action changed it.
   */
  stateChangedAt: timestampSchema.nullable(),
  /** Why the provider has the computer locked, in its own term, such as `backup`. */
  lock: z.string().nullable(),
  vcpus: z.number().nullable(),
  memoryGb: z.number().nullable(),
  /** Like `memPct` and `uptimeSeconds`, null unless the provider reports it for a running computer. */
  cpuPct: percentSchema.nullable(),
  memPct: percentSchema.nullable(),
  uptimeSeconds: z.number().nullable(),
  /** When the CPU became low. Null until it has stayed low for `IDLE_DURATION_MS`. */
  idleSince: timestampSchema.nullable(),
  /** The action in progress, or else the most recent one. Null for a kind that is unknown here. */
  lastAction: z.preprocess(
    action => computerActionSchema.safeParse(action).data ?? null,
    computerActionSchema.nullable(),
  ),
  /** Set by a Stop that the provider accepted and did not finish. See `canForceStop`. */
  forceStopUntil: timestampSchema.nullable(),
  stopWarnings: createTolerantArraySchema(stopWarningSchema),
  /** A silenced computer raises no alert. */
  isSilenced: z.boolean(),
  reservation: reservationSchema.nullable(),
  /** The pending request, if any. */
  startRequest: startRequestSchema.nullable(),
  schedule: scheduleSchema.nullable(),
  /** Increases with every change. Of two copies of a computer, keep the one with the higher value. */
  revision: z.int(),
  updatedAt: timestampSchema,
});
export type Computer = z.infer<typeof computerSchema>;

/** Updates a copy of the computer whose revision is at least `baseRevision`. */
export const computerMetricsSchema = computerSchema
  .pick({
    id: true,
    cpuPct: true,
    memPct: true,
    uptimeSeconds: true,
    idleSince: true,
    revision: true,
  })
  .extend({ baseRevision: z.int() });
export type ComputerMetrics = z.infer<typeof computerMetricsSchema>;

/** Sent to the whole team when a computer's state, action or activity changes. */
export const computerUpdatedEvent = defineEvent('computer.updated', { computer: computerSchema });
export type ComputerUpdatedEvent = z.infer<typeof computerUpdatedEvent>;

/**
 * Sent to the whole team when a requested listing ends, when computers appear or disappear, and
 * when the link or its status changes. A client refetches without `refresh`, which requests no
 * further event.
 */
export const computersChangedEvent = defineEvent('computers.changed', { teamId: idSchema });
export type ComputersChangedEvent = z.infer<typeof computersChangedEvent>;
