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
import type { Executor } from '../../../infrastructure/database/connection';
import type { ServerContext } from '../../context';
import { recordComputerEvent } from '../activity';
import {
  changeComputer,
  recordComputerAudit,
  requireControllableLink,
  requireControlRole,
  updateComputer,
  type ComputerRequest,
} from '../computer-rows';
import type { ComputerRow } from '../tables';
import { getNextOccurrence } from './occurrences';
import { deleteStopWarnings } from './stop-warnings';
import { schedules, type ScheduleRow } from './tables';

export async function findSchedule(
  executor: Executor,
  computerId: string,
): Promise<ScheduleRow | undefined> {
  const [schedule] = await executor
    .select()
    .from(schedules)
    .where(eq(schedules.computerId, computerId));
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
    throw new AppError(
      'invalid_request',
      `timeZone "${settings.timeZone}" is not an IANA time zone`,
    );
  return { ...settings, weekdays: [...new Set(settings.weekdays)].sort() };
}

async function recordScheduleChange(
  transaction: Executor,
  computer: ComputerRow,
  { change, actorId }: { change: 'changed' | 'removed'; actorId: string },
  now: Date,
): Promise<void> {
  const computerId = computer.id;
  await deleteStopWarnings(transaction, computerId);
  await updateComputer(transaction, computer, {}, now);
  await recordComputerEvent(transaction, {
    computerId,
    kind: `schedule_${change}`,
    actorId,
    occurredAt: now,
  });
  await recordComputerAudit(transaction, computer, { action: `schedule.${change}`, actorId }, now);
}

/** A changed schedule has only occurrences that are later than the change. */
export function saveSchedule(
  context: ServerContext,
  request: ComputerRequest,
  changes: Partial<ScheduleSettings>,
): Promise<Computer> {
  const { computerId, userId: actorId } = request;
  return changeComputer(context, request, async (transaction, { computer, link, role }) => {
    requireControlRole(role);
    requireControllableLink(link);
    const storedSettings = scheduleSettingsSchema
      .optional()
      .parse(await findSchedule(transaction, computerId));
    const settings = mergeSettings(storedSettings, changes);
    if (isDeepStrictEqual(settings, storedSettings)) return;

    const now = context.clock.now();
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
    await recordScheduleChange(transaction, computer, { change: 'changed', actorId }, now);
  });
}

export function removeSchedule(
  context: ServerContext,
  request: ComputerRequest,
): Promise<Computer> {
  return changeComputer(context, request, async (transaction, { computer, role }) => {
    requireControlRole(role);
    const { rowCount } = await transaction
      .delete(schedules)
      .where(eq(schedules.computerId, computer.id));
    if (rowCount === 0) return;
    await recordScheduleChange(
      transaction,
      computer,
      { change: 'removed', actorId: request.userId },
      context.clock.now(),
    );
  });
}
