import { Q } from '@nozbe/watermelondb';
import type { ReadEvent } from '@wardroom/contracts/chat';
import { queryUnreadMessages } from '../../database/chat/queries';
import type { ReadonlyStore, Unsubscribe } from '../../state/store';
import type { LocalConversation } from '../local-conversation';
import { runInBackground, type ChatContext } from './context';
import { updateConversation } from './update-conversation';

/** Marks the messages of the open conversation as read, including those that arrive. */
export function startReadTracker(
  context: ChatContext,
  conversations: ReadonlyStore<LocalConversation[] | undefined>,
  openConversationId: ReadonlyStore<string | null>,
): Unsubscribe {
  function markOpenConversation(): void {
    const openId = openConversationId.getValue();
    const conversation = conversations.getValue()?.find(({ id }) => id === openId);
    if (conversation?.unreadCount) runInBackground(context, markAsRead(context, conversation.id));
  }

  const subscriptions = [conversations, openConversationId].map(store =>
    store.subscribe(markOpenConversation),
  );
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/** Offline, the next sync tells the server. */
async function markAsRead(context: ChatContext, conversationId: string): Promise<void> {
  const conversation = await updateConversation(context, conversationId, async stored => {
    const [lastRecord] = await queryUnreadMessages(
      context.services.database,
      stored,
      context.userId,
    )
      .extend(Q.sortBy('sort_key', Q.desc), Q.take(1))
      .fetch();
    if (!lastRecord) return null;
    const { createdAtMs, serverId } = lastRecord.value;
    return { fields: { lastReadAtMs: createdAtMs, lastReadMessageId: serverId } };
  });
  if (conversation) sendReadMarker(context, conversation);
}

/** Moves whichever marker is behind, the device's or the server's, up to the other. */
export async function reconcileReadMarker(
  context: ChatContext,
  conversation: LocalConversation,
  serverLastReadAt: string,
): Promise<LocalConversation | undefined> {
  const lastReadAtMs = Date.parse(serverLastReadAt);
  if (lastReadAtMs < conversation.lastReadAtMs) sendReadMarker(context, conversation);
  if (lastReadAtMs <= conversation.lastReadAtMs) return conversation;
  return advanceReadMarker(context, conversation.id, lastReadAtMs);
}

export function advanceReadMarker(
  context: ChatContext,
  conversationId: string,
  lastReadAtMs: number,
): Promise<LocalConversation | undefined> {
  return updateConversation(context, conversationId, stored =>
    lastReadAtMs > stored.lastReadAtMs ? { fields: { lastReadAtMs } } : null,
  );
}

function sendReadMarker(
  { services }: ChatContext,
  { id: conversationId, lastReadMessageId: messageId }: LocalConversation,
): void {
  if (messageId) services.socket.sendEvent<ReadEvent>({ type: 'read', conversationId, messageId });
}
