import type { CpuHistory } from '@wardroom/contracts/computers';
import { fontFamilies, typography, useColors } from '@wardroom/design';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Defs, G, Line, LinearGradient, Rect, Stop, Text } from 'react-native-svg';
import { createChartScales, GRID_PERCENTS, PLOT_HEIGHT } from './chart-scales';
import { findGaps } from './cpu-statistics';
import { CpuArea } from './CpuArea';
import { PowerMarkers } from './PowerMarkers';

interface CpuPlotProps {
  history: CpuHistory;
  width: number;
}

const MIN_LABELLED_GAP_WIDTH = 56;

export const CpuPlot = memo(function CpuPlot({ history, width }: CpuPlotProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { xScale, yScale } = createChartScales(history.samples.length, width);

  return (
    <>
      <Svg width={width} height={PLOT_HEIGHT}>
        <Defs>
          <LinearGradient id="cpuFill" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.35} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        {findGaps(history).map(({ firstIndex, lastIndex, wasStopped }) => {
          const left = xScale(firstIndex - 1);
          // A gap reaches the point where the line resumes, or the next gap.
          const isLineNext = history.samples[lastIndex + 1]?.cpuPct !== null;
          const gapWidth = xScale(isLineNext ? lastIndex + 1 : lastIndex) - left;
          return (
            <G key={firstIndex}>
              <Rect
                x={left}
                y={yScale(100)}
                width={gapWidth}
                height={yScale(0) - yScale(100)}
                fill={colors.surfaceRaised}
                opacity={wasStopped ? 0.9 : 0.35}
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
        <CpuArea
          cpuPcts={history.samples.map(({ cpuPct }) => cpuPct)}
          xScale={xScale}
          yScale={yScale}
          stroke={colors.accent}
          strokeWidth={history.samples.length > 100 ? 1.25 : 2}
          fill="url(#cpuFill)"
        />
      </Svg>
      <PowerMarkers history={history} xScale={xScale} yScale={yScale} />
    </>
  );
});
