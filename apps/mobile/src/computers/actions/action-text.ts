import { MINUTE_MS } from '@wardroom/contracts/common';
import type { ActionCommand, Computer, ComputerAction } from '@wardroom/contracts/computers';
import { i18n } from '../../i18n/i18n';
import { formatActor } from '../format';

/** After this long, a finished action appears only in the activity list. */
const RECENT_ACTION_DURATION_MS = 10 * MINUTE_MS;

export function getActionCommand({ kind, isForced }: ComputerAction): ActionCommand {
  return isForced ? 'force-stop' : kind;
}

/** Only an action whose result was observed is `completed`, and described in the past tense. */
function getActionStatus({
  outcome,
  isRequestedOnly,
}: ComputerAction): 'completed' | 'failed' | 'requested' {
  if (outcome === 'failed') return 'failed';
  return outcome === 'succeeded' && !isRequestedOnly ? 'completed' : 'requested';
}

export function hasActionFailed({ outcome }: ComputerAction): boolean {
  return outcome === 'failed' || outcome === 'timed_out';
}

/** The last action if it has not completed, unless `errorReason` or a later state replaces it. */
export function findIncompleteAction({
  lastAction,
  errorReason,
  stateChangedAt,
}: Computer): ComputerAction | undefined {
  if (!lastAction || getActionStatus(lastAction) === 'completed') return undefined;
  const { outcome, finishedAt } = lastAction;
  if (finishedAt && stateChangedAt && stateChangedAt > finishedAt) return undefined;
  return errorReason && outcome === 'timed_out' ? undefined : lastAction;
}

export function isRecentAction({ finishedAt }: ComputerAction, nowMs: number): boolean {
  return finishedAt === null || nowMs - Date.parse(finishedAt) < RECENT_ACTION_DURATION_MS;
}

/** Who did what, such as `Alex Kim asked to stop it`. */
export function formatAction(action: ComputerAction, userId: string): string {
  const status = getActionStatus(action);
  if (action.isScheduled && action.kind !== 'restart')
    return i18n.t(`computers.activity.scheduled.${action.kind}.${status}`);
  return i18n.t(`computers.actions.${getActionCommand(action)}.activity.${status}`, {
    actor: formatActor(action.actor, userId),
  });
}

/** Why the action failed, or why its result is unknown. */
export function formatActionNote(action: ComputerAction): string | undefined {
  const { kind, outcome, failureReason, isUnconfirmed, isRequestedOnly } = action;
  if (outcome === 'failed') return failureReason ?? i18n.t('computers.activity.noReason');
  if (isRequestedOnly) return i18n.t('computers.activity.requestedOnly');
  if (outcome === 'succeeded') return undefined;
  if (isUnconfirmed) return i18n.t('computers.activity.unconfirmed');
  return outcome === 'timed_out' ? i18n.t(`computers.errorReasons.${kind}_timed_out`) : undefined;
}

/** The result of a finished action, such as `render-01 has stopped`. */
export function formatActionOutcome(action: ComputerAction, name: string): string {
  if (action.isRequestedOnly) return i18n.t('computers.restartRequested', { name });
  return i18n.t(
    `computers.outcomes.${action.kind}.${hasActionFailed(action) ? 'failed' : 'succeeded'}`,
    { name },
  );
}
