import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import {
  leaveTeamEndpoint,
  removeTeamMemberEndpoint,
  transferTeamEndpoint,
} from '@wardroom/contracts/teams';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../../../../../dev/api-client';
import { createLinkedTeam, createProxmoxTeam } from '../../../../../../test/factories/computers';
import { createSharedComputer } from '../../../../../../test/factories/reservations';
import { countBlockedQueries } from '../../../../../../test/server/blocked-queries';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';
import { listLinks, updateLink } from '../link-rows';
import { runWithComputerLock } from '../locked-computer';
import { lockTeamConversation } from '../notices/notices';

const server = await setUpComputersServer();

function transferToAdmin(team) {
  return team.owner.request(transferTeamEndpoint, {
    params: { teamId: team.id, memberId: team.admin.id },
  });
}

/** The admin becomes the owner. */
async function createTeamWithoutSecret() {
  const { team, provider } = await createLinkedTeam(server);
  await team.silenceComputer('render-01');
  await advanceAndRunJobs(server, 0);
  await team.owner.request(deleteAccountEndpoint);
  return { team, provider };
}

describe.each([
  {
    departure: 'deletes their account',
    removeOwner: team => team.owner.request(deleteAccountEndpoint),
  },
  {
    departure: 'leaves',
    async removeOwner(team) {
      await transferToAdmin(team);
      await team.owner.request(leaveTeamEndpoint, { params: { teamId: team.id } });
    },
  },
  {
    departure: 'is removed',
    async removeOwner(team) {
      await transferToAdmin(team);
      await team.admin.request(removeTeamMemberEndpoint, {
        params: { teamId: team.id, memberId: team.owner.id },
      });
    },
  },
])('when the user who entered a secret $departure', ({ removeOwner }) => {
  it('destroys the secret and fails the link', async () => {
    const { team } = await createLinkedTeam(server);

    await removeOwner(team);

    expect(await listLinks(server.database, team.id)).toMatchObject([{ encryptedToken: null }]);
    expect(await team.getLink()).toMatchObject({ status: 'failing', isSecretDestroyed: true });
  });

  it('e-mails that user and the new owner', async () => {
    const { team } = await createLinkedTeam(server);

    await removeOwner(team);

    await expect
      .poll(() =>
        [team.owner, team.admin].map(user => server.mailbox.getLastMail(user.email)?.subject),
      )
      .toEqual([
        'Test Team: Your provider credentials were deleted',
        'Test Team: Enter new provider credentials',
      ]);
  });
});

describe('a link without its secret', () => {
  it('has an alert at once', async () => {
    const { team } = await createTeamWithoutSecret();

    expect(await team.listAlerts()).toMatchObject([{ kind: 'link_failing' }]);
  });

  it('makes no further provider request', async () => {
    const { team, provider } = await createTeamWithoutSecret();
    const requestCount = provider.requests.length;

    await advanceAndRunJobs(server);
    await team.getCpuHistory('render-01');

    expect(provider.requests).toHaveLength(requestCount);
  });

  it('recovers with its history when the owner enters a new one', async () => {
    const { team, provider } = await createTeamWithoutSecret();

    await team.linkProvider({ ...provider.credentials, token: 'dev-new' }, team.admin);

    expect(await team.getDetail('render-01')).toMatchObject({
      link: { status: 'ok' },
      computer: { isSilenced: true },
    });
  });
});

it("does not deadlock with a change to the leaving user's reserved computer", async () => {
  const team = await createSharedComputer(server, 'render-01');
  await team.reserveComputer(team.owner);
  await transferToAdmin(team);
  await advanceAndRunJobs(server, 0);
  let departure;

  await runWithComputerLock(server.context, team.params.computerId, async ({ transaction }) => {
    departure = team.owner.request(leaveTeamEndpoint, { params: { teamId: team.id } });
    await expect.poll(() => countBlockedQueries(server.database)).toBeGreaterThan(0);
    await lockTeamConversation(transaction, team.id);
  });
  await departure;

  expect((await team.getComputer()).reservation).toBeNull();
});

it('keeps the secret of a former owner who stays in the team', async () => {
  const { team } = await createLinkedTeam(server);

  await transferToAdmin(team);
  await advanceAndRunJobs(server);

  expect((await team.getLink()).status).toBe('ok');
});

it('uses a replaced secret at once on another instance', async () => {
  const { team, provider } = await createLinkedTeam(server);
  const client = createApiClient((await server.startInstance()).url, team.admin.getAccessToken);
  await team.runAction('render-01', 'stop', client);

  await team.linkProvider({ ...provider.credentials, token: 'dev-new' });
  await team.runAction('render-03', 'stop', client);

  expect(provider.countRequests('POST /computers/render-03/stop')).toBe(1);
  expect(provider.account.tasks).toHaveLength(1);
});

it('sets the kind of an upgraded link from its token at start-up', async () => {
  const { team } = await createProxmoxTeam(server);
  await updateLink(server.database, team.linkId, { kind: 'wardroom', credentialsVersion: 0 });

  await server.restartServer();

  expect((await team.getLink()).kind).toBe('proxmox');
});
