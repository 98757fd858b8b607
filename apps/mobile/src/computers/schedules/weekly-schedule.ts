import {
  isOvernightSchedule,
  type Computer,
  type Price,
  type ScheduleSettings,
} from '@wardroom/contracts/computers';
import Big from 'big.js';
import { DateTime, Duration } from 'luxon';
import { formatClockTime } from '../../i18n/format-time';
import { i18n } from '../../i18n/i18n';
import { formatMoney } from '../../receipts/format';

/** In hours after midnight. */
interface DayPeriod {
  startHour: number;
  endHour: number;
}

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const HOURS_PER_WEEK = 168;
const HOURS_PER_MONTH = 730;

/** Read in the phone's zone, because Luxon formats any other through `formatToParts`. */
const REFERENCE_MONDAY = '2024-01-01';

/** The time of a running computer's scheduled stop, once the team has been warned of it. */
export function getWarnedStopAt({ state, schedule }: Computer): string | null {
  return state === 'running' && schedule?.stopStatus === 'warned' ? schedule.nextStopAt : null;
}

export function formatStopWarning(computer: Computer): string | null {
  const stopsAt = getWarnedStopAt(computer);
  return stopsAt && i18n.t('schedules.stopWarning', { time: formatClockTime(Date.parse(stopsAt)) });
}

function toHours(time: string): number {
  return Duration.fromISOTime(time).as('hours');
}

export function formatTimeOfDay(time: string): string {
  return DateTime.fromISO(`${REFERENCE_MONDAY}T${time}`).toLocaleString(DateTime.TIME_SIMPLE);
}

export function formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string {
  const day = DateTime.fromISO(REFERENCE_MONDAY).plus({ days: weekday - 1 });
  return day.toLocaleString({ weekday: width });
}

export function formatWeekdays(weekdays: number[]): string {
  const digits = weekdays.join('');
  if (digits === '1234567') return i18n.t('schedules.everyDay');
  if (digits === '12345') return i18n.t('schedules.weekdays');
  if (weekdays.length === 1)
    return i18n.t('schedules.everyWeekday', { weekday: formatWeekday(Number(digits), 'long') });
  return weekdays.map(weekday => formatWeekday(weekday, 'short')).join(', ');
}

/** Such as `Weekdays, 8:00 to 19:00`. */
export function formatSchedule({ weekdays, startTime, stopTime }: ScheduleSettings): string {
  const days = formatWeekdays(weekdays);
  const [start, stop] = [startTime, stopTime].map(time => time && formatTimeOfDay(time));
  if (start && stop) return i18n.t('schedules.summary.both', { days, start, stop });
  return start
    ? i18n.t('schedules.summary.start', { days, start })
    : i18n.t('schedules.summary.stop', { days, stop: stop ?? '' });
}

/** When the computer runs on `weekday`. A schedule with one time gives a period without length. */
export function getRunningPeriods(settings: ScheduleSettings, weekday: number): DayPeriod[] {
  const { weekdays, startTime, stopTime } = settings;
  const firstTime = startTime ?? stopTime;
  if (firstTime === null) return [];
  const startHour = toHours(firstTime);
  const endHour = toHours(stopTime ?? firstTime);
  if (!isOvernightSchedule(settings))
    return weekdays.includes(weekday) ? [{ startHour, endHour }] : [];
  return [
    ...(weekdays.includes(weekday === 1 ? 7 : weekday - 1) ? [{ startHour: 0, endHour }] : []),
    ...(weekdays.includes(weekday) ? [{ startHour, endHour: 24 }] : []),
  ];
}

/** Null unless the schedule both starts and stops the computer. */
export function getWeeklyRunningHours(settings: ScheduleSettings): number | null {
  if (!settings.startTime || !settings.stopTime) return null;
  return WEEKDAYS.flatMap(weekday => getRunningPeriods(settings, weekday)).reduce(
    (sum, { startHour, endHour }) => sum + endHour - startHour,
    0,
  );
}

/** Compared with a computer that never stops. It is an estimate, so it has no decimals. */
export function formatMonthlySaving(
  { amount, currency }: Price,
  weeklyRunningHours: number,
): string | undefined {
  const stoppedHours = HOURS_PER_MONTH * (1 - weeklyRunningHours / HOURS_PER_WEEK);
  const saving = new Big(amount).times(stoppedHours).toFixed(0);
  return saving === '0' ? undefined : formatMoney(saving, currency).replace(/\.0+/, '');
}
