import { describe, expect, it } from 'vitest';
import { emailSchema } from './email';
import {
  createSingleLineSchema,
  createTextSchema,
  normalizeDigits,
  normalizeSearchText,
} from './text';

describe('createTextSchema', () => {
  const schema = createTextSchema({ min: 2, max: 3 });

  it.each([
    ['a', false],
    ['ab', true],
    ['  abc  ', true],
    ['abcd', false],
    ['🎂🎂🎂', true],
    ['🎂', false],
  ])('limits %j by its trimmed code point count', (text, isValid) => {
    expect(schema.safeParse(text).success).toBe(isValid);
  });

  it.each(['a\0b', 'a\uD800b'])('rejects the unstorable text %j', text => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});

it('collapses line breaks in single-line text', () => {
  expect(createSingleLineSchema({ min: 1, max: 20 }).parse(' Maya\r\n  Berg ')).toBe('Maya Berg');
});

it.each([
  [' Léa ', 'lea'],
  ['ﾃﾞｰﾀ　ＰＤＦ', 'データ pdf'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['Łukasz  Sørensen', 'lukasz sorensen'],
  ['O’Brien', "o'brien"],
])('normalises the search text %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it.each(['٠١٩', '۰۱۹', '０１９'])('converts the digits %j to ASCII', digits => {
  expect(normalizeDigits(digits)).toBe('019');
});

it.each(['\u200B\u200B', '\u3164\u3164', '\u2800\u2800', '\u200D\u00AD\uFE0F', 'A\u3164'])(
  'does not count the blank characters of the name %j',
  name => {
    expect(createSingleLineSchema({ min: 2, max: 40 }).safeParse(name).success).toBe(false);
  },
);

it.each(['\u200B', '\u3164\n\u2060'])('parses the blank text %j as empty', text => {
  expect(createTextSchema({ min: 0, max: 10 }).parse(text)).toBe('');
});

it.each(['👩‍👩‍👧', '❤️', 'می‌روم', '김하나'])('keeps the joiners and letters of %j', text => {
  expect(createSingleLineSchema({ min: 1, max: 40 }).parse(text)).toBe(text);
});

it.each(['\u202Aada@example.com\u202C', '\u200E Ada@example.com', 'ada@example.com\u200B'])(
  'removes the invisible characters of the pasted address %j',
  address => {
    expect(emailSchema.parse(address)).toBe('ada@example.com');
  },
);
