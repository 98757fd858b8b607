import { listChatRequestsEndpoint } from '@wardroom/contracts/discovery';
import { i18n } from '../../i18n/i18n';
import {
  cancelNotification,
  claimEvents,
  showNotification,
} from '../../notifications/notifications';
import type { Services } from '../../services/services';

/** Omits the sender and the note, so that a non-contact cannot put text on the lock screen. */
export function showRequestNotification(services: Services): Promise<void> {
  return showNotification(services, {
    kind: 'request',
    title: i18n.t('discovery.notification.title'),
    body: i18n.t('discovery.notification.body'),
  });
}

/** Records that the user knows of `requests`. Resolves to true when one of them is new. */
export function markRequestsSeen(
  { database }: Services,
  requests: { id: string }[],
): Promise<boolean> {
  return claimEvents(
    database,
    requests.map(request => request.id),
  );
}

export async function notifyOfNewRequests(services: Services): Promise<void> {
  const { incoming } = await services.api.request(listChatRequestsEndpoint);
  if (incoming.length === 0) await cancelNotification(services, { kind: 'request' });
  else if (await markRequestsSeen(services, incoming)) await showRequestNotification(services);
}
