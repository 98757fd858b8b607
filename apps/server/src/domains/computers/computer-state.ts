import { SECOND_MS } from '@wardroom/contracts/common';
import { ACTION_TRANSITIONS, type ExternalChangeKind } from '@wardroom/contracts/computers';
import { LISTING_MAX_LAG_MS, type ComputerStatus } from './providers/provider';
import type { ComputerRow } from './tables';

// Pure functions from a stored computer and a provider's status to the next row.

export const CHANGE_KINDS = { start: 'started', stop: 'stopped', restart: 'restarted' } as const;

export interface ComputerUpdate {
  previous: ComputerRow;
  current: ComputerRow;
  /** The activity entry for a change that no pending action explains. */
  change?: { kind: ExternalChangeKind; lateActionId: string | null };
}

/** Returns `computer` with `status`, and with no action or timeout in progress. */
export function adoptStatus(computer: ComputerRow, status: ComputerStatus, now: Date): ComputerRow {
  const { reportedState, lock } = status;
  const isRunning = reportedState === 'running';
  const cpuPct = isRunning ? status.cpuPct : null;
  const isError =
    reportedState === 'paused' || reportedState === 'unknown' || reportedState === 'node_offline';
  return {
    ...computer,
    reportedState,
    lock,
    state: isError ? 'error' : reportedState,
    errorReason: isError ? reportedState : null,
    stateChangedAt: reportedState === computer.reportedState ? computer.stateChangedAt : now,
    isActionPending: false,
    recoversAt: null,
    forceStopUntil: reportedState === 'stopped' ? null : computer.forceStopUntil,
    isExpectedRunning: isRunning || computer.isExpectedRunning,
    cpuPct,
    memPct: isRunning ? status.memPct : null,
    uptimeSeconds: isRunning ? status.uptimeSeconds : null,
    lowCpuSince: isRunning ? computer.lowCpuSince : null,
    idleSince: cpuPct === null ? null : computer.idleSince,
  };
}

/** For a status whose source lacks some of the metrics. */
export function fillMissingMetrics(status: ComputerStatus, computer: ComputerRow): ComputerStatus {
  return {
    ...status,
    cpuPct: status.cpuPct ?? computer.cpuPct,
    memPct: status.memPct ?? computer.memPct,
  };
}

function hasRestarted(previous: ComputerRow, current: ComputerRow): boolean {
  if (previous.uptimeSeconds === null || current.uptimeSeconds === null) return false;
  return (previous.uptimeSeconds - current.uptimeSeconds) * SECOND_MS > LISTING_MAX_LAG_MS;
}

function detectChange(previous: ComputerRow, current: ComputerRow): ExternalChangeKind | null {
  const [from, to] = [previous.reportedState, current.reportedState];
  if (from === to) return hasRestarted(previous, current) ? 'restarted' : null;
  if (to === 'starting' || to === 'stopping') return null;
  if (to !== 'running' && to !== 'stopped') return to;
  if (from === 'unknown' || from === 'node_offline') return 'recovered';
  if (to === 'stopped') return from === 'starting' ? null : 'stopped';
  // Hetzner reports a live migration as a transition.
  const hasKeptRunning = from === 'stopping' || (from === 'starting' && previous.isExpectedRunning);
  return hasKeptRunning ? null : 'started';
}

/** Adopts a status that was observed outside an action, and describes the change. */
export function observeStatus(
  previous: ComputerRow,
  status: ComputerStatus,
  now: Date,
): ComputerUpdate {
  const current = adoptStatus(previous, status, now);
  const kind = detectChange(previous, current);
  if (!kind) return { previous, current };

  const action = previous.unfinishedAction;
  const isLateCompletion =
    action !== null &&
    now.getTime() < action.expiresAtMs &&
    ACTION_TRANSITIONS[action.kind].to === current.reportedState;
  if (isLateCompletion || kind === 'restarted') {
    current.unfinishedAction = null;
    current.forceStopUntil = null;
    current.isExpectedRunning = current.reportedState === 'running';
  }
  const change = isLateCompletion
    ? { kind: CHANGE_KINDS[action.kind], lateActionId: action.id }
    : { kind, lateActionId: null };
  return { previous, current, change };
}
