import type { CpuSample } from '@wardroom/contracts/computers';
import { fontFamilies, typography, useColors } from '@wardroom/design';
import { area, curveMonotoneX } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Defs, G, Line, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import { createChartScales, GRID_PERCENTS, PLOT_HEIGHT } from './chart-scales';
import { findGaps, isSampleNear } from './cpu-statistics';

interface CpuPlotProps {
  samples: CpuSample[];
  width: number;
  /** Labels the gap that ends at this time as "Stopped". The cause of other gaps is unknown. */
  lastStoppedTimeMs: number | null;
}

const MIN_LABELLED_GAP_WIDTH = 56;

export const CpuPlot = memo(function CpuPlot({
  samples,
  width,
  lastStoppedTimeMs,
}: CpuPlotProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { xScale, yScale } = createChartScales(samples.length, width);
  const buildArea = area<CpuSample>()
    .defined(sample => sample.cpuPct !== null)
    .curve(curveMonotoneX)
    .x((_sample, index) => xScale(index))
    .y0(yScale(0))
    .y1(sample => yScale(sample.cpuPct ?? 0));

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id="cpuFill" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.35} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {findGaps(samples).map(({ firstIndex, lastIndex }) => {
        const left = xScale(firstIndex - 1);
        const gapWidth = xScale(lastIndex + 1) - left;
        const wasStopped = isSampleNear(samples[lastIndex], lastStoppedTimeMs);
        return (
          <G key={firstIndex}>
            <Rect
              x={left}
              y={yScale(100)}
              width={gapWidth}
              height={yScale(0) - yScale(100)}
              fill={colors.surfaceRaised}
              opacity={0.7}
            />
            {gapWidth >= MIN_LABELLED_GAP_WIDTH && (
              <Text
                x={left + gapWidth / 2}
                y={yScale(72)}
                textAnchor="middle"
                fill={colors.muted}
                fontFamily={fontFamilies.regular}
                fontSize={typography.micro.fontSize}
              >
                {t(wasStopped ? 'computers.states.stopped' : 'computers.detail.noData')}
              </Text>
            )}
          </G>
        );
      })}
      {GRID_PERCENTS.map(percent => (
        <Line
          key={percent}
          x1={0}
          x2={width}
          y1={yScale(percent)}
          y2={yScale(percent)}
          stroke={colors.border}
          strokeDasharray={percent === 0 ? undefined : '3 4'}
        />
      ))}
      <Path d={buildArea(samples) ?? ''} fill="url(#cpuFill)" />
      <Path
        d={buildArea.lineY1()(samples) ?? ''}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
