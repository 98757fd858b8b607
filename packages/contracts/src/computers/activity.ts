import { z } from 'zod';
import { idSchema, publicProfileSchema, timestampSchema } from '../common';

export const actionKindSchema = z.enum(['start', 'stop', 'restart']);
export type ActionKind = z.infer<typeof actionKindSchema>;

const actionOutcomeSchema = z.enum(['pending', 'succeeded', 'failed', 'timed_out']);
export type ActionOutcome = z.infer<typeof actionOutcomeSchema>;

export const computerActionSchema = z.object({
  id: idSchema,
  kind: actionKindSchema,
  /** `displayName` is empty when the account has been deleted. */
  actor: publicProfileSchema,
  startedAt: timestampSchema,
  finishedAt: timestampSchema.nullable(),
  outcome: actionOutcomeSchema,
  /** The provider's own text for a failed action, when it gave one. */
  failureReason: z.string().nullable(),
});
export type ComputerAction = z.infer<typeof computerActionSchema>;

const externalChangeKindSchema = z.enum([
  'started',
  'stopped',
  'restarted',
  'paused',
  'unknown',
  'node_offline',
  // The provider reports `running` or `stopped` again after a timeout or a loss of contact.
  'recovered',
]);
export type ExternalChangeKind = z.infer<typeof externalChangeKindSchema>;

/** An action taken in Wardroom, or a change that a listing revealed. */
export const activityEntrySchema = z.discriminatedUnion('type', [
  computerActionSchema.extend({ type: z.literal('action') }),
  z.object({
    type: z.literal('external'),
    id: idSchema,
    kind: externalChangeKindSchema,
    observedAt: timestampSchema,
  }),
]);
export type ActivityEntry = z.infer<typeof activityEntrySchema>;
