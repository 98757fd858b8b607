import { and, count, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { getFirstRow } from '../../infrastructure/database/rows';
import type { ServerContext } from '../context';
import { compareByName, loadComputers } from './computer-views';
import { REFRESH_INTERVAL_PER_COMPUTER_MS } from './polling/intervals';
import { computers } from './tables';

const CACHED_LIST_MIN_COUNT = 200;
const CACHED_LIST_MAX_COUNT = 20;

/** Resolves to the team's computers in natural order, as a JSON array. */
export type ComputerListLoader = (teamId: string) => Promise<Buffer>;

async function encodeComputers(context: ServerContext, condition: SQL): Promise<Buffer> {
  const teamComputers = await loadComputers(context, condition);
  return Buffer.from(JSON.stringify(teamComputers.sort(compareByName)));
}

/**
 * Encoding 1,000 computers occupies the event loop for about 30 ms, so the viewers of a long list
 * share one copy. Any change but that of a metric replaces it at once.
 */
export function createComputerListLoader(context: ServerContext): ComputerListLoader {
  const listsByTeamId = new LRUCache<string, { version: string; json: Promise<Buffer> }>({
    max: CACHED_LIST_MAX_COUNT,
    ttlAutopurge: true,
  });

  return async teamId => {
    const { id, publishedRevision } = computers;
    const isInTeam = eq(computers.teamId, teamId);
    const { computerCount, version } = await context.database
      .select({
        computerCount: count(),
        version: sql<string>`md5(array_agg((${id}, ${publishedRevision}) ORDER BY ${id})::text)`,
      })
      .from(computers)
      .where(and(isInTeam, isNull(computers.hiddenAt)))
      .then(getFirstRow);
    const cachedList = listsByTeamId.get(teamId);
    if (cachedList?.version === version) return cachedList.json;

    const json = encodeComputers(context, isInTeam);
    json.catch(() => listsByTeamId.delete(teamId));
    const ttl = computerCount * REFRESH_INTERVAL_PER_COMPUTER_MS;
    if (computerCount >= CACHED_LIST_MIN_COUNT)
      listsByTeamId.set(teamId, { version, json }, { ttl });
    return json;
  };
}
