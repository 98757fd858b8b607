import { MINUTE_MS } from '@wardroom/contracts/common';
import type { Computer, CpuSample } from '@wardroom/contracts/computers';
import { Column, Row, Text } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { formatClockTime } from '../../i18n/format-time';
import { formatPercent } from '../format';
import { useServerNow } from '../server-time';
import { createChartScales, GRID_PERCENTS, PLOT_HEIGHT } from './chart-scales';
import { getLastStoppedTimeMs, summarizeSamples } from './cpu-statistics';
import { CpuPlot } from './CpuPlot';
import { SampleMarker } from './SampleMarker';

interface CpuChartProps {
  computer: Computer;
  samples: CpuSample[];
  /** Ends the time axis with the last sample's time instead of "Now". */
  isStale: boolean;
}

export function CpuChart({ computer, samples, isStale }: CpuChartProps): ReactElement {
  const { t } = useTranslation();
  const lastStoppedTimeMs = getLastStoppedTimeMs(computer, useServerNow(MINUTE_MS));
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);

  // A horizontal drag scrubs. A vertical one fails the gesture, which leaves it to the scroll view.
  const scrubGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-10, 10],
    onBegin: event => setTouchX(event.x),
    onUpdate: event => setTouchX(event.x),
    onFinalize: () => setTouchX(null),
  });

  const { xScale, yScale } = createChartScales(samples.length, width);
  const selectedIndex = touchX === null ? -1 : Math.round(xScale.invert(touchX));
  const selectedSample = samples[selectedIndex];
  const { average, peak } = summarizeSamples(samples);
  const [startLabel, middleLabel, endLabel] = [
    samples[0],
    samples[Math.floor(samples.length / 2)],
    samples.at(-1),
  ].map(sample => sample && formatClockTime(Date.parse(sample.time)));

  return (
    <Row
      accessible
      role="img"
      aria-label={t('computers.detail.chartSummary', {
        average: formatPercent(average),
        peak: formatPercent(peak),
      })}
      gap="sm"
      align="flex-start"
    >
      <Column isFlexible>
        <GestureDetector gesture={scrubGesture}>
          <View
            collapsable={false}
            style={styles.plot}
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
          >
            {width > 0 && (
              <CpuPlot samples={samples} width={width} lastStoppedTimeMs={lastStoppedTimeMs} />
            )}
            {selectedSample && (
              <SampleMarker
                sample={selectedSample}
                x={xScale(selectedIndex)}
                plotWidth={width}
                yScale={yScale}
              />
            )}
          </View>
        </GestureDetector>
        <Row justify="space-between">
          <AxisLabel text={startLabel} />
          <AxisLabel text={middleLabel} />
          <AxisLabel text={isStale ? endLabel : t('computers.detail.now')} />
        </Row>
      </Column>
      <Column align="flex-end" justify="space-between" style={styles.plot}>
        {GRID_PERCENTS.map(percent => (
          <AxisLabel key={percent} text={formatPercent(percent)} />
        ))}
      </Column>
    </Row>
  );
}

function AxisLabel({ text }: { text: string | undefined }): ReactElement {
  return (
    <Text variant="micro" weight="regular" color="muted" maxFontSizeMultiplier={1.3}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ plot: { height: PLOT_HEIGHT } });
