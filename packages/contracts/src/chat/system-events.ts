import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

const userIdsShape = {
  /** Null when no user caused the event. */
  actorId: idSchema.nullable(),
  /** The other users whom the event names. */
  userIds: z.array(idSchema).optional(),
};

function defineKind<const Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
): z.ZodObject<{ kind: z.ZodLiteral<Kind> } & typeof userIdsShape & Shape> {
  return z.object({ kind: z.literal(kind), ...userIdsShape, ...shape });
}

/** What a system message reports. It names users by id, and is stored without encryption. */
export const systemEventSchema = z.discriminatedUnion('kind', [
  /** `userIds` joined by themselves when `actorId` is null. */
  defineKind('members_added', {}),
  defineKind('member_removed', {}),
  defineKind('member_left', {}),
  defineKind('group_renamed', { name: z.string() }),
  defineKind('group_photo_changed', { hasPhoto: z.boolean() }),
  /** Without `actorId`, it informs new members that AI is already on. */
  defineKind('ai_changed', { isEnabled: z.boolean() }),
  defineKind('expiry_changed', { expiryDays: z.int().nullable() }),
  // In a team's conversation. A client shows the first two as cards, which it loads by their ids.
  defineKind('computer_alert', { alertId: idSchema }),
  defineKind('start_requested', { computerId: idSchema, requestId: idSchema }),
  defineKind('computer_reserved', { computerName: z.string(), endsAt: timestampSchema }),
  defineKind('reservation_ended', { computerName: z.string() }),
  defineKind('stop_warning', {
    computerId: idSchema,
    computerName: z.string(),
    stopsAt: timestampSchema,
    /** The team's other computers that stop at `stopsAt`. They share this message. */
    otherCount: z.int().default(0),
  }),
]);
export type SystemEvent = z.infer<typeof systemEventSchema>;

/** Also accepts the kinds of a newer server, for which a client shows the message's `body`. */
export const anySystemEventSchema = z.looseObject({ kind: z.string(), ...userIdsShape });
