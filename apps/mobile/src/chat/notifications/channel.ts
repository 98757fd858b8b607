import { i18n } from '../../i18n/i18n';
import type { LocalNotification } from '../../native/notifications';

/** For new messages and chat requests. */
export const MESSAGES_CHANNEL: LocalNotification['channel'] = {
  id: 'messages',
  name: i18n.t('chat.notifications.channel'),
};
