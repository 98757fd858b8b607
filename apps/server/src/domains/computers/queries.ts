import type { ComputerDetail, ComputerList, ComputerMetrics } from '@wardroom/contracts/computers';
import { and, eq, isNotNull, not, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import type { ServerContext } from '../context';
import { requireTeamRole } from '../teams/membership';
import { listRecentStateActivity } from './activity';
import { requireViewAccess, type ComputerRequest } from './computer-rows';
import { compareByName, loadComputer, loadComputers } from './computer-views';
import type { LargeTeamCache } from './large-team-cache';
import { listLinks, toProviderLink } from './links/link-rows';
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

/** A team's computers in natural order, as JSON arrays. */
export interface EncodedList {
  computers: Buffer;
  metrics: Buffer;
}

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

/** Resolves to a `ComputerList` as JSON. */
export async function encodeComputerList(
  context: ServerContext,
  getCachedList: LargeTeamCache<EncodedList>,
  { teamId, userId, refresh, metricsOnly }: ListRequest,
): Promise<Buffer<ArrayBuffer>> {
  const { database, clock } = context;
  const role = await requireTeamRole(database, teamId, userId);
  if (refresh) await requestRefresh(database, eq(providerLinks.teamId, teamId));
  const linkRows = await listLinks(database, teamId);
  const links = linkRows.sort(compareByName).map(link => toProviderLink(link, role));
  const list = await getCachedList({ teamId }, () =>
    encodeComputers(context, eq(computers.teamId, teamId)),
  );
  const otherFields: Omit<ComputerList, 'computers'> = {
    links,
    role,
    serverTime: clock.now().toISOString(),
  };
  // The cached array is spliced in, because encoding it is the cost that the cache avoids.
  const [key, array] = metricsOnly
    ? ['"computers":[],"metrics"', list.metrics]
    : ['"computers"', list.computers];
  const prefix = `${JSON.stringify(otherFields).slice(0, -1)},${key}:`;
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
