import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../../capabilities';

const SERVICE = 'app.wardroom.session';

export const keychain: Keychain = {
  async readSecret() {
    const item = await getGenericPassword({ service: SERVICE });
    return item ? item.password : null;
  },
  async writeSecret(secret) {
    const result = await setGenericPassword('session', secret, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`keychain did not store the item of service ${SERVICE}`);
  },
  async deleteSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
