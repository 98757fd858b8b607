// The device's side of the sync protocol in docs/api.md.
import {
  CHANGE_PAGE_SIZE,
  getConversationEndpoint,
  HISTORY_PAGE_SIZE,
  listConversationsEndpoint,
  listConversationVersionsEndpoint,
  type Conversation,
  type ConversationVersion,
  type Message,
} from '@wardroom/contracts/chat';
import pLimit from 'p-limit';
import { hasErrorCode } from '../../api/api-error';
import { findConversation, listConversations } from '../../database/chat/queries';
import { lacksUnreadMessages, type LocalConversation } from '../local-conversation';
import { applyLiveChanges, fetchChanges } from './changes';
import type { ChatContext } from './context';
import { fetchOlderMessages } from './history';
import { reconcileReadMarker } from './read-marker';
import {
  removeConversation,
  resetConversation,
  saveDetails,
  saveNewConversations,
} from './save-conversations';

const MAX_CONCURRENT_CONVERSATION_COUNT = 6;

export interface MessageEvent {
  type: string;
  message: Message;
}

/** Uses HTTP only. With nothing new, it makes one request. */
export async function syncAllConversations(context: ChatContext): Promise<void> {
  const { api, database } = context.services;
  const locals = await listConversations(database);
  if (isUpToDate(locals, await fetchVersions(context))) return;

  const unlistedIds = new Set(locals.map(({ id }) => id));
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

/** Writes the events of each conversation in one transaction. */
export async function syncLiveEvents(context: ChatContext, events: MessageEvent[]): Promise<void> {
  for (const conversationId of new Set(events.map(({ message }) => message.conversationId))) {
    const ownEvents = events.filter(({ message }) => message.conversationId === conversationId);
    const messages = ownEvents.map(({ message }) => message);
    const conversation = await applyLiveChanges(context, conversationId, messages);
    // Without a last message an event hid the only stored one, and the preview needs an older one.
    const isApplied =
      conversation?.lastMessage &&
      messages.every(({ sequence }) => sequence <= conversation.cursor);
    if (!isApplied) await syncConversation(context, conversationId);
    const newMessages = ownEvents.flatMap(({ type, message }) =>
      type === 'message.new' ? [message] : [],
    );
    context.receivedChanges.emit({ messages, newMessages, isLive: true });
  }
}

async function fetchVersions(
  context: ChatContext,
  cursor?: string,
): Promise<ConversationVersion[]> {
  const { api, serverClock } = context.services;
  const { versions, nextCursor, serverTime } = await api.request(listConversationVersionsEndpoint, {
    query: { cursor },
  });
  serverClock.recordServerTime(serverTime);
  return nextCursor ? [...versions, ...(await fetchVersions(context, nextCursor))] : versions;
}

function isUpToDate(locals: LocalConversation[], versions: ConversationVersion[]): boolean {
  const versionsById = new Map(versions.map(version => [version.id, version]));
  const joinedLocals = locals.filter(({ sendPermission }) => sendPermission !== 'removed');
  return (
    joinedLocals.length === versions.length &&
    joinedLocals.every(local => {
      const version = versionsById.get(local.id);
      return (
        version !== undefined &&
        hasSameDetails(local, version) &&
        hasSameMessages(local, version.sequence, version.lastMessageId) &&
        local.lastReadAtMs === Date.parse(version.lastReadAt) &&
        !needsOlderMessages(local)
      );
    })
  );
}

function hasSameDetails(
  local: LocalConversation,
  remote: Conversation | ConversationVersion,
): boolean {
  return (
    local.detailsHash === remote.detailsHash &&
    local.sendPermission === remote.sendPermission &&
    local.readByAllAt === remote.readByAllAt
  );
}

/** After a restore, the same sequence number can identify other messages. */
function hasSameMessages(
  local: LocalConversation,
  sequence: number,
  lastMessageId: string | null = null,
): boolean {
  // An ack carries no sequence number, so its message proves nothing about the changes before it.
  const isOnlyAcked = local.lastChange !== undefined && local.lastMessage?.sequence === 0;
  return (
    local.cursor === sequence &&
    (local.lastMessage?.serverId ?? null) === lastMessageId &&
    !isOnlyAcked
  );
}

/** The preview and the unread count derive from stored messages, so those have to be stored. */
function needsOlderMessages(local: LocalConversation): boolean {
  return lacksUnreadMessages(local) || (local.lastMessage === null && local.historyStartMs > 0);
}

async function applyConversations(context: ChatContext, remotes: Conversation[]): Promise<void> {
  await saveNewConversations(context, remotes);
  const runLimited = pLimit(MAX_CONCURRENT_CONVERSATION_COUNT);
  const tasks = remotes.map(remote =>
    runLimited(() =>
      removeIfNotFound(context, remote.id, () => applyConversation(context, remote)),
    ),
  );
  // Every task ends before a failure is thrown, so that none overlaps the next sync.
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

async function applyConversation(context: ChatContext, remote: Conversation): Promise<void> {
  let local = await findConversation(context.services.database, remote.id);
  const hasRejoined = local?.joinedAt !== remote.joinedAt || local.sendPermission === 'removed';
  if (hasRejoined) local = await resetConversation(context, remote);
  if (local && !hasSameDetails(local, remote)) local = await saveDetails(context, remote);
  // The marker moves first, so that messages read on another device never count as unread here.
  if (local) local = await reconcileReadMarker(context, local, remote.lastReadAt);
  if (local && !hasSameMessages(local, remote.sequence, remote.lastMessage?.id)) {
    local = await fetchChanges(context, local).catch((error: unknown) => {
      if (!hasErrorCode(error, 'cursor_invalid')) throw error;
      return resetConversation(context, remote);
    });
  }
  const pageSize = Math.min(remote.unreadCount + HISTORY_PAGE_SIZE, CHANGE_PAGE_SIZE);
  while (local && needsOlderMessages(local))
    local = await fetchOlderMessages(context, local.id, pageSize);
}

/** The server returns 404 once the user is no longer a member. */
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
