import type { DateRange } from '@wardroom/contracts/receipts';
import { DateTime } from 'luxon';
import { formatIsoDate, getMonth } from '../../i18n/calendar-dates';
import { i18n } from '../../i18n/i18n';
import { formatCalendarDate } from '../format';

export const PERIOD_UNITS = ['month', 'quarter', 'year', 'dates'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];
type CalendarUnit = Exclude<PeriodUnit, 'dates'>;

export interface ExportPeriod extends DateRange {
  unit: PeriodUnit;
}

const FILE_NAME_FORMATS = { month: 'yyyy-MM', quarter: "yyyy-'Q'q", year: 'yyyy' };

/** The period that is `offset` units after the one that holds `date`. */
export function getPeriod(unit: CalendarUnit, date: string, offset = 0): ExportPeriod {
  const start = DateTime.fromISO(date)
    .startOf(unit)
    .plus({ [unit]: offset });
  return { unit, from: formatIsoDate(start), to: formatIsoDate(start.endOf(unit)) };
}

/**
 * The last complete quarter, which is what an accountant needs, or else the newest that has
 * receipts. `receiptMonths` is newest first.
 */
export function getDefaultPeriod(today: string, receiptMonths: string[]): ExportPeriod {
  const lastQuarter = getPeriod('quarter', today, -1);
  const hasReceipts = receiptMonths.some(
    month => month >= getMonth(lastQuarter.from) && month <= getMonth(lastQuarter.to),
  );
  return hasReceipts ? lastQuarter : getPeriod('quarter', receiptMonths[0] ?? today);
}

export function formatPeriod(unit: CalendarUnit, { from, to }: DateRange): string {
  if (unit !== 'quarter') return formatCalendarDate(from, unit);
  return i18n.t('receipts.export.range', {
    from: formatCalendarDate(from, 'longMonthName'),
    to: formatCalendarDate(to, 'month'),
  });
}

/** Without an extension, such as `receipts-2026-Q4`. */
export function getExportName({ unit, from, to }: ExportPeriod): string {
  if (unit === 'dates') return `receipts-${from}-to-${to}`;
  return `receipts-${DateTime.fromISO(from).toFormat(FILE_NAME_FORMATS[unit])}`;
}
