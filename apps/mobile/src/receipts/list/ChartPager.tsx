import { IconButton, MAX_COMPACT_FONT_SCALE, Row, spacing, Text } from '@wardroom/design';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatCalendarDate } from '../format';
import type { ChartRange } from './chart-range';

interface ChartPagerProps {
  range: ChartRange;
  onSelectMonth: (month: string) => void;
}

/** Renders nothing while every receipt is inside the chart's range. */
export function ChartPager({ range, onSelectMonth }: ChartPagerProps): ReactElement | null {
  const { t } = useTranslation();
  const { firstMonth, lastMonth, earlierMonth, laterMonth } = range;
  if (!earlierMonth && !laterMonth) return null;
  return (
    <Row style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label={t('receipts.summary.earlierMonths')}
        isDisabled={!earlierMonth}
        onPress={() => earlierMonth && onSelectMonth(earlierMonth)}
      />
      <Text
        variant="caption"
        color="muted"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {[firstMonth, lastMonth].map(month => formatCalendarDate(month, 'shortMonth')).join(' – ')}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('receipts.summary.laterMonths')}
        isDisabled={!laterMonth}
        onPress={() => laterMonth && onSelectMonth(laterMonth)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
  label: { flex: 1 },
});
