import { normalizeSearchText } from '@wardroom/contracts/common';
import { CURRENCIES, findCurrency, type Currency } from '@wardroom/contracts/receipts';

const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'GBP', 'JPY', 'CAD', 'AUD', 'CHF'];

/** Lists an exact code first, then the user's own currencies, the common ones and the rest. */
export function searchCurrencies(searchText: string, usedCodes: string[]): Currency[] {
  const term = normalizeSearchText(searchText);
  const preferredCurrencies = [term.toUpperCase(), ...usedCodes, ...COMMON_CURRENCY_CODES].flatMap(
    code => findCurrency(code) ?? [],
  );
  return [...new Set([...preferredCurrencies, ...CURRENCIES])].filter(({ code, name, countries }) =>
    normalizeSearchText([code, name, ...countries].join(' ')).includes(term),
  );
}
