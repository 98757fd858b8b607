import { randomUUID } from 'node:crypto';
import type { MessageAckEvent, SendMessageEvent } from '@wardroom/contracts/chat';
import { AppError } from '../../../infrastructure/app-error';
import { createBatchQueue } from '../../../infrastructure/database/batch-queue';
import { getFirstRow } from '../../../infrastructure/database/rows';
import type { Keyring } from '../../../infrastructure/encryption/keyring';
import { encryptText } from '../../../infrastructure/encryption/text-cipher';
import type { ServerContext } from '../../context';
import { deliverIfStored } from './delivery';
import {
  deliverBatch,
  type EncryptedSend,
  type SendResult,
  type StoredSend,
} from './stored-batches';

/** Commits that notify run one at a time, so a busy instance sends fewer and larger batches. */
const MAX_LINGER_MS = 10;

interface SendRequest extends Omit<SendMessageEvent, 'type'> {
  id: string;
  senderId: string;
}

export type MessageSender = (
  senderId: string,
  event: Omit<SendMessageEvent, 'type'>,
) => Promise<MessageAckEvent>;

function encryptRequest(keyring: Keyring, request: SendRequest): EncryptedSend {
  return {
    id: request.id,
    conversationId: request.conversationId,
    senderId: request.senderId,
    clientId: request.clientId,
    ciphertext: encryptText(keyring, request.body, request.id).toString('base64'),
    attachmentId: request.attachmentId,
    replyToId: request.replyToId,
    mentions: request.mentions,
    albumId: request.albumId,
  };
}

/** The returned function resolves once the message is committed and delivered on this instance. */
export function createMessageSender(context: ServerContext): MessageSender {
  const { database, keyring, clock, instanceId } = context;

  async function sendBatch(requests: SendRequest[]): Promise<SendResult[]> {
    const sends = requests.map(request => encryptRequest(keyring, request));
    const conversationIds = sends.map(send => send.conversationId);
    const { rows } = await database.$client.query<{ results: SendResult[] }>({
      // A named statement is prepared once per connection.
      name: 'send_messages',
      text: 'SELECT results FROM send_messages($1, $2, $3, $4)',
      values: [JSON.stringify(sends), conversationIds, clock.now(), instanceId],
    });
    const { results } = getFirstRow(rows);
    const undeliveredSends: StoredSend[] = [];
    for (const [index, send] of sends.entries()) {
      const result = results[index];
      // A client's resend gets the id of the original, which is already delivered. A batch that is
      // retried after its commit keeps its ids, and has reached only the other instances.
      if (result?.errorCode === null && result.id === send.id)
        undeliveredSends.push({ send, result, body: requests[index]?.body });
    }
    await deliverBatch(context, undeliveredSends);
    return results;
  }

  const enqueueRequest = createBatchQueue(sendBatch, {
    getKey: request => request.conversationId,
    maxLingerMs: MAX_LINGER_MS,
  });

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
    return { type: 'message.ack', clientId, id: result.id, createdAt: result.createdAt };
  };
}
