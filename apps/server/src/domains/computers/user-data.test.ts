import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import { deleteTeamEndpoint } from '@wardroom/contracts/teams';
import { Agent } from 'undici';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createLinkedTeam } from '../../../../../test/factories/computers';
import { createSharedComputer } from '../../../../../test/factories/reservations';
import { setUpComputersServer } from '../../../../../test/server/computers-server';
import { listLinks } from './link-rows';
import { createComputersUserDataHandler } from './user-data';

const server = await setUpComputersServer();

it('destroys the provider token with the team', async () => {
  const { team } = await createLinkedTeam(server);

  await team.owner.request(deleteTeamEndpoint, { params: { teamId: team.id } });

  expect(await listLinks(server.database, team.id)).toEqual([]);
});

it('closes the connection that holds the token of a deleted team', async () => {
  const { team } = await createLinkedTeam(server);
  await team.getCpuHistory('render-01');
  const closeAgent = vi.spyOn(Agent.prototype, 'close');
  onTestFinished(() => closeAgent.mockRestore());

  await team.owner.request(deleteTeamEndpoint, { params: { teamId: team.id } });

  await expect.poll(() => closeAgent).toHaveBeenCalled();
});

it("keeps the link when a member's account is deleted", async () => {
  const { team } = await createLinkedTeam(server);

  await team.member.request(deleteAccountEndpoint);

  expect((await team.getLink()).status).toBe('ok');
});

it("keeps a deleted user's action in the activity, without the name", async () => {
  const { team } = await createLinkedTeam(server);
  await team.runAction('render-02', 'start', team.admin);

  await team.admin.request(deleteAccountEndpoint);

  const { computers } = await team.listComputers(team.owner);
  const { lastAction } = computers.find(computer => computer.name === 'render-02');
  expect(lastAction).toMatchObject({ kind: 'start', actor: { displayName: '' } });
});

it("exports the user's own actions", async () => {
  const { team } = await createLinkedTeam(server);
  await team.runAction('render-02', 'start', team.admin);
  await team.runAction('render-01', 'stop', team.owner);

  const entries = await createComputersUserDataHandler(server.context).exportUser(team.admin.id);

  expect(entries[0].json).toMatchObject([{ computerName: 'render-02', kind: 'start' }]);
});

it("exports a reservation and a start request with the computer's name", async () => {
  const { member, reserveComputer, requestStart } = await createSharedComputer(server, 'render-02');
  await reserveComputer();
  await requestStart();

  const entries = await createComputersUserDataHandler(server.context).exportUser(member.id);

  const expected = [{ computerName: 'render-02', note: 'Shot 42' }];
  expect(entries.at(-1).json).toMatchObject({ reservations: expected, startRequests: expected });
});
