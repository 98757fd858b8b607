import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import {
  ACTION_TRANSITIONS,
  SCHEDULE_MAX_DELAY_MS,
  STOP_WARNING_MS,
  type ComputerState,
} from '@wardroom/contracts/computers';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { ScheduleRow } from '../tables';
import { getNextOccurrence, type ScheduledAction } from './occurrences';

interface ComputerConditions {
  state: ComputerState;
  /** False while its link is failing or view only, and while it is hidden. */
  isControllable: boolean;
  reservedUntil: Date | null;
}

/** One change to a schedule's row, and what must happen in the same transaction. */
export interface ScheduleStep {
  action: ScheduledAction;
  /** With `none` the computer is already in the action's final state. `fail` also raises an alert. */
  effect: 'run' | 'none' | 'skip' | 'fail' | 'warn' | 'postpone';
  changes: Partial<ScheduleRow>;
}

/** A warning that is late by no more than this keeps the stop's time. */
const WARNING_TOLERANCE_MS = MINUTE_MS;
const RETRY_INTERVAL_MS = 30 * SECOND_MS;

function isMissed(dueAt: Date, now: Date): boolean {
  return now > addMilliseconds(dueAt, SCHEDULE_MAX_DELAY_MS);
}

/** A miss is a failure when the computer or its link is the cause, and not Wardroom's own downtime. */
function getMissEffect(
  action: ScheduledAction,
  { state, isControllable }: ComputerConditions,
): ScheduleStep['effect'] {
  const { from, to } = ACTION_TRANSITIONS[action];
  return state === to || (state === from && isControllable) ? 'skip' : 'fail';
}

function finishStop(
  schedule: ScheduleRow,
  stopAt: Date,
  effect: ScheduleStep['effect'],
): ScheduleStep {
  const nextStopAt = getNextOccurrence(schedule, 'stop', stopAt);
  return {
    action: 'stop',
    effect,
    changes: { nextStopAt, warnedStopAt: null, isStopPostponed: false },
  };
}

function getStartStep(
  schedule: ScheduleRow,
  conditions: ComputerConditions,
  now: Date,
): ScheduleStep | null {
  const { nextStartAt: startAt, nextStopAt: stopAt } = schedule;
  if (!startAt || startAt > now) return null;
  // A stop that is still outstanding would undo this start.
  if (stopAt && stopAt < startAt) return finishStop(schedule, stopAt, 'skip');

  const step = {
    action: 'start',
    changes: { nextStartAt: getNextOccurrence(schedule, 'start', startAt) },
  } as const;
  if (isMissed(startAt, now)) return { ...step, effect: getMissEffect('start', conditions) };
  if (conditions.state === 'running') return { ...step, effect: 'none' };
  return conditions.state === 'stopped' && conditions.isControllable
    ? { ...step, effect: 'run' }
    : null;
}

function getStopStep(
  schedule: ScheduleRow,
  conditions: ComputerConditions,
  now: Date,
): ScheduleStep | null {
  const { nextStopAt, warnedStopAt, isStopPostponed } = schedule;
  const { state, isControllable, reservedUntil } = conditions;
  const earliestStopAt = addMilliseconds(now, STOP_WARNING_MS);
  if (!nextStopAt || nextStopAt > earliestStopAt) return null;

  const stopAt = warnedStopAt ?? nextStopAt;
  if (!isStopPostponed && isMissed(stopAt, now))
    return finishStop(schedule, stopAt, getMissEffect('stop', conditions));
  // Finishing at `now` also covers the occurrences that passed during a postponement.
  if (state === 'stopped') return stopAt <= now ? finishStop(schedule, now, 'none') : null;
  if (state === 'stopping') return null;

  if (reservedUntil && reservedUntil > stopAt && reservedUntil > now) {
    const changes = { warnedStopAt: null, isStopPostponed: true };
    return isStopPostponed ? null : { action: 'stop', effect: 'postpone', changes };
  }
  if (!warnedStopAt) {
    const isOnTime = earliestStopAt <= addMilliseconds(stopAt, WARNING_TOLERANCE_MS);
    const changes = { warnedStopAt: isOnTime ? stopAt : earliestStopAt, isStopPostponed: false };
    return { action: 'stop', effect: 'warn', changes };
  }
  return stopAt <= now && state === 'running' && isControllable
    ? finishStop(schedule, now, 'run')
    : null;
}

/** Null when nothing is due, or when what is due must wait for the computer. */
export function getNextStep(
  schedule: ScheduleRow,
  conditions: ComputerConditions,
  now: Date,
): ScheduleStep | null {
  return getStartStep(schedule, conditions, now) ?? getStopStep(schedule, conditions, now);
}

/** The next start, warning or stop. One that is overdue is retried. */
export function getNextCheckAt(
  { nextStartAt, nextStopAt, warnedStopAt }: ScheduleRow,
  now: Date,
): Date {
  const warningAt = nextStopAt && addMilliseconds(nextStopAt, -STOP_WARNING_MS);
  const checkTimesMs = [nextStartAt, warnedStopAt ?? warningAt, warnedStopAt ?? nextStopAt]
    .filter(dueAt => dueAt !== null)
    .map(dueAt => (dueAt > now ? dueAt.getTime() : now.getTime() + RETRY_INTERVAL_MS));
  return new Date(Math.min(...checkTimesMs));
}
