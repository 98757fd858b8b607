import { SECOND_MS } from '@wardroom/contracts/common';
import {
  ACTION_TIMEOUT_MS,
  TIMEOUT_RECOVERY_MS,
  UNFINISHED_ACTION_WINDOW_MS,
} from '@wardroom/contracts/computers';
import { describe, expect, it } from 'vitest';
import { createLinkedTeam } from '../../../../../../test/factories/computers';
import { TRANSITION_MS } from '../../../../../../test/fakes/test-provider';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';
import { ACTION_LEASE_MS } from './track-action';

const server = await setUpComputersServer();

it.each([
  { action: 'start', name: 'render-02', expected: 'starting' },
  { action: 'restart', name: 'render-01', expected: 'restarting' },
])(
  'stays $expected when the task has succeeded and the report is stale',
  async ({ action, name, expected }) => {
    const { team, provider } = await createLinkedTeam(server);
    const staleReport = provider.getReport(name);
    provider.overrides.set(`GET /computers/${name}`, () => Response.json(staleReport));

    await team.runAction(name, action);
    await advanceAndRunJobs(server);

    expect((await team.getComputer(name)).state).toBe(expected);
  },
);

it('finishes an action after a server restart', async () => {
  const { team } = await createLinkedTeam(server);
  await team.runAction('render-02', 'start');

  await server.restartServer();
  await advanceAndRunJobs(server, TRANSITION_MS);

  expect((await team.getComputer('render-02')).state).toBe('running');
});

it('finishes an action whose check never returned, once the lease expires', async () => {
  const { team, provider } = await createLinkedTeam(server);
  await team.runAction('render-02', 'start');
  provider.overrides.set('GET /computers/render-02', () => new Promise(() => {}));
  server.clock.advanceTime(SECOND_MS);
  await expect.poll(() => provider.countRequests('GET /computers/render-02')).toBe(1);
  provider.overrides.clear();

  await advanceAndRunJobs(server, ACTION_LEASE_MS);

  expect((await team.getComputer('render-02')).state).toBe('running');
});

it('starts every check although the earlier ones hang', async () => {
  const { team, provider } = await createLinkedTeam(server);
  const names = Array.from({ length: 21 }, (_, index) => `node-${index}`);
  provider.setListing(names.map(name => ({ id: name, name, state: 'stopped' })));
  await advanceAndRunJobs(server);
  provider.overrides.set('GET /tasks/hanging', () => new Promise(() => {}));
  for (const name of names) {
    provider.overrides.set(`POST /computers/${name}/start`, () =>
      Response.json({ taskId: 'hanging' }),
    );
    await team.runAction(name, 'start');
  }

  server.clock.advanceTime(SECOND_MS);

  await expect.poll(() => provider.countRequests('GET /tasks/hanging')).toBe(names.length);
});

it('does not time out an action that finished while no check ran', async () => {
  const { team } = await createLinkedTeam(server);
  await team.runAction('render-02', 'start');

  await advanceAndRunJobs(server, 2 * ACTION_TIMEOUT_MS);

  expect((await team.getComputer('render-02')).lastAction.outcome).toBe('succeeded');
});

it('keeps the link ok and keeps tracking when a status check fails', async () => {
  const { team, provider } = await createLinkedTeam(server);
  provider.overrides.set('GET /computers/render-02', () => new Response(null, { status: 500 }));

  await team.runAction('render-02', 'start');
  await advanceAndRunJobs(server, TRANSITION_MS);

  expect(await team.getDetail('render-02')).toMatchObject({
    link: { status: 'ok' },
    computer: { state: 'starting' },
  });
});

it('times out while the provider is down', async () => {
  const { team, provider } = await createLinkedTeam(server);
  await team.runAction('render-01', 'stop');
  provider.account.isDown = true;

  await advanceAndRunJobs(server, ACTION_TIMEOUT_MS);

  expect((await team.getComputer('render-01')).errorReason).toBe('stop_timed_out');
});

