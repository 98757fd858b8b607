import type { ReadEvent } from '@wardroom/contracts/chat';
import type { LocalConversation } from '../local-conversation';
import type { LocalMessage } from '../local-message';
import type { ChatContext } from './context';
import { updateConversation } from './update-conversation';

/** Moves the read marker to a message that was on screen. Offline, the next sync sends it. */
export async function markAsRead(context: ChatContext, message: LocalMessage): Promise<void> {
  const { conversationId, senderId, serverId, createdAtMs } = message;
  await updateConversation(context, conversationId, stored => {
    if (createdAtMs <= stored.lastReadAtMs) return null;
    if (senderId === context.userId && stored.unreadCount === 0) return null;
    const fields = { lastReadAtMs: createdAtMs, lastReadMessageId: serverId };
    sendReadMarker(context, { ...stored, ...fields });
    return { fields };
  });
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

export function advanceReadByAll(
  context: ChatContext,
  conversationId: string,
  readByAllAt: string,
): Promise<LocalConversation | undefined> {
  return updateConversation(context, conversationId, stored =>
    readByAllAt > (stored.readByAllAt ?? '') ? { fields: { readByAllAt } } : null,
  );
}

function sendReadMarker(
  { services }: ChatContext,
  { id: conversationId, lastReadMessageId: messageId }: LocalConversation,
): void {
  if (messageId) services.socket.sendEvent<ReadEvent>({ type: 'read', conversationId, messageId });
}
