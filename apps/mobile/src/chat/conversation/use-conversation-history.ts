import { useEffect, useMemo } from 'react';
import { useStore } from '../../state/store';
import { useStoreSelector } from '../../state/use-store-selector';
import type { LocalMessage } from '../local-message';
import type { MessageHistory } from '../messages/message-history';
import { useUnopenedHistory } from '../messages/use-message-history';
import { useChatEngine } from '../use-chat-engine';
import { UnreadTracker, type UnreadRange } from './unread-tracker';
import { useOpenConversation } from './use-read-tracking';

interface ConversationHistory {
  history: MessageHistory;
  unreadRange: UnreadRange | undefined;
  isEmpty: boolean;
  /** Undefined while the user is not looking at the conversation. */
  markAsSeen: ((message: LocalMessage) => void) | undefined;
}

/** Opens the history at the message that was created at `messageAtMs`, or else at the first unread. */
export function useConversationHistory(
  conversationId: string,
  messageAtMs: number | undefined,
): ConversationHistory {
  const engine = useChatEngine();
  const history = useUnopenedHistory();
  const tracker = useMemo(
    () => new UnreadTracker(engine, conversationId, history),
    [engine, conversationId, history],
  );
  const isVisible = useOpenConversation(conversationId);

  useEffect(() => {
    history.clear();
    history.highlightedAtMs.setValue(messageAtMs ?? null);
    return tracker.start(messageAtMs);
  }, [history, tracker, messageAtMs]);

  return {
    history,
    unreadRange: useStore(tracker.unreadRange),
    isEmpty: useStoreSelector(
      history.messageWindow,
      loaded => loaded?.messages.length === 0 && loaded.startMs === 0,
    ),
    markAsSeen: isVisible ? tracker.markAsSeen : undefined,
  };
}
