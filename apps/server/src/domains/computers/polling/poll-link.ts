import { and, eq, lte } from 'drizzle-orm';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { ServerContext } from '../../context';
import type { Executor } from '../../../infrastructure/database/connection';
import { getFirstRow } from '../../../infrastructure/database/rows';
import type { ComputersContext } from '../context';
import { notifyComputersChanged } from '../events';
import { JOB_LEASE_MS } from '../jobs';
import { OK_LINK_STATUS, toFailingLinkStatus, type LinkStatusColumns } from '../links/link-status';
import { catchProviderError, ProviderError } from '../providers/provider-error';
import { providerLinks, type ProviderLinkRow } from '../tables';
import { applyListing } from './apply-listing';
import { fetchListing } from './fetch-listing';
import { schedulePoll } from './schedule';

/** Takes the lease on the link's listing. Resolves to undefined when no listing is due. */
export async function claimPoll(
  { database, clock }: ServerContext,
  linkId: string,
): Promise<ProviderLinkRow | undefined> {
  const now = clock.now();
  const [link] = await database
    .update(providerLinks)
    .set({ isPolling: true, pollStartedAt: now, nextPollAt: addMilliseconds(now, JOB_LEASE_MS) })
    .where(and(eq(providerLinks.id, linkId), lte(providerLinks.nextPollAt, now)))
    .returning();
  return link;
}

/**
 * False when the link was replaced or removed, or a later poll has begun. `KEY SHARE` prevents
 * replacement and removal until the commit, and does not block a viewer's write of `lastViewedAt`.
 */
async function isClaimCurrent(
  transaction: Executor,
  { id, pollStartedAt }: ProviderLinkRow,
): Promise<boolean> {
  const rows = await transaction
    .select({ id: providerLinks.id })
    .from(providerLinks)
    .where(and(eq(providerLinks.id, id), eq(providerLinks.pollStartedAt, pollStartedAt)))
    .for('key share');
  return rows.length > 0;
}

async function finishPoll(
  transaction: Executor,
  linkId: string,
  status: LinkStatusColumns,
  now: Date,
): Promise<void> {
  const isThisLink = eq(providerLinks.id, linkId);
  const link = await transaction
    .select()
    .from(providerLinks)
    .where(isThisLink)
    .for('no key update')
    .then(getFirstRow);
  const changes = {
    ...status,
    lastSuccessAt: status.failureReason ? link.lastSuccessAt : now,
    isPolling: false,
    isRefreshRequested: false,
  };
  await transaction.update(providerLinks).set(changes).where(isThisLink);
  await schedulePoll(transaction, { ...link, ...changes }, now);
  if (link.isRefreshRequested || link.failureReason !== status.failureReason)
    await notifyComputersChanged(transaction, link.teamId);
}

/** Lists the computers of a claimed link into the cache, and schedules the next listing. */
export async function pollLink(context: ComputersContext, link: ProviderLinkRow): Promise<void> {
  const { database, clock, providers } = context;
  const result = await catchProviderError(
    fetchListing(context, providers.getProvider(link), link.teamId),
  );

  await database.transaction(async transaction => {
    if (!(await isClaimCurrent(transaction, link))) return;
    if (result instanceof ProviderError)
      return finishPoll(transaction, link.id, toFailingLinkStatus(result), clock.now());
    const { hasAddedOrRemoved } = await applyListing(transaction, link.teamId, result, clock.now());
    // PostgreSQL merges this with an identical notification from `finishPoll`.
    if (hasAddedOrRemoved) await notifyComputersChanged(transaction, link.teamId);
    await finishPoll(transaction, link.id, OK_LINK_STATUS, clock.now());
  });
}
