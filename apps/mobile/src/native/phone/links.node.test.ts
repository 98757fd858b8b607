import { Linking } from 'react-native';
import { links } from './links';

jest.mock('react-native', () => ({
  Linking: {
    getInitialURL: jest.fn(async () => 'wardroom://invites/first'),
    addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

it('reports the URL that launched the app', async () => {
  expect(await new Promise(links.subscribeToUrls)).toBe('wardroom://invites/first');
});

it('reports a URL that arrives while the app runs', () => {
  const listener = jest.fn();
  links.subscribeToUrls(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'wardroom://invites/second' });

  expect(listener).toHaveBeenCalledWith('wardroom://invites/second');
});

it('does not report the launch URL after unsubscribing', async () => {
  const listener = jest.fn();

  links.subscribeToUrls(listener)();
  await new Promise(setImmediate);

  expect(listener).not.toHaveBeenCalled();
});
