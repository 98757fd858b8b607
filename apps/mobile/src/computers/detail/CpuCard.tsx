import { useIsFocused } from '@react-navigation/native';
import type { Computer } from '@wardroom/contracts/computers';
import {
  Card,
  Column,
  createThemedStyles,
  radius,
  Skeleton,
  spacing,
  Text,
  TextButton,
  typography,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../../i18n/format-time';
import { PLOT_HEIGHT } from '../chart/chart-scales';
import { CpuChart } from '../chart/CpuChart';
import { useCpuHistory } from '../chart/use-cpu-history';
import { useElapsedMs } from '../server-time';
import { CpuSummary } from './CpuSummary';

interface CpuCardProps {
  computer: Computer;
  isStale: boolean;
}

const CHART_HEIGHT = PLOT_HEIGHT + typography.micro.lineHeight;

export function CpuCard({ computer, isStale }: CpuCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { query, samples, isCurrent } = useCpuHistory(computer.id, useIsFocused());
  const fetchedAt = query.data?.fetchedAt;

  function renderChart(): ReactElement {
    if (samples.length > 0)
      return <CpuChart computer={computer} samples={samples} isStale={isStale || !isCurrent} />;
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
    <Card>
      <Column gap="md">
        <CpuSummary cpuPct={computer.cpuPct} samples={samples} isStale={isStale} />
        {renderChart()}
        {!isCurrent && fetchedAt ? <ChartAge fetchedAt={fetchedAt} /> : null}
      </Column>
    </Card>
  );
}

function ChartAge({ fetchedAt }: { fetchedAt: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="warning">
      {t('computers.detail.chartAge', { age: formatAge(useElapsedMs(fetchedAt)) })}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  unavailable: {
    minHeight: CHART_HEIGHT,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceRaised,
  },
}));
