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
type SelectNextBatch = (previousBatch: Batch) => Promise<Batch>;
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
  ...orderColumns: PgColumn[]
): Promise<Batch> {
  const { id, conversationId, clientId } = messages;
  return executor
    .select({ id, conversationId, clientId })
    .from(messages)
    .where(and(condition, ne(messages.state, 'hidden')))
    .orderBy(...orderColumns)
    .limit(ERASURE_BATCH_SIZE);
}

/** Uses one short transaction for each batch. Members are notified once, at the end. */
async function changeInBatches(
  executor: Executor,
  selectNextBatch: SelectNextBatch,
  changeMessages: ChangeMessages,
): Promise<void> {
  const changedIds = new Set<string>();
  try {
    let batch = await selectNextBatch([]);
    while (batch.length > 0) {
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
      batch = await selectNextBatch(batch);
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

/** Pages through the matching messages in the order of their `clientId`. */
function createBatchSelector(executor: Executor, condition: SQL): SelectNextBatch {
  return previousBatch => {
    const isAfterBatch = gt(messages.clientId, previousBatch.at(-1)?.clientId ?? '');
    return selectBatch(executor, and(condition, isAfterBatch), messages.clientId);
  };
}

/** Erases the user's messages and reactions, in the groups that the user has left too. */
export async function eraseUserContent(executor: Executor, userId: string): Promise<void> {
  const isSentByUser = eq(messages.senderId, userId);
  await changeInBatches(executor, createBatchSelector(executor, isSentByUser), hideMessages);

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
    createBatchSelector(executor, namesUser),
    (transaction, conversationIds, condition) =>
      updateMessages(transaction, conversationIds, {}, condition),
  );
}
