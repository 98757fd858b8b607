import { searchTimeZones } from './time-zones';

it.each([
  ['mumbai', 'Asia/Kolkata'],
  ['são paulo', 'America/Sao_Paulo'],
  ['new', 'America/New_York'],
  ['sweden', 'Europe/Stockholm'],
  ['utc', 'UTC'],
])('finds "%s" as %s', (searchText, expected) => {
  expect(searchTimeZones(searchText, [])[0].name).toBe(expected);
});
