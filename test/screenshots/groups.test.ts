import { TEST_LOGINS } from '../../dev/test-logins';
import { createGroupChat } from '../e2e/support/chat';
import { test } from '../e2e/support/fixtures';
import { createBookClub, getNameField, toggleContact } from '../e2e/support/groups';
import { createUser } from '../e2e/support/stack';
import { createTeam } from '../e2e/support/teams';
import { captureScreen, captureWithText, openSeededPhone } from './capture';

test('captures New chat and New group', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await phone.getButton('New chat').click();
  await captureWithText(phone, 'Contacts', 'groups-new-chat');
  await phone.app.getByPlaceholder('Search contacts').fill('Zed');
  await captureWithText(phone, 'No contacts found', 'groups-new-chat-no-matches');
  await phone.getButton('Clear search').click();

  await phone.getButton('New group').click();
  await phone.getButton('Create group').click();
  await captureWithText(phone, 'Choose at least one person.', 'groups-new-group-invalid');
  await getNameField(phone).fill('Film night');
  for (const name of ['Amara Diallo', 'Hana Kim', 'Jonas Berg']) await toggleContact(phone, name);
  await captureWithText(phone, '3 selected', 'groups-new-group');
  await phone.setAirplaneMode(true);
  await phone.getButton('Create group').click();
  await captureWithText(phone, /^Can’t reach/, 'groups-new-group-offline');
  await phone.getButton('Back').click();
  await captureScreen(phone, 'groups-new-group-discard');
});

test('captures contacts that are loading, failed and empty', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  const pendingRoute = new Promise(resolve => phone.page.route('**/contacts', resolve));
  await phone.getButton('New chat').click();
  const route = await pendingRoute;
  await captureScreen(phone, 'groups-new-chat-loading');

  await route.fulfill({ status: 500, json: { error: { code: 'internal_error', message: '' } } });
  await captureWithText(phone, 'That didn’t load', 'groups-new-chat-error');

  await phone.page.unrouteAll();
  await phone.getButton('Retry').click();
  await captureWithText(phone, 'No contacts yet', 'groups-new-chat-empty');
  await phone.getButton('Back').click();
  await phone.getButton('New group').click();
  await captureWithText(phone, 'No contacts yet', 'groups-new-group-empty');
});

test('captures New chat offline, before contacts have loaded', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await phone.setAirplaneMode(true);
  await phone.getButton('New chat').click();
  await captureWithText(
    phone,
    'This will load as soon as you reconnect.',
    'groups-new-chat-offline',
  );
});

test('captures Group info for an admin', async ({ openPhone }) => {
  const phone = await openSeededPhone(openPhone);
  await phone.getButton(/^Launch crew/).click();
  await phone.getButton('Group info').click();
  await captureWithText(phone, 'Members', 'groups-info');

  await phone.getButton('Rename group').click();
  await captureWithText(phone, 'Group name', 'groups-info-rename');
  await phone.getButton('Cancel').click();

  await phone.getButton(/^Hana Kim/).click();
  await captureWithText(phone, 'Make admin', 'groups-info-member');
  await phone.getButton('Remove from group').click();
  await captureWithText(phone, 'Remove Hana Kim?', 'groups-info-remove');
  await phone.getButton('Cancel').click();
  await phone.getButton(/^Hana Kim/).click();
  await phone.getButton('Make admin').click();
  await captureWithText(phone, 'Make Hana Kim an admin?', 'groups-info-make-admin');
});

test('captures adding members and leaving', async ({ openPhone }) => {
  const { user, link } = await createBookClub();
  const phone = await openPhone(user, { link });
  await phone.getButton('Group info').click();
  await phone.getButton('Add members').click();
  await toggleContact(phone, 'Zoë Laurent');
  await captureWithText(phone, '1 selected', 'groups-add-members');
  await phone.getButton('Add 1 member').click();
  await phone.getButton('Add members').click();
  await phone.getText('1 member added').waitFor({ state: 'hidden' });
  await captureWithText(phone, 'No one left to add', 'groups-add-members-empty');
  await phone.getButton('Back').click();

  await phone.getButton('Leave group').click();
  await captureWithText(phone, 'Leave Book club?', 'groups-info-leave');
  await phone.setAirplaneMode(true);
  await phone.confirmAction('Leave group');
  await captureWithText(phone, /^Can’t reach/, 'groups-info-leave-offline');
});

test('captures Group info for a member, and the longest names', async ({ openPhone }) => {
  const admin = await createUser({ displayName: 'Maximiliana Featherstonehaugh-Villanueva' });
  const member = await createUser({ displayName: 'Kai Moreno' });
  await createTeam({ owner: admin, members: [member] });
  const name = 'Parents of the Riverside Primary School Year Six Drama Group';
  const phone = await openPhone(member, {
    link: (await createGroupChat(admin, [member], name)).link,
  });
  await phone.getButton('Group info').click();
  await captureWithText(phone, 'Members', 'groups-info-read-only');

  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.getButton('New group').click();
  await toggleContact(phone, admin.displayName);
  const scrollTarget = phone.getText('1 selected');
  await captureScreen(phone, 'groups-new-group-long-name', { scrollTarget });
});
