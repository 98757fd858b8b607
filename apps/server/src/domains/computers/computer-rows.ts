import { canControlComputers, type Computer } from '@wardroom/contracts/computers';
import type { TeamRole } from '@wardroom/contracts/teams';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import { recordAuditEvent, type AuditEvent } from '../../infrastructure/audit/audit-log';
import type { Executor } from '../../infrastructure/database/connection';
import type { ServerContext } from '../context';
import { teamMembers, teams } from '../teams/tables';
import { loadComputer } from './computer-views';
import { publishComputerUpdates } from './events';
import { computers, providerLinks, type ComputerRow, type ProviderLinkRow } from './tables';

export interface ComputerRequest {
  computerId: string;
  userId: string;
}

export interface LinkedComputer {
  computer: ComputerRow;
  link: ProviderLinkRow;
}

interface ComputerAccess extends LinkedComputer {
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

/** Every change to a computer or its actions holds this lock. Undefined when the row is deleted. */
export async function lockComputer(
  transaction: Executor,
  computerId: string,
): Promise<ComputerRow | undefined> {
  const [computer] = await transaction
    .select()
    .from(computers)
    .where(eq(computers.id, computerId))
    .for('no key update');
  return computer;
}

/** Writes a new revision of a locked computer, and sends it to the team on commit. */
export async function updateComputer(
  transaction: Executor,
  computer: ComputerRow,
  changes: Partial<ComputerRow>,
  now: Date,
): Promise<void> {
  const revision = computer.revision + 1;
  await transaction
    .update(computers)
    .set({ ...changes, revision, publishedRevision: revision, updatedAt: now })
    .where(eq(computers.id, computer.id));
  await publishComputerUpdates(transaction, computer.teamId, [computer.id]);
}

export function recordComputerAudit(
  transaction: Executor,
  { id, teamId }: ComputerRow,
  event: Pick<AuditEvent, 'action' | 'actorId'>,
  now: Date,
): Promise<void> {
  return recordAuditEvent(transaction, { ...event, subjectId: id, teamId, createdAt: now });
}

/** Runs a team member's change under the computer's lock, and resolves to the changed computer. */
export async function changeComputer(
  context: ServerContext,
  request: ComputerRequest,
  applyChange: (transaction: Executor, access: ComputerAccess) => Promise<void>,
): Promise<Computer> {
  await context.database.transaction(async transaction => {
    await lockComputer(transaction, request.computerId);
    await applyChange(transaction, await requireViewAccess(transaction, request));
  });
  return loadComputer(context, request.computerId);
}
