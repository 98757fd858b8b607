import { formatMonthlySaving, getRunningPeriods, getWeeklyRunningHours } from './weekly-schedule';

it.each([
  ['08:00', '19:00', 55],
  ['22:00', '06:30', 42.5],
  [null, '19:00', null],
])('counts weekdays from %s to %s as %p hours', (startTime, stopTime, expected) => {
  expect(getWeeklyRunningHours({ startTime, stopTime, weekdays: [1, 2, 3, 4, 5] })).toBe(expected);
});

it("continues Sunday's overnight period on Monday", () => {
  const settings = { startTime: '22:00', stopTime: '06:00', weekdays: [7] };

  expect(getRunningPeriods(settings, 1)).toEqual([{ startHour: 0, endHour: 6 }]);
});

it('estimates the saving from the stopped share of a 730-hour month', () => {
  expect(formatMonthlySaving({ amount: '1.624', currency: 'USD' }, 84)).toBe('$593');
});
