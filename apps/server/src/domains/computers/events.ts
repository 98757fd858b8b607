import type {
  AlertRaisedEvent,
  AlertUpdatedEvent,
  ComputersChangedEvent,
  ComputerUpdatedEvent,
} from '@wardroom/contracts/computers';
import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../infrastructure/database/connection';
import { broadcastDataChange } from '../../infrastructure/realtime/broadcast';
import { replaceDataVersions } from '../../infrastructure/realtime/data-versions';
import {
  publishToTopic,
  splitIds,
  subscribeToTopic,
  type Subscription,
} from '../../infrastructure/realtime/topics';
import type { ServerContext } from '../context';
import { listTeamMemberIds } from '../teams/membership';
import { teamMembers } from '../teams/tables';
import { loadAlerts } from './alerts/alert-views';
import { loadComputers } from './computer-views';
import { alerts, computers, providerLinks } from './tables';

// The subscriptions read the members at delivery, so that a removed member receives nothing further.

type AlertEvent = AlertRaisedEvent | AlertUpdatedEvent;

const computerUpdateTopic = {
  channel: 'computer_updated',
  payloadSchema: z.object({ teamId: z.string(), computerIds: z.array(z.string()) }),
};

const alertTopic = {
  channel: 'alert_changed',
  payloadSchema: z.object({ type: z.enum(['alert.raised', 'alert.updated']), alertId: z.string() }),
};

/** Sends the team one `computer.updated` for each computer. */
export async function publishComputerUpdates(
  executor: Executor,
  teamId: string,
  computerIds: string[],
): Promise<void> {
  if (computerIds.length === 0) return;
  await replaceDataVersions(executor, await listTeamMemberIds(executor, teamId));
  const payloads = splitIds(computerIds).map(chunk => ({ teamId, computerIds: chunk }));
  await publishToTopic(executor, computerUpdateTopic, ...payloads);
}

export async function publishAlerts(
  executor: Executor,
  type: AlertEvent['type'],
  alertIds: string[],
): Promise<void> {
  if (alertIds.length === 0) return;
  const members = await executor
    .selectDistinct({ id: teamMembers.userId })
    .from(alerts)
    .innerJoin(providerLinks, eq(providerLinks.id, alerts.linkId))
    .innerJoin(teamMembers, eq(teamMembers.teamId, providerLinks.teamId))
    .where(inArray(alerts.id, alertIds));
  await replaceDataVersions(
    executor,
    members.map(member => member.id),
  );
  await publishToTopic(executor, alertTopic, ...alertIds.map(alertId => ({ type, alertId })));
}

export async function notifyComputersChanged(executor: Executor, teamId: string): Promise<void> {
  const memberIds = await listTeamMemberIds(executor, teamId);
  await broadcastDataChange<ComputersChangedEvent>(executor, memberIds, {
    type: 'computers.changed',
    teamId,
  });
}

export function subscribeToComputerUpdates(context: ServerContext): Subscription {
  const { database, connections } = context;
  return subscribeToTopic(computerUpdateTopic, async ({ teamId, computerIds }) => {
    const updatedComputers = await loadComputers(context, inArray(computers.id, computerIds));
    const memberIds = await listTeamMemberIds(database, teamId);
    for (const computer of updatedComputers) {
      connections.sendToUsers<ComputerUpdatedEvent>(memberIds, {
        type: 'computer.updated',
        computer,
      });
    }
  });
}

export function subscribeToAlerts({ database, connections }: ServerContext): Subscription {
  return subscribeToTopic(alertTopic, async ({ type, alertId }) => {
    const [alert] = await loadAlerts(database, eq(alerts.id, alertId));
    if (!alert) return;
    const memberIds = await listTeamMemberIds(database, alert.teamId);
    connections.sendToUsers<AlertEvent>(memberIds, { type, alert });
  });
}
