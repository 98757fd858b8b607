import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  acceptInviteEndpoint,
  changeTeamRoleEndpoint,
  createInviteEndpoint,
  createTeamEndpoint,
  declineInviteEndpoint,
  deleteTeamEndpoint,
  getTeamEndpoint,
  leaveTeamEndpoint,
  listReceivedInvitesEndpoint,
  listTeamsEndpoint,
  lookUpInviteEndpoint,
  restoreInviteEndpoint,
  revokeInviteEndpoint,
  transferTeamEndpoint,
  renameTeamEndpoint,
} from '@wardroom/contracts/teams';
import { v4 as generateUuid } from 'uuid';
import { PRIYA, TOMAS } from '../../../../test/app/fake-chat-server';
import { createFakeServer, createServerError } from '../../../../test/app/fake-server';
import { openTab, pressButton } from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/render-app';
import {
  buildTeam,
  openInviteLink,
  RECEIVED_INVITE,
  SENT_INVITE,
  TEAM_ID,
} from '../../../../test/app/teams';
import { formatEmail } from '../i18n/format-email';

const INTERRUPTED_FORM = { name: 'Harbour Lab', lastAttempt: { id: TEAM_ID, name: 'Harbour Lab' } };
const UNCONFIRMED_MESSAGE = /confirm whether that went through/;

const dropResponse = () => Promise.reject(new Error('connection reset'));

async function renderTeamsTab({ teams = [], invites = [] } = {}) {
  const server = createFakeServer();
  server.handleRequest(listTeamsEndpoint, teams);
  server.handleRequest(listReceivedInvitesEndpoint, invites);
  const app = await renderApp({ server });
  await openTab('Teams');
  return app;
}

async function renderTeamDetail(role, teamFields) {
  const app = await renderApp();
  app.server.handleRequest(getTeamEndpoint, { ...buildTeam(role), ...teamFields });
  act(() => app.capabilities.links.emitUrl(`wardroom://teams/${TEAM_ID}`));
  await screen.findByRole('heading', { name: 'Harbour Lab' });
  return app;
}

