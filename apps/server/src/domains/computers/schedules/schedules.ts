import { isDeepStrictEqual } from 'node:util';
import {
  findScheduleIssue,
  scheduleSettingsSchema,
  type Computer,
  type ScheduleSettings,
} from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import { IANAZone } from 'luxon';
import { AppError } from '../../../infrastructure/app-error';
import type { ServerContext } from '../../context';
import {
  requireControllableLink,
  requireControlRole,
  type ComputerRequest,
} from '../computer-rows';
import {
  changeComputer,
  publishRevision,
  recordComputerAudit,
  recordComputerEvent,
  type LockedComputer,
} from '../locked-computer';
import { schedules, type ScheduleRow } from '../tables';
import { getNextOccurrence } from './occurrences';
import { deleteStopWarnings } from './stop-warnings';

export async function findSchedule(locked: LockedComputer): Promise<ScheduleRow | undefined> {
  const [schedule] = await locked.transaction
    .select()
    .from(schedules)
    .where(eq(schedules.computerId, locked.computer.id));
  return schedule;
}

function mergeSettings(
  stored: ScheduleSettings | undefined,
  changes: Partial<ScheduleSettings>,
): ScheduleSettings {
  const settings = {
    startTime: null,
    stopTime: null,
    weekdays: [],
    timeZone: '',
    ...stored,
    ...changes,
  };
  const issue = findScheduleIssue(settings);
  if (issue) throw new AppError('invalid_request', `schedule is invalid: ${issue}`);
  if (!IANAZone.isValidZone(settings.timeZone))
    throw new AppError('invalid_request', `timeZone "${settings.timeZone}" is not an IANA zone`);
  return { ...settings, weekdays: [...new Set(settings.weekdays)].sort() };
}

async function recordScheduleChange(
  locked: LockedComputer,
  change: 'changed' | 'removed',
  actorId: string,
): Promise<void> {
  await deleteStopWarnings(locked);
  await publishRevision(locked);
  await recordComputerEvent(locked, `schedule_${change}`, actorId);
  await recordComputerAudit(locked, `schedule.${change}`, actorId);
}

/** A changed schedule has only occurrences that are later than the change. */
export function saveSchedule(
  context: ServerContext,
  request: ComputerRequest,
  changes: Partial<ScheduleSettings>,
): Promise<Computer> {
  const { computerId, userId: actorId } = request;
  return changeComputer(context, request, async (locked, { link, role }) => {
    requireControlRole(role);
    requireControllableLink(link);
    const storedSettings = scheduleSettingsSchema.optional().parse(await findSchedule(locked));
    const settings = mergeSettings(storedSettings, changes);
    if (isDeepStrictEqual(settings, storedSettings)) return;

    const { transaction, now } = locked;
    const row: ScheduleRow = {
      ...settings,
      computerId,
      updatedById: actorId,
      nextStartAt: getNextOccurrence(settings, 'start', now),
      nextStopAt: getNextOccurrence(settings, 'stop', now),
      warnedStopAt: null,
      isStopPostponed: false,
      nextCheckAt: now,
    };
    await transaction
      .insert(schedules)
      .values(row)
      .onConflictDoUpdate({ target: schedules.computerId, set: row });
    await recordScheduleChange(locked, 'changed', actorId);
  });
}

export function removeSchedule(
  context: ServerContext,
  request: ComputerRequest,
): Promise<Computer> {
  return changeComputer(context, request, async (locked, { role }) => {
    requireControlRole(role);
    const { rowCount } = await locked.transaction
      .delete(schedules)
      .where(eq(schedules.computerId, request.computerId));
    if (rowCount === 1) await recordScheduleChange(locked, 'removed', request.userId);
  });
}
