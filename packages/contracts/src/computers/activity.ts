import { z } from 'zod';
import {
  createTolerantEnumSchema,
  idSchema,
  publicProfileSchema,
  timestampSchema,
} from '../common';

const actionKindSchema = z.enum(['start', 'stop', 'restart']);
export type ActionKind = z.infer<typeof actionKindSchema>;

/** What a client requests. `force-stop` creates an action of kind `stop` with `isForced`. */
export const actionCommandSchema = z.enum([...actionKindSchema.options, 'force-stop']);
export type ActionCommand = z.infer<typeof actionCommandSchema>;

const actionOutcomeSchema = createTolerantEnumSchema(
  ['pending', 'succeeded', 'failed', 'timed_out'],
  'timed_out',
);
export type ActionOutcome = z.infer<typeof actionOutcomeSchema>;

export const computerActionSchema = z.object({
  id: idSchema,
  kind: actionKindSchema,
  /** For a scheduled action, who set the schedule. A deleted account has an empty `displayName`. */
  actor: publicProfileSchema,
  startedAt: timestampSchema,
  finishedAt: timestampSchema.nullable(),
  outcome: actionOutcomeSchema,
  /** The provider's own text for a failed action, when it gave one. */
  failureReason: z.string().nullable(),
  isForced: z.boolean(),
  isScheduled: z.boolean(),
  /** The provider's response was lost, so it may not have received the request. */
  isUnconfirmed: z.boolean(),
  /** The provider accepted this restart, but cannot show that it happened. */
  isRequestedOnly: z.boolean(),
});
export type ComputerAction = z.infer<typeof computerActionSchema>;

const externalChangeKindSchema = z.enum([
  'started',
  'stopped',
  'restarted',
  'paused',
  'unknown',
  'node_offline',
  // The provider reports `running` or `stopped` again after a loss of contact.
  'recovered',
]);
export type ExternalChangeKind = z.infer<typeof externalChangeKindSchema>;

const computerEventKindSchema = z.enum([
  'silenced',
  'unsilenced',
  'reserved',
  'reservation_ended',
  'schedule_changed',
  'schedule_removed',
  'start_skipped',
  'stop_skipped',
  'stop_postponed',
]);
export type ComputerEventKind = z.infer<typeof computerEventKindSchema>;

/** An action taken in Wardroom, a change that a listing revealed, or an event without a change of state. */
export const activityEntrySchema = z.discriminatedUnion('type', [
  computerActionSchema.extend({ type: z.literal('action') }),
  z.object({
    type: z.literal('external'),
    id: idSchema,
    kind: externalChangeKindSchema,
    observedAt: timestampSchema,
    /** The failed or timed-out action that this change completed late. */
    lateAction: computerActionSchema.nullable(),
  }),
  z.object({
    type: z.literal('event'),
    id: idSchema,
    kind: computerEventKindSchema,
    actor: publicProfileSchema.nullable(),
    occurredAt: timestampSchema,
  }),
]);
export type ActivityEntry = z.infer<typeof activityEntrySchema>;

export function getActivityTime(entry: ActivityEntry): string {
  if (entry.type === 'action') return entry.startedAt;
  return entry.type === 'external' ? entry.observedAt : entry.occurredAt;
}
