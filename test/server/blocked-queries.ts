import { sql } from 'drizzle-orm';

/** Counts the queries in `database` that are waiting for a lock. */
export async function countBlockedQueries(database) {
  const { rowCount } = await database.execute(sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  return rowCount;
}
