import type { PlatformSignInRequest, SignInResult } from '@wardroom/contracts/auth';
import { and, eq } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import { storeAppleToken } from './apple-tokens';
import { verifyIdentityToken } from './identity-tokens';
import { createAuthSession } from './sessions';
import { ensureUser, type SignUpContext } from './sign-up';
import { platformIdentities } from './tables';

/** The token's e-mail address selects the account only the first time that an identity is seen. */
async function resolveUserId(
  context: SignUpContext,
  request: PlatformSignInRequest,
): Promise<string> {
  const { database, clock } = context;
  const { provider } = request;
  const { subject, email, isEmailVerified } = await verifyIdentityToken(context, request);
  const [identity] = await database
    .select()
    .from(platformIdentities)
    .where(and(eq(platformIdentities.provider, provider), eq(platformIdentities.subject, subject)));
  if (identity) return identity.userId;

  if (!email || !isEmailVerified)
    throw new AppError('email_code_required', 'identityToken has no verified e-mail address', {
      email,
    });
  return database.transaction(async transaction => {
    const userId = await ensureUser(context, transaction, email);
    await transaction
      .insert(platformIdentities)
      .values({ provider, subject, userId, createdAt: clock.now() })
      .onConflictDoNothing();
    return userId;
  });
}

export async function signInWithPlatform(
  context: SignUpContext,
  request: PlatformSignInRequest,
): Promise<SignInResult> {
  const { provider, device, authorizationCode } = request;
  const userId = await resolveUserId(context, request);
  if (provider === 'apple' && authorizationCode)
    await storeAppleToken(context, userId, authorizationCode);
  return createAuthSession(context, userId, device);
}
