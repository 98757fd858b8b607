import type { Message, SendMessageEvent } from '@wardroom/contracts/chat';
import type { LimitFunction } from 'p-limit';
import { decryptText } from '../../../infrastructure/encryption/text-cipher';
import type { Subscription } from '../../../infrastructure/realtime/topics';
import { loadAttachments } from '../../attachments/attachments';
import type { ServerContext } from '../../context';
import { deliverMessage, runWithRetries } from './delivery';
import { createGroupRecipientLoader } from './group-recipients';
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
  Members & { errorCode: null; isNew: boolean; expiresAt: string | null };

export type SendResult = StoredResult | { errorCode: 'not_found' | 'message_not_allowed' };

interface StoredBatch {
  sends: EncryptedSend[];
  results: SendResult[];
}

interface StoredSend {
  send: EncryptedSend;
  result: StoredResult;
  /** Saves the decryption on the instance that encrypted it. */
  body?: string;
}

/** Pairs each accepted send with its result, and with its text in `requests`. */
export function listStoredSends(
  { sends, results }: StoredBatch,
  requests: { body: string }[] = [],
): StoredSend[] {
  const storedSends = [];
  for (const [index, send] of sends.entries()) {
    const result = results[index];
    if (result?.errorCode === null) storedSends.push({ send, result, body: requests[index]?.body });
  }
  return storedSends;
}

/** The returned function delivers to this instance's sockets. */
export function createBatchDeliverer(
  context: ServerContext,
): (storedSends: StoredSend[]) => Promise<void> {
  const { connections, database, keyring } = context;
  const loadGroupRecipients = createGroupRecipientLoader(database);

  return async storedSends => {
    const deliveries = [];
    for (const { send, result, body } of storedSends) {
      const userIds = result.memberIds ?? (await loadGroupRecipients(send.conversationId, result));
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
  };
}

/** Delivers the other instances' batches. Each arrives in parts, as consecutive notifications. */
export function createBatchSubscription(
  context: ServerContext,
  runInOrder: LimitFunction,
): Subscription {
  const deliverBatch = createBatchDeliverer(context);
  let json = '';
  return {
    channel: 'message_batches',
    async handleNotification(payload) {
      if (payload.startsWith(context.instanceId)) return;
      const [, firstByte, byteCount, part = ''] = payload.split('\t');
      json = firstByte === '1' ? part : json + part;
      if (json.length < Number(byteCount)) return;
      const storedSends = listStoredSends(JSON.parse(json) as StoredBatch);
      const newSends = storedSends.filter(({ result }) => result.isNew);
      await runInOrder(deliverBatch, newSends);
    },
  };
}
