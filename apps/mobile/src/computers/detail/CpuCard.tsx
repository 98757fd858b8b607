import { useIsFocused } from '@react-navigation/native';
import type { Computer } from '@wardroom/contracts/computers';
import { Card, Column, Row, Skeleton, Text, TextButton, typography } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatAge } from '../../i18n/format-time';
import { PLOT_HEIGHT } from '../chart/chart-scales';
import { summarizeSamples } from '../chart/cpu-statistics';
import { CpuChart } from '../chart/CpuChart';
import { useCpuHistory } from '../chart/use-cpu-history';
import { formatPercent } from '../format';
import { useElapsedMs } from '../server-time';

interface CpuCardProps {
  computer: Computer;
  isStale: boolean;
}

const CHART_HEIGHT = PLOT_HEIGHT + typography.micro.lineHeight;

export function CpuCard({ computer, isStale }: CpuCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, cpuPct } = computer;
  const { query, samples, isCurrent } = useCpuHistory(id, useIsFocused());
  const fetchedAt = query.data?.fetchedAt;
  const { average, peak } = summarizeSamples(samples);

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
        <Row gap="sm" justify="space-between" style={styles.summary}>
          <Column>
            <Text variant="caption" color="muted">
              {t('computers.detail.cpuTitle')}
            </Text>
            <Text variant="display" color={cpuPct === null || isStale ? 'muted' : 'text'} isTabular>
              {formatPercent(cpuPct)}
            </Text>
          </Column>
          {average !== null && (
            <Column align="flex-end">
              <Text variant="caption" color="muted" isTabular>
                {t('computers.detail.average', { percent: formatPercent(average) })}
              </Text>
              <Text variant="caption" color="muted" isTabular>
                {t('computers.detail.peak', { percent: formatPercent(peak) })}
              </Text>
            </Column>
          )}
        </Row>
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

const styles = StyleSheet.create({
  summary: { flexWrap: 'wrap' },
  unavailable: { minHeight: CHART_HEIGHT },
});
