import {
  ACTIVITY_MAX_COUNT,
  ACTIVITY_RETENTION_MS,
  type ActivityEntry,
} from '@wardroom/contracts/computers';
import { desc, eq, lt } from 'drizzle-orm';
import { addMilliseconds } from '../../infrastructure/clock';
import type { Executor } from '../../infrastructure/database/connection';
import { loadRecentActions } from './computer-views';
import { computerActions, externalChanges } from './tables';

function getEntryTimeMs(entry: ActivityEntry): number {
  return Date.parse(entry.type === 'action' ? entry.startedAt : entry.observedAt);
}

/** The computer's most recent actions and external changes, newest first. */
export async function listActivity(
  executor: Executor,
  computerId: string,
): Promise<ActivityEntry[]> {
  const actions = await loadRecentActions(executor, computerId, ACTIVITY_MAX_COUNT);
  const changes = await executor
    .select()
    .from(externalChanges)
    .where(eq(externalChanges.computerId, computerId))
    .orderBy(desc(externalChanges.observedAt))
    .limit(ACTIVITY_MAX_COUNT);

  const actionEntries = actions.map<ActivityEntry>(action => ({ type: 'action', ...action }));
  const changeEntries = changes.map<ActivityEntry>(({ id, kind, observedAt }) => ({
    type: 'external',
    id,
    kind,
    observedAt: observedAt.toISOString(),
  }));
  return [...actionEntries, ...changeEntries]
    .sort((first, second) => getEntryTimeMs(second) - getEntryTimeMs(first))
    .slice(0, ACTIVITY_MAX_COUNT);
}

export async function deleteExpiredActivity(executor: Executor, now: Date): Promise<void> {
  const cutoff = addMilliseconds(now, -ACTIVITY_RETENTION_MS);
  await executor.delete(computerActions).where(lt(computerActions.finishedAt, cutoff));
  await executor.delete(externalChanges).where(lt(externalChanges.observedAt, cutoff));
}
