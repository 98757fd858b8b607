import { DEVICE_NAME_LENGTH } from '@wardroom/contracts/auth';
import { Platform } from 'react-native';
import { describeDevice } from './device';

jest.mock('react-native', () => ({ Platform: {} }));

it('names an iOS device iPhone', () => {
  Platform.OS = 'ios';

  expect(describeDevice()).toEqual({ platform: 'ios', name: 'iPhone' });
});

it.each([
  ['its model', 'Pixel 9', 'Pixel 9'],
  ['Android when the model is blank', ' ', 'Android'],
  ['the start of a long model', 'x'.repeat(300), 'x'.repeat(DEVICE_NAME_LENGTH.max)],
])('names an Android device %s', (_description, Model, expected) => {
  Object.assign(Platform, { OS: 'android', constants: { Model } });

  expect(describeDevice()).toEqual({ platform: 'android', name: expected });
});
