import { HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';
import { saveScheduleEndpoint } from '@wardroom/contracts/computers';
import { and, eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createSharedComputer,
  listNoticeKinds,
} from '../../../../../../test/factories/reservations';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';
import { auditEvents } from '../../../infrastructure/audit/tables';

const server = await setUpComputersServer();

const DAILY = { weekdays: [1, 2, 3, 4, 5, 6, 7], timeZone: 'UTC' };
const STOP_REQUEST = 'POST /computers/render-01/stop';
const START_REQUEST = 'POST /computers/render-02/start';

/** Schedules `action` for an hour from now, on a computer whose state allows it. */
async function createScheduledComputer(action) {
  const team = await createSharedComputer(server, action === 'stop' ? 'render-01' : 'render-02');
  const time = new Date(server.clock.now().getTime() + HOUR_MS).toISOString().slice(11, 16);
  await team.saveSchedule({ ...DAILY, [`${action}Time`]: time });
  return team;
}

/** Saves the same schedule for all computers, of which 5 are running and 3 are stopped. */
async function createScheduledTeam(action) {
  const team = await createScheduledComputer(action);
  const { schedule } = await team.getComputer();
  for (const { id: computerId } of (await team.listComputers()).computers)
    await team.admin.request(saveScheduleEndpoint, { params: { computerId }, body: schedule });
  return team;
}

async function advanceMinutes(...minuteCounts) {
  for (const minuteCount of minuteCounts) await advanceAndRunJobs(server, minuteCount * MINUTE_MS);
}

describe('saving', () => {
  it.each([
    ['no time', {}],
    ['equal times', { startTime: '08:00', stopTime: '08:00' }],
    ['no weekday', { startTime: '08:00', weekdays: [] }],
    ['an unknown time zone', { startTime: '08:00', timeZone: 'Mars/Olympus' }],
  ])('rejects a schedule with %s', async (_title, settings) => {
    const { saveSchedule } = await createSharedComputer(server, 'render-01');

    await expect(saveSchedule({ ...DAILY, ...settings })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('keeps the fields that a change omits', async () => {
    const { owner, saveSchedule } = await createSharedComputer(server, 'render-01');
    await saveSchedule({ ...DAILY, startTime: '08:00', stopTime: '19:00' });

    const { schedule } = await saveSchedule({ weekdays: [5, 1, 1] }, owner);

    expect(schedule).toMatchObject({ startTime: '08:00', stopTime: '19:00', weekdays: [1, 5] });
  });

  it('runs nothing after its removal', async () => {
    const { provider, removeSchedule } = await createScheduledComputer('start');

    await removeSchedule();
    await advanceMinutes(60);

    expect(provider.countRequests(START_REQUEST)).toBe(0);
  });
});

describe('running', () => {
  it('warns the team 15 minutes before a stop', async () => {
    const { member, listMessages } = await createScheduledComputer('stop');

    await advanceMinutes(45);

    const stopsAt = new Date(server.clock.now().getTime() + 15 * MINUTE_MS).toISOString();
    expect(await listMessages('stop_warning')).toMatchObject([
      { senderId: null, systemEvent: { stopsAt } },
    ]);
    expect(await listNoticeKinds(member)).toEqual(['stop_warning']);
  });

  it('posts one warning for the running computers that stop at the same time', async () => {
    const { admin, listMessages } = await createScheduledTeam('stop');

    await advanceMinutes(45);

    expect(await listMessages('stop_warning')).toMatchObject([
      { body: '5 computers are scheduled to stop in 15 minutes', systemEvent: { otherCount: 4 } },
    ]);
    expect(await listNoticeKinds(admin)).toEqual(Array(5).fill('stop_warning'));
  });

  it('records a scheduled stop in the activity and the audit log, without an alert', async () => {
    const { params, listActivity, listAlerts } = await createScheduledComputer('stop');

    await advanceMinutes(45, 15, 1);

    const isAudited = and(
      eq(auditEvents.subjectId, params.computerId),
      eq(auditEvents.action, 'computer.stop_requested'),
    );
    expect((await listActivity())[0]).toMatchObject({
      kind: 'stop',
      isScheduled: true,
      outcome: 'succeeded',
    });
    expect(await server.database.$count(auditEvents, isAudited)).toBe(1);
    expect(await listAlerts()).toEqual([]);
  });

  it('sends a rejected start once across two instances and a restart, and raises an alert', async () => {
    const { provider, listAlerts } = await createScheduledComputer('start');
    provider.overrides.set(START_REQUEST, () =>
      Response.json({ message: 'No capacity' }, { status: 409 }),
    );
    await server.startInstance();

    await advanceMinutes(60);
    await server.restartServer();
    await advanceMinutes(1);

    expect(provider.countRequests(START_REQUEST)).toBe(1);
    expect(await listAlerts()).toMatchObject([{ kind: 'scheduled_start_failed' }]);
  });

  it('raises one alert for the starts that a failing link prevents', async () => {
    const { provider, listAlerts } = await createScheduledTeam('start');
    provider.account.isDown = true;

    await advanceMinutes(1, 5, 70);

    expect(await listAlerts()).toMatchObject([
      { kind: 'scheduled_start_failed', computers: { length: 3 } },
      { kind: 'link_failing' },
    ]);
  });

  it('shows an occurrence that was missed by 16 minutes as skipped', async () => {
    const { provider, listActivity } = await createScheduledComputer('start');

    await advanceMinutes(76);

    expect((await listActivity())[0]).toMatchObject({ type: 'event', kind: 'start_skipped' });
    expect(provider.countRequests(START_REQUEST)).toBe(0);
  });

  it('postpones a warned stop for a reservation', async () => {
    const { provider, reserveComputer, getComputer } = await createScheduledComputer('stop');
    await advanceMinutes(45);

    await reserveComputer();
    await advanceMinutes(0, 15);

    expect((await getComputer()).schedule.stopStatus).toBe('postponed');
    expect(provider.countRequests(STOP_REQUEST)).toBe(0);
  });

  it('warns again and then stops after the reservation has ended', async () => {
    const { provider, reserveComputer, listMessages } = await createScheduledComputer('stop');
    await advanceMinutes(45);
    await reserveComputer();

    await advanceMinutes(0, 120, 15);

    expect(await listMessages('stop_warning')).toHaveLength(2);
    expect(provider.countRequests(STOP_REQUEST)).toBe(1);
  });
});
