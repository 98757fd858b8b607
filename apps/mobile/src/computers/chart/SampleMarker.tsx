import { createThemedStyles, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../format';
import type { ChartScales } from './chart-scales';

interface SampleMarkerProps {
  cpuPct: number | null;
  /** Already formatted. */
  time: string;
  x: number;
  plotWidth: number;
  yScale: ChartScales['yScale'];
}

const DOT_RADIUS = 7;

/** The line, dot and label of the sample under the finger. */
export function SampleMarker({
  cpuPct,
  time,
  x,
  plotWidth,
  yScale,
}: SampleMarkerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = cpuPct === null ? t('computers.detail.noData') : formatPercent(cpuPct);
  const labelPosition =
    x > plotWidth / 2 ? { right: plotWidth - x + spacing.md } : { left: x + spacing.md };
  return (
    <View style={styles.layer}>
      <View style={[styles.line, { left: x, top: yScale(100), height: yScale(0) - yScale(100) }]} />
      {cpuPct !== null && (
        <View
          style={[styles.dot, { left: x - DOT_RADIUS + 0.5, top: yScale(cpuPct) - DOT_RADIUS }]}
        />
      )}
      <View style={[styles.label, labelPosition]}>
        <Text
          variant="caption"
          weight="semibold"
          color="background"
          isTabular
          maxFontSizeMultiplier={1.2}
        >
          {t('computers.detail.sample', { percent, time })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  line: { position: 'absolute', width: 1, backgroundColor: colors.muted },
  dot: {
    position: 'absolute',
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    borderRadius: DOT_RADIUS,
    borderWidth: 2.5,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  label: {
    position: 'absolute',
    top: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: spacing.sm,
    backgroundColor: colors.text,
  },
}));
