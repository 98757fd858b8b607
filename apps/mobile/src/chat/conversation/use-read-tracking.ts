import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsAppLocked } from '../../account/app-lock/use-is-app-locked';
import { useStore } from '../../state/store';
import { runInBackground } from '../engine/context';
import { markAsRead } from '../engine/read-marker';
import type { LocalConversation } from '../local-conversation';
import { isUnread, type LocalMessage } from '../local-message';
import { useChatEngine } from '../use-chat-engine';

/** While the user is looking at the conversation, marks it read and mutes its notifications. */
export function useReadTracking(
  { id, lastReadAtMs }: LocalConversation,
  messages: LocalMessage[] = [],
): void {
  const engine = useChatEngine();
  const isForeground = useStore(engine.services.capabilities.isForeground);
  const isAppLocked = useIsAppLocked();
  const isVisible = useIsFocused() && isForeground && !isAppLocked;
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
