import { MINUTE_MS } from '@wardroom/contracts/common';
import {
  acceptInviteEndpoint,
  declineInviteEndpoint,
  deleteTeamEndpoint,
  INVITE_LIFETIME_MS,
  INVITE_RESTORE_WINDOW_MS,
  listReceivedInvitesEndpoint,
  lookUpInviteEndpoint,
  restoreInviteEndpoint,
  revokeInviteEndpoint,
} from '@wardroom/contracts/teams';
import { describe, expect, it } from 'vitest';
import { createInvite, createTeamWithRoles } from '../../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../../test/server/test-server';

const server = await setUpTestServer();

const lookUpInvite = (caller, { token }) =>
  caller.request(lookUpInviteEndpoint, { body: { token } });
const acceptInvite = (caller, { id }) =>
  caller.request(acceptInviteEndpoint, { params: { inviteId: id } });
const declineInvite = (caller, { id }) =>
  caller.request(declineInviteEndpoint, { params: { inviteId: id } });

async function setUpInvite() {
  const { team, owner, nonMember: recipient } = await createTeamWithRoles(server);
  const invite = await createInvite(server, { team, inviter: owner, email: recipient.email });
  return { team, owner, recipient, invite };
}

it('lists an invite that was sent before the account existed', async () => {
  const { team, owner } = await createTeamWithRoles(server);
  const { id, email, expiresAt } = await createInvite(server, {
    team,
    inviter: owner,
    email: 'new@example.com',
  });

  const recipient = await server.createUser({ email });

  expect(await recipient.request(listReceivedInvitesEndpoint)).toEqual([
    {
      id,
      teamId: team.id,
      teamName: team.name,
      inviterName: owner.displayName,
      role: 'member',
      expiresAt,
    },
  ]);
});

it('adds the accepting user as a member', async () => {
  const { team, recipient, invite } = await setUpInvite();

  expect(await acceptInvite(recipient, invite)).toMatchObject({ id: team.id, role: 'member' });
});

it('does not consume an invite on lookup', async () => {
  const { recipient, invite } = await setUpInvite();

  await lookUpInvite(recipient, invite);

  expect(await lookUpInvite(recipient, invite)).toMatchObject({ id: invite.id });
});

it('accepts an invite one minute before it expires', async () => {
  const { team, recipient, invite } = await setUpInvite();

  server.clock.advanceTime(INVITE_LIFETIME_MS - MINUTE_MS);

  expect(await acceptInvite(recipient, invite)).toMatchObject({ id: team.id });
});

it('allows one of two concurrent acceptances', async () => {
  const { recipient, invite } = await setUpInvite();

  const results = await Promise.allSettled([
    acceptInvite(recipient, invite),
    acceptInvite(recipient, invite),
  ]);

  expect(results.filter(result => result.reason)).toMatchObject([
    { reason: { code: 'invite_invalid' } },
  ]);
});

it('returns invite_invalid for an unknown token', async () => {
  const user = await server.createUser();

  await expect(lookUpInvite(user, { token: 'unknown\0' })).rejects.toMatchObject({
    code: 'invite_invalid',
  });
});

describe.each(Object.entries({ lookUpInvite, acceptInvite, declineInvite }))(
  '%s with another e-mail address',
  (_name, sendRequest) => {
    it('reports the mismatch and leaves the invite valid', async () => {
      const { recipient, invite } = await setUpInvite();

      const attempt = sendRequest(await server.createUser(), invite);

      await expect(attempt).rejects.toMatchObject({ code: 'invite_email_mismatch' });
      expect(await lookUpInvite(recipient, invite)).toMatchObject({ id: invite.id });
    });
  },
);

describe.each([
  ['accepted', ({ recipient, invite }) => acceptInvite(recipient, invite)],
  ['declined', ({ recipient, invite }) => declineInvite(recipient, invite)],
  ['expired', () => server.clock.advanceTime(INVITE_LIFETIME_MS)],
  [
    'revoked',
    ({ team, owner, invite }) =>
      owner.request(revokeInviteEndpoint, { params: { teamId: team.id, inviteId: invite.id } }),
  ],
  [
    'replaced',
    ({ team, owner, invite }) =>
      createInvite(server, { team, inviter: owner, email: invite.email }),
  ],
  [
    'for a deleted team',
    ({ team, owner }) => owner.request(deleteTeamEndpoint, { params: { teamId: team.id } }),
  ],
])('an invite that is %s', (_state, endInvite) => {
  it.each(Object.entries({ lookUpInvite, acceptInvite }))(
    'fails %s',
    async (_name, sendRequest) => {
      const fixture = await setUpInvite();
      await endInvite(fixture);

      const attempt = sendRequest(fixture.recipient, fixture.invite);

      await expect(attempt).rejects.toMatchObject({ code: 'invite_invalid' });
    },
  );
});

describe('undoing a decline', () => {
  async function setUpDeclinedInvite() {
    const { team, owner, recipient, invite } = await setUpInvite();
    await declineInvite(recipient, invite);
    const restoreInvite = () =>
      recipient.request(restoreInviteEndpoint, { params: { inviteId: invite.id } });
    return { team, owner, recipient, invite, restoreInvite };
  }

  it('makes the invite pending again', async () => {
    const { recipient, invite, restoreInvite } = await setUpDeclinedInvite();

    await restoreInvite();

    expect(await recipient.request(listReceivedInvitesEndpoint)).toMatchObject([{ id: invite.id }]);
  });

  it('returns invite_invalid after a later invite for the address was revoked', async () => {
    const { team, owner, recipient, restoreInvite } = await setUpDeclinedInvite();
    const { id } = await createInvite(server, { team, inviter: owner, email: recipient.email });
    await owner.request(revokeInviteEndpoint, { params: { teamId: team.id, inviteId: id } });

    await expect(restoreInvite()).rejects.toMatchObject({ code: 'invite_invalid' });
  });

  it('returns invite_invalid after its window', async () => {
    const { restoreInvite } = await setUpDeclinedInvite();

    server.clock.advanceTime(INVITE_RESTORE_WINDOW_MS);

    await expect(restoreInvite()).rejects.toMatchObject({ code: 'invite_invalid' });
  });
});
