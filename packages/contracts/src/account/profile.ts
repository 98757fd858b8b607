import { z } from 'zod';
import {
  createSingleLineSchema,
  defineEndpoint,
  defineEvent,
  idSchema,
  MINUTE_MS,
  timestampSchema,
} from '../common';

export const DISPLAY_NAME_LENGTH = { min: 2, max: 40 };
export const UNREAD_MAIL_DELAY_MS = 10 * MINUTE_MS;

const displayNameSchema = createSingleLineSchema(DISPLAY_NAME_LENGTH);

/** The user's on-or-off choices. Each is the `users` column of the same name. */
export const accountSwitchesSchema = z.object({
  discoverable: z.boolean(),
  /** Also covers typing indicators, and applies in both directions. */
  readReceiptsEnabled: z.boolean(),
  alertEmailsEnabled: z.boolean(),
  unreadEmailsEnabled: z.boolean(),
});
export type AccountSwitch = keyof z.infer<typeof accountSwitchesSchema>;

export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until Profile setup is complete. */
  displayName: z.string(),
  avatarId: idSchema.nullable(),
  ...accountSwitchesSchema.shape,
  hasAiConsent: z.boolean(),
  createdAt: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const profileSchema = z.object({
  displayName: displayNameSchema,
  avatarId: idSchema.nullable(),
});

const accountUpdateSchema = profileSchema
  .extend({ ...accountSwitchesSchema.shape, hasAiConsent: z.boolean() })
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
