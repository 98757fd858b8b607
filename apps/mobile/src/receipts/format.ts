import { applyCurrencyScale, findCurrency } from '@wardroom/contracts/receipts';
import { DateTime, type DateTimeFormatOptions } from 'luxon';
import { i18n } from '../i18n/i18n';

const DATE_FORMATS = {
  day: { day: 'numeric', month: 'short' },
  date: DateTime.DATE_MED,
  longDate: DateTime.DATE_FULL,
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short', year: 'numeric' },
  monthName: { month: 'short' },
} satisfies Record<string, DateTimeFormatOptions>;

/** Takes a calendar date or a month. */
export function formatCalendarDate(date: string, format: keyof typeof DATE_FORMATS): string {
  return DateTime.fromISO(date).toLocaleString(DATE_FORMATS[format]);
}

// Creating an `Intl.NumberFormat` is slow on Hermes.
const formattedZeroByCurrency = new Map<string, string>();

/** `€0` or `JOD 0`. */
function formatZero(currency: string): string {
  const options = {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  } as const;
  const formattedZero =
    formattedZeroByCurrency.get(currency) ??
    new Intl.NumberFormat(i18n.language, options).format(0);
  formattedZeroByCurrency.set(currency, formattedZero);
  return formattedZero;
}

/** `€`, `CA$`, or the code of a currency that has no symbol. */
export function getCurrencySymbol(currency: string): string {
  return formatZero(currency).replace('0', '').trim();
}

/** `Intl` supplies only the symbol, because Hermes would convert a decimal string to a float. */
export function formatMoney(amount: string, currency: string): string {
  if (!findCurrency(currency)) return amount;
  const sign = amount.startsWith('-') ? '-' : '';
  const digits = applyCurrencyScale(amount.slice(sign.length), currency).replace(/^\d+/, integer =>
    integer.replace(/\B(?=(\d{3})+$)/g, ','),
  );
  return sign + formatZero(currency).replace('0', digits);
}
