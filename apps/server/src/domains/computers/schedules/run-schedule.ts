import { eq } from 'drizzle-orm';
import { beginAction, sendAction } from '../actions/run-action';
import { raiseScheduleAlert } from '../alerts/raise-alert';
import { findLinkedComputer } from '../computer-rows';
import type { ComputersContext } from '../context';
import {
  publishRevision,
  recordComputerEvent,
  runWithComputerLock,
  type LockedComputer,
} from '../locked-computer';
import { findReservation } from '../reservations/reservations';
import { schedules, type ComputerActionRow } from '../tables';
import { getNextCheckAt, getNextStep, type ScheduleStep } from './next-step';
import { findSchedule } from './schedules';
import { deleteStopWarnings, sendStopWarning } from './stop-warnings';

async function reportStep(locked: LockedComputer, step: ScheduleStep): Promise<void> {
  const { action, effect, changes } = step;
  await publishRevision(locked);
  if (effect === 'warn' && changes.warnedStopAt)
    await sendStopWarning(locked, changes.warnedStopAt);
  if (effect === 'postpone') {
    await deleteStopWarnings(locked);
    await recordComputerEvent(locked, 'stop_postponed');
  }
  if (effect === 'skip' || effect === 'fail')
    await recordComputerEvent(locked, `${action}_skipped`);
  if (effect === 'fail') await raiseScheduleAlert(locked, action);
}

/** An occurrence is consumed in the transaction that begins its action, so it runs at most once. */
async function applyNextStep(locked: LockedComputer): Promise<ComputerActionRow | null> {
  const { transaction, computer, now } = locked;
  const link = (await findLinkedComputer(transaction, computer.id))?.link;
  const schedule = await findSchedule(locked);
  if (!link || !schedule) return null;

  const conditions = {
    state: computer.state,
    isControllable: !computer.hiddenAt && !link.failureReason && !link.isViewOnly,
    reservedUntil: (await findReservation(locked))?.endsAt ?? null,
  };
  const step = getNextStep(schedule, conditions, now);
  // Another step may be due after this one.
  const changes = step
    ? { ...step.changes, nextCheckAt: now }
    : { nextCheckAt: getNextCheckAt(schedule, now) };
  await transaction.update(schedules).set(changes).where(eq(schedules.computerId, computer.id));

  const actorId = schedule.updatedById;
  if (step?.effect === 'run')
    return beginAction(locked, { actorId, command: step.action, isScheduled: true });
  if (step && !computer.hiddenAt) await reportStep(locked, step);
  return null;
}

export async function runSchedule(context: ComputersContext, computerId: string): Promise<void> {
  const action = await runWithComputerLock(context, computerId, applyNextStep);
  if (action) await sendAction(context, action);
}
