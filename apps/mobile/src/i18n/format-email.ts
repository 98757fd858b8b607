import { decodeEmail } from '@wardroom/contracts/common';

const ZERO_WIDTH_SPACE = '\u200B';
/** The number of characters that fit a narrow row at the largest text size. */
const MAX_UNBROKEN_LENGTH = 12;

/** For display only. An address that is wider than its line wraps between its words. */
export function formatEmail(email: string): string {
  const words = decodeEmail(email).split(/(?=[@._+])/);
  const domain = words.slice(-2).join('');
  const parts = domain.length <= MAX_UNBROKEN_LENGTH ? [...words.slice(0, -2), domain] : words;
  return parts.join(ZERO_WIDTH_SPACE);
}
