import type { Attachment } from '@wardroom/contracts/attachments';
import { getDisplayName } from '../account/display-name';
import { getAttachmentLabel } from '../attachments/format';
import { i18n } from '../i18n/i18n';
import type { Draft } from './draft';
import { findPeer, findSender, type ConversationDetails } from './local-conversation';
import type { LocalMessage } from './local-message';
import { formatSystemMessage } from './system/system-text';

type NamedAttachment = Pick<Attachment, 'kind' | 'name'>;

export function getConversationTitle(conversation: ConversationDetails, userId: string): string {
  return conversation.name ?? getDisplayName(findPeer(conversation, userId));
}

/** `text` on one line, or else a name for `attachment`. */
function summarizeContent(text: string, attachment: NamedAttachment | null): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return line === '' && attachment ? getAttachmentLabel(attachment) : line;
}

export function summarizeDraft({ text, attachments, edit }: Draft): string {
  return summarizeContent(edit?.text ?? text, attachments[0] ?? null);
}

export function summarizeMessage(message: LocalMessage): string {
  if (message.state === 'deleted') return i18n.t('chat.messages.deleted', { count: 1 });
  if (message.albumId && message.body === '') return i18n.t('chat.messages.album');
  return summarizeContent(message.body, message.attachment ?? message.localAttachment);
}

/** The summary, after its sender's name unless the conversation's title already gives it. */
export function formatPreview(
  conversation: ConversationDetails,
  message: LocalMessage,
  userId: string,
): string {
  if (message.systemEvent) return formatSystemMessage(conversation, message, userId);
  const text = summarizeMessage(message);
  const isOutgoing = message.senderId === userId;
  if (!isOutgoing && conversation.kind !== 'group') return text;
  const sender = isOutgoing
    ? i18n.t('common.you')
    : getDisplayName(findSender(conversation, message.senderId));
  return i18n.t('chat.preview.withSender', { sender, text });
}
