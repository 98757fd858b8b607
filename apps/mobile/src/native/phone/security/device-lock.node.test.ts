import { Platform, Settings } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { recentsScreen } from '../specs/NativeRecentsScreen';
import { deviceLock } from './device-lock';

jest.mock('react-native', () => ({ Platform: {}, Settings: { set: jest.fn() } }));
jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: { BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode' },
  ACCESSIBLE: {},
  ERROR_CODE: {
    AUTH_CANCELED: 'E_AUTH_CANCELED',
    AUTH_ERROR: 'E_AUTH_ERROR',
    BIOMETRIC_LOCKOUT: 'E_BIOMETRIC_LOCKOUT',
  },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('../specs/NativeRecentsScreen', () => ({
  recentsScreen: { setContentHidden: jest.fn() },
}));

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(true);
  Keychain.getGenericPassword.mockResolvedValue({ password: 'lock' });
});

it.each([
  [29, 'unsupported'],
  [30, 'needsPasscode'],
])('reports no passcode prompt at Android API level %i as %s', async (apiLevel, expected) => {
  Platform.Version = apiLevel;
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(false);

  expect(await deviceLock.getAvailability()).toBe(expected);
});

it('unlocks by reading its own item with biometrics or the passcode', async () => {
  expect(await deviceLock.authenticateUser('Unlock')).toBe(true);

  expect(Keychain.getGenericPassword).toHaveBeenCalledWith({
    service: 'app.wardroom.lock',
    accessControl: 'BiometryAnyOrDevicePasscode',
    authenticationPrompt: { title: 'Unlock' },
  });
});

it.each(['E_AUTH_CANCELED', 'E_AUTH_ERROR', 'E_BIOMETRIC_LOCKOUT'])(
  'stays locked after %s',
  async code => {
    Keychain.getGenericPassword.mockRejectedValue({ code });

    expect(await deviceLock.authenticateUser('Unlock')).toBe(false);
  },
);

it('stays locked when the prompt to write the item is cancelled', async () => {
  Keychain.setGenericPassword.mockRejectedValue({ code: 'E_AUTH_CANCELED' });

  expect(await deviceLock.authenticateUser('Unlock')).toBe(false);
});

it('rejects when the keychain fails', async () => {
  const error = { code: 'E_STORAGE_ACCESS_ERROR' };
  Keychain.getGenericPassword.mockRejectedValue(error);

  await expect(deviceLock.authenticateUser('Unlock')).rejects.toBe(error);
});

it('unlocks after the passcode was removed', async () => {
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
  Keychain.setGenericPassword.mockRejectedValue({ code: 'E_PASSCODE_NOT_SET' });

  expect(await deviceLock.authenticateUser('Unlock')).toBe(true);
});

it.each([
  ['enableLock', true],
  ['authenticateUser', true],
  ['disableLock', false],
])('sets, after %s, whether Recents hides the content to %p', async (method, expected) => {
  await deviceLock[method]('Unlock');

  expect(recentsScreen.setContentHidden).toHaveBeenLastCalledWith(expected);
});

it('leaves the content in Recents visible after a cancelled enableLock', async () => {
  Keychain.getGenericPassword.mockRejectedValue({ code: 'E_AUTH_CANCELED' });

  await deviceLock.enableLock('Turn on');

  expect(recentsScreen.setContentHidden).not.toHaveBeenCalledWith(true);
});

it('has iOS close a document preview in the background', async () => {
  Platform.OS = 'ios';

  await deviceLock.enableLock('Turn on');

  expect(Settings.set).toHaveBeenLastCalledWith({ isContentHidden: true });
});
