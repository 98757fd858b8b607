import { SECOND_MS } from '@wardroom/contracts/common';
import { and, eq, lte } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import type { BackgroundWorker } from '../../infrastructure/jobs/periodic-task';
import { startPeriodicTask } from '../../infrastructure/jobs/periodic-task';
import { enqueueActionCheck, enqueuePoll } from './jobs';
import { computerActions, providerLinks } from './tables';

const SWEEP_INTERVAL_MS = 5 * SECOND_MS;

async function enqueueOverdueRows(
  { database, clock }: ServerContext,
  table: typeof computerActions | typeof providerLinks,
  dueAtColumn: PgColumn,
  enqueueRow: (executor: Executor, id: string) => Promise<void>,
): Promise<void> {
  const isOverdue = lte(dueAtColumn, clock.now());
  const rows = await database
    .select({ id: table.id })
    .from(table)
    .where(isOverdue)
    .orderBy(dueAtColumn);
  for (const { id } of rows) {
    await database.transaction(async transaction => {
      // The row's job may have run since the query. Enqueueing it again would replace its successor.
      const [overdueRow] = await transaction
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.id, id), isOverdue))
        .for('no key update', { skipLocked: true });
      if (overdueRow) await enqueueRow(transaction, id);
    });
  }
}

/** Enqueues every overdue action check and listing, oldest first, in case its job was lost. */
export async function sweepOverdueJobs(context: ServerContext): Promise<void> {
  await enqueueOverdueRows(
    context,
    computerActions,
    computerActions.nextCheckAt,
    enqueueActionCheck,
  );
  await enqueueOverdueRows(context, providerLinks, providerLinks.nextPollAt, enqueuePoll);
}

export function startSweep(context: ServerContext): BackgroundWorker {
  return startPeriodicTask(context.logger, 'computer job sweep', SWEEP_INTERVAL_MS, () =>
    sweepOverdueJobs(context),
  );
}
