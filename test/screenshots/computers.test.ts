import {
  listComputersEndpoint,
  removeProviderLinkEndpoint,
  runComputerActionEndpoint,
} from '@wardroom/contracts/computers';
import { TEST_LOGINS } from '../../dev/test-logins';
import {
  confirmAction,
  createLinkedTeam,
  createProviderToken,
  getComputerCard,
  openComputer,
  scrubChart,
  submitLinkForm,
} from '../e2e/support/computers';
import { test } from '../e2e/support/fixtures';
import { createUser, getStackUrls } from '../e2e/support/stack';
import { createTeam } from '../e2e/support/teams';
import { captureScreen, captureWithText } from './capture';

const LIST_URL = '**/teams/*/computers';
const LONG_TEAM_NAME = 'Northlight Animation and Visual Effects';

test('captures the list', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await phone.openTab('Computers');
  await captureWithText(phone, 'render-01', 'computers-list');

  await getComputerCard(phone, 'build-linux').click({ delay: 800 });
  await captureWithText(phone, 'View details', 'computers-list-menu');
  await phone.page.mouse.click(10, 60);

  await phone.getButton(/^Switch team/).click();
  await captureWithText(phone, 'Switch team', 'computers-list-switch-team');
  await phone.page.mouse.click(10, 60);

  await phone.getButton('Search computers').click();
  await phone.app.getByPlaceholder('Search computers').fill('mail');
  await captureWithText(phone, 'No matches', 'computers-list-no-matches');
  await phone.getButton('Cancel').click();

  await phone.setAirplaneMode(true);
  await captureWithText(phone, 'You’re offline', 'computers-list-offline');
  await getComputerCard(phone, 'build-linux').click();
  await captureWithText(phone, 'CPU, last hour', 'computers-detail-offline');
});

test('captures the detail', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await openComputer(phone, 'render-01');
  await scrubChart(phone);
  await captureWithText(phone, /% at /, 'computers-detail');
  await phone.page.mouse.up();
  await captureScreen(phone, 'computers-detail-activity', { scrollTarget: phone.getText(/of 64/) });

  await phone.getButton('Stop').click();
  await captureWithText(phone, 'Stop render-01?', 'computers-detail-confirmation');
  await phone.getButton('Cancel').click();
  await phone.getButton('Back').click();

  await openComputer(phone, 'qa-windows');
  await captureWithText(phone, 'Check again', 'computers-detail-timed-out');
});

test('captures a transition', async ({ openPhone }) => {
  const { team, owner } = await createLinkedTeam();
  const phone = await openPhone(owner);
  await openComputer(phone, 'qa-windows');
  await confirmAction(phone, 'Start');
  await captureWithText(phone, 'Waiting for your provider.', 'computers-detail-starting');
  await phone.getButton('Back').click();
  await captureWithText(phone, /^You started it/, 'computers-list-starting');

  await openComputer(phone, 'design-priya');
  await captureWithText(phone, /^Peak/, 'computers-detail-stopped');
  await owner.request(removeProviderLinkEndpoint, { params: { teamId: team.id } });
  await captureWithText(phone, 'Computer not found', 'computers-detail-removed');
});

