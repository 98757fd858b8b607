import type { Attachment } from '@wardroom/contracts/attachments';
import type { Message } from '@wardroom/contracts/chat';
import { loadAttachments } from '../../attachments/attachments';
import type { ServerContext } from '../../context';
import { decryptText } from '../../../infrastructure/encryption/text-cipher';
import type { MessageRow } from '../tables';

export function getAttachmentIds(rows: Pick<MessageRow, 'attachmentId'>[]): string[] {
  return rows.flatMap(row => row.attachmentId ?? []);
}

export function buildMessage(
  row: Omit<MessageRow, 'encryptedBody'>,
  body: string,
  attachmentsById?: Map<string, Attachment>,
): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    senderId: row.senderId,
    senderType: row.senderId ? 'user' : 'ai',
    clientId: row.clientId,
    body,
    attachment: (row.attachmentId && attachmentsById?.get(row.attachmentId)) || null,
    systemEvent: (row.state === 'sent' && row.systemEvent) || undefined,
    replyOutcome: row.replyOutcome ?? undefined,
    state: row.state,
    createdAt: row.createdAt.toISOString(),
    sequence: row.sequence,
  };
}

/** The row as it appears to the user who hid it with the change `sequence`. */
export function toHiddenRow(row: MessageRow, sequence: number): MessageRow {
  return { ...row, state: 'hidden', encryptedBody: null, attachmentId: null, sequence };
}

/** Decrypts the bodies and embeds the attachments. */
export async function decodeMessages(
  context: ServerContext,
  rows: MessageRow[],
): Promise<Message[]> {
  const attachmentsById = await loadAttachments(context, getAttachmentIds(rows));
  return rows.map(row => {
    const body = row.encryptedBody ? decryptText(context.keyring, row.encryptedBody, row.id) : '';
    return buildMessage(row, body, attachmentsById);
  });
}
