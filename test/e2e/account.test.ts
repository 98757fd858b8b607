import { listAuthSessionsEndpoint } from '@wardroom/contracts/auth';
import { createEmailAddress } from '../factories/auth';
import { createDirectChat, postMessages, setForeground } from './support/chat';
import { expect, test } from './support/fixtures';
import { dumpSavedDatabase } from './support/phone-storage';
import { createSavedReceipt } from './support/receipts';
import { completeProfileSetup, requestCode, signInWithCode } from './support/sign-in';
import { createUser } from './support/stack';

/** Opens the phone of a user with a chat and a receipt, and waits until both are stored on it. */
async function openUsedPhone(openPhone) {
  const { user, peer, conversationId } = await createDirectChat();
  await postMessages(user, conversationId, ['What is the door code?']);
  await postMessages(peer, conversationId, ['It is 4711']);
  await createSavedReceipt(user, { merchant: 'Harbour Bistro' });
  const phone = await openPhone(user);
  await phone.getText('It is 4711').waitFor();
  await phone.openTab('Receipts');
  await phone.getText('Harbour Bistro').waitFor();
  return { user, phone };
}

async function expectNoChatsOrReceipts(phone) {
  await expect(phone.getText('No conversations yet')).toBeVisible();
  await phone.openTab('Receipts');
  await expect(phone.getText('Scan your first receipt')).toBeVisible();
}

test(
  'leads a new e-mail through Profile setup to empty Chats',
  { tag: '@acceptance-01' },
  async ({ openPhone }) => {
    const phone = await openPhone();

    await signInWithCode(phone, createEmailAddress());
    await completeProfileSetup(phone, 'Ada Novak');

    await expect(phone.getText('No conversations yet')).toBeVisible();
  },
);

test(
  "gives a deleted account's e-mail a fresh profile",
  { tag: '@acceptance-12' },
  async ({ openPhone }) => {
    const { user, phone } = await openUsedPhone(openPhone);

    await phone.openTab('Settings');
    await phone.getButton('Delete account').click();
    await phone.getButton('Delete my account').click();
    await phone.confirmAction('Delete account');
    await phone.getText('Your account is deleted').waitFor();
    await phone.getButton('Done').click();
    await signInWithCode(phone, user.email);
    const initialName = await phone.app.getByLabel('Display name').inputValue();
    await completeProfileSetup(phone, 'Robin Again');

    expect(initialName).toBe('');
    await expectNoChatsOrReceipts(phone);
  },
);

test('shows the next user no chats or receipts of the previous one', async ({ openPhone }) => {
  const { phone } = await openUsedPhone(openPhone);
  const nextUser = await createUser();

  await phone.openTab('Settings');
  await phone.getButton('Sign out').click();
  await phone.confirmAction('Sign out');
  await signInWithCode(phone, nextUser.email);

  await expectNoChatsOrReceipts(phone);
});

test('revokes the auth session of an offline sign-out after a restart', async ({ openPhone }) => {
  const user = await createUser();
  const countDevices = async () => (await user.request(listAuthSessionsEndpoint)).length;
  const phone = await openPhone(user);
  await phone.openTab('Settings');
  await phone.setAirplaneMode(true);
  await phone.getButton('Sign out').click();
  await phone.confirmAction('Sign out');
  await phone.getText('Welcome to Wardroom').waitFor();
  await expect.poll(() => dumpSavedDatabase(phone)).toMatch(/unrevokedTokenHashes\W+\w{64}/);
  await phone.page.reload();

  await phone.setAirplaneMode(false);

  await expect.poll(countDevices).toBe(1);
});

test('signs a device out from another one', async ({ openPhone }) => {
  const login = { email: createEmailAddress() };
  const lostPhone = await openPhone(login);
  await completeProfileSetup(lostPhone, 'Ada Novak');
  const phone = await openPhone(login);

  await phone.openTab('Settings');
  await phone.getButton('Signed-in devices').click();
  await phone.getButton(/^Sign out ./).click();
  await phone.confirmAction('Sign out');

  await expect(lostPhone.getText(/^You’ve been signed out/)).toBeVisible();
});

test('signs in once with a code after a lost response and a restart', async ({ openPhone }) => {
  const user = await createUser();
  const phone = await openPhone();
  const code = await requestCode(phone, user.email);
  const loseResponse = route => route.fetch().then(() => route.abort());
  await phone.page.route('**/auth/verify', loseResponse, { times: 1 });
  await phone.app.getByLabel('Six-digit code').fill(code);
  await phone.getButton('Retry').waitFor();
  await expect.poll(() => dumpSavedDatabase(phone)).toContain('idempotencyKey');
  await phone.page.reload();

  await phone.getButton('Enter code').click();
  await phone.app.getByLabel('Six-digit code').fill(code);

  await expect(phone.getText('No conversations yet')).toBeVisible();
  expect(await user.request(listAuthSessionsEndpoint)).toHaveLength(2);
});

test('keeps a typed name after a restart', async ({ openPhone }) => {
  const phone = await openPhone({ email: createEmailAddress() });
  await phone.app.getByLabel('Display name').fill('Ada Novak');
  await expect.poll(() => dumpSavedDatabase(phone)).toContain('Ada Novak');

  await phone.page.reload();

  await expect(phone.app.getByLabel('Display name')).toHaveValue('Ada Novak');
});

test('confirms a deletion whose response never arrives', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await phone.openTab('Settings');
  await phone.getButton('Delete account').click();
  await phone.getButton('Delete my account').click();
  await phone.page.route('**/server/account', route => route.fetch());

  await phone.confirmAction('Delete account');

  await expect(phone.getText('Your account is deleted')).toBeVisible();
});

test('notifies about a message through a background fetch', async ({ openPhone }) => {
  const { user, peer, conversationId } = await createDirectChat();
  await postMessages(user, conversationId, ['Is it done?']);
  const phone = await openPhone(user);
  await phone.getText('Kai Moreno').waitFor();
  await setForeground(phone, false);

  await postMessages(peer, conversationId, ['The render is done']);

  await expect(phone.panel.getByRole('button', { name: 'Kai Moreno New message' })).toBeVisible();
});
