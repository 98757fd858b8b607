import { randomUUID } from 'node:crypto';
import { createContactToken, sendChatRequest } from '../factories/discovery';
import { expect, test } from './support/fixtures';
import { createUser } from './support/stack';

/** Discover spans every test's users, so each name is unique. */
function createNamedUser(firstName, fields) {
  return createUser({ displayName: `${firstName} ${randomUUID().slice(0, 8)}`, ...fields });
}

test('finds only discoverable people', { tag: '@acceptance-02' }, async ({ openPhone }) => {
  const discoverableUser = await createNamedUser('Ada', { discoverable: true });
  const hiddenUser = await createNamedUser('Ben', { discoverable: false });
  const phone = await openPhone(await createUser());
  await phone.getButton('Discover people').click();
  const searchField = phone.app.getByLabel('Search by name');

  await searchField.fill(hiddenUser.displayName);
  await expect(phone.getText('No one found')).toBeVisible();

  await searchField.fill(discoverableUser.displayName);
  await expect(phone.getText(discoverableUser.displayName)).toBeVisible();
});

test(
  'shows both people a conversation once a request is accepted',
  { tag: '@acceptance-03' },
  async ({ openPhone }) => {
    const sender = await createNamedUser('Ada');
    const recipient = await createNamedUser('Cleo', { discoverable: true });
    const senderPhone = await openPhone(sender, { link: 'wardroom://discover' });
    const recipientPhone = await openPhone(recipient);

    await senderPhone.app.getByLabel('Search by name').fill(recipient.displayName);
    await senderPhone.getButton(`Send request to ${recipient.displayName}`).click();
    await senderPhone.sheet.getByLabel('Note (optional)').fill('We met on Tuesday');
    await senderPhone.getButton('Send request').click();
    await senderPhone.getButton('Back').click();

    await recipientPhone.app.getByRole('button', { name: /Requests/ }).click();
    await recipientPhone.getText('We met on Tuesday').waitFor();
    await recipientPhone.getButton('Accept').click();
    await recipientPhone.app.getByRole('textbox', { name: 'Message' }).waitFor();
    await recipientPhone.getButton('Back').click();
    await recipientPhone.getButton('Back').click();

    await expect(senderPhone.getText(recipient.displayName)).toBeVisible();
    await expect(recipientPhone.getText(sender.displayName)).toBeVisible();
  },
);

test('lists a user blocked from a request under Blocked people', async ({ openPhone }) => {
  const sender = await createNamedUser('Ada');
  const recipient = await createNamedUser('Cleo', { discoverable: true });
  await sendChatRequest(sender, recipient);
  const phone = await openPhone(recipient, { link: 'wardroom://requests' });

  await phone.getButton(`More options for ${sender.displayName}`).click();
  await phone.getButton('Block').click();
  await phone.getText(`Block ${sender.displayName}?`).waitFor();
  await phone.getButton('Block').click();
  await phone.getButton('Back').click();
  await phone.openTab('Settings');
  await phone.getButton('Blocked people').click();

  await expect(phone.getButton(`Unblock ${sender.displayName}`)).toBeVisible();
});

test('sends a request to a user who is not discoverable through their link', async ({
  openPhone,
}) => {
  const owner = await createUser({ discoverable: false });
  const ownerPhone = await openPhone(owner);
  const link = `wardroom://contact/${await createContactToken(owner)}`;
  const phone = await openPhone(await createUser(), { link });

  await phone.getButton('Send request').click();
  await phone.sheet.getByRole('button', { name: 'Send request' }).click();

  await expect(ownerPhone.app.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
});