test('captures actions that cannot complete', async ({ openPhone }) => {
  const token = createProviderToken();
  const { team, owner, admin } = await createLinkedTeam({ token });
  const phone = await openPhone(owner);
  await openComputer(phone, 'review-server');
  await phone.getButton('Stop').click();
  const { computers } = await admin.request(listComputersEndpoint, { params: { teamId: team.id } });
  const computerId = computers.find(({ name }) => name === 'review-server').id;
  await admin.request(runComputerActionEndpoint, { params: { computerId, action: 'stop' } });
  await captureWithText(
    phone,
    /^Its state has just changed/,
    'computers-detail-confirmation-disabled',
  );
  await phone.getButton('Cancel').click();
  await phone.getButton('Back').click();

  await openComputer(phone, 'build-linux');
  // The provider refuses Stop during a restart that began outside Wardroom.
  await phone.page.route('**/stop', async route => {
    await fetch(`${getStackUrls().providerUrl}/wardroom/v1/computers/build-linux/restart`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}` },
    });
    await route.continue();
  });
  await confirmAction(phone, 'Stop');
  await captureWithText(phone, 'You tried to stop it', 'computers-detail-refused');
  await phone.getButton('Back').click();
  await captureWithText(phone, 'Another operation is in progress.', 'computers-list-refused');
});

test('captures a failing provider, seen by a member', async ({ openPhone }) => {
  const { member, setOutage } = await createLinkedTeam({ name: LONG_TEAM_NAME });
  const phone = await openPhone(member);
  await phone.openTab('Computers');
  await captureWithText(phone, 'render-01', 'computers-list-member');
  await setOutage(true);
  await captureWithText(phone, 'Can’t reach your provider', 'computers-list-failing');
  await openComputer(phone, 'build-linux');
  await captureWithText(phone, 'Activity', 'computers-detail-failing');
});

test('captures long names', async ({ openPhone }) => {
  const name = 'northlight-render-farm-gpu-worker-eu-017';
  const { owner } = await createLinkedTeam({ name: LONG_TEAM_NAME });
  const phone = await openPhone(owner);
  await phone.page.route(/\/computers(\/[\w-]+)?$/, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace('build-linux', name) });
  });
  await phone.openTab('Computers');
  await captureWithText(phone, name, 'computers-long-list');

  await openComputer(phone, name);
  await captureWithText(phone, /^Peak/, 'computers-long-detail');
  await phone.getButton('Restart').click();
  await captureWithText(phone, `Restart ${name}?`, 'computers-long-confirmation');
});

test('captures the link form', async ({ openPhone }) => {
  const owner = await createUser();
  const phone = await openPhone(owner);
  await phone.openTab('Computers');
  await captureWithText(phone, 'Computers belong to a team', 'computers-list-no-team');
  await createTeam({ owner, name: 'Northlight Studio' });
  await captureWithText(phone, 'No provider linked', 'computers-list-no-link');

  await phone.getButton('Link provider account').click();
  await submitLinkForm(phone, 'expired-token');
  await captureWithText(phone, /didn’t accept this token/, 'computers-link-error');

  const fingerprint = Array(4).fill('3F:A2:9C:07:E4:5B:D1:88').join(':');
  const error = { code: 'provider_certificate_untrusted', message: '', details: { fingerprint } };
  await phone.page.route(
    '**/provider-link',
    route => route.fulfill({ status: 424, json: { error } }),
    { times: 1 },
  );
  await submitLinkForm(phone, createProviderToken('dev-empty'));
  await captureWithText(phone, 'Trust this certificate?', 'computers-link-certificate');
  await phone.getButton('Trust certificate').click();
  await captureWithText(phone, 'No computers yet', 'computers-list-empty');

  await phone.getButton('Provider account').click();
  await captureWithText(phone, 'Remove link', 'computers-link-replace');
  await phone.getButton('Remove link').click();
  await captureWithText(phone, /^Remove the link/, 'computers-link-remove');
});

test('captures the list before it has data', async ({ openPhone }) => {
  const member = await createUser();
  await createTeam({ owner: await createUser(), members: [member], name: 'Northlight Studio' });
  const phone = await openPhone(member);
  const pendingRoutes = [];
  await phone.page.route(LIST_URL, route => pendingRoutes.push(route));
  await phone.openTab('Computers');
  await captureWithText(phone, 'Northlight Studio', 'computers-list-loading');

  await phone.page.route(LIST_URL, route => route.abort());
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await captureWithText(phone, 'That didn’t load', 'computers-list-error');

  await phone.page.unroute(LIST_URL);
  await phone.getButton('Retry').click();
  await captureWithText(phone, 'No provider linked', 'computers-list-no-link-member');
});
