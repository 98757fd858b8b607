import notifee, {
  AndroidGroupAlertBehavior,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const NOTIFICATION = {
  id: 'conversation-1',
  channel: { id: 'messages', name: 'Messages' },
  title: 'Maya',
  body: 'a <b> & c',
  linkPath: 'conversations/1',
};
const PRESS = {
  type: EventType.PRESS,
  detail: { notification: { data: { linkPath: 'conversations/1' } } },
};

function setStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

function setPlatformVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatformVersion(32);
  setStatus(AuthorizationStatus.AUTHORIZED);
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps %s to %s', async (status, expected) => {
    setStatus(AuthorizationStatus[status]);

    expect(await createNotifications().getPermission()).toBe(expected);
  });

  it('treats a denial before any request as undetermined on Android 13 only', async () => {
    setPlatformVersion(33);
    setStatus(AuthorizationStatus.DENIED);

    expect(await createNotifications().getPermission()).toBe(
      Platform.select({ android: 'undetermined', ios: 'denied' }),
    );
  });

  it('stays denied after a denied request', async () => {
    setPlatformVersion(33);
    setStatus(AuthorizationStatus.DENIED);
    const notifications = createNotifications();

    await notifications.requestPermission();

    expect(await notifications.getPermission()).toBe('denied');
  });

  it('opens the system settings', async () => {
    await createNotifications().openSystemSettings();

    expect(
      Platform.select({ android: notifee.openNotificationSettings, ios: Linking.openSettings }),
    ).toHaveBeenCalled();
  });
});

describe('showNotification', () => {
  it('displays a notification whose press opens its link', async () => {
    await createNotifications().showNotification(NOTIFICATION);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'conversation-1',
      data: { linkPath: 'conversations/1' },
      android: { channelId: 'messages', pressAction: { id: 'default' } },
    });
  });

  it('keeps markup in the body as text', async () => {
    await createNotifications().showNotification(NOTIFICATION);

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
      Platform.select({ android: 'a &lt;b> &amp; c', ios: 'a <b> & c' }),
    );
  });

  it('suppresses the alert of a silent notification that replaces none', async () => {
    await createNotifications().showNotification({ ...NOTIFICATION, isSilent: true });

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      ios: { foregroundPresentationOptions: { banner: false } },
      android: { groupId: 'silent', groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY },
    });
  });

  it('does nothing without permission', async () => {
    setStatus(AuthorizationStatus.DENIED);

    await createNotifications().showNotification(NOTIFICATION);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

describe('registerPressHandler', () => {
  const listener = jest.fn();

  it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', source => {
    createNotifications().registerPressHandler(listener);

    notifee[source].mock.lastCall[0](PRESS);

    expect(listener.mock.calls).toEqual([['conversations/1']]);
  });

  it('reads the initial notification on Android only', async () => {
    notifee.getInitialNotification.mockResolvedValue(PRESS.detail);

    createNotifications().registerPressHandler(listener);
    await new Promise(setImmediate);

    expect(listener.mock.calls).toEqual(
      Platform.select({ android: [['conversations/1']], ios: [] }),
    );
  });

  it('ignores a dismissal', () => {
    createNotifications().registerPressHandler(listener);

    notifee.onForegroundEvent.mock.lastCall[0]({ ...PRESS, type: EventType.DISMISSED });

    expect(listener).not.toHaveBeenCalled();
  });
});

it('sets no badge before permission is granted', async () => {
  setStatus(AuthorizationStatus.NOT_DETERMINED);

  await createNotifications().setBadgeCount(0);

  expect(notifee.setBadgeCount).not.toHaveBeenCalled();
});
