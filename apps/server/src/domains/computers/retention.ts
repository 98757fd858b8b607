import { DAY_MS } from '@wardroom/contracts/common';
import {
  ACTIVITY_RETENTION_MS,
  HIDDEN_COMPUTER_RETENTION_MS,
  HISTORY_RANGES,
} from '@wardroom/contracts/computers';
import { lt } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { addMilliseconds } from '../../infrastructure/clock';
import type { Executor } from '../../infrastructure/database/connection';
import { deleteEmptyAlerts } from './alerts/resolve-alerts';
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
} from './tables';

const RETENTIONS_MS: [PgColumn, number][] = [
  [computers.hiddenAt, HIDDEN_COMPUTER_RETENTION_MS],
  [computerActions.finishedAt, ACTIVITY_RETENTION_MS],
  [externalChanges.observedAt, ACTIVITY_RETENTION_MS],
  [computerEvents.occurredAt, ACTIVITY_RETENTION_MS],
  [cpuAverages.dayStart, HISTORY_RANGES.week.durationMs + DAY_MS],
  [alerts.raisedAt, ACTIVITY_RETENTION_MS],
  [alertMails.createdAt, DAY_MS],
  [startRequests.expiresAt, ACTIVITY_RETENTION_MS],
  [computerNotices.expiresAt, 0],
];

export async function deleteExpiredHistory(executor: Executor, now: Date): Promise<void> {
  for (const [column, retentionMs] of RETENTIONS_MS)
    await executor.delete(column.table).where(lt(column, addMilliseconds(now, -retentionMs)));
  await deleteEmptyAlerts(executor);
}
