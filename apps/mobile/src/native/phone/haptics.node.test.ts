import { trigger } from 'react-native-haptic-feedback';
import { playHaptic } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s as %s', (kind, expected) => {
  playHaptic(kind);

  expect(trigger).toHaveBeenLastCalledWith(expected);
});
