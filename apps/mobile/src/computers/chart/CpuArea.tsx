import { area, curveMonotoneX } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { ChartScales } from './chart-scales';

interface CpuAreaProps extends ChartScales {
  /** Null is a gap. */
  cpuPcts: (number | null)[];
  stroke: string;
  strokeWidth: number;
  fill: string;
}

/** The line and the area below it, for the chart and the sparklines. */
export function CpuArea({
  cpuPcts,
  xScale,
  yScale,
  fill,
  ...lineProps
}: CpuAreaProps): ReactElement {
  const buildArea = area<number | null>()
    .defined(cpuPct => cpuPct !== null)
    .curve(curveMonotoneX)
    .x((_cpuPct, index) => xScale(index))
    .y0(yScale(0))
    .y1(cpuPct => yScale(cpuPct ?? 0));
  return (
    <>
      <Path d={buildArea(cpuPcts) ?? ''} fill={fill} />
      <Path
        {...lineProps}
        d={buildArea.lineY1()(cpuPcts) ?? ''}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
