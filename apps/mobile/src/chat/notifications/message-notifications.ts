import { Q } from '@nozbe/watermelondb';
import { CHANGE_PAGE_SIZE, isMuted } from '@wardroom/contracts/chat';
import { findConversation, queryUnreadMessages } from '../../database/chat/queries';
import { readPreference } from '../../database/preferences';
import { i18n } from '../../i18n/i18n';
import { MESSAGE_PREVIEWS_ENABLED } from '../../notifications/kinds';
import { cancelNotification, showNotification } from '../../notifications/notifications';
import type { Unsubscribe } from '../../state/store';
import { formatPreview, getConversationTitle } from '../conversation-text';
import type { ChatEngine } from '../engine/chat-engine';
import { runInBackground, type ReceivedChanges } from '../engine/context';
import {
  countUnreadMessages,
  isFromBlockedUser,
  isListedConversation,
  type LocalConversation,
} from '../local-conversation';
import { isMentioned, isUnread, toLocalMessage, type LocalMessage } from '../local-message';

/** Keeps at most one notification per conversation. */
export function startMessageNotifications(engine: ChatEngine): Unsubscribe {
  return engine.receivedChanges.subscribe(changes =>
    runInBackground(engine, notifyOfChanges(engine, changes)),
  );
}

export function startUnreadIndicators(engine: ChatEngine): Unsubscribe {
  let previous: LocalConversation[] = [];
  return engine.conversations.subscribe((current = []) => {
    runInBackground(engine, updateUnreadIndicators(engine, previous, current));
    previous = current;
  });
}

/** Sets the app badge, and removes the notification of a conversation that was read or left. */
export async function updateUnreadIndicators(
  { services }: ChatEngine,
  previous: LocalConversation[],
  current: LocalConversation[],
): Promise<void> {
  const { notifications, clock } = services.capabilities;
  const unreadIds = new Set(
    current.filter(({ unreadCount }) => unreadCount > 0).map(({ id }) => id),
  );
  const cancellations = previous
    .filter(({ id, unreadCount }) => unreadCount > 0 && !unreadIds.has(id))
    .map(({ id }) => cancelNotification(services, { kind: 'message', subjectId: id }));
  const badgeCount = countUnreadMessages(current, clock.now());
  await Promise.all([notifications.setBadgeCount(badgeCount), ...cancellations]);
}

/** A mention overrides mute. */
function isNotifiable(
  engine: ChatEngine,
  conversation: LocalConversation,
  message: LocalMessage,
): boolean {
  const { userId, services } = engine;
  return (
    isListedConversation(conversation) &&
    engine.openConversationId.getValue() !== conversation.id &&
    isUnread(message, userId, conversation.lastReadAtMs) &&
    !isFromBlockedUser(conversation, message) &&
    (!isMuted(conversation, services.capabilities.clock.now()) || isMentioned(message, userId))
  );
}

export async function notifyOfChanges(engine: ChatEngine, changes: ReceivedChanges): Promise<void> {
  const { database, capabilities } = engine.services;
  const conversationId = changes.messages[0]?.conversationId;
  const conversation = conversationId && (await findConversation(database, conversationId));
  if (!conversation) return;
  const canNotify = (message: LocalMessage): boolean => isNotifiable(engine, conversation, message);

  // A sync in the foreground does not notify, because the list shows its results.
  const canAlert = changes.isLive || !capabilities.isForeground.getValue();
  const newCount = canAlert ? changes.newMessages.map(toLocalMessage).filter(canNotify).length : 0;
  const hasUnreadDeletion = changes.messages.some(
    ({ state, createdAt }) => state !== 'sent' && Date.parse(createdAt) > conversation.lastReadAtMs,
  );
  if (newCount > 0 || hasUnreadDeletion) await updateNotification(engine, conversation, newCount);
}

/**
 * Shows the conversation's newest notifiable message, or removes its notification. `newCount` is the
 * number of notifiable messages that have just arrived.
 */
export async function updateNotification(
  engine: ChatEngine,
  conversation: LocalConversation,
  newCount: number,
): Promise<void> {
  const { database } = engine.services;
  const unreadRecords = await queryUnreadMessages(database, conversation, engine.userId)
    .extend(Q.sortBy('sort_key', Q.desc), Q.take(CHANGE_PAGE_SIZE))
    .fetch();
  const messages = unreadRecords
    .map(record => record.value)
    .filter(unread => isNotifiable(engine, conversation, unread));
  const [message] = messages;
  // An album's photos arrive one by one, and only the first makes a sound.
  const continuesAlbum =
    message?.albumId !== undefined && message.albumId === messages[newCount]?.albumId;
  // A closed app cannot remove a notification when its message expires.
  const hasPreview =
    !message?.expiresAtMs && (await readPreference(database, MESSAGE_PREVIEWS_ENABLED));
  const key = { kind: 'message', subjectId: conversation.id } as const;
  if (!message || engine.isStopped) return cancelNotification(engine.services, key);
  await showNotification(engine.services, {
    ...key,
    title: getConversationTitle(conversation, engine.userId),
    body: hasPreview
      ? formatPreview(conversation, message, engine.userId)
      : i18n.t('chat.notifications.newMessages', { count: conversation.unreadCount }),
    isSilent: newCount === 0 || continuesAlbum,
  });
}