describe('the Teams tab', () => {
  it('opens a team after creating it', async () => {
    const { server } = await renderTeamsTab();
    const createTeam = server.handleRequest(createTeamEndpoint, buildTeam('owner'));
    server.handleRequest(getTeamEndpoint, buildTeam('owner'));
    await pressButton('Create team');
    fireEvent.changeText(screen.getByLabelText('Team name'), ' Harbour Lab ');

    await pressButton('Create team');

    expect(await screen.findByRole('heading', { name: 'Harbour Lab' })).toBeOnTheScreen();
    expect(createTeam.mock.lastCall[0].body).toMatchObject({ name: 'Harbour Lab' });
  });

  it('repeats the team id when creation is retried', async () => {
    const { server } = await renderTeamsTab();
    const createTeam = server.rejectRequest(createTeamEndpoint, 'internal_error');
    await pressButton('Create team');
    fireEvent.changeText(screen.getByLabelText('Team name'), 'Harbour Lab');
    await pressButton('Create team');
    await screen.findByRole('alert');

    await pressButton('Create team');

    await waitFor(() => expect(createTeam).toHaveBeenCalledTimes(2));
    const [firstId, secondId] = createTeam.mock.calls.map(([request]) => request.body.id);
    expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
  });

  it('repeats the id of a creation that a restart interrupted', async () => {
    const { server, services } = await renderTeamsTab();
    const createTeam = server.rejectRequest(createTeamEndpoint, 'internal_error');
    await services.database.localStorage.set('form:newTeam', INTERRUPTED_FORM);
    await pressButton('Create team');
    await screen.findByDisplayValue('Harbour Lab');

    await pressButton('Create team');

    await screen.findByRole('alert');
    expect(createTeam.mock.lastCall[0].body.id).toBe(TEAM_ID);
  });

  it('does not rename the team of an interrupted creation that it has not listed yet', async () => {
    const { server, services } = await renderTeamsTab();
    const createTeam = server.rejectRequest(createTeamEndpoint, 'internal_error');
    await services.database.localStorage.set('form:newTeam', INTERRUPTED_FORM);
    await pressButton('Create team');
    await screen.findByDisplayValue('Harbour Lab');
    fireEvent.changeText(screen.getByLabelText('Team name'), 'Film Club');

    await pressButton('Create team');

    await screen.findByRole('alert');
    expect(createTeam.mock.lastCall[0].body.id).not.toBe(TEAM_ID);
  });

  it('lists an invite when it arrives', async () => {
    const { server } = await renderTeamsTab();
    await screen.findByText('No teams yet');
    server.handleRequest(listReceivedInvitesEndpoint, [RECEIVED_INVITE]);

    act(() => server.sendEvent({ type: 'invites.updated' }));

    expect(await screen.findByText(/Elena Rossi invited you/)).toBeOnTheScreen();
  });

  it('lists an invite that arrives during the first load', async () => {
    const { server } = await renderTeamsTab({ invites: () => new Promise(() => {}) });
    server.handleRequest(listReceivedInvitesEndpoint, [RECEIVED_INVITE]);

    act(() => server.sendEvent({ type: 'invites.updated' }));

    expect(await screen.findByText(/Elena Rossi invited you/)).toBeOnTheScreen();
  });

  it('restores a declined invite on Undo', async () => {
    const { server } = await renderTeamsTab({ invites: [RECEIVED_INVITE] });
    server.handleRequest(declineInviteEndpoint);
    const restoreInvite = server.handleRequest(restoreInviteEndpoint);
    await pressButton('Decline');

    await pressButton('Undo');

    await waitFor(() => expect(restoreInvite).toHaveBeenCalled());
  });

  it('declines an invite', async () => {
    const { server } = await renderTeamsTab({ invites: [RECEIVED_INVITE] });
    const declineInvite = server.handleRequest(declineInviteEndpoint);

    await pressButton('Decline');

    await screen.findByText('Invite declined');
    expect(declineInvite.mock.lastCall[0].params).toEqual({ inviteId: RECEIVED_INVITE.id });
  });
});

