import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  queryMatchingMessages,
  SEARCH_PAGE_SIZE,
  type MessageSearch,
} from '../../database/chat/search-queries';
import { subscribeToValues } from '../../database/json-column';
import { useStoreSelector } from '../../state/use-store-selector';
import { useChatEngine } from '../ChatProvider';
import type { LocalMessage } from '../local-message';

interface MessageMatches {
  /** Newest first. Undefined until the first read. */
  messages: LocalMessage[] | undefined;
  /** Undefined when every match is listed. */
  loadNextPage?: () => void;
}

/** Memoise `terms`. The matches follow edits, deletions and downloads. */
export function useMessageSearch(
  section: MessageSearch['section'],
  terms: string[],
  conversationId?: string,
): MessageMatches {
  const { services, conversations } = useChatEngine();
  const [paging, setPaging] = useState({ terms, limit: SEARCH_PAGE_SIZE });
  const limit = paging.terms === terms ? paging.limit : SEARCH_PAGE_SIZE;
  const excludedId = useStoreSelector(
    conversations,
    list => list?.find(({ kind }) => kind === 'ai')?.id,
  );
  const [messages, setMessages] = useState<LocalMessage[]>();
  // Each stored message repeats the scan, so it pauses while a conversation covers the results.
  useFocusEffect(
    useCallback(() => {
      // The extra row shows whether another page follows.
      const search = { section, terms, conversationId, excludedId, limit: limit + 1 };
      return subscribeToValues(queryMatchingMessages(services.database, search), setMessages);
    }, [services, section, terms, conversationId, excludedId, limit]),
  );
  if (!messages || messages.length <= limit) return { messages };
  return {
    messages: messages.slice(0, limit),
    loadNextPage: () => setPaging({ terms, limit: limit + SEARCH_PAGE_SIZE }),
  };
}
