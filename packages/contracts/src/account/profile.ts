import { z } from 'zod';
import {
  createSingleLineSchema,
  defineEndpoint,
  defineEvent,
  idSchema,
  timestampSchema,
} from '../common';

export const DISPLAY_NAME_LENGTH = { min: 2, max: 40 };

const displayNameSchema = createSingleLineSchema(DISPLAY_NAME_LENGTH);

export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until Profile setup is complete. */
  displayName: z.string(),
  avatarId: idSchema.nullable(),
  discoverable: z.boolean(),
  hasAiConsent: z.boolean(),
  createdAt: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const profileSchema = z.object({
  displayName: displayNameSchema,
  avatarId: idSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

const accountUpdateSchema = profileSchema
  .extend({ discoverable: z.boolean(), hasAiConsent: z.boolean() })
  .partial();
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

export const getAccountEndpoint = defineEndpoint({
  method: 'get',
  path: '/account',
  summary: "Get the caller's account",
  response: accountSchema,
});

export const updateAccountEndpoint = defineEndpoint({
  method: 'patch',
  path: '/account',
  summary: "Update the caller's profile and privacy choices",
  body: accountUpdateSchema,
  response: accountSchema,
});

/** Sent to the user's own devices. */
export const accountUpdatedEvent = defineEvent('account.updated', {});
