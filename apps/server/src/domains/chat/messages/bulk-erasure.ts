import { and, eq, gt, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../../../infrastructure/database/connection';
import { matchAnyId } from '../../../infrastructure/database/rows';
import { notifyMatchingConversations } from '../events';
import { lockConversations } from '../membership';
import { conversations, memberships, messages, type MessageRow } from '../tables';
import { eraseMessages, updateMessages } from './tombstones';

/** Sends wait for a batch's conversation locks, and so does every send that is queued behind them. */
export const ERASURE_BATCH_SIZE = 500;

type Batch = Pick<MessageRow, 'id' | 'conversationId' | 'clientId'>[];
type ChangeMessages = (
  transaction: Executor,
  conversationIds: string[],
  condition: SQL,
) => Promise<unknown>;

const hideMessages: ChangeMessages = (transaction, conversationIds, condition) =>
  eraseMessages(transaction, conversationIds, 'hidden', condition);

function selectBatch(
  executor: Executor,
  condition: SQL | undefined,
  ...order: PgColumn[]
): Promise<Batch> {
  const { id, conversationId, clientId } = messages;
  return executor
    .select({ id, conversationId, clientId })
    .from(messages)
    .where(and(condition, ne(messages.state, 'hidden')))
    .orderBy(...order)
    .limit(ERASURE_BATCH_SIZE);
}

/** Uses one short transaction for each batch. Members are notified once, at the end. */
async function changeInBatches(
  executor: Executor,
  selectNextBatch: (previousBatch: Batch) => Promise<Batch>,
  changeMessages: ChangeMessages,
): Promise<void> {
  const changedIds = new Set<string>();
  try {
    for (
      let batch = await selectNextBatch([]);
      batch.length > 0;
      batch = await selectNextBatch(batch)
    ) {
      const conversationIds = batch.map(row => row.conversationId);
      const isInBatch = matchAnyId(
        messages.id,
        batch.map(row => row.id),
      );
      await executor.transaction(async transaction => {
        const lockedIds = await lockConversations(
          transaction,
          matchAnyId(conversations.id, conversationIds),
        );
        await changeMessages(transaction, lockedIds, isInBatch);
      });
      for (const id of conversationIds) changedIds.add(id);
    }
  } finally {
    await notifyMatchingConversations(
      executor,
      matchAnyId(memberships.conversationId, [...changedIds]),
    );
  }
}

export function eraseExpiredMessages(executor: Executor, now: Date): Promise<void> {
  const isExpired = lte(messages.expiresAt, now);
  return changeInBatches(
    executor,
    () => selectBatch(executor, isExpired, messages.expiresAt),
    hideMessages,
  );
}

/** Erases the user's messages and reactions, in the groups that the user has left too. */
export async function eraseUserContent(executor: Executor, userId: string): Promise<void> {
  function selectSentMessages(previousBatch: Batch): Promise<Batch> {
    const isAfterBatch = gt(messages.clientId, previousBatch.at(-1)?.clientId ?? '');
    return selectBatch(
      executor,
      and(eq(messages.senderId, userId), isAfterBatch),
      messages.clientId,
    );
  }
  await changeInBatches(executor, selectSentMessages, hideMessages);

  const reactions = sql`nullif(${messages.reactions} - ${userId}::text, '{}')`;
  await changeInBatches(
    executor,
    () => selectBatch(executor, sql`${messages.reactions} ? ${userId}`),
    (transaction, conversationIds, condition) =>
      updateMessages(transaction, conversationIds, { reactions }, condition),
  );
}

/** Makes devices fetch the system messages that name a deleted user again, with the blank profile. */
export function republishSystemMessages(executor: Executor, userId: string): Promise<void> {
  const namesUser = sql`${messages.systemEvent} IS NOT NULL AND strpos(${messages.systemEvent}::text, ${userId}) > 0`;
  return changeInBatches(
    executor,
    previousBatch => {
      const isAfterBatch = gt(messages.clientId, previousBatch.at(-1)?.clientId ?? '');
      return selectBatch(executor, and(namesUser, isAfterBatch), messages.clientId);
    },
    (transaction, conversationIds, condition) =>
      updateMessages(transaction, conversationIds, {}, condition),
  );
}
