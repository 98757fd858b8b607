import {
  ASSISTANT_MESSAGES_PER_DAY,
  MODEL_REQUESTS_PER_DAY,
  type AssistantStatus,
} from '@wardroom/contracts/assistant';
import { DAY_MS } from '@wardroom/contracts/common';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import {
  enforceRateLimit,
  getRateLimitStatus,
  refundRateLimit,
  type RateLimit,
} from '../../infrastructure/rate-limits/rate-limits';
import { listLeasedClientIds } from './reply-leases';

export function getDailyLimit(userId: string): RateLimit {
  return {
    key: `assistant:${userId}`,
    maxCount: ASSISTANT_MESSAGES_PER_DAY,
    windowMs: DAY_MS,
    errorCode: 'assistant_limit_reached',
  };
}

export async function countAssistantMessage(
  transaction: Executor,
  userId: string,
  now: Date,
): Promise<void> {
  const requestLimit = {
    key: `model-requests:${userId}`,
    maxCount: MODEL_REQUESTS_PER_DAY,
    windowMs: DAY_MS,
  };
  await enforceRateLimit(transaction, getDailyLimit(userId), now);
  await enforceRateLimit(transaction, requestLimit, now);
}

export function refundAssistantMessage(
  executor: Executor,
  userId: string,
  countedAt: Date,
): Promise<void> {
  return refundRateLimit(executor, getDailyLimit(userId), countedAt);
}

export async function getAssistantStatus(
  { database, clock, aiClient }: ServerContext,
  userId: string,
): Promise<AssistantStatus> {
  const status = await getRateLimitStatus(database, getDailyLimit(userId), clock.now());
  return {
    isAvailable: aiClient !== null,
    providerName: aiClient?.providerName ?? null,
    activeClientIds: await listLeasedClientIds(database, userId, clock.now()),
    remainingCount: status.remainingCount,
    resetsAt: status.resetsAt.toISOString(),
  };
}
