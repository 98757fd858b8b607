import type { Computer, ComputerDetail, ComputerList } from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { requireTeamRole } from '../teams/membership';
import { listActivity } from './activity';
import { requireViewAccess, type ComputerRequest } from './computer-rows';
import { loadComputer, loadComputers } from './computer-views';
import { findLink, toProviderLink } from './links/link-status';
import { recordView } from './polling/schedule';
import { computers } from './tables';

// Both queries read only the cache, so a slow provider never delays them. They read the link before
// the computers, so that `lastSuccessAt` never overstates how fresh the computers are.

const naturalCollator = new Intl.Collator('en', { numeric: true });

function compareComputers(first: Computer, second: Computer): number {
  return naturalCollator.compare(first.name, second.name) || first.id.localeCompare(second.id);
}

export async function listComputers(
  context: ServerContext,
  { teamId, userId, refresh }: { teamId: string; userId: string; refresh: boolean },
): Promise<ComputerList> {
  const { database, clock } = context;
  const role = await requireTeamRole(database, teamId, userId);
  const storedLink = await findLink(database, teamId);
  const link = storedLink && (await recordView(context, storedLink, refresh));
  const teamComputers = await loadComputers(database, eq(computers.teamId, teamId));
  return {
    link: link ? toProviderLink(link, role) : null,
    role,
    computers: teamComputers.sort(compareComputers),
    serverTime: clock.now().toISOString(),
  };
}

export async function getComputerDetail(
  context: ServerContext,
  request: ComputerRequest & { refresh: boolean },
): Promise<ComputerDetail> {
  const { database, clock } = context;
  const { link, role, teamName } = await requireViewAccess(database, request);
  return {
    link: toProviderLink(await recordView(context, link, request.refresh), role),
    role,
    teamName,
    computer: await loadComputer(database, request.computerId),
    activity: await listActivity(database, request.computerId),
    serverTime: clock.now().toISOString(),
  };
}
