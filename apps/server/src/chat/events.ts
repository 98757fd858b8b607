import type { ConversationUpdatedEvent } from '@wardroom/contracts/chat';
import type { Executor } from '../database/connection';
import { broadcastEvent } from '../realtime/broadcast';
import { listMemberIds } from './membership';

export function notifyConversationUpdated(
  executor: Executor,
  userIds: string[],
  conversationId: string,
): Promise<void> {
  return broadcastEvent<ConversationUpdatedEvent>(executor, userIds, {
    type: 'conversation.updated',
    conversationId,
  });
}

export async function notifyMembers(transaction: Executor, conversationId: string): Promise<void> {
  const memberIds = await listMemberIds(transaction, conversationId);
  await notifyConversationUpdated(transaction, memberIds, conversationId);
}
