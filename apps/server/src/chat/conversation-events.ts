import type { ConversationUpdatedEvent } from '@wardroom/contracts/chat';
import type { Executor } from '../database/connection';
import { broadcastEvent } from '../realtime/broadcast';

export function broadcastConversationUpdate(
  executor: Executor,
  userIds: string[],
  conversationId: string,
): Promise<void> {
  return broadcastEvent<ConversationUpdatedEvent>(executor, userIds, {
    type: 'conversation.updated',
    conversationId,
  });
}
