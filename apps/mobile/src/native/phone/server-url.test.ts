import { Platform } from 'react-native';
import { getServerUrl } from './server-url';

const SETTINGS = { serverUrl: 'https://example.com', debugServerUrl: 'http://192.168.1.20:3000' };

afterEach(() => {
  global.__DEV__ = true;
});

it('ignores debugServerUrl in a release build', () => {
  global.__DEV__ = false;

  expect(getServerUrl(SETTINGS)).toBe('https://example.com');
});

it('uses debugServerUrl in a debug build', () => {
  expect(getServerUrl(SETTINGS)).toBe('http://192.168.1.20:3000');
});

it('defaults to the host of the simulator or emulator in a debug build', () => {
  expect(getServerUrl({ ...SETTINGS, debugServerUrl: null })).toBe(
    Platform.select({ ios: 'http://127.0.0.1:3000', android: 'http://10.0.2.2:3000' }),
  );
});
