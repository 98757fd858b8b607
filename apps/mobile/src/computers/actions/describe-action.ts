import { MINUTE_MS } from '@wardroom/contracts/common';
import type { ComputerAction } from '@wardroom/contracts/computers';
import { getDisplayName } from '../../account/display-name';
import { i18n } from '../../i18n/i18n';

/** After this long, a failure appears only in the activity list. */
const RECENT_FAILURE_DURATION_MS = 10 * MINUTE_MS;

export function isPendingOrFailed(action: ComputerAction | null): action is ComputerAction {
  return action?.outcome === 'pending' || action?.outcome === 'failed';
}

export function isRecentFailure({ outcome }: ComputerAction, elapsedMs: number): boolean {
  return outcome === 'failed' && elapsedMs < RECENT_FAILURE_DURATION_MS;
}

/** Undefined unless the action failed or timed out. */
export function describeFailure({
  kind,
  outcome,
  failureReason,
}: ComputerAction): string | undefined {
  if (outcome === 'timed_out') return i18n.t(`computers.errorReasons.${kind}_timed_out`);
  if (outcome === 'failed') return failureReason ?? i18n.t('computers.activity.noReason');
  return undefined;
}

export function describeAction(action: ComputerAction, userId: string): string {
  const actor = action.actor.id === userId ? i18n.t('common.you') : getDisplayName(action.actor);
  const group = describeFailure(action) ? 'attempts' : 'actions';
  return i18n.t(`computers.activity.${group}.${action.kind}`, { actor });
}
