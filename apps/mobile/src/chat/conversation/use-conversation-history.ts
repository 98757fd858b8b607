import { useState } from 'react';
import { useStoreSelector } from '../../state/use-store-selector';
import { getLastActivityMs } from '../local-conversation';
import { isUnread } from '../local-message';
import type { MessageHistory } from '../messages/message-history';
import type { UnreadRange } from '../messages/MessageList';
import { useMessageHistory } from '../messages/use-message-history';
import { useChatEngine } from '../use-chat-engine';

interface ConversationHistory {
  history: MessageHistory;
  /** The messages that were unread on opening, from when the first is loaded until the user writes. */
  unreadRange: UnreadRange | undefined;
  isEmpty: boolean;
}

/** Opens the history at the first unread message, or at the end when there is none. */
export function useConversationHistory(conversationId: string): ConversationHistory {
  const { conversations, userId } = useChatEngine();
  const [unread] = useState(() => {
    const conversation = conversations.getValue()?.find(({ id }) => id === conversationId);
    if (!conversation?.unreadCount) return undefined;
    // During a first sync, `unreadCount` covers only the messages from `historyStartMs` on.
    const startMs = Math.max(conversation.lastReadAtMs + 1, conversation.historyStartMs);
    return { startMs, endMs: getLastActivityMs(conversation), count: conversation.unreadCount };
  });
  const history = useMessageHistory(conversationId, unread?.startMs);

  const unreadRange = useStoreSelector(history.messageWindow, loaded => {
    if (!unread || !loaded || loaded.startMs > unread.startMs) return undefined;
    const hasWritten = loaded.messages.some(
      ({ senderId, createdAtMs }) => senderId === userId && createdAtMs > unread.endMs,
    );
    if (hasWritten) return undefined;
    const first = loaded.messages.find(message => isUnread(message, userId, unread.startMs - 1));
    return first && { firstLocalId: first.localId, count: unread.count };
  });
  const isEmpty = useStoreSelector(
    history.messageWindow,
    loaded => loaded?.messages.length === 0 && loaded.startMs === 0,
  );
  return { history, unreadRange, isEmpty };
}
