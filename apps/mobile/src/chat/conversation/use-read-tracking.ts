import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsAppLocked } from '../../shell/use-is-app-locked';
import { useStore } from '../../state/store';
import { runInBackground } from '../engine/context';
import { markAsRead } from '../engine/read-marker';
import { useChatEngine } from '../use-chat-engine';
import { useConversation } from '../use-conversations';

/** While the user is looking at the conversation, has it marked read and mutes its notifications. */
export function useReadTracking(conversationId: string | undefined): void {
  const engine = useChatEngine();
  const isForeground = useStore(engine.services.capabilities.isForeground);
  const isAppLocked = useIsAppLocked();
  const isVisible = useIsFocused() && isForeground && !isAppLocked;

  const lastMessage = useConversation(conversationId ?? '')?.lastMessage;
  useEffect(() => {
    if (isVisible && lastMessage?.serverId)
      runInBackground(engine, markAsRead(engine, lastMessage));
  }, [engine, isVisible, lastMessage]);

  useEffect(() => {
    if (!isVisible || !conversationId) return;
    engine.openConversationId.setValue(conversationId);
    return () => engine.openConversationId.setValue(null);
  }, [engine, isVisible, conversationId]);
}
