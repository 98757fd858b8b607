import { SECOND_MS } from '@wardroom/contracts/common';
import { and, eq, gt } from 'drizzle-orm';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { ServerContext } from '../../context';
import {
  LISTING_MAX_LAG_MS,
  type ComputerProvider,
  type ComputerStatus,
  type ListedComputer,
  type Listing,
} from '../providers/provider';
import { getResultOrNull } from '../providers/provider-error';
import { computers } from '../tables';

export interface TimedListing extends Listing {
  requestedAt: Date;
}

function isStatusConflict(listed: ComputerStatus, observed: ComputerStatus): boolean {
  if (listed.reportedState !== observed.reportedState) return true;
  // After a restart the states agree, and only the uptime shows that a row is stale.
  const uptimeDeltaMs = ((listed.uptimeSeconds ?? 0) - (observed.uptimeSeconds ?? 0)) * SECOND_MS;
  return uptimeDeltaMs > LISTING_MAX_LAG_MS;
}

/** Lists the computers. A row that contradicts a recent live status is confirmed with a new one. */
export async function fetchListing(
  { database, clock }: ServerContext,
  provider: ComputerProvider,
  teamId: string,
): Promise<TimedListing> {
  const requestedAt = clock.now();
  const listing = await provider.listComputers();
  const recentlyObserved = await database
    .select()
    .from(computers)
    .where(
      and(
        eq(computers.teamId, teamId),
        gt(computers.liveObservedAt, addMilliseconds(requestedAt, -LISTING_MAX_LAG_MS)),
      ),
    );
  const observedById = new Map(
    recentlyObserved.map(row => [row.providerComputerId, { ...row, lock: null }]),
  );

  async function confirmStatus(listed: ListedComputer): Promise<ListedComputer> {
    const observed = observedById.get(listed.providerComputerId);
    if (!observed || !isStatusConflict(listed.status, observed)) return listed;
    const liveStatus = await getResultOrNull(provider.getStatus(listed));
    return { ...listed, status: liveStatus ?? observed };
  }

  return {
    ...listing,
    requestedAt,
    computers: await Promise.all(listing.computers.map(confirmStatus)),
  };
}
