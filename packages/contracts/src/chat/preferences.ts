import { z } from 'zod';
import { timestampSchema } from '../common';

/** The `mutedUntil` of a conversation that stays muted until the user unmutes it. */
export const MUTED_FOREVER = '9999-01-01T00:00:00.000Z';

/** One user's choices for one conversation. */
export const conversationPreferencesSchema = z.object({
  /** Until then only a mention notifies the user. It may be in the past. */
  mutedUntil: timestampSchema.nullable(),
  isPinned: z.boolean(),
  /** A message later than this unarchives the conversation, unless it is muted. */
  archivedThrough: timestampSchema.nullable(),
});
export type ConversationPreferences = z.infer<typeof conversationPreferencesSchema>;

/** Omitted fields keep their value. */
export const preferenceUpdateSchema = z
  .object({
    mutedUntil: timestampSchema
      .refine(time => Date.parse(time) > 0, 'must be after the Unix epoch')
      .nullable(),
    isPinned: z.boolean(),
    isArchived: z.boolean(),
  })
  .partial();
export type PreferenceUpdate = z.infer<typeof preferenceUpdateSchema>;

export function isMuted({ mutedUntil }: ConversationPreferences, nowMs: number): boolean {
  return mutedUntil !== null && Date.parse(mutedUntil) > nowMs;
}

export function isArchived(
  preferences: ConversationPreferences,
  lastMessageAtMs: number,
  nowMs: number,
): boolean {
  const { archivedThrough } = preferences;
  if (archivedThrough === null) return false;
  return isMuted(preferences, nowMs) || lastMessageAtMs <= Date.parse(archivedThrough);
}

/** Archiving unpins, and pinning unarchives. */
export function applyPreferenceUpdate(
  current: ConversationPreferences,
  update: PreferenceUpdate,
  lastMessageAtMs: number,
  nowMs: number,
): ConversationPreferences {
  const { mutedUntil = current.mutedUntil, isPinned = current.isPinned } = update;
  const shouldArchive =
    update.isArchived ?? (!isPinned && isArchived(current, lastMessageAtMs, nowMs));
  return shouldArchive
    ? { mutedUntil, isPinned: false, archivedThrough: new Date(lastMessageAtMs).toISOString() }
    : { mutedUntil, isPinned, archivedThrough: null };
}
