import { data as isoRecords } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  countries: string[];
  /** The ISO 4217 minor unit: 0 for JPY, 2 for EUR and 3 for JOD. */
  decimalCount: number;
}

// ISO 4217 lists metals, bond units and its test code under placeholder countries such as ZZ08_Gold.
const PLACEHOLDER_COUNTRY = /^zz\d/i;

export const CURRENCIES: Currency[] = isoRecords
  .filter(({ countries }) => !countries.some(country => PLACEHOLDER_COUNTRY.test(country)))
  .map(({ code, currency, countries, digits }) => ({
    code,
    name: currency.trim(),
    countries,
    decimalCount: digits,
  }));

const currenciesByCode = new Map(CURRENCIES.map(currency => [currency.code, currency]));

export function findCurrency(code: string): Currency | undefined {
  return currenciesByCode.get(code);
}
