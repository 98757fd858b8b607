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

const DOLLAR_SIGN_CODES = [
  ...CURRENCIES.filter(({ name }) => /dollar|peso/i.test(name)).map(({ code }) => code),
  ...['BRL', 'CVE', 'MOP', 'NIO', 'TOP', 'WST'],
];

/** Lower-case symbols and abbreviations, with the codes that each can stand for. */
const CODES_BY_SYMBOL = new Map(
  Object.entries({
    $: DOLLAR_SIGN_CODES,
    '€': ['EUR'],
    '£': ['GBP', 'EGP', 'FKP', 'GIP', 'LBP', 'SDG', 'SHP', 'SSP', 'SYP'],
    '¥': ['JPY', 'CNY'],
    '₹': ['INR'],
    '₩': ['KRW', 'KPW'],
    '₪': ['ILS'],
    '₺': ['TRY'],
    '₽': ['RUB'],
    '₴': ['UAH'],
    '₫': ['VND'],
    '₱': ['PHP'],
    '₦': ['NGN'],
    '฿': ['THB'],
    円: ['JPY'],
    元: ['CNY', 'HKD', 'MOP', 'TWD'],
    원: ['KRW', 'KPW'],
    a$: ['AUD'],
    au$: ['AUD'],
    c$: ['CAD', 'NIO'],
    ca$: ['CAD'],
    hk$: ['HKD'],
    nz$: ['NZD'],
    r$: ['BRL'],
    s$: ['SGD'],
    us$: ['USD'],
    fr: ['CHF', 'XAF', 'XOF', 'XPF'],
    ft: ['HUF'],
    kr: ['SEK', 'NOK', 'DKK', 'ISK'],
    kč: ['CZK'],
    lei: ['RON', 'MDL'],
    r: ['ZAR'],
    rm: ['MYR'],
    rmb: ['CNY'],
    rp: ['IDR'],
    rs: ['INR', 'LKR', 'MUR', 'NPR', 'PKR', 'SCR'],
    zł: ['PLN'],
  }),
);

/** The currencies that a code or a symbol can stand for, in either case. Undefined when unknown. */
export function findCurrencyCodes(codeOrSymbol: string): string[] | undefined {
  const code = findCurrency(codeOrSymbol.toUpperCase())?.code;
  return code ? [code] : CODES_BY_SYMBOL.get(codeOrSymbol.toLowerCase());
}
