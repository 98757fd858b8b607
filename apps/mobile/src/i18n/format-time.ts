import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import { DateTime } from 'luxon';
import { i18n } from './i18n';

const JUST_NOW_THRESHOLD_MS = 5 * SECOND_MS;

function isSameDay(timeMs: number, otherTimeMs: number): boolean {
  return DateTime.fromMillis(timeMs).hasSame(DateTime.fromMillis(otherTimeMs), 'day');
}

/** `9:41 AM` or `09:41`, by the phone's locale. */
export function formatClockTime(timeMs: number): string {
  return DateTime.fromMillis(timeMs).toLocaleString(DateTime.TIME_SIMPLE);
}

/** The number of calendar days from `nowMs` to `timeMs`, which is negative for an earlier day. */
export function getDayOffset(timeMs: number, nowMs: number): number {
  const day = DateTime.fromMillis(timeMs).startOf('day');
  return Math.round(day.diff(DateTime.fromMillis(nowMs).startOf('day'), 'days').days);
}

function formatWeekdayOrDate(timeMs: number, nowMs: number): string {
  const day = DateTime.fromMillis(timeMs);
  if (Math.abs(getDayOffset(timeMs, nowMs)) < 7) return day.toLocaleString({ weekday: 'long' });
  const year = day.year === DateTime.fromMillis(nowMs).year ? undefined : 'numeric';
  return day.toLocaleString({ day: 'numeric', month: 'short', year });
}

/** `Today`, `Yesterday`, a weekday within a week, and otherwise a date. */
export function formatDay(timeMs: number, nowMs: number): string {
  const dayOffset = getDayOffset(timeMs, nowMs);
  if (dayOffset === 0) return i18n.t('time.today');
  return dayOffset === -1 ? i18n.t('time.yesterday') : formatWeekdayOrDate(timeMs, nowMs);
}

/** Within a sentence: `yesterday`, `today`, `tomorrow`, a weekday or a date. */
export function formatRelativeDay(timeMs: number, nowMs: number): string {
  const dayName = (['yesterday', 'today', 'tomorrow'] as const)[getDayOffset(timeMs, nowMs) + 1];
  return dayName ? i18n.t(`time.relativeDays.${dayName}`) : formatWeekdayOrDate(timeMs, nowMs);
}

/** Within a sentence: `today at 18:00` or `Monday at 8:00`. */
export function formatDayAndTime(timeMs: number, nowMs: number): string {
  const day = formatRelativeDay(timeMs, nowMs);
  return i18n.t('time.dayAndTime', { day, time: formatClockTime(timeMs) });
}

/** After "since" or "until": `18:00` today, and otherwise `tomorrow at 8:00`. */
export function formatRelativeTime(timeMs: number, nowMs: number): string {
  return isSameDay(timeMs, nowMs) ? formatClockTime(timeMs) : formatDayAndTime(timeMs, nowMs);
}

/** For a list row: the time today, and the day otherwise. */
export function formatTimeOrDay(timeMs: number, nowMs: number): string {
  return isSameDay(timeMs, nowMs) ? formatClockTime(timeMs) : formatDay(timeMs, nowMs);
}

/** `just now`, `8 s ago`, `5 min ago`, `2 hours ago` or `3 days ago`. */
export function formatAge(ageMs: number): string {
  if (ageMs < JUST_NOW_THRESHOLD_MS) return i18n.t('time.justNow');
  if (ageMs < MINUTE_MS) return i18n.t('time.secondsAgo', { count: Math.floor(ageMs / SECOND_MS) });
  if (ageMs < HOUR_MS) return i18n.t('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return i18n.t('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return i18n.t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
}

/** Rounds to the nearest unit, so that a new 7-day invite reads `Expires in 7 days`. */
export function formatExpiry(remainingMs: number): string {
  if (remainingMs < HOUR_MS) return i18n.t('time.expiry.soon');
  if (remainingMs < DAY_MS)
    return i18n.t('time.expiry.hours', { count: Math.round(remainingMs / HOUR_MS) });
  return i18n.t('time.expiry.days', { count: Math.round(remainingMs / DAY_MS) });
}

/** Dates cached content by a fixed time, so that a screen reader announces it only once. */
export function formatLastSeen(timeMs: number, nowMs: number): string {
  const time = formatClockTime(timeMs);
  if (isSameDay(timeMs, nowMs)) return i18n.t('time.lastSeenToday', { time });
  return i18n.t('time.lastSeenEarlier', { day: formatDay(timeMs, nowMs), time });
}
