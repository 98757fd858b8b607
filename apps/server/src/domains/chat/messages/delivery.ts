import type { Message } from '@wardroom/contracts/chat';
import { inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Executor } from '../../../infrastructure/database/connection';
import {
  publishToTopic,
  subscribeToTopic,
  type Subscription,
} from '../../../infrastructure/realtime/topics';
import { matchVisibleMessages } from '../message-visibility';
import { memberships, messages } from '../tables';
import { decodeMessages } from './message-rows';

/** The send_messages function publishes here too, with the instance that delivers its batch itself. */
const messageTopic = {
  channel: 'messages_changed',
  payloadSchema: z.object({ messageIds: z.array(z.string()), instanceId: z.string().optional() }),
};

/** Sends the message's current state to the recipients' sockets on this instance. */
export function deliverMessage(
  { connections }: ServerContext,
  recipientIds: string[],
  message: Message,
): void {
  const type = message.state === 'sent' ? 'message.new' : 'message.deleted';
  connections.sendToUsers(recipientIds, { type, message });
}

/** Makes every instance load the message and deliver it, once `transaction` commits. */
export function publishMessageChange(transaction: Executor, messageId: string): Promise<void> {
  return publishToTopic(transaction, messageTopic, { messageIds: [messageId] });
}

async function deliverStoredMessages(context: ServerContext, messageIds: string[]): Promise<void> {
  if (messageIds.length === 0) return;
  const rows = await context.database
    .select({ message: messages, recipientIds: sql<string[]>`json_agg(${memberships.userId})` })
    .from(messages)
    .innerJoin(memberships, matchVisibleMessages(memberships))
    .where(inArray(messages.id, messageIds))
    .groupBy(messages.id)
    .orderBy(messages.sequence);
  const messageRows = rows.map(row => row.message);
  for (const [index, message] of (await decodeMessages(context, messageRows)).entries()) {
    deliverMessage(context, rows[index]?.recipientIds ?? [], message);
  }
}

/** A write whose connection was lost may have committed, and a resend of it is not delivered. */
export async function deliverIfStored(context: ServerContext, messageId: string): Promise<void> {
  await deliverStoredMessages(context, [messageId]).catch(() =>
    context.connections.closeConnections(),
  );
}

export function createDeliverySubscription(
  context: ServerContext,
  instanceId: string,
): Subscription {
  const pendingIds: string[] = [];
  const deliverPendingMessages = (): Promise<void> =>
    deliverStoredMessages(context, pendingIds.splice(0));
  let latestDelivery = Promise.resolve();

  return subscribeToTopic(messageTopic, notification => {
    if (notification.instanceId === instanceId) return;
    pendingIds.push(...notification.messageIds);
    // One query at a time keeps the commit order, and takes every id that arrived meanwhile.
    latestDelivery = latestDelivery.then(deliverPendingMessages, deliverPendingMessages);
    return latestDelivery;
  });
}
