import type { LocalMessage } from '../../chat';
import { parseMarkdown, type Block, type Span } from './parse-markdown';

function formatSpans(spans: Span[]): string {
  return spans
    .map(({ text, hiddenAddress }) => (hiddenAddress ? `${text} (${hiddenAddress})` : text))
    .join('');
}

function getBlockText(block: Block): string {
  switch (block.kind) {
    case 'paragraph':
    case 'heading':
      return formatSpans(block.spans);
    case 'code':
      return block.code;
    case 'table':
      // A spreadsheet splits pasted text at tabs.
      return block.rows.map(cells => cells.map(formatSpans).join('\t')).join('\n');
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

export function removeMarkdown(markdown: string): string {
  return parseMarkdown(markdown).map(formatBlock).join('').trim();
}

/** The message as it reads on screen. Only the assistant's replies are Markdown. */
export function getPlainText({ senderId, body }: Pick<LocalMessage, 'senderId' | 'body'>): string {
  return senderId === null ? removeMarkdown(body) : body;
}

export function getFirstLine(message: LocalMessage): string {
  return getPlainText(message).split('\n')[0] ?? '';
}