describe('after a timeout', () => {
  async function createTeamWithTimeout() {
    const { team, provider } = await createLinkedTeam(server);
    await team.runAction('qa-windows', 'start');
    await advanceAndRunJobs(server, ACTION_TIMEOUT_MS);
    return { team, provider };
  }

  it('keeps the error while the provider reports the same state', async () => {
    const { team } = await createTeamWithTimeout();

    await advanceAndRunJobs(server);

    expect(await team.getComputer('qa-windows')).toMatchObject({
      state: 'error',
      errorReason: 'start_timed_out',
      lastAction: { outcome: 'timed_out' },
    });
  });

  it('allows no action', async () => {
    const { team } = await createTeamWithTimeout();

    await expect(team.runAction('qa-windows', 'start')).rejects.toMatchObject({ status: 409 });
  });

  it('recovers when the provider reports a different state', async () => {
    const { team, provider } = await createTeamWithTimeout();
    provider.setListing([{ id: 'qa-windows', state: 'running' }]);

    await advanceAndRunJobs(server);

    expect(await team.getComputer('qa-windows')).toMatchObject({
      state: 'running',
      errorReason: null,
    });
  });

  it.each([
    { elapsedMs: TIMEOUT_RECOVERY_MS - 1, state: 'error' },
    { elapsedMs: TIMEOUT_RECOVERY_MS, state: 'stopped' },
  ])(
    'is $state when the provider has reported stopped for $elapsedMs ms',
    async ({ elapsedMs, state }) => {
      const { team } = await createTeamWithTimeout();

      await advanceAndRunJobs(server, elapsedMs);

      expect(await team.getComputer('qa-windows')).toMatchObject({
        state,
        lastAction: { outcome: 'timed_out' },
      });
    },
  );

  it('does not count the time of an outage toward the recovery', async () => {
    const { team, provider } = await createLinkedTeam(server);
    await team.runAction('qa-windows', 'start');
    provider.account.isDown = true;
    await advanceAndRunJobs(server, ACTION_TIMEOUT_MS);

    provider.account.isDown = false;
    await advanceAndRunJobs(server, TIMEOUT_RECOVERY_MS);

    expect((await team.getComputer('qa-windows')).state).toBe('error');
  });

  it.each([
    {
      elapsedMs: UNFINISHED_ACTION_WINDOW_MS - 1,
      lateAction: { kind: 'start', actor: { displayName: 'Admin' } },
    },
    { elapsedMs: UNFINISHED_ACTION_WINDOW_MS, lateAction: null },
  ])(
    'logs a start after $elapsedMs ms with the late action $lateAction',
    async ({ elapsedMs, lateAction }) => {
      const { team, provider } = await createTeamWithTimeout();
      provider.setListing([{ id: 'qa-windows', state: 'running' }]);

      await advanceAndRunJobs(server, elapsedMs);

      expect((await team.getDetail('qa-windows')).activity).toMatchObject([
        { type: 'external', kind: 'started', lateAction },
        { type: 'action', outcome: 'timed_out' },
      ]);
    },
  );

  it("adopts the provider's state on a recheck", async () => {
    const { team } = await createTeamWithTimeout();

    expect(await team.recheckComputer('qa-windows')).toMatchObject({
      state: 'stopped',
      errorReason: null,
    });
  });

  it("returns 403 for a member's recheck", async () => {
    const { team } = await createTeamWithTimeout();

    await expect(team.recheckComputer('qa-windows', team.member)).rejects.toMatchObject({
      status: 403,
    });
  });

  it('rejects a recheck that cannot reach the provider', async () => {
    const { team, provider } = await createTeamWithTimeout();
    provider.account.isDown = true;

    await expect(team.recheckComputer('qa-windows')).rejects.toMatchObject({
      code: 'provider_unreachable',
    });
  });
});

it('a recheck does not interrupt an action', async () => {
  const { team } = await createLinkedTeam(server);
  await team.runAction('render-02', 'start');

  expect((await team.recheckComputer('render-02')).state).toBe('starting');
});

it.each([
  { kind: 'proxmox', isRequestedOnly: false },
  { kind: 'hetzner', isRequestedOnly: true },
  { kind: 'ec2', isRequestedOnly: true },
])(
  'finishes a restart on $kind with isRequestedOnly $isRequestedOnly',
  async ({ kind, isRequestedOnly }) => {
    const { team } = await createLinkedTeam(server, { kind });

    await team.runAction('render-01', 'restart');
    await advanceAndRunJobs(server, 10 * SECOND_MS);

    expect((await team.getComputer('render-01')).lastAction).toMatchObject({
      outcome: 'succeeded',
      isRequestedOnly,
    });
  },
);
