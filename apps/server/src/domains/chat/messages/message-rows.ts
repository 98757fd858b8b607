import type { Attachment } from '@wardroom/contracts/attachments';
import type { Message } from '@wardroom/contracts/chat';
import { loadAttachments } from '../../attachments/attachments';
import type { ServerContext } from '../../context';
import { getFirstRow } from '../../../infrastructure/database/rows';
import type { Keyring } from '../../../infrastructure/encryption/keyring';
import { decryptText } from '../../../infrastructure/encryption/text-cipher';
import type { MessageRow, messages } from '../tables';

/** The columns that a tombstone clears. */
export const ERASED_CONTENT = {
  encryptedBody: null,
  attachmentId: null,
  replyToId: null,
  mentions: null,
  albumId: null,
  reactions: null,
  editedAt: null,
};

export function getAttachmentIds(rows: { attachmentId?: string | null }[]): string[] {
  return rows.flatMap(row => row.attachmentId ?? []);
}

export function buildMessage(
  row: typeof messages.$inferInsert,
  body: string,
  attachmentsById?: Map<string, Attachment>,
): Message {
  const { state = 'sent' } = row;
  return {
    id: row.id,
    conversationId: row.conversationId,
    senderId: row.senderId ?? null,
    senderType: row.senderId ? 'user' : 'ai',
    clientId: row.clientId,
    body,
    attachment: (row.attachmentId && attachmentsById?.get(row.attachmentId)) || null,
    systemEvent: (state === 'sent' && row.systemEvent) || undefined,
    replyOutcome: row.replyOutcome ?? undefined,
    replyToId: row.replyToId ?? undefined,
    mentions: row.mentions ?? undefined,
    albumId: row.albumId ?? undefined,
    reactions: row.reactions ?? undefined,
    editedAt: row.editedAt?.toISOString(),
    expiresAt: row.expiresAt?.toISOString(),
    state,
    createdAt: row.createdAt.toISOString(),
    sequence: row.sequence,
  };
}

/** The row as it appears to the user who hid it with the change `sequence`. */
export function toHiddenRow(row: MessageRow, sequence: number): MessageRow {
  return { ...row, ...ERASED_CONTENT, expiresAt: null, state: 'hidden', sequence };
}

export function decryptBody(keyring: Keyring, { id, encryptedBody }: MessageRow): string {
  return encryptedBody ? decryptText(keyring, encryptedBody, id) : '';
}

function isExpired({ expiresAt }: MessageRow, now: Date): boolean {
  return expiresAt !== null && expiresAt <= now;
}

/** Decrypts the bodies and embeds the attachments. An expired row that is not yet erased is hidden. */
export async function decodeMessages(
  context: ServerContext,
  rows: MessageRow[],
): Promise<Message[]> {
  const attachmentsById = await loadAttachments(context, getAttachmentIds(rows));
  const now = context.clock.now();
  return rows.map(row => {
    if (isExpired(row, now)) return buildMessage(toHiddenRow(row, row.sequence), '');
    return buildMessage(row, decryptBody(context.keyring, row), attachmentsById);
  });
}

export async function decodeMessage(context: ServerContext, row: MessageRow): Promise<Message> {
  return getFirstRow(await decodeMessages(context, [row]));
}
