import { normalizeSearchText } from '@wardroom/contracts/common';
import {
  CURRENCIES,
  findCurrency,
  findCurrencyCodes,
  type Currency,
} from '@wardroom/contracts/receipts';

const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'GBP', 'JPY', 'CAD', 'AUD', 'CHF'];

/** Everyday names that ISO 4217 does not list. */
const ALIASES_BY_CODE: Record<string, string[]> = {
  AED: ['uae', 'dubai'],
  CZK: ['czech republic'],
  EUR: ['holland'],
  GBP: ['uk', 'british', 'england', 'scotland', 'wales'],
  KRW: ['south korea'],
  TRY: ['turkey'],
  USD: ['usa', 'us', 'america', 'american'],
};

/** Lists the matches of a code, a symbol or an alias first, and prefers the user's own currencies. */
export function searchCurrencies(searchText: string, usedCodes: string[]): Currency[] {
  const term = normalizeSearchText(searchText).replaceAll('.', '');
  const singularWords = term.split(' ').map(word => word.replace(/(...)s$/, '$1'));
  const symbolCodes = findCurrencyCodes(searchText.trim()) ?? [];
  const preferredCurrencies = [...usedCodes, ...COMMON_CURRENCY_CODES].flatMap(
    code => findCurrency(code) ?? [],
  );
  const currencies = [...preferredCurrencies, ...CURRENCIES];

  const exactMatches = currencies.filter(
    ({ code }) => symbolCodes.includes(code) || ALIASES_BY_CODE[code]?.includes(term),
  );
  const partialMatches = currencies.filter(({ code, name, countries }) => {
    const text = normalizeSearchText(
      [code, name, ...countries, ...(ALIASES_BY_CODE[code] ?? [])].join(' '),
    );
    return singularWords.every(word => text.includes(word));
  });
  return [...new Set([...exactMatches, ...partialMatches])];
}
