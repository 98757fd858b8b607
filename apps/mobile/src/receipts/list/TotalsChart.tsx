import { createThemedStyles, Row, spacing, Text, Touchable } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCalendarDate, formatMoney } from '../format';

interface TotalsChartProps {
  totals: { month: string; total: string }[];
  currency: string;
  selectedMonth: string;
  onSelectMonth: (month: string) => void;
}

const CHART_HEIGHT = 66;
const BAR_MARGIN = 6;
const EMPTY_BAR_HEIGHT = 2;
const MIN_BAR_HEIGHT = 6;

function getBarHeight(total: number, maxTotal: number): number {
  if (total === 0) return EMPTY_BAR_HEIGHT;
  return Math.max(MIN_BAR_HEIGHT, (total / maxTotal) * CHART_HEIGHT);
}

export function TotalsChart({
  totals,
  currency,
  selectedMonth,
  onSelectMonth,
}: TotalsChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxTotal = Math.max(...totals.map(({ total }) => Number(total)));
  return (
    <Row role="radiogroup" aria-label={t('receipts.summary.chart')} style={styles.chart}>
      {totals.map(({ month, total }) => {
        const isSelected = month === selectedMonth;
        const height = getBarHeight(Number(total), maxTotal);
        const opacity = isSelected ? 1 : 0.22;
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatCalendarDate(month, 'month')}, ${formatMoney(total, currency)}`}
            onPress={() => onSelectMonth(month)}
            style={styles.column}
          >
            <View style={[styles.bar, { height, marginTop: CHART_HEIGHT - height, opacity }]} />
            <Text
              variant="micro"
              color={isSelected ? 'text' : 'muted'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {formatCalendarDate(month, 'monthName')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The margins are inside the columns, so that the whole chart is a touch target.
  chart: { marginHorizontal: -BAR_MARGIN },
  column: { flex: 1, gap: spacing.sm, paddingHorizontal: BAR_MARGIN },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.accent },
}));
