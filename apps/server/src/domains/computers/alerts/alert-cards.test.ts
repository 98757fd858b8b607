import { removeTeamMemberEndpoint } from '@wardroom/contracts/teams';
import { expect, it } from 'vitest';
import { fetchChanges, fetchConversation } from '../../../../../../test/factories/chat';
import { createProxmoxTeam } from '../../../../../../test/factories/computers';
import { createGuest } from '../../../../../../test/fakes/proxmox-server';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';
import { getTeamConversationId } from '../../chat/team-conversations';

const server = await setUpComputersServer();

async function failNode() {
  const guests = [100, 101, 102].map(vmid => createGuest({ vmid }));
  const { team, proxmox } = await createProxmoxTeam(server, guests);
  proxmox.cluster.offlineNodes = ['pve1'];
  for (let count = 0; count < 3; count++) await advanceAndRunJobs(server);
  return { team, conversationId: await getTeamConversationId(server.database, team.id) };
}

it("posts one card for a failed node, with the alert's id and a body", async () => {
  const { team, conversationId } = await failNode();

  const { messages } = await fetchChanges(team.member, conversationId);

  const [{ id: alertId }] = await team.listAlerts();
  expect(messages).toMatchObject([
    {
      body: 'pve1 went offline with 3 computers',
      systemEvent: { kind: 'computer_alert', alertId },
    },
  ]);
});

it('does not count the card as unread, because the alert notifies', async () => {
  const { team, conversationId } = await failNode();

  expect((await fetchConversation(team.member, conversationId)).unreadCount).toBe(0);
});

it('returns not_found for the card to a member who was removed from the team', async () => {
  const { team, conversationId } = await failNode();

  await team.owner.request(removeTeamMemberEndpoint, {
    params: { teamId: team.id, memberId: team.member.id },
  });

  await expect(fetchChanges(team.member, conversationId)).rejects.toMatchObject({
    code: 'not_found',
  });
});
