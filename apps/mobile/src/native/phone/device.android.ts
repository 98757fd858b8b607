import { DEVICE_NAME_LENGTH, type Device } from '@wardroom/contracts/auth';
import { Platform } from 'react-native';

export function getDevice(): Device {
  const { Brand = '', Model = '' } = Platform.OS === 'android' ? Platform.constants : {};
  const hasBrand = Model.toLowerCase().startsWith(Brand.toLowerCase());
  const name = hasBrand ? Model : `${Brand.charAt(0).toUpperCase()}${Brand.slice(1)} ${Model}`;
  return { platform: 'android', name: name.trim().slice(0, DEVICE_NAME_LENGTH.max) || 'Android' };
}

export function getLanguage(): string {
  return Intl.DateTimeFormat().resolvedOptions().locale;
}
