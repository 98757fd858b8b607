import { sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import {
  createBookClub,
  createUserWithContacts,
  getNameField,
  toggleContact,
} from './support/groups';
import { dumpSavedDatabase } from './support/phone-storage';
import { getStackUrls } from './support/stack';

test('delivers the first message of a new group to a member', async ({ openPhone }) => {
  const { user, kai } = await createUserWithContacts();
  const phone = await openPhone(user);
  const memberPhone = await openPhone(kai);

  await phone.getButton('New group').click();
  await getNameField(phone).fill('Book club');
  await toggleContact(phone, 'Kai Moreno');
  await toggleContact(phone, 'Zoë Laurent');
  await phone.getButton('Create group').click();
  await sendMessage(phone, 'Welcome');

  await expect(phone.getText('3 members')).toBeVisible();
  await expect(memberPhone.getButton(/^Book club, 1 unread, Robin Ashby: Welcome/)).toBeVisible();
});

test('closes an open group for a member who is removed', async ({ openPhone }) => {
  const { user, kai, link } = await createBookClub();
  const phone = await openPhone(user, { link });
  const memberPhone = await openPhone(kai, { link });
  await memberPhone.getText('2 members').waitFor();

  await phone.getButton('Group info').click();
  await phone.getButton(/^Kai Moreno/).click();
  await phone.getButton('Remove from group').click();
  await phone.confirmAction('Remove from group');

  await expect(memberPhone.getText('This chat isn’t available')).toBeVisible();
});

test('leaves out a member who is deselected after a lost response', async ({ openPhone }) => {
  const { user } = await createUserWithContacts();
  const phone = await openPhone(user);
  await phone.page.route('**/groups', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.getButton('New group').click();
  await getNameField(phone).fill('Book club');
  await toggleContact(phone, 'Kai Moreno');
  await toggleContact(phone, 'Zoë Laurent');
  await phone.getButton('Create group').click();
  await phone.getText(/^Can’t reach/).waitFor();

  await toggleContact(phone, 'Zoë Laurent');
  await phone.getButton('Create group').click();

  await expect(phone.getText('2 members')).toBeVisible();
});

test('restores the New group form after the app is killed', async ({ openPhone }) => {
  const phone = await openPhone((await createUserWithContacts()).user);
  await phone.getButton('New group').click();
  await toggleContact(phone, 'Kai Moreno');
  await getNameField(phone).fill('Book club');
  await expect.poll(() => dumpSavedDatabase(phone)).toContain('Book club');

  await phone.page.goto(getStackUrls().previewUrl);
  await phone.getButton('New group').click();

  await expect(getNameField(phone)).toHaveValue('Book club');
  await expect(phone.getText('1 selected')).toBeVisible();
});
