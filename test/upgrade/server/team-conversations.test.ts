import { listConversationsEndpoint } from '@wardroom/contracts/chat';
import { getTeamEndpoint, listTeamsEndpoint } from '@wardroom/contracts/teams';
import { expect, it } from 'vitest';
import { setUpUpgradedServer } from './upgraded-server';

const { maya } = await setUpUpgradedServer('1.0.0');

it('gives a team from 1.0.0 a conversation with its name, members and admins', async () => {
  const [{ id: teamId }] = await maya.request(listTeamsEndpoint);
  const { name, members } = await maya.request(getTeamEndpoint, { params: { teamId } });

  const { conversations } = await maya.request(listConversationsEndpoint);

  expect(conversations.find(conversation => conversation.teamId === teamId)).toMatchObject({
    name,
    members: members.map(({ id, role }) => ({ id, role: role === 'member' ? 'member' : 'admin' })),
  });
});
