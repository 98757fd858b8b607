import { AppState } from 'react-native';
import { observeForeground } from './foreground';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

it('is false when the process starts in the background', () => {
  AppState.currentState = 'background';

  expect(observeForeground().getValue()).toBe(false);
});

it.each([
  ['background', 'active', true],
  ['active', 'inactive', true],
  ['active', 'background', false],
])('reports a change from %s to %s as %p', (initialState, nextState, expected) => {
  AppState.currentState = initialState;
  const isForeground = observeForeground();

  AppState.addEventListener.mock.lastCall[1](nextState);

  expect(isForeground.getValue()).toBe(expected);
});
