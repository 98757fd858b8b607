import { Settings } from 'luxon';
import { formatCalendarDate, formatMoney, getCurrencySymbol } from './format';

Settings.defaultLocale = 'en-GB';

it.each(['America/Los_Angeles', 'Asia/Tokyo'])('keeps 2024-09-01 as 1 September in %s', zone => {
  Settings.defaultZone = zone;
  expect(formatCalendarDate('2024-09-01', 'longDate')).toBe('1 September 2024');
});

it.each([
  ['0.3', 'EUR', '€0.30'],
  ['3200', 'JPY', '¥3,200'],
  ['1012.345', 'JOD', 'JOD\u00A01,012.345'],
  ['-3.25', 'USD', '-$3.25'],
  ['12345678901234567.89', 'EUR', '€12,345,678,901,234,567.89'],
  ['12.5', '', '12.5'],
])('formats %s %j as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

it.each([
  ['EUR', '€'],
  ['JOD', 'JOD'],
])('gives %s the symbol %s', (currency, expected) => {
  expect(getCurrencySymbol(currency)).toBe(expected);
});
