import { Q } from '@nozbe/watermelondb';
import {
  CHANGE_PAGE_SIZE,
  HISTORY_PAGE_SIZE,
  listMessagesEndpoint,
} from '@wardroom/contracts/chat';
import { getSortKey, PENDING_SORT_OFFSET } from '../../database/chat/message-record';
import {
  findConversation,
  listConversations,
  queryVisibleMessages,
} from '../../database/chat/queries';
import {
  selectFormerMembers,
  sortConversations,
  type LocalConversation,
} from '../local-conversation';
import { toLocalMessage } from '../local-message';
import type { ChatContext } from './context';
import { updateConversation } from './update-conversation';

const PREFETCHED_CONVERSATION_COUNT = 20;

interface StoredPage {
  /** The time of the page's oldest message, or 0 when no message precedes the page. */
  startMs: number;
  /** False when the rest of the page has to come from `fetchOlderMessages`. */
  isComplete: boolean;
}

/** Locates the page of stored messages that precedes `beforeMs`, by reading one row. */
export async function findStoredPage(
  { services: { database } }: ChatContext,
  conversationId: string,
  beforeMs: number,
): Promise<StoredPage> {
  const historyStartMs = (await findConversation(database, conversationId))?.historyStartMs ?? 0;
  const [oldestRecord] = await queryVisibleMessages(database, conversationId, historyStartMs)
    .extend(
      Q.where('sort_key', Q.lt(beforeMs)),
      Q.sortBy('sort_key', Q.desc),
      Q.skip(HISTORY_PAGE_SIZE - 1),
      Q.take(1),
    )
    .fetch();
  if (oldestRecord) return { startMs: oldestRecord.value.createdAtMs, isComplete: true };
  return { startMs: historyStartMs, isComplete: historyStartMs === 0 };
}

/** Resolves to the sort key after the page that starts at `fromSortKey`. Undefined for the last page. */
export async function findPageEnd(
  { services: { database } }: ChatContext,
  conversationId: string,
  fromSortKey: number,
): Promise<number | undefined> {
  const [nextRecord] = await queryVisibleMessages(database, conversationId, fromSortKey)
    .extend(Q.sortBy('sort_key'), Q.skip(HISTORY_PAGE_SIZE), Q.take(1))
    .fetch();
  return nextRecord && getSortKey(nextRecord.value);
}

/** Extends the stored history by one page from the server. */
export async function fetchOlderMessages(
  context: ChatContext,
  conversationId: string,
  limit = HISTORY_PAGE_SIZE,
): Promise<LocalConversation | undefined> {
  const { api, database } = context.services;
  const conversation = await findConversation(database, conversationId);
  if (!conversation || conversation.historyStartMs === 0) return conversation;

  const page = await api.request(listMessagesEndpoint, {
    params: { conversationId },
    query: { before: new Date(conversation.historyStartMs).toISOString(), limit },
  });
  const messages = page.messages.map(toLocalMessage);
  const oldestMessage = messages.at(-1);
  return updateConversation(
    context,
    conversationId,
    ({ historyStartMs, formerMembers, members }) => {
      const isOutdated = historyStartMs !== conversation.historyStartMs;
      if (isOutdated) return null;
      return {
        messages,
        fields: {
          historyStartMs: page.hasMore && oldestMessage ? oldestMessage.createdAtMs : 0,
          formerMembers: selectFormerMembers([...formerMembers, ...page.senders], members),
        },
      };
    },
  );
}

/** Extends the stored history until it includes `timeMs`. */
export async function fetchHistoryFrom(
  context: ChatContext,
  conversationId: string,
  timeMs: number,
): Promise<void> {
  let conversation = await findConversation(context.services.database, conversationId);
  while (conversation && conversation.historyStartMs > timeMs)
    conversation = await fetchOlderMessages(context, conversationId, CHANGE_PAGE_SIZE);
}

/** Stores a first page of the most recent conversations, so that they can be read offline. */
export async function prefetchRecentHistory(context: ChatContext): Promise<void> {
  const conversations = sortConversations(await listConversations(context.services.database));
  for (const { id } of conversations.slice(0, PREFETCHED_CONVERSATION_COUNT)) {
    const page = await findStoredPage(context, id, PENDING_SORT_OFFSET);
    if (context.isStopped) return;
    if (!page.isComplete) await fetchOlderMessages(context, id);
  }
}
