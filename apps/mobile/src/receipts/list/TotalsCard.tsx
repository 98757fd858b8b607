import { Card, Column, MAX_COMPACT_FONT_SCALE, Row, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { useServices } from '../../services/context';
import type { Subtotal } from '../../database/receipts/subtotal-record';
import { getCalendarDate, getMonth } from '../../i18n/calendar-dates';
import { formatCalendarDate, formatTotals } from '../format';
import { HeadlineAmount } from '../HeadlineAmount';
import { useReceiptFilter } from '../receipt-filter';
import { listMonths, rankCurrencies, summarizeMonth, type Summary } from '../subtotals';
import { CategoryBreakdown } from './CategoryBreakdown';
import { getChartRange } from './chart-range';
import { ChartPager } from './ChartPager';
import { CurrencySelector } from './CurrencySelector';
import { TotalsChart } from './TotalsChart';

interface TotalsCardProps {
  allSubtotals: Subtotal[];
  /** Those of the selected category. */
  subtotals: Subtotal[];
}

/** The month's totals in other currencies, or its receipt count when it has none. */
function formatMonthCaption(summary: Summary, selectedCurrency: string): string {
  const otherTotals = [...summary.totalsByCurrency].filter(
    ([currency]) => currency !== selectedCurrency,
  );
  if (otherTotals.length > 0)
    return i18n.t('receipts.summary.otherTotals', { totals: formatTotals(otherTotals) });
  return i18n.t('receipts.summary.receiptCount', { count: summary.receiptCount });
}

/** Renders nothing until a receipt is confirmed. */
export function TotalsCard({ allSubtotals, subtotals }: TotalsCardProps): ReactElement | null {
  const { clock, playHaptic } = useServices().capabilities;
  const [filter, updateFilter] = useReceiptFilter();
  const currentMonth = getMonth(getCalendarDate(clock.now()));
  const selectedMonth = filter.month ?? currentMonth;
  const range = getChartRange(selectedMonth, currentMonth, listMonths(subtotals));
  const currencies = rankCurrencies(allSubtotals);
  const currency = currencies.find(code => code === filter.currency) ?? currencies[0];
  if (!currency) return null;

  const getTotal = (month: string): string =>
    summarizeMonth(subtotals, month).totalsByCurrency.get(currency) ?? '0';

  function toggleMonth(month: string): void {
    playHaptic('selection');
    updateFilter({ month: month === filter.month ? null : month });
  }

  return (
    <Card>
      <Column gap="md">
        <Column>
          <Row gap="sm" justify="space-between">
            <Text
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.month}
            >
              {formatCalendarDate(selectedMonth, 'month')}
              {filter.category && ` · ${i18n.t(`receipts.categories.${filter.category}`)}`}
            </Text>
            <CurrencySelector
              currencies={currencies}
              currency={currency}
              onSelect={code => updateFilter({ currency: code })}
            />
          </Row>
          <HeadlineAmount amount={getTotal(selectedMonth)} currency={currency} />
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatMonthCaption(summarizeMonth(subtotals, selectedMonth), currency)}
          </Text>
        </Column>
        <TotalsChart
          totals={range.months.map(month => ({ month, total: getTotal(month) }))}
          currency={currency}
          selectedMonth={selectedMonth}
          onSelectMonth={toggleMonth}
        />
        <ChartPager range={range} onSelectMonth={toggleMonth} />
        <CategoryBreakdown
          subtotals={allSubtotals.filter(
            subtotal => subtotal.month === selectedMonth && subtotal.currency === currency,
          )}
          selectedCategory={filter.category}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ month: { flexShrink: 1 } });
