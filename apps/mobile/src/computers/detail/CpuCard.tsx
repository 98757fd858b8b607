import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { HISTORY_RANGES, type Computer, type HistoryRange } from '@wardroom/contracts/computers';
import {
  Card,
  Column,
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  radius,
  Row,
  SegmentedControl,
  Skeleton,
  spacing,
  Text,
  TextButton,
  typography,
  useIsLargeText,
} from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../../i18n/format-time';
import { PLOT_HEIGHT } from '../chart/chart-scales';
import { summarizeSamples } from '../chart/cpu-statistics';
import { CpuChart } from '../chart/CpuChart';
import { useCpuHistory } from '../chart/use-cpu-history';
import { formatPercent } from '../format';
import { useServerNow } from '../server-time';
import { MemoryMeter } from './MemoryMeter';
import type { DetailFields } from './use-computer-detail';

interface CpuCardProps {
  computer: Computer;
  detail: DetailFields | undefined;
  initialRange: HistoryRange;
  isStale: boolean;
}

const CHART_HEIGHT = PLOT_HEIGHT + spacing.xs + typography.micro.lineHeight;
const RANGES = Object.keys(HISTORY_RANGES) as HistoryRange[];

export function CpuCard({ computer, detail, initialRange, isStale }: CpuCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const nowMs = useServerNow(MINUTE_MS);
  const [range, setRange] = useState(initialRange);
  const { id, state, cpuPct, memPct } = computer;
  const { query, samples, isCurrent } = useCpuHistory(id, range, useIsFocused());
  const history = query.data;
  const { average, peak } = summarizeSamples(samples);
  // A longer range averages over longer intervals, so its maximum can be below the hour's peak.
  const summary = t(`computers.detail.${range === 'hour' ? 'averageAndPeak' : 'average'}`, {
    average: formatPercent(average),
    // The samples are averages, which the current value can exceed.
    peak: formatPercent(peak === null ? null : Math.max(peak, cpuPct ?? 0)),
  });
  const missingReason = cpuPct === null ? detail?.missingCpuReason : null;

  function renderChart(): ReactElement | null {
    if (missingReason && average === null) return null;
    if (history && samples.length > 0)
      return (
        <CpuChart
          history={history}
          range={range}
          summary={summary}
          isStale={isStale || !isCurrent}
        />
      );
    if (query.isFetching) return <Skeleton height={CHART_HEIGHT} />;
    return (
      <Column gap="sm" align="center" justify="center" style={styles.unavailable}>
        <Text variant="caption" color="muted" align="center">
          {t('computers.detail.historyUnavailable')}
        </Text>
        {!isStale && <TextButton label={t('common.retry')} onPress={() => void query.refetch()} />}
      </Column>
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="sm" align="flex-start" justify="space-between" style={styles.header}>
        <Column>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t(isStale ? 'computers.detail.cpuLastSeen' : 'computers.detail.cpuNow')}
          </Text>
          <Text variant="display" color={cpuPct === null || isStale ? 'muted' : 'text'} isTabular>
            {formatPercent(cpuPct)}
          </Text>
        </Column>
        <Column gap="xs" style={isLargeText ? styles.fullWidthRanges : styles.ranges}>
          <SegmentedControl
            options={RANGES.map(value => ({
              value,
              label: t(`computers.detail.ranges.${value}.label`),
            }))}
            value={range}
            onChange={setRange}
          />
          <Text variant="micro" weight="regular" color="muted" isTabular style={styles.summary}>
            {average !== null && summary}
          </Text>
        </Column>
      </Row>
      {missingReason && (
        <Text variant="caption" color="muted">
          {t(`computers.detail.missingMetrics.${missingReason}`)}
        </Text>
      )}
      {renderChart()}
      {history && !isCurrent && (query.isFetchedAfterMount || !query.isFetching) && (
        <Text variant="caption" color="warning">
          {t('computers.detail.chartAge', {
            age: formatAge(nowMs - Date.parse(history.fetchedAt)),
          })}
        </Text>
      )}
      {(state === 'running' || memPct !== null) && (
        <MemoryMeter
          computer={computer}
          missingReason={detail?.missingMemoryReason}
          isStale={isStale}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.sm },
  header: { flexWrap: 'wrap' },
  ranges: { minWidth: 144 },
  fullWidthRanges: { width: '100%' },
  summary: { minHeight: typography.micro.lineHeight, textAlign: 'center' },
  unavailable: {
    minHeight: CHART_HEIGHT,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceRaised,
  },
}));
