import type { PlatformSignInRequest, SignInResult } from '@wardroom/contracts/auth';
import { and, eq } from 'drizzle-orm';
import { ensureUser } from '../account/profile';
import { AppError } from '../../infrastructure/app-error';
import type { ServerContext } from '../context';
import { verifyIdentityToken } from './identity-tokens';
import { createAuthSession } from './sessions';
import { platformIdentities } from './tables';

/** The token's e-mail address selects the account only the first time that an identity is seen. */
export async function signInWithPlatform(
  context: ServerContext,
  request: PlatformSignInRequest,
): Promise<SignInResult> {
  const { database, clock } = context;
  const { provider, device } = request;
  const { subject, email, isEmailVerified } = await verifyIdentityToken(context, request);
  const [identity] = await database
    .select()
    .from(platformIdentities)
    .where(and(eq(platformIdentities.provider, provider), eq(platformIdentities.subject, subject)));
  if (identity) return createAuthSession(context, identity.userId, device);

  if (!email || !isEmailVerified)
    throw new AppError('email_code_required', 'identityToken has no verified e-mail address', { email });
  const userId = await database.transaction(async transaction => {
    const createdAt = clock.now();
    const id = await ensureUser(transaction, email, createdAt);
    await transaction
      .insert(platformIdentities)
      .values({ provider, subject, userId: id, createdAt })
      .onConflictDoNothing();
    return id;
  });
  return createAuthSession(context, userId, device);
}
