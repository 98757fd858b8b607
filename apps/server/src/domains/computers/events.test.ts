import { SECOND_MS } from '@wardroom/contracts/common';
import { removeProviderLinkEndpoint } from '@wardroom/contracts/computers';
import { removeTeamMemberEndpoint } from '@wardroom/contracts/teams';
import { describe, expect, it } from 'vitest';
import { createLinkedTeam, createProxmoxTeam } from '../../../../../test/factories/computers';
import { TRANSITION_MS } from '../../../../../test/fakes/test-provider';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../test/server/computers-server';
import { fetchDataVersion } from '../../../../../test/server/test-socket';

const server = await setUpComputersServer();

async function waitForComputer(socket) {
  return (await socket.waitForEvent('computer.updated')).computer;
}

describe('computer.updated', () => {
  it('delivers each state of an action to a teammate, with increasing revisions', async () => {
    const { team } = await createLinkedTeam(server);
    const socket = await team.member.connectSocket();

    await team.runAction('render-01', 'stop');
    const first = await waitForComputer(socket);
    await advanceAndRunJobs(server, TRANSITION_MS);
    const second = await waitForComputer(socket);

    expect([first.state, second.state]).toEqual(['stopping', 'stopped']);
    expect(second.revision).toBeGreaterThan(first.revision);
  });

  it('reaches a socket on another server instance', async () => {
    const { team } = await createLinkedTeam(server);
    const socket = await team.member.connectSocket((await server.startInstance()).url);

    const computer = await team.runAction('render-01', 'stop');

    expect(await waitForComputer(socket)).toEqual(computer);
  });

  it("changes a teammate's data version", async () => {
    const { team } = await createLinkedTeam(server);
    const version = await fetchDataVersion(team.member);

    await team.runAction('render-01', 'stop');

    expect(await fetchDataVersion(team.member)).not.toBe(version);
  });

  it('reports a change made outside Wardroom', async () => {
    const { team, provider } = await createLinkedTeam(server);
    const socket = await team.member.connectSocket();

    provider.changeExternally('render-01', 'stop');
    await advanceAndRunJobs(server);

    expect(await waitForComputer(socket)).toMatchObject({ name: 'render-01', state: 'stopped' });
  });

  it('delivers the first CPU value after a start', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);
    const socket = await team.member.connectSocket();
    await team.runAction('render-02', 'start');
    proxmox.finishTask();
    await advanceAndRunJobs(server, SECOND_MS);

    proxmox.cluster.guests[1].cpu = 0.3;
    await advanceAndRunJobs(server, 5 * SECOND_MS);

    await expect.poll(() => socket.events.at(-1).computer?.cpuPct).toBe(30);
  });
});

describe('computers.changed', () => {
  /** Events arrive in order, so an action's event proves that all earlier ones have arrived. */
  async function countChangeEvents(team, socket) {
    await team.runAction('render-02', 'start');
    await waitForComputer(socket);
    return socket.events.filter(event => event.type === 'computers.changed').length;
  }

  it.each([
    {
      cause: 'a refresh',
      triggerChange: ({ team }) => team.listComputers(team.member, { refresh: true }),
    },
    { cause: 'an outage', triggerChange: ({ provider }) => (provider.account.isDown = true) },
    {
      cause: 'a removed computer',
      triggerChange: ({ provider }) => provider.account.computersById.delete('render-01'),
    },
    {
      cause: 'a removed link',
      triggerChange: ({ team }) =>
        team.owner.request(removeProviderLinkEndpoint, {
          params: { teamId: team.id, linkId: team.linkId },
        }),
    },
  ])('follows $cause', async ({ triggerChange }) => {
    const { team, provider } = await createLinkedTeam(server);
    const socket = await team.member.connectSocket();

    await triggerChange({ team, provider });
    await advanceAndRunJobs(server, 5 * SECOND_MS);

    expect(await socket.waitForEvent('computers.changed')).toEqual({
      type: 'computers.changed',
      teamId: team.id,
    });
  });

  it('does not follow the refetch that it causes', async () => {
    const { team } = await createLinkedTeam(server);
    const socket = await team.member.connectSocket();
    await team.listComputers(team.member, { refresh: true });
    await advanceAndRunJobs(server, 5 * SECOND_MS);

    await team.listComputers(team.member);
    await advanceAndRunJobs(server, 5 * SECOND_MS);

    expect(await countChangeEvents(team, socket)).toBe(1);
  });
});

describe('a removed member', () => {
  function removeMember(team) {
    return team.owner.request(removeTeamMemberEndpoint, {
      params: { teamId: team.id, memberId: team.member.id },
    });
  }

  it('loses access at once', async () => {
    const { team } = await createLinkedTeam(server);

    await removeMember(team);

    await expect(team.getDetail('render-01', team.member)).rejects.toMatchObject({ status: 404 });
  });

  it('receives no further update', async () => {
    const { team } = await createLinkedTeam(server);
    const memberSocket = await team.member.connectSocket();
    const ownerSocket = await team.owner.connectSocket();

    await removeMember(team);
    await team.runAction('render-01', 'stop');
    await waitForComputer(ownerSocket);
    memberSocket.sendEvent({ type: 'ping' });
    await memberSocket.waitForEvent('pong');

    expect(memberSocket.events.map(event => event.type)).not.toContain('computer.updated');
  });
});
