import { scaleLinear, type ScaleLinear } from 'd3-scale';

export const PLOT_HEIGHT = 132;
/** Leaves room for the stroke and the marker at 0% and 100%. */
const PLOT_PADDING = 7;

export interface ChartScales {
  /** From a sample's index. */
  xScale: ScaleLinear<number, number>;
  /** From a percentage. */
  yScale: ScaleLinear<number, number>;
}

export const GRID_PERCENTS = [100, 50, 0];

export function createChartScales(sampleCount: number, width: number): ChartScales {
  return {
    xScale: scaleLinear([0, sampleCount - 1], [0, width]).clamp(true),
    yScale: scaleLinear([0, 100], [PLOT_HEIGHT - PLOT_PADDING, PLOT_PADDING]),
  };
}
