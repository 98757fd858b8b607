import { DAY_MS } from '@wardroom/contracts/common';
import { ACTIVITY_PAGE_SIZE, ACTIVITY_RETENTION_MS } from '@wardroom/contracts/computers';
import { describe, expect, it } from 'vitest';
import { createComputersTeam, createLinkedTeam } from '../../../../../test/factories/computers';
import { createFleet } from '../../../../../test/factories/providers';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../test/server/computers-server';
import { deleteExpiredHistory } from './retention';
import { computerEvents, externalChanges } from './tables';

const server = await setUpComputersServer();

describe('the list', () => {
  it("has no link and has the caller's role before a provider is linked", async () => {
    const team = await createComputersTeam(server);

    expect(await team.listComputers(team.member)).toEqual({
      links: [],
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

  it('is compressed for a client that accepts gzip', async () => {
    const { team } = await createLinkedTeam(server);

    const response = await fetch(`${server.url}/teams/${team.id}/computers`, {
      headers: {
        Authorization: `Bearer ${await team.member.getAccessToken()}`,
        'Accept-Encoding': 'gzip',
      },
    });

    expect(response.headers.get('Content-Encoding')).toBe('gzip');
  });

  it('shows an action at once when it is long enough to be cached', async () => {
    const { team } = await createLinkedTeam(server, { fleet: createFleet(200) });

    await team.runAction('render-01', 'stop');

    expect((await team.getComputer('render-01')).state).toBe('stopping');
  });

  it.each([
    { change: { cpuPct: 12.5 }, baseRevision: 1 },
    { change: { cpuPct: 12.5, name: 'renamed' }, baseRevision: 2 },
  ])(
    'has metrics with base revision $baseRevision after $change',
    async ({ change, baseRevision }) => {
      const { team, provider } = await createLinkedTeam(server);
      provider.setListing([{ ...provider.getReport('render-01'), ...change }]);
      await advanceAndRunJobs(server);

      expect(await team.listComputers(team.member, { metricsOnly: true })).toMatchObject({
        computers: [],
        metrics: [{ cpuPct: 12.5, revision: 2, baseRevision }],
      });
    },
  );

  it('shows the endpoint to the owner alone', async () => {
    const { team, provider } = await createLinkedTeam(server);

    expect((await team.getLink(team.owner)).endpoint).toBe(provider.credentials.endpoint);
    expect((await team.getLink(team.admin)).endpoint).toBeNull();
  });
});

describe('the detail', () => {
  it.each([
    {
      kind: 'ec2',
      expected: { region: expect.stringContaining('eu-west-1'), machineType: expect.any(String) },
    },
    { kind: 'proxmox', expected: { node: expect.any(String) } },
  ])('describes a computer on $kind, with its addresses', async ({ kind, expected }) => {
    const { team, provider } = await createLinkedTeam(server, { kind, fleet: createFleet(1) });
    await advanceAndRunJobs(server, 0);

    const detail = await team.getDetail('render-01');

    expect(detail).toMatchObject(expected);
    expect(detail.addresses).toContainEqual({
      address: provider.account.computers[0].privateAddress,
      isPublic: false,
    });
  });

  it('dates the state of a stopped computer from the action that stopped it', async () => {
    const { team } = await createLinkedTeam(server);
    await team.runAction('render-01', 'stop');
    await advanceAndRunJobs(server);
    const stoppedAt = server.clock.now().toISOString();

    await advanceAndRunJobs(server);

    expect(await team.getComputer('render-01')).toMatchObject({
      stateChangedAt: stoppedAt,
      lastAction: { finishedAt: stoppedAt },
    });
  });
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
    await server.database.insert(externalChanges).values(Array(ACTIVITY_PAGE_SIZE).fill(change));

    expect((await team.getDetail('render-02')).activity).toHaveLength(ACTIVITY_PAGE_SIZE);
  });

  it('pages through entries of one time without a repeat or an omission', async () => {
    const { team } = await createLinkedTeam(server);
    const { id: computerId } = await team.runAction('render-02', 'start');
    const now = server.clock.now();
    const change = { computerId, kind: 'stopped', observedAt: now };
    await server.database.insert(externalChanges).values(Array(ACTIVITY_PAGE_SIZE).fill(change));
    const event = { computerId, kind: 'silenced', occurredAt: now };
    await server.database.insert(computerEvents).values(event);

    const firstPage = await team.listActivity('render-02');
    const secondPage = await team.listActivity('render-02', { cursor: firstPage.nextCursor });

    const entryIds = [...firstPage.activity, ...secondPage.activity].map(entry => entry.id);
    expect(new Set(entryIds).size).toBe(ACTIVITY_PAGE_SIZE + 2);
    expect(secondPage).toMatchObject({ activity: { length: 2 }, nextCursor: null });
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
    await deleteExpiredHistory(server.database, server.clock.now());

    expect((await team.getDetail('render-02')).activity).toHaveLength(expectedCount);
  });
});
