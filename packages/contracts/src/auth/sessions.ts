import { z } from 'zod';
import { accountSchema } from '../account';
import { createSingleLineSchema, defineEndpoint } from '../common';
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
