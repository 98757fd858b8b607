import {
  listAlertsEndpoint,
  listComputerNoticesEndpoint,
  type Alert,
  type Computer,
  type ComputerAction,
  type ComputerNotice,
} from '@wardroom/contracts/computers';
import { getDisplayName } from '../account/display-name';
import { formatRelativeTime } from '../i18n/format-time';
import { i18n } from '../i18n/i18n';
import { cancelNotification, showNotification } from '../notifications/notifications';
import type { Services } from '../services/services';
import { formatAction, formatActionNote, formatActionOutcome } from './actions/action-text';
import { formatAlertTitle, getAlertComputerId } from './alerts/alert-text';
import { joinDetails } from './format';

function getAlertNotificationKey(alert: Alert): Parameters<typeof cancelNotification>[1] {
  const computerId = getAlertComputerId(alert);
  return computerId
    ? { kind: 'computerAlert', subjectId: computerId }
    : { kind: 'teamAlert', subjectId: alert.teamId };
}

/** Each alert notifies once. `alerts` are newest first, and a later notification replaces an earlier. */
export async function showAlertNotifications(services: Services, alerts: Alert[]): Promise<void> {
  for (const alert of [...alerts].reverse()) {
    await showNotification(services, {
      ...getAlertNotificationKey(alert),
      eventId: alert.id,
      title: formatAlertTitle(alert),
      body: joinDetails(alert.teamName, alert.linkName),
    });
  }
}

/** Keeps a notification that `alert` shares with another of `openAlerts`. */
export async function cancelAlertNotification(
  services: Services,
  alert: Alert,
  openAlerts: Alert[],
): Promise<void> {
  const key = getAlertNotificationKey(alert);
  const isShared = openAlerts.some(
    other => other.id !== alert.id && getAlertNotificationKey(other).subjectId === key.subjectId,
  );
  if (!isShared) await cancelNotification(services, key);
}

/** `earlierNotices` have already been shown. */
async function showNoticeNotification(
  services: Services,
  { id: eventId, kind, teamId, computerId, computerName, actor, expiresAt }: ComputerNotice,
  earlierNotices: ComputerNotice[],
): Promise<void> {
  const time = formatRelativeTime(Date.parse(expiresAt), services.serverClock.now());
  const earlierWarnings = earlierNotices.filter(
    other =>
      other.kind === 'stop_warning' && other.teamId === teamId && other.expiresAt === expiresAt,
  );
  const [firstWarning] = earlierWarnings;
  // A team's warnings for one time share a notification, which is updated silently.
  if (kind === 'stop_warning' && firstWarning) {
    await cancelNotification(services, {
      kind: 'computerNotice',
      subjectId: firstWarning.computerId,
    });
    return showNotification(services, {
      kind: 'teamNotice',
      subjectId: teamId,
      eventId,
      isSilent: true,
      title: i18n.t('computers.notices.stopWarnings.title', { total: earlierWarnings.length + 1 }),
      body: i18n.t('computers.notices.stopWarnings.body', { time }),
    });
  }

  const values = { name: computerName, actor: getDisplayName(actor), time };
  return showNotification(services, {
    kind: 'computerNotice',
    subjectId: computerId,
    eventId,
    title: i18n.t(`computers.notices.${kind}.title`, values),
    body: i18n.t(`computers.notices.${kind}.body`, values),
  });
}

/** Fetches the user's notices, of which each notifies once. */
export async function syncNoticeNotifications(services: Services): Promise<ComputerNotice[]> {
  const notices = (await services.api.request(listComputerNoticesEndpoint)).notices.reverse();
  for (const [index, notice] of notices.entries())
    await showNoticeNotification(services, notice, notices.slice(0, index));
  return notices;
}

export async function syncComputerNotifications(services: Services): Promise<void> {
  const { alerts } = await services.api.request(listAlertsEndpoint);
  await showAlertNotifications(services, alerts);
  await syncNoticeNotifications(services);
}

export function isOwnAction(
  action: ComputerAction | null,
  userId: string,
): action is ComputerAction {
  return action?.actor.id === userId && !action.isScheduled;
}

/** Returns an observer that notifies when an action of `userId` that it saw pending has ended. */
export function createActionNotifier(
  services: Services,
  userId: string,
): (computer: Computer) => void {
  const pendingActionIds = new Set<string>();
  return ({ id, name, lastAction }) => {
    if (!isOwnAction(lastAction, userId)) return;
    if (lastAction.outcome === 'pending') pendingActionIds.add(lastAction.id);
    else if (pendingActionIds.delete(lastAction.id)) {
      showNotification(services, {
        kind: 'computerAction',
        subjectId: id,
        eventId: lastAction.id,
        title: formatActionOutcome(lastAction, name),
        body: formatActionNote(lastAction) ?? formatAction(lastAction, userId),
      }).catch(services.capabilities.reportError);
    }
  };
}
