import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@wardroom/contracts/common';
import { listOwnershipTransfersEndpoint } from '@wardroom/contracts/teams';
import { TEST_LOGINS } from '../../dev/test-logins';
import { createDirectChat, sendMessage } from '../e2e/support/chat';
import { expect, test } from '../e2e/support/fixtures';
import { createUser } from '../e2e/support/stack';
import { createTeam } from '../e2e/support/teams';
import { captureScreen, captureWithText } from './capture';
import { captureQueryStates } from './query-states';

function createAuthSession(name, platform, ageHours) {
  const timestamp = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
  const device = { name, platform };
  return {
    id: randomUUID(),
    device,
    isCurrent: ageHours === 0,
    createdAt: timestamp,
    lastActiveAt: timestamp,
  };
}

test('captures Settings', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await phone.openTab('Settings');
  await expect(phone.getText('maya@example.com')).toBeVisible();
  await captureScreen(phone, 'account-settings');

  await phone.getText('maya@example.com').click();
  await captureScreen(phone, 'account-edit-profile');
  await phone.getButton('Back').click();

  await phone.getButton('Export my data').click();
  await captureScreen(phone, 'account-export');
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'account-export-offline');
  await phone.getButton('Back').click();

  await phone.getButton('Sign out').click();
  await captureScreen(phone, 'account-sign-out');
});

test('captures a long name and address', async ({ openPhone }) => {
  const user = await createUser({
    displayName: 'Maximiliana Featherstonehaugh-Cholmondel',
    email: 'maximiliana.cholmondel@production.example.com',
  });
  const phone = await openPhone(user);
  await phone.openTab('Settings');
  await captureWithText(phone, user.email, 'account-settings-long-names');

  await phone.getText(user.email).click();
  await phone.setAirplaneMode(true);
  await phone.getButton('Save').click();
  await captureScreen(phone, 'account-edit-profile-offline', {
    scrollTarget: phone.getText(user.email),
  });
});

test('captures Sign out with an unsent message', async ({ openPhone }) => {
  const { user, link } = await createDirectChat();
  const phone = await openPhone(user, { link });
  await phone.getText('No messages yet').waitFor();
  await phone.setAirplaneMode(true);
  await sendMessage(phone, 'On my way');
  await phone.getButton('Back').click();
  await phone.openTab('Settings');
  await phone.getButton('Sign out').click();
  await captureScreen(phone, 'account-sign-out-unsent');
});

test('captures Signed-in devices', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  const pendingRoutes = [];
  await phone.page.route('**/auth/sessions', route => pendingRoutes.push(route));
  await phone.openTab('Settings');
  await phone.getButton('Signed-in devices').click();
  await captureScreen(phone, 'account-devices-loading');

  await pendingRoutes[0].fulfill({
    status: 500,
    json: { error: { code: 'internal_error', message: '' } },
  });
  await captureScreen(phone, 'account-devices-error');

  const json = [
    createAuthSession('iPhone', 'ios', 0),
    createAuthSession('Pixel 9', 'android', 3),
    createAuthSession('iPad', 'ios', 120),
  ];
  await phone.page.route('**/auth/sessions', route => route.fulfill({ json }));
  await phone.getButton('Retry').click();
  await captureScreen(phone, 'account-devices');

  await phone.getButton('Sign out Pixel 9').click();
  await captureScreen(phone, 'account-devices-confirm');

  await phone.getButton('Cancel').click();
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'account-devices-offline');
});

test('captures Delete account', async ({ openPhone }) => {
  const owner = await createUser({ email: 'viktor@example.com' });
  const admin = await createUser({ displayName: 'Elena Rossi' });
  await createTeam({ owner, admins: [admin], name: 'Harbour Films' });
  await createTeam({ owner, name: 'Home lab' });
  const phone = await openPhone(owner);
  await phone.openTab('Settings');
  await phone.getButton('Delete account').click();
  await expect(phone.getText('Teams you own')).toBeVisible();
  await captureScreen(phone, 'account-delete');

  await phone.getButton('Delete my account').click();
  await captureScreen(phone, 'account-delete-confirm');

  await phone.getButton('Delete account').click();
  await expect(phone.getText('Your account is deleted')).toBeVisible();
  await captureScreen(phone, 'account-deleted');
});

test("captures Delete account's other states", async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  async function openScreen() {
    await phone.openTab('Settings');
    await phone.getButton('Delete account').click();
  }
  await openScreen();
  await phone.getText('Straight away').waitFor();
  await captureQueryStates(phone, 'account-delete', {
    path: listOwnershipTransfersEndpoint.path,
    openScreen,
  });
});

test('captures the lock screen', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await phone.openTab('Settings');
  phone.page.once('dialog', dialog => dialog.accept());
  await phone.app.getByRole('switch', { name: 'App lock' }).click();
  await captureScreen(phone, 'account-app-lock-on');

  await phone.page.reload();
  await expect(phone.getText('Wardroom is locked')).toBeVisible();
  await captureScreen(phone, 'account-locked');
});

test('captures the crash screen', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await phone.openTab('Settings');
  // A device row calls Date.parse while it renders.
  await phone.page.evaluate('Date.parse = undefined; void (reportError = () => {})');
  await phone.getButton('Signed-in devices').click();
  await expect(phone.getButton('Restart Wardroom')).toBeVisible();
  await captureScreen(phone, 'account-crash');
});
