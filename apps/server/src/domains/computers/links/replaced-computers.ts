import { SECOND_MS } from '@wardroom/contracts/common';
import type { ProviderKind } from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import type { Executor } from '../../../infrastructure/database/connection';
import { matchAnyId } from '../../../infrastructure/database/rows';
import { deleteEmptyAlerts } from '../alerts/resolve-alerts';
import { LISTING_MAX_LAG_MS, type ListedComputer, type Listing } from '../providers/provider';
import { computers, type ComputerRow, type ProviderLinkRow } from '../tables';

// Decides which of a link's computers a new secret still reaches. Ids repeat between accounts, as
// Proxmox VE's 100 does, and so do the names of two clusters that were built from one template.

/** True when the uptime rose by more than `elapsedMs`, or fell without a restart in that time. */
function isUptimeImpossible(
  stored: ComputerRow,
  { status }: ListedComputer,
  elapsedMs: number,
): boolean {
  // The uptime is not updated while an action is pending or the computer is hidden.
  if (stored.isActionPending || stored.hiddenAt) return false;
  if (stored.uptimeSeconds === null || status.uptimeSeconds === null) return false;
  const maxIncreaseMs = elapsedMs + LISTING_MAX_LAG_MS;
  const increaseMs = (status.uptimeSeconds - stored.uptimeSeconds) * SECOND_MS;
  const mayHaveRestarted = status.uptimeSeconds * SECOND_MS <= maxIncreaseMs;
  return increaseMs > maxIncreaseMs || (increaseMs < -LISTING_MAX_LAG_MS && !mayHaveRestarted);
}

/** When at most half of the computers match, it is another account and the matches are coincidences. */
function listReplacedComputers(
  rows: ComputerRow[],
  listing: Listing,
  elapsedMs: number,
): ComputerRow[] {
  const listedById = new Map(listing.computers.map(listed => [listed.providerComputerId, listed]));

  function isMatch(stored: ComputerRow): boolean {
    const listed = listedById.get(stored.providerComputerId);
    if (!listed || isUptimeImpossible(stored, listed, elapsedMs)) return false;
    return listed.name === null || listed.name === stored.name;
  }

  const visibleCount = rows.filter(row => !row.hiddenAt).length;
  const comparedCount = Math.min(visibleCount || rows.length, listedById.size);
  if (rows.filter(isMatch).length <= comparedCount / 2) return rows;
  return rows.filter(row => listedById.has(row.providerComputerId) && !isMatch(row));
}

/** Throws `provider_computers_differ` until the owner has confirmed the deletion. */
export async function deleteReplacedComputers(
  transaction: Executor,
  storedLink: ProviderLinkRow,
  input: { kind: ProviderKind; replaceComputers?: boolean },
  listing: Listing,
  now: Date,
): Promise<void> {
  // A computer that the new secret cannot see has not disappeared, so the listing raises no alert.
  const rows = await transaction
    .update(computers)
    .set({ isExpectedRunning: false })
    .where(eq(computers.linkId, storedLink.id))
    .returning();
  const elapsedMs = now.getTime() - storedLink.lastSuccessAt.getTime();
  const replaced =
    storedLink.kind === input.kind ? listReplacedComputers(rows, listing, elapsedMs) : rows;
  const replacedCount = replaced.filter(row => !row.hiddenAt).length;
  if (replacedCount > 0 && !input.replaceComputers) {
    const message = `${replacedCount} computers would be replaced, and replaceComputers is not true`;
    throw new AppError('provider_computers_differ', message, { replacedCount });
  }
  const replacedIds = replaced.map(row => row.id);
  await transaction.delete(computers).where(matchAnyId(computers.id, replacedIds));
  await deleteEmptyAlerts(transaction, storedLink.id);
}
