import { removeTeamMemberEndpoint } from '@wardroom/contracts/teams';
import { NORTHLIGHT_TEAM_ID } from '../../dev/seed/teams';
import { TEST_LOGINS } from '../../dev/test-logins';
import { test } from '../e2e/support/fixtures';
import { createUser, getStackUrls } from '../e2e/support/stack';
import { createInviteLink, createTeam } from '../e2e/support/teams';
import { captureScreen, captureWithText } from './capture';
import { captureQueryStates } from './query-states';

const NORTHLIGHT_LINK = `wardroom://teams/${NORTHLIGHT_TEAM_ID}`;
const LONG_USER_NAME = 'Maximiliana Featherstonehaugh-Cholmondel';
const LONG_TEAM_NAME = 'International Association of Stop-Motion Animation Studios';

async function setUpInvite({ inviterName = 'Elena Rossi', teamName = 'Harbour Lab' } = {}) {
  const inviter = await createUser({ displayName: inviterName });
  const recipient = await createUser({ displayName: 'Rui Costa' });
  const team = await createTeam({ owner: inviter, name: teamName });
  return { recipient, link: await createInviteLink({ team, inviter, email: recipient.email }) };
}

test('captures the Teams tab', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await phone.openTab('Teams');
  await phone.getText('Sunday Film Club').waitFor();
  await captureScreen(phone, 'teams-list');
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'teams-list-offline');
});

test('captures the Teams tab before its first response', async ({ openPhone }) => {
  const phone = await openPhone();
  async function openTeams(handleRoute) {
    await phone.page.route('**/teams', handleRoute);
    await phone.page.goto(`${getStackUrls().previewUrl}?login=${TEST_LOGINS.maya.email}`);
    await phone.openTab('Teams');
  }
  await openTeams(() => {});
  await captureScreen(phone, 'teams-list-loading');
  await openTeams(route => route.abort());
  await captureWithText(phone, 'That didn’t load', 'teams-list-error');
});

test('captures creating a team and inviting to it', async ({ openPhone }) => {
  const owner = await createUser({ displayName: 'Elena Rossi' });
  const phone = await openPhone(owner);
  await phone.openTab('Teams');
  await phone.getText('No teams yet').waitFor();
  await captureScreen(phone, 'teams-empty');
  await phone.getButton('Create team').click();
  await phone.app.getByLabel('Team name').fill('Harbour Lab');
  await captureScreen(phone, 'teams-create');
  await phone.getButton('Create team').click();
  await phone.getText('Elena Rossi (you)').waitFor();
  await captureScreen(phone, 'teams-detail-new');
  await phone.getButton('Invite by e-mail').click();
  await phone.getText('Harbour Lab created').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'teams-invite');
  await phone.app
    .getByLabel('E-mail')
    .fill(`Rui Costa <rui@example.com>; ines@example, ${owner.email}`);
  await captureScreen(phone, 'teams-invite-list');
  await phone
    .getButton(/Member$/)
    .first()
    .click();
  await captureWithText(phone, 'Invite as', 'teams-invite-role');
  await phone.getText('Admin').click();
  await phone.getButton('Send 2 invites').click();
  await captureWithText(phone, '1 invite hasn’t been sent.', 'teams-invite-results');
});

test('captures Team detail for its owner', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya, { link: NORTHLIGHT_LINK });
  await phone.getText('Pending invites').waitFor();
  await captureScreen(phone, 'teams-detail');
  await phone.getText('Hana Kim').click();
  await captureScreen(phone, 'teams-member-menu');
  await phone.getButton('Remove from team').click();
  await captureScreen(phone, 'teams-remove');
  await phone.getButton('Cancel').click();
  await phone.getButton('More options').click();
  await captureScreen(phone, 'teams-menu');
  await phone.getButton('Delete team').click();
  await captureScreen(phone, 'teams-delete');
  await phone.getButton('Cancel').click();
  await phone.getButton('More options').click();
  await phone.getButton('Rename team').click();
  await captureWithText(phone, 'Team name', 'teams-rename');
  await phone.getButton('Cancel').click();
  await phone.getButton('More options').click();
  await phone.getButton('Transfer ownership').click();
  await captureScreen(phone, 'teams-choose-owner');
});

test('captures Team detail for a member', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.hana, { link: NORTHLIGHT_LINK });
  await phone.getText('Pending invites').waitFor();
  await captureScreen(phone, 'teams-detail-member');
  await captureQueryStates(phone, 'teams-detail', {
    path: `/teams/${NORTHLIGHT_TEAM_ID}`,
    link: NORTHLIGHT_LINK,
  });
});

