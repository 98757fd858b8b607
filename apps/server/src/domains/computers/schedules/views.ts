import type { Schedule, StopStatus } from '@wardroom/contracts/computers';
import { eq, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { computers, schedules, type ScheduleRow } from '../tables';

function getStopStatus({ isStopPostponed, warnedStopAt }: ScheduleRow): StopStatus {
  if (isStopPostponed) return 'postponed';
  return warnedStopAt ? 'warned' : 'planned';
}

function toSchedule(row: ScheduleRow): Schedule {
  return {
    startTime: row.startTime,
    stopTime: row.stopTime,
    weekdays: row.weekdays,
    timeZone: row.timeZone,
    nextStartAt: row.nextStartAt?.toISOString() ?? null,
    nextStopAt: (row.warnedStopAt ?? row.nextStopAt)?.toISOString() ?? null,
    stopStatus: getStopStatus(row),
  };
}

/** By computer id. `condition` may refer to `computers`. */
export async function loadSchedules(
  { database }: ServerContext,
  condition: SQL,
): Promise<Map<string, Schedule>> {
  const rows = await database
    .select({ schedule: schedules })
    .from(schedules)
    .innerJoin(computers, eq(computers.id, schedules.computerId))
    .where(condition);
  return new Map(rows.map(({ schedule }) => [schedule.computerId, toSchedule(schedule)]));
}
