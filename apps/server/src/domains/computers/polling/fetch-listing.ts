import { SECOND_MS } from '@wardroom/contracts/common';
import { PROVIDER_KINDS } from '@wardroom/contracts/computers';
import { and, eq, gt, not, or } from 'drizzle-orm';
import pLimit from 'p-limit';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { ServerContext } from '../../context';
import { matchProviderIds } from '../computer-rows';
import {
  LISTING_MAX_LAG_MS,
  type ComputerProvider,
  type ComputerStatus,
  type ListedComputer,
  type Listing,
} from '../providers/provider';
import { getResultOrNull } from '../providers/provider-error';
import { computers, type ComputerRow, type ProviderLinkRow } from '../tables';

const CONFIRMATION_CONCURRENCY = 8;
/** No confirmation begins after this time, so that the listing ends within its lease. */
const CONFIRMATION_TIMEOUT_MS = 5 * SECOND_MS;

export interface ConfirmedListing extends Listing {
  requestedAt: Date;
  /** The provider's ids of the computers whose status is known not to be stale. */
  confirmedIds: Set<string>;
}

function isStatusConflict(listed: ComputerStatus, observed: ComputerStatus): boolean {
  if (listed.reportedState !== observed.reportedState) return true;
  // After a restart the states agree, and only the uptime shows that a row is stale.
  const uptimeDeltaMs = ((listed.uptimeSeconds ?? 0) - (observed.uptimeSeconds ?? 0)) * SECOND_MS;
  return uptimeDeltaMs > LISTING_MAX_LAG_MS;
}

/** A guest of an offline node is not suspect, because that node cannot confirm anything. */
function isSuspectedFailure({ status: { reportedState, lock } }: ListedComputer): boolean {
  return lock === null && ['stopped', 'paused', 'unknown'].includes(reportedState);
}

/**
 * Lists the computers. A listing lags, so the live status replaces each row that would raise an
 * alert or that contradicts a recent live status.
 */
export async function fetchListing(
  { database, clock }: ServerContext,
  provider: ComputerProvider,
  link: Pick<ProviderLinkRow, 'id' | 'kind'>,
): Promise<ConfirmedListing> {
  const requestedAt = clock.now();
  const listing = await provider.listComputers();
  const lagStart = addMilliseconds(requestedAt, -LISTING_MAX_LAG_MS);
  const suspectIds = listing.computers
    .filter(isSuspectedFailure)
    .map(listed => listed.providerComputerId);
  const isSuspect = matchProviderIds(suspectIds);
  const storedRows = await database
    .select()
    .from(computers)
    .where(
      and(
        eq(computers.linkId, link.id),
        not(computers.isActionPending),
        or(gt(computers.liveObservedAt, lagStart), and(computers.isExpectedRunning, isSuspect)),
      ),
    );
  const storedById = new Map(storedRows.map(row => [row.providerComputerId, row]));

  const isPublicCloud = PROVIDER_KINDS[link.kind].defaultEndpoint !== null;
  const confirmedIds = new Set<string>();
  const deadline = addMilliseconds(clock.now(), CONFIRMATION_TIMEOUT_MS);

  async function confirmStatus(
    listed: ListedComputer,
    stored: ComputerRow,
  ): Promise<ListedComputer> {
    const isRecent = stored.liveObservedAt !== null && stored.liveObservedAt > lagStart;
    // Just after an action, a public cloud's live status can be as stale as its listing.
    if (isRecent && isPublicCloud) return { ...listed, status: stored };
    const liveStatus =
      clock.now() < deadline ? await getResultOrNull(provider.getStatus(listed)) : null;
    if (!liveStatus) return isRecent ? { ...listed, status: stored } : listed;
    confirmedIds.add(listed.providerComputerId);
    return { ...listed, status: liveStatus };
  }

  const limitConcurrency = pLimit(CONFIRMATION_CONCURRENCY);
  const confirmedComputers = await Promise.all(
    listing.computers.map(async listed => {
      const stored = storedById.get(listed.providerComputerId);
      if (!stored) return listed;
      const needsConfirmation =
        isStatusConflict(listed.status, stored) ||
        (stored.isExpectedRunning && isSuspectedFailure(listed));
      return needsConfirmation ? limitConcurrency(confirmStatus, listed, stored) : listed;
    }),
  );
  return { ...listing, computers: confirmedComputers, requestedAt, confirmedIds };
}
