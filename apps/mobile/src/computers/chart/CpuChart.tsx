import type { CpuHistory, HistoryRange } from '@wardroom/contracts/computers';
import { Column, Row, Text } from '@wardroom/design';
import { DateTime, type DateTimeFormatOptions } from 'luxon';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { formatPercent } from '../format';
import { createChartScales, GRID_PERCENTS, PLOT_HEIGHT } from './chart-scales';
import { mergeRepeatedSamples } from './cpu-statistics';
import { CpuPlot } from './CpuPlot';
import { SampleMarker } from './SampleMarker';

interface CpuChartProps {
  history: CpuHistory;
  range: HistoryRange;
  /** The range's statistics, for screen readers. */
  summary: string;
  /** Ends the time axis with the last sample's time instead of "Now". */
  isStale: boolean;
}

const WEEKDAY_AND_TIME: DateTimeFormatOptions = { ...DateTime.TIME_SIMPLE, weekday: 'short' };

const TIME_FORMATS: Record<HistoryRange, Record<'axis' | 'sample', DateTimeFormatOptions>> = {
  hour: { axis: DateTime.TIME_SIMPLE, sample: DateTime.TIME_SIMPLE },
  day: { axis: WEEKDAY_AND_TIME, sample: DateTime.TIME_SIMPLE },
  week: { axis: { weekday: 'short', day: 'numeric' }, sample: WEEKDAY_AND_TIME },
};

export function CpuChart({
  history: serverHistory,
  range,
  summary,
  isStale,
}: CpuChartProps): ReactElement {
  const { t } = useTranslation();
  const history = useMemo(() => mergeRepeatedSamples(serverHistory), [serverHistory]);
  const { samples, markers } = history;
  const formats = TIME_FORMATS[range];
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
  const [startLabel, middleLabel, endLabel] = [
    samples[0],
    samples[Math.floor(samples.length / 2)],
    samples.at(-1),
  ].map(sample => sample && DateTime.fromISO(sample.time).toLocaleString(formats.axis));

  return (
    <Row
      accessible
      role="img"
      aria-label={t('computers.detail.chartSummary', {
        period: t(`computers.detail.ranges.${range}.period`),
        stops: markers.filter(({ kind }) => kind === 'stopped').length,
        starts: markers.filter(({ kind }) => kind === 'started').length,
        summary,
      })}
      gap="sm"
      align="flex-start"
    >
      <Column isFlexible gap="xs">
        <GestureDetector gesture={scrubGesture}>
          <View
            collapsable={false}
            style={styles.plot}
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
          >
            {width > 0 && <CpuPlot history={history} width={width} />}
            {selectedSample && (
              <SampleMarker
                cpuPct={selectedSample.cpuPct}
                time={DateTime.fromISO(selectedSample.time).toLocaleString(formats.sample)}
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
