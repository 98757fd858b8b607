import { useEffect, useMemo } from 'react';
import { useSocketReady } from '../../services/api-hooks';
import { useChatEngine } from '../use-chat-engine';
import { MessageHistory } from './message-history';

/** The caller opens it. Its changes do not re-render the caller. */
export function useUnopenedHistory(): MessageHistory {
  const engine = useChatEngine();
  const history = useMemo(() => new MessageHistory(engine), [engine]);
  useSocketReady(() => {
    if (history.hasOlderPageFailed.getValue()) history.loadOlderMessages();
  });
  return history;
}

/** Opens at the newest message. The history is empty without `conversationId`. */
export function useMessageHistory(conversationId: string | undefined): MessageHistory {
  const history = useUnopenedHistory();
  useEffect(() => {
    if (conversationId) history.open(conversationId);
    else history.messageWindow.setValue({ startMs: 0, messages: [] });
    return () => history.close();
  }, [history, conversationId]);
  return history;
}
