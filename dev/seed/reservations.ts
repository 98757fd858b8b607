import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';
import { createMessageSender } from '@wardroom/server/domains/chat/messages/sending';
import { getTeamConversationId } from '@wardroom/server/domains/chat/team-conversations';
import { raiseAlert } from '@wardroom/server/domains/computers/alerts/raise-alert';
import { reserveComputer } from '@wardroom/server/domains/computers/reservations/reservations';
import { requestStart } from '@wardroom/server/domains/computers/reservations/start-requests';
import { saveSchedule } from '@wardroom/server/domains/computers/schedules/schedules';
import {
  alertComputers,
  alertMails,
  alerts,
  computerActions,
  computerEvents,
  externalChanges,
} from '@wardroom/server/domains/computers/tables';
import type { ServerContext } from '@wardroom/server/domains/context';
import { getFirstRow } from '@wardroom/server/infrastructure/database/rows';
import type { RunningServer } from '@wardroom/server/server';
import { and, desc, eq } from 'drizzle-orm';
import { backdateContext } from './chat';
import { getComputer } from './computers';
import { NORTHLIGHT_TEAM_ID } from './teams';
import type { SeedUsers } from './users';

/** Turns the computer's latest stop into a crash, which its latest start resolved. */
async function seedResolvedAlert(context: ServerContext): Promise<void> {
  const {
    id: computerId,
    teamId,
    linkId,
    stateChangedAt,
  } = await getComputer(context, 'render-03');
  const { id: stopId, startedAt: crashedAt } = await context.database
    .select()
    .from(computerActions)
    .where(and(eq(computerActions.computerId, computerId), eq(computerActions.kind, 'stop')))
    .orderBy(desc(computerActions.startedAt))
    .then(getFirstRow);
  const crashContext = { ...context, clock: { now: () => crashedAt } };
  await context.database.transaction(async transaction => {
    await transaction.delete(computerActions).where(eq(computerActions.id, stopId));
    await transaction
      .insert(externalChanges)
      .values({ computerId, kind: 'stopped', observedAt: crashedAt });
    const alertId = await raiseAlert(crashContext, transaction, {
      teamId,
      linkId,
      kind: 'stopped',
      computerIds: [computerId],
    });
    await transaction
      .update(alerts)
      .set({ resolvedAt: stateChangedAt })
      .where(eq(alerts.id, alertId));
    await transaction
      .update(alertComputers)
      .set({ isResolved: true })
      .where(eq(alertComputers.alertId, alertId));
    await transaction.delete(alertMails).where(eq(alertMails.teamId, teamId));
  });
}

async function seedSchedules(context: ServerContext, userId: string): Promise<void> {
  const hours = {
    startTime: '08:00',
    stopTime: '19:00',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  const weekdaysByName = { 'render-01': [1, 2, 3, 4, 5], 'render-02': [1] };
  for (const [name, weekdays] of Object.entries(weekdaysByName)) {
    const computerId = (await getComputer(context, name)).id;
    await saveSchedule(context, { computerId, userId }, { ...hours, weekdays });
  }
  await context.database
    .update(computerEvents)
    .set({ occurredAt: backdateContext(context, 9 * DAY_MS).clock.now() })
    .where(eq(computerEvents.kind, 'schedule_changed'));
}

/** Also fills the team's conversation, oldest message first. */
export async function seedReservations(
  { context }: RunningServer,
  { maya, priya, hana }: SeedUsers,
): Promise<void> {
  await seedResolvedAlert(context);
  await createMessageSender(backdateContext(context, 7.6 * HOUR_MS))(maya.id, {
    conversationId: await getTeamConversationId(context.database, NORTHLIGHT_TEAM_ID),
    clientId: randomUUID(),
    body: 'It ran out of memory. I’ve split the job.',
  });
  await reserveComputer(
    backdateContext(context, 3 * HOUR_MS),
    {
      computerId: (await getComputer(context, 'render-01')).id,
      userId: priya.id,
      reservationId: randomUUID(),
    },
    { durationMinutes: 480, note: 'Final render of shot 42' },
  );
  await requestStart(
    backdateContext(context, 20 * MINUTE_MS),
    {
      computerId: (await getComputer(context, 'render-02')).id,
      userId: hana.id,
      requestId: randomUUID(),
    },
    { durationMinutes: 240, note: 'Water simulation' },
  );
  await seedSchedules(context, maya.id);
}
