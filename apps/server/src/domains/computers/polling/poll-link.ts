import { SECOND_MS } from '@wardroom/contracts/common';
import { LINK_ALERT_DELAY_MS } from '@wardroom/contracts/computers';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { Executor } from '../../../infrastructure/database/connection';
import type { ServerContext } from '../../context';
import { raiseAlert } from '../alerts/raise-alert';
import type { ComputersContext } from '../context';
import { notifyComputersChanged } from '../events';
import { lockLink, markLinkFailing, updateLink } from '../link-rows';
import { getListingIntervalMs } from '../polling-intervals';
import { catchProviderError, ProviderError } from '../providers/provider-error';
import type { ProviderLinkRow } from '../tables';
import { applyListing } from './apply-listing';
import { fetchListing } from './fetch-listing';

const PERSISTENT_FAILURE_INTERVAL_MS = 15 * SECOND_MS;

async function recordListingError(
  context: ServerContext,
  transaction: Executor,
  link: ProviderLinkRow,
  error: ProviderError,
): Promise<void> {
  const { id: linkId, teamId } = link;
  const now = context.clock.now();
  const { retryAfterMs } = error.details;
  const isPersistent = addMilliseconds(link.lastSuccessAt, LINK_ALERT_DELAY_MS) <= now;
  // A short rate limit is not a failure.
  if (retryAfterMs === undefined || isPersistent)
    await markLinkFailing(transaction, link, error, now);

  const isAlertDue = link.failureAlertAt !== null && link.failureAlertAt <= now;
  const delayMs = Math.max(
    getListingIntervalMs(link),
    // The cap lets a long delay fail the link. The connection still sends nothing until it ends.
    Math.min(retryAfterMs ?? 0, LINK_ALERT_DELAY_MS),
    isPersistent ? PERSISTENT_FAILURE_INTERVAL_MS : 0,
  );
  await updateLink(transaction, linkId, {
    nextPollAt: addMilliseconds(now, delayMs),
    isRefreshRequested: false,
    ...(isAlertDue && { failureAlertAt: null }),
  });
  if (isAlertDue) await raiseAlert(context, transaction, { teamId, linkId, kind: 'link_failing' });
  if (link.isRefreshRequested) await notifyComputersChanged(transaction, teamId);
}

/** Lists the computers of a claimed link into the cache, and schedules the next listing. */
export async function pollLink(
  context: ComputersContext,
  claimedLink: ProviderLinkRow,
): Promise<void> {
  const { database, clock, providers } = context;
  const requestedAt = clock.now();
  const result = await catchProviderError(
    providers.callProvider(claimedLink, provider => fetchListing(context, provider, claimedLink)),
  );

  await database.transaction(async transaction => {
    const link = await lockLink(transaction, claimedLink.id);
    // The link was edited or removed, or the lease ended and a later listing has succeeded.
    if (link?.credentialsVersion !== claimedLink.credentialsVersion) return;
    if (link.lastSuccessAt > claimedLink.lastSuccessAt && link.lastSuccessAt > requestedAt) return;
    if (result instanceof ProviderError)
      await recordListingError(context, transaction, link, result);
    else await applyListing(context, transaction, link, result);
  });
}
