import { REFRESH_TOKEN_LIFETIME_MS, type TokenPair } from '@wardroom/contracts/auth';
import { and, eq, gt } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import { addMilliseconds } from '../../infrastructure/clock';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import { generateToken, hashToken } from '../../infrastructure/encryption/tokens';
import { signAccessToken } from './access-tokens';
import { revokeAuthSessions } from './revocation';
import { authSessions, refreshTokens, revokedTokens } from './tables';

interface TokenGrant {
  userId: string;
  authSessionId: string;
  parentTokenHash: string | null;
}

/** Hashes twice, because `/auth/revoke` accepts the first hash, which the database must not hold. */
function hashRefreshToken(refreshToken: string): string {
  return hashToken(hashToken(refreshToken));
}

export async function issueTokenPair(
  context: ServerContext,
  transaction: Executor,
  { userId, authSessionId, parentTokenHash }: TokenGrant,
): Promise<TokenPair> {
  const refreshToken = generateToken();
  await transaction.insert(refreshTokens).values({
    tokenHash: hashRefreshToken(refreshToken),
    parentTokenHash,
    authSessionId,
    expiresAt: addMilliseconds(context.clock.now(), REFRESH_TOKEN_LIFETIME_MS),
  });
  return { accessToken: await signAccessToken(context, { userId, authSessionId }), refreshToken };
}

/** Resolves to null instead of throwing, so that the transaction commits a revocation. */
async function rotateRefreshToken(
  context: ServerContext,
  transaction: Executor,
  tokenHash: string,
): Promise<TokenPair | null> {
  const now = context.clock.now();
  const [token] = await transaction
    .select({
      userId: authSessions.userId,
      authSessionId: authSessions.id,
      lastUsedTokenHash: authSessions.lastUsedTokenHash,
      parentTokenHash: refreshTokens.parentTokenHash,
    })
    .from(refreshTokens)
    .innerJoin(authSessions, eq(authSessions.id, refreshTokens.authSessionId))
    .where(and(eq(refreshTokens.tokenHash, tokenHash), gt(refreshTokens.expiresAt, now)))
    .for('update', { of: authSessions });
  if (!token) return null;

  const { userId, authSessionId, lastUsedTokenHash, parentTokenHash } = token;
  const isRetry = tokenHash === lastUsedTokenHash;
  const isSuccessor = parentTokenHash === lastUsedTokenHash;
  if (!isRetry && !isSuccessor) {
    await recordAuditEvent(transaction, {
      action: 'refresh_token.reused',
      actorId: userId,
      subjectId: authSessionId,
      createdAt: now,
    });
    await revokeAuthSessions(transaction, { userId, authSessionId }, now);
    return null;
  }

  await transaction
    .update(authSessions)
    .set({ lastUsedTokenHash: tokenHash, lastActiveAt: now })
    .where(eq(authSessions.id, authSessionId));
  return issueTokenPair(context, transaction, {
    userId,
    authSessionId,
    parentTokenHash: tokenHash,
  });
}

/**
 * A token and all its successors stay valid until one successor is used, so a lost response signs
 * no one out. Any other token of the auth session has been copied, and revokes it.
 */
export async function exchangeRefreshToken(
  context: ServerContext,
  refreshToken: string,
): Promise<TokenPair> {
  const tokenHash = hashRefreshToken(refreshToken);
  const tokenPair = await context.database.transaction(transaction =>
    rotateRefreshToken(context, transaction, tokenHash),
  );
  if (tokenPair) return tokenPair;
  const [details] = await context.database
    .select({ reason: revokedTokens.reason })
    .from(revokedTokens)
    .where(eq(revokedTokens.tokenHash, tokenHash));
  throw new AppError(
    'invalid_refresh_token',
    'refreshToken is unknown, expired or revoked',
    details,
  );
}

/** A replaced token counts too. An unknown `hexTokenHash` succeeds, so that a retry does. */
export function revokeRefreshToken(
  { database, clock }: ServerContext,
  hexTokenHash: string,
): Promise<void> {
  const tokenHash = hashToken(Buffer.from(hexTokenHash, 'hex').toString('base64url'));
  return database.transaction(async transaction => {
    const [revocation] = await transaction
      .select({ userId: authSessions.userId, authSessionId: authSessions.id })
      .from(refreshTokens)
      .innerJoin(authSessions, eq(authSessions.id, refreshTokens.authSessionId))
      .where(eq(refreshTokens.tokenHash, tokenHash));
    if (revocation) await revokeAuthSessions(transaction, revocation, clock.now());
  });
}
