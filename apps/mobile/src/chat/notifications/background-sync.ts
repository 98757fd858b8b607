import { listConversations } from '../../database/chat/queries';
import { cancelNotification } from '../../notifications/notifications';
import type { Services } from '../../services/services';
import { ChatEngine } from '../engine/chat-engine';
import { reportUnexpectedError, type ReceivedChanges } from '../engine/context';
import { syncAllConversations } from '../engine/sync-conversations';
import { countUnreadMessages, type LocalConversation } from '../local-conversation';
import { notifyOfChanges, updateNotification } from './message-notifications';

/** Covers what a sync reports no changes for: new conversations, and those read elsewhere. */
async function updateIndicators(engine: ChatEngine, previous: LocalConversation[]): Promise<void> {
  const { services } = engine;
  const { notifications, clock } = services.capabilities;
  const conversations = await listConversations(services.database);
  const previousCounts = new Map(previous.map(({ id, unreadCount }) => [id, unreadCount]));
  for (const conversation of conversations) {
    const { id, unreadCount } = conversation;
    if (unreadCount > 0 && !previousCounts.has(id))
      await updateNotification(engine, conversation, unreadCount);
    if (unreadCount === 0 && previousCounts.get(id))
      await cancelNotification(services, { kind: 'message', subjectId: id });
  }
  await notifications.setBadgeCount(countUnreadMessages(conversations, clock.now()));
}

/** Uses an engine of its own, which stops when the user signs out or opens the app. */
export async function syncChatsInBackground(services: Services, userId: string): Promise<void> {
  const engine = new ChatEngine(services, userId);
  const receivedChanges: ReceivedChanges[] = [];
  const previousConversations = await listConversations(services.database);
  const subscriptions = [
    engine.receivedChanges.subscribe(changes => receivedChanges.push(changes)),
    services.session.state.subscribe(({ status }) => (engine.isStopped ||= status !== 'signedIn')),
    services.capabilities.isForeground.subscribe(() => (engine.isStopped = true)),
  ];
  // What was stored before a failure still notifies, because the next sync does not repeat it.
  await syncAllConversations(engine).catch((error: unknown) =>
    reportUnexpectedError(engine, error),
  );
  subscriptions.forEach(unsubscribe => unsubscribe());
  if (engine.isStopped) return;
  for (const changes of receivedChanges) await notifyOfChanges(engine, changes);
  await updateIndicators(engine, previousConversations);
}
