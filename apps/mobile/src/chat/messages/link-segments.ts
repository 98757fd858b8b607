import { tokenize } from 'linkifyjs';

interface TextSegment {
  text: string;
  url?: string;
}

/** Other schemes, such as `file:`, would let a sender open something on the reader's phone. */
const ALLOWED_SCHEME = /^(https?|mailto):/i;

export function splitLinkSegments(text: string): TextSegment[] {
  return tokenize(text).map(token => {
    const url = token.toHref('https');
    return {
      text: token.toString(),
      url: token.isLink && ALLOWED_SCHEME.test(url) ? url : undefined,
    };
  });
}
