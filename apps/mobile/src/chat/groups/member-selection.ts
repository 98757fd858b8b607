import { newGroupSchema } from '@wardroom/contracts/chat';
import { publicProfileSchema } from '@wardroom/contracts/common';
import { z } from 'zod';

/**
 * The form holds profiles, so that a user who stops being a contact can still be deselected. It
 * submits their ids.
 */
export const memberSelectionSchema = z.object({
  members: z
    .array(publicProfileSchema)
    .transform(profiles => profiles.map(({ id }) => id))
    .pipe(newGroupSchema.shape.memberIds),
});

export const storedSelectionSchema = z.object({
  members: z.array(
    z.object({ id: z.string(), displayName: z.string(), avatarId: z.string().nullable() }),
  ),
});
