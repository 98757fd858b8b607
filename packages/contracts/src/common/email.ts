import punycode from 'punycode.js';
import { z } from 'zod';
import { removeInvisibleCharacters } from './text';

const EMAIL_MAX_LENGTH = 254;

// RFC 5322's dot-atom, without the characters that mail servers read as a route to another domain
// (`%`, `!`), a pipe or a file (`|`, `/`), or an encoded word (`?`).
const EMAIL_PATTERN =
  /^[\w#$&'*+=^~-]+(\.[\w#$&'*+=^~-]+)*@([a-z\d][a-z\d-]*\.)+([a-z]{2,}|xn--[a-z\d-]+)$/;

/** iOS types `’` for an apostrophe. A domain's Unicode and Punycode spellings are the same domain. */
function canonicalizeEmail(email: string): string {
  const [localPart = '', ...domains] = email.normalize('NFKC').toLowerCase().split('@');
  return [localPart.replace(/[‘’ʼ]/g, "'"), ...domains.map(punycode.toASCII)].join('@');
}

/** Outputs the address's one canonical form, which is lower-case ASCII. */
export const emailSchema = z
  .string()
  .overwrite(removeInvisibleCharacters)
  .trim()
  // Punycode encoding takes quadratic time.
  .max(EMAIL_MAX_LENGTH, { abort: true })
  .overwrite(canonicalizeEmail)
  .pipe(z.email({ pattern: EMAIL_PATTERN }).max(EMAIL_MAX_LENGTH));

/** A canonical address as its owner writes it. A label that is not valid Punycode stays encoded. */
export function decodeEmail(email: string): string {
  try {
    return punycode.toUnicode(email);
  } catch {
    return email;
  }
}
