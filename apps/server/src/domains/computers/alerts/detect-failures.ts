import type { AlertKind } from '@wardroom/contracts/computers';
import type { Executor } from '../../../infrastructure/database/connection';
import type { ServerContext } from '../../context';
import { LISTING_MAX_LAG_MS, type ReportedState } from '../providers/provider';
import type { ComputerRow, ProviderLinkRow } from '../tables';
import { raiseAlert, type NewAlert } from './raise-alert';

const ALERT_KINDS: Record<ReportedState, AlertKind | null> = {
  running: null,
  starting: null,
  stopping: null,
  stopped: 'stopped',
  paused: 'error',
  unknown: 'error',
  node_offline: 'node_offline',
};

/** Proxmox VE keeps this lock for as long as the guest is off. */
const HIBERNATION_LOCK = 'suspended';

export interface Failure {
  computer: ComputerRow;
  kind: AlertKind;
}

/**
 * A computer has failed when it should be running and is not. A lock means that the provider is
 * running an operation on it, such as a backup or a migration. A report that no live status confirms
 * must last `LISTING_MAX_LAG_MS`.
 */
export function detectFailure(
  computer: ComputerRow,
  { confirmedIds }: { confirmedIds: Set<string> },
  now: Date,
): Failure | null {
  const { isExpectedRunning, isActionPending, hiddenAt, lock } = computer;
  const kind = hiddenAt ? 'disappeared' : ALERT_KINDS[computer.reportedState];
  if (!kind || !isExpectedRunning || isActionPending) return null;
  if ((kind === 'stopped' || kind === 'error') && lock !== null && lock !== HIBERNATION_LOCK)
    return null;

  const isConfirmed = kind === 'node_offline' || confirmedIds.has(computer.providerComputerId);
  const durationMs = now.getTime() - (hiddenAt ?? computer.stateChangedAt ?? now).getTime();
  return isConfirmed || durationMs >= LISTING_MAX_LAG_MS ? { computer, kind } : null;
}

/** Raises one alert for each kind of failure, and for each offline node. */
export async function raiseFailureAlerts(
  context: ServerContext,
  transaction: Executor,
  { id: linkId, teamId }: ProviderLinkRow,
  failures: Failure[],
): Promise<void> {
  const alertsByKey = new Map<string, Required<NewAlert>>();
  for (const { computer, kind } of failures) {
    if (computer.isSilenced) continue;
    const node = kind === 'node_offline' ? computer.details.node : null;
    const key = `${kind}:${node}`;
    const alert = alertsByKey.get(key) ?? { teamId, linkId, kind, node, computerIds: [] };
    alert.computerIds.push(computer.id);
    alertsByKey.set(key, alert);
  }
  for (const alert of alertsByKey.values()) await raiseAlert(context, transaction, alert);
}
