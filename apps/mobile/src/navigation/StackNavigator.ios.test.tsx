import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { renderApp } from '../../../../test/app/render-app';

jest.useFakeTimers({ advanceTimers: 1 });

it('disables the full-screen back swipe, which competes with panning', async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(ScreenStackItem).props.fullScreenSwipeEnabled).toBe(false);
});
