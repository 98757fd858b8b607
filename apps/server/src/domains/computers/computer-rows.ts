import { canControlComputers } from '@wardroom/contracts/computers';
import type { TeamRole } from '@wardroom/contracts/teams';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import type { Executor } from '../../infrastructure/database/connection';
import { teamMembers, teams } from '../teams/tables';
import { computers, providerLinks, type ComputerRow, type ProviderLinkRow } from './tables';

export interface ComputerRequest {
  computerId: string;
  userId: string;
}

export interface LinkedComputer {
  computer: ComputerRow;
  link: ProviderLinkRow;
}

export interface ComputerAccess extends LinkedComputer {
  teamName: string;
  role: TeamRole;
}

/** Throws the same `not_found` for a missing or hidden computer and for a non-member. */
export async function requireViewAccess(
  executor: Executor,
  { computerId, userId }: ComputerRequest,
): Promise<ComputerAccess> {
  const [access] = await executor
    .select({
      computer: computers,
      link: providerLinks,
      teamName: teams.name,
      role: teamMembers.role,
    })
    .from(computers)
    .innerJoin(providerLinks, eq(providerLinks.id, computers.linkId))
    .innerJoin(teams, eq(teams.id, computers.teamId))
    .innerJoin(teamMembers, eq(teamMembers.teamId, computers.teamId))
    .where(
      and(eq(computers.id, computerId), isNull(computers.hiddenAt), eq(teamMembers.userId, userId)),
    );
  if (!access) throw new AppError('not_found', `computer ${computerId} does not exist`);
  return access;
}

export function requireControlRole(role: TeamRole): void {
  if (!canControlComputers(role))
    throw new AppError('forbidden', `role ${role} cannot control computers`);
}

export function requireControllableLink(link: ProviderLinkRow): void {
  if (link.isViewOnly)
    throw new AppError('provider_link_view_only', `link ${link.id} is view only`);
}

export function matchProviderIds(providerComputerIds: string[]): SQL {
  return sql`${computers.providerComputerId} = ANY(${sql.param(providerComputerIds)}::text[])`;
}

export async function findLinkedComputer(
  executor: Executor,
  computerId: string,
): Promise<LinkedComputer | undefined> {
  const [linkedComputer] = await executor
    .select({ computer: computers, link: providerLinks })
    .from(computers)
    .innerJoin(providerLinks, eq(providerLinks.id, computers.linkId))
    .where(eq(computers.id, computerId));
  return linkedComputer;
}
