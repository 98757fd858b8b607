import type { ReadEvent } from '@wardroom/contracts/chat';
import type { LocalConversation } from '../local-conversation';
import type { LocalMessage } from '../local-message';
import type { ChatContext } from './context';
import { updateConversation } from './update-conversation';

/** Marks `message` and all before it as read. Offline, the next sync tells the server. */
export async function markAsRead(context: ChatContext, message: LocalMessage): Promise<void> {
  const fields = { lastReadAtMs: message.createdAtMs, lastReadMessageId: message.serverId };
  const conversation = await updateConversation(context, message.conversationId, stored =>
    fields.lastReadAtMs > stored.lastReadAtMs ? { fields } : null,
  );
  if (conversation) sendReadMarker(context, conversation);
}

/** Moves whichever marker is behind, the device's or the server's, up to the other. */
export async function reconcileReadMarker(
  context: ChatContext,
  conversation: LocalConversation,
  serverLastReadAt: string,
): Promise<LocalConversation | undefined> {
  const lastReadAtMs = Date.parse(serverLastReadAt);
  if (lastReadAtMs < conversation.lastReadAtMs) sendReadMarker(context, conversation);
  if (lastReadAtMs <= conversation.lastReadAtMs) return conversation;
  return advanceReadMarker(context, conversation.id, lastReadAtMs);
}

export function advanceReadMarker(
  context: ChatContext,
  conversationId: string,
  lastReadAtMs: number,
): Promise<LocalConversation | undefined> {
  return updateConversation(context, conversationId, stored =>
    lastReadAtMs > stored.lastReadAtMs ? { fields: { lastReadAtMs } } : null,
  );
}

function sendReadMarker(
  { services }: ChatContext,
  { id: conversationId, lastReadMessageId: messageId }: LocalConversation,
): void {
  if (messageId) services.socket.sendEvent<ReadEvent>({ type: 'read', conversationId, messageId });
}
