import { findCurrency, parseAmount, sumAmounts, type LineItem } from '@wardroom/contracts/receipts';
import type { ReceiptFields } from '@wardroom/server/domains/receipts/fields';
import { extractDate } from './extract-date';

interface PricedLine {
  label: string;
  amount: string;
}

export const TOTAL_LABEL = /total|totaal|amount|balance|to pay|summe|gesamt/i;
const PARTIAL_TOTAL_LABEL =
  /sub.?total|zwischen|saving|discount|tender|remaining|excl|before|\bnet/i;
const PAYMENT_LABEL = /^(paid|charged|card|visa|mastercard|amex|debit|credit)\b/i;
const TAX_LABEL = /\b(tax|vat|gst|hst|pst|mwst|ust|tva|iva|btw|moms)\b/i;
const TAX_INCLUSIVE_TOTAL_LABEL = /total.*\b(in[ck]l?|including|with|after)\b/i;

// A price ends its line, apart from a currency or a tax code such as `A` or `*`.
const DECIMAL_PRICE = /^(.*?)(-?[$€£]?\d[\d.,']*[.,] ?\d{2,3})[^\w%]*[A-Z]{0,3}[^\w%]*$/;
const INTEGER_PRICE = /^(.*?[\s¥₩])(-?\d[\d,]*)[^\w%]*[A-Z]{0,3}[^\w%]*$/;

const ITEM_LABEL_FORMATS = [
  /^(?<quantity>\d{1,2}) ?[x×]? (?<description>.+)$/i, // 2 x Espresso
  /^(?<description>.+) (?<quantity>\d{1,3}) \D?[\d.,]+[.,]\d{2}\W*$/, // Espresso 2 €3.50
];

function extractPricedLines(lines: string[], currency: string | null): PricedLine[] {
  const hasDecimals = findCurrency(currency ?? '')?.decimalCount !== 0;
  return lines.flatMap(line => {
    const [, label = '', price = ''] =
      (hasDecimals ? DECIMAL_PRICE : INTEGER_PRICE).exec(line) ?? [];
    const amount = parseAmount(price.replace(hasDecimals ? / /g : /,/g, ''));
    if (!amount || extractDate(line, false)) return [];
    return { label: label.replace(/^\W+|[\s:$€£¥₩]+$/g, ''), amount };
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

/** The largest total is the one with tax and tip. Without a total, a card payment gives the amount. */
function extractTotal(pricedLines: PricedLine[]): string | null {
  const [largestTotal] = pricedLines
    .filter(isTotalLine)
    .sort((first, second) => Number(second.amount) - Number(first.amount));
  return (largestTotal ?? pricedLines.find(line => PAYMENT_LABEL.test(line.label)))?.amount ?? null;
}

function extractTax(pricedLines: PricedLine[]): string | null {
  const taxLines = pricedLines.filter(isTaxLine);
  if (taxLines.length === 0) return null;
  const printedSum = taxLines.find(line => TOTAL_LABEL.test(line.label));
  return printedSum?.amount ?? sumAmounts(taxLines.map(line => line.amount));
}

/** The items are the priced lines above the first subtotal, tax, total or payment. */
function extractLineItems(pricedLines: PricedLine[]): LineItem[] {
  const endIndex = pricedLines.findIndex(
    line => TOTAL_LABEL.test(line.label) || PAYMENT_LABEL.test(line.label) || isTaxLine(line),
  );
  return pricedLines.slice(0, Math.max(endIndex, 0)).map(({ label, amount }) => {
    const match = ITEM_LABEL_FORMATS.map(format => format.exec(label)).find(Boolean);
    const { description = label, quantity = '1' } = match?.groups ?? {};
    return { description, quantity, amount };
  });
}

export function extractAmounts(
  lines: string[],
  currency: string | null,
): Pick<ReceiptFields, 'total' | 'tax' | 'items'> {
  const pricedLines = extractPricedLines(lines, currency);
  return {
    total: extractTotal(pricedLines),
    tax: extractTax(pricedLines),
    items: extractLineItems(pricedLines),
  };
}
