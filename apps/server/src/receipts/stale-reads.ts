import { SECOND_MS } from '@wardroom/contracts/common';
import { RECEIPT_READ_TIMEOUT_MS } from '@wardroom/contracts/receipts';
import { and, eq, lt } from 'drizzle-orm';
import { addMilliseconds } from '../clock';
import type { ServerContext } from '../context';
import type { BackgroundWorker } from '../domain-module';
import { finishRead } from './reading';
import { receipts } from './tables';

const SWEEP_INTERVAL_MS = 10 * SECOND_MS;
/** A running instance ends its own read at the timeout, so an older read has lost its instance. */
const STALE_READ_AGE_MS = RECEIPT_READ_TIMEOUT_MS + 10 * SECOND_MS;

async function failStaleReads(context: ServerContext): Promise<void> {
  const threshold = addMilliseconds(context.clock.now(), -STALE_READ_AGE_MS);
  const keys = await context.database
    .select({ ownerId: receipts.ownerId, receiptId: receipts.id })
    .from(receipts)
    .where(and(eq(receipts.state, 'reading'), lt(receipts.readStartedAt, threshold)));
  for (const key of keys) await finishRead(context, key, null);
}

/** Moves receipts that a crash left in `reading` to `failed`, at start-up and then periodically. */
export async function startStaleReadSweep(context: ServerContext): Promise<BackgroundWorker> {
  const runSweep = (): Promise<void> =>
    failStaleReads(context).catch((error: unknown) =>
      context.logger.error({ error }, 'stale read sweep failed'),
    );
  let currentSweep = runSweep();
  await currentSweep;
  const timer = setInterval(() => {
    currentSweep = currentSweep.then(runSweep);
  }, SWEEP_INTERVAL_MS);
  return {
    stop() {
      clearInterval(timer);
      return currentSweep;
    },
  };
}
