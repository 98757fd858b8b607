import { useMutation } from '@tanstack/react-query';
import { HISTORY_PAGE_SIZE } from '@wardroom/contracts/chat';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSocketReady } from '../../api/hooks';
import { subscribeToValues } from '../../database/json-column';
import { queryVisibleMessages } from '../../database/chat/queries';
import { fetchOlderMessages, findStoredPage } from '../engine/history';
import type { LocalConversation } from '../local-conversation';
import { sortMessages, PENDING_SORT_OFFSET, type LocalMessage } from '../local-message';
import { useChatEngine } from '../use-chat-engine';

/** The first page grows by up to this many unread messages, so that it opens at their divider. */
const MAX_INITIAL_UNREAD_COUNT = 200;

export interface MessageHistory {
  /** Oldest first. Undefined until the first page has been read. */
  messages: LocalMessage[] | undefined;
  hasOlderMessages: boolean;
  /** The failure to load an older page. */
  error: Error | null;
  loadOlderMessages: () => void;
}

/** Observes the conversation's messages from a start time, which each older page moves back. */
export function useMessageHistory(conversation: LocalConversation | undefined): MessageHistory {
  const engine = useChatEngine();
  const conversationId = conversation?.id;
  const [startMs, setStartMs] = useState<number>();
  const [messages, setMessages] = useState<LocalMessage[]>();

  const {
    mutate: loadPage,
    isPending,
    error,
  } = useMutation({
    async mutationFn(pageSize: number) {
      if (!conversationId) return;
      const beforeMs = startMs ?? PENDING_SORT_OFFSET;
      const page = await findStoredPage(engine, conversationId, beforeMs, pageSize);
      setStartMs(page.startMs);
      if (page.isComplete) return;
      await fetchOlderMessages(engine, conversationId);
      setStartMs((await findStoredPage(engine, conversationId, beforeMs, pageSize)).startMs);
    },
  });

  const loadFirstPage = useEffectEvent(() =>
    loadPage(
      HISTORY_PAGE_SIZE + Math.min(conversation?.unreadCount ?? 0, MAX_INITIAL_UNREAD_COUNT),
    ),
  );
  useEffect(() => loadFirstPage(), [conversationId]);

  useEffect(() => {
    if (!conversationId || startMs === undefined) return;
    const query = queryVisibleMessages(engine.services.database, conversationId, startMs);
    return subscribeToValues(query, values => setMessages(sortMessages(values)));
  }, [engine, conversationId, startMs]);

  const hasOlderMessages = startMs !== undefined && startMs > 0;
  function loadOlderMessages(): void {
    if (hasOlderMessages && !isPending) loadPage(HISTORY_PAGE_SIZE);
  }

  useSocketReady(() => {
    if (error) loadOlderMessages();
  });

  return { messages: conversationId ? messages : [], hasOlderMessages, error, loadOlderMessages };
}
