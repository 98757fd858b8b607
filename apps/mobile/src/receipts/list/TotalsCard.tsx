import { Card, Column, MAX_COMPACT_FONT_SCALE, Row, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { useServices } from '../../services/context';
import { getMonth, getToday } from '../dates';
import { formatCalendarDate, formatMoney } from '../format';
import { HeadlineAmount } from '../HeadlineAmount';
import { useReceiptFilter } from '../receipt-filter';
import { listMonths, summarizeMonth, type MonthSummary, type Subtotal } from '../subtotals';
import { getChartRange } from './chart-range';
import { ChartPager } from './ChartPager';
import { CurrencySelector } from './CurrencySelector';
import { TotalsChart } from './TotalsChart';

interface TotalsCardProps {
  subtotals: Subtotal[];
  currencies: string[];
  currency: string;
}

/** The month's totals in other currencies, or its receipt count when it has none. */
function formatMonthCaption(summary: MonthSummary, selectedCurrency: string): string {
  const otherTotals = [...summary.totalsByCurrency]
    .filter(([currency]) => currency !== selectedCurrency)
    .map(([currency, total]) => formatMoney(total, currency));
  const last = otherTotals.pop();
  if (!last) return i18n.t('receipts.summary.receiptCount', { count: summary.receiptCount });
  if (otherTotals.length === 0) return i18n.t('receipts.summary.otherCurrency', { last });
  return i18n.t('receipts.summary.otherCurrencies', { others: otherTotals.join(', '), last });
}

export function TotalsCard({ subtotals, currencies, currency }: TotalsCardProps): ReactElement {
  const { playHaptic } = useServices().capabilities;
  const [filter, updateFilter] = useReceiptFilter();
  const currentMonth = getMonth(getToday());
  const selectedMonth = filter.month ?? currentMonth;
  const range = getChartRange(selectedMonth, currentMonth, listMonths(subtotals));

  function getTotal(month: string): string {
    return summarizeMonth(subtotals, month).totalsByCurrency.get(currency) ?? '0';
  }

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
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ month: { flexShrink: 1 } });
