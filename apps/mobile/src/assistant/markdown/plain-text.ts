import type { LocalMessage } from '../../chat/local-message';
import { joinSpans, parseMarkdown, type Block } from './parse-markdown';

function getBlockText(block: Block): string {
  switch (block.kind) {
    case 'paragraph':
    case 'heading':
      return joinSpans(block.spans);
    case 'code':
      return block.code;
    case 'table':
      // A spreadsheet splits pasted text at tabs.
      return block.rows.map(cells => cells.map(joinSpans).join('\t')).join('\n');
    case 'rule':
      return '';
  }
}

function formatBlock(block: Block): string {
  const { listDepth, marker } = block;
  const text = getBlockText(block);
  if (text === '') return '';
  if (listDepth === 0) return `\n\n${text}`;
  return `\n${'  '.repeat(listDepth - 1)}${marker ?? ' '} ${text}`;
}

/** The message as it reads on screen. Only the assistant's replies are Markdown. */
export function getPlainText({ senderId, body }: Pick<LocalMessage, 'senderId' | 'body'>): string {
  if (senderId !== null) return body;
  return parseMarkdown(body).map(formatBlock).join('').trim();
}

export function getFirstLine(message: LocalMessage): string {
  return getPlainText(message).split('\n')[0] ?? '';
}
