import { blockUserEndpoint } from '@wardroom/contracts/discovery';
import { TEST_LOGINS } from '../../dev/test-logins';
import { test } from '../e2e/support/fixtures';
import { createUser } from '../e2e/support/stack';
import { captureScreen } from './capture';
import { captureQueryStates } from './query-states';

test('captures Discover', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya, { link: 'wardroom://discover' });
  await phone.getText('Pending').waitFor();
  await captureScreen(phone, 'discovery-discover');
  await phone.app.getByLabel('Search by name').fill('Zebedee');
  await phone.getText('No one found').waitFor();
  await captureScreen(phone, 'discovery-discover-no-matches');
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
  await phone.getText('No one to discover yet').waitFor();
  await captureScreen(phone, 'discovery-discover-empty');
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
});

test('captures Requests', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya, { link: 'wardroom://requests' });
  await phone.getText('Léa Fontaine').waitFor();
  await captureScreen(phone, 'discovery-requests');
  await phone.openTab('Outgoing');
  await captureScreen(phone, 'discovery-requests-outgoing');
  await captureQueryStates(phone, 'discovery-requests', {
    path: '/requests',
    link: 'wardroom://requests',
  });
});

test('captures Requests without any', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.hana, { link: 'wardroom://requests' });
  await phone.getText('No requests').waitFor();
  await captureScreen(phone, 'discovery-requests-empty');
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
  await phone.getText('No one is blocked').waitFor();
  await captureScreen(phone, 'discovery-blocked-empty');
  for (const displayName of ['Maximiliana Featherstonehaugh-Cholmondel', 'Victor Hale']) {
    const { id: userId } = await createUser({ displayName });
    await user.request(blockUserEndpoint, { params: { userId } });
  }
  await phone.getText('Victor Hale').waitFor();
  await captureScreen(phone, 'discovery-blocked');
  await captureQueryStates(phone, 'discovery-blocked', {
    path: '/blocks',
    openScreen: openBlockedPeople,
  });
});
