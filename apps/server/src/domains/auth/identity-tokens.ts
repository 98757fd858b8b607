import { hash } from 'node:crypto';
import type { PlatformSignInRequest } from '@wardroom/contracts/auth';
import { emailSchema } from '@wardroom/contracts/common';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import { AppError } from '../../infrastructure/app-error';
import { APPLE_ID_ORIGIN } from '../../infrastructure/apple-client';
import type { ServerContext } from '../context';

interface VerifiedIdentity {
  subject: string;
  email: string | undefined;
  /** True when the provider has verified that the user owns `email`. */
  isEmailVerified: boolean;
}

interface ExpectedClaims {
  issuer: string[];
  /** Undefined when the provider is not configured. */
  audience: string | undefined;
  nonce: string | undefined;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string().optional(),
  email: emailSchema.optional(),
  // Apple sends either a boolean or the string "true" or "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  /** The domain of a Google Workspace account. */
  hd: z.string().optional(),
});

async function verifyClaims(
  { identityKeys, clock, logger }: ServerContext,
  { provider, identityToken }: PlatformSignInRequest,
  { issuer, audience, nonce }: ExpectedClaims,
): Promise<z.infer<typeof claimsSchema>> {
  if (!audience)
    throw new AppError('invalid_identity_token', `provider ${provider} is not configured`);
  const claims = await jwtVerify(identityToken, identityKeys[provider], {
    algorithms: ['RS256'],
    issuer,
    audience,
    requiredClaims: ['exp'],
    currentDate: clock.now(),
  })
    .then(({ payload }) => claimsSchema.parse(payload))
    .catch((error: unknown) => {
      // The error's code distinguishes a wrong client id from an unreachable key set.
      logger.warn({ error, provider }, 'identity token rejected');
      throw new AppError('invalid_identity_token', 'identityToken failed verification');
    });
  if (claims.nonce !== nonce)
    throw new AppError('invalid_identity_token', 'nonce does not match identityToken');
  return claims;
}

async function verifyAppleToken(
  context: ServerContext,
  request: PlatformSignInRequest,
): Promise<VerifiedIdentity> {
  if (!request.nonce)
    throw new AppError('invalid_identity_token', 'provider apple requires a nonce');
  const { sub, email, email_verified } = await verifyClaims(context, request, {
    issuer: [APPLE_ID_ORIGIN],
    audience: context.config.APPLE_CLIENT_ID,
    nonce: hash('sha256', request.nonce),
  });
  return { subject: sub, email, isEmailVerified: email_verified };
}

async function verifyGoogleToken(
  context: ServerContext,
  request: PlatformSignInRequest,
): Promise<VerifiedIdentity> {
  const { sub, email, email_verified, hd } = await verifyClaims(context, request, {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: context.config.GOOGLE_CLIENT_ID,
    nonce: request.nonce,
  });
  // Google verified any other address only once, and its mailbox may have a new owner by now.
  const isHostedByGoogle = Boolean(hd || email?.endsWith('@gmail.com'));
  return { subject: sub, email, isEmailVerified: email_verified && isHostedByGoogle };
}

export function verifyIdentityToken(
  context: ServerContext,
  request: PlatformSignInRequest,
): Promise<VerifiedIdentity> {
  return request.provider === 'apple'
    ? verifyAppleToken(context, request)
    : verifyGoogleToken(context, request);
}
