import type { Device } from '@wardroom/contracts/auth';
import { getModel } from 'react-native-device-info';

export function getDevice(): Device {
  return { platform: 'ios', name: getModel() };
}
