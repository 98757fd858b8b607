import { setTimeout as sleep } from 'node:timers/promises';
import type { Message } from '@wardroom/contracts/chat';
import { and, eq } from 'drizzle-orm';
import type { LimitFunction } from 'p-limit';
import { z } from 'zod';
import type { Executor } from '../../../infrastructure/database/connection';
import { matchAnyId } from '../../../infrastructure/database/rows';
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

const messageTopic = {
  channel: 'message_changes',
  payloadSchema: z.object({ id: z.string(), userIds: z.array(z.string()), isUpdate: z.boolean() }),
};

interface Delivery {
  userIds: string[];
  /** True for an edit or a reaction. */
  isUpdate?: boolean;
}

export async function runWithRetries<Result>(operation: () => Promise<Result>): Promise<Result> {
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
    id,
    userIds,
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
  runInOrder: LimitFunction,
): Subscription {
  let pendingDeliveries = new Map<string, Delivery>();

  async function deliverPendingMessages(): Promise<void> {
    const deliveries = pendingDeliveries;
    if (deliveries.size === 0) return;
    pendingDeliveries = new Map();
    const isPending = matchAnyId(messages.id, [...deliveries.keys()]);
    const loadedMessages = await runWithRetries(async () =>
      decodeMessages(
        context,
        await context.database.select().from(messages).where(isPending).orderBy(messages.sequence),
      ),
    );
    for (const message of loadedMessages)
      deliverMessage(context, message, deliveries.get(message.id) ?? { userIds: [] });
  }

  return subscribeToTopic(messageTopic, ({ id, userIds, isUpdate }) => {
    if (!context.connections.hasAnyUser(userIds)) return;
    const delivery = pendingDeliveries.get(id) ?? { userIds: [], isUpdate };
    delivery.userIds = [...new Set([...delivery.userIds, ...userIds])];
    pendingDeliveries.set(id, delivery);
    // One query takes every id that arrives before its turn.
    return runInOrder(deliverPendingMessages);
  });
}
