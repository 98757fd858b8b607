import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useSocketReady } from '../../services/api-hooks';
import { useIsAppLocked } from '../../shell/use-is-app-locked';
import { useStore } from '../../state/store';
import { useStoreSelector } from '../../state/use-store-selector';
import { useChatEngine } from '../ChatProvider';
import { runInBackground } from '../engine/context';
import { markAsRead } from '../engine/read-marker';
import type { LocalMessage } from '../local-message';
import { MessageHistory } from '../messages/message-history';
import { UnreadTracker, type UnreadRange } from './unread-tracker';

interface ConversationHistory {
  history: MessageHistory;
  unreadRange: UnreadRange | undefined;
  isEmpty: boolean;
  /** Undefined while the conversation is not visible. */
  markAsSeen: ((message: LocalMessage) => void) | undefined;
}

/** The caller opens it. Its changes do not re-render the caller. */
function useUnopenedHistory(): MessageHistory {
  const engine = useChatEngine();
  const history = useMemo(() => new MessageHistory(engine), [engine]);
  useSocketReady(() => {
    if (history.hasOlderPageFailed.getValue()) history.loadOlderMessages();
  });
  return history;
}

/** Returns whether the conversation is visible. A visible one raises no notification. */
function useOpenConversation(conversationId: string | undefined): boolean {
  const engine = useChatEngine();
  const isForeground = useStore(engine.services.capabilities.isForeground);
  const isAppLocked = useIsAppLocked();
  const isVisible = useIsFocused() && isForeground && !isAppLocked;

  useEffect(() => {
    if (!isVisible || !conversationId) return;
    engine.openConversationId.setValue(conversationId);
    return () => engine.openConversationId.setValue(null);
  }, [engine, isVisible, conversationId]);
  return isVisible;
}

/** Opens the history at its newest message, and marks every message as read while it is visible. */
export function useLatestMessages(conversationId: string | undefined): MessageHistory {
  const engine = useChatEngine();
  const history = useUnopenedHistory();
  const isVisible = useOpenConversation(conversationId);
  // A subscription, so that a new message does not re-render the caller.
  useEffect(() => {
    if (!isVisible) return;
    function markLastMessageAsRead(): void {
      const conversation = engine.conversations.getValue()?.find(({ id }) => id === conversationId);
      if (conversation?.lastMessage && conversation.unreadCount > 0)
        runInBackground(engine, markAsRead(engine, conversation.lastMessage));
    }
    markLastMessageAsRead();
    return engine.conversations.subscribe(markLastMessageAsRead);
  }, [engine, isVisible, conversationId]);
  useEffect(() => {
    if (conversationId) history.openConversation(conversationId);
    else history.messageWindow.setValue({ startMs: 0, messages: [] });
    return () => history.closeConversation();
  }, [history, conversationId]);
  return history;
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
    history.clearWindow();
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
