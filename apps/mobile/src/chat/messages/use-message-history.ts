import { useEffect, useMemo } from 'react';
import { useSocketReady } from '../../services/api-hooks';
import { useChatEngine } from '../use-chat-engine';
import { MessageHistory } from './message-history';

/** The history is empty without `conversationId`. Its changes do not re-render the caller. */
export function useMessageHistory(conversationId?: string, anchorMs?: number): MessageHistory {
  const engine = useChatEngine();
  const history = useMemo(() => new MessageHistory(engine), [engine]);

  useEffect(() => {
    if (conversationId) history.open(conversationId, anchorMs);
    else history.messageWindow.setValue({ startMs: 0, messages: [] });
    return () => history.close();
  }, [history, conversationId, anchorMs]);

  useSocketReady(() => {
    if (history.hasOlderPageFailed.getValue()) history.loadOlderMessages();
  });

  return history;
}
