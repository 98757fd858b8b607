import type { Mention } from '@wardroom/contracts/chat';
import { tokenize } from 'linkifyjs';

interface TextSegment {
  text: string;
  url?: string;
  isMention?: boolean;
}

/** Other schemes, such as `file:`, would let a sender open something on the reader's phone. */
const ALLOWED_SCHEME = /^(https?|mailto):/i;
/** These top-level domains are more often file extensions, so they need a scheme, `www.` or a path. */
const FILE_NAME =
  /^(?!www\.)[^/@]+\.(cc|java|md|mk|ml|mm|mov|pl|pm|properties|ps|pub|py|rs|sh|so|tf|zip)(:\d+)?$/i;

export function splitLinkSegments(text: string): TextSegment[] {
  return tokenize(text).map(token => {
    const url = token.toHref('https');
    const isLink = token.isLink && ALLOWED_SCHEME.test(url) && !FILE_NAME.test(token.toString());
    return { text: token.toString(), url: isLink ? url : undefined };
  });
}

/** The sender chose the ranges, so those that overlap or do not start at an `@` are ignored. */
export function splitMessageSegments(body: string, mentions: Mention[] = []): TextSegment[] {
  const segments: TextSegment[] = [];
  let position = 0;
  for (const { offset, length } of mentions) {
    if (offset < position || body[offset] !== '@') continue;
    segments.push(...splitLinkSegments(body.slice(position, offset)));
    position = offset + length;
    segments.push({ text: body.slice(offset, position), isMention: true });
  }
  return [...segments, ...splitLinkSegments(body.slice(position))];
}
