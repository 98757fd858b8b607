import type { ComputerDetail, ComputerList, ComputerMetrics } from '@wardroom/contracts/computers';
import { and, eq, isNotNull, isNull, not, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import type { ServerContext } from '../context';
import { requireTeamRole } from '../teams/membership';
import { listRecentStateActivity } from './activity';
import { requireViewAccess, type ComputerRequest } from './computer-rows';
import { compareByName, computerName, loadComputer, loadComputers } from './computer-views';
import type { LargeTeamCache } from './large-team-cache';
import { listLinks, toProviderLink } from './link-rows';
import { computers, providerLinks, type ProviderLinkRow } from './tables';

// Both queries read only the cache, so a slow provider never delays them. They read the links before
// the computers, so that `lastSuccessAt` never overstates how fresh the states are.

interface ListRequest {
  teamId: string;
  userId: string;
  refresh: boolean;
  metricsOnly: boolean;
}

/** Listings already run as often as the provider allows, so this only requests the next one's event. */
function requestRefresh(executor: Executor, condition: SQL): Promise<ProviderLinkRow[]> {
  return executor
    .update(providerLinks)
    .set({ isRefreshRequested: true })
    .where(
      and(condition, isNotNull(providerLinks.nextPollAt), not(providerLinks.isRefreshRequested)),
    )
    .returning();
}

async function loadMetrics(executor: Executor, condition: SQL): Promise<ComputerMetrics[]> {
  const { id, cpuPct, memPct, uptimeSeconds, idleSince, revision, publishedRevision } = computers;
  const values = { cpuPct, memPct, uptimeSeconds, revision, baseRevision: publishedRevision };
  const rows = await executor
    .select({ id, name: computerName, idleSince, values })
    .from(computers)
    .where(and(condition, isNull(computers.hiddenAt)));
  return rows
    .sort(compareByName)
    .map(row => ({ id: row.id, idleSince: row.idleSince?.toISOString() ?? null, ...row.values }));
}

/** Resolves to a `ComputerList` as JSON. */
export async function encodeComputerList(
  context: ServerContext,
  getCachedList: LargeTeamCache<Buffer>,
  { teamId, userId, refresh, metricsOnly }: ListRequest,
): Promise<Buffer<ArrayBuffer>> {
  const { database, clock } = context;
  const role = await requireTeamRole(database, teamId, userId);
  if (refresh) await requestRefresh(database, eq(providerLinks.teamId, teamId));
  const linkRows = await listLinks(database, teamId);
  const links = linkRows.sort(compareByName).map(link => toProviderLink(link, role));
  const arrayKey = metricsOnly ? 'metrics' : 'computers';
  const array = await getCachedList({ teamId, variant: arrayKey }, async () => {
    const isInTeam = eq(computers.teamId, teamId);
    const rows = metricsOnly
      ? await loadMetrics(database, isInTeam)
      : (await loadComputers(context, isInTeam)).sort(compareByName);
    return Buffer.from(JSON.stringify(rows));
  });
  const otherFields: Partial<ComputerList> = {
    links,
    role,
    serverTime: clock.now().toISOString(),
    ...(metricsOnly && { computers: [] }),
  };
  // The cached array is spliced in, because encoding it is the cost that the cache avoids.
  const prefix = `${JSON.stringify(otherFields).slice(0, -1)},"${arrayKey}":`;
  return Buffer.concat([Buffer.from(prefix), array, Buffer.from('}')]);
}

export async function getComputerDetail(
  context: ServerContext,
  request: ComputerRequest & { refresh: boolean },
): Promise<ComputerDetail> {
  const { database, clock } = context;
  const { computer, link, role, teamName } = await requireViewAccess(database, request);
  const [refreshedLink] = request.refresh
    ? await requestRefresh(database, eq(providerLinks.id, link.id))
    : [];
  const { node, region, machineType, gpu, addresses } = computer.details;
  return {
    link: toProviderLink(refreshedLink ?? link, role),
    role,
    teamName,
    computer: await loadComputer(context, computer.id),
    node,
    region,
    machineType,
    gpu,
    addresses: addresses ?? [],
    missingCpuReason: link.isMetricsEnabled ? computer.missingCpuReason : 'disabled',
    missingMemoryReason:
      computer.missingMemoryReason ?? (link.isMetricsEnabled ? null : 'disabled'),
    activity: await listRecentStateActivity(database, computer.id),
    serverTime: clock.now().toISOString(),
  };
}
