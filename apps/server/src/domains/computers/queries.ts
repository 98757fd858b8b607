import type { ComputerDetail, ComputerList } from '@wardroom/contracts/computers';
import { and, eq, isNotNull, not, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import type { ServerContext } from '../context';
import { requireTeamRole } from '../teams/membership';
import { listRecentStateActivity } from './activity';
import { requireViewAccess, type ComputerRequest } from './computer-rows';
import { compareByName, loadComputer } from './computer-views';
import { listLinks, toProviderLink } from './links/link-rows';
import type { ComputerListLoader } from './list-cache';
import { providerLinks, type ProviderLinkRow } from './tables';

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

/** Resolves to a `ComputerList` as JSON. */
export async function encodeComputerList(
  { database, clock }: ServerContext,
  loadList: ComputerListLoader,
  { teamId, userId, refresh, metricsOnly }: ListRequest,
): Promise<Buffer<ArrayBuffer>> {
  const role = await requireTeamRole(database, teamId, userId);
  if (refresh) await requestRefresh(database, eq(providerLinks.teamId, teamId));
  const linkRows = await listLinks(database, teamId);
  const links = linkRows.sort(compareByName).map(link => toProviderLink(link, role));
  const list = await loadList(teamId);
  const otherFields: Omit<ComputerList, 'computers'> = {
    links,
    role,
    serverTime: clock.now().toISOString(),
  };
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
