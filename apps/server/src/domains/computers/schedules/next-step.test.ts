import { describe, expect, it } from 'vitest';
import { getNextCheckAt, getNextStep } from './next-step';
import { getNextOccurrence } from './occurrences';

const DAYS = { Mon: '2025-03-10', Tue: '2025-03-11', Wed: '2025-03-12' };

function parseTime(text) {
  const [day, time] = text.split(' ');
  return new Date(`${DAYS[day]}T${time}Z`);
}

function formatTime(date) {
  return `${date.toUTCString().slice(0, 3)} ${date.toISOString().slice(11, 16)}`;
}

/**
 * Checks a schedule that was saved on Monday at noon whenever it is due between `from` and `until`,
 * and returns its steps. `changes` maps a time to a change of the computer's conditions.
 */
function simulateSchedule({ settings, from = 'Mon 12:00', until = 'Tue 12:00', changes = {} }) {
  const base = {
    startTime: '08:00',
    stopTime: '19:00',
    weekdays: [1, 2, 3],
    timeZone: 'UTC',
    ...settings,
  };
  const schedule = {
    ...base,
    nextStartAt: getNextOccurrence(base, 'start', parseTime('Mon 12:00')),
    nextStopAt: getNextOccurrence(base, 'stop', parseTime('Mon 12:00')),
    warnedStopAt: null,
    isStopPostponed: false,
  };
  const conditions = { state: 'running', isControllable: true, reservedUntil: null };
  const steps = [];
  let now = parseTime(from);
  while (now < parseTime(until)) {
    Object.assign(conditions, changes[formatTime(now)]);
    const step = getNextStep(schedule, conditions, now);
    if (step) {
      steps.push(`${formatTime(now)} ${step.effect} ${step.action}`);
      Object.assign(schedule, step.changes);
      if (step.effect === 'run') conditions.state = step.action === 'start' ? 'running' : 'stopped';
    } else {
      const changeTimes = Object.keys(changes)
        .map(parseTime)
        .filter(time => time > now);
      now = new Date(Math.min(getNextCheckAt(schedule, now), ...changeTimes));
    }
  }
  return steps;
}

const reserveUntil = time => ({ reservedUntil: parseTime(time) });

it('warns, stops and starts at the scheduled times', () => {
  expect(simulateSchedule({})).toEqual([
    'Mon 18:45 warn stop',
    'Mon 19:00 run stop',
    'Tue 08:00 run start',
  ]);
});

it('neither warns of nor stops a computer that is already stopping', () => {
  const steps = simulateSchedule({
    changes: { 'Mon 18:44': { state: 'stopping' }, 'Mon 18:46': { state: 'stopped' } },
  });

  expect(steps).toEqual(['Mon 19:00 none stop', 'Tue 08:00 run start']);
});

it('warns for 15 minutes about a computer that is started shortly before its stop', () => {
  const changes = { 'Mon 17:00': { state: 'stopped' }, 'Mon 18:55': { state: 'running' } };

  expect(simulateSchedule({ changes, until: 'Tue 00:00' })).toEqual([
    'Mon 18:55 warn stop',
    'Mon 19:10 run stop',
  ]);
});

describe('with a reservation', () => {
  it('postpones a warned stop, and warns again when the reservation ends', () => {
    const steps = simulateSchedule({
      changes: { 'Mon 18:50': reserveUntil('Mon 21:00') },
      until: 'Tue 00:00',
    });

    expect(steps).toEqual([
      'Mon 18:45 warn stop',
      'Mon 18:50 postpone stop',
      'Mon 21:00 warn stop',
      'Mon 21:15 run stop',
    ]);
  });

  it('keeps the time of a stop that follows the end of the reservation', () => {
    const steps = simulateSchedule({
      changes: { 'Mon 17:00': reserveUntil('Mon 18:55') },
      until: 'Tue 00:00',
    });

    expect(steps).toEqual(['Mon 18:45 warn stop', 'Mon 19:00 run stop']);
  });

  it.each(['Tue 07:50', 'Tue 09:00'])(
    'drops the stop at the next start when it ends on %s',
    endTime => {
      const steps = simulateSchedule({ changes: { 'Mon 17:00': reserveUntil(endTime) } });

      expect(steps.slice(-2)).toEqual(['Tue 08:00 skip stop', 'Tue 08:00 none start']);
    },
  );

  it('stops once after a postponement that spans two stops', () => {
    const changes = { 'Mon 17:00': reserveUntil('Tue 20:00') };

    expect(
      simulateSchedule({ settings: { startTime: null }, changes, until: 'Wed 00:00' }),
    ).toEqual(['Mon 18:45 postpone stop', 'Tue 20:00 warn stop', 'Tue 20:15 run stop']);
  });
});

describe('after downtime', () => {
  it.each([
    ['Tue 08:15', 'run'],
    ['Tue 08:16', 'skip'],
  ])('maps a start that is first checked on %s to the effect %s', (from, effect) => {
    const changes = { [from]: { state: 'stopped' } };

    expect(simulateSchedule({ settings: { stopTime: null }, from, changes })).toEqual([
      `${from} ${effect} start`,
    ]);
  });

  it('still warns for 15 minutes before a late stop', () => {
    expect(simulateSchedule({ from: 'Mon 19:05', until: 'Tue 00:00' })).toEqual([
      'Mon 19:05 warn stop',
      'Mon 19:20 run stop',
    ]);
  });

  it('skips each missed occurrence in order', () => {
    expect(simulateSchedule({ from: 'Tue 09:00' })).toEqual([
      'Tue 09:00 skip stop',
      'Tue 09:00 skip start',
    ]);
  });
});

describe('with a failing link', () => {
  const failure = { 'Mon 18:58': { isControllable: false } };

  it('runs the action when the link recovers within 15 minutes', () => {
    const changes = { ...failure, 'Mon 19:04': { isControllable: true } };

    expect(simulateSchedule({ changes })).toContain('Mon 19:04 run stop');
  });

  it('does not fail a missed stop of a computer that is already stopped', () => {
    const changes = { 'Mon 20:00': { state: 'stopped', isControllable: false } };

    expect(simulateSchedule({ from: 'Mon 20:00', changes })).toContain('Mon 20:00 skip stop');
  });

  it('fails the action after 15 minutes', () => {
    expect(simulateSchedule({ changes: failure })).toContain('Mon 19:15 fail stop');
  });
});
