import type { ConversationUpdatedEvent } from '@wardroom/contracts/chat';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import { broadcastEvents } from '../../infrastructure/realtime/broadcast';
import { listMemberIds } from './membership';
import { memberships } from './tables';

export function notifyConversationsUpdated(
  executor: Executor,
  updates: { conversationId: string; userIds: string[] }[],
): Promise<void> {
  return broadcastEvents<ConversationUpdatedEvent>(
    executor,
    updates.map(({ conversationId, userIds }) => ({
      userIds,
      event: { type: 'conversation.updated', conversationId },
    })),
  );
}

export function notifyConversationUpdated(
  executor: Executor,
  userIds: string[],
  conversationId: string,
): Promise<void> {
  return notifyConversationsUpdated(executor, [{ conversationId, userIds }]);
}

export async function notifyMembers(transaction: Executor, conversationId: string): Promise<void> {
  const memberIds = await listMemberIds(transaction, conversationId);
  await notifyConversationUpdated(transaction, memberIds, conversationId);
}

/** Notifies the members of each conversation that `condition` selects in `memberships`. */
export async function notifyMatchingConversations(
  executor: Executor,
  condition: SQL,
): Promise<void> {
  const { conversationId } = memberships;
  const rows = await executor
    .select({ conversationId, userIds: sql<string[]>`json_agg(${memberships.userId})` })
    .from(memberships)
    .where(condition)
    .groupBy(conversationId);
  await notifyConversationsUpdated(executor, rows);
}

export function notifyProfileChanged(transaction: Executor, userId: string): Promise<void> {
  const { conversationId } = memberships;
  const userConversationIds = transaction
    .select({ conversationId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  return notifyMatchingConversations(transaction, inArray(conversationId, userConversationIds));
}
