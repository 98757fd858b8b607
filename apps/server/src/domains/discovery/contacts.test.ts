import { listContactsEndpoint } from '@wardroom/contracts/discovery';
import { leaveTeamEndpoint } from '@wardroom/contracts/teams';
import { expect, it } from 'vitest';
import {
  createAcceptedRequest,
  createBlock,
  createDiscoverableUsers,
  createPendingRequest,
} from '../../../../../test/factories/discovery';
import { createTeam } from '../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../test/server/test-server';

const server = await setUpTestServer();

async function listContactIds(caller) {
  return (await caller.request(listContactsEndpoint)).map(contact => contact.id);
}

it('makes both users of an accepted request contacts', async () => {
  const [sender, recipient] = await createDiscoverableUsers(server, 2);

  await createAcceptedRequest(server, sender, recipient);

  expect(await listContactIds(sender)).toEqual([recipient.id]);
  expect(await listContactIds(recipient)).toEqual([sender.id]);
});

it('omits the peer of a pending request', async () => {
  const { sender } = await createPendingRequest(server);

  expect(await listContactIds(sender)).toEqual([]);
});

it('lists a teammate in two teams once', async () => {
  const [owner, member] = await createDiscoverableUsers(server, 2);
  await createTeam(server, { owner, members: [member] });
  await createTeam(server, { owner, members: [member] });

  expect(await listContactIds(owner)).toEqual([member.id]);
});

it('omits a former teammate', async () => {
  const [owner, member] = await createDiscoverableUsers(server, 2);
  const team = await createTeam(server, { owner, members: [member] });

  await member.request(leaveTeamEndpoint, { params: { teamId: team.id } });

  expect(await listContactIds(owner)).toEqual([]);
});

it('lets a block override a shared team, in both directions', async () => {
  const [owner, member] = await createDiscoverableUsers(server, 2);
  await createTeam(server, { owner, members: [member] });

  await createBlock(server, member, owner);

  expect(await listContactIds(owner)).toEqual([]);
  expect(await listContactIds(member)).toEqual([]);
});
