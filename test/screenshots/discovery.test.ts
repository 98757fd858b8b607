import { blockUserEndpoint } from '@wardroom/contracts/discovery';
import { TEST_LOGINS } from '../../dev/test-logins';
import { test } from '../e2e/support/fixtures';
import { createUser, getStackUrls } from '../e2e/support/stack';
import { createContactToken, sendChatRequest } from '../factories/discovery';
import { captureScreen, captureWithText } from './capture';
import { captureQueryStates } from './query-states';

const LONGEST_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

test('captures Discover', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya, { link: 'wardroom://discover' });
  await captureWithText(phone, 'Pending', 'discovery-discover');
  await phone.getText('Noor Haddad').click();
  await captureWithText(phone, 'Your request is pending.', 'discovery-profile-pending');
  await phone.getButton('Report').click();
  await phone.getButton('Send report').click();
  await captureWithText(phone, 'Choose a reason.', 'discovery-report-invalid');
  await phone.getButton('Cancel').click();

  await phone.app.getByLabel('Search by name').fill('Zebedee');
  await captureWithText(phone, 'No one found', 'discovery-discover-no-matches');
  await phone.getButton('Clear search').click();
  await captureQueryStates(phone, 'discovery-discover', {
    path: '/discover',
    link: 'wardroom://discover',
  });
});

test('captures Discover without anyone', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await phone.page.route('**/discover?*', route =>
    route.fulfill({ json: { profiles: [], nextCursor: null } }),
  );
  await phone.getButton('Discover people').click();
  await captureWithText(phone, 'No one to discover yet', 'discovery-discover-empty');
});

test('captures Send request', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.hana, { link: 'wardroom://discover' });
  await phone.getText('Amara Diallo').click();
  await captureScreen(phone, 'discovery-profile');
  await phone.getButton('Send request').click();
  await captureScreen(phone, 'discovery-send-request');
  await phone.sheet
    .getByLabel('Note (optional)')
    .fill('I really loved your short film. '.repeat(7));
  await captureScreen(phone, 'discovery-send-request-too-long');
  await phone.sheet.getByLabel('Note (optional)').fill('I really loved your short film.');
  await phone.setAirplaneMode(true);
  await phone.getButton('Send request').click();
  await captureWithText(phone, /^Can’t reach/, 'discovery-send-request-offline');
});

test('captures Requests', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya, { link: 'wardroom://requests' });
  await captureWithText(phone, 'Léa Fontaine', 'discovery-requests');
  await phone.openTab('Outgoing');
  await captureScreen(phone, 'discovery-requests-outgoing');
  await captureQueryStates(phone, 'discovery-requests', {
    path: '/requests',
    link: 'wardroom://requests',
  });
});

test('captures Requests without any', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.hana, { link: 'wardroom://requests' });
  await captureWithText(phone, 'No requests', 'discovery-requests-empty');
  await phone.openTab('Outgoing');
  await captureWithText(phone, 'No requests waiting', 'discovery-requests-outgoing-empty');
});

test('captures a request with the longest name', async ({ openPhone }) => {
  const recipient = await createUser({ displayName: 'Yusuf Arslan', discoverable: true });
  const note = 'My portfolio: https://example.com/portfolio/featherstonehaugh/showreel-2027';
  await sendChatRequest(await createUser({ displayName: LONGEST_NAME }), recipient, note);
  const phone = await openPhone(recipient, { link: 'wardroom://requests' });
  await captureWithText(phone, LONGEST_NAME, 'discovery-requests-long-name');
  await phone.getButton(/^More options/).click();
  await captureScreen(phone, 'discovery-person-long-name');
  await phone.getButton('Block').click();
  await captureScreen(phone, 'discovery-block-long-name');
  await phone.getButton('Cancel').click();
  await phone.getButton('Decline').click();
  await captureWithText(phone, 'Undo', 'discovery-requests-declined');
});

test('captures Block and Report', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya, { link: 'wardroom://requests' });
  await phone.getButton('More options for Sam Okafor').click();
  await captureScreen(phone, 'discovery-person');
  await phone.getButton('Block').click();
  await captureScreen(phone, 'discovery-block');
  await phone.getButton('Cancel').click();
  await phone.getButton('More options for Sam Okafor').click();
  await phone.getButton('Report').click();
  await phone.getText('Spam or scam').click();
  await captureScreen(phone, 'discovery-report');
});

test('captures Blocked people', async ({ openPhone }) => {
  const user = await createUser();
  const phone = await openPhone(user);
  async function openBlockedPeople() {
    await phone.openTab('Settings');
    await phone.getButton('Blocked people').click();
  }
  await openBlockedPeople();
  await captureWithText(phone, 'No one is blocked', 'discovery-blocked-empty');
  for (const displayName of [LONGEST_NAME, 'Victor Hale']) {
    const { id: userId } = await createUser({ displayName });
    await user.request(blockUserEndpoint, { params: { userId } });
  }
  await captureWithText(phone, 'Victor Hale', 'discovery-blocked');
  await captureQueryStates(phone, 'discovery-blocked', {
    path: '/blocks',
    openScreen: openBlockedPeople,
  });
});

test('captures the bio and My contact link', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  async function openContactLink() {
    await phone.openTab('Settings');
    await phone.getButton('My contact link').click();
  }
  await phone.openTab('Settings');
  await phone.getButton(/^Bio/).click();
  await phone.sheet.getByRole('textbox').fill('Producer at Northlight Studio');
  await captureScreen(phone, 'discovery-bio');
  await phone.getButton('Cancel').click();
  await openContactLink();
  await captureWithText(phone, 'Reset link', 'discovery-my-link');
  await phone.getButton('Reset link').click();
  await captureScreen(phone, 'discovery-my-link-reset');
  await phone.getButton('Cancel').click();
  await captureQueryStates(phone, 'discovery-my-link', {
    path: '/contact-link',
    openScreen: openContactLink,
  });
});

test('captures an opened contact link', async ({ openPhone }) => {
  const token = await createContactToken(await createUser(TEST_LOGINS.priya));
  const user = await createUser();
  const phone = await openPhone(user, { link: `wardroom://contact/${token}` });
  await captureWithText(phone, 'Send request', 'discovery-link');
  await phone.page.goto(`${getStackUrls().serverUrl}/contact/${token}`);
  await captureScreen(phone, 'discovery-link-page');
  const otherPhone = await openPhone(user, { link: 'wardroom://contact/unknown' });
  await captureWithText(otherPhone, 'Link no longer valid', 'discovery-link-invalid');
});

test('captures the user’s own contact link, opened', async ({ openPhone }) => {
  const user = await createUser({ displayName: 'Robin Ashby' });
  const token = await createContactToken(user);
  const phone = await openPhone(user, { link: `wardroom://contact/${token}` });
  await captureWithText(phone, /^This is your own link/, 'discovery-link-own');
});