test('captures leaving and rejoining the team chat', async ({ openPhone }) => {
  const owner = await createUser({ displayName: 'Elena Rossi' });
  const member = await createUser({ displayName: 'Rui Costa' });
  const team = await createTeam({ owner, members: [member], name: 'Harbour Lab' });
  const phone = await openPhone(owner, { link: `wardroom://teams/${team.id}` });
  await phone.getText('Team chat').click();
  await captureWithText(phone, 'Team · 2 members', 'teams-chat');
  await phone.getButton('Group info').click();
  await captureWithText(phone, 'View team', 'teams-chat-info');
  await phone.getButton('Leave chat').click();
  await captureWithText(phone, 'Leave the team chat?', 'teams-chat-leave');
  await phone.confirmAction('Leave chat');
  await phone.openTab('Teams');
  await phone.getText('Harbour Lab').click();
  await phone.getText('Team chat').click();
  await captureWithText(phone, 'Join the team chat?', 'teams-chat-join');
  await phone.page.route('**/conversation/join', route =>
    route.fulfill({ status: 409, json: { error: { code: 'group_full', message: '' } } }),
  );
  await phone.confirmAction('Join chat');
  await captureWithText(phone, /^The chat is full/, 'teams-chat-full');
});

test('captures long names, and a team after removal', async ({ openPhone }) => {
  const owner = await createUser({ displayName: LONG_USER_NAME });
  const admin = await createUser({ displayName: 'Rui Costa' });
  const team = await createTeam({ owner, admins: [admin], name: LONG_TEAM_NAME });
  await createInviteLink({
    team,
    inviter: owner,
    email: 'bartholomew.longbottom@production.example.com',
  });
  const phone = await openPhone(admin, { link: `wardroom://teams/${team.id}` });
  await phone.getText('Pending invites').waitFor();
  await captureScreen(phone, 'teams-detail-long-names');
  await captureScreen(phone, 'teams-members-long-names', {
    scrollTarget: phone.getText('Members'),
  });
  await captureScreen(phone, 'teams-pending-invites', {
    scrollTarget: phone.getText('Pending invites'),
  });
  await phone.getButton(/^Revoke the invite/).click();
  await captureScreen(phone, 'teams-revoke');
  await phone.getButton('Cancel').click();
  await phone.getButton('More options').click();
  await phone.getButton('Leave team').click();
  await captureScreen(phone, 'teams-leave');
  await phone.getButton('Cancel').click();
  await owner.request(removeTeamMemberEndpoint, {
    params: { teamId: team.id, memberId: admin.id },
  });
  await phone.getButton('Go to Teams').waitFor();
  await captureScreen(phone, 'teams-detail-removed');
});

test('captures a received invite', async ({ openPhone }) => {
  const { recipient, link } = await setUpInvite();
  await createTeam({ owner: recipient, name: 'Costa Family' });
  const phone = await openPhone(recipient, { link });
  await phone.getText('Join Harbour Lab').waitFor();
  await captureScreen(phone, 'teams-accept');
  await captureQueryStates(phone, 'teams-accept', { path: '/invites/lookup', link });
  await phone.getButton('Back').click();
  await phone.openTab('Teams');
  await captureScreen(phone, 'teams-list-invite');
  await phone.page.goto(link);
  await captureScreen(phone, 'teams-web-page');
  await phone.page.goto(`${link}-unknown`);
  await captureScreen(phone, 'teams-web-page-invalid');
});

test('captures a received invite with long names', async ({ openPhone }) => {
  const { recipient, link } = await setUpInvite({
    inviterName: LONG_USER_NAME,
    teamName: LONG_TEAM_NAME,
  });
  const phone = await openPhone(recipient, { link });
  await captureWithText(phone, 'Join team', 'teams-accept-long-names');
  await phone.getButton('Back').click();
  await phone.openTab('Teams');
  await captureWithText(phone, 'Invites', 'teams-list-long-names');
});

test('captures invites that cannot be accepted', async ({ openPhone }) => {
  const { link } = await setUpInvite();
  const mismatchPhone = await openPhone(TEST_LOGINS.hana, { link });
  await mismatchPhone.getButton('Switch account').waitFor();
  await captureScreen(mismatchPhone, 'teams-accept-mismatch');
  const invalidPhone = await openPhone(TEST_LOGINS.hana, { link: 'wardroom://invites/unknown' });
  await invalidPhone.getText('Invite no longer valid').waitFor();
  await captureScreen(invalidPhone, 'teams-accept-invalid');
});
