import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@wardroom/contracts/common';
import { listOwnershipTransfersEndpoint } from '@wardroom/contracts/teams';
import { getUnsubscribeUrl } from '@wardroom/server/domains/account/unsubscribe';
import { DEV_TOKEN_SECRET } from '../../dev/dev-config';
import { TEST_LOGINS } from '../../dev/test-logins';
import { pickFile, UPLOAD_URL } from '../e2e/support/attachments';
import { createDirectChat, getComposer, sendMessage } from '../e2e/support/chat';
import { expect, test } from '../e2e/support/fixtures';
import { createPhoto } from '../e2e/support/media-files';
import { createUser, getLastMail, getStackUrls } from '../e2e/support/stack';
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
  await captureScreen(phone, 'account-settings-about', { scrollTarget: phone.getText('Support') });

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
  await getComposer(phone).fill('Bring the');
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
    createAuthSession('iPhone 16 Pro', 'ios', 0),
    createAuthSession('Pixel 9', 'android', 3),
    createAuthSession('iPhone 13 mini', 'ios', 120),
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

  await phone.page.route('**/server/account', route => route.abort());
  await phone.getButton('Delete account').click();
  await captureWithText(phone, /can’t tell whether/, 'account-delete-unconfirmed');
  await phone.page.unroute('**/server/account');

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

test('captures Notification settings', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await phone.openTab('Settings');
  await phone.getText('Notifications').click();
  await captureWithText(phone, 'On this phone', 'account-notifications');
  await captureScreen(phone, 'account-notifications-email', {
    scrollTarget: phone.getText('By e-mail'),
  });

  await phone.getButton('Back').click();
  await phone.panel.getByLabel('Deny notifications').check();
  await phone.getText('Notifications').click();
  await captureWithText(phone, 'Open phone settings', 'account-notifications-denied');
});

test('captures a form with a slow and a lost response', async ({ openPhone }) => {
  const user = await createUser();
  const phone = await openPhone(user);
  await phone.openTab('Settings');
  await phone.getText(user.email).click();
  await phone.app.getByLabel('Display name').fill('Robin Ashby');
  const pendingRoutes = [];
  await phone.page.route('**/server/account', route => pendingRoutes.push(route));
  await phone.getButton('Save').click();
  await phone.getButton('Back').click();
  await captureScreen(phone, 'account-edit-profile-saving');

  await phone.page.route('**/server/account', route => route.abort());
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await phone.getText(/^Can’t reach Wardroom/).waitFor();
  await phone.getButton('Back').click();
  await captureScreen(phone, 'account-edit-profile-unconfirmed');
});

test('captures a photo whose upload failed', async ({ openPhone }) => {
  const user = await createUser();
  const phone = await openPhone(user);
  await phone.page.route(UPLOAD_URL, route => route.abort());
  await phone.openTab('Settings');
  await phone.getText(user.email).click();
  await phone.getButton('Add a photo').click();
  await pickFile(phone, 'Photo library', await createPhoto({ width: 600, height: 600 }));
  await captureWithText(phone, 'This photo isn’t uploaded yet.', 'account-photo-not-uploaded');
});

test("captures each tab's illustration", async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await phone.getText('No conversations yet').waitFor();
  for (const tab of ['Chats', 'Computers', 'Receipts', 'Teams']) {
    await phone.openTab(tab);
    await captureScreen(phone, `account-new-${tab.toLowerCase()}`);
  }
});

test('captures the web pages', async ({ page }) => {
  const { id, email } = await createUser({ email: 'robin@example.com' });
  const config = { PUBLIC_URL: getStackUrls().serverUrl, TOKEN_SECRET: DEV_TOKEN_SECRET };
  async function submitForm(expectedText, name) {
    await page.getByRole('button').click();
    await page.getByText(expectedText).waitFor();
    await captureScreen({ page }, name);
  }

  await page.goto(getUnsubscribeUrl(config, id, 'unreadEmailsEnabled'));
  await captureScreen({ page }, 'web-unsubscribe');
  await submitForm('You’re unsubscribed', 'web-unsubscribed');

  await page.goto(`${config.PUBLIC_URL}/delete-account`);
  await captureScreen({ page }, 'web-delete-account');
  await page.getByLabel('E-mail').fill(email);
  await submitForm('We sent a code', 'web-delete-code');
  await page.getByLabel('Six-digit code').fill('1');
  await submitForm('That code is wrong', 'web-delete-code-wrong');
  await page.getByLabel('Six-digit code').fill((await getLastMail(email)).subject.slice(0, 6));
  await submitForm('Your account is deleted', 'web-deleted');
});
