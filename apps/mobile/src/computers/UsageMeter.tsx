import { Column, Meter, Row, Text, useIsLargeText, type Tone } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatPercent } from './format';

interface UsageMeterProps {
  label: string;
  /** The absolute usage, such as "37 of 64 GB". */
  amount?: string;
  percent: number | null;
  tone: Tone;
  /** Greys the meter, because the value may no longer be true. */
  isStale: boolean;
}

const HIGH_USAGE_PERCENT = 90;

export function UsageMeter({
  label,
  amount,
  percent,
  tone,
  isStale,
}: UsageMeterProps): ReactElement {
  const amountSeparator = useIsLargeText() ? '\n' : ' · ';
  const currentTone = percent !== null && percent >= HIGH_USAGE_PERCENT ? 'warning' : tone;
  return (
    <Column style={styles.meter}>
      <Row gap="sm" align="flex-end">
        <Text variant="caption" color="muted" style={styles.label}>
          {amount ? `${label}${amountSeparator}${amount}` : label}
        </Text>
        <Text variant="caption" weight="semibold" isTabular>
          {formatPercent(percent)}
        </Text>
      </Row>
      <Meter percent={percent ?? 0} tone={isStale ? 'muted' : currentTone} />
    </Column>
  );
}

const styles = StyleSheet.create({ meter: { gap: 6 }, label: { flex: 1 } });
