import { randomUUID } from 'node:crypto';
import type { MessageAckEvent, SendMessageEvent } from '@wardroom/contracts/chat';
import { AppError } from '../../../infrastructure/app-error';
import { createBatchQueue } from '../../../infrastructure/database/batch-queue';
import { getFirstRow } from '../../../infrastructure/database/rows';
import { encryptText } from '../../../infrastructure/encryption/text-cipher';
import { loadAttachments } from '../../attachments/attachments';
import type { ServerContext } from '../../context';
import { deliverIfStored, deliverMessage } from './delivery';
import { buildMessage, getAttachmentIds } from './message-rows';

interface SendRequest extends Omit<SendMessageEvent, 'type'> {
  id: string;
  senderId: string;
}

/** A result of the send_messages function, whose latest version is in the migrations. */
type SendResult =
  | { errorCode: 'not_found' | 'message_not_allowed' }
  | {
      errorCode: null;
      id: string;
      sequence: number;
      createdAt: string;
      expiresAt: string | null;
      memberIds: string[];
    };

export type MessageSender = (
  senderId: string,
  event: Omit<SendMessageEvent, 'type'>,
) => Promise<MessageAckEvent>;

async function storeBatch(
  { database, keyring, clock }: ServerContext,
  instanceId: string,
  requests: SendRequest[],
): Promise<SendResult[]> {
  const sends = requests.map(request => ({
    id: request.id,
    conversation_id: request.conversationId,
    sender_id: request.senderId,
    client_id: request.clientId,
    body: encryptText(keyring, request.body, request.id).toString('base64'),
    attachment_id: request.attachmentId,
    reply_to_id: request.replyToId,
    mentions: request.mentions,
    album_id: request.albumId,
  }));
  const { rows } = await database.$client.query<{ results: SendResult[] }>({
    // A named statement is prepared once per connection.
    name: 'send_messages',
    text: 'SELECT results FROM send_messages($1, $2, $3)',
    values: [JSON.stringify(sends), clock.now(), instanceId],
  });
  return getFirstRow(rows).results;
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
    if (result.errorCode || result.id !== request?.id) continue;
    const row = {
      sequence: result.sequence,
      createdAt: new Date(result.createdAt),
      expiresAt: result.expiresAt ? new Date(result.expiresAt) : null,
      ...request,
    };
    deliverMessage(context, buildMessage(row, request.body, attachmentsById), {
      userIds: result.memberIds,
    });
  }
  return results;
}

/** The returned function resolves once the message is committed and delivered on this instance. */
export function createMessageSender(context: ServerContext, instanceId: string): MessageSender {
  const enqueueRequest = createBatchQueue(
    (requests: SendRequest[]) => sendBatch(context, instanceId, requests),
    request => request.conversationId,
  );

  return async (senderId, event) => {
    const { clientId, conversationId } = event;
    const request = { id: randomUUID(), senderId, ...event };
    const result = await enqueueRequest(request).catch(async (error: unknown) => {
      await deliverIfStored(context, request.id);
      throw error;
    });
    if (result.errorCode)
      throw new AppError(
        result.errorCode,
        `conversation ${conversationId} rejected message ${clientId}`,
      );
    const createdAt = new Date(result.createdAt).toISOString();
    return { type: 'message.ack', clientId, id: result.id, createdAt };
  };
}
