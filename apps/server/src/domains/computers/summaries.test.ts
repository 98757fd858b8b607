import { listComputerSummariesEndpoint } from '@wardroom/contracts/computers';
import { expect, it } from 'vitest';
import { createLinkedTeam } from '../../../../../test/factories/computers';
import { setUpComputersServer } from '../../../../../test/server/computers-server';

const server = await setUpComputersServer();

it("counts the computers of the caller's teams only", async () => {
  await createLinkedTeam(server);
  const { team } = await createLinkedTeam(server);
  const { computers } = await team.listComputers(team.member);
  const countState = expectedState =>
    computers.filter(({ state }) => state === expectedState).length;

  expect(await team.member.request(listComputerSummariesEndpoint)).toEqual([
    {
      teamId: team.id,
      computerCount: computers.length,
      runningCount: countState('running'),
      problemCount: countState('error'),
      hasFailingLink: false,
    },
  ]);
});
