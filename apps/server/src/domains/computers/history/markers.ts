import type { CpuHistory, ExternalChangeKind, HistoryMarker } from '@wardroom/contracts/computers';
import { and, desc, eq, not } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import { CHANGE_KINDS } from '../computer-state';
import type { TimeRange } from '../providers/provider';
import { computerActions, externalChanges, type ComputerRow } from '../tables';

/** Of each table. More would not be distinguishable on a chart. */
const CHANGE_MAX_COUNT = 200;

interface StateChange {
  kind: ExternalChangeKind;
  timeMs: number;
}

/** Oldest first. */
async function loadStateChanges(executor: Executor, computerId: string): Promise<StateChange[]> {
  const actions = await executor
    .select({ kind: computerActions.kind, finishedAt: computerActions.finishedAt })
    .from(computerActions)
    .where(
      and(
        eq(computerActions.computerId, computerId),
        eq(computerActions.outcome, 'succeeded'),
        not(computerActions.isRequestedOnly),
      ),
    )
    .orderBy(desc(computerActions.startedAt))
    .limit(CHANGE_MAX_COUNT);
  const changes = await executor
    .select({ kind: externalChanges.kind, observedAt: externalChanges.observedAt })
    .from(externalChanges)
    .where(eq(externalChanges.computerId, computerId))
    .orderBy(desc(externalChanges.observedAt))
    .limit(CHANGE_MAX_COUNT);
  return [
    ...actions.flatMap(({ kind, finishedAt }) =>
      finishedAt ? { kind: CHANGE_KINDS[kind], timeMs: finishedAt.getTime() } : [],
    ),
    ...changes.map(({ kind, observedAt }) => ({ kind, timeMs: observedAt.getTime() })),
  ].sort((first, second) => first.timeMs - second.timeMs);
}

/** A stop lasts until the next change. A computer whose first change is a start was found stopped. */
function listStoppedPeriods(
  computer: ComputerRow,
  changes: StateChange[],
  nowMs: number,
): TimeRange[] {
  const createdAtMs = computer.createdAt.getTime();
  const periods = changes.flatMap(({ kind, timeMs: endMs }, index) => {
    const previousChange = changes[index - 1];
    // The computer ran before these, even when a failed Start left its start without an entry.
    if (kind === 'stopped' || kind === 'restarted') return [];
    if (previousChange)
      return previousChange.kind === 'stopped' ? { startMs: previousChange.timeMs, endMs } : [];
    return kind === 'started' && changes.length < CHANGE_MAX_COUNT
      ? { startMs: createdAtMs, endMs }
      : [];
  });
  if (computer.reportedState === 'stopped')
    periods.push({ startMs: computer.stateChangedAt?.getTime() ?? createdAtMs, endMs: nowMs });
  return periods;
}

/** `range` ends now. */
export async function loadMarkers(
  executor: Executor,
  computer: ComputerRow,
  range: TimeRange,
): Promise<Pick<CpuHistory, 'markers' | 'stoppedPeriods'>> {
  const changes = await loadStateChanges(executor, computer.id);
  const markers = changes.flatMap<HistoryMarker>(({ kind, timeMs }) => {
    const isMarked = kind === 'started' || kind === 'stopped' || kind === 'restarted';
    return isMarked && timeMs >= range.startMs
      ? { kind, time: new Date(timeMs).toISOString() }
      : [];
  });
  const stoppedPeriods = listStoppedPeriods(computer, changes, range.endMs)
    .map(({ startMs, endMs }) => ({ startMs: Math.max(startMs, range.startMs), endMs }))
    .filter(({ startMs, endMs }) => startMs < endMs)
    .map(({ startMs, endMs }) => ({
      start: new Date(startMs).toISOString(),
      end: new Date(endMs).toISOString(),
    }));
  return { markers, stoppedPeriods };
}
