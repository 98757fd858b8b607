import { z } from 'zod';

export interface LengthRange {
  min: number;
  max: number;
}

// PostgreSQL cannot store NUL, and UTF-8 cannot encode an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

// Zero-width spaces and direction marks. Emoji and Persian need the joiners U+200C and U+200D.
const INVISIBLE_CHARACTER = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;

// Hangul fillers and the empty Braille pattern are letters and symbols that render as a space.
const SPACE_RUN = /[\s\u115F\u1160\u2800\u3164\uFFA0]+/g;
const VISIBLE_CHARACTER = /[^\s\u2800\p{Control}\p{Default_Ignorable_Code_Point}]/u;

// Accents, and the vowel points of Hebrew and Arabic.
const OPTIONAL_MARK = /[\u0300-\u036F\u05B0-\u05BD\u064B-\u0652]/g;

/** Common characters in names that Unicode does not decompose. iOS types `’` for an apostrophe. */
const SEARCH_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '’': "'",
};

/** Text that is copied from a contact card or a web page can hold them. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER, '');
}

/** True when `text` renders as nothing but space. */
export function isBlankText(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text);
}

/** Counts Unicode code points, the unit of every text limit. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

function constrainText(schema: z.ZodString, { min, max }: LengthRange): z.ZodString {
  return schema
    .overwrite(text => (isBlankText(text) ? '' : text))
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'must not contain NUL or unpaired surrogates')
    .refine(text => {
      const characterCount = countCharacters(text);
      return characterCount >= min && characterCount <= max;
    }, `must have ${min} to ${max} characters`)
    .meta({ minLength: min, maxLength: max });
}

/** Trimmed text that may span lines. Blank text becomes empty. */
export function createTextSchema(lengthRange: LengthRange): z.ZodString {
  return constrainText(z.string().trim(), lengthRange);
}

/** Trimmed text in which each run of whitespace, line breaks included, becomes one space. */
export function createSingleLineSchema(lengthRange: LengthRange): z.ZodString {
  const singleLineSchema = z
    .string()
    .overwrite(text => removeInvisibleCharacters(text).replace(SPACE_RUN, ' ').trim());
  return constrainText(singleLineSchema, lengthRange);
}

/** Converts the digits of full-width, Arabic and Persian keypads to ASCII. */
export function normalizeDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g, digit =>
    String(digit.charCodeAt(0) % 16),
  );
}

/**
 * Removes case, accents, extra spaces and the width of Japanese characters, so that a search for
 * `lea` matches `Léa`. Kana keep their voicing marks, and Hangul its syllables.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(OPTIONAL_MARK, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^ -~]/g, character => SEARCH_REPLACEMENTS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}
