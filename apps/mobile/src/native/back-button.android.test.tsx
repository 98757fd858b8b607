import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { createComputersServer } from '../../../../test/app/computers';
import { renderApp } from '../../../../test/app/render-app';
import { APP_LOCK_TIMEOUT_MS } from '../account/app-lock/use-app-lock';

jest.useFakeTimers({ advanceTimers: 1 });

const findButton = name => screen.findByRole('button', { name });
const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

async function openSearch() {
  const { user } = await renderApp({ server: createComputersServer().server });
  await user.press(screen.getByRole('tab', { name: 'Computers' }));
  await user.press(await findButton('Search computers'));
  return user;
}

it('cancels a search', async () => {
  await openSearch();

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Computers' })).toBeOnTheScreen();
});

it('returns from a search result to the search', async () => {
  const user = await openSearch();
  await user.press(await findButton(/render-01/));
  await screen.findByText('Activity');

  await pressBackButton();

  expect(screen.getByPlaceholderText('Search computers')).toBeOnTheScreen();
});

it('closes a sheet and keeps its screen', async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await user.press(await findButton('Sign out'));

  await pressBackButton();

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('leaves the app while it is locked', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const { user, capabilities } = await renderApp();
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await user.press(await screen.findByRole('switch', { name: 'App lock' }));
  jest.spyOn(capabilities.deviceLock, 'authenticateUser').mockResolvedValue(false);
  await act(async () => capabilities.isForeground.setValue(false));
  jest.setSystemTime(Date.now() + APP_LOCK_TIMEOUT_MS);
  await act(async () => capabilities.isForeground.setValue(true));
  await findButton('Unlock');

  await pressBackButton();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
