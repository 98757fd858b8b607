import type { LocalMessage } from '../../chat/local-message';
import { parseMarkdown, type Block } from './parse-markdown';

function formatBlock({ spans, listDepth, marker }: Block): string {
  const text = spans.map(span => span.text).join('');
  if (listDepth === 0) return `\n\n${text}`;
  return `\n${'  '.repeat(listDepth - 1)}${marker ?? ' '} ${text}`;
}

/** The message as it reads on screen. Only the assistant's replies are Markdown. */
export function getPlainText({ senderId, body }: Pick<LocalMessage, 'senderId' | 'body'>): string {
  if (senderId !== null) return body;
  const blocks = parseMarkdown(body).filter(({ kind }) => kind !== 'rule');
  return blocks.map(formatBlock).join('').trim();
}

export function getFirstLine(message: LocalMessage): string {
  return getPlainText(message).split('\n')[0] ?? '';
}
