import { randomUUID } from 'node:crypto';
import type { MessageAckEvent, SendMessageEvent } from '@wardroom/contracts/chat';
import { AppError } from '../../../infrastructure/app-error';
import { loadAttachments } from '../../attachments/attachments';
import type { ServerContext } from '../../context';
import { encryptText } from '../../../infrastructure/encryption/text-cipher';
import type { MessageRow } from '../tables';
import { createBatchQueue } from '../../../infrastructure/database/batch-queue';
import { deliverIfStored, deliverMessage } from './delivery';
import { buildMessage, getAttachmentIds } from './message-rows';

const MAX_BATCH_SIZE = 64;
/** A batch costs as much CPU time as about ten of its messages, so a busy writer collects more. */
const LINGER_MS = 1;
/** Beyond this many conversations, a second writer stores while the first delivers. */
const MIN_WRITER_LOAD = 50;

interface SendRequest extends Omit<SendMessageEvent, 'type'> {
  id: string;
  senderId: string;
}

/** A row of the send_messages function, whose latest version is in the migrations. */
type SendResult =
  | { errorCode: 'not_found' | 'message_not_allowed' }
  | ({ errorCode: null; memberIds: string[] } & Pick<
      MessageRow,
      'id' | 'sequence' | 'createdAt' | 'expiresAt'
    >);

interface Writer {
  enqueueRequest: (request: SendRequest) => Promise<SendResult>;
  /** The last unfinished request of each conversation, by conversation id. */
  lastRequests: Map<string, SendRequest>;
}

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
    text: `SELECT * FROM send_messages($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
      AS result ("errorCode", id, sequence, "createdAt", "expiresAt", "memberIds")`,
    values: [
      requests.map(request => request.id),
      requests.map(request => request.conversationId),
      requests.map(request => request.senderId),
      requests.map(request => request.clientId),
      requests.map(request => encryptText(keyring, request.body, request.id)),
      requests.map(request => request.attachmentId),
      requests.map(request => request.replyToId),
      requests.map(request => request.mentions && JSON.stringify(request.mentions)),
      requests.map(request => request.albumId),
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
    if (result.errorCode || result.id !== request?.id) continue;
    const { sequence, createdAt, expiresAt, memberIds } = result;
    const row = { sequence, createdAt, expiresAt, ...request };
    deliverMessage(context, buildMessage(row, request.body, attachmentsById), {
      userIds: memberIds,
    });
  }
  return results;
}

/** The returned function resolves once the message is committed and delivered on this instance. */
export function createMessageSender(context: ServerContext, instanceId: string): MessageSender {
  const createWriter = (): Writer => ({
    enqueueRequest: createBatchQueue(
      MAX_BATCH_SIZE,
      requests => sendBatch(context, instanceId, requests),
      LINGER_MS,
    ),
    lastRequests: new Map(),
  });
  const firstWriter = createWriter();
  const secondWriter = createWriter();

  /** A conversation stays with one writer while it has requests, so that they stay in order. */
  function selectWriter(conversationId: string): Writer {
    if (firstWriter.lastRequests.has(conversationId)) return firstWriter;
    if (secondWriter.lastRequests.has(conversationId)) return secondWriter;
    const maxFirstLoad = Math.max(MIN_WRITER_LOAD, secondWriter.lastRequests.size);
    return firstWriter.lastRequests.size < maxFirstLoad ? firstWriter : secondWriter;
  }

  async function sendRequest(request: SendRequest): Promise<SendResult> {
    const { conversationId } = request;
    const { enqueueRequest, lastRequests } = selectWriter(conversationId);
    lastRequests.set(conversationId, request);
    try {
      return await enqueueRequest(request);
    } catch (error) {
      await deliverIfStored(context, request.id);
      throw error;
    } finally {
      if (lastRequests.get(conversationId) === request) lastRequests.delete(conversationId);
    }
  }

  return async (senderId, event) => {
    const { clientId, conversationId } = event;
    const result = await sendRequest({ id: randomUUID(), senderId, ...event });
    if (result.errorCode)
      throw new AppError(
        result.errorCode,
        `conversation ${conversationId} rejected message ${clientId}`,
      );
    const createdAt = result.createdAt.toISOString();
    return { type: 'message.ack', clientId, id: result.id, createdAt };
  };
}
