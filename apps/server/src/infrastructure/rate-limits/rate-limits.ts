import type { ErrorCode } from '@wardroom/contracts/errors';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { AppError } from '../app-error';
import type { Executor } from '../database/connection';
import { rateLimits } from './tables';

export interface RateLimit {
  /** Stored as given, so hash an e-mail or IP address before putting it here. */
  key: string;
  maxCount: number;
  /** Windows are aligned to the Unix epoch, so a window of `DAY_MS` is the UTC day. */
  windowMs: number;
  /** What this use counts as, at most `maxCount`. Defaults to 1. */
  cost?: number;
  /** Defaults to `rate_limited`. */
  errorCode?: ErrorCode;
}

interface RateLimitStatus {
  remainingCount: number;
  resetsAt: Date;
}

function getWindowEnd({ windowMs }: RateLimit, now: Date): Date {
  return new Date((Math.floor(now.getTime() / windowMs) + 1) * windowMs);
}

function matchWindow(limit: RateLimit, now: Date): SQL | undefined {
  return and(eq(rateLimits.key, limit.key), eq(rateLimits.resetsAt, getWindowEnd(limit, now)));
}

/** Atomically counts one use, or throws when it would exceed `maxCount`. */
export async function enforceRateLimit(
  executor: Executor,
  limit: RateLimit,
  now: Date,
): Promise<void> {
  const { cost = 1 } = limit;
  const resetsAt = getWindowEnd(limit, now);
  const { rowCount } = await executor
    .insert(rateLimits)
    .values({ key: limit.key, resetsAt, usedCount: cost })
    .onConflictDoUpdate({
      target: [rateLimits.key, rateLimits.resetsAt],
      set: { usedCount: sql`${rateLimits.usedCount} + ${cost}` },
      setWhere: lte(rateLimits.usedCount, limit.maxCount - cost),
    });
  if (rowCount === 0)
    throw new AppError(
      limit.errorCode ?? 'rate_limited',
      `limit of ${limit.maxCount} resets at ${resetsAt.toISOString()}`,
    );
}

/** Reverses the use that was counted at `consumedAt`. */
export async function refundRateLimit(
  executor: Executor,
  limit: RateLimit,
  consumedAt: Date,
): Promise<void> {
  const { cost = 1 } = limit;
  await executor
    .update(rateLimits)
    .set({ usedCount: sql`greatest(${rateLimits.usedCount} - ${cost}, 0)` })
    .where(matchWindow(limit, consumedAt));
}

export async function getRateLimitStatus(
  executor: Executor,
  limit: RateLimit,
  now: Date,
): Promise<RateLimitStatus> {
  const [row] = await executor.select().from(rateLimits).where(matchWindow(limit, now));
  return {
    remainingCount: limit.maxCount - (row?.usedCount ?? 0),
    resetsAt: getWindowEnd(limit, now),
  };
}

export async function deleteExpiredRateLimits(executor: Executor, now: Date): Promise<void> {
  await executor.delete(rateLimits).where(lte(rateLimits.resetsAt, now));
}
