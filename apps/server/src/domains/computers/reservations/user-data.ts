import { and, eq, inArray, or } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import { computers } from '../tables';
import { deleteReservation, findReservation } from './reservations';
import { findPendingRequest, updatePendingRequest } from './start-requests';
import { reservations, startRequests } from './tables';

/** Ends the reservations and withdraws the start requests of a user who has left the team. */
export async function releaseMemberComputers(
  transaction: Executor,
  { teamId, userId }: { teamId: string; userId: string },
  now: Date,
): Promise<void> {
  const reservedIds = transaction
    .select({ id: reservations.computerId })
    .from(reservations)
    .where(eq(reservations.holderId, userId));
  const requestedIds = transaction
    .select({ id: startRequests.computerId })
    .from(startRequests)
    .where(eq(startRequests.requesterId, userId));
  const lockedComputers = await transaction
    .select()
    .from(computers)
    .where(
      and(
        eq(computers.teamId, teamId),
        or(inArray(computers.id, reservedIds), inArray(computers.id, requestedIds)),
      ),
    )
    .orderBy(computers.id)
    .for('no key update');

  for (const computer of lockedComputers) {
    if ((await findReservation(transaction, computer.id))?.holderId === userId)
      await deleteReservation(transaction, computer, userId, now);
    if ((await findPendingRequest(transaction, computer.id))?.requesterId === userId)
      await updatePendingRequest(transaction, computer, { state: 'withdrawn' }, now);
  }
}
