import { REQUEST_LIFETIME_MS } from '@wardroom/contracts/discovery';
import { and, eq, gt, lte, ne, type SQL } from 'drizzle-orm';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { Executor } from '../../../infrastructure/database/connection';
import { chatRequests } from '../tables';

const isUnaccepted = ne(chatRequests.state, 'accepted');

export function matchUnacceptedRequests(now: Date): SQL | undefined {
  return and(isUnaccepted, gt(chatRequests.createdAt, addMilliseconds(now, -REQUEST_LIFETIME_MS)));
}

/** Matches the requests that their senders see as pending, which includes declined ones. */
export function matchOpenRequests(now: Date): SQL | undefined {
  return and(matchUnacceptedRequests(now), eq(chatRequests.isWithdrawn, false));
}

export async function deleteExpiredRequests(
  executor: Executor,
  now: Date,
  condition?: SQL,
): Promise<void> {
  const isExpired = lte(chatRequests.createdAt, addMilliseconds(now, -REQUEST_LIFETIME_MS));
  await executor.delete(chatRequests).where(and(isUnaccepted, isExpired, condition));
}
