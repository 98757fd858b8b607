import type {
  NotificationPermission,
  Notifications,
} from '@wardroom/mobile/src/native/notifications';
import { deviceState } from '../device-state';

const {
  notifications: shownNotifications,
  areNotificationsAllowed,
  badgeCount,
  notificationPresses,
} = deviceState;

function getPermission(): Promise<NotificationPermission> {
  return Promise.resolve(areNotificationsAllowed.getValue() ? 'granted' : 'denied');
}

function cancelNotification(id: string): Promise<void> {
  return Promise.resolve(
    shownNotifications.setValue(shownNotifications.getValue().filter(other => other.id !== id)),
  );
}

/** Lists notifications in the panel. */
export const notifications: Notifications = {
  getPermission,
  requestPermission: getPermission,
  openSystemSettings: () => Promise.resolve(alert('On a phone, this opens the system settings.')),
  async showNotification(notification) {
    if (!areNotificationsAllowed.getValue()) return;
    await cancelNotification(notification.id);
    shownNotifications.setValue([notification, ...shownNotifications.getValue()]);
  },
  cancelNotification,
  cancelAllNotifications: () => Promise.resolve(shownNotifications.setValue([])),
  setBadgeCount: count => Promise.resolve(badgeCount.setValue(count)),
  registerPressHandler: notificationPresses.subscribe,
};
