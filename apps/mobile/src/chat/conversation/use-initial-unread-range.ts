import { useState } from 'react';
import type { LocalConversation } from '../local-conversation';
import { isUnread, type LocalMessage } from '../local-message';
import type { UnreadRange } from '../messages/MessageList';
import { useChatEngine } from '../use-chat-engine';

/** The messages that were unread when the conversation opened, once the first of them is loaded. */
export function useInitialUnreadRange(
  conversation: LocalConversation,
  messages: LocalMessage[] = [],
): UnreadRange | undefined {
  const { userId } = useChatEngine();
  const [{ lastReadAtMs, unreadCount }] = useState(conversation);
  if (unreadCount === 0) return undefined;
  const unreadMessages = messages.filter(message => isUnread(message, userId, lastReadAtMs));
  const isFirstLoaded =
    unreadMessages.length >= unreadCount ||
    messages.some(({ createdAtMs }) => createdAtMs <= lastReadAtMs);
  const firstUnread = isFirstLoaded ? unreadMessages[0] : undefined;
  return firstUnread && { firstLocalId: firstUnread.localId, count: unreadCount };
}
