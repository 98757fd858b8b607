import type { Message, SendMessageEvent } from '@wardroom/contracts/chat';
import type { LimitFunction } from 'p-limit';
import { decryptText } from '../../../infrastructure/encryption/text-cipher';
import type { Subscription } from '../../../infrastructure/realtime/topics';
import { loadAttachments } from '../../attachments/attachments';
import type { ServerContext } from '../../context';
import { deliverMessage, runWithRetries } from './delivery';
import { listGroupRecipients } from './group-recipients';
import { buildMessage, getAttachmentIds } from './message-rows';

// The input and output of the send_messages function, whose latest version is in the migrations.

export interface EncryptedSend extends Omit<SendMessageEvent, 'type' | 'body'> {
  id: string;
  senderId: string;
  /** The encrypted body, in base64. */
  ciphertext: string;
}

type Members =
  { memberIds: string[]; memberVersion: null } | { memberIds: null; memberVersion: string };

type StoredResult = Pick<Message, 'id' | 'sequence' | 'createdAt'> &
  Members & { errorCode: null; expiresAt: string | null };

export type SendResult = StoredResult | { errorCode: 'not_found' | 'message_not_allowed' };

export interface StoredSend {
  send: EncryptedSend;
  result: StoredResult;
  /** Saves the decryption on the instance that encrypted it. */
  body?: string;
}

/** Delivers to this instance's sockets. */
export async function deliverBatch(
  context: ServerContext,
  storedSends: StoredSend[],
): Promise<void> {
  const { connections, database, keyring } = context;
  const deliveries = [];
  for (const { send, result, body } of storedSends) {
    const userIds =
      result.memberIds ?? (await listGroupRecipients(database, send.conversationId, result));
    if (connections.hasAnyUser(userIds)) deliveries.push({ send, result, body, userIds });
  }
  const attachmentIds = getAttachmentIds(deliveries.map(({ send }) => send));
  const attachmentsById = await runWithRetries(() => loadAttachments(context, attachmentIds));
  for (const { send, result, body, userIds } of deliveries) {
    const row = {
      sequence: result.sequence,
      createdAt: new Date(result.createdAt),
      expiresAt: result.expiresAt ? new Date(result.expiresAt) : null,
      ...send,
    };
    const text = body ?? decryptText(keyring, Buffer.from(send.ciphertext, 'base64'), send.id);
    deliverMessage(context, buildMessage(row, text, attachmentsById), { userIds });
  }
}

/** Delivers the batches routed to this instance. Each arrives in parts, as consecutive notifications. */
export function createBatchSubscription(
  context: ServerContext,
  runInOrder: LimitFunction,
): Subscription {
  let json = '';
  return {
    channel: `message_batches_${context.instanceId}`,
    async handleNotification(payload) {
      const [firstByte, byteCount, part = ''] = payload.split('\t');
      json = firstByte === '1' ? part : json + part;
      if (json.length < Number(byteCount)) return;
      await runInOrder(deliverBatch, context, JSON.parse(json) as StoredSend[]);
    },
  };
}
