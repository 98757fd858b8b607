import { DEVICE_NAME_LENGTH } from '@wardroom/contracts/auth';
import { Platform } from 'react-native';
import { getDevice } from './device.android';
import { getLanguage } from './device.ios';

jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  Settings: new Map([['AppleLanguages', ['pt-BR', 'en-BR']]]),
}));
jest.mock('react-native-device-info', () => ({}));

it.each([
  ['its brand and model', 'samsung', 'SM-S928B', 'Samsung SM-S928B'],
  ['a model that starts with the brand', 'Nokia', 'Nokia G42', 'Nokia G42'],
  ['Android when the model is blank', '', ' ', 'Android'],
  ['the start of a long model', '', 'x'.repeat(300), 'x'.repeat(DEVICE_NAME_LENGTH.max)],
])('names an Android device by %s', (_description, Brand, Model, expected) => {
  Platform.constants = { Brand, Model };

  expect(getDevice()).toEqual({ platform: 'android', name: expected });
});

it("takes an iPhone's language from its first preferred one", () => {
  expect(getLanguage()).toBe('pt-BR');
});
