import type { LocalNotification } from '@wardroom/mobile/src/native/notifications';
import { createEmitter, createStore } from '@wardroom/mobile/src/state/store';

/** The simulated phone's state, which the panel changes and the stand-ins read. */
export const deviceState = {
  // Kept across a reload, so that a cold start without a network can be tried.
  isOnline: createStore(sessionStorage.getItem('isOnline') !== 'false'),
  isForeground: createStore(!document.hidden),
  isCameraAllowed: createStore(true),
  areNotificationsAllowed: createStore(true),
  notifications: createStore<LocalNotification[]>([]),
  badgeCount: createStore(0),
  launchUrl: new URLSearchParams(location.search).get('link'),
  openedUrls: createEmitter<string>(),
  notificationPresses: createEmitter<string>(),
};

deviceState.isOnline.subscribe(isOnline => sessionStorage.setItem('isOnline', String(isOnline)));
document.addEventListener('visibilitychange', () =>
  deviceState.isForeground.setValue(!document.hidden),
);
