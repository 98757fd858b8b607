import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@wardroom/contracts/common';
import { leaveTeamEndpoint } from '@wardroom/contracts/teams';
import { expect, it } from 'vitest';
import {
  createSharedComputer,
  listNoticeKinds,
} from '../../../../../../test/factories/reservations';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';

const server = await setUpComputersServer();
const createRunningComputer = () => createSharedComputer(server, 'render-01');

it("sends a member's reservation to the team", async () => {
  const { admin, member, reserveComputer } = await createRunningComputer();
  const socket = await admin.connectSocket();

  await reserveComputer(member);

  const { computer } = await socket.waitForEvent('computer.updated');
  expect(computer.reservation).toMatchObject({
    holder: { id: member.id },
    note: 'Shot 42',
    endsAt: new Date(server.clock.now().getTime() + 2 * HOUR_MS).toISOString(),
  });
});

it('rejects a reservation of more than 24 hours', async () => {
  const { member, reserveComputer } = await createRunningComputer();

  await expect(reserveComputer(member, { durationMinutes: 1441 })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

it('accepts one of two concurrent reservations', async () => {
  const { admin, member, reserveComputer } = await createRunningComputer();

  const results = await Promise.allSettled([reserveComputer(admin), reserveComputer(member)]);

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['computer_reserved']);
});

it('applies the note of a retry without posting a second message', async () => {
  const { member, reserveComputer, listMessages } = await createRunningComputer();
  await reserveComputer(member);
  server.clock.advanceTime(3000);

  const { reservation } = await reserveComputer(member, { note: 'Shot 43' });

  expect(reservation.note).toBe('Shot 43');
  expect(await listMessages('computer_reserved')).toHaveLength(1);
});

it('ends a reservation at its end time', async () => {
  const { reserveComputer, getComputer } = await createRunningComputer();
  await reserveComputer();

  await advanceAndRunJobs(server, 2 * HOUR_MS);

  expect((await getComputer()).reservation).toBeNull();
});

it('notifies the holder when an admin ends the reservation', async () => {
  const { admin, member, reserveComputer, endReservation } = await createRunningComputer();
  await reserveComputer(member);

  const { reservation } = await endReservation(admin);

  expect(reservation).toBeNull();
  expect(await listNoticeKinds(member)).toEqual(['reservation_revoked']);
});

it("returns forbidden when a member ends another user's reservation", async () => {
  const { admin, member, reserveComputer, endReservation } = await createRunningComputer();
  await reserveComputer(admin);

  await expect(endReservation(member)).rejects.toMatchObject({ code: 'forbidden' });
});

it('keeps the reservation when a request ends an earlier one', async () => {
  const { admin, params, reserveComputer, endReservation } = await createRunningComputer();
  await reserveComputer();
  params.reservationId = randomUUID();

  expect((await endReservation(admin)).reservation).not.toBeNull();
});

it("runs an admin's Stop and notifies only the holder", async () => {
  const { owner, member, reserveComputer, runAction } = await createRunningComputer();
  await reserveComputer(member);

  const { state } = await runAction('stop');

  expect(state).toBe('stopping');
  expect(await listNoticeKinds(member)).toEqual(['stop_requested']);
  expect(await listNoticeKinds(owner)).toEqual([]);
});

it('ends the reservation of a member who leaves the team', async () => {
  const { id: teamId, member, reserveComputer, getComputer } = await createRunningComputer();
  await reserveComputer(member);

  await member.request(leaveTeamEndpoint, { params: { teamId } });

  expect((await getComputer()).reservation).toBeNull();
});
