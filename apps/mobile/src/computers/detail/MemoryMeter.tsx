import type { Computer, MissingMetricReason } from '@wardroom/contracts/computers';
import { Column, Meter, Row, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMemory, formatPercent, formatQuantity, joinDetails } from '../format';

interface MemoryMeterProps {
  computer: Computer;
  missingReason: MissingMetricReason | null | undefined;
  /** Greys the meter, because the value may no longer be true. */
  isStale: boolean;
}

const HIGH_USAGE_PERCENT = 90;

export function MemoryMeter({
  computer: { memPct, memoryGb },
  missingReason,
  isStale,
}: MemoryMeterProps): ReactElement {
  const { t } = useTranslation();
  const tone = memPct !== null && memPct >= HIGH_USAGE_PERCENT ? 'warning' : 'accentSecondary';
  const amount =
    memPct === null || memoryGb === null
      ? undefined
      : t('computers.detail.memoryUsage', {
          used: formatQuantity((memPct / 100) * memoryGb),
          total: formatMemory(memoryGb),
        });
  const reason = missingReason && t(`computers.detail.missingMetrics.${missingReason}`);
  return (
    <Column style={styles.meter}>
      <Row gap="sm" align="flex-end">
        <Text variant="caption" color="muted" style={styles.label}>
          {joinDetails(t('computers.memory'), memPct === null ? reason : amount)}
        </Text>
        <Text variant="caption" weight="semibold" isTabular>
          {formatPercent(memPct)}
        </Text>
      </Row>
      {memPct !== null && <Meter percent={memPct} tone={isStale ? 'muted' : tone} />}
    </Column>
  );
}

const styles = StyleSheet.create({ meter: { gap: 6, paddingTop: spacing.xs }, label: { flex: 1 } });
