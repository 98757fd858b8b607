import {
  ACTION_TIMEOUT_MS,
  FAILURE_REASON_MAX_LENGTH,
  TIMEOUT_RECOVERY_MS,
} from '@wardroom/contracts/computers';
import { changeTeamRoleEndpoint } from '@wardroom/contracts/teams';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createLinkedTeam } from '../../../../../../test/factories/computers';
import { TRANSITION_MS } from '../../../../../../test/fakes/test-provider';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';
import { auditEvents } from '../../../infrastructure/audit/tables';
import { runWithComputerLock } from '../locked-computer';
import { beginAction } from './run-action';
import { ACTION_LEASE_MS } from './track-action';

const START_REQUEST = 'POST /computers/render-02/start';

const server = await setUpComputersServer();

it.each([
  { action: 'start', name: 'render-02', during: 'starting', after: 'running' },
  { action: 'stop', name: 'render-01', during: 'stopping', after: 'stopped' },
  { action: 'restart', name: 'render-01', during: 'restarting', after: 'running' },
])(
  '$action moves the computer through $during to $after',
  async ({ action, name, during, after }) => {
    const { team } = await createLinkedTeam(server);

    const response = await team.runAction(name, action);
    await advanceAndRunJobs(server, TRANSITION_MS);

    expect(response).toMatchObject({
      state: during,
      lastAction: { kind: action, outcome: 'pending', actor: { id: team.admin.id } },
    });
    expect(await team.getComputer(name)).toMatchObject({
      state: after,
      lastAction: { outcome: 'succeeded' },
    });
  },
);

it.each([
  { action: 'start', name: 'render-01', state: 'running' },
  { action: 'stop', name: 'render-02', state: 'stopped' },
  { action: 'restart', name: 'render-02', state: 'stopped' },
])('rejects $action when the computer is $state', async ({ action, name }) => {
  const { team } = await createLinkedTeam(server);

  await expect(team.runAction(name, action)).rejects.toMatchObject({
    status: 409,
    code: 'invalid_computer_state',
  });
});

it('returns 403 for a member', async () => {
  const { team } = await createLinkedTeam(server);

  await expect(team.runAction('render-01', 'stop', team.member)).rejects.toMatchObject({
    status: 403,
  });
});

it('returns 403 for an admin who has just been made a member', async () => {
  const { team } = await createLinkedTeam(server);
  const params = { teamId: team.id, memberId: team.admin.id };
  await team.owner.request(changeTeamRoleEndpoint, { params, body: { role: 'member' } });

  await expect(team.runAction('render-01', 'stop', team.admin)).rejects.toMatchObject({
    status: 403,
  });
});

it('returns 404 for a non-member', async () => {
  const { team } = await createLinkedTeam(server);
  const nonMember = await server.createUser();

  await expect(team.runAction('render-01', 'stop', nonMember)).rejects.toMatchObject({
    status: 404,
  });
});

it('makes one provider call for 20 concurrent starts', async () => {
  const { team, provider } = await createLinkedTeam(server);

  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => team.runAction('render-02', 'start')),
  );

  expect(provider.countRequests(START_REQUEST)).toBe(1);
  expect(results.filter(result => result.reason?.status === 409)).toHaveLength(19);
});

it('rejects an action while the link is failing', async () => {
  const { team, provider } = await createLinkedTeam(server);
  provider.account.isDown = true;
  await advanceAndRunJobs(server);

  await expect(team.runAction('render-02', 'start')).rejects.toMatchObject({
    code: 'provider_link_failing',
  });
});

it('records an audit event', async () => {
  const { team } = await createLinkedTeam(server);

  const computer = await team.runAction('render-02', 'start');

  const events = await server.database
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.subjectId, computer.id));
  expect(events).toMatchObject([
    { action: 'computer.start_requested', actorId: team.admin.id, teamId: team.id },
  ]);
});

