import { randomUUID } from 'node:crypto';
import { removeScheduleEndpoint, saveScheduleEndpoint } from '@wardroom/contracts/computers';
import { DateTime } from 'luxon';
import { TEST_LOGINS } from '../../dev/test-logins';
import {
  confirmAction,
  createLinkedTeam,
  getComputerCard,
  openComputer,
  openTeamConversation,
} from '../e2e/support/computers';
import { test } from '../e2e/support/fixtures';
import { captureScreen, captureWithText } from './capture';

/** For a state that follows a provider's timeout or the next listings. */
const PROVIDER_WAIT = { timeout: 45_000 };

test('captures the schedule', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await openComputer(phone, 'render-01');
  await phone.getButton(/Weekdays/).click();
  await captureWithText(phone, /hours a week$/, 'schedule');

  await phone.getButton(/^Time zone/).click();
  await phone.sheet.getByRole('textbox').fill('new');
  await captureWithText(phone, 'New York', 'schedule-time-zone');
  await phone.getText('New York').click();
  await phone.app.getByRole('switch', { name: 'Start automatically' }).click();
  await captureWithText(phone, 'It stays off until someone starts it', 'schedule-stop-only');
  await phone.app.getByRole('switch', { name: 'Stop automatically' }).click();
  await captureWithText(phone, 'Remove schedule', 'schedule-removal');

  const memberPhone = await openPhone(TEST_LOGINS.hana, { locale: 'en-US' });
  await openComputer(memberPhone, 'render-02');
  await memberPhone.getButton(/Every Monday/).click();
  await captureWithText(memberPhone, /hours a week$/, 'schedule-member');
});

test('captures a schedule that is removed while a member views it', async ({ openPhone }) => {
  const { admin, member, getComputerId } = await createLinkedTeam();
  const params = { computerId: await getComputerId('render-01') };
  const body = { stopTime: '19:00', weekdays: [1, 2, 3, 4, 5], timeZone: 'UTC' };
  await admin.request(saveScheduleEndpoint, { params, body });
  const phone = await openPhone(member);
  await openComputer(phone, 'render-01');
  await phone.getButton(/Weekdays/).click();

  await admin.request(removeScheduleEndpoint, { params });

  await captureWithText(phone, 'No schedule', 'schedule-missing');
});

test('captures the team conversation', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.tomas);
  await openTeamConversation(phone);
  await captureWithText(phone, /^Running again since/, 'team-conversation-cards');
});

test('captures a start request and a scheduled stop', async ({ openPhone }) => {
  const { admin, member, getComputerId } = await createLinkedTeam();
  const phone = await openPhone(member);
  await openComputer(phone, 'render-02');
  await captureWithText(phone, 'Ask to start', 'computers-detail-stopped-member');
  await phone.getButton('Ask to start').click();
  await phone.sheet.getByLabel('Note (optional)').fill('Water simulation');
  await captureScreen(phone, 'start-request-form');
  await phone.getButton('Send request').click();
  await phone.getButton('Back').click();

  // With the extra seconds, both warnings are on time and so name the same stop.
  const stopTime = DateTime.utc().plus({ minutes: 15, seconds: 15 }).toFormat('HH:mm');
  for (const name of ['render-01', 'build-linux']) {
    await admin.request(saveScheduleEndpoint, {
      params: { computerId: await getComputerId(name) },
      body: { stopTime, weekdays: [1, 2, 3, 4, 5, 6, 7], timeZone: 'UTC' },
    });
  }
  const warning = phone.getText(/^Scheduled to stop/).first();
  await warning.waitFor(PROVIDER_WAIT);
  await captureScreen(phone, 'computers-list-stop-warning', {
    scrollTarget: getComputerCard(phone, 'render-01'),
  });
  await openComputer(phone, 'render-01');
  await captureWithText(phone, 'Keep running', 'computers-detail-stop-warning');
  await phone.getButton('Back').click();
  await openTeamConversation(phone);
  await captureWithText(phone, 'Keep running', 'team-conversation-stop-warning');
  await phone.getButton('Keep running').click();
  await captureWithText(phone, 'Which one do you need?', 'team-conversation-keep-running');
  await phone.sheet.getByRole('button', { name: 'render-01' }).click();
  await captureWithText(phone, 'Reserve render-01', 'reservation-form');
  await phone.getButton('Reserve it').click();

  const adminPhone = await openPhone(admin);
  await openComputer(adminPhone, 'render-02');
  await adminPhone.getButton('Start').click();
  await captureWithText(adminPhone, /gets it for/, 'start-request-confirmation');
  await adminPhone.getButton('Cancel').click();
  await adminPhone.getButton('Decline').click();
  await captureWithText(adminPhone, 'Decline request', 'start-request-decline');

  await phone.getButton('Withdraw').click();
  await phone.getButton('Withdraw request').click();
  await captureWithText(phone, 'Withdrawn', 'team-conversation-reserved');
});

