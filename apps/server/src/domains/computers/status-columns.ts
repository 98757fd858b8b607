import type { ComputerStatus as ProviderStatus } from './providers/provider';
import type { ComputerRow } from './tables';

type ComputerStatus = Omit<ProviderStatus, 'lock'>;
type StatusColumns = Pick<ComputerRow, keyof ComputerStatus | 'state' | 'errorReason'>;

/** The columns of a computer that has `status` and no action in progress. */
export function toStatusColumns({
  reportedState,
  cpuPct,
  memPct,
  uptimeSeconds,
}: ComputerStatus): StatusColumns {
  if (reportedState === 'running')
    return { reportedState, cpuPct, memPct, uptimeSeconds, state: 'running', errorReason: null };
  const inactiveStatus = { reportedState, cpuPct: null, memPct: null, uptimeSeconds: null };
  if (reportedState === 'stopped' || reportedState === 'starting' || reportedState === 'stopping')
    return { ...inactiveStatus, state: reportedState, errorReason: null };
  return { ...inactiveStatus, state: 'error', errorReason: reportedState };
}

/** Without a `liveStatus`, the computer returns to its last settled state. */
export function toLiveStatusColumns(
  computer: ComputerRow,
  liveStatus: ComputerStatus | null,
  now: Date,
): Partial<ComputerRow> {
  if (!liveStatus) return toStatusColumns(computer);
  const cpuPct = liveStatus.cpuPct ?? computer.cpuPct;
  return { ...toStatusColumns({ ...liveStatus, cpuPct }), liveObservedAt: now };
}
