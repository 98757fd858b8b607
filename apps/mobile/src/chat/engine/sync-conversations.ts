/** The device's side of the protocol in `@wardroom/contracts/chat` (sync.ts). */
import {
  getConversationEndpoint,
  listConversationsEndpoint,
  type Conversation,
  type Message,
} from '@wardroom/contracts/chat';
import { hasErrorCode } from '../../api/api-error';
import { getConversationCollection } from '../../database/chat/queries';
import type { LocalConversation } from '../local-conversation';
import { applyLiveChange, fetchChanges } from './changes';
import type { ChatContext } from './context';
import { fetchOlderMessages } from './history';
import { reconcileReadMarker } from './read-marker';
import { removeConversation, saveConversations } from './save-conversations';

const MAX_CONCURRENT_CONVERSATION_COUNT = 6;

export async function syncAllConversations(context: ChatContext): Promise<void> {
  const { api, database } = context.services;
  const unlistedIds = new Set(await getConversationCollection(database).query().fetchIds());
  let cursor: string | undefined;
  do {
    const page = await api.request(listConversationsEndpoint, { query: { cursor } });
    await applyConversations(context, page.conversations);
    for (const { id } of page.conversations) unlistedIds.delete(id);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  for (const conversationId of unlistedIds) await removeConversation(context, conversationId);
}

export function syncConversation(context: ChatContext, conversationId: string): Promise<void> {
  return removeIfNotFound(context, conversationId, async () => {
    const params = { conversationId };
    const conversation = await context.services.api.request(getConversationEndpoint, { params });
    await applyConversations(context, [conversation]);
  });
}

export async function syncLiveMessage(context: ChatContext, message: Message): Promise<void> {
  const conversation = await applyLiveChange(context, message);
  // Without a last message the event hid the only stored one, and the preview needs an older one.
  const isUpToDate = conversation?.lastMessage && conversation.cursor >= message.sequence;
  if (!isUpToDate) await syncConversation(context, message.conversationId);
  context.receivedChanges.setValue({ messages: [message], isLive: true });
}

async function applyConversations(context: ChatContext, remotes: Conversation[]): Promise<void> {
  const locals = await saveConversations(context, remotes);

  async function runWorker(): Promise<void> {
    const local = locals.pop();
    const remote = remotes.find(({ id }) => id === local?.id);
    if (!local || !remote) return;
    await removeIfNotFound(context, local.id, () => syncMessages(context, local, remote));
    await runWorker();
  }

  const workers = Array.from({ length: MAX_CONCURRENT_CONVERSATION_COUNT }, runWorker);
  // Every worker ends before a failure is thrown, so that none overlaps the next sync.
  await Promise.allSettled(workers);
  await Promise.all(workers);
}

async function syncMessages(
  context: ChatContext,
  local: LocalConversation,
  remote: Conversation,
): Promise<void> {
  let current = await reconcileReadMarker(context, local, remote.lastReadAt);
  if (current && current.cursor < remote.sequence) current = await fetchChanges(context, current);
  while (current && needsOlderMessages(current, remote)) {
    current = await fetchOlderMessages(context, current.id);
  }
}

/** The preview and the unread count derive from stored messages, so those have to be stored. */
function needsOlderMessages(local: LocalConversation, remote: Conversation): boolean {
  if (local.historyStartMs === 0) return false;
  const lacksUnreadMessages =
    local.historyStartMs > local.lastReadAtMs && local.unreadCount < remote.unreadCount;
  return lacksUnreadMessages || local.lastMessage === null;
}

/** The server answers 404 once the user is no longer a member. */
async function removeIfNotFound(
  context: ChatContext,
  conversationId: string,
  operation: () => Promise<void>,
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    await removeConversation(context, conversationId);
  }
}
