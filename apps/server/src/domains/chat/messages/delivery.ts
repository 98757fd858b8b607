import { setTimeout as sleep } from 'node:timers/promises';
import type { Message } from '@wardroom/contracts/chat';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../../infrastructure/database/connection';
import {
  publishToTopic,
  splitIds,
  subscribeToTopic,
  type Subscription,
} from '../../../infrastructure/realtime/topics';
import type { ServerContext } from '../../context';
import { matchSyncedMessages } from '../message-visibility';
import { memberships, messages } from '../tables';
import { decodeMessages } from './message-rows';

/** A lookup that fails on every attempt closes every socket of the instance, so that its clients sync. */
const RETRY_DELAYS_MS = [50, 250, 1000];

/** The send_messages function publishes here too, with the instance that delivers its batch itself. */
const messageTopic = {
  channel: 'message_changes',
  payloadSchema: z.object({
    changes: z.array(z.object({ id: z.string(), userIds: z.array(z.string()) })),
    isUpdate: z.boolean().default(false),
    instanceId: z.string().optional(),
  }),
};

interface Delivery {
  userIds: string[];
  /** True for an edit or a reaction. */
  isUpdate?: boolean;
}

async function runWithRetries<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await operation();
    } catch {
      await sleep(delayMs);
    }
  }
  return operation();
}

/** Sends the message's current state to the recipients' sockets on this instance. */
export function deliverMessage(
  { connections }: ServerContext,
  message: Message,
  { userIds, isUpdate }: Delivery,
): void {
  const sentType = isUpdate ? 'message.updated' : 'message.new';
  const type = message.state === 'sent' ? sentType : 'message.deleted';
  connections.sendToUsers(userIds, { type, message });
}

/** Has the stored message delivered on every instance, once `transaction` commits. */
export async function publishMessageChange(
  transaction: Executor,
  id: string,
  { isUpdate = false } = {},
): Promise<void> {
  const recipients = await transaction
    .select({ id: memberships.userId })
    .from(memberships)
    .innerJoin(messages, and(eq(messages.id, id), matchSyncedMessages(memberships)));
  const notifications = splitIds(recipients.map(recipient => recipient.id)).map(userIds => ({
    changes: [{ id, userIds }],
    isUpdate,
  }));
  await publishToTopic(transaction, messageTopic, ...notifications);
}

/** A write whose connection was lost may have committed, and a resend of it is not delivered. */
export async function deliverIfStored(context: ServerContext, messageId: string): Promise<void> {
  await runWithRetries(() => publishMessageChange(context.database, messageId)).catch(() =>
    context.connections.closeConnections(),
  );
}

/** Loads a changed message only when one of its recipients has a socket on this instance. */
export function createDeliverySubscription(
  context: ServerContext,
  instanceId: string,
): Subscription {
  // Without a name, Drizzle builds the statement once and PostgreSQL plans it for each table size.
  const rowQuery = context.database
    .select()
    .from(messages)
    .where(sql`${messages.id} = ANY(${sql.placeholder('ids')})`)
    .orderBy(messages.sequence)
    .prepare('');
  const hasSocket = (userId: string): boolean =>
    context.connections.getConnections(userId).length > 0;
  let pendingDeliveries = new Map<string, Delivery>();
  let latestRun = Promise.resolve();

  async function deliverPendingMessages(): Promise<void> {
    const deliveries = pendingDeliveries;
    if (deliveries.size === 0) return;
    pendingDeliveries = new Map();
    const loadedMessages = await runWithRetries(async () =>
      decodeMessages(context, await rowQuery.execute({ ids: [...deliveries.keys()] })),
    );
    for (const message of loadedMessages)
      deliverMessage(context, message, deliveries.get(message.id) ?? { userIds: [] });
  }

  return subscribeToTopic(messageTopic, ({ changes, isUpdate, instanceId: publisherId }) => {
    if (publisherId === instanceId) return;
    for (const { id, userIds } of changes) {
      if (!userIds.some(hasSocket)) continue;
      const delivery = pendingDeliveries.get(id) ?? { userIds: [], isUpdate };
      delivery.userIds = [...new Set([...delivery.userIds, ...userIds])];
      pendingDeliveries.set(id, delivery);
    }
    // One query at a time keeps the commit order, and takes every id that arrived meanwhile.
    latestRun = latestRun.then(deliverPendingMessages, deliverPendingMessages);
    return latestRun;
  });
}
