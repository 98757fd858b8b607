import { findCurrency, type ReceiptCategory } from '@wardroom/contracts/receipts';
import type { ReceiptFields } from '@wardroom/server/domains/receipts/fields';
import { extractAmounts, TOTAL_LABEL } from './extract-amounts';
import { extractDate } from './extract-date';

/** Text that can share a line with the merchant's name. */
const HEADER_PHRASE =
  /welcome( to)?|(customer|merchant) copy|((your|tax|sales) )?(receipt|invoice)( from|.*)/gi;
const BOILERPLATE_LINE = /thank|survey|feedback|www\./i;
const OUTER_PUNCTUATION = /^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu;

const CURRENCY_PATTERNS: [string, RegExp][] = [
  ['EUR', /€|\bEUR\b/],
  ['GBP', /£ ?\d/],
  ['USD', /\$ ?\d/],
  ['JPY', /¥ ?\d/],
];

const CATEGORY_PATTERNS: [ReceiptCategory, RegExp][] = [
  ['travel', /\b(hotel|rail|train|taxi|airlines?|flight|fuel|diesel|parking|fare)\b/i],
  ['meals', /\b(caf[eé]|coffee|restaurant|bistro|bakery|pizza|grill|lunch|dinn?er|table)/i],
  ['software', /\b(software|subscription|licen[cs]e|hosting)\b/i],
  ['supplies', /\b(paper|stationery|office|hardware|supplies)\b/i],
];

function extractMerchant(lines: string[]): string | null {
  const names = lines
    .filter(line => !BOILERPLATE_LINE.test(line))
    .map(line => line.replace(HEADER_PHRASE, '').replace(OUTER_PUNCTUATION, ''));
  return names.find(name => /\p{L}{3}/u.test(name)) ?? null;
}

function extractCurrency(lines: string[]): string | null {
  // Elsewhere on a receipt, codes such as ALL, CUP and PEN are ordinary words.
  const codeOnTotalLine = lines
    .filter(line => TOTAL_LABEL.test(line))
    .flatMap(line => line.match(/\b[A-Z]{3}\b/g) ?? [])
    .find(findCurrency);
  const text = lines.join('\n');
  return codeOnTotalLine ?? CURRENCY_PATTERNS.find(([, mark]) => mark.test(text))?.[0] ?? null;
}

/** Finds a receipt's fields in its lines of text by keyword. A field that is not found is null. */
export function extractReceiptFields(lines: string[]): Partial<ReceiptFields> {
  const text = lines.join('\n');
  const currency = extractCurrency(lines);
  const date = extractDate(text, currency === 'USD');
  const amounts = extractAmounts(lines, currency);
  // Any text has a first line that could be a merchant, but it is not a receipt without these.
  if (!amounts.total && !date) return {};
  return {
    ...amounts,
    merchant: extractMerchant(lines),
    date,
    currency,
    category: CATEGORY_PATTERNS.find(([, keywords]) => keywords.test(text))?.[0] ?? 'other',
  };
}
