import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({})),
}));

it('reads the stored secret', async () => {
  getGenericPassword.mockResolvedValue({ password: 'secret' });

  expect(await keychain.readSecret()).toBe('secret');
});

it('reads null when there is no item', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychain.readSecret()).toBeNull();
});

it('does not mistake a locked keychain for a missing item', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(keychain.readSecret()).rejects.toThrow();
});

it('writes an item that stays on this device', async () => {
  await keychain.writeSecret('secret');

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

it('rejects when the library reports a failed write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(keychain.writeSecret('secret')).rejects.toThrow('did not store');
});
