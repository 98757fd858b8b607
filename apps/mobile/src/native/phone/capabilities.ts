import Clipboard from '@react-native-clipboard/clipboard';
import type { Capabilities } from '../capabilities';
import { registerBackgroundFetch } from './background-fetch';
import { startCrashReporter } from './crash-reporter';
import { SecureDeleteAdapter } from './database-adapter';
import { getDevice, getLanguage } from './device';
import { files } from './files/files';
import { shareSheet } from './files/share-sheet';
import { deleteTemporaryFiles } from './files/temporary-files';
import { observeForeground } from './foreground';
import { playHaptic } from './haptics';
import { links } from './links';
import { mediaCompressor } from './media/media-compressor';
import { mediaPicker } from './media/media-picker';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { deviceLock } from './security/device-lock';
import { keychain } from './security/keychain';
import { createPlatformSignIn } from './security/platform-sign-in';
import type { Settings } from './settings';
import { DatePicker, TimePicker } from './views/DatePicker';
import { VideoPlayer } from './views/VideoPlayer';

/** Registers listeners that last as long as the process, so call it once. */
export function createPhoneCapabilities(settings: Settings, appVersion: string): Capabilities {
  const reportError = startCrashReporter(settings.sentryDsn, appVersion);
  deleteTemporaryFiles().catch(reportError);
  return {
    device: getDevice(),
    clock: { now: () => Date.now() },
    getLanguage,
    isForeground: observeForeground(),
    network: createNetwork(),
    keychain,
    deviceLock,
    notifications: createNotifications(),
    links,
    platformSignIn: createPlatformSignIn(settings),
    mediaPicker,
    mediaCompressor,
    files,
    shareSheet,
    DatePicker,
    TimePicker,
    VideoPlayer,
    createDatabaseAdapter: definition =>
      new SecureDeleteAdapter('wardroom', definition, reportError),
    registerBackgroundFetch: task => registerBackgroundFetch(task, reportError),
    playHaptic,
    copyText: text => Clipboard.setString(text),
    reportError,
  };
}
