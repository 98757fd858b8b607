import type { ComputersChangedEvent, ComputerUpdatedEvent } from '@wardroom/contracts/computers';
import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import { mapBatches } from '../../infrastructure/batches';
import type { Executor } from '../../infrastructure/database/connection';
import { broadcastEvent } from '../../infrastructure/realtime/broadcast';
import {
  publishToTopic,
  subscribeToTopic,
  type Subscription,
} from '../../infrastructure/realtime/topics';
import type { ServerContext } from '../context';
import { listTeamMemberIds } from '../teams/membership';
import { loadComputers } from './computer-views';
import { computers } from './tables';

/** Keeps a notification under PostgreSQL's 8,000-byte limit. */
const COMPUTER_IDS_PER_NOTIFICATION = 150;

const computerUpdateTopic = {
  channel: 'computer_updated',
  payloadSchema: z.object({ teamId: z.string(), computerIds: z.array(z.string()) }),
};

/** Sends the team one `computer.updated` for each computer. */
export async function publishComputerUpdates(
  executor: Executor,
  teamId: string,
  computerIds: string[],
): Promise<void> {
  await mapBatches(computerIds, COMPUTER_IDS_PER_NOTIFICATION, batch =>
    publishToTopic(executor, computerUpdateTopic, { teamId, computerIds: batch }),
  );
}

export async function notifyComputersChanged(executor: Executor, teamId: string): Promise<void> {
  const memberIds = await listTeamMemberIds(executor, teamId);
  await broadcastEvent<ComputersChangedEvent>(executor, memberIds, {
    type: 'computers.changed',
    teamId,
  });
}

/** Reads the members at delivery, so that a removed member receives nothing further. */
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
