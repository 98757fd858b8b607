import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { splitLinkSegments } from '../../chat/messages/link-segments';

export interface Span {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  isStrikethrough?: boolean;
  isCode?: boolean;
  url?: string;
}

export type TableCell = Span[];

type BlockContent =
  | { kind: 'paragraph' | 'heading'; spans: Span[] }
  | { kind: 'code'; code: string }
  /** The first row is the header. */
  | { kind: 'table'; rows: TableCell[][] }
  | { kind: 'rule' };

export type Block = BlockContent & {
  /** The number of lists that the block is inside. */
  listDepth: number;
  /** The bullet or number, on the first block of a list item. */
  marker?: string;
  isQuoted?: boolean;
};

export function joinSpans(spans: Span[]): string {
  return spans.map(span => span.text).join('');
}

/** Flattens basic Markdown into blocks. An image becomes its description, and HTML stays text. */
export function parseMarkdown(markdown: string): Block[] {
  return parseBlocks(lexer(markdown), 0);
}

/** `Token` also covers the tokens of marked's extensions, of which none is installed. */
function narrowTokens(tokens: Token[] = []): MarkedToken[] {
  return tokens as MarkedToken[];
}

function parseBlocks(tokens: Token[], listDepth: number): Block[] {
  return narrowTokens(tokens).flatMap((token): Block | Block[] => {
    switch (token.type) {
      case 'heading':
        return { kind: 'heading', spans: parseSpans(token.tokens), listDepth };
      case 'paragraph':
      case 'text':
        return { kind: 'paragraph', spans: parseSpans(token.tokens), listDepth };
      case 'html':
        return { kind: 'paragraph', spans: [{ text: token.text.trim() }], listDepth };
      case 'code':
        return { kind: 'code', code: token.text, listDepth };
      case 'table':
        return { kind: 'table', rows: parseTableRows(token), listDepth };
      case 'hr':
        return { kind: 'rule', listDepth };
      case 'blockquote':
        return parseBlocks(token.tokens, listDepth).map(block => ({ ...block, isQuoted: true }));
      case 'list':
        return parseList(token, listDepth + 1);
      default:
        return [];
    }
  });
}

function parseList({ items, start }: Tokens.List, listDepth: number): Block[] {
  return items.flatMap((item, itemIndex) => {
    const marker = start === '' ? '•' : `${start + itemIndex}.`;
    const blocks = parseBlocks(item.tokens, listDepth);
    return blocks.map((block, blockIndex) => (blockIndex === 0 ? { ...block, marker } : block));
  });
}

function parseTableRows({ header, rows }: Tokens.Table): TableCell[][] {
  return [header, ...rows].map(cells => cells.map(cell => parseSpans(cell.tokens)));
}

function parseSpans(tokens: Token[] | undefined, style: Omit<Span, 'text'> = {}): Span[] {
  return narrowTokens(tokens).flatMap((token): Span | Span[] => {
    switch (token.type) {
      case 'strong':
        return parseSpans(token.tokens, { ...style, isBold: true });
      case 'em':
        return parseSpans(token.tokens, { ...style, isItalic: true });
      case 'del':
        return parseSpans(token.tokens, { ...style, isStrikethrough: true });
      case 'link':
        // Only a target that a chat message could link to is tappable.
        return parseSpans(token.tokens, { ...style, url: splitLinkSegments(token.href)[0]?.url });
      case 'codespan':
        return { ...style, text: token.text, isCode: true };
      case 'br':
        return { ...style, text: '\n' };
      default:
        return { ...style, text: 'text' in token ? token.text : token.raw };
    }
  });
}
