import { isOvernightSchedule, type ScheduleSettings } from '@wardroom/contracts/computers';
import { DateTime } from 'luxon';

export type ScheduledAction = 'start' | 'stop';

/** From yesterday, whose overnight stop can be in the future, to the same weekday next week. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

/**
 * The first occurrence later than `after`, or null when the schedule has no such action. A day has at
 * most one: a time that daylight saving repeats is its first instance, and one that it removes moves
 * forward by the gap.
 */
export function getNextOccurrence(
  settings: ScheduleSettings,
  action: ScheduledAction,
  after: Date,
): Date | null {
  const time = action === 'start' ? settings.startTime : settings.stopTime;
  if (time === null) return null;
  const [hour, minute] = time.split(':').map(Number);
  const delayDays = action === 'stop' && isOvernightSchedule(settings) ? 1 : 0;
  const noon = DateTime.fromJSDate(after, { zone: settings.timeZone })
    .set({ hour: 12 })
    .startOf('hour');

  const occurrences = DAY_OFFSETS.filter(days =>
    settings.weekdays.includes(noon.plus({ days }).weekday),
  ).map(days => {
    const instances = noon
      .plus({ days: days + delayDays })
      .set({ hour, minute })
      .getPossibleOffsets();
    return new Date(Math.min(...instances.map(instance => instance.toMillis())));
  });
  return occurrences.find(occurrence => occurrence > after) ?? null;
}
