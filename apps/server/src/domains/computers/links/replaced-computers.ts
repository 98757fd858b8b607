import { eq } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import type { Listing } from '../providers/provider';
import { computers, type ComputerRow } from '../tables';

type StoredComputer = Pick<ComputerRow, 'id' | 'providerComputerId' | 'name' | 'hiddenAt'>;

/**
 * Returns the link's computers that the `listing` of other credentials does not continue. Ids repeat
 * between accounts, such as Proxmox VE's 100, so a match needs the name too. When at most half match,
 * it is another account and the matches are coincidences.
 */
export async function findReplacedComputers(
  executor: Executor,
  linkId: string,
  listing: Listing,
  isSameKind: boolean,
): Promise<StoredComputer[]> {
  const { id, providerComputerId, name, hiddenAt } = computers;
  const storedComputers = await executor
    .select({ id, providerComputerId, name, hiddenAt })
    .from(computers)
    .where(eq(computers.linkId, linkId));
  const listedById = new Map(listing.computers.map(listed => [listed.providerComputerId, listed]));

  function isMatch(stored: StoredComputer): boolean {
    const listed = listedById.get(stored.providerComputerId);
    return listed !== undefined && (listed.name ?? stored.name) === stored.name;
  }

  const visibleCount = storedComputers.filter(stored => !stored.hiddenAt).length;
  const comparedCount = Math.min(visibleCount || storedComputers.length, listedById.size);
  const isSameAccount = isSameKind && storedComputers.filter(isMatch).length > comparedCount / 2;
  if (!isSameAccount) return storedComputers;
  return storedComputers.filter(
    stored => listedById.has(stored.providerComputerId) && !isMatch(stored),
  );
}
