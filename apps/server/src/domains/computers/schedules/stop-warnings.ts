import { and, count, eq, isNull, lte, ne, or } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import { getFirstRow } from '../../../infrastructure/database/rows';
import type { ServerContext } from '../../context';
import { getComputerName } from '../computer-views';
import { lockTeamConversation, postTeamMessage, sendNotice } from '../notices/notices';
import { computerNotices } from '../notices/tables';
import { reservations } from '../reservations/tables';
import { computers, type ComputerRow } from '../tables';
import { schedules } from './tables';

const isStopWarning = eq(computerNotices.kind, 'stop_warning');

/** The team's other running computers whose stop at `stopsAt` no reservation postpones. */
async function countOtherStops(
  executor: Executor,
  { id, teamId }: ComputerRow,
  stopsAt: Date,
): Promise<number> {
  const rows = await executor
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
export async function sendStopWarning(
  context: ServerContext,
  transaction: Executor,
  computer: ComputerRow,
  stopsAt: Date,
): Promise<void> {
  const { id: computerId, teamId } = computer;
  await lockTeamConversation(transaction, teamId);
  const earlierCount = await transaction.$count(
    computerNotices,
    and(isStopWarning, eq(computerNotices.teamId, teamId), eq(computerNotices.expiresAt, stopsAt)),
  );
  const notice = { kind: 'stop_warning', recipientId: null, expiresAt: stopsAt } as const;
  await sendNotice(transaction, computer, notice, context.clock.now());
  if (earlierCount > 0) return;

  const computerName = getComputerName(computer);
  const otherCount = await countOtherStops(transaction, computer, stopsAt);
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
export async function deleteStopWarnings(transaction: Executor, computerId: string): Promise<void> {
  await transaction
    .delete(computerNotices)
    .where(and(eq(computerNotices.computerId, computerId), isStopWarning));
}
