import { ACCESS_TOKEN_LIFETIME_MS } from '@wardroom/contracts/auth';
import { SECOND_MS } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { AppError } from '../../infrastructure/app-error';
import { addMilliseconds } from '../../infrastructure/clock';
import type { ServerContext } from '../context';
import type { Authenticator, Caller } from '../../infrastructure/http/caller';
import { authSessions } from './tables';

const ALGORITHM = 'HS256';
const claimsSchema = z.object({ sub: z.uuid(), sid: z.uuid(), exp: z.number() });

export function signAccessToken(
  { config, clock }: ServerContext,
  { userId, authSessionId }: Pick<Caller, 'userId' | 'authSessionId'>,
): Promise<string> {
  return new SignJWT({ sid: authSessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setExpirationTime(addMilliseconds(clock.now(), ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(config.TOKEN_SECRET));
}

/** Checks the signature and the expiry. It does not check for revocation. */
export async function verifyAccessToken(
  { config, clock }: ServerContext,
  accessToken: string,
): Promise<Caller> {
  const { payload } = await jwtVerify(accessToken, Buffer.from(config.TOKEN_SECRET), {
    algorithms: [ALGORITHM],
    currentDate: clock.now(),
  }).catch(() => {
    throw new AppError('unauthenticated', 'access token is invalid or expired');
  });
  const { sub, sid, exp } = claimsSchema.parse(payload);
  return { userId: sub, authSessionId: sid, expiresAtMs: exp * SECOND_MS };
}

async function requireActiveAuthSession(
  { database }: ServerContext,
  { authSessionId }: Caller,
): Promise<void> {
  const sessionCount = await database.$count(authSessions, eq(authSessions.id, authSessionId));
  if (sessionCount === 0) throw new AppError('unauthenticated', 'auth session is revoked');
}

export function createAuthenticator(context: ServerContext): Authenticator {
  return {
    verifyAccessToken: accessToken => verifyAccessToken(context, accessToken),
    requireActiveAuthSession: caller => requireActiveAuthSession(context, caller),
  };
}
