import { eq } from 'drizzle-orm';
import { matchAnyId } from '../../infrastructure/database/rows';
import type { ServerContext } from '../context';
import type { UserDataHandler } from '../domain-module';
import { computerName } from './computer-views';
import { computerNotices } from './notices/tables';
import { reservations, startRequests } from './reservations/tables';
import { loadReservations, loadStartRequests } from './reservations/views';
import { loadSchedules } from './schedules/views';
import {
  alertMails,
  alerts,
  computerActions,
  computerEvents,
  computers,
  schedules,
} from './tables';

async function exportReservations(context: ServerContext, userId: string): Promise<object> {
  async function addComputerNames(entries: Iterable<[string, object]>): Promise<object[]> {
    const computerIds = Array.from(entries, ([computerId]) => computerId);
    const rows = await context.database
      .select({ id: computers.id, computerName })
      .from(computers)
      .where(matchAnyId(computers.id, computerIds));
    const namesById = new Map(rows.map(row => [row.id, row.computerName]));
    return Array.from(entries, ([id, value]) => ({ computerName: namesById.get(id), ...value }));
  }

  return {
    reservations: await loadReservations(context, eq(reservations.holderId, userId)).then(
      addComputerNames,
    ),
    startRequests: await loadStartRequests(context, eq(startRequests.requesterId, userId)).then(
      addComputerNames,
    ),
    schedules: await loadSchedules(context, eq(schedules.updatedById, userId)).then(
      addComputerNames,
    ),
  };
}

/** A deleted user's entries stay in the team's activity, where they name only the blank account. */
export function createComputersUserDataHandler(context: ServerContext): UserDataHandler {
  const { database } = context;
  return {
    async purgeUser(userId) {
      await database.delete(alertMails).where(eq(alertMails.userId, userId));
      await database.delete(startRequests).where(eq(startRequests.requesterId, userId));
      await database.delete(computerNotices).where(eq(computerNotices.recipientId, userId));
    },
    async exportUser(userId) {
      const computerColumns = { teamId: computers.teamId, computerName };
      const { kind, outcome, startedAt } = computerActions;
      const actions = await database
        .select({ ...computerColumns, kind, outcome, startedAt })
        .from(computerActions)
        .innerJoin(computers, eq(computers.id, computerActions.computerId))
        .where(eq(computerActions.actorId, userId))
        .orderBy(startedAt);
      const events = await database
        .select({
          ...computerColumns,
          kind: computerEvents.kind,
          occurredAt: computerEvents.occurredAt,
        })
        .from(computerEvents)
        .innerJoin(computers, eq(computers.id, computerEvents.computerId))
        .where(eq(computerEvents.actorId, userId))
        .orderBy(computerEvents.occurredAt);
      const acknowledgedAlerts = await database
        .select({ kind: alerts.kind, acknowledgedAt: alerts.acknowledgedAt })
        .from(alerts)
        .where(eq(alerts.acknowledgedById, userId))
        .orderBy(alerts.acknowledgedAt);
      return [
        { path: 'computer-actions.json', json: actions },
        { path: 'computer-events.json', json: { events, acknowledgedAlerts } },
        { path: 'computer-reservations.json', json: await exportReservations(context, userId) },
      ];
    },
  };
}
