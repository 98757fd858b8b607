import { decodeHTMLStrict } from 'entities/lib/decode.js';
import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { splitLinkSegments } from '../../shell/link-segments';

export interface Span {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  isStrikethrough?: boolean;
  isCode?: boolean;
  /** Only an address that a chat message could link to is tappable. */
  url?: string;
  /** On a link's last span, unless its text is its address. A copy appends it. */
  hiddenAddress?: string;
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

function getMarker({ task, checked }: Tokens.ListItem, listMarker: string): string {
  if (!task) return listMarker;
  return checked ? '✓' : '○';
}

function parseList({ items, start }: Tokens.List, listDepth: number): Block[] {
  return items.flatMap((item, itemIndex): Block | Block[] => {
    const blocks = parseBlocks(item.tokens, listDepth);
    // A number that ends a sentence, such as `443.`, parses as an empty item.
    if (blocks.length === 0)
      return { kind: 'paragraph', spans: [{ text: item.raw.trim() }], listDepth: listDepth - 1 };
    const marker = getMarker(item, start === '' ? '•' : `${start + itemIndex}.`);
    return blocks.map((block, blockIndex) => (blockIndex === 0 ? { ...block, marker } : block));
  });
}

function parseTableRows({ header, rows }: Tokens.Table): TableCell[][] {
  return [header, ...rows].map(cells => cells.map(cell => parseSpans(cell.tokens)));
}

function parseLink({ tokens, href }: Tokens.Link, style: Omit<Span, 'text'>): Span[] {
  const spans = parseSpans(tokens, { ...style, url: splitLinkSegments(href)[0]?.url });
  const lastSpan = spans.at(-1);
  const isAddressShown = [href, href.replace(/^(https?:\/\/|mailto:)/, '')].includes(
    joinSpans(spans),
  );
  if (lastSpan && !isAddressShown) lastSpan.hiddenAddress = href;
  return spans;
}

function parseSpans(tokens: Token[] | undefined, style: Omit<Span, 'text'> = {}): Span[] {
  return narrowTokens(tokens).flatMap((token, index, siblings): Span | Span[] => {
    // Markdown would read the operators of `2*3*4` as emphasis.
    const isOperator = token.raw.startsWith('*') && /[\w)]$/.test(siblings[index - 1]?.raw ?? '');
    if (isOperator) return { ...style, text: token.raw };
    switch (token.type) {
      case 'strong':
        return parseSpans(token.tokens, { ...style, isBold: true });
      case 'em':
        return parseSpans(token.tokens, { ...style, isItalic: true });
      case 'del':
        return parseSpans(token.tokens, { ...style, isStrikethrough: true });
      case 'link':
        return parseLink(token, style);
      case 'text':
        return { ...style, text: decodeHTMLStrict(token.raw) };
      case 'checkbox':
        return [];
      case 'codespan':
        return { ...style, text: token.text, isCode: true };
      case 'br':
        return { ...style, text: '\n' };
      default:
        return { ...style, text: 'text' in token ? token.text : token.raw };
    }
  });
}
