import { sql } from 'drizzle-orm';

const FROM_BLOCKED_QUERIES = sql`
  FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Counts the queries in `database` that are waiting for a lock. */
export async function countBlockedQueries(database) {
  const { rowCount } = await database.execute(sql`SELECT ${FROM_BLOCKED_QUERIES}`);
  return rowCount;
}

/** Closes the connections of those queries, and resolves to their count. */
export async function terminateBlockedQueries(database) {
  const { rowCount } = await database.execute(
    sql`SELECT pg_terminate_backend(pid) ${FROM_BLOCKED_QUERIES}`,
  );
  return rowCount;
}
