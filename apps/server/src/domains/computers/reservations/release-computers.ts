import { and, eq, inArray, or } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import type { ServerContext } from '../../context';
import { computers } from '../tables';
import { deleteReservation, findReservation } from './reservations';
import { findPendingRequest, updatePendingRequest } from './start-requests';
import { reservations, startRequests } from './tables';

/** Ends the reservations and withdraws the start requests of a user who has left the team. */
export async function releaseMemberComputers(
  context: ServerContext,
  transaction: Executor,
  { teamId, userId }: { teamId: string; userId: string },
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
    const locked = { context, transaction, computer, now: context.clock.now() };
    const reservation = await findReservation(locked);
    if (reservation?.holderId === userId) await deleteReservation(locked, reservation, userId);
    if ((await findPendingRequest(locked))?.requesterId === userId)
      await updatePendingRequest(locked, { state: 'withdrawn' });
  }
}
