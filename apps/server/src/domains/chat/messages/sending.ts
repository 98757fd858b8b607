import { randomUUID } from 'node:crypto';
import type { MessageAckEvent, SendMessageEvent } from '@wardroom/contracts/chat';
import { AppError } from '../../../infrastructure/app-error';
import { loadAttachments } from '../../attachments/attachments';
import type { ServerContext } from '../../context';
import { encryptText } from '../../../infrastructure/encryption/text-cipher';
import { createBatchQueue } from './batch-queue';
import { deliverIfStored, deliverMessage } from './delivery';
import { buildMessage, getAttachmentIds } from './message-rows';

/** The ids of one batch must fit a notification's 8,000 bytes. */
const MAX_BATCH_SIZE = 64;

interface SendRequest {
  id: string;
  conversationId: string;
  senderId: string;
  clientId: string;
  body: string;
  attachmentId: string | null;
}

/** A row of the send_messages function, which is in migrations/0003_send_messages.sql. */
type SendResult =
  | { refusal: 'not_found' | 'message_not_allowed' }
  | { refusal: null; id: string; sequence: number; createdAt: Date; memberIds: string[] };

export type MessageSender = (
  senderId: string,
  event: Omit<SendMessageEvent, 'type'>,
) => Promise<MessageAckEvent>;

async function storeBatch(
  { database, keyring, clock }: ServerContext,
  instanceId: string,
  requests: SendRequest[],
): Promise<SendResult[]> {
  const { rows } = await database.$client.query<SendResult>({
    // A named statement is prepared once per connection.
    name: 'send_messages',
    text: `SELECT * FROM send_messages($1, $2, $3, $4, $5, $6, $7, $8)
      AS result (refusal, id, sequence, "createdAt", "memberIds")`,
    values: [
      requests.map(request => request.id),
      requests.map(request => request.conversationId),
      requests.map(request => request.senderId),
      requests.map(request => request.clientId),
      requests.map(request => encryptText(keyring, request.body, request.id)),
      requests.map(request => request.attachmentId),
      clock.now(),
      instanceId,
    ],
  });
  return rows;
}

async function sendBatch(
  context: ServerContext,
  instanceId: string,
  requests: SendRequest[],
): Promise<SendResult[]> {
  const results = await storeBatch(context, instanceId, requests);
  const attachmentsById = await loadAttachments(context, getAttachmentIds(requests));
  for (const [index, result] of results.entries()) {
    const request = requests[index];
    // A resend has the id of the original message, which is already delivered.
    if (result.refusal || result.id !== request?.id) continue;
    const { sequence, createdAt } = result;
    const row = {
      sequence,
      createdAt,
      state: 'sent' as const,
      systemEvent: null,
      replyOutcome: null,
      ...request,
    };
    deliverMessage(context, result.memberIds, buildMessage(row, request.body, attachmentsById));
  }
  return results;
}

/** The returned function resolves once the message is committed and delivered on this instance. */
export function createMessageSender(context: ServerContext, instanceId: string): MessageSender {
  const createWriter = (): ((request: SendRequest) => Promise<SendResult>) =>
    createBatchQueue(MAX_BATCH_SIZE, requests => sendBatch(context, instanceId, requests));
  // One writer delivers while the other waits for PostgreSQL. Each has half of the conversation
  // ids, so a conversation's messages stay in order.
  const lowerWriter = createWriter();
  const upperWriter = createWriter();

  return async (senderId, { conversationId, clientId, body, attachmentId = null }) => {
    const writer = conversationId < '8' ? lowerWriter : upperWriter;
    const request = { id: randomUUID(), conversationId, senderId, clientId, body, attachmentId };
    const result = await writer(request).catch(async (error: unknown) => {
      await deliverIfStored(context, request.id);
      throw error;
    });
    if (result.refusal) throw new AppError(result.refusal, `message ${clientId} was refused`);
    const createdAt = result.createdAt.toISOString();
    return { type: 'message.ack', clientId, id: result.id, createdAt };
  };
}
