import { and, eq, inArray, isNull, ne, not, notExists, or } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import { matchAnyId } from '../../../infrastructure/database/rows';
import type { ComputerUpdate } from '../computer-state';
import { publishAlerts } from '../events';
import { alertComputers, alerts, type ComputerRow } from '../tables';

/** The ids of the computers that meet the condition now, and did not before. */
function listEnteredIds(
  updates: ComputerUpdate[],
  isMet: (computer: ComputerRow) => boolean,
): string[] {
  return updates
    .filter(({ previous, current }) => !isMet(previous) && isMet(current))
    .map(({ current }) => current.id);
}

/** A failed scheduled stop ends when it stops, a disappearance when it returns, the rest when it runs. */
export async function resolveComputerAlerts(
  transaction: Executor,
  updates: ComputerUpdate[],
  now: Date,
): Promise<void> {
  const runningIds = listEnteredIds(updates, computer => computer.reportedState === 'running');
  const stoppedIds = listEnteredIds(updates, computer => computer.reportedState === 'stopped');
  const returnedIds = listEnteredIds(updates, computer => computer.hiddenAt === null);
  if (runningIds.length + stoppedIds.length + returnedIds.length === 0) return;

  const { alertId, computerId, isResolved } = alertComputers;
  const resolvedRows = await transaction
    .update(alertComputers)
    .set({ isResolved: true })
    .from(alerts)
    .where(
      and(
        eq(alerts.id, alertId),
        not(isResolved),
        or(
          and(matchAnyId(computerId, runningIds), ne(alerts.kind, 'scheduled_stop_failed')),
          and(matchAnyId(computerId, stoppedIds), eq(alerts.kind, 'scheduled_stop_failed')),
          and(matchAnyId(computerId, returnedIds), eq(alerts.kind, 'disappeared')),
        ),
      ),
    )
    .returning({ alertId });
  const alertIds = [...new Set(resolvedRows.map(row => row.alertId))];
  if (alertIds.length === 0) return;

  // Of two transactions that resolve an alert's last computers, the lock lets the second see both.
  const isAffected = inArray(alerts.id, alertIds);
  await transaction.select().from(alerts).where(isAffected).orderBy(alerts.id).for('no key update');
  const unresolvedComputers = transaction
    .select({ computerId })
    .from(alertComputers)
    .where(and(eq(alertId, alerts.id), not(isResolved)));
  await transaction
    .update(alerts)
    .set({ resolvedAt: now })
    .where(and(isAffected, notExists(unresolvedComputers)));
  await publishAlerts(transaction, 'alert.updated', alertIds);
}

export async function resolveLinkAlerts(
  executor: Executor,
  linkId: string,
  now: Date,
): Promise<void> {
  const resolvedAlerts = await executor
    .update(alerts)
    .set({ resolvedAt: now })
    .where(
      and(eq(alerts.linkId, linkId), eq(alerts.kind, 'link_failing'), isNull(alerts.resolvedAt)),
    )
    .returning({ id: alerts.id });
  const alertIds = resolvedAlerts.map(alert => alert.id);
  await publishAlerts(executor, 'alert.updated', alertIds);
}

/** Deletes the alerts whose computers have all been deleted, of one link or else of all. */
export async function deleteEmptyAlerts(executor: Executor, linkId?: string): Promise<void> {
  const remainingComputers = executor
    .select({ computerId: alertComputers.computerId })
    .from(alertComputers)
    .where(eq(alertComputers.alertId, alerts.id));
  const isInScope = linkId ? eq(alerts.linkId, linkId) : undefined;
  await executor
    .delete(alerts)
    .where(and(isInScope, ne(alerts.kind, 'link_failing'), notExists(remainingComputers)));
}
