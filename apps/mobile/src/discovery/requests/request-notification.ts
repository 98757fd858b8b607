import { i18n } from '../../i18n/i18n';
import { showNotification } from '../../notifications/notifications';
import type { Services } from '../../services/services';

/** Omits the sender and the note, so that a stranger cannot put text on the lock screen. */
export function showRequestNotification(services: Services): Promise<void> {
  return showNotification(services, {
    kind: 'request',
    title: i18n.t('discovery.notification.title'),
    body: i18n.t('discovery.notification.body'),
  });
}
