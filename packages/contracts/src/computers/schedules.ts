import { z } from 'zod';
import { createTolerantEnumSchema, MINUTE_MS, timestampSchema } from '../common';

export const STOP_WARNING_MS = 15 * MINUTE_MS;
/** An occurrence that is later than this is skipped. */
export const SCHEDULE_MAX_DELAY_MS = 15 * MINUTE_MS;

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time as HH:mm');

export const scheduleSettingsSchema = z.object({
  startTime: timeOfDaySchema.nullable(),
  /** A time before `startTime` falls on the day after each of `weekdays`. */
  stopTime: timeOfDaySchema.nullable(),
  /** 1 is Monday and 7 is Sunday. */
  weekdays: z.array(z.int().min(1).max(7)).max(7),
  /** An IANA name, such as `Europe/Stockholm`. */
  timeZone: z.string().max(64),
});
export type ScheduleSettings = z.infer<typeof scheduleSettingsSchema>;

const stopStatusSchema = createTolerantEnumSchema(['planned', 'warned', 'postponed'], 'planned');
export type StopStatus = z.infer<typeof stopStatusSchema>;

export const scheduleSchema = scheduleSettingsSchema.extend({
  nextStartAt: timestampSchema.nullable(),
  /** Later than `stopTime` when the warning was late, as after a reservation. */
  nextStopAt: timestampSchema.nullable(),
  stopStatus: stopStatusSchema,
});
export type Schedule = z.infer<typeof scheduleSchema>;

export function findScheduleIssue({
  startTime,
  stopTime,
  weekdays,
}: ScheduleSettings): 'no_times' | 'equal_times' | 'no_weekdays' | undefined {
  if (startTime === stopTime) return startTime === null ? 'no_times' : 'equal_times';
  return weekdays.length === 0 ? 'no_weekdays' : undefined;
}

export function isOvernightSchedule({ startTime, stopTime }: ScheduleSettings): boolean {
  return startTime !== null && stopTime !== null && stopTime < startTime;
}
