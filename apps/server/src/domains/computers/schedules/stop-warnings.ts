import { and, count, eq, isNull, lte, ne, or } from 'drizzle-orm';
import { getFirstRow } from '../../../infrastructure/database/rows';
import { getComputerName } from '../computer-views';
import type { LockedComputer } from '../locked-computer';
import { lockTeamConversation, postTeamMessage, sendNotice } from '../notices/notices';
import { computerNotices } from '../notices/tables';
import { reservations } from '../reservations/tables';
import { computers, schedules } from '../tables';

const isStopWarning = eq(computerNotices.kind, 'stop_warning');

/** The team's other running computers whose stop at `stopsAt` no reservation postpones. */
async function countOtherStops(locked: LockedComputer, stopsAt: Date): Promise<number> {
  const { id, teamId } = locked.computer;
  const rows = await locked.transaction
    .select({ stopCount: count() })
    .from(computers)
    .innerJoin(schedules, eq(schedules.computerId, computers.id))
    .leftJoin(reservations, eq(reservations.computerId, computers.id))
    .where(
      and(
        eq(computers.teamId, teamId),
        ne(computers.id, id),
        eq(computers.state, 'running'),
        isNull(computers.hiddenAt),
        eq(schedules.nextStopAt, stopsAt),
        or(isNull(reservations.endsAt), lte(reservations.endsAt, stopsAt)),
      ),
    );
  return getFirstRow(rows).stopCount;
}

/** Sends a notice for each computer, and one message for all that stop at `stopsAt`. */
export async function sendStopWarning(locked: LockedComputer, stopsAt: Date): Promise<void> {
  const { context, transaction, computer } = locked;
  const { id: computerId, teamId } = computer;
  await lockTeamConversation(transaction, teamId);
  const earlierCount = await transaction.$count(
    computerNotices,
    and(isStopWarning, eq(computerNotices.teamId, teamId), eq(computerNotices.expiresAt, stopsAt)),
  );
  await sendNotice(locked, { kind: 'stop_warning', recipientId: null, expiresAt: stopsAt });
  if (earlierCount > 0) return;

  const computerName = getComputerName(computer);
  const otherCount = await countOtherStops(locked, stopsAt);
  const subject = otherCount === 0 ? `${computerName} is` : `${otherCount + 1} computers are`;
  await postTeamMessage(context, transaction, teamId, {
    event: {
      kind: 'stop_warning',
      actorId: null,
      computerId,
      computerName,
      otherCount,
      stopsAt: stopsAt.toISOString(),
    },
    body: `${subject} scheduled to stop in 15 minutes`,
  });
}

/** Prevents a client that lists its notices later from warning of a cancelled stop. */
export async function deleteStopWarnings({ transaction, computer }: LockedComputer): Promise<void> {
  await transaction
    .delete(computerNotices)
    .where(and(eq(computerNotices.computerId, computer.id), isStopWarning));
}