describe('Team detail', () => {
  it.each([
    ['owner', ['Make admin', 'Transfer ownership', 'Remove from team']],
    ['admin', ['Make admin']],
    ['member', []],
  ])('offers the %s these changes to a member: %j', async (role, expectedLabels) => {
    await renderTeamDetail(role);

    await pressButton(/Tomás Ortega/);

    const menu = within(screen.getByLabelText('Tomás Ortega'));
    const labels = menu.queryAllByText(/^(Make|Transfer|Remove) /).map(text => text.props.children);
    expect(labels).toEqual(expectedLabels);
  });

  it('hides Invite and Revoke from a member', async () => {
    await renderTeamDetail('member');

    expect(screen.getByText(formatEmail('jonas@example.com'))).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Invite by e-mail|Revoke/ })).not.toBeOnTheScreen();
  });

  it('sends a role change after its confirmation', async () => {
    const { server } = await renderTeamDetail('owner');
    const changeRole = server.handleRequest(changeTeamRoleEndpoint);
    await pressButton(/Tomás Ortega/);
    await pressButton('Make admin');

    await pressButton('Make admin');

    await screen.findByText('Tomás Ortega is now an admin');
    const params = { teamId: TEAM_ID, memberId: TOMAS.id };
    expect(changeRole.mock.calls).toMatchObject([[{ params, body: { role: 'admin' } }]]);
  });

  it('reports success for a retry of Transfer ownership whose first response was lost', async () => {
    const { server } = await renderTeamDetail('owner');
    await pressButton(/Priya Nair/);
    await pressButton('Transfer ownership');
    const members = [{ ...PRIYA, role: 'owner' }];
    server.handleRequest(getTeamEndpoint, { ...buildTeam('admin'), members });
    server.rejectRequest(transferTeamEndpoint, 'forbidden');

    await pressButton('Transfer ownership');

    expect(await screen.findByText('Priya Nair is now the owner')).toBeOnTheScreen();
  });

  it('revokes an invite after a confirmation', async () => {
    const { server } = await renderTeamDetail('admin');
    const revokeInvite = server.handleRequest(revokeInviteEndpoint);
    await pressButton('Revoke the invite for jonas@example.com');

    await pressButton('Revoke invite');

    await screen.findByText('Invite revoked');
    expect(revokeInvite.mock.lastCall[0].params.inviteId).toBe(SENT_INVITE.id);
  });

  it.each([
    ['owner', 'Delete team', deleteTeamEndpoint],
    ['member', 'Leave team', leaveTeamEndpoint],
  ])('returns to the tabs after the %s confirms %j', async (role, label, endpoint) => {
    const { server } = await renderTeamDetail(role);
    server.handleRequest(endpoint);
    await pressButton('More options');
    await pressButton(label);

    await pressButton(label);

    expect(await screen.findByRole('tab', { name: 'Teams' })).toBeOnTheScreen();
  });

  it('reports success for a retry of Leave team whose first response was lost', async () => {
    const { server } = await renderTeamDetail('member');
    server.rejectRequest(leaveTeamEndpoint, 'not_found');
    await pressButton('More options');
    await pressButton('Leave team');

    await pressButton('Leave team');

    expect(await screen.findByText('You left Harbour Lab')).toBeOnTheScreen();
  });

  it('keeps the confirmation open when the change fails', async () => {
    const { server } = await renderTeamDetail('member');
    server.rejectRequest(leaveTeamEndpoint, 'internal_error');
    await pressButton('More options');
    await pressButton('Leave team');

    await pressButton('Leave team');

    const sheet = within(screen.getByLabelText('Leave Harbour Lab?'));
    expect(await sheet.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('reports a change that fails after its confirmation is dismissed', async () => {
    const { server } = await renderTeamDetail('member');
    let rejectChange;
    server.handleRequest(
      leaveTeamEndpoint,
      () => new Promise((_resolve, reject) => (rejectChange = reject)),
    );
    await pressButton('More options');
    await pressButton('Leave team');
    await pressButton('Leave team');
    fireEvent(screen.getByLabelText('Leave Harbour Lab?'), 'accessibilityEscape');

    rejectChange(createServerError('internal_error'));

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('mounts only the first rows of 500 members', async () => {
    const members = Array.from({ length: 500 }, () => ({
      ...TOMAS,
      id: generateUuid(),
      role: 'member',
    }));

    await renderTeamDetail('owner', { members });

    expect((await screen.findAllByText('Tomás Ortega')).length).toBeLessThan(50);
  });

  it('hides the members from a user who is removed', async () => {
    const { server } = await renderTeamDetail('member');
    server.rejectRequest(getTeamEndpoint, 'not_found');

    act(() => server.sendEvent({ type: 'team.updated', teamId: TEAM_ID }));

    expect(await screen.findByText('You’re no longer in this team')).toBeOnTheScreen();
    expect(screen.queryByText('Priya Nair')).not.toBeOnTheScreen();
  });
});

describe('Rename team', () => {
  async function openRenameSheet() {
    await pressButton('More options');
    await pressButton('Rename team');
    return screen.findByLabelText('Team name');
  }

  async function renderTypedName() {
    const app = await renderTeamDetail('owner');
    app.server.handleRequest(renameTeamEndpoint);
    fireEvent.changeText(await openRenameSheet(), 'Film Club');
    return app;
  }

  async function renameOnAnotherDevice(server, name) {
    server.handleRequest(getTeamEndpoint, { ...buildTeam('owner'), name });
    act(() => server.sendEvent({ type: 'team.updated', teamId: TEAM_ID }));
    await screen.findByText(name, { includeHiddenElements: true });
  }

  it('keeps the typed name when another device renames the team', async () => {
    const { server } = await renderTypedName();

    await renameOnAnotherDevice(server, 'Dock Lab');

    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Film Club');
  });

  it.each(['Save', 'Cancel'])('shows the current name when it reopens after %s', async label => {
    const { server } = await renderTypedName();
    await pressButton(label);
    await waitFor(() => expect(screen.queryByLabelText('Team name')).not.toBeOnTheScreen());
    await renameOnAnotherDevice(server, 'Dock Lab');

    expect(await openRenameSheet()).toHaveDisplayValue('Dock Lab');
  });
});

describe('a confirmation whose response was lost', () => {
  async function renderUnconfirmedChange() {
    const app = await renderTeamDetail('admin');
    app.server.handleRequest(leaveTeamEndpoint, dropResponse);
    await pressButton('More options');
    await pressButton('Leave team');
    await pressButton('Leave team');
    await screen.findByText(UNCONFIRMED_MESSAGE);
    return app;
  }

  it('still reports an unknown outcome after an offline retry', async () => {
    const { capabilities } = await renderUnconfirmedChange();
    act(() => capabilities.network.isOnline.setValue(false));

    await pressButton('Leave team');

    await screen.findByRole('button', { name: 'Cancel', disabled: false });
    expect(screen.getByText(UNCONFIRMED_MESSAGE)).toBeOnTheScreen();
  });

  it("shows the server's error for a retry that it rejects", async () => {
    const { server } = await renderUnconfirmedChange();
    server.rejectRequest(leaveTeamEndpoint, 'internal_error');

    await pressButton('Leave team');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('does not affect the error of the next confirmation', async () => {
    const { capabilities } = await renderUnconfirmedChange();
    act(() => capabilities.network.isOnline.setValue(false));
    await pressButton('Cancel');
    await pressButton('Revoke the invite for jonas@example.com');

    await pressButton('Revoke invite');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });
});

describe('Invite by e-mail', () => {
  async function renderInviteForm() {
    const app = await renderTeamDetail('admin');
    await pressButton('Invite by e-mail');
    fireEvent.changeText(screen.getByLabelText('E-mail addresses'), 'jonas@example.com');
    return app;
  }

  it('returns to Team detail after sending', async () => {
    const { server } = await renderInviteForm();
    const createInvite = server.handleRequest(createInviteEndpoint, SENT_INVITE);

    await pressButton('Send invite');

    expect(await screen.findByText('Pending invites')).toBeOnTheScreen();
    expect(createInvite.mock.lastCall[0].body).toEqual({
      email: 'jonas@example.com',
      role: 'member',
    });
  });

  it('stores a selected role with the unsent form', async () => {
    const { services, user } = await renderInviteForm();
    await pressButton(/Member/);

    await user.press(await screen.findByRole('radio', { name: /^Admin/ }));

    expect(await services.database.localStorage.get(`form:invite:${TEAM_ID}`)).toMatchObject({
      adminEmails: ['jonas@example.com'],
    });
  });

  it('retries only the addresses that were not invited', async () => {
    const { server } = await renderInviteForm();
    const createInvite = server.handleRequest(createInviteEndpoint, SENT_INVITE);
    createInvite.mockRejectedValueOnce(createServerError('internal_error'));
    fireEvent.changeText(screen.getByLabelText('E-mail addresses'), 'a@example.com; b@example.com');
    await pressButton('Send 2 invites');
    await screen.findByText('1 invite hasn’t been sent.');

    await pressButton('Send invite');

    await screen.findByText('2 invites sent');
    const emails = createInvite.mock.calls.map(([{ body }]) => body.email);
    expect(emails).toEqual(['a@example.com', 'b@example.com', 'a@example.com']);
  });

  it('opens one form for a double tap', async () => {
    await renderTeamDetail('admin');
    const inviteButton = screen.getByRole('button', { name: 'Invite by e-mail' });

    fireEvent.press(inviteButton);
    fireEvent.press(inviteButton);

    expect(await screen.findAllByText('Send invite', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });

  it('keeps the address when the server rejects it', async () => {
    const { server } = await renderInviteForm();
    server.rejectRequest(createInviteEndpoint, 'invite_limit_reached');

    await pressButton('Send invite');

    expect(await screen.findByText(/as many invites as you can/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail addresses')).toHaveDisplayValue('jonas@example.com');
  });

  it('requires a confirmation to discard a typed address', async () => {
    await renderInviteForm();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: /^Discard/ })).toBeOnTheScreen();
  });

  it('warns of a lost response on Back, although a retry has failed since', async () => {
    const { server } = await renderInviteForm();
    server
      .rejectRequest(createInviteEndpoint, 'internal_error')
      .mockImplementationOnce(dropResponse);
    await pressButton('Send invite');
    await screen.findByText(UNCONFIRMED_MESSAGE);
    await pressButton('Send invite');
    await screen.findByText('1 invite hasn’t been sent.');

    await pressButton('Back');

    expect(screen.getByText(/may or may not have been saved/)).toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  async function renderInvite(server = createFakeServer()) {
    server.handleRequest(lookUpInviteEndpoint, RECEIVED_INVITE);
    const app = await renderApp({ server });
    await openInviteLink(app.capabilities);
    await screen.findByText('Join Harbour Lab');
    return app;
  }

  it('shows the invite without accepting it', async () => {
    const server = createFakeServer();
    const acceptInvite = server.handleRequest(acceptInviteEndpoint);

    await renderInvite(server);

    expect(acceptInvite).not.toHaveBeenCalled();
  });

  it('shows a banner while the phone is offline', async () => {
    const { capabilities } = await renderInvite();

    act(() => capabilities.network.isOnline.setValue(false));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('closes a sheet that would cover the invite', async () => {
    const { server, capabilities } = await renderApp();
    server.handleRequest(lookUpInviteEndpoint, RECEIVED_INVITE);
    await openTab('Settings');
    await pressButton('Sign out');
    await screen.findByText('Sign out of Wardroom?');

    await openInviteLink(capabilities);

    expect(await screen.findByText('Join Harbour Lab')).toBeOnTheScreen();
    expect(screen.queryByText('Sign out of Wardroom?')).not.toBeOnTheScreen();
  });

  it('opens Team detail after Join team', async () => {
    const { server } = await renderInvite();
    server.handleRequest(acceptInviteEndpoint, buildTeam('member'));
    server.handleRequest(getTeamEndpoint, buildTeam('member'));

    await pressButton('Join team');

    expect(await screen.findByText('3 members · You’re a member')).toBeOnTheScreen();
  });

  it('opens Team detail when a lost response has already used the invite', async () => {
    const { server } = await renderInvite();
    server.rejectRequest(acceptInviteEndpoint, 'invite_invalid');
    server.handleRequest(listTeamsEndpoint, [buildTeam('member')]);
    server.handleRequest(getTeamEndpoint, buildTeam('member'));

    await pressButton('Join team');

    expect(await screen.findByText('3 members · You’re a member')).toBeOnTheScreen();
  });

  it('shows an invite as invalid when it is revoked before Join team', async () => {
    const { server } = await renderInvite();
    server.handleRequest(listTeamsEndpoint, []);
    server.rejectRequest(lookUpInviteEndpoint, 'invite_invalid');
    server.rejectRequest(acceptInviteEndpoint, 'invite_invalid');

    await pressButton('Join team');

    expect(
      await screen.findByRole('heading', { name: 'Invite no longer valid' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['invite_invalid', 'Invite no longer valid'],
    ['invite_email_mismatch', 'Invite for another address'],
  ])('shows the error state for %s', async (code, expectedTitle) => {
    const { server, capabilities } = await renderApp();
    server.rejectRequest(lookUpInviteEndpoint, code);

    await openInviteLink(capabilities);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
