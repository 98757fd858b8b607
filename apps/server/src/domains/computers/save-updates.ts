import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Executor } from '../../infrastructure/database/connection';
import { resolveComputerAlerts } from './alerts/resolve-alerts';
import type { ComputerUpdate } from './computer-state';
import { publishComputerUpdates } from './events';
import { computers, externalChanges, type ComputerRow } from './tables';

const PUBLISHED_KEYS = ['state', 'lock', 'name', 'vcpus', 'memoryGb'] as const;

const columns = Object.entries(getTableColumns(computers));
const columnNames = columns.map(([key]) => toSnakeCase(key));
const recordDefinition = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
// Assigning a key column would take the lock that blocks foreign keys and the usage recorder.
const assignments = columnNames
  .filter(name => !['id', 'link_id', 'provider_computer_id'].includes(name))
  .map(name => `${name} = excluded.${name}`);

/** Sends the rows as one JSON parameter, because binding 1,000 of them by value takes 200 ms. */
export async function upsertComputers(executor: Executor, rows: ComputerRow[]): Promise<void> {
  if (rows.length === 0) return;
  await executor.execute(sql`
    INSERT INTO ${computers} (${sql.raw(columnNames.join())})
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS (${sql.raw(recordDefinition.join())})
    ON CONFLICT (id) DO UPDATE SET ${sql.raw(assignments.join())}`);
}

/** Metrics wait for the app's next poll, except the first ones after a start. */
function isPublished({ previous, current, change }: ComputerUpdate): boolean {
  return (
    change !== undefined ||
    PUBLISHED_KEYS.some(key => previous[key] !== current[key]) ||
    previous.details.stopWarnings.join() !== current.details.stopWarnings.join() ||
    (previous.cpuPct === null && current.cpuPct !== null)
  );
}

/** Writes what was observed about locked computers of one team, with its activity and events. */
export async function saveUpdates(
  transaction: Executor,
  teamId: string,
  updates: ComputerUpdate[],
  now: Date,
): Promise<void> {
  const rows = updates.map(update => {
    const revision = update.previous.revision + 1;
    const publishedRevision = isPublished(update) ? revision : update.previous.publishedRevision;
    return { ...update.current, revision, publishedRevision, updatedAt: now };
  });
  await upsertComputers(transaction, rows);

  const changes = updates.flatMap(({ current, change }) =>
    change ? { ...change, computerId: current.id, observedAt: now } : [],
  );
  if (changes.length > 0) await transaction.insert(externalChanges).values(changes);

  const publishedIds = updates.filter(isPublished).map(({ current }) => current.id);
  await publishComputerUpdates(transaction, teamId, publishedIds);
  await resolveComputerAlerts(transaction, updates, now);
}
