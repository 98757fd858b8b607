import { defineSwitchPreference } from '../database/preferences';

/** Each channel is one switch in Settings, stored in this preference, and one Android channel. */
export const CHANNEL_PREFERENCES = {
  messages: defineSwitchPreference('messageNotificationsEnabled', true),
  alerts: defineSwitchPreference('alertNotificationsEnabled', true),
  computers: defineSwitchPreference('computerNotificationsEnabled', true),
  reservations: defineSwitchPreference('reservationNotificationsEnabled', true),
};
export type NotificationChannel = keyof typeof CHANNEL_PREFERENCES;

export const MESSAGE_PREVIEWS_ENABLED = defineSwitchPreference('messagePreviewsEnabled', false);

interface KindDefinition {
  channel: NotificationChannel;
  /** The deep link that a press opens. */
  pathTemplate: string;
}

export const NOTIFICATION_KINDS = {
  message: { channel: 'messages', pathTemplate: 'conversations/{subjectId}' },
  request: { channel: 'messages', pathTemplate: 'requests' },
  computerAlert: { channel: 'alerts', pathTemplate: 'computers/{subjectId}' },
  teamAlert: { channel: 'alerts', pathTemplate: 'teams/{subjectId}/computers' },
  computerAction: { channel: 'computers', pathTemplate: 'computers/{subjectId}' },
  computerNotice: { channel: 'reservations', pathTemplate: 'computers/{subjectId}' },
  teamNotice: { channel: 'reservations', pathTemplate: 'teams/{subjectId}/computers' },
} satisfies Record<string, KindDefinition>;
export type NotificationKind = keyof typeof NOTIFICATION_KINDS;
