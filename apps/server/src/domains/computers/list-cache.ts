import { LONG_LIST_MIN_COUNT, type ComputerMetrics } from '@wardroom/contracts/computers';
import { and, count, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { getFirstRow } from '../../infrastructure/database/rows';
import type { ServerContext } from '../context';
import { compareByName, loadComputers } from './computer-views';
import { REFRESH_INTERVAL_PER_COMPUTER_MS } from './polling/intervals';
import { computers } from './tables';

const CACHED_LIST_MAX_COUNT = 20;

/** A team's computers in natural order, as JSON arrays. */
interface EncodedList {
  computers: Buffer;
  metrics: Buffer;
}

export type ComputerListLoader = (teamId: string) => Promise<EncodedList>;

async function encodeComputers(context: ServerContext, condition: SQL): Promise<EncodedList> {
  const teamComputers = (await loadComputers(context, condition)).sort(compareByName);
  // Read after the computers, so that a change between the two reads makes a client fetch them whole.
  const rows = await context.database
    .select({ id: computers.id, publishedRevision: computers.publishedRevision })
    .from(computers)
    .where(condition);
  const baseRevisionsById = new Map(rows.map(row => [row.id, row.publishedRevision]));
  const metrics = teamComputers.map<ComputerMetrics>(computer => {
    const { id, cpuPct, memPct, uptimeSeconds, idleSince, revision } = computer;
    const baseRevision = baseRevisionsById.get(id) ?? revision;
    return { id, cpuPct, memPct, uptimeSeconds, idleSince, revision, baseRevision };
  });
  return {
    computers: Buffer.from(JSON.stringify(teamComputers)),
    metrics: Buffer.from(JSON.stringify(metrics)),
  };
}

/**
 * Encoding 1,000 computers occupies the event loop for about 30 ms, so the viewers of a long list
 * share one copy. Any change but that of a metric replaces it at once.
 */
export function createComputerListLoader(context: ServerContext): ComputerListLoader {
  const listsByTeamId = new LRUCache<string, { version: string; json: Promise<EncodedList> }>({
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
    if (computerCount >= LONG_LIST_MIN_COUNT) listsByTeamId.set(teamId, { version, json }, { ttl });
    return json;
  };
}
