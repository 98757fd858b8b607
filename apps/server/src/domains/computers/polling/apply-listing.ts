import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { COMPUTERS_PER_TEAM_MAX_COUNT } from '@wardroom/contracts/computers';
import { eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import { publishComputerUpdates } from '../events';
import type { ListedComputer, Listing } from '../providers/provider';
import { toStatusColumns } from '../status-columns';
import { computers, externalChanges, type ComputerRow } from '../tables';
import type { TimedListing } from './fetch-listing';
import { detectExternalChange, reconcileComputer } from './reconcile';
import { insertComputers, updateListedColumns, type NewComputerRow } from './write-computers';

interface RowUpdate {
  previous: ComputerRow;
  current: ComputerRow;
}

function createComputerRow(
  teamId: string,
  { status, ...description }: ListedComputer,
  now: Date,
): NewComputerRow {
  return {
    id: randomUUID(),
    teamId,
    ...description,
    ...toStatusColumns(status),
    revision: 1,
    updatedAt: now,
  };
}

async function saveUpdates(
  transaction: Executor,
  teamId: string,
  updates: RowUpdate[],
  now: Date,
): Promise<void> {
  const rows = updates.map(({ current }) => current);
  await updateListedColumns(transaction, rows, now);

  const changes = updates.flatMap(({ previous, current }) => {
    const kind = detectExternalChange(previous, current);
    return kind ? { computerId: current.id, kind, observedAt: now } : [];
  });
  if (changes.length > 0) await transaction.insert(externalChanges).values(changes);

  // Metrics wait for the app's next poll, except the first ones after a start.
  const firstMetricsIds = updates
    .filter(({ previous, current }) => previous.cpuPct === null && current.cpuPct !== null)
    .map(({ current }) => current.id);
  const publishedIds = new Set([...changes.map(change => change.computerId), ...firstMetricsIds]);
  await publishComputerUpdates(transaction, teamId, [...publishedIds]);
}

function findRemovedIds(storedRows: ComputerRow[], listing: Listing): string[] {
  const listedIds = new Set(listing.computers.map(listed => listed.providerComputerId));
  const absentRows = storedRows.filter(row => !listedIds.has(row.providerComputerId));
  // Without the limit, a series of incomplete listings could grow the cache indefinitely.
  const isOverLimit = listedIds.size + absentRows.length > COMPUTERS_PER_TEAM_MAX_COUNT;
  return listing.isComplete || isOverLimit ? absentRows.map(row => row.id) : [];
}

/** Writes `listing` to the team's cache. The caller holds a lock on the team's link. */
export async function applyListing(
  transaction: Executor,
  teamId: string,
  listing: TimedListing,
  now: Date,
): Promise<{ hasAddedOrRemoved: boolean }> {
  const storedRows = await transaction
    .select()
    .from(computers)
    .where(eq(computers.teamId, teamId))
    .for('no key update');
  const storedById = new Map(storedRows.map(row => [row.providerComputerId, row]));

  const newRows = listing.computers
    .filter(listed => !storedById.has(listed.providerComputerId))
    .map(listed => createComputerRow(teamId, listed, now));
  await insertComputers(transaction, newRows);

  const updates = listing.computers.flatMap(listed => {
    const previous = storedById.get(listed.providerComputerId);
    if (!previous) return [];
    const current = reconcileComputer(previous, listed, listing.requestedAt);
    return isDeepStrictEqual(previous, current) ? [] : { previous, current };
  });
  await saveUpdates(transaction, teamId, updates, now);

  const removedIds = findRemovedIds(storedRows, listing);
  if (removedIds.length > 0)
    await transaction.delete(computers).where(inArray(computers.id, removedIds));

  return { hasAddedOrRemoved: newRows.length > 0 || removedIds.length > 0 };
}
