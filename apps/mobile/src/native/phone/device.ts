import { DEVICE_NAME_LENGTH, type Device } from '@wardroom/contracts/auth';
import { Platform } from 'react-native';

export function describeDevice(): Device {
  if (Platform.OS !== 'android') return { platform: 'ios', name: 'iPhone' };
  const modelName = Platform.constants.Model.trim().slice(0, DEVICE_NAME_LENGTH.max);
  return { platform: 'android', name: modelName || 'Android' };
}
