export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  /** Android shows the channel's name in the system settings. */
  channel: { id: string; name: string };
  title: string;
  body: string;
  /** Corrects a notification without alerting the user again. */
  isSilent?: boolean;
  /** The deep link path that a press opens, such as `computers/<id>`. */
  linkPath: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Does nothing without permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Also reports the press that started the process. Call it once, at start-up. */
  registerPressHandler(openLink: (linkPath: string) => void): void;
}
