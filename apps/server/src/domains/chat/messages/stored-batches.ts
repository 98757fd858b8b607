import type { Message, SendMessageEvent } from '@wardroom/contracts/chat';
import pLimit from 'p-limit';
import { decryptText } from '../../../infrastructure/encryption/text-cipher';
import type { Subscription } from '../../../infrastructure/realtime/topics';
import { loadAttachments } from '../../attachments/attachments';
import type { ServerContext } from '../../context';
import { deliverMessage, runWithRetries } from './delivery';
import { buildMessage, getAttachmentIds } from './message-rows';

// The input and output of the send_messages function, whose latest version is in the migrations.

interface EncryptedSend extends Omit<SendMessageEvent, 'type' | 'body'> {
  id: string;
  senderId: string;
  /** The encrypted body, in base64. */
  ciphertext: string;
}

export type SendResult =
  | { errorCode: 'not_found' | 'message_not_allowed' }
  | ({ errorCode: null; isNew: boolean; expiresAt: string | null; memberIds: string[] } & Pick<
      Message,
      'id' | 'sequence' | 'createdAt'
    >);

interface StoredBatch {
  sends: EncryptedSend[];
  results: SendResult[];
}

/** Delivers to this instance's sockets. The instance that stored the batch passes its `bodies`. */
export async function deliverBatch(
  context: ServerContext,
  { sends, results }: StoredBatch,
  bodies?: string[],
): Promise<void> {
  const { connections, keyring } = context;
  const deliveries = [];
  for (const [index, result] of results.entries()) {
    const send = sends[index];
    // A resend has the id of the original message, which is already delivered.
    if (result.errorCode || result.id !== send?.id) continue;
    // A batch that is retried after its commit has reached every instance but the one that stored it.
    if (!result.isNew && !bodies) continue;
    if (connections.hasAnyUser(result.memberIds)) deliveries.push({ send, result, index });
  }
  const attachmentIds = getAttachmentIds(deliveries.map(({ send }) => send));
  const attachmentsById = await runWithRetries(() => loadAttachments(context, attachmentIds));
  for (const { send, result, index } of deliveries) {
    const row = {
      sequence: result.sequence,
      createdAt: new Date(result.createdAt),
      expiresAt: result.expiresAt ? new Date(result.expiresAt) : null,
      ...send,
    };
    const body =
      bodies?.[index] ?? decryptText(keyring, Buffer.from(send.ciphertext, 'base64'), send.id);
    deliverMessage(context, buildMessage(row, body, attachmentsById), {
      userIds: result.memberIds,
    });
  }
}

/** Delivers the other instances' batches. Each arrives in parts, as consecutive notifications. */
export function createBatchSubscription(context: ServerContext, instanceId: string): Subscription {
  const runInOrder = pLimit(1);
  let json = '';
  return {
    channel: 'message_batches',
    async handleNotification(payload) {
      if (payload.startsWith(instanceId)) return;
      const [, firstByte, byteCount, part = ''] = payload.split('\t');
      json = firstByte === '1' ? part : json + part;
      if (json.length < Number(byteCount)) return;
      const batch = JSON.parse(json) as StoredBatch;
      await runInOrder(() => deliverBatch(context, batch));
    },
  };
}
