import { listComputerSummariesEndpoint } from '@wardroom/contracts/computers';
import { expect, it } from 'vitest';
import { createLinkedTeam } from '../../../../../test/factories/computers';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../test/server/computers-server';

const server = await setUpComputersServer();

it("counts the computers of the caller's teams only", async () => {
  await createLinkedTeam(server);
  const { team, provider } = await createLinkedTeam(server);
  provider.changeExternally('render-01', 'force_stop');
  await advanceAndRunJobs(server);

  expect(await team.member.request(listComputerSummariesEndpoint)).toEqual([
    {
      teamId: team.id,
      computerCount: 8,
      runningCount: 4,
      problemCount: 1,
      hasFailingLink: false,
    },
  ]);
});
