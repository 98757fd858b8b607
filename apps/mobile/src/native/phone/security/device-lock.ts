import { Platform, Settings } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { DeviceLock } from '../../capabilities';
import { hasNativeErrorCode } from '../error-code';
import { recentsScreen } from '../specs/NativeRecentsScreen';

const SERVICE = 'app.wardroom.lock';
const ANDROID_MIN_API_LEVEL = 30;

const PROMPT_FAILURE_CODES = [
  ERROR_CODE.AUTH_CANCELED,
  ERROR_CODE.AUTH_ERROR,
  ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED,
  ERROR_CODE.BIOMETRIC_LOCKOUT,
  ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT,
  ERROR_CODE.BIOMETRIC_TIMEOUT,
];

/**
 * Removing the passcode invalidates the item permanently and would lock the user out. The item
 * holds no secret, so each prompt creates a new one. Android prompts to write it, and iOS to read it.
 */
async function promptUser(title: string): Promise<boolean> {
  const options = {
    service: SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt: { title },
  };
  try {
    await resetGenericPassword({ service: SERVICE });
    await setGenericPassword('lock', 'lock', {
      ...options,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    });
    return (await getGenericPassword(options)) !== false;
  } catch (error) {
    if (hasNativeErrorCode(error, PROMPT_FAILURE_CODES)) return false;
    throw error;
  }
}

/** SceneDelegate.swift reads the iOS setting. */
function setContentHidden(isContentHidden: boolean): void {
  if (Platform.OS === 'ios') Settings.set({ isContentHidden });
  else recentsScreen?.setContentHidden(isContentHidden);
}

export const deviceLock: DeviceLock = {
  async getAvailability() {
    if (Platform.OS === 'android' && Platform.Version < ANDROID_MIN_API_LEVEL) return 'unsupported';
    return (await isPasscodeAuthAvailable()) ? 'available' : 'needsPasscode';
  },
  async enableLock(promptTitle) {
    const isEnabled = await promptUser(promptTitle);
    setContentHidden(isEnabled);
    return isEnabled;
  },
  async authenticateUser(promptTitle) {
    // The native setting does not outlive the process, and App lock prompts at every launch.
    setContentHidden(true);
    // Removing the passcode requires entering it, and leaves no credential to verify.
    if (!(await isPasscodeAuthAvailable())) return true;
    return promptUser(promptTitle);
  },
  async disableLock() {
    await resetGenericPassword({ service: SERVICE });
    setContentHidden(false);
  },
};
