import { z } from 'zod';
import { accountSchema } from '../account';
import { createSingleLineSchema, defineEndpoint, idSchema, timestampSchema } from '../common';
import { DEVICE_NAME_LENGTH } from './limits';

export const deviceSchema = z.object({
  name: createSingleLineSchema(DEVICE_NAME_LENGTH),
  platform: z.enum(['ios', 'android']),
});
export type Device = z.infer<typeof deviceSchema>;

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInResultSchema = tokenPairSchema.extend({ account: accountSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;

/** `details.reason` of `invalid_refresh_token`, when a change to the account revoked the token. */
export const REVOCATION_REASONS = ['account_deleted', 'account_suspended'] as const;
export type RevocationReason = (typeof REVOCATION_REASONS)[number];

export const refreshTokensEndpoint = defineEndpoint({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for a new token pair',
  isPublic: true,
  body: z.object({ refreshToken: z.string().max(200) }),
  response: tokenPairSchema,
});

export const signOutEndpoint = defineEndpoint({
  method: 'post',
  path: '/auth/sign-out',
  summary: "Revoke the caller's auth session",
});

/** For a sign-out that happened offline: the phone keeps the hash, which cannot authenticate. */
export const revokeRefreshTokenEndpoint = defineEndpoint({
  method: 'post',
  path: '/auth/revoke',
  summary: "Revoke the auth session of a refresh token, given the token's SHA-256 in hex",
  isPublic: true,
  body: z.object({ refreshTokenHash: z.hash('sha256') }),
});

const authSessionSchema = z.object({
  id: idSchema,
  device: z.object({ name: z.string(), platform: z.string() }),
  isCurrent: z.boolean(),
  createdAt: timestampSchema,
  /** The time of the last token refresh, so it may be `ACCESS_TOKEN_LIFETIME_MS` behind. */
  lastActiveAt: timestampSchema,
});
export type AuthSession = z.infer<typeof authSessionSchema>;

export const listAuthSessionsEndpoint = defineEndpoint({
  method: 'get',
  path: '/auth/sessions',
  summary: "List the caller's signed-in devices, most recently active first",
  response: z.array(authSessionSchema),
});

export const revokeAuthSessionEndpoint = defineEndpoint({
  method: 'delete',
  path: '/auth/sessions/{authSessionId}',
  summary: "Sign out one of the caller's devices",
  params: z.object({ authSessionId: idSchema }),
});
