import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %p to isOnline %p', (isConnected, expected) => {
  const { isOnline } = createNetwork();

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(isOnline.getValue()).toBe(expected);
});

it('does not poll the third-party reachability URL', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
