import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeChatServer, TOMAS } from '../../../../test/app/fake-chat-server';
import { openTab, pressButton } from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/render-app';
import { getRestartOptions } from '../../../../test/app/restart';
import { APP_LOCK_TIMEOUT_MS } from '../account/app-lock/use-app-lock';

const PRIVATE_TEXT = 'Maya Lindqvist';

async function toggleAppLock(user) {
  await openTab('Settings');
  await user.press(screen.getByRole('switch', { name: 'App lock' }));
}

/** Turns App lock on. The user then cancels every prompt. */
async function renderWithAppLock(options) {
  const app = await renderApp(options);
  await toggleAppLock(app.user);
  await screen.findByRole('switch', { name: 'App lock', checked: true });
  app.capabilities.deviceLock.authenticateUser.mockResolvedValue(false);
  return app;
}

async function simulateBackground({ isForeground, clock }, durationMs) {
  const startTimeMs = clock.now();
  const getTime = jest.spyOn(clock, 'now').mockReturnValue(startTimeMs);
  await act(async () => isForeground.setValue(false));
  getTime.mockReturnValue(startTimeMs + durationMs);
  await act(async () => isForeground.setValue(true));
  getTime.mockRestore();
}

it.each([
  [APP_LOCK_TIMEOUT_MS - 1, 'Settings'],
  [APP_LOCK_TIMEOUT_MS, 'Wardroom is locked'],
  [-1, 'Wardroom is locked'],
])('after %i ms in the background shows %j', async (durationMs, expectedHeading) => {
  const { capabilities } = await renderWithAppLock();

  await simulateBackground(capabilities, durationMs);

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(expectedHeading);
});

it('locks when the app restarts on the same database and keychain', async () => {
  const app = await renderWithAppLock();
  screen.unmount();

  await renderApp(getRestartOptions(app));

  expect(await screen.findByText('Wardroom is locked')).toBeOnTheScreen();
});

it('does not lock while App lock is off', async () => {
  const { capabilities } = await renderApp();

  await simulateBackground(capabilities, APP_LOCK_TIMEOUT_MS);

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});

it('hides the content in the app switcher', async () => {
  await renderWithAppLock();

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('inactive')));

  expect(screen.queryByText(PRIVATE_TEXT)).not.toBeOnTheScreen();
});

it('returns to the same screen after unlocking', async () => {
  const { capabilities } = await renderWithAppLock();
  await simulateBackground(capabilities, APP_LOCK_TIMEOUT_MS);
  capabilities.deviceLock.authenticateUser.mockResolvedValue(true);

  await pressButton('Unlock');

  expect(await screen.findByText(PRIVATE_TEXT)).toBeOnTheScreen();
});

it('leaves a message unread in the conversation under the lock screen', async () => {
  const chatServer = createFakeChatServer();
  const conversation = chatServer.createConversation();
  const { capabilities } = await renderWithAppLock({ server: chatServer.createDeviceServer() });
  await openTab('Chats');
  await pressButton(/^Tomás Ortega/);
  await simulateBackground(capabilities, APP_LOCK_TIMEOUT_MS);

  await act(async () => conversation.addMessage(TOMAS, 'Are you there?'));

  await waitFor(() => expect(capabilities.notifications.showNotification).toHaveBeenCalled());
  expect(capabilities.notifications.setBadgeCount).toHaveBeenLastCalledWith(1);
});

it('signs out from the lock screen', async () => {
  const { capabilities } = await renderWithAppLock();
  await simulateBackground(capabilities, APP_LOCK_TIMEOUT_MS);
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(await screen.findByText('Welcome to Wardroom')).toBeOnTheScreen();
});

it('stays on when the prompt to turn it off is cancelled', async () => {
  const { user } = await renderWithAppLock();

  await toggleAppLock(user);

  expect(await screen.findByRole('switch', { name: 'App lock', disabled: false })).toBeChecked();
});

it('warns that sign-out turns App lock off', async () => {
  await renderWithAppLock();

  await pressButton('Sign out');

  expect(await screen.findByText(/App lock will be turned off/)).toBeOnTheScreen();
});

it.each([
  ['needsPasscode', /Set a passcode/],
  ['unsupported', /needs Android 11/],
])('stays off when its availability is %s', async (availability, expectedMessage) => {
  const { user, capabilities } = await renderApp();
  capabilities.deviceLock.getAvailability.mockResolvedValue(availability);

  await toggleAppLock(user);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});
