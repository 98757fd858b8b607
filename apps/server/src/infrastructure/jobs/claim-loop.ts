import { lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../database/connection';
import type { Logger } from '../logger';
import { startPeriodicTask, type BackgroundWorker } from './periodic-task';

// For work whose schedule is a time column of its own row. A claim moves that time forward by a
// lease, and the work sets the next one. If its instance dies, the row is due when the lease ends.

interface ClaimLoopOptions<Row> {
  name: string;
  /** The most rows that this instance processes at once. */
  concurrency: number;
  intervalMs: number;
  /** The most rows of one claim. It spreads a backlog, which would otherwise delay requests. */
  batchSize?: number;
  claimRows: (maxCount: number) => Promise<Row[]>;
  processRow: (row: Row) => Promise<void>;
}

/** The condition of a claim's UPDATE: the `maxCount` most overdue rows that are not locked. */
export function matchDueRows(
  executor: Executor,
  idColumn: PgColumn,
  dueAtColumn: PgColumn,
  now: Date,
  maxCount: number,
): SQL {
  const dueIds = executor
    .select({ id: idColumn })
    .from(idColumn.table)
    .where(lte(dueAtColumn, now))
    .orderBy(dueAtColumn)
    .limit(maxCount)
    .for('no key update', { skipLocked: true });
  // PostgreSQL may run an `IN` subquery more than once, which would exceed `maxCount`.
  return sql`${idColumn} = ANY(ARRAY${dueIds})`;
}

export function startClaimLoop<Row>(
  logger: Logger,
  { name, concurrency, intervalMs, batchSize = 20, claimRows, processRow }: ClaimLoopOptions<Row>,
): BackgroundWorker {
  const runningTasks = new Set<Promise<void>>();
  const claimTask = startPeriodicTask(logger, `${name} claim`, intervalMs, async () => {
    const maxCount = Math.min(concurrency - runningTasks.size, batchSize);
    for (const row of await claimRows(maxCount)) {
      const task = processRow(row)
        .catch((error: unknown) => logger.error({ error }, `${name} failed`))
        .finally(() => runningTasks.delete(task));
      runningTasks.add(task);
    }
  });
  return {
    async stop() {
      await claimTask.stop();
      await Promise.all(runningTasks);
    },
  };
}
