import { SECOND_MS } from '@wardroom/contracts/common';
import { RECEIPT_READ_TIMEOUT_MS } from '@wardroom/contracts/receipts';
import { and, eq, lt } from 'drizzle-orm';
import { addMilliseconds } from '../../infrastructure/clock';
import type { ServerContext } from '../context';
import { startPeriodicTask, type BackgroundWorker } from '../../infrastructure/jobs/periodic-task';
import { runReceiptChange } from './changes';
import { receipts } from './tables';

const SWEEP_INTERVAL_MS = 10 * SECOND_MS;
/** A running instance ends its own read at the timeout, so an older read was left by a crash. */
const STALE_READ_AGE_MS = RECEIPT_READ_TIMEOUT_MS + 10 * SECOND_MS;

async function failStaleReads(context: ServerContext): Promise<void> {
  const threshold = addMilliseconds(context.clock.now(), -STALE_READ_AGE_MS);
  const isStale = and(eq(receipts.state, 'reading'), lt(receipts.readStartedAt, threshold));
  const rows = await context.database.select().from(receipts).where(isStale);
  for (const { id, ownerId } of rows) {
    // The receipt may have been saved, deleted or read again since the query.
    await runReceiptChange(context.database, ownerId, (transaction, sequence) =>
      transaction
        .update(receipts)
        .set({ state: 'failed', sequence })
        .where(and(eq(receipts.id, id), isStale)),
    );
  }
}

/** Moves receipts that a crash left in `reading` to `failed`, at start-up and then periodically. */
export async function startStaleReadSweep(context: ServerContext): Promise<BackgroundWorker> {
  await failStaleReads(context);
  return startPeriodicTask(context.logger, 'stale read sweep', SWEEP_INTERVAL_MS, () =>
    failStaleReads(context),
  );
}
