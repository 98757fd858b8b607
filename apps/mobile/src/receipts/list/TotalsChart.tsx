import { Row, spacing, Text, Touchable, useColors } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatCalendarDate, formatMoney } from '../format';

interface TotalsChartProps {
  totals: { month: string; total: string }[];
  currency: string;
  selectedMonth: string;
  onSelectMonth: (month: string) => void;
}

const CHART_HEIGHT = 66;
const BAR_MARGIN = 6;
const BAR_RADIUS = 8;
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
  const colors = useColors();
  const maxTotal = Math.max(...totals.map(({ total }) => Number(total)));
  return (
    <Row role="radiogroup" aria-label={t('receipts.summary.chart')} style={styles.chart}>
      {totals.map(({ month, total }) => {
        const isSelected = month === selectedMonth;
        const height = getBarHeight(Number(total), maxTotal);
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatCalendarDate(month, 'month')}, ${formatMoney(total, currency)}`}
            onPress={() => onSelectMonth(month)}
            style={styles.column}
          >
            <Svg width="100%" height={CHART_HEIGHT}>
              <Rect
                y={CHART_HEIGHT - height}
                width="100%"
                height={height}
                rx={Math.min(BAR_RADIUS, height / 2)}
                fill={colors.accent}
                fillOpacity={isSelected ? 1 : 0.22}
              />
            </Svg>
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

const styles = StyleSheet.create({
  // The margins are inside the columns, so that the whole chart is a touch target.
  chart: { marginHorizontal: -BAR_MARGIN },
  column: { flex: 1, gap: spacing.sm, paddingHorizontal: BAR_MARGIN },
});
