import { DAY_MS, MINUTE_MS } from '@wardroom/contracts/common';
import { CPU_AVERAGE_INTERVAL_MS, listSparklinesEndpoint } from '@wardroom/contracts/computers';
import { beforeEach, describe, expect, it } from 'vitest';
import { createLinkedTeam, createProxmoxTeam } from '../../../../../../test/factories/computers';
import { createFleet } from '../../../../../../test/factories/providers';
import { TRANSITION_MS } from '../../../../../../test/fakes/test-provider';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';
import { deleteExpiredHistory } from '../retention';
import { appendAverages } from './averages';
import { floorTime } from './resample';

const HISTORY_REQUEST = 'GET /computers/render-01/cpu-history';

const server = await setUpComputersServer();

const getNowMs = () => server.clock.now().getTime();
const getTime = (offsetMs = 0) => new Date(getNowMs() + offsetMs).toISOString();
const listCpuPcts = history => history.samples.map(sample => sample.cpuPct);

// Each test begins at midnight, on a boundary of every interval.
beforeEach(() => server.clock.setTime(floorTime(getNowMs(), DAY_MS) + DAY_MS));

/** Resolves once the hour before the first listing has been read. */
async function createTeamWithOneComputer() {
  const linkedTeam = await createLinkedTeam(server, { fleet: createFleet(1) });
  await advanceAndRunJobs(server, 0);
  linkedTeam.provider.requests.length = 0;
  return linkedTeam;
}

async function listSparklines(team, computerId) {
  const input = { params: { teamId: team.id }, query: { ids: computerId } };
  return (await team.member.request(listSparklinesEndpoint, input)).sparklines;
}

describe('the hour', () => {
  it('covers the time before the first request', async () => {
    const { team } = await createTeamWithOneComputer();

    expect(listCpuPcts(await team.getCpuHistory('render-01'))).toEqual(
      Array(60).fill(expect.any(Number)),
    );
  });

  it('has gaps for the minutes in which the computer was off', async () => {
    const { team, provider } = await createTeamWithOneComputer();
    provider.changeExternally('render-01', 'stop');
    server.clock.advanceTime(10 * MINUTE_MS);

    expect(listCpuPcts(await team.getCpuHistory('render-01')).slice(-10)).toEqual(
      Array(10).fill(null),
    );
  });

  it('spreads each five-minute sample over its minutes', async () => {
    const { team, provider } = await createTeamWithOneComputer();
    const samples = [
      { time: getTime(-5 * MINUTE_MS), cpuPct: 10 },
      { time: getTime(), cpuPct: 20 },
    ];
    provider.overrides.set(HISTORY_REQUEST, () => Response.json({ samples }));

    expect(listCpuPcts(await team.getCpuHistory('render-01')).slice(-11)).toEqual([
      null,
      ...Array(5).fill(10),
      ...Array(5).fill(20),
    ]);
  });

  it.each([
    { elapsedMs: 29_999, expectedCount: 1 },
    { elapsedMs: 30_000, expectedCount: 2 },
  ])(
    'takes $expectedCount provider requests for two views $elapsedMs ms apart',
    async ({ elapsedMs, expectedCount }) => {
      const { team, provider } = await createTeamWithOneComputer();

      await team.getCpuHistory('render-01');
      server.clock.advanceTime(elapsedMs);
      await team.getCpuHistory('render-01');

      expect(provider.countRequests(HISTORY_REQUEST)).toBe(expectedCount);
    },
  );

  it('keeps the last copy while the link is failing', async () => {
    const { team, provider } = await createTeamWithOneComputer();
    const { samples } = await team.getCpuHistory('render-01');

    provider.account.isDown = true;
    await advanceAndRunJobs(server, MINUTE_MS);

    expect((await team.getCpuHistory('render-01')).samples.slice(0, -1)).toEqual(samples.slice(1));
  });

  it('marks a quick stop and start, and only the time between them as stopped', async () => {
    const { team } = await createTeamWithOneComputer();
    for (const action of ['stop', 'start']) {
      await team.runAction('render-01', action);
      await advanceAndRunJobs(server, TRANSITION_MS);
    }

    const [start, end] = [getTime(-TRANSITION_MS), getTime()];
    expect(await team.getCpuHistory('render-01')).toMatchObject({
      markers: [
        { kind: 'stopped', time: start },
        { kind: 'started', time: end },
      ],
      stoppedPeriods: [{ start, end }],
    });
  });

  it('does not mark as stopped the time after a Start that found the computer running', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);

    for (const [action, exitstatus] of [
      ['stop', 'OK'],
      ['start', 'VM 101 already running'],
      ['stop', 'OK'],
    ]) {
      await team.runAction('render-01', action);
      proxmox.finishTask({ exitstatus });
      await advanceAndRunJobs(server);
    }

    expect((await team.getCpuHistory('render-01')).stoppedPeriods).toEqual([]);
  });

  it('does not mark the time before the first listing as stopped', async () => {
    const { team } = await createLinkedTeam(server);

    await advanceAndRunJobs(server, MINUTE_MS);

    expect((await team.getCpuHistory('render-02')).stoppedPeriods).toEqual([
      { start: getTime(-MINUTE_MS), end: getTime() },
    ]);
  });
});

describe('stored averages', () => {
  it('average the listings of five minutes, and leave a gap without any', async () => {
    const { team, provider } = await createTeamWithOneComputer();
    for (const cpuPct of [10, 25]) {
      provider.setListing([{ id: 'render-01', state: 'running', cpuPct }]);
      await advanceAndRunJobs(server, MINUTE_MS);
    }

    await advanceAndRunJobs(server, 8 * MINUTE_MS);

    expect(listCpuPcts(await team.getCpuHistory('render-01', { range: 'day' })).slice(-2)).toEqual([
      17.5,
      null,
    ]);
  });

  it('cover a whole week after retention has run', async () => {
    const { team } = await createLinkedTeam(server);
    const { id: computerId } = await team.getComputer('render-02');
    const cpuPcts = Array.from(
      { length: (9.5 * DAY_MS) / CPU_AVERAGE_INTERVAL_MS },
      (_, index) => (index % 2) * 50,
    );
    await appendAverages(server.database, [{ computerId, startMs: getNowMs(), cpuPcts }]);

    await advanceAndRunJobs(server, 9.5 * DAY_MS);
    await deleteExpiredHistory(server.database, server.clock.now());

    expect(listCpuPcts(await team.getCpuHistory('render-02', { range: 'week' }))).toEqual(
      Array(7 * 48).fill(25),
    );
  });

  it("fill a new link's sparkline, which takes no provider request", async () => {
    const { team, provider } = await createTeamWithOneComputer();
    const { id: computerId } = await team.getComputer('render-01');

    expect(await listSparklines(team, computerId)).toEqual([
      { computerId, cpuPcts: Array(12).fill(expect.any(Number)) },
    ]);
    expect(provider.requests).toEqual([]);
  });

  it("are not returned for another team's computer", async () => {
    const [{ team }, { team: otherTeam }] = [
      await createLinkedTeam(server),
      await createLinkedTeam(server),
    ];

    expect(await listSparklines(team, (await otherTeam.getComputer('render-01')).id)).toEqual([]);
  });
});
