import { lte, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { addMilliseconds, type Clock } from '../clock';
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

/** The returned function leases the `maxCount` most overdue rows that are not locked. */
export function prepareClaim<Key extends string, Table extends PgTable & Record<Key, PgColumn>>(
  { database, clock }: { database: Executor; clock: Clock },
  { table, idKey, dueAtKey, leaseMs }: { table: Table; idKey: Key; dueAtKey: Key; leaseMs: number },
): (maxCount: number) => Promise<Table['$inferSelect'][]> {
  const idColumn: PgColumn = table[idKey];
  const dueIds = database
    .select({ id: idColumn })
    .from(idColumn.table)
    .where(lte<PgColumn>(table[dueAtKey], sql.placeholder('now')))
    .orderBy(table[dueAtKey])
    .limit(sql.placeholder('maxCount'))
    .for('no key update', { skipLocked: true });
  const query = database
    .update<PgTable>(table)
    .set({ [dueAtKey]: sql`${sql.placeholder('leaseEnd')}` })
    // PostgreSQL may run an `IN` subquery more than once, which would exceed `maxCount`.
    .where(sql`${idColumn} = ANY(ARRAY${dueIds})`)
    .returning()
    // Without a name, Drizzle builds the statement once and PostgreSQL plans it for each table size.
    .prepare('');
  return async maxCount => {
    const now = clock.now();
    const rows = await query.execute({ now, maxCount, leaseEnd: addMilliseconds(now, leaseMs) });
    // Drizzle cannot infer the row type of a generic table.
    return rows as Table['$inferSelect'][];
  };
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
