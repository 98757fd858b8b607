import { randomUUID } from 'node:crypto';
import {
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
} from '../e2e/support/computers';
import { expect, test } from '../e2e/support/fixtures';
import { createUser, getStackUrls } from '../e2e/support/stack';
import { createTeam } from '../e2e/support/teams';
import { captureScreen, captureWithText } from './capture';

const LIST_URL = '**/teams/*/computers';
const LONG_TEAM_NAME = 'Northlight Animation and Visual Effects';

test('captures the list', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await phone.openTab('Computers');
  await captureWithText(phone, 'render-01', 'computers-list');

  await captureScreen(phone, 'computers-list-scrolled', {
    scrollTarget: getComputerCard(phone, 'render-02'),
  });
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
  await captureWithText(phone, 'CPU, last seen', 'computers-detail-offline');
});

test('captures the detail', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await openComputer(phone, 'render-01');
  await scrubChart(phone);
  await captureWithText(phone, /% at /, 'computers-detail');
  await phone.page.mouse.up();
  await phone.app.getByRole('tab', { name: '24 h' }).click();
  await captureWithText(phone, /^Average/, 'computers-detail-day');
  await phone.app.getByRole('tab', { name: '7 d' }).click();
  await captureWithText(phone, /^Average/, 'computers-detail-week');
  await captureScreen(phone, 'computers-detail-rows', { scrollTarget: phone.getText(/^Updated/) });
  await phone.getButton('See all').click();
  await captureWithText(phone, 'Tomás Ortega restarted it', 'computers-activity');
  await phone.getText('Tomás Ortega restarted it').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.getText(/^Activity is kept/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureScreen(phone, 'computers-activity-end');
  await phone.getButton('Back').click();

  await phone.getButton('Stop').click();
  await captureWithText(phone, 'Stop render-01?', 'computers-detail-confirmation');
  await phone.getButton('Cancel').click();
  await phone.getButton('Back').click();

  await openComputer(phone, 'render-02');
  await captureWithText(phone, /^Off since/, 'computers-detail-stopped');
  await phone.getButton('CPU history').click();
  await captureWithText(phone, /^Average/, 'computers-detail-stopped-history');
});

// The real states take five minutes, or a provider that drops its response.
for (const [name, expectedText, computerFields, actionFields] of [
  [
    'timed-out',
    'Check again',
    { state: 'error', errorReason: 'stop_timed_out' },
    { outcome: 'timed_out' },
  ],
  [
    'unconfirmed',
    /didn’t confirm/,
    { state: 'stopping', memPct: 94 },
    { outcome: 'pending', isUnconfirmed: true, finishedAt: null },
  ],
]) {
  test(`captures a Stop that is ${name}`, async ({ openPhone }) => {
    const phone = await openPhone(TEST_LOGINS.maya);
    await phone.page.route(LIST_URL, async route => {
      const json = await (await route.fetch()).json();
      const computer = json.computers.find(candidate => candidate.name === 'build-linux');
      Object.assign(computer, computerFields, { revision: 1e9 });
      Object.assign(computer.lastAction, actionFields, { startedAt: json.serverTime });
      await route.fulfill({ json });
    });
    await openComputer(phone, 'build-linux');
    await captureWithText(phone, expectedText, `computers-detail-${name}`);
  });
}

test('captures a transition', async ({ openPhone }) => {
  const { team, owner, link } = await createLinkedTeam();
  const phone = await openPhone(owner);
  await openComputer(phone, 'qa-windows');
  await confirmAction(phone, 'Start');
  await captureWithText(phone, 'Waiting for your provider.', 'computers-detail-starting');
  await phone.getButton('Back').click();
  await captureWithText(phone, /^You asked to start it/, 'computers-list-starting');

  await openComputer(phone, 'design-priya');
  await owner.request(removeProviderLinkEndpoint, { params: { teamId: team.id, linkId: link.id } });
  await captureWithText(phone, 'Computer not found', 'computers-detail-removed');
});

test('captures actions that cannot complete', async ({ openPhone }) => {
  const { owner, admin, changeComputer, getComputerId } = await createLinkedTeam();
  const phone = await openPhone(owner);
  await openComputer(phone, 'review-server');
  await phone.getButton('Stop').click();
  const computerId = await getComputerId('review-server');
  await admin.request(runComputerActionEndpoint, { params: { computerId, action: 'stop' } });
  await captureWithText(
    phone,
    /^Its state has just changed/,
    'computers-detail-confirmation-disabled',
  );
  await phone.getButton('Cancel').click();
  await phone.getButton('Back').click();

  await openComputer(phone, 'build-linux');
  await changeComputer('build-linux', { isBackingUp: true });
  await confirmAction(phone, 'Stop');
  await captureWithText(phone, 'You tried to stop it', 'computers-detail-refused');
  await phone.getButton('Back').click();
  await captureWithText(phone, /is locked/, 'computers-list-refused');
});

test('captures a failing provider, seen by a member', async ({ openPhone }) => {
  const { member, setOutage } = await createLinkedTeam({ name: LONG_TEAM_NAME });
  const phone = await openPhone(member);
  await phone.openTab('Computers');
  await captureWithText(phone, 'render-01', 'computers-list-member');
  await setOutage(true);
  await captureWithText(phone, /^Can’t reach/, 'computers-list-failing');
  await openComputer(phone, 'build-linux');
  await captureWithText(phone, 'Activity', 'computers-detail-failing');
});

test('captures a view-only computer', async ({ openPhone }) => {
  const { owner } = await createLinkedTeam({
    kind: 'digitalocean',
    token: 'dev-view-only',
  });
  const phone = await openPhone(owner);
  await openComputer(phone, 'render-01');
  await phone.app.getByRole('switch', { name: /^Alerts/ }).click();
  await captureWithText(phone, 'See all', 'computers-detail-view-only');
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
  await captureWithText(phone, /^Average/, 'computers-long-detail');
  await phone.getButton('Restart').click();
  await captureWithText(phone, `Restart ${name}?`, 'computers-long-confirmation');
});

test('captures the empty states', async ({ openPhone }) => {
  const owner = await createUser();
  const phone = await openPhone(owner);
  await phone.openTab('Computers');
  await captureWithText(phone, 'Computers belong to a team', 'computers-list-no-team');
  await createTeam({ owner, name: 'Northlight Studio' });
  await captureWithText(phone, 'No provider linked', 'computers-list-no-link');

  const { admin } = await createLinkedTeam({ token: createProviderToken('dev-empty') });
  const adminPhone = await openPhone(admin);
  await adminPhone.openTab('Computers');
  await captureWithText(adminPhone, 'No computers yet', 'computers-list-empty');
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

test('captures the detail before it has data', async ({ openPhone }) => {
  const computerId = randomUUID();
  const query = new URLSearchParams({ link: `wardroom://computers/${computerId}` });
  const phone = await openPhone(await createUser());
  await phone.openTab('Computers');
  await phone.page.route(`**/computers/${computerId}`, () => {});
  await phone.page.goto(`${getStackUrls().previewUrl}?${query}`);
  await phone.getButton('Back').waitFor();
  await captureScreen(phone, 'computers-detail-loading');
});
