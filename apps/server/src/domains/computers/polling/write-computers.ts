import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import { computers, type ComputerRow } from '../tables';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_INSERT = 200;

export type NewComputerRow = typeof computers.$inferInsert;

export async function insertComputers(executor: Executor, rows: NewComputerRow[]): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_INSERT)
    await executor.insert(computers).values(rows.slice(offset, offset + ROWS_PER_INSERT));
}

/**
 * Writes the columns that a listing can change, as a new revision. Every listing changes most rows,
 * so they are sent as one JSON parameter: binding 1,000 rows value by value takes about 200 ms.
 */
export async function updateListedColumns(
  executor: Executor,
  rows: ComputerRow[],
  now: Date,
): Promise<void> {
  if (rows.length === 0) return;
  await executor
    .update(computers)
    .set({
      providerPath: sql`listed."providerPath"`,
      name: sql`listed.name`,
      state: sql`listed.state`,
      errorReason: sql`listed."errorReason"`,
      reportedState: sql`listed."reportedState"`,
      vcpus: sql`listed.vcpus`,
      memoryGb: sql`listed."memoryGb"`,
      cpuPct: sql`listed."cpuPct"`,
      memPct: sql`listed."memPct"`,
      uptimeSeconds: sql`listed."uptimeSeconds"`,
      revision: sql`${computers.revision} + 1`,
      updatedAt: now,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(rows)}) AS listed (
        id uuid, "providerPath" text, name text, state text, "errorReason" text,
        "reportedState" text, vcpus float8, "memoryGb" float8, "cpuPct" float8, "memPct" float8,
        "uptimeSeconds" integer
      )`,
    )
    .where(eq(computers.id, sql`listed.id`));
}
