import { z } from 'zod';

export interface LengthRange {
  min: number;
  max: number;
}

// PostgreSQL cannot store NUL, and UTF-8 cannot encode an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

// Zero-width spaces and direction marks. Emoji and Persian need the joiners U+200C and U+200D.
const INVISIBLE_CHARACTER = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;

/** Text that is copied from a contact card or a web page can hold them. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER, '');
}

/** Counts Unicode code points, the unit of every text limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function constrainText(schema: z.ZodString, { min, max }: LengthRange): z.ZodString {
  return schema
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'must not contain NUL or unpaired surrogates')
    .refine(text => {
      const characterCount = countCharacters(text);
      return characterCount >= min && characterCount <= max;
    }, `must have ${min} to ${max} characters`)
    .meta({ minLength: min, maxLength: max });
}

/** Trimmed text that may span lines. */
export function createTextSchema(lengthRange: LengthRange): z.ZodString {
  return constrainText(z.string().trim(), lengthRange);
}

/** Trimmed text in which each run of whitespace, line breaks included, becomes one space. */
export function createSingleLineSchema(lengthRange: LengthRange): z.ZodString {
  const singleLineSchema = z
    .string()
    .overwrite(text => removeInvisibleCharacters(text).replace(/\s+/g, ' ').trim());
  return constrainText(singleLineSchema, lengthRange);
}

/** Removes case and accents, so that a search for `lea` matches `Léa`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}
