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

/** `Today`, `Yesterday`, a weekday within the last week, and a date before that. */
export function formatDay(timeMs: number, nowMs: number): string {
  const day = DateTime.fromMillis(timeMs).startOf('day');
  const today = DateTime.fromMillis(nowMs).startOf('day');
  const dayCount = Math.round(today.diff(day, 'days').days);
  if (dayCount === 0) return i18n.t('time.today');
  if (dayCount === 1) return i18n.t('time.yesterday');
  if (dayCount > 1 && dayCount < 7) return day.toLocaleString({ weekday: 'long' });
  const year = day.year === today.year ? undefined : 'numeric';
  return day.toLocaleString({ day: 'numeric', month: 'short', year });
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
