import {
  ACTION_TRANSITIONS,
  TIMEOUT_RECOVERY_MS,
  UNFINISHED_ACTION_WINDOW_MS,
  type ActionOutcome,
} from '@wardroom/contracts/computers';
import { and, eq, type SQL } from 'drizzle-orm';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { ServerContext } from '../../context';
import { raiseScheduleAlert } from '../alerts/raise-alert';
import {
  adoptStatus,
  fillMissingMetrics,
  observeStatus,
  type ComputerUpdate,
} from '../computer-state';
import { runWithComputerLock } from '../locked-computer';
import type { ComputerStatus } from '../providers/provider';
import { saveUpdates } from '../save-updates';
import { computerActions, type ComputerActionRow, type ComputerRow } from '../tables';

interface ActionResult {
  outcome: Exclude<ActionOutcome, 'pending'>;
  failureReason: string | null;
  isRequestedOnly?: boolean;
  /** Without it, the computer returns to its last confirmed state. */
  liveStatus: ComputerStatus | null;
}

export function matchPendingAction(actionId: string): SQL | undefined {
  return and(eq(computerActions.id, actionId), eq(computerActions.outcome, 'pending'));
}

/** What an action that the provider may have received adds to the computer's status. */
function toOutcomeColumns(
  action: ComputerActionRow,
  liveStatus: ComputerStatus | null,
  now: Date,
): Partial<ComputerRow> {
  const { id, kind, outcome } = action;
  // A hung computer ignores a restart request too, so Force stop stays available.
  if (action.isRequestedOnly) return {};
  if (outcome === 'succeeded')
    return { unfinishedAction: null, forceStopUntil: null, stateChangedAt: now };

  const windowEnd = addMilliseconds(now, UNFINISHED_ACTION_WINDOW_MS);
  const isAcceptedStop = kind === 'stop' && action.providerTaskId !== null;
  const unfinishedColumns = {
    unfinishedAction: { id, kind, expiresAtMs: windowEnd.getTime() },
    ...(isAcceptedStop && { forceStopUntil: windowEnd }),
  };
  if (outcome === 'timed_out') {
    const recoversAt = liveStatus && addMilliseconds(now, TIMEOUT_RECOVERY_MS);
    return { ...unfinishedColumns, state: 'error', errorReason: `${kind}_timed_out`, recoversAt };
  }
  // A guest keeps shutting down after the provider's task has stopped waiting for it.
  return kind === 'stop' && liveStatus?.reportedState !== 'stopped' ? unfinishedColumns : {};
}

function applyOutcome(
  previous: ComputerRow,
  action: ComputerActionRow,
  liveStatus: ComputerStatus | null,
  now: Date,
): ComputerUpdate {
  const observed = liveStatus ? { ...previous, liveObservedAt: now } : previous;
  const status = fillMissingMetrics(liveStatus ?? previous, previous);
  // A rejected action changed nothing, so a new state has another cause.
  const isRejected = action.providerTaskId === null && !action.isUnconfirmed;
  if (isRejected) return observeStatus(observed, status, now);

  const current = {
    ...adoptStatus(observed, status, now),
    ...toOutcomeColumns(action, liveStatus, now),
    isExpectedRunning: status.reportedState === 'running',
  };
  return { previous, current };
}

export function finishAction(
  context: ServerContext,
  { id, computerId }: ComputerActionRow,
  { liveStatus, ...result }: ActionResult,
): Promise<void> {
  return runWithComputerLock(context, computerId, async locked => {
    const { transaction, computer, now } = locked;
    const [action] = await transaction
      .update(computerActions)
      .set({ ...result, finishedAt: now, nextCheckAt: null })
      .where(matchPendingAction(id))
      .returning();
    if (!action) return;

    const update = applyOutcome(computer, action, liveStatus, now);
    await saveUpdates(transaction, computer.teamId, [update], now);
    const hasReachedState = update.current.state === ACTION_TRANSITIONS[action.kind].to;
    if (action.isScheduled && action.kind !== 'restart' && !hasReachedState)
      await raiseScheduleAlert(locked, action.kind);
  });
}
