import { SECOND_MS } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import type { ServerContext } from '../../context';
import { beginAction, sendAction } from '../actions/run-action';
import { recordComputerEvent } from '../activity';
import { raiseScheduleAlert } from '../alerts/raise-alert';
import { findLinkedComputer, lockComputer, updateComputer } from '../computer-rows';
import type { ComputersContext } from '../context';
import { findReservation } from '../reservations/reservations';
import type { ComputerActionRow, ComputerRow } from '../tables';
import { getNextCheckAt, getNextStep, type ScheduleStep } from './next-step';
import { findSchedule } from './schedules';
import { deleteStopWarnings, sendStopWarning } from './stop-warnings';
import { schedules } from './tables';

export const SCHEDULE_LEASE_MS = 20 * SECOND_MS;

async function reportStep(
  context: ServerContext,
  transaction: Executor,
  computer: ComputerRow,
  { action, effect, changes: { warnedStopAt } }: ScheduleStep,
): Promise<void> {
  const event = { computerId: computer.id, occurredAt: context.clock.now() };
  await updateComputer(transaction, computer, {}, event.occurredAt);
  if (effect === 'warn' && warnedStopAt)
    await sendStopWarning(context, transaction, computer, warnedStopAt);
  if (effect === 'postpone') {
    await deleteStopWarnings(transaction, computer.id);
    await recordComputerEvent(transaction, { ...event, kind: 'stop_postponed' });
  }
  if (effect === 'skip' || effect === 'fail')
    await recordComputerEvent(transaction, { ...event, kind: `${action}_skipped` });
  if (effect === 'fail') await raiseScheduleAlert(transaction, context, computer, action);
}

/** An occurrence is consumed in the transaction that begins its action, so it runs at most once. */
async function applyNextStep(
  context: ServerContext,
  transaction: Executor,
  computerId: string,
): Promise<ComputerActionRow | null> {
  await lockComputer(transaction, computerId);
  const target = await findLinkedComputer(transaction, computerId);
  const schedule = await findSchedule(transaction, computerId);
  if (!target || !schedule) return null;

  const { computer, link } = target;
  const now = context.clock.now();
  const conditions = {
    state: computer.state,
    isControllable: !computer.hiddenAt && !link.failureReason && !link.isViewOnly,
    reservedUntil: (await findReservation(transaction, computerId))?.endsAt ?? null,
  };
  const step = getNextStep(schedule, conditions, now);
  // Another step may be due after this one.
  const changes = step
    ? { ...step.changes, nextCheckAt: now }
    : { nextCheckAt: getNextCheckAt(schedule, now) };
  await transaction.update(schedules).set(changes).where(eq(schedules.computerId, computerId));

  if (step?.effect === 'run') {
    const request = {
      computerId,
      actorId: schedule.updatedById,
      command: step.action,
      isScheduled: true,
    };
    return beginAction(transaction, request, now);
  }
  if (step && !computer.hiddenAt) await reportStep(context, transaction, computer, step);
  return null;
}

export async function runSchedule(context: ComputersContext, computerId: string): Promise<void> {
  const action = await context.database.transaction(transaction =>
    applyNextStep(context, transaction, computerId),
  );
  if (action) await sendAction(context, action);
}
