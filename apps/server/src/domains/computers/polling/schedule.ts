import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { ServerContext } from '../../context';
import type { Executor } from '../../../infrastructure/database/connection';
import { enqueuePoll, JOB_LEASE_MS } from '../jobs';
import { providerLinks, type ProviderLinkRow } from '../tables';

const VIEWED_POLL_INTERVAL_MS = 5 * SECOND_MS;
const IDLE_POLL_INTERVAL_MS = MINUTE_MS;
const VIEW_TIMEOUT_MS = MINUTE_MS;
/** `lastViewedAt` is written no more often than this, so that most reads write nothing. */
const VIEW_WRITE_INTERVAL_MS = 5 * SECOND_MS;

type PollState = Pick<ProviderLinkRow, 'isPolling' | 'pollStartedAt' | 'lastViewedAt'>;

function getViewAgeMs({ lastViewedAt }: PollState, now: Date): number {
  return now.getTime() - lastViewedAt.getTime();
}

function getNextPollAt(link: PollState, now: Date): Date {
  if (link.isPolling) return addMilliseconds(link.pollStartedAt, JOB_LEASE_MS);
  const isViewed = getViewAgeMs(link, now) < VIEW_TIMEOUT_MS;
  const intervalMs = isViewed ? VIEWED_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
  return addMilliseconds(link.pollStartedAt, intervalMs);
}

/** Call it in the transaction that wrote `link`. */
export async function schedulePoll(
  transaction: Executor,
  link: ProviderLinkRow,
  now: Date,
): Promise<void> {
  const nextPollAt = getNextPollAt(link, now);
  await transaction.update(providerLinks).set({ nextPollAt }).where(eq(providerLinks.id, link.id));
  await enqueuePoll(transaction, link.id, Math.max(0, nextPollAt.getTime() - now.getTime()));
}

/**
 * Keeps the link at the shorter poll interval, and resolves to its current row. The first view after
 * an idle period counts as a refresh.
 */
export async function recordView(
  { database, clock }: ServerContext,
  link: ProviderLinkRow,
  isRefresh: boolean,
): Promise<ProviderLinkRow> {
  const now = clock.now();
  const viewAgeMs = getViewAgeMs(link, now);
  const isNewRefresh = (isRefresh || viewAgeMs >= VIEW_TIMEOUT_MS) && !link.isRefreshRequested;
  if (!isNewRefresh && viewAgeMs < VIEW_WRITE_INTERVAL_MS) return link;

  return database.transaction(async transaction => {
    const [viewedLink] = await transaction
      .update(providerLinks)
      .set({ lastViewedAt: now, ...(isNewRefresh && { isRefreshRequested: true }) })
      .where(eq(providerLinks.id, link.id))
      .returning();
    if (!viewedLink) return link;
    await schedulePoll(transaction, viewedLink, now);
    return viewedLink;
  });
}