describe('when the provider responds with an error', () => {
  async function startWithResponse(status, message) {
    const { team, provider } = await createLinkedTeam(server);
    provider.overrides.set(START_REQUEST, () => Response.json({ message }, { status }));
    return { team, computer: await team.runAction('render-02', 'start') };
  }

  it("returns the computer to its state at once, with the provider's reason", async () => {
    const { computer } = await startWithResponse(409, 'Quota exceeded');

    expect(computer).toMatchObject({
      state: 'stopped',
      lastAction: { outcome: 'failed', failureReason: 'Quota exceeded' },
    });
  });

  it('reduces the reason to one line of bounded length', async () => {
    const { computer } = await startWithResponse(409, `No\0\nspace${'!'.repeat(5000)}`);

    expect(computer.lastAction.failureReason).toMatch(/^No space!+…$/);
    expect(computer.lastAction.failureReason).toHaveLength(FAILURE_REASON_MAX_LENGTH);
  });

  it.each([
    { status: 403, expected: 'ok' },
    { status: 409, expected: 'ok' },
    { status: 401, expected: 'failing' },
    { status: 500, expected: 'failing' },
  ])('leaves the link $expected after status $status', async ({ status, expected }) => {
    const { team } = await startWithResponse(status, 'Refused');

    expect((await team.getLink()).status).toBe(expected);
  });

  it('adopts the real state when the cached one was out of date', async () => {
    const { team, provider } = await createLinkedTeam(server);
    provider.changeExternally('render-02', 'start');

    const computer = await team.runAction('render-02', 'start');

    expect(computer).toMatchObject({ state: 'running', lastAction: { outcome: 'failed' } });
  });
});

it('tracks an action whose response was lost, without repeating the request', async () => {
  const { team, provider } = await createLinkedTeam(server);
  provider.overrides.set(START_REQUEST, async handleRequest => {
    await handleRequest();
    return new Response(null, { status: 504 });
  });

  await team.runAction('render-02', 'start');
  await advanceAndRunJobs(server, TRANSITION_MS);

  expect((await team.getComputer('render-02')).lastAction.outcome).toBe('succeeded');
  expect(provider.countRequests(START_REQUEST)).toBe(1);
});

describe('when the provider does not confirm a Stop', () => {
  async function createTeamWithUnconfirmedStop() {
    const { team, provider } = await createLinkedTeam(server);
    provider.overrides.set(
      'POST /computers/render-01/stop',
      () => new Response(null, { status: 502 }),
    );
    return { team, provider, computer: await team.runAction('render-01', 'stop') };
  }

  it('marks the pending action as unconfirmed', async () => {
    const { computer } = await createTeamWithUnconfirmedStop();

    expect(computer).toMatchObject({
      state: 'stopping',
      lastAction: { outcome: 'pending', isUnconfirmed: true },
    });
  });

  it('keeps updating the metrics', async () => {
    const { team, provider } = await createTeamWithUnconfirmedStop();

    provider.setListing([{ ...provider.getReport('render-01'), cpuPct: 12.5 }]);
    await advanceAndRunJobs(server);

    expect(await team.getComputer('render-01')).toMatchObject({ state: 'stopping', cpuPct: 12.5 });
  });

  it('returns to running by itself, without offering Force stop', async () => {
    const { team } = await createTeamWithUnconfirmedStop();

    await advanceAndRunJobs(server, ACTION_TIMEOUT_MS);
    await advanceAndRunJobs(server, TIMEOUT_RECOVERY_MS);

    expect(await team.getComputer('render-01')).toMatchObject({
      state: 'running',
      forceStopUntil: null,
    });
  });
});

it('never sends an action whose instance died after the commit', async () => {
  const { team, provider } = await createLinkedTeam(server);
  const { id: computerId } = await team.getComputer('render-02');
  const request = { actorId: team.admin.id, command: 'start' };

  await runWithComputerLock(server.context, computerId, locked => beginAction(locked, request));
  await advanceAndRunJobs(server, ACTION_LEASE_MS);

  expect(provider.countRequests(START_REQUEST)).toBe(0);
  expect((await team.getComputer('render-02')).lastAction.isUnconfirmed).toBe(true);
});

it('rejects an action on a view-only link', async () => {
  const { team } = await createLinkedTeam(server, {
    kind: 'proxmox',
    accountName: 'dev-view-only',
  });

  await expect(team.runAction('render-01', 'stop')).rejects.toMatchObject({
    code: 'provider_link_view_only',
  });
});
