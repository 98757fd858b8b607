import { addMonths, countMonthsBetween } from '../../i18n/calendar-dates';

const CHART_MONTH_COUNT = 6;

export interface ChartRange {
  /** Oldest first. */
  months: string[];
  firstMonth: string;
  lastMonth: string;
  /** The nearest selectable month before the range, and the nearest after it. */
  earlierMonth: string | undefined;
  laterMonth: string | undefined;
}

/**
 * Divides the past into pages of six months, counted back from `currentMonth`, and returns the page
 * that holds `selectedMonth`. `receiptMonths` are the months that have receipts, newest first.
 */
export function getChartRange(
  selectedMonth: string,
  currentMonth: string,
  receiptMonths: string[],
): ChartRange {
  const pageIndex = Math.floor(countMonthsBetween(selectedMonth, currentMonth) / CHART_MONTH_COUNT);
  const lastMonth = addMonths(currentMonth, -pageIndex * CHART_MONTH_COUNT);
  const firstMonth = addMonths(lastMonth, 1 - CHART_MONTH_COUNT);
  return {
    months: Array.from({ length: CHART_MONTH_COUNT }, (_, index) => addMonths(firstMonth, index)),
    firstMonth,
    lastMonth,
    earlierMonth: receiptMonths.find(month => month < firstMonth),
    laterMonth: [currentMonth, ...receiptMonths].filter(month => month > lastMonth).pop(),
  };
}
