import { ASSISTANT_MESSAGES_PER_DAY, type AssistantStatus } from '@wardroom/contracts/assistant';
import { DAY_MS } from '@wardroom/contracts/common';
import type { ServerContext } from '../context';
import { getRateLimitStatus, type RateLimit } from '../../infrastructure/rate-limits/rate-limits';

export function getDailyLimit(userId: string): RateLimit {
  return {
    key: `assistant:${userId}`,
    maxCount: ASSISTANT_MESSAGES_PER_DAY,
    windowMs: DAY_MS,
    errorCode: 'assistant_limit_reached',
  };
}

export async function getAssistantStatus(
  { database, clock, aiClient }: ServerContext,
  userId: string,
): Promise<AssistantStatus> {
  const status = await getRateLimitStatus(database, getDailyLimit(userId), clock.now());
  return {
    isAvailable: aiClient !== null,
    remainingCount: status.remainingCount,
    resetsAt: status.resetsAt.toISOString(),
  };
}
