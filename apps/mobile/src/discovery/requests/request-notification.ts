import { MESSAGES_CHANNEL } from '../../chat/notifications/channel';
import { MESSAGE_NOTIFICATIONS_ENABLED } from '../../chat/notifications/preferences';
import { readPreference } from '../../database/preferences';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';

export const REQUEST_NOTIFICATION_ID = 'chat-requests';

/** Omits the sender and the note, so that a stranger cannot put text on the lock screen. */
export async function showRequestNotification({ database, capabilities }: Services): Promise<void> {
  if (!(await readPreference(database, MESSAGE_NOTIFICATIONS_ENABLED))) return;
  await capabilities.notifications.showNotification({
    id: REQUEST_NOTIFICATION_ID,
    channel: MESSAGES_CHANNEL,
    title: i18n.t('discovery.notification.title'),
    body: i18n.t('discovery.notification.body'),
    linkPath: 'requests',
  });
}
