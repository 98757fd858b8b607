import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsAppLocked } from '../../shell/use-is-app-locked';
import { useStore } from '../../state/store';
import { useStoreSelector } from '../../state/use-store-selector';
import { runInBackground } from '../engine/context';
import { markAsRead } from '../engine/read-marker';
import type { MessageHistory } from '../messages/message-history';
import { useMessageHistory } from '../messages/use-message-history';
import { useChatEngine } from '../use-chat-engine';

/** Returns whether the user is looking at the conversation, which then raises no notification. */
export function useOpenConversation(conversationId: string | undefined): boolean {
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
  const isVisible = useOpenConversation(conversationId);
  const lastUnreadMessage = useStoreSelector(
    engine.conversations,
    conversations =>
      conversations?.find(({ id, unreadCount }) => id === conversationId && unreadCount > 0)
        ?.lastMessage,
  );
  useEffect(() => {
    if (isVisible && lastUnreadMessage)
      runInBackground(engine, markAsRead(engine, lastUnreadMessage));
  }, [engine, isVisible, lastUnreadMessage]);
  return useMessageHistory(conversationId);
}
