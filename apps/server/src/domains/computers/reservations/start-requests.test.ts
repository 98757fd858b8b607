import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';
import { ACTION_TIMEOUT_MS, reserveComputerEndpoint } from '@wardroom/contracts/computers';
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

const START_REQUEST = 'POST /computers/render-02/start';

async function createPendingRequest(providerOptions) {
  const team = await createSharedComputer(server, 'render-02', providerOptions);
  await team.requestStart();
  return team;
}

async function waitForClosedRequest({ getStartRequest }, durationMs) {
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

  const request = await waitForClosedRequest(team);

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
  await waitForClosedRequest(team);

  expect(team.provider.countRequests(START_REQUEST)).toBe(1);
  expect(await team.listMessages('computer_reserved')).toHaveLength(1);
});

it('reminds the admin when the reservation ends, and leaves the computer running', async () => {
  const team = await createPendingRequest();
  await team.runAction('start');
  await waitForClosedRequest(team);

  await advanceAndRunJobs(server, 2 * HOUR_MS);

  expect(await listNoticeKinds(team.admin)).toEqual(['stop_reminder']);
  expect((await team.getComputer()).state).toBe('running');
});

it('keeps a reservation that another user made after the request', async () => {
  const team = await createPendingRequest();
  await team.reserveComputer(team.owner);
  await team.runAction('start');

  await waitForClosedRequest(team);

  expect((await team.getComputer()).reservation.holder.id).toBe(team.owner.id);
  expect(await listNoticeKinds(team.member)).toEqual(['request_started']);
});

it('has no closedBy when a rejected Start precedes a start outside Wardroom', async () => {
  const team = await createPendingRequest();
  team.provider.overrides.set(START_REQUEST, () => new Response(null, { status: 409 }));
  await team.runAction('start');

  team.provider.changeExternally('render-02', 'start');

  expect(await waitForClosedRequest(team)).toMatchObject({ state: 'fulfilled', closedBy: null });
});

it('sets closedBy to the admin whose Start completes after its timeout', async () => {
  const team = await createPendingRequest({ getTransitionMs: () => ACTION_TIMEOUT_MS + MINUTE_MS });
  await team.runAction('start');

  await advanceAndRunJobs(server, ACTION_TIMEOUT_MS);

  expect((await waitForClosedRequest(team)).closedBy).toMatchObject({ id: team.admin.id });
});

it("fulfills a request whose id is that of another computer's reservation", async () => {
  const team = await createPendingRequest();
  const [{ id: computerId }] = (await team.listComputers()).computers;
  await team.member.request(reserveComputerEndpoint, {
    params: { computerId, reservationId: team.params.requestId },
    body: { durationMinutes: 120 },
  });

  await team.runAction('start');

  expect(await waitForClosedRequest(team)).toMatchObject({ state: 'fulfilled' });
});

it('sends no reminder to an admin who has left the team', async () => {
  const team = await createPendingRequest();
  await team.runAction('start');
  await waitForClosedRequest(team);
  await team.admin.request(leaveTeamEndpoint, { params: { teamId: team.id } });
  const [adminSocket, ownerSocket] = await Promise.all(
    [team.admin, team.owner].map(user => user.connectSocket()),
  );

  team.params.reservationId = team.params.requestId;
  await team.endReservation(team.member);
  await ownerSocket.waitForEvent('message.new');
  adminSocket.sendEvent({ type: 'ping' });
  await adminSocket.waitForEvent('pong');

  expect(adminSocket.events.map(event => event.type)).not.toContain('computer.notice');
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

  expect(await waitForClosedRequest(team, DAY_MS)).toMatchObject({ state: 'expired' });
});

it('withdraws the request of a member who leaves the team', async () => {
  const { id: teamId, member, getStartRequest } = await createPendingRequest();

  await member.request(leaveTeamEndpoint, { params: { teamId } });

  expect(await getStartRequest()).toMatchObject({ state: 'withdrawn' });
});
