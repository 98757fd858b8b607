import { sql } from 'drizzle-orm';
import { createBatchQueue } from '../database/batch-queue';
import type { Database, Executor } from '../database/connection';
import { dataVersions } from './tables';

/** Makes the users' devices fetch their data after a reconnection. It never waits for a lock. */
export async function replaceDataVersions(executor: Executor, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const ids = sql`${sql.param(userIds)}::uuid[]`;
  await executor.execute(sql`
    WITH deleted AS (
      DELETE FROM data_versions WHERE (user_id, version) IN (
        SELECT user_id, version FROM data_versions WHERE user_id = ANY(${ids}) FOR UPDATE SKIP LOCKED
      )
    )
    INSERT INTO data_versions (user_id) SELECT DISTINCT unnest(${ids})`);
}

/** Concurrent reads share a query, which starts after each of them was requested. */
export function createDataVersionReader(database: Database): (userId: string) => Promise<string> {
  const query = database
    .select()
    .from(dataVersions)
    .where(sql`${dataVersions.userId} = ANY(${sql.placeholder('userIds')})`)
    .orderBy(dataVersions.version)
    .prepare('list_data_versions');
  return createBatchQueue(async (userIds: string[]) => {
    const rows = await query.execute({ userIds });
    return userIds.map(id => rows.flatMap(row => (row.userId === id ? row.version : [])).join());
  });
}
