import type { Device } from '@wardroom/contracts/auth';
import { Settings } from 'react-native';
import { getModel } from 'react-native-device-info';
import { z } from 'zod';

export function getDevice(): Device {
  return { platform: 'ios', name: getModel() };
}

/** `Intl` reports the app's own language on iOS, which is always English. */
export function getLanguage(): string {
  return z.array(z.string()).safeParse(Settings.get('AppleLanguages')).data?.[0] ?? 'en';
}
