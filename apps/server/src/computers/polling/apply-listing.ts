import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  COMPUTERS_PER_TEAM_MAX_COUNT,
  type ExternalChangeKind,
} from '@wardroom/contracts/computers';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { COMPUTER_IDS_PER_NOTIFICATION, publishComputerUpdates } from '../events';
import type { ListedComputer } from '../providers/provider';
import { toStatusColumns } from '../status-columns';
import { computers, externalChanges, type ComputerRow } from '../tables';
import type { TimedListing } from './fetch-listing';
import { detectExternalChange, reconcileComputer } from './reconcile';

interface RowWrite {
  row: typeof computers.$inferInsert;
  externalChange: ExternalChangeKind | null;
  /** Routine changes of metrics wait for the app's next poll. */
  shouldPublish: boolean;
}

const UPSERTED_COLUMNS = {
  providerPath: sql`excluded.provider_path`,
  name: sql`excluded.name`,
  state: sql`excluded.state`,
  errorReason: sql`excluded.error_reason`,
  reportedState: sql`excluded.reported_state`,
  vcpus: sql`excluded.vcpus`,
  memoryGb: sql`excluded.memory_gb`,
  cpuPct: sql`excluded.cpu_pct`,
  memPct: sql`excluded.mem_pct`,
  uptimeSeconds: sql`excluded.uptime_seconds`,
  revision: sql`excluded.revision`,
  updatedAt: sql`excluded.updated_at`,
};

function planInsert(
  teamId: string,
  { status, ...description }: ListedComputer,
  now: Date,
): RowWrite {
  const row = {
    id: randomUUID(),
    teamId,
    ...description,
    ...toStatusColumns(status),
    revision: 1,
    updatedAt: now,
  };
  return { row, externalChange: null, shouldPublish: false };
}

function planUpdate(stored: ComputerRow, reconciled: ComputerRow, now: Date): RowWrite {
  const externalChange = detectExternalChange(stored, reconciled);
  const hasFirstCpuValue = stored.cpuPct === null && reconciled.cpuPct !== null;
  return {
    row: { ...reconciled, revision: stored.revision + 1, updatedAt: now },
    externalChange,
    shouldPublish: externalChange !== null || hasFirstCpuValue,
  };
}

async function writeBatch(
  transaction: Executor,
  teamId: string,
  writes: RowWrite[],
  now: Date,
): Promise<void> {
  await transaction
    .insert(computers)
    .values(writes.map(({ row }) => row))
    .onConflictDoUpdate({ target: computers.id, set: UPSERTED_COLUMNS });

  const changes = writes.flatMap(({ row, externalChange }) =>
    externalChange ? { computerId: row.id, kind: externalChange, observedAt: now } : [],
  );
  if (changes.length > 0) await transaction.insert(externalChanges).values(changes);

  const publishedIds = writes.filter(write => write.shouldPublish).map(({ row }) => row.id);
  if (publishedIds.length > 0) await publishComputerUpdates(transaction, teamId, publishedIds);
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

  const writes = listing.computers.flatMap(listed => {
    const stored = storedById.get(listed.providerComputerId);
    if (!stored) return planInsert(teamId, listed, now);
    const reconciled = reconcileComputer(stored, listed, listing.requestedAt);
    return isDeepStrictEqual(stored, reconciled) ? [] : planUpdate(stored, reconciled, now);
  });
  for (let offset = 0; offset < writes.length; offset += COMPUTER_IDS_PER_NOTIFICATION) {
    const batch = writes.slice(offset, offset + COMPUTER_IDS_PER_NOTIFICATION);
    await writeBatch(transaction, teamId, batch, now);
  }

  const listedIds = new Set(listing.computers.map(listed => listed.providerComputerId));
  const absentRows = storedRows.filter(row => !listedIds.has(row.providerComputerId));
  // Without the limit, a series of incomplete listings could grow the cache indefinitely.
  const isOverLimit = listedIds.size + absentRows.length > COMPUTERS_PER_TEAM_MAX_COUNT;
  const removedIds = listing.isComplete || isOverLimit ? absentRows.map(row => row.id) : [];
  if (removedIds.length > 0)
    await transaction.delete(computers).where(inArray(computers.id, removedIds));

  const hasAdded = [...listedIds].some(id => !storedById.has(id));
  return { hasAddedOrRemoved: hasAdded || removedIds.length > 0 };
}
