import { TEAM_MANAGER_ROLES, type TeamRole } from '../teams';
import type { ActionKind } from './activity';
import type { Computer, ComputerState } from './computer';

/** The state that each action requires, shows while it runs, and ends in. */
export const ACTION_TRANSITIONS = {
  start: { from: 'stopped', during: 'starting', to: 'running' },
  stop: { from: 'running', during: 'stopping', to: 'stopped' },
  restart: { from: 'running', during: 'restarting', to: 'running' },
} as const satisfies Record<ActionKind, Record<'from' | 'during' | 'to', ComputerState>>;

export function isActionAllowed(action: ActionKind, state: ComputerState): boolean {
  return ACTION_TRANSITIONS[action].from === state;
}

export function isTransitionalState(state: ComputerState): boolean {
  return state === 'starting' || state === 'stopping' || state === 'restarting';
}

export function canForceStop(
  { forceStopUntil, lock }: Pick<Computer, 'forceStopUntil' | 'lock'>,
  nowMs: number,
): boolean {
  return forceStopUntil !== null && nowMs < Date.parse(forceStopUntil) && lock === null;
}

export function isReservedByOtherUser({ reservation }: Computer, userId: string): boolean {
  return reservation !== null && reservation.holder.id !== userId;
}

export function canControlComputers(role: TeamRole): boolean {
  return TEAM_MANAGER_ROLES.includes(role);
}

export const LINK_MANAGER_ROLES: readonly TeamRole[] = ['owner'];

export function canManageProviderLink(role: TeamRole): boolean {
  return LINK_MANAGER_ROLES.includes(role);
}
