import { randomUUID } from 'node:crypto';
import { TIMEOUT_RECOVERY_MS } from '@wardroom/contracts/computers';
import { addMilliseconds } from '../../../infrastructure/clock';
import { adoptStatus, observeStatus, type ComputerUpdate } from '../computer-state';
import type { ComputerStatus, ListedComputer } from '../providers/provider';
import type { ComputerRow, ProviderLinkRow } from '../tables';

interface ListingTimes {
  requestedAt: Date;
  now: Date;
}

export function createComputerRow(
  link: Pick<ProviderLinkRow, 'id' | 'teamId'>,
  { status, ...description }: ListedComputer,
  now: Date,
): ComputerRow {
  const row: ComputerRow = {
    ...description,
    ...status,
    id: randomUUID(),
    linkId: link.id,
    teamId: link.teamId,
    state: 'stopped',
    errorReason: null,
    stateChangedAt: null,
    missingCpuReason: null,
    missingMemoryReason: null,
    liveObservedAt: null,
    lastReadAt: null,
    lastActionId: null,
    isActionPending: false,
    unfinishedAction: null,
    forceStopUntil: null,
    recoversAt: null,
    isExpectedRunning: false,
    isSilenced: false,
    cpuAveragedUntil: null,
    cpuSum: 0,
    cpuCount: 0,
    lowCpuSince: null,
    idleSince: null,
    hiddenAt: null,
    revision: 1,
    publishedRevision: 1,
    createdAt: now,
    updatedAt: now,
  };
  return adoptStatus(row, status, now);
}

/** A timeout's error lasts until the provider reports another state, or a final one for a while. */
function getRecoveryTime(stored: ComputerRow, now: Date): Date | null {
  const isFinalState = stored.reportedState === 'running' || stored.reportedState === 'stopped';
  return isFinalState ? (stored.recoversAt ?? addMilliseconds(now, TIMEOUT_RECOVERY_MS)) : null;
}

function reconcileStatus(
  previous: ComputerRow,
  status: ComputerStatus,
  { requestedAt, now }: ListingTimes,
): ComputerUpdate {
  if (previous.liveObservedAt && previous.liveObservedAt >= requestedAt)
    return { previous, current: previous };

  const update = observeStatus(previous, status, now);
  const { lock, cpuPct, memPct } = update.current;
  if (previous.isActionPending) return { previous, current: { ...previous, lock, cpuPct, memPct } };

  const isTimedOut = previous.errorReason?.endsWith('_timed_out');
  if (!isTimedOut || status.reportedState !== previous.reportedState || update.change)
    return update;
  const recoversAt = getRecoveryTime(previous, now);
  if (recoversAt && recoversAt <= now) return update;
  const { state, errorReason } = previous;
  return { previous, current: { ...update.current, state, errorReason, recoversAt } };
}

/** Applies to `stored` what a listing requested at `times.requestedAt` may change. */
export function reconcileComputer(
  stored: ComputerRow,
  { status, details, providerPath, name, vcpus, memoryGb }: ListedComputer,
  times: ListingTimes,
): ComputerUpdate {
  // A migration resets the uptime without a restart.
  const baseline =
    providerPath === stored.providerPath ? stored : { ...stored, uptimeSeconds: null };
  const { current, change } = reconcileStatus(baseline, status, times);
  const description = {
    providerPath,
    // Proxmox VE omits the name of a guest whose state is unknown.
    name: name ?? stored.name,
    vcpus,
    memoryGb,
    details: { ...details, addresses: details.addresses ?? stored.details.addresses },
  };
  return { previous: stored, current: { ...current, ...description, hiddenAt: null }, change };
}
