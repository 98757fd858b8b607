import { listConversations } from '../../database/chat/queries';
import type { Services } from '../../services/services';
import { ChatEngine } from '../engine/chat-engine';
import { reportUnexpectedError, type ReceivedChanges } from '../engine/context';
import { syncAllConversations } from '../engine/sync-conversations';
import {
  notifyOfChanges,
  updateNotification,
  updateUnreadIndicators,
} from './message-notifications';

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
  const conversations = await listConversations(services.database);
  // A sync reports no changes for a new conversation.
  const previousIds = new Set(previousConversations.map(({ id }) => id));
  for (const conversation of conversations) {
    if (conversation.unreadCount > 0 && !previousIds.has(conversation.id))
      await updateNotification(engine, conversation, conversation.unreadCount);
  }
  await updateUnreadIndicators(engine, previousConversations, conversations);
}
