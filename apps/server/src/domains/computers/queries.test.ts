import { DAY_MS, MINUTE_MS } from '@wardroom/contracts/common';
import { ACTIVITY_MAX_COUNT, ACTIVITY_RETENTION_MS } from '@wardroom/contracts/computers';
import { describe, expect, it } from 'vitest';
import { createComputersTeam, createLinkedTeam } from '../../../../../test/factories/computers';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../test/server/computers-server';
import { deleteExpiredActivity } from './activity';
import { externalChanges } from './tables';

const server = await setUpComputersServer();

describe('the list', () => {
  it("has no link and names the caller's role before a provider is linked", async () => {
    const team = await createComputersTeam(server);

    expect(await team.listComputers(team.member)).toEqual({
      link: null,
      role: 'member',
      computers: [],
      serverTime: server.clock.now().toISOString(),
    });
  });

  it('is in natural order', async () => {
    const { team, provider } = await createLinkedTeam(server);
    provider.setListing(
      ['render-10', 'Render-3', 'render-2', 'build'].map(name => ({ id: name, name })),
    );
    await advanceAndRunJobs(server);

    const { computers } = await team.listComputers();

    expect(computers.map(computer => computer.name)).toEqual([
      'build',
      'render-2',
      'Render-3',
      'render-10',
    ]);
  });

  it('shows the endpoint to the owner alone', async () => {
    const { team, provider } = await createLinkedTeam(server);

    expect((await team.getLink(team.owner)).endpoint).toBe(provider.credentials.endpoint);
    expect((await team.getLink(team.admin)).endpoint).toBeNull();
  });
});

it.each([
  { resource: 'list', sendRequest: (team, user) => team.listComputers(user) },
  { resource: 'detail', sendRequest: (team, user) => team.getDetail('render-01', user) },
  { resource: 'CPU history', sendRequest: (team, user) => team.getCpuHistory('render-01', user) },
])('answers 404 when an outsider requests the $resource', async ({ sendRequest }) => {
  const { team } = await createLinkedTeam(server);

  await expect(sendRequest(team, await server.createUser())).rejects.toMatchObject({ status: 404 });
});

describe('activity', () => {
  it('lists actions and external changes, newest first', async () => {
    const { team, provider } = await createLinkedTeam(server);
    await team.runAction('render-02', 'start');
    await advanceAndRunJobs(server);
    provider.changeExternally('render-02', 'stop');
    await advanceAndRunJobs(server);

    const { activity } = await team.getDetail('render-02', team.member);

    expect(activity).toMatchObject([
      { type: 'external', kind: 'stopped' },
      { type: 'action', kind: 'start', outcome: 'succeeded', actor: { displayName: 'Admin' } },
    ]);
  });

  it.each([
    { name: 'render-02', action: 'start', kind: 'started' },
    { name: 'render-01', action: 'restart', kind: 'restarted' },
  ])('records an external $action once', async ({ name, action, kind }) => {
    const { team, provider } = await createLinkedTeam(server);

    provider.changeExternally(name, action);
    await advanceAndRunJobs(server);
    await advanceAndRunJobs(server);

    expect((await team.getDetail(name)).activity).toMatchObject([{ type: 'external', kind }]);
  });

  it('is limited in length', async () => {
    const { team } = await createLinkedTeam(server);
    const { id: computerId } = await team.runAction('render-02', 'start');
    const change = { computerId, kind: 'stopped', observedAt: server.clock.now() };
    await server.database.insert(externalChanges).values(Array(ACTIVITY_MAX_COUNT).fill(change));

    expect((await team.getDetail('render-02')).activity).toHaveLength(ACTIVITY_MAX_COUNT);
  });

  it.each([
    { ageMs: ACTIVITY_RETENTION_MS - DAY_MS, expectedCount: 2 },
    { ageMs: ACTIVITY_RETENTION_MS + 1, expectedCount: 0 },
  ])('keeps $expectedCount entries that are $ageMs ms old', async ({ ageMs, expectedCount }) => {
    const { team, provider } = await createLinkedTeam(server);
    await team.runAction('render-02', 'start');
    await advanceAndRunJobs(server);
    provider.changeExternally('render-02', 'stop');
    await advanceAndRunJobs(server);

    server.clock.advanceTime(ageMs);
    await deleteExpiredActivity(server.database, server.clock.now());

    expect((await team.getDetail('render-02')).activity).toHaveLength(expectedCount);
  });
});

describe('CPU history', () => {
  it('covers the hour before the first request', async () => {
    const { team } = await createLinkedTeam(server);

    const { samples } = await team.getCpuHistory('render-01');

    expect(samples.filter(sample => sample.cpuPct !== null)).toHaveLength(60);
  });

  it('has gaps for the minutes in which the computer was off', async () => {
    const { team, provider } = await createLinkedTeam(server);
    provider.changeExternally('render-01', 'stop');
    server.clock.advanceTime(10 * MINUTE_MS);

    const { samples } = await team.getCpuHistory('render-01');

    expect(samples.slice(-10).map(sample => sample.cpuPct)).toEqual(Array(10).fill(null));
  });

  it.each([
    { elapsedMs: 29_999, expectedCount: 1 },
    { elapsedMs: 30_000, expectedCount: 2 },
  ])(
    'makes $expectedCount provider requests for two views $elapsedMs ms apart',
    async ({ elapsedMs, expectedCount }) => {
      const { team, provider } = await createLinkedTeam(server);

      await team.getCpuHistory('render-01');
      server.clock.advanceTime(elapsedMs);
      await team.getCpuHistory('render-01');

      expect(provider.countRequests('GET /computers/render-01/cpu-history')).toBe(expectedCount);
    },
  );

  it('serves the last copy while the link is failing', async () => {
    const { team, provider } = await createLinkedTeam(server);
    const lastCopy = await team.getCpuHistory('render-01');

    provider.account.isDown = true;
    await advanceAndRunJobs(server);

    expect(await team.getCpuHistory('render-01')).toEqual(lastCopy);
  });

  it('is empty when the provider fails and no copy exists', async () => {
    const { team, provider } = await createLinkedTeam(server);
    provider.account.isDown = true;

    expect(await team.getCpuHistory('render-01')).toEqual({ samples: [], fetchedAt: null });
  });
});
