import { REFRESH_TOKEN_LIFETIME_MS } from '@wardroom/contracts/auth';
import { DAY_MS } from '@wardroom/contracts/common';
import { eq, lte } from 'drizzle-orm';
import { addMilliseconds } from '../../infrastructure/clock';
import type { ServerContext } from '../context';
import type { UserDataHandler } from '../domain-module';
import { deleteUnrevokedAppleTokens, enqueueAppleRevocation } from './apple-tokens';
import { revokeAllAuthSessions } from './revocation';
import {
  authSessions,
  platformIdentities,
  refreshTokens,
  revokedTokens,
  signInChallenges,
} from './tables';

/** Far longer than the lock, so waiting for a failure count to be deleted gains no attempts. */
const CHALLENGE_RETENTION_MS = DAY_MS;

export function createAuthUserDataHandler({ database, clock }: ServerContext): UserDataHandler {
  return {
    async detachUser(transaction, userId) {
      await revokeAllAuthSessions(transaction, userId, 'account_deleted', clock.now());
      await enqueueAppleRevocation(transaction, userId);
      await transaction.delete(platformIdentities).where(eq(platformIdentities.userId, userId));
    },
    async exportUser(userId) {
      const { deviceName, platform, createdAt, lastActiveAt } = authSessions;
      const devices = await database
        .select({ deviceName, platform, createdAt, lastActiveAt })
        .from(authSessions)
        .where(eq(authSessions.userId, userId));
      const identities = await database
        .select()
        .from(platformIdentities)
        .where(eq(platformIdentities.userId, userId));
      return [{ path: 'sign-in.json', json: { devices, identities } }];
    },
  };
}

export async function deleteExpiredAuthData({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await database
    .delete(signInChallenges)
    .where(lte(signInChallenges.updatedAt, addMilliseconds(now, -CHALLENGE_RETENTION_MS)));
  await database
    .delete(authSessions)
    .where(lte(authSessions.lastActiveAt, addMilliseconds(now, -REFRESH_TOKEN_LIFETIME_MS)));
  await database.delete(refreshTokens).where(lte(refreshTokens.expiresAt, now));
  await database.delete(revokedTokens).where(lte(revokedTokens.expiresAt, now));
  await deleteUnrevokedAppleTokens(database, now);
}
