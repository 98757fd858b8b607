import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@wardroom/contracts/common';
import { and, eq, gt, lte } from 'drizzle-orm';
import { addMilliseconds } from '../../infrastructure/clock';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import { startPeriodicTask } from '../../infrastructure/jobs/periodic-task';
import { messages } from '../chat/tables';
import { replyLeases } from './tables';

const LEASE_DURATION_MS = 10 * SECOND_MS;
const RENEWAL_INTERVAL_MS = 3 * SECOND_MS;
const POLL_INTERVAL_MS = 200;

/** Resolves to false while another instance holds the lease. */
export async function acquireReplyLease(
  executor: Executor,
  questionId: string,
  now: Date,
): Promise<boolean> {
  const expiresAt = addMilliseconds(now, LEASE_DURATION_MS);
  const { rowCount } = await executor
    .insert(replyLeases)
    .values({ questionId, expiresAt })
    .onConflictDoUpdate({
      target: replyLeases.questionId,
      set: { expiresAt },
      setWhere: lte(replyLeases.expiresAt, now),
    });
  return rowCount === 1;
}

/** Returns the `clientId` of each of the user's questions whose reply is in progress. */
export async function listLeasedClientIds(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<string[]> {
  const questions = await executor
    .select({ clientId: messages.clientId })
    .from(replyLeases)
    .innerJoin(messages, eq(messages.id, replyLeases.questionId))
    .where(and(eq(messages.senderId, userId), gt(replyLeases.expiresAt, now)));
  return questions.map(question => question.clientId);
}

/** Renews an acquired lease until `operation` ends, and then releases it. */
export async function holdReplyLease<Result>(
  { database, clock, logger }: ServerContext,
  questionId: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const isThisLease = eq(replyLeases.questionId, questionId);
  const renewal = startPeriodicTask(
    logger,
    'reply lease renewal',
    RENEWAL_INTERVAL_MS,
    async () => {
      const expiresAt = addMilliseconds(clock.now(), LEASE_DURATION_MS);
      await database.update(replyLeases).set({ expiresAt }).where(isThisLease);
    },
  );
  try {
    return await operation();
  } finally {
    await renewal.stop();
    await database.delete(replyLeases).where(isThisLease);
  }
}

export async function waitForReplyLease(
  { database, clock }: ServerContext,
  questionId: string,
  stopSignal: AbortSignal,
): Promise<'released' | 'expired' | 'stopped'> {
  while (!stopSignal.aborted) {
    const [lease] = await database
      .select()
      .from(replyLeases)
      .where(eq(replyLeases.questionId, questionId));
    if (!lease) return 'released';
    if (lease.expiresAt <= clock.now()) return 'expired';
    await setTimeout(POLL_INTERVAL_MS);
  }
  return 'stopped';
}
