import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { UserDataHandler } from '../domain-module';
import { computerNotices } from './notices/tables';
import { startRequests } from './reservations/tables';
import { exportReservationData } from './reservations/user-data';
import { alertMails, alerts, computerActions, computerEvents, computers } from './tables';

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
      const computerColumns = { teamId: computers.teamId, computerName: computers.name };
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
        await exportReservationData(context, userId),
      ];
    },
  };
}
