import { z } from 'zod';
import { defineEndpoint, emailSchema, idSchema } from '../common';
import { SIGN_IN_CODE_LENGTH } from './limits';
import { deviceSchema, signInResultSchema } from './sessions';

/** Ignores the spaces and hyphens of a pasted code, such as `123 456`. */
const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(/^\d+$/)
  .length(SIGN_IN_CODE_LENGTH);

export const sendCodeEndpoint = defineEndpoint({
  method: 'post',
  path: '/auth/code',
  summary: 'Send a sign-in code by e-mail',
  isPublic: true,
  body: z.object({ email: emailSchema }),
});

export const verifyCodeEndpoint = defineEndpoint({
  method: 'post',
  path: '/auth/verify',
  summary: 'Sign in with a code, creating the account if it is new',
  isPublic: true,
  body: z.object({
    email: emailSchema,
    code: signInCodeSchema,
    device: deviceSchema,
    /** A random secret. A request that repeats it can use the code again after a lost response. */
    idempotencyKey: idSchema.optional(),
  }),
  response: signInResultSchema,
});
export type CodeSignInRequest = z.infer<typeof verifyCodeEndpoint.body>;

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

export const platformSignInEndpoint = defineEndpoint({
  method: 'post',
  path: '/auth/platform',
  summary: 'Sign in with an Apple or Google identity token',
  isPublic: true,
  body: z.object({
    provider: z.enum(IDENTITY_PROVIDERS),
    identityToken: z.string(),
    /** Required for Apple, whose token holds its SHA-256 digest. */
    nonce: z.string().optional(),
    /** Apple's, with which the server can revoke the sign-in when the account is deleted. */
    authorizationCode: z.string().max(1000).optional(),
    device: deviceSchema,
  }),
  response: signInResultSchema,
});
export type PlatformSignInRequest = z.infer<typeof platformSignInEndpoint.body>;
