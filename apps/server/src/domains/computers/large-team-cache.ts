import { LONG_LIST_MIN_COUNT } from '@wardroom/contracts/computers';
import { and, count, eq, isNull, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Executor } from '../../infrastructure/database/connection';
import { getFirstRow } from '../../infrastructure/database/rows';
import { REFRESH_INTERVAL_PER_COMPUTER_MS } from './polling-intervals';
import { computers } from './tables';

const ENTRY_MAX_COUNT = 20;

/** `variant` distinguishes the values of one team. */
export type LargeTeamCache<Value> = (
  key: { teamId: string; variant?: string },
  loadValue: () => Promise<Value>,
) => Promise<Value>;

/**
 * A response that covers 1,000 computers occupies the event loop for about 30 ms, so the members of
 * a large team share one copy for some seconds. Any change but that of a metric replaces it at once.
 */
export function createLargeTeamCache<Value>(executor: Executor): LargeTeamCache<Value> {
  const entries = new LRUCache<string, { version: string; value: Promise<Value> }>({
    max: ENTRY_MAX_COUNT,
    ttlAutopurge: true,
  });

  return async ({ teamId, variant = '' }, loadValue) => {
    const { id, publishedRevision } = computers;
    const { computerCount, version } = await executor
      .select({
        computerCount: count(),
        version: sql<string>`md5(array_agg((${id}, ${publishedRevision}) ORDER BY ${id})::text)`,
      })
      .from(computers)
      .where(and(eq(computers.teamId, teamId), isNull(computers.hiddenAt)))
      .then(getFirstRow);
    if (computerCount < LONG_LIST_MIN_COUNT) return loadValue();
    const key = `${teamId}:${variant}`;
    const entry = entries.get(key);
    if (entry?.version === version) return entry.value;

    const value = loadValue();
    value.catch(() => entries.delete(key));
    entries.set(key, { version, value }, { ttl: computerCount * REFRESH_INTERVAL_PER_COMPUTER_MS });
    return value;
  };
}
