import {
  findCurrency,
  parseAmount,
  type LineItem,
  type ReceiptCategory,
} from '@wardroom/contracts/receipts';
import type { ReceiptFields } from '@wardroom/server/receipts/fields';
import { extractDate } from './extract-date';

interface PricedLine {
  label: string;
  amount: string;
}

const TOTAL_LABEL = /total|amount due|balance due|to pay|summe|gesamt/i;
const PARTIAL_TOTAL_LABEL = /sub.?total|zwischen|saving|discount|tender|excl|before|\bnet/i;
const TAX_LABEL = /\b(tax|vat|gst|hst|mwst|ust|tva|iva|btw|moms)\b/i;
const TAX_INCLUSIVE_TOTAL_LABEL = /total.*\b(in[ck]l?|with|after)/i;
const HEADER_NOISE = /receipt|invoice|thank|survey|feedback|www\.|^welcome$/i;

// A price ends its line, apart from a currency or a tax code such as `A` or `*`.
const DECIMAL_PRICE = /^(.*?)(-?\d[\d.,']*[.,] ?\d{2,3})\W*[A-Z]{0,3}\W*$/;
const INTEGER_PRICE = /^(.*?[\s¥₩])(-?\d[\d,]*)\W*[A-Z]{0,3}\W*$/;

const CURRENCY_PATTERNS: [string, RegExp][] = [
  ['EUR', /€|\bEUR\b/],
  ['GBP', /£ ?\d/],
  ['USD', /\$ ?\d/],
  ['JPY', /¥ ?\d/],
];

const CATEGORY_PATTERNS: [ReceiptCategory, RegExp][] = [
  ['travel', /\b(hotel|rail|train|taxi|airlines?|flight|fuel|parking|fare)\b/i],
  ['meals', /\b(caf[eé]|coffee|restaurant|bistro|bakery|pizza|grill|lunch|dinner|table)/i],
  ['software', /\b(software|subscription|licen[cs]e|hosting)\b/i],
  ['supplies', /\b(paper|stationery|office|hardware|supplies)\b/i],
];

function extractMerchant(lines: string[]): string | null {
  const names = lines.map(line => line.replace(/^welcome to |^[^\p{L}\d]+|[^\p{L}\d.)]+$/giu, ''));
  return names.find(name => /\p{L}{3}/u.test(name) && !HEADER_NOISE.test(name)) ?? null;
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

function extractPricedLines(lines: string[], currency: string | null): PricedLine[] {
  const hasDecimals = findCurrency(currency ?? '')?.decimalCount !== 0;
  return lines.flatMap(line => {
    const [, label = '', price = ''] =
      (hasDecimals ? DECIMAL_PRICE : INTEGER_PRICE).exec(line) ?? [];
    const amount = parseAmount(price.replace(hasDecimals ? / /g : /,/g, ''));
    if (!amount || extractDate(line, false)) return [];
    return { label: label.replace(/[\s:$€£¥₩]+$/, ''), amount };
  });
}

function isTaxLine({ label }: PricedLine): boolean {
  return (
    TAX_LABEL.test(label) &&
    !TAX_INCLUSIVE_TOTAL_LABEL.test(label) &&
    !PARTIAL_TOTAL_LABEL.test(label)
  );
}

function isTotalLine(line: PricedLine): boolean {
  return TOTAL_LABEL.test(line.label) && !PARTIAL_TOTAL_LABEL.test(line.label) && !isTaxLine(line);
}

/** The items are the priced lines above the first subtotal, tax or total. */
function extractLineItems(pricedLines: PricedLine[]): LineItem[] {
  const endIndex = pricedLines.findIndex(line => TOTAL_LABEL.test(line.label) || isTaxLine(line));
  return pricedLines.slice(0, Math.max(endIndex, 0)).map(({ label, amount }) => {
    const [, quantity = '1', description = label] = /^(\d{1,2}) ?[x×]? (.+)$/i.exec(label) ?? [];
    return { description, quantity, amount };
  });
}

/** Finds a receipt's fields in its lines of text by keyword. A field that is not found is null. */
export function extractReceiptFields(lines: string[]): Partial<ReceiptFields> {
  const text = lines.join('\n');
  const currency = extractCurrency(lines);
  const date = extractDate(text, currency === 'USD');
  const pricedLines = extractPricedLines(lines, currency);
  const total = pricedLines.find(isTotalLine)?.amount ?? null;
  // Any text has a first line that could be a merchant, but it is not a receipt without these.
  if (!total && !date) return {};
  return {
    merchant: extractMerchant(lines),
    date,
    total,
    tax: pricedLines.find(isTaxLine)?.amount ?? null,
    currency,
    category: CATEGORY_PATTERNS.find(([, keywords]) => keywords.test(text))?.[0] ?? 'other',
    items: extractLineItems(pricedLines),
  };
}
