import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { decodeEmail, emailSchema } from './email';

it.each([
  ['O’Brien@example.com', "o'brien@example.com"],
  ['a&b@example.com', 'a&b@example.com'],
  ['max@müller.de', 'max@xn--mller-kva.de'],
  ['max@mu\u0308ller.de', 'max@xn--mller-kva.de'],
  ['Max@XN--MLLER-KVA.de', 'max@xn--mller-kva.de'],
  ['ivan@пример.рф', 'ivan@xn--e1afmkfd.xn--p1ai'],
  [' ｋａｉ＠example。com\u200B', 'kai@example.com'],
])('canonicalises %s to %s', (input, expected) => {
  expect(emailSchema.parse(input)).toBe(expected);
});

it.each([
  'kai',
  'kai@example',
  'kai@example.com@example.org',
  'kai..lund@example.com',
  'kai%example.org@example.com',
  'kai@example.com, ola@example.com',
  '=?utf-8?q?ola?=@example.com',
  `kai@${'ü'.repeat(250)}.de`,
])('rejects %s', input => {
  expect(emailSchema.safeParse(input).success).toBe(false);
});

it('keeps every address that 1.0.0 stored unchanged', () => {
  const storedEmails = fc
    .stringMatching(/^[a-z0-9_'+.-]{1,12}@([a-z0-9-]{1,8}\.){1,3}[a-z]{2,5}$/)
    .filter(email => z.email().safeParse(email).success);

  fc.assert(
    fc.property(storedEmails, email => emailSchema.parse(email) === email),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  ['max@xn--mller-kva.de', 'max@müller.de'],
  ['max@xn--9.de', 'max@xn--9.de'],
])('displays %s as %s', (email, expected) => {
  expect(decodeEmail(email)).toBe(expected);
});
