import { z } from 'zod';

export const JSON_BODY_MAX_BYTES = 256 * 1024;
export const MAX_PENDING_REQUESTS_PER_USER = 100;

/** Lower-cased, because PostgreSQL accepts both cases and application code compares ids as strings. */
export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime();

/** The part of a user that other users may see. */
export const publicProfileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarId: idSchema.nullable(),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;
