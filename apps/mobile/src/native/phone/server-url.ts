import { Platform } from 'react-native';
import type { Settings } from './settings';

const IOS_SIMULATOR_HOST_URL = 'http://127.0.0.1:3000';
const ANDROID_EMULATOR_HOST_URL = 'http://10.0.2.2:3000';

export function getServerUrl({ serverUrl, debugServerUrl }: Settings): string {
  if (!__DEV__) return serverUrl;
  if (debugServerUrl) return debugServerUrl;
  return Platform.OS === 'android' ? ANDROID_EMULATOR_HOST_URL : IOS_SIMULATOR_HOST_URL;
}
