import { Settings } from 'luxon';
import { formatAge, formatTimeOrDay } from './format-time';

Settings.defaultLocale = 'en-GB';
Settings.defaultZone = 'Europe/Stockholm';

it.each([
  [-60_000, 'just now'],
  [4999, 'just now'],
  [8000, '8 s ago'],
  [60_000, '1 min ago'],
  [3_600_000, '1 hour ago'],
  [172_800_000, '2 days ago'],
])('formats an age of %i ms as "%s"', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

it.each([
  ['2027-01-08T09:38Z', '10:38'],
  ['2027-01-07T22:59Z', 'Yesterday'],
  ['2027-01-02T12:00Z', 'Saturday'],
  ['2027-01-01T12:00Z', '1 Jan'],
  ['2026-12-28T12:00Z', '28 Dec 2026'],
])('formats %s in a list as "%s"', (time, expected) => {
  expect(formatTimeOrDay(Date.parse(time), Date.parse('2027-01-08T12:00Z'))).toBe(expected);
});
