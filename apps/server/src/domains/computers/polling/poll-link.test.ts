import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import {
  COMPUTERS_PER_TEAM_MAX_COUNT,
  HIDDEN_COMPUTER_RETENTION_MS,
} from '@wardroom/contracts/computers';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createLinkedTeam } from '../../../../../../test/factories/computers';
import { TRANSITION_MS } from '../../../../../../test/fakes/test-provider';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';
import { deleteExpiredHistory } from '../retention';

const LISTING_REQUEST = 'GET /computers';

const server = await setUpComputersServer();

/** Excludes the listing that tested the link. */
function countPolls(provider) {
  return provider.countRequests(LISTING_REQUEST) - 1;
}

/** Makes the next listing read the provider's state at once, but respond only after the release. */
function holdListing(provider) {
  let releaseListing;
  const released = new Promise(resolve => (releaseListing = resolve));
  provider.overrides.set(LISTING_REQUEST, async handleRequest => {
    const response = await handleRequest();
    await released;
    return response;
  });
  return releaseListing;
}

describe('schedule', () => {
  it.each([
    { elapsedMs: 5 * SECOND_MS - 1, expected: 0 },
    { elapsedMs: 5 * SECOND_MS, expected: 1 },
  ])(
    'makes $expected listings within $elapsedMs ms for 10 concurrent refreshes',
    async ({ elapsedMs, expected }) => {
      const { team, provider } = await createLinkedTeam(server);

      await Promise.all(
        Array.from({ length: 10 }, () => team.listComputers(team.member, { refresh: true })),
      );
      await advanceAndRunJobs(server, elapsedMs);

      expect(countPolls(provider)).toBe(expected);
    },
  );

  it('makes one listing with two instances and no viewer', async () => {
    const { provider } = await createLinkedTeam(server);
    await server.startInstance();

    await advanceAndRunJobs(server, 5 * SECOND_MS);

    expect(countPolls(provider)).toBe(1);
  });
});

describe('a rate limit', () => {
  async function createRateLimitedTeam(retryAfter = '40') {
    const { team, provider } = await createLinkedTeam(server);
    provider.overrides.set(
      LISTING_REQUEST,
      () => new Response(null, { status: 429, headers: { 'Retry-After': retryAfter } }),
    );
    await advanceAndRunJobs(server, 5 * SECOND_MS);
    return { team, provider };
  }

  it.each([
    { elapsedMs: 40 * SECOND_MS - 1, expected: 1 },
    { elapsedMs: 40 * SECOND_MS, expected: 2 },
  ])(
    'makes $expected listings within $elapsedMs ms, across a restart',
    async ({ elapsedMs, expected }) => {
      const { provider } = await createRateLimitedTeam();

      await server.restartServer();
      await advanceAndRunJobs(server, elapsedMs);

      expect(countPolls(provider)).toBe(expected);
    },
  );

  it.each([
    { elapsedMs: MINUTE_MS, status: 'ok' },
    { elapsedMs: 2 * MINUTE_MS, status: 'failing' },
  ])('leaves the link $status after $elapsedMs ms', async ({ elapsedMs, status }) => {
    const { team } = await createRateLimitedTeam();

    await advanceAndRunJobs(server, elapsedMs);

    expect((await team.getLink()).status).toBe(status);
  });

  it('raises an alert during a delay of an hour, without another request', async () => {
    const { team, provider } = await createRateLimitedTeam('3600');

    await advanceAndRunJobs(server, 2 * MINUTE_MS);
    await advanceAndRunJobs(server, 2 * MINUTE_MS);

    expect(await team.listAlerts()).toMatchObject([{ kind: 'link_failing' }]);
    expect(countPolls(provider)).toBe(1);
  });
});

describe('a failing provider', () => {
  it('sets the link to failing and keeps the last values with their time', async () => {
    const { team, provider } = await createLinkedTeam(server);
    const { links, computers } = await team.listComputers();

    provider.account.isDown = true;
    await advanceAndRunJobs(server);

    expect(await team.listComputers()).toMatchObject({
      links: [
        { status: 'failing', failureReason: 'unreachable', lastSuccessAt: links[0].lastSuccessAt },
      ],
      computers,
    });
  });

  it('returns to ok on the next successful listing', async () => {
    const { team, provider } = await createLinkedTeam(server);
    provider.account.isDown = true;
    await advanceAndRunJobs(server);

    provider.account.isDown = false;
    await advanceAndRunJobs(server);

    expect(await team.getLink()).toMatchObject({ status: 'ok', failureReason: null });
  });

  it('starts every listing although the earlier ones hang', async () => {
    const linkedTeams = await Promise.all(
      Array.from({ length: 21 }, () => createLinkedTeam(server)),
    );
    for (const { provider } of linkedTeams) holdListing(provider);

    server.clock.advanceTime(5 * SECOND_MS);

    await expect
      .poll(() => linkedTeams.every(({ provider }) => countPolls(provider) === 1))
      .toBe(true);
    // A listing that had ended by timing out would have failed its link.
    const links = await Promise.all(linkedTeams.map(({ team }) => team.getLink()));
    expect(links.map(link => link.status)).not.toContain('failing');
  });
});

