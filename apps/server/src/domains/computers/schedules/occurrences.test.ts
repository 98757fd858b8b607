import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, it } from 'vitest';
import { getNextOccurrence } from './occurrences';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const OFFICE_HOURS = {
  startTime: '08:00',
  stopTime: '19:00',
  weekdays: [1, 2, 3, 4, 5],
  timeZone: 'Europe/Stockholm',
};

function listOccurrences(changes, action, after, count) {
  let time = new Date(after);
  return Array.from({ length: count }, () => {
    time = getNextOccurrence({ ...OFFICE_HOURS, ...changes }, action, time);
    return time.toISOString().slice(0, 16);
  });
}

it('omits the days that are not selected', () => {
  expect(listOccurrences({}, 'start', '2025-03-13T07:00Z', 2)).toEqual([
    '2025-03-14T07:00',
    '2025-03-17T07:00',
  ]);
});

it('returns null for an action without a time', () => {
  expect(getNextOccurrence({ ...OFFICE_HOURS, startTime: null }, 'start', new Date(0))).toBeNull();
});

it("places an overnight stop on the day after the start's weekday", () => {
  const fridayNight = { startTime: '22:00', stopTime: '06:00', weekdays: [5] };

  expect(listOccurrences(fridayNight, 'stop', '2025-03-15T01:00Z', 2)).toEqual([
    '2025-03-15T05:00',
    '2025-03-22T05:00',
  ]);
});

it('moves a time that daylight saving removes forward by the gap', () => {
  expect(
    listOccurrences({ startTime: '02:30', weekdays: EVERY_DAY }, 'start', '2025-03-29T12:00Z', 2),
  ).toEqual(['2025-03-30T01:30', '2025-03-31T00:30']);
});

it.each([
  ['2025-10-25T12:00Z', '2025-10-26T00:30'],
  ['2025-10-26T01:05Z', '2025-10-27T01:30'],
])('uses only the first instance of a repeated time: after %s it is %s', (after, expected) => {
  expect(listOccurrences({ startTime: '02:30', weekdays: EVERY_DAY }, 'start', after, 1)).toEqual([
    expected,
  ]);
});

it('has one daily occurrence on each local date around a change of offset', () => {
  const transitions = fc.constantFrom(
    ['America/New_York', '2025-03-07'],
    ['America/New_York', '2025-10-31'],
    ['America/Santiago', '2025-04-03'],
    ['America/Santiago', '2025-09-05'],
    ['Australia/Lord_Howe', '2025-04-03'],
    ['Australia/Lord_Howe', '2025-10-02'],
  );
  const times = fc.tuple(
    fc.constantFrom('00', '01', '02', '03', '23'),
    fc.constantFrom('00', '15', '30', '59'),
  );

  fc.assert(
    fc.property(transitions, times, ([timeZone, after], timeParts) => {
      const settings = { timeZone, startTime: timeParts.join(':'), weekdays: EVERY_DAY };
      const days = listOccurrences(settings, 'start', after, 5).map(
        time => DateTime.fromISO(`${time}Z`, { zone: timeZone }).ordinal,
      );
      expect(days.map(day => day - days[0])).toEqual([0, 1, 2, 3, 4]);
    }),
    { seed: 1 },
  );
});
