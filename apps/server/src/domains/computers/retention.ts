import { DAY_MS } from '@wardroom/contracts/common';
import {
  ACTIVITY_RETENTION_MS,
  HIDDEN_COMPUTER_RETENTION_MS,
  HISTORY_RANGES,
  USAGE_RETENTION_MONTHS,
} from '@wardroom/contracts/computers';
import { and, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { DateTime } from 'luxon';
import { addMilliseconds } from '../../infrastructure/clock';
import type { Executor } from '../../infrastructure/database/connection';
import { matchAnyId } from '../../infrastructure/database/rows';
import { deleteEmptyAlerts } from './alerts/resolve-alerts';
import { computerName } from './computer-views';
import { computerNotices } from './notices/tables';
import { startRequests } from './reservations/tables';
import {
  alertMails,
  alerts,
  computerActions,
  computerEvents,
  computers,
  cpuAverages,
  externalChanges,
  schedules,
} from './tables';
import { dailyUsage } from './usage/tables';

const RETENTIONS_MS: [PgColumn, number][] = [
  [computerActions.finishedAt, ACTIVITY_RETENTION_MS],
  [externalChanges.observedAt, ACTIVITY_RETENTION_MS],
  [computerEvents.occurredAt, ACTIVITY_RETENTION_MS],
  [cpuAverages.dayStart, HISTORY_RANGES.week.durationMs + DAY_MS],
  [alerts.raisedAt, ACTIVITY_RETENTION_MS],
  [alertMails.createdAt, DAY_MS],
  [startRequests.expiresAt, ACTIVITY_RETENTION_MS],
  [computerNotices.expiresAt, 0],
];

/** Keeps hidden computers for their usage alone, under a provider id that no listing matches. */
export async function archiveComputers(executor: Executor, condition: SQL): Promise<void> {
  const providerComputerId = sql`${computers.id}::text`;
  const rows = await executor
    .update(computers)
    .set({ name: computerName, providerComputerId })
    .where(and(condition, ne(computers.providerComputerId, providerComputerId)))
    .returning({ id: computers.id });
  const archivedIds = rows.map(row => row.id);
  await executor.delete(schedules).where(matchAnyId(schedules.computerId, archivedIds));
}

export async function deleteExpiredHistory(executor: Executor, now: Date): Promise<void> {
  for (const [column, retentionMs] of RETENTIONS_MS)
    await executor.delete(column.table).where(lt(column, addMilliseconds(now, -retentionMs)));

  const hiddenBefore = addMilliseconds(now, -HIDDEN_COMPUTER_RETENTION_MS);
  await archiveComputers(executor, lt(computers.hiddenAt, hiddenBefore));
  const usageStart = DateTime.fromJSDate(now)
    .toUTC()
    .minus({ months: USAGE_RETENTION_MONTHS })
    .startOf('month');
  await executor.delete(dailyUsage).where(lt(dailyUsage.day, usageStart.toFormat('yyyy-MM-dd')));
  await executor.delete(computers).where(lt(computers.hiddenAt, usageStart.toJSDate()));
  await deleteEmptyAlerts(executor);
}