test('captures an alert', async ({ openPhone }) => {
  const { admin, changeComputer } = await createLinkedTeam();
  const phone = await openPhone(admin);
  await phone.openTab('Computers');
  await changeComputer('render-03', { action: 'force_stop' });
  await phone.getButton('Acknowledge').waitFor(PROVIDER_WAIT);
  await captureScreen(phone, 'computers-list-alert');

  await Promise.all(
    ['review-server', 'vpn-gateway'].map(name => changeComputer(name, { action: 'force_stop' })),
  );
  await getComputerCard(phone, 'render-03').click();
  await captureWithText(phone, 'Stopped outside Wardroom', 'computers-detail-alert');
  await phone.getButton('Acknowledge').click();
  await phone.getButton('Back').click();
  await openTeamConversation(phone);
  await phone.getButton('Acknowledge').first().waitFor(PROVIDER_WAIT);
  await captureScreen(phone, 'team-conversation-alerts');
});

// A real alert for a link takes two minutes.
test('captures the alert of a failing link', async ({ openPhone }) => {
  const { team, link, owner, setOutage } = await createLinkedTeam();
  const alert = {
    id: randomUUID(),
    kind: 'link_failing',
    teamId: team.id,
    teamName: team.name,
    linkId: link.id,
    linkName: link.name,
    node: null,
    computers: [],
    raisedAt: link.lastSuccessAt,
    acknowledgedAt: null,
    acknowledgedBy: null,
    resolvedAt: null,
  };
  const phone = await openPhone(owner);
  await phone.page.route('**/alerts', route => route.fulfill({ json: { alerts: [alert] } }));
  await phone.openTab('Computers');
  await setOutage(true);
  await captureWithText(phone, 'Lost contact with Studio', 'computers-list-link-alert');
});

test('captures Force stop', async ({ openPhone }) => {
  const { admin, changeComputer } = await createLinkedTeam({ kind: 'proxmox' });
  await changeComputer('review-server', { ignoresShutdown: true });
  const phone = await openPhone(admin);
  await openComputer(phone, 'review-server');
  await confirmAction(phone, 'Stop');
  await phone.getButton('Force stop').waitFor(PROVIDER_WAIT);
  await captureScreen(phone, 'computers-detail-stop-failed');

  await phone.getButton('Force stop').click();
  await captureWithText(phone, 'Force stop computer', 'computers-detail-force-stop');
  await phone.getButton('Cancel').click();
  await phone.getButton('Back').click();
  await captureScreen(phone, 'computers-list-stop-failed', {
    scrollTarget: getComputerCard(phone, 'review-server'),
  });
});

test('captures a cloud without memory metrics or observable restarts', async ({ openPhone }) => {
  const { admin } = await createLinkedTeam({ kind: 'hetzner' });
  const phone = await openPhone(admin);
  await openComputer(phone, 'build-linux');
  await confirmAction(phone, 'Restart');
  await phone
    .getText(/report when it’s done/)
    .first()
    .waitFor(PROVIDER_WAIT);
  await captureScreen(phone, 'computers-detail-restart-requested');

  await phone.getButton('Stop').click();
  await captureWithText(phone, /saves no money/, 'computers-detail-confirmation-billed');
});
