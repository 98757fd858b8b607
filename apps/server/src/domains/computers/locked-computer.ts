import type { Computer, ComputerEventKind } from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import { recordAuditEvent, type AuditEvent } from '../../infrastructure/audit/audit-log';
import type { Executor } from '../../infrastructure/database/connection';
import type { ServerContext } from '../context';
import { requireViewAccess, type ComputerAccess, type ComputerRequest } from './computer-rows';
import { loadComputer } from './computer-views';
import { publishComputerUpdates } from './events';
import { computerEvents, computers, providerLinks, type ComputerRow } from './tables';

/** Every change to a computer, or to its actions, reservation or schedule, holds its row's lock. */
export interface LockedComputer {
  context: ServerContext;
  transaction: Executor;
  /** The row as it was when the lock was granted, at `now`. */
  computer: ComputerRow;
  now: Date;
}

/** Resolves to undefined, without calling `operation`, when the computer is deleted. */
export function runWithComputerLock<Result>(
  context: ServerContext,
  computerId: string,
  operation: (locked: LockedComputer) => Promise<Result>,
): Promise<Result | undefined> {
  return context.database.transaction(async transaction => {
    // An alert's foreign key needs this lock, and a link's deletion locks it before its computers.
    await transaction
      .select({ id: providerLinks.id })
      .from(providerLinks)
      .innerJoin(computers, eq(computers.linkId, providerLinks.id))
      .where(eq(computers.id, computerId))
      .for('key share', { of: providerLinks });
    const [computer] = await transaction
      .select()
      .from(computers)
      .where(eq(computers.id, computerId))
      .for('no key update');
    return computer && operation({ context, transaction, computer, now: context.clock.now() });
  });
}

/** Runs a team member's change under the computer's lock, and resolves to the changed computer. */
export async function changeComputer(
  context: ServerContext,
  request: ComputerRequest,
  applyChange: (locked: LockedComputer, access: ComputerAccess) => Promise<void>,
): Promise<Computer> {
  await runWithComputerLock(context, request.computerId, async locked =>
    applyChange(locked, await requireViewAccess(locked.transaction, request)),
  );
  return loadComputer(context, request.computerId);
}

/** Writes the computer's next revision, and sends it to the team on commit. */
export async function publishRevision(
  { transaction, computer, now }: LockedComputer,
  changes?: Partial<ComputerRow>,
): Promise<void> {
  const revision = computer.revision + 1;
  await transaction
    .update(computers)
    .set({ ...changes, revision, publishedRevision: revision, updatedAt: now })
    .where(eq(computers.id, computer.id));
  await publishComputerUpdates(transaction, computer.teamId, [computer.id]);
}

/** Adds an entry to the computer's activity. */
export async function recordComputerEvent(
  { transaction, computer, now }: LockedComputer,
  kind: ComputerEventKind,
  actorId?: string,
): Promise<void> {
  const event = { computerId: computer.id, kind, actorId, occurredAt: now };
  await transaction.insert(computerEvents).values(event);
}

export function recordComputerAudit(
  { transaction, computer: { id, teamId }, now }: LockedComputer,
  action: AuditEvent['action'],
  actorId: string,
): Promise<void> {
  return recordAuditEvent(transaction, { action, actorId, subjectId: id, teamId, createdAt: now });
}
