import { searchCurrencies } from './currency-search';

it.each([
  ['jod', 'JOD'],
  ['yen', 'JPY'],
  ['Sweden', 'SEK'],
  ['all', 'ALL'],
  ['usa', 'USD'],
  ['dollars', 'USD'],
  ['€', 'EUR'],
  ['British pounds', 'GBP'],
])('finds %j as %s first', (searchText, expected) => {
  expect(searchCurrencies(searchText, [])[0].code).toBe(expected);
});

it("lists the user's own currencies first", () => {
  expect(searchCurrencies('', ['JOD'])[0].code).toBe('JOD');
});
