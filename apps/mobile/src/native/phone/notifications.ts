// Notifee is no longer maintained, so this is the only file that imports it.
import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { lightColors } from '@wardroom/design';
import { Linking, Platform } from 'react-native';
import type { LocalNotification, NotificationPermission, Notifications } from '../notifications';

const ANDROID_PERMISSION_MIN_API_LEVEL = 33;

const IOS_SILENT_OPTIONS: Notification['ios'] = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: { banner: false },
};
/** `onlyAlertOnce` covers only a notification that is still shown. The group has no summary to alert. */
const ANDROID_SILENT_OPTIONS: Notification['android'] = {
  onlyAlertOnce: true,
  groupId: 'silent',
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

async function getSystemPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function showNotification(notification: LocalNotification): Promise<void> {
  if ((await getSystemPermission()) !== 'granted') return;
  const { id, channel, title, body, linkPath, isSilent } = notification;
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
  await notifee.displayNotification({
    id,
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    data: { linkPath },
    ios: isSilent ? IOS_SILENT_OPTIONS : { sound: 'default' },
    android: {
      ...(isSilent && ANDROID_SILENT_OPTIONS),
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: lightColors.accent,
      visibility: AndroidVisibility.PRIVATE,
      pressAction: { id: 'default' },
    },
  });
}

/** On Android, Notifee renders the title and the body as HTML. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function registerPressHandler(openLink: (linkPath: string) => void): void {
  function handlePress(notification: Notification | undefined): void {
    const linkPath = notification?.data?.linkPath;
    if (typeof linkPath === 'string') openLink(linkPath);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  // iOS reports the press that started the process as an event. Android keeps every press as the
  // initial notification, so a later read would repeat one that was handled.
  if (Platform.OS === 'android')
    void notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
}

export function createNotifications(): Notifications {
  // Android reports a permission that was never requested as denied. Only a request distinguishes
  // them, and it shows no prompt once the user has denied it twice.
  let isDenialAmbiguous =
    Platform.OS === 'android' && Platform.Version >= ANDROID_PERMISSION_MIN_API_LEVEL;

  return {
    async getPermission() {
      const permission = await getSystemPermission();
      return permission === 'denied' && isDenialAmbiguous ? 'undetermined' : permission;
    },
    async requestPermission() {
      isDenialAmbiguous = false;
      await notifee.requestPermission();
      return getSystemPermission();
    },
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    showNotification,
    cancelNotification: id => notifee.cancelDisplayedNotification(id),
    cancelAllNotifications: () => notifee.cancelDisplayedNotifications(),
    async setBadgeCount(count) {
      // iOS rejects the call until the user has allowed notifications.
      if ((await getSystemPermission()) === 'granted') await notifee.setBadgeCount(count);
    },
    registerPressHandler,
  };
}