describe('applying a listing', () => {
  it('does not overwrite a state that was observed after the listing was requested', async () => {
    const { team, provider } = await createLinkedTeam(server);
    const releaseListing = holdListing(provider);
    server.clock.advanceTime(5 * SECOND_MS);
    await expect.poll(() => countPolls(provider)).toBe(1);
    await team.runAction('render-01', 'stop');
    server.clock.advanceTime(TRANSITION_MS);
    await expect.poll(() => team.getComputer('render-01')).toMatchObject({ state: 'stopped' });

    releaseListing();
    await advanceAndRunJobs(server, 0);

    expect((await team.getComputer('render-01')).state).toBe('stopped');
  });

  it('does not write the state during an action', async () => {
    const { team, provider } = await createLinkedTeam(server, { getTransitionMs: () => MINUTE_MS });
    await team.runAction('render-02', 'start');

    await advanceAndRunJobs(server, 5 * SECOND_MS);

    expect(countPolls(provider)).toBe(1);
    expect((await team.getComputer('render-02')).state).toBe('starting');
  });

  it('updates the metrics as a new revision', async () => {
    const { team, provider } = await createLinkedTeam(server);
    const { revision } = await team.getComputer('render-01');

    provider.setListing([{ ...provider.getReport('render-01'), cpuPct: 12.5 }]);
    await advanceAndRunJobs(server);

    expect(await team.getComputer('render-01')).toMatchObject({
      cpuPct: 12.5,
      revision: revision + 1,
      updatedAt: server.clock.now().toISOString(),
    });
  });

  it('hides a computer that a complete listing omits', async () => {
    const { team, provider } = await createLinkedTeam(server);

    provider.account.computersById.delete('render-01');
    await advanceAndRunJobs(server);

    expect(await team.getComputer('render-01')).toBeUndefined();
  });

  it.each([
    { hiddenMs: HIDDEN_COMPUTER_RETENTION_MS, name: 'render-01', entryCount: 1 },
    { hiddenMs: HIDDEN_COMPUTER_RETENTION_MS + 1, name: 'render-01', entryCount: 0 },
    { hiddenMs: MINUTE_MS, name: 'another-guest', entryCount: 0 },
  ])(
    'has $entryCount activity entries when its id returns as $name after $hiddenMs ms',
    async ({ hiddenMs, name, entryCount }) => {
      const { team, provider } = await createLinkedTeam(server);
      await team.runAction('render-01', 'stop');
      await advanceAndRunJobs(server);
      provider.setListing([]);
      await advanceAndRunJobs(server);
      await advanceAndRunJobs(server, hiddenMs);
      await deleteExpiredHistory(server.database, server.clock.now());

      provider.setListing([{ id: 'render-01', name, state: 'stopped' }]);
      await advanceAndRunJobs(server);

      expect((await team.getDetail(name)).activity).toHaveLength(entryCount);
    },
  );

  it('shows a transition that the provider reports', async () => {
    const { team, provider } = await createLinkedTeam(server, { kind: 'ec2' });
    provider.account.computersById
      .get('render-02')
      .beginAction('start', server.clock.now().getTime(), MINUTE_MS);

    await advanceAndRunJobs(server, 5 * SECOND_MS);

    expect(await team.getComputer('render-02')).toMatchObject({
      state: 'starting',
      lastAction: null,
    });
  });

  it('hides no computer when a row cannot be identified', async () => {
    const { team, provider } = await createLinkedTeam(server);

    provider.setListing([{ name: 'render-01' }]);
    await advanceAndRunJobs(server);

    expect((await team.listComputers()).computers).toHaveLength(8);
  });

  it('stores one computer for a repeated id', async () => {
    const { team, provider } = await createLinkedTeam(server);

    provider.setListing([{ id: 'duplicate' }, { id: 'duplicate' }]);
    await advanceAndRunJobs(server);

    expect((await team.listComputers()).computers).toHaveLength(1);
  });

  it('fails the link when the listing exceeds the limit on computers', async () => {
    const { team, provider } = await createLinkedTeam(server);

    provider.setListing(
      Array.from({ length: COMPUTERS_PER_TEAM_MAX_COUNT + 1 }, (_, index) => ({ id: `${index}` })),
    );
    await advanceAndRunJobs(server);

    expect((await team.getLink()).failureReason).toBe('response_invalid');
  });

  it('lists every computer whatever its optional fields hold', async () => {
    const { team, provider } = await createLinkedTeam(server);
    const value = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom('\0', '\uD800', -1, 1e308, 2 ** 31, 5e-324),
    );
    const state = fc.oneof(fc.constant('running'), value);
    const fields = fc.record({
      name: value,
      state,
      vcpus: value,
      memoryGb: value,
      cpuPct: value,
      memPct: value,
      uptimeSeconds: value,
    });
    const rows = fc.sample(fields, { seed: 1, numRuns: 200 });

    provider.setListing(rows.map((row, index) => ({ ...row, id: `${index}` })));
    await advanceAndRunJobs(server);

    expect((await team.listComputers()).computers).toHaveLength(rows.length);
  });
});
