import { useIsFocused } from '@react-navigation/native';
import type { Computer } from '@wardroom/contracts/computers';
import { Card, Column, Row, Skeleton, Text, TextButton, typography } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PLOT_HEIGHT } from '../chart/chart-scales';
import { summarizeSamples } from '../chart/cpu-statistics';
import { CpuChart } from '../chart/CpuChart';
import { formatPercent } from '../format';
import { useCpuHistory } from '../queries';

interface CpuCardProps {
  computer: Computer;
  isStale: boolean;
}

const CHART_HEIGHT = PLOT_HEIGHT + typography.micro.lineHeight;

export function CpuCard({ computer: { id, state, cpuPct }, isStale }: CpuCardProps): ReactElement {
  const { t } = useTranslation();
  const history = useCpuHistory(id, useIsFocused());
  const samples = history.data?.samples ?? [];
  const { average, peak } = summarizeSamples(samples);

  function renderChart(): ReactElement {
    if (samples.length > 0) {
      return (
        <CpuChart
          samples={samples}
          isStopped={state === 'stopped' || state === 'starting'}
          isStale={isStale || history.isError}
        />
      );
    }
    if (history.isFetching) return <Skeleton height={CHART_HEIGHT} />;
    return (
      <Column gap="sm" align="center" justify="center" style={styles.unavailable}>
        <Text variant="caption" color="muted" align="center">
          {t('computers.detail.historyUnavailable')}
        </Text>
        {!isStale && (
          <TextButton label={t('common.retry')} onPress={() => void history.refetch()} />
        )}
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
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexWrap: 'wrap' },
  unavailable: { minHeight: CHART_HEIGHT },
});
