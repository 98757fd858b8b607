import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/app/render-app';
import { MESSAGE_PREVIEWS_ENABLED } from '../notifications/kinds';
import { readPreference } from '../database/preferences';

async function openNotificationSettings(permission) {
  const app = await renderApp();
  app.capabilities.notifications.getPermission.mockResolvedValue(permission);
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  await app.user.press(await screen.findByRole('button', { name: /^Notifications/ }));
  return app;
}

it('stores the choice to show message text', async () => {
  const { user, services } = await openNotificationSettings('granted');

  await user.press(await screen.findByRole('switch', { name: /^Show message text/ }));

  expect(await readPreference(services.database, MESSAGE_PREVIEWS_ENABLED)).toBe(true);
});

it('requests an undetermined permission', async () => {
  const { user, capabilities } = await openNotificationSettings('undetermined');

  await user.press(await screen.findByRole('button', { name: 'Allow notifications' }));

  expect(capabilities.notifications.requestPermission).toHaveBeenCalled();
});

it('opens the system settings when permission is denied', async () => {
  const { user, capabilities } = await openNotificationSettings('denied');

  await user.press(await screen.findByRole('button', { name: 'Open phone settings' }));

  expect(capabilities.notifications.openSystemSettings).toHaveBeenCalled();
});
