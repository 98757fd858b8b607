import { DAY_MS } from '@wardroom/contracts/common';
import {
  changeTeamRoleEndpoint,
  getTeamEndpoint,
  INVITES_PER_DAY,
  revokeInviteEndpoint,
} from '@wardroom/contracts/teams';
import { describe, expect, it, vi } from 'vitest';
import { createInvite, createTeamWithRoles } from '../../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { createLogger } from '../../../infrastructure/logger';
import { invites } from '../tables';
import { deleteExpiredInvites } from './pending-invites';

const server = await setUpTestServer({ logger: createLogger('silent') });
const email = 'jonas@example.com';

async function listInvites(caller, team) {
  return (await caller.request(getTeamEndpoint, { params: { teamId: team.id } })).invites;
}

function createConcurrentInvites(team, inviter, count) {
  const emails = Array.from({ length: count }, (_, index) => `guest-${index}@example.com`);
  return Promise.allSettled(emails.map(email => createInvite(server, { team, inviter, email })));
}

describe('inviting', () => {
  it('e-mails a link to the trimmed, lower-cased address', async () => {
    const { team, admin } = await createTeamWithRoles(server);

    const { token } = await createInvite(server, {
      team,
      inviter: admin,
      email: ' Jonas@Example.COM ',
    });

    expect(server.mailbox.getLastMail(email)).toMatchObject({
      subject: 'Adam Admin invited you to Test Team on Wardroom',
      text: expect.stringContaining(`https://wardroom.example/invites/${token}`),
    });
  });

  it("lowers an admin invite to a member's when its sender is demoted", async () => {
    const { team, owner, admin } = await createTeamWithRoles(server);
    await createInvite(server, { team, inviter: admin, email: 'kai@example.com', role: 'admin' });
    const params = { teamId: team.id, memberId: admin.id };

    await owner.request(changeTeamRoleEndpoint, { params, body: { role: 'member' } });

    expect(await listInvites(owner, team)).toMatchObject([{ role: 'member' }]);
  });

  it('does not store the token', async () => {
    const { team, owner } = await createTeamWithRoles(server);

    const { token } = await createInvite(server, { team, inviter: owner, email });

    expect(JSON.stringify(await server.database.select().from(invites))).not.toContain(token);
  });

  it('sends invites.updated to a recipient who has an account', async () => {
    const { team, owner, nonMember } = await createTeamWithRoles(server);
    const socket = await nonMember.connectSocket();

    await createInvite(server, { team, inviter: owner, email: nonMember.email });

    expect(await socket.waitForEvent('invites.updated')).toBeDefined();
  });

  it('is forbidden to a member', async () => {
    const { team, member } = await createTeamWithRoles(server);

    await expect(createInvite(server, { team, inviter: member, email })).rejects.toMatchObject({
      status: 403,
    });
  });

  it("rejects a member's address", async () => {
    const { team, owner, member } = await createTeamWithRoles(server);

    const creation = createInvite(server, { team, inviter: owner, email: member.email });

    await expect(creation).rejects.toMatchObject({ code: 'already_team_member' });
  });

  it('keeps one of two concurrent invites for an address', async () => {
    const { team, owner, admin } = await createTeamWithRoles(server);

    await Promise.all(
      [owner, admin].map(inviter => createInvite(server, { team, inviter, email })),
    );

    expect(await listInvites(owner, team)).toHaveLength(1);
  });

  it('keeps the earlier invite when the mail server fails', async () => {
    const { team, owner } = await createTeamWithRoles(server);
    const { id } = await createInvite(server, { team, inviter: owner, email });
    vi.spyOn(server.mailbox, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));

    const creation = createInvite(server, { team, inviter: owner, email });

    await expect(creation).rejects.toMatchObject({ code: 'mail_unavailable' });
    expect(await listInvites(owner, team)).toMatchObject([{ id }]);
  });

  it('rejects only the 51st of 51 concurrent invites', async () => {
    const { team, owner } = await createTeamWithRoles(server);

    const results = await createConcurrentInvites(team, owner, INVITES_PER_DAY + 1);

    expect(results.filter(result => result.reason)).toMatchObject([
      { reason: { code: 'invite_limit_reached' } },
    ]);
  });

  it('resets the limit on the next day', async () => {
    const { team, owner } = await createTeamWithRoles(server);
    await createConcurrentInvites(team, owner, INVITES_PER_DAY);

    server.clock.advanceTime(DAY_MS);

    expect(await createInvite(server, { team, inviter: owner, email })).toMatchObject({ email });
  });
});

describe('revoking', () => {
  const revokeInvite = (caller, team, invite) =>
    caller.request(revokeInviteEndpoint, { params: { teamId: team.id, inviteId: invite.id } });

  it("removes the invite from the team's list", async () => {
    const { team, owner, admin } = await createTeamWithRoles(server);
    const invite = await createInvite(server, { team, inviter: owner, email });

    await revokeInvite(admin, team, invite);

    expect(await listInvites(owner, team)).toEqual([]);
  });

  it('is forbidden to a member', async () => {
    const { team, owner, member } = await createTeamWithRoles(server);
    const invite = await createInvite(server, { team, inviter: owner, email });

    await expect(revokeInvite(member, team, invite)).rejects.toMatchObject({ status: 403 });
  });

  it('succeeds when it is repeated', async () => {
    const { team, owner } = await createTeamWithRoles(server);
    const invite = await createInvite(server, { team, inviter: owner, email });
    const params = { teamId: team.id, inviteId: invite.id };
    await owner.request(revokeInviteEndpoint, { params });

    await expect(owner.request(revokeInviteEndpoint, { params })).resolves.toBeUndefined();
  });

  it("returns invite_invalid for another team's invite", async () => {
    const { team, owner } = await createTeamWithRoles(server);
    const other = await createTeamWithRoles(server);
    const invite = await createInvite(server, { team, inviter: owner, email });

    await expect(revokeInvite(other.owner, other.team, invite)).rejects.toMatchObject({
      code: 'invite_invalid',
    });
  });
});

it('deletes expired invites, which hold e-mail addresses', async () => {
  const { team, owner } = await createTeamWithRoles(server);
  const { expiresAt } = await createInvite(server, { team, inviter: owner, email });

  await deleteExpiredInvites(server.database, new Date(expiresAt));

  expect(await server.database.$count(invites)).toBe(0);
});
