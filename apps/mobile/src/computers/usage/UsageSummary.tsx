import type { UsageReport } from '@wardroom/contracts/computers';
import {
  Card,
  Column,
  createThemedStyles,
  DropdownButton,
  MAX_COMPACT_FONT_SCALE,
  MenuSheet,
  Row,
  Text,
} from '@wardroom/design';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCalendarDate } from '../../receipts/format';
import { HeadlineAmount } from '../../receipts/HeadlineAmount';
import { joinDetails } from '../format';
import {
  formatCosts,
  formatRunningHours,
  formatRunningTime,
  formatTimePart,
  formatUsageTime,
  getBarValue,
  isObserved,
} from './usage-text';

interface UsageSummaryProps {
  report: UsageReport;
  onSelectMonth: (month: string) => void;
}

const CHART_HEIGHT = 84;
const MIN_BAR_HEIGHT = 2;

export function UsageSummary({ report, onSelectMonth }: UsageSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [mainCost, ...otherCosts] = report.costs;
  const costTitle =
    report.month === report.availableMonths[0] ? 'usage.estimatedSoFar' : 'usage.estimated';
  const caption = joinDetails(
    otherCosts.length > 0 ? t('usage.otherCosts', { costs: formatCosts(otherCosts) }) : null,
    mainCost && formatRunningTime(report),
    mainCost || report.computers.some(usage => usage.hourlyPrice) ? null : t('usage.noPrice'),
    formatTimePart('unknown', report.unknownMinutes),
  );

  return (
    <Card>
      <Row gap="sm" justify="space-between">
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {t(mainCost ? costTitle : 'usage.runningTime')}
        </Text>
        <DropdownButton
          label={formatCalendarDate(report.month, 'shortMonth')}
          accessibilityLabel={t('usage.monthButton', {
            month: formatCalendarDate(report.month, 'month'),
          })}
          onPress={() => setIsMenuOpen(true)}
        />
      </Row>
      {mainCost ? (
        <HeadlineAmount {...mainCost} />
      ) : (
        <Text variant="display" isTabular>
          {formatRunningHours(report)}
        </Text>
      )}
      <Column gap="md">
        <Text variant="caption" color="muted">
          {caption}
        </Text>
        <DailyChart report={report} />
      </Column>
      <MenuSheet
        isOpen={isMenuOpen}
        title={t('usage.chooseMonth')}
        items={report.availableMonths.map(month => ({
          label: formatCalendarDate(month, 'month'),
          isSelected: month === report.month,
          onPress: () => onSelectMonth(month),
        }))}
        onClose={() => setIsMenuOpen(false)}
      />
    </Card>
  );
}

/** A day that was not observed is a grey column, not a zero. */
function DailyChart({
  report: { month, days, costs },
}: Pick<UsageSummaryProps, 'report'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dayCount = DateTime.fromISO(month).endOf('month').day;
  const values = days.map(day => getBarValue(day, costs[0]?.currency));
  const maxValue = Math.max(0, ...values);
  const peakDay = days[values.indexOf(maxValue)];
  const summary =
    peakDay &&
    t('usage.chart', {
      value: formatCosts(peakDay.costs) || formatUsageTime(peakDay.runningMinutes),
      day: formatCalendarDate(peakDay.day, 'day'),
    });

  return (
    <Column gap="sm" accessible role="img" aria-label={summary}>
      <Row align="flex-end" style={styles.bars}>
        {Array.from({ length: dayCount }, (_, index) => {
          const day = days[index];
          if (!day) return <View key={index} style={[styles.bar, styles.futureBar]} />;
          if (!isObserved(day)) return <View key={index} style={[styles.bar, styles.unknownBar]} />;
          const height = Math.max(
            MIN_BAR_HEIGHT,
            ((values[index] ?? 0) / (maxValue || 1)) * CHART_HEIGHT,
          );
          return <View key={index} style={[styles.bar, { height }]} />;
        })}
      </Row>
      <Row justify="space-between">
        {[
          formatCalendarDate(`${month}-01`, 'day'),
          days.every(isObserved) ? '' : t('usage.unknownLegend'),
          formatCalendarDate(`${month}-${dayCount}`, 'day'),
        ].map(label => (
          <Text key={label} variant="micro" color="muted" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  title: { flexShrink: 1 },
  bars: { height: CHART_HEIGHT, gap: 3 },
  bar: { flex: 1, borderRadius: 3, backgroundColor: colors.accent },
  futureBar: { height: MIN_BAR_HEIGHT, backgroundColor: colors.border },
  unknownBar: { height: CHART_HEIGHT, backgroundColor: colors.surfaceRaised },
}));
