import type { Database } from '@nozbe/watermelondb';
import { buildPath } from '@wardroom/contracts/common';
import { z } from 'zod';
import { readPreference, writePreference, type Preference } from '../database/preferences';
import { i18n } from '../i18n/i18n';
import type { Services } from '../services/services';
import { CHANNEL_PREFERENCES, NOTIFICATION_KINDS, type NotificationKind } from './kinds';

/** A notification replaces an earlier one with the same key. */
interface NotificationKey {
  kind: NotificationKind;
  /** The id in the kind's `pathTemplate`. */
  subjectId?: string;
}

interface AppNotification extends NotificationKey {
  title: string;
  body: string;
  isSilent?: boolean;
  /** For an event that can be seen again, as after a restart: it notifies only the first time. */
  eventId?: string;
}

const MAX_STORED_EVENT_COUNT = 500;

const NOTIFIED_EVENT_IDS: Preference<string[]> = {
  key: 'notifiedEventIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

function getNotificationId({ kind, subjectId }: NotificationKey): string {
  return subjectId ? `${kind}:${subjectId}` : kind;
}

/** Records `eventIds` as notified. Resolves to false when all of them already were. */
export function claimEvents(database: Database, eventIds: string[]): Promise<boolean> {
  return database.write(async () => {
    const storedIds = await readPreference(database, NOTIFIED_EVENT_IDS);
    const newIds = eventIds.filter(eventId => !storedIds.includes(eventId));
    if (newIds.length === 0) return false;
    const latestIds = [...storedIds, ...newIds].slice(-MAX_STORED_EVENT_COUNT);
    await writePreference(database, NOTIFIED_EVENT_IDS, latestIds);
    return true;
  });
}

/** Does nothing when the user has turned off the kind's channel. */
export async function showNotification(
  { database, capabilities }: Services,
  notification: AppNotification,
): Promise<void> {
  const { kind, subjectId, title, body, isSilent, eventId } = notification;
  const { channel, pathTemplate } = NOTIFICATION_KINDS[kind];
  if (eventId && !(await claimEvents(database, [eventId]))) return;
  if (!(await readPreference(database, CHANNEL_PREFERENCES[channel]))) return;
  await capabilities.notifications.showNotification({
    id: getNotificationId(notification),
    channel: { id: channel, name: i18n.t(`notifications.channels.${channel}.title`) },
    title,
    body,
    isSilent,
    linkPath: buildPath(pathTemplate, { subjectId }),
  });
}

export function cancelNotification(
  { capabilities }: Services,
  key: NotificationKey,
): Promise<void> {
  return capabilities.notifications.cancelNotification(getNotificationId(key));
}
