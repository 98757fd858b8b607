import { DateTime } from 'luxon';

// A date is `YYYY-MM-DD` and a month is `YYYY-MM`, so both sort as strings. Neither has a time zone:
// Luxon parses and formats them in the phone's zone, where `new Date()` would parse them as UTC.

export function getCalendarDate(timeMs: number): string {
  return formatIsoDate(DateTime.fromMillis(timeMs));
}

export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function formatIsoDate(dateTime: DateTime): string {
  const date = dateTime.toISODate();
  if (date === null) throw new RangeError(`dateTime is invalid: ${dateTime.invalidReason}`);
  return date;
}

export function addMonths(month: string, monthCount: number): string {
  return getMonth(formatIsoDate(DateTime.fromISO(month).plus({ months: monthCount })));
}

export function countMonthsBetween(earlierMonth: string, laterMonth: string): number {
  const [earlier, later] = [DateTime.fromISO(earlierMonth), DateTime.fromISO(laterMonth)];
  return (later.year - earlier.year) * 12 + later.month - earlier.month;
}
