import type { Capabilities } from '@wardroom/mobile/src/native/capabilities';
import { z } from 'zod';
import { callControlApi } from '../control-client';
import { deviceState } from '../device-state';
import { BrowserDatabaseAdapter } from './database-adapter';
import { files, shareSheet } from './files';
import { mediaCompressor, mediaPicker } from './media';
import { network } from './network';
import { notifications } from './notifications';
import { DatePicker, TimePicker, VideoPlayer } from './views';

const KEYCHAIN_KEY = 'keychain';
const BACKGROUND_FETCH_INTERVAL_MS = 5000;

export const browserCapabilities: Capabilities = {
  device: { name: 'Browser preview', platform: 'ios' },
  clock: { now: () => Date.now() },
  isForeground: deviceState.isForeground,
  network,
  notifications,
  mediaPicker,
  mediaCompressor,
  files,
  DatePicker,
  TimePicker,
  VideoPlayer,
  keychain: {
    readSecret: () => Promise.resolve(localStorage.getItem(KEYCHAIN_KEY)),
    writeSecret: secret => Promise.resolve(localStorage.setItem(KEYCHAIN_KEY, secret)),
    deleteSecret: () => Promise.resolve(localStorage.removeItem(KEYCHAIN_KEY)),
  },
  deviceLock: {
    getAvailability: () => Promise.resolve('available'),
    enableLock: promptTitle => Promise.resolve(confirm(promptTitle)),
    authenticateUser: promptTitle => Promise.resolve(confirm(promptTitle)),
    disableLock: () => Promise.resolve(),
  },
  links: {
    subscribeToUrls(listener) {
      if (deviceState.launchUrl) listener(deviceState.launchUrl);
      return deviceState.openedUrls.subscribe(listener);
    },
    openUrl: url => Promise.resolve(void open(url, '_blank', 'noopener')),
    openAppSettings: () => notifications.openSystemSettings(),
  },
  platformSignIn: {
    provider: 'apple',
    async requestCredential() {
      const nonce = crypto.randomUUID();
      return {
        nonce,
        identityToken: z.string().parse(await callControlApi('/identity-tokens', { nonce })),
      };
    },
  },
  shareSheet,
  createDatabaseAdapter: definition =>
    new BrowserDatabaseAdapter({
      ...definition,
      dbName: 'wardroom',
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosaveInterval: 50 },
    }),
  registerBackgroundFetch(task) {
    // A phone waits at least 15 minutes.
    setInterval(() => void task(), BACKGROUND_FETCH_INTERVAL_MS);
    deviceState.isForeground.subscribe(() => void task());
  },
  getLanguage: () => Intl.DateTimeFormat().resolvedOptions().locale,
  playHaptic: kind => console.debug(`haptic: ${kind}`),
  copyText: text => void navigator.clipboard.writeText(text),
  reportError: error => reportError(error),
};
