import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from '../../state/store';
import { runInBackground } from '../engine/context';
import { markAsRead } from '../engine/read-marker';
import type { LocalConversation } from '../local-conversation';
import { isUnread, type LocalMessage } from '../local-message';
import type { UnreadRange } from '../messages/MessageList';
import { useChatEngine } from '../use-chat-engine';

/** While the user is looking at the conversation, marks it read and mutes its notifications. */
export function useReadTracking(
  { id, lastReadAtMs }: LocalConversation,
  messages: LocalMessage[] = [],
): void {
  const engine = useChatEngine();
  const isForeground = useStore(engine.services.capabilities.isForeground);
  const isVisible = useIsFocused() && isForeground;
  const lastUnread = messages
    .filter(message => isUnread(message, engine.userId, lastReadAtMs))
    .at(-1);

  useEffect(() => {
    if (isVisible && lastUnread) runInBackground(engine, markAsRead(engine, lastUnread));
  }, [engine, isVisible, lastUnread]);

  useEffect(() => {
    if (!isVisible) return;
    engine.openConversationId.setValue(id);
    return () => engine.openConversationId.setValue(null);
  }, [engine, isVisible, id]);
}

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
