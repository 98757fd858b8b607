import {
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_LOCK_DURATION_MS,
  SIGN_IN_MAX_FAILURE_COUNT,
} from '@wardroom/contracts/auth';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import { addMilliseconds } from '../../infrastructure/clock';
import type { Executor } from '../../infrastructure/database/connection';
import { getFirstRow } from '../../infrastructure/database/rows';
import { signInChallenges } from './tables';

type Challenge = typeof signInChallenges.$inferSelect;

interface HashedCode {
  emailHash: string;
  codeHash: string;
}

interface CodeSubmission extends HashedCode {
  /** Covers the code and the request's idempotency key. Null for a request without a key. */
  retryHash: string | null;
  /** The auth session that the request creates. */
  authSessionId?: string;
}

function throwIfLocked({ lockedUntil }: Challenge, now: Date): void {
  if (!lockedUntil || lockedUntil <= now) return;
  throw new AppError(
    'sign_in_locked',
    `code sign-in is locked until ${lockedUntil.toISOString()}`,
    {
      retryAfterMinutes: Math.ceil((lockedUntil.getTime() - now.getTime()) / MINUTE_MS),
    },
  );
}

export async function requireUnlockedEmail(
  executor: Executor,
  emailHash: string,
  now: Date,
): Promise<void> {
  const [challenge] = await executor
    .select()
    .from(signInChallenges)
    .where(eq(signInChallenges.emailHash, emailHash));
  if (challenge) throwIfLocked(challenge, now);
}

/** Replaces the address's previous code, and keeps its failure count. */
export async function storeCode(
  executor: Executor,
  { emailHash, codeHash }: HashedCode,
  now: Date,
): Promise<void> {
  const fields = {
    codeHash,
    authSessionId: null,
    codeExpiresAt: addMilliseconds(now, SIGN_IN_CODE_LIFETIME_MS),
    updatedAt: now,
  };
  await executor
    .insert(signInChallenges)
    .values({ emailHash, ...fields })
    .onConflictDoUpdate({ target: signInChallenges.emailHash, set: fields });
}

/** The upsert takes the row lock, so concurrent attempts on one address run one at a time. */
function lockChallenge(transaction: Executor, emailHash: string, now: Date): Promise<Challenge> {
  return transaction
    .insert(signInChallenges)
    .values({ emailHash, updatedAt: now })
    .onConflictDoUpdate({ target: signInChallenges.emailHash, set: { updatedAt: now } })
    .returning()
    .then(getFirstRow);
}

/** Resolves to the number of attempts that remain before the lock. */
async function recordFailure(
  transaction: Executor,
  challenge: Challenge,
  now: Date,
): Promise<number> {
  const failureCount = challenge.failureCount + 1;
  const fields =
    failureCount < SIGN_IN_MAX_FAILURE_COUNT
      ? { failureCount }
      : { failureCount: 0, lockedUntil: addMilliseconds(now, SIGN_IN_LOCK_DURATION_MS) };
  await transaction
    .update(signInChallenges)
    .set(fields)
    .where(eq(signInChallenges.emailHash, challenge.emailHash));
  return SIGN_IN_MAX_FAILURE_COUNT - failureCount;
}

/**
 * Leaves a matching code valid only for retries of the same request, and resolves to the auth
 * session that an earlier attempt created. Otherwise counts the failure and throws `invalid_code`.
 */
export async function consumeCode(
  executor: Executor,
  { emailHash, codeHash, retryHash, authSessionId }: CodeSubmission,
  now: Date,
): Promise<{ previousAuthSessionId: string | null }> {
  // A failure is returned from the transaction, because throwing would roll its count back.
  const result = await executor.transaction(async transaction => {
    const challenge = await lockChallenge(transaction, emailHash, now);
    throwIfLocked(challenge, now);
    const isExpired = !challenge.codeExpiresAt || challenge.codeExpiresAt <= now;
    const isMatch =
      challenge.codeHash !== null && [codeHash, retryHash].includes(challenge.codeHash);
    if (isExpired || !isMatch) {
      const remainingAttemptCount = await recordFailure(transaction, challenge, now);
      return new AppError('invalid_code', 'code is wrong or expired', { remainingAttemptCount });
    }
    await transaction
      .update(signInChallenges)
      .set({ codeHash: retryHash, authSessionId, failureCount: 0 })
      .where(eq(signInChallenges.emailHash, emailHash));
    return { previousAuthSessionId: challenge.authSessionId };
  });
  if (result instanceof AppError) throw result;
  return result;
}
