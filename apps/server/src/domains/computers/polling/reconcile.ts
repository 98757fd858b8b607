import { SECOND_MS } from '@wardroom/contracts/common';
import { isTransitionalState, type ExternalChangeKind } from '@wardroom/contracts/computers';
import { LISTING_MAX_LAG_MS, type ListedComputer } from '../providers/provider';
import { toStatusColumns } from '../status-columns';
import type { ComputerRow } from '../tables';

function canListingSetState(
  stored: ComputerRow,
  listed: ListedComputer,
  requestedAt: Date,
): boolean {
  if (isTransitionalState(stored.state)) return false;
  if (stored.liveObservedAt && stored.liveObservedAt >= requestedAt) return false;
  // An error, a timeout included, lasts until the provider reports something else.
  return stored.state !== 'error' || stored.reportedState !== listed.status.reportedState;
}

/** Returns `stored` with what a listing requested at `requestedAt` may change. */
export function reconcileComputer(
  stored: ComputerRow,
  listed: ListedComputer,
  requestedAt: Date,
): ComputerRow {
  return {
    ...stored,
    providerPath: listed.providerPath,
    // Proxmox VE omits the name of a guest whose state is unknown.
    name: listed.name ?? stored.name,
    vcpus: listed.vcpus,
    memoryGb: listed.memoryGb,
    ...(canListingSetState(stored, listed, requestedAt) && toStatusColumns(listed.status)),
  };
}

function hasUptimeReset(previous: ComputerRow, current: ComputerRow): boolean {
  if (previous.uptimeSeconds === null || current.uptimeSeconds === null) return false;
  return (previous.uptimeSeconds - current.uptimeSeconds) * SECOND_MS > LISTING_MAX_LAG_MS;
}

export function detectExternalChange(
  previous: ComputerRow,
  current: ComputerRow,
): ExternalChangeKind | null {
  const { reportedState } = current;
  if (reportedState === previous.reportedState)
    return hasUptimeReset(previous, current) ? 'restarted' : null;
  if (reportedState === 'starting' || reportedState === 'stopping') return null;
  if (reportedState !== 'running' && reportedState !== 'stopped') return reportedState;
  if (previous.state === 'error' && previous.errorReason !== 'paused') return 'recovered';
  return reportedState === 'running' ? 'started' : 'stopped';
}
