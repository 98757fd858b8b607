import { findConversation, findMessage } from '../../database/chat/queries';
import { readPreference } from '../../database/preferences';
import { i18n } from '../../i18n/i18n';
import { MESSAGE_PREVIEWS_ENABLED } from '../../notifications/kinds';
import { cancelNotification, showNotification } from '../../notifications/notifications';
import type { Unsubscribe } from '../../state/store';
import { formatPreview, getConversationTitle } from '../conversation-text';
import type { ChatEngine } from '../engine/chat-engine';
import { runInBackground, type ReceivedChanges } from '../engine/context';
import { countUnreadMessages } from '../local-conversation';
import { getLocalId, isUnread } from '../local-message';

type IsBlocked = (userId: string) => boolean;

/** Keeps at most one notification per conversation. */
export function startMessageNotifications(engine: ChatEngine, isBlocked: IsBlocked): Unsubscribe {
  return engine.receivedChanges.subscribe(changes =>
    runInBackground(engine, handleChanges(engine, changes, isBlocked)),
  );
}

/** Sets the app badge, and removes the notification of a conversation that was read or left. */
export function startUnreadIndicators(engine: ChatEngine): Unsubscribe {
  const { notifications } = engine.services.capabilities;
  let previousCount: number | undefined;
  let previousUnreadIds = new Set<string>();
  return engine.conversations.subscribe((conversations = []) => {
    const badgeCount = countUnreadMessages(conversations);
    if (badgeCount !== previousCount)
      runInBackground(engine, notifications.setBadgeCount(badgeCount));
    previousCount = badgeCount;

    const unreadIds = new Set(
      conversations.filter(({ unreadCount }) => unreadCount > 0).map(({ id }) => id),
    );
    for (const id of previousUnreadIds) {
      if (!unreadIds.has(id))
        runInBackground(
          engine,
          cancelNotification(engine.services, { kind: 'message', subjectId: id }),
        );
    }
    previousUnreadIds = unreadIds;
  });
}

async function handleChanges(
  engine: ChatEngine,
  { messages, newMessages, isLive }: ReceivedChanges,
  isBlocked: IsBlocked,
): Promise<void> {
  const { isForeground } = engine.services.capabilities;
  const tombstone = messages.find(({ state }) => state !== 'sent');
  // The notification may be showing the deleted text.
  if (tombstone)
    await cancelNotification(engine.services, {
      kind: 'message',
      subjectId: tombstone.conversationId,
    });

  // Someone who has just opened the app sees what they missed in the list.
  if (!isLive && isForeground.getValue()) return;
  const newestMessage = newMessages
    .filter(({ state, senderId }) => state === 'sent' && senderId !== null && !isBlocked(senderId))
    .at(-1);
  if (newestMessage) await notifyIfUnread(engine, getLocalId(newestMessage));
}

async function notifyIfUnread(engine: ChatEngine, localId: string): Promise<void> {
  const { database } = engine.services;
  const hasPreview = await readPreference(database, MESSAGE_PREVIEWS_ENABLED);
  const message = await findMessage(database, localId);
  const conversation = message && (await findConversation(database, message.conversationId));
  if (!message || !conversation || engine.isStopped) return;
  if (!isUnread(message, engine.userId, conversation.lastReadAtMs)) return;
  if (engine.openConversationId.getValue() === conversation.id) return;

  await showNotification(engine.services, {
    kind: 'message',
    subjectId: conversation.id,
    title: getConversationTitle(conversation, engine.userId),
    body: hasPreview
      ? formatPreview(conversation, message, engine.userId)
      : i18n.t('chat.notifications.newMessages', { count: conversation.unreadCount }),
  });
}
