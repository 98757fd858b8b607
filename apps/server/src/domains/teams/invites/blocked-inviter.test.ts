import {
  createInviteEndpoint,
  getTeamEndpoint,
  listReceivedInvitesEndpoint,
} from '@wardroom/contracts/teams';
import { describe, expect, it } from 'vitest';
import { createBlock } from '../../../../../../test/factories/discovery';
import { createTeamWithRoles } from '../../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../../test/server/test-server';

const server = await setUpTestServer();

async function inviteBlocker() {
  const { team, owner: inviter, nonMember: blocker } = await createTeamWithRoles(server);
  await createBlock(server, blocker, inviter);
  const params = { teamId: team.id };
  await inviter.request(createInviteEndpoint, { params, body: { email: blocker.email } });
  return { params, inviter, blocker };
}

describe('an invite from a blocked user', () => {
  it('is not mailed', async () => {
    const { blocker } = await inviteBlocker();

    expect(server.mailbox.getLastMail(blocker.email)).toBeUndefined();
  });

  it('is not listed for the blocker', async () => {
    const { blocker } = await inviteBlocker();

    expect(await blocker.request(listReceivedInvitesEndpoint)).toEqual([]);
  });

  it('is pending for the inviter', async () => {
    const { params, inviter, blocker } = await inviteBlocker();

    const { invites } = await inviter.request(getTeamEndpoint, { params });

    expect(invites).toMatchObject([{ email: blocker.email }]);
  });
});
