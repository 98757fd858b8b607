import { subtle, type webcrypto } from 'node:crypto';
import { ACCESS_TOKEN_LIFETIME_MS } from '@wardroom/contracts/auth';
import { SECOND_MS } from '@wardroom/contracts/common';
import { sql } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { AppError } from '../../infrastructure/app-error';
import { addMilliseconds } from '../../infrastructure/clock';
import { createBatchQueue } from '../../infrastructure/database/batch-queue';
import type { ServerContext } from '../context';
import type { Authenticator, Caller } from '../../infrastructure/http/transport-context';
import { authSessions } from './tables';

const ALGORITHM = 'HS256';
const MAX_CACHED_TOKEN_COUNT = 10_000;
const claimsSchema = z.object({ sub: z.uuid(), sid: z.uuid(), exp: z.number() });

const keysBySecret = new Map<string, Promise<webcrypto.CryptoKey>>();

/** Given the secret's bytes, jose would import them again for every token. */
function getVerificationKey(secret: string): Promise<webcrypto.CryptoKey> {
  const key =
    keysBySecret.get(secret) ??
    subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
      'verify',
    ]);
  keysBySecret.set(secret, key);
  return key;
}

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
  const { payload } = await jwtVerify(accessToken, await getVerificationKey(config.TOKEN_SECRET), {
    algorithms: [ALGORITHM],
    currentDate: clock.now(),
  }).catch(() => {
    throw new AppError('unauthenticated', 'access token is invalid or expired');
  });
  const { sub, sid, exp } = claimsSchema.parse(payload);
  return { userId: sub, authSessionId: sid, expiresAtMs: exp * SECOND_MS };
}

/** A phone presents one token for 15 minutes, and its verification is a fifth of a cheap request. */
function createTokenVerifier(context: ServerContext): Authenticator['verifyAccessToken'] {
  const callersByToken = new LRUCache<string, Caller>({ max: MAX_CACHED_TOKEN_COUNT });
  return async accessToken => {
    const cachedCaller = callersByToken.get(accessToken);
    if (cachedCaller && cachedCaller.expiresAtMs > context.clock.now().getTime())
      return cachedCaller;
    const caller = await verifyAccessToken(context, accessToken);
    callersByToken.set(accessToken, caller);
    return caller;
  };
}

/** Concurrent checks share a query, which starts after each of them was requested. */
function createAuthSessionCheck({ database }: ServerContext): (caller: Caller) => Promise<void> {
  const query = database
    .select({ id: authSessions.id })
    .from(authSessions)
    .where(sql`${authSessions.id} = ANY(${sql.placeholder('ids')})`)
    .prepare('list_active_auth_sessions');
  const isActive = createBatchQueue(async (ids: string[]) => {
    const activeIds = new Set((await query.execute({ ids })).map(row => row.id));
    return ids.map(id => activeIds.has(id));
  });
  return async ({ authSessionId }) => {
    if (!(await isActive(authSessionId)))
      throw new AppError('unauthenticated', 'auth session is revoked');
  };
}

export function createAuthenticator(context: ServerContext): Authenticator {
  return {
    verifyAccessToken: createTokenVerifier(context),
    requireActiveAuthSession: createAuthSessionCheck(context),
  };
}
