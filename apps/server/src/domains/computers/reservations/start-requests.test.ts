import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@wardroom/contracts/common';
import { leaveTeamEndpoint } from '@wardroom/contracts/teams';
import { expect, it, vi } from 'vitest';
import {
  createSharedComputer,
  listNoticeKinds,
} from '../../../../../../test/factories/reservations';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';

const server = await setUpComputersServer();

async function createPendingRequest() {
  const team = await createSharedComputer(server, 'render-02');
  await team.requestStart();
  return team;
}

async function waitForSettledRequest({ getStartRequest }, durationMs) {
  await advanceAndRunJobs(server, durationMs);
  await vi.waitUntil(async () => (await getStartRequest()).state !== 'pending', {
    timeout: 10_000,
    interval: 100,
  });
  return getStartRequest();
}

it("posts a card that holds ids and a body, as the member's message", async () => {
  const { member, params, listMessages } = await createPendingRequest();

  const [{ senderId, body, systemEvent }] = await listMessages('start_requested');

  const { computerId, requestId } = params;
  expect({ senderId, body }).toEqual({ senderId: member.id, body: 'Asked to start render-02' });
  expect(systemEvent).toEqual({
    kind: 'start_requested',
    actorId: member.id,
    computerId,
    requestId,
  });
});

it('applies the duration of a retry without posting a second card', async () => {
  const { member, requestStart, listMessages } = await createPendingRequest();

  const { startRequest } = await requestStart(member, { durationMinutes: 240 });

  expect(startRequest.durationMinutes).toBe(240);
  expect(await listMessages('start_requested')).toHaveLength(1);
});

it('rejects a second request for the same computer', async () => {
  const { params, requestStart } = await createPendingRequest();
  params.requestId = randomUUID();

  await expect(requestStart()).rejects.toMatchObject({ code: 'start_already_requested' });
});

it('rejects a request for a running computer', async () => {
  const { requestStart } = await createSharedComputer(server, 'render-01');

  await expect(requestStart()).rejects.toMatchObject({ code: 'invalid_computer_state' });
});

it('reserves the computer for the member once it runs, and notifies them', async () => {
  const team = await createPendingRequest();
  await team.runAction('start');

  const request = await waitForSettledRequest(team);

  expect(request).toMatchObject({ state: 'fulfilled', closedBy: { id: team.admin.id } });
  expect((await team.getComputer()).reservation).toMatchObject({
    holder: { id: team.member.id },
    note: 'Shot 42',
  });
  expect(await listNoticeKinds(team.member)).toEqual(['request_reserved']);
});

it('starts and reserves once with two admins and two instances', async () => {
  const team = await createPendingRequest();
  await server.startInstance();

  await Promise.allSettled([team.admin, team.owner].map(user => team.runAction('start', user)));
  await waitForSettledRequest(team);

  expect(team.provider.countRequests('POST /computers/render-02/start')).toBe(1);
  expect(await team.listMessages('computer_reserved')).toHaveLength(1);
});

it('reminds the admin when the reservation ends, and leaves the computer running', async () => {
  const team = await createPendingRequest();
  await team.runAction('start');
  await waitForSettledRequest(team);

  await advanceAndRunJobs(server, 2 * HOUR_MS);

  expect(await listNoticeKinds(team.admin)).toEqual(['stop_reminder']);
  expect((await team.getComputer()).state).toBe('running');
});

it('keeps a reservation that another user made after the request', async () => {
  const team = await createPendingRequest();
  await team.reserveComputer(team.owner);
  await team.runAction('start');

  await waitForSettledRequest(team);

  expect((await team.getComputer()).reservation.holder.id).toBe(team.owner.id);
  expect(await listNoticeKinds(team.member)).toEqual(['request_started']);
});

it.each([
  ['admin', 'declined', ['request_declined']],
  ['member', 'withdrawn', []],
])('marks a request that the %s cancels as %s', async (role, state, expectedNotices) => {
  const team = await createPendingRequest();

  await team.cancelStartRequest(team[role]);

  expect(await team.getStartRequest()).toMatchObject({ state });
  expect(await listNoticeKinds(team.member)).toEqual(expectedNotices);
});

it('expires a request after a day', async () => {
  const team = await createPendingRequest();

  expect(await waitForSettledRequest(team, DAY_MS)).toMatchObject({ state: 'expired' });
});

it('withdraws the request of a member who leaves the team', async () => {
  const { id: teamId, member, getStartRequest } = await createPendingRequest();

  await member.request(leaveTeamEndpoint, { params: { teamId } });

  expect(await getStartRequest()).toMatchObject({ state: 'withdrawn' });
});
