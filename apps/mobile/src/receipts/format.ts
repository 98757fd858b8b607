import { applyCurrencyScale, findCurrency } from '@wardroom/contracts/receipts';
import { DateTime, type DateTimeFormatOptions } from 'luxon';
import { getCalendarDate } from '../i18n/calendar-dates';
import { i18n } from '../i18n/i18n';

const DATE_FORMATS = {
  day: { day: 'numeric', month: 'short' },
  date: DateTime.DATE_MED,
  longDate: DateTime.DATE_FULL,
  month: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
  shortMonth: { month: 'short', year: 'numeric' },
  monthName: { month: 'short' },
  longMonthName: { month: 'long' },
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

/** `€1.00, $2.00 and ¥3`, from pairs of a currency and its total. */
export function formatTotals(totals: [string, string][]): string {
  const amounts = totals.map(([currency, total]) => formatMoney(total, currency));
  const last = amounts.pop() ?? '';
  return amounts.length === 0
    ? last
    : i18n.t('receipts.summary.totals', { others: amounts.join(', '), last });
}

/** `Today`, a day of this year, or a date with its year. */
export function formatReceiptDay(date: string, nowMs: number): string {
  const today = getCalendarDate(nowMs);
  if (date === today) return i18n.t('time.today');
  return formatCalendarDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'date');
}
