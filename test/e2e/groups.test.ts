import { sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import {
  createBookClub,
  createUserWithContacts,
  getNameField,
  toggleContact,
} from './support/groups';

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
  await expect(memberPhone.getButton(/^Book club, 1 unread, Robin: Welcome/)).toBeVisible();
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
