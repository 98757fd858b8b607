import settingsJson from '../../../settings.json';
import { parseSettings } from './settings';

it('accepts the committed settings.json', () => {
  expect(parseSettings(settingsJson)).toEqual(settingsJson);
});

it.each(['http://example.com', 'example.com', 'https://example.com/', 'https://', null])(
  'rejects the serverUrl %p',
  serverUrl => {
    expect(() => parseSettings({ ...settingsJson, serverUrl })).toThrow('serverUrl');
  },
);

it('accepts an HTTP debugServerUrl', () => {
  const debugServerUrl = 'http://192.168.1.20:3000';

  expect(parseSettings({ ...settingsJson, debugServerUrl })).toMatchObject({ debugServerUrl });
});

it('rejects a misspelled key', () => {
  expect(() => parseSettings({ ...settingsJson, sentryDSN: null })).toThrow('sentryDSN');
});
