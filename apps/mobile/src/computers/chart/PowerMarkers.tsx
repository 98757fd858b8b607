import type { ActionKind, CpuHistory, HistoryMarker } from '@wardroom/contracts/computers';
import { Icon, useColors } from '@wardroom/design';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMAND_APPEARANCES } from '../commands';
import type { ChartScales } from './chart-scales';

interface PowerMarkersProps extends ChartScales {
  history: CpuHistory;
}

const MARKER_SIZE = 16;

const MARKER_ACTIONS: Record<HistoryMarker['kind'], ActionKind> = {
  started: 'start',
  stopped: 'stop',
  restarted: 'restart',
};

/** Marks each start, stop and restart on the time axis, with the icon of its activity row. */
export function PowerMarkers({
  history: { markers, samples },
  xScale,
  yScale,
}: PowerMarkersProps): ReactElement[] {
  const colors = useColors();
  // The last of merged samples has a shorter interval than the others.
  const timesMs = samples.map(({ time }) => Date.parse(time));
  const indexScale = scaleLinear(timesMs, [...timesMs.keys()]);
  return markers.map(({ kind, time }) => {
    const { icon, tone } = COMMAND_APPEARANCES[MARKER_ACTIONS[kind]];
    const left = xScale(indexScale(Date.parse(time))) - MARKER_SIZE / 2;
    const top = yScale(0) - MARKER_SIZE / 2;
    return (
      <View
        key={`${kind}:${time}`}
        style={[styles.marker, { left, top, backgroundColor: colors[`${tone}Subtle`] }]}
      >
        <Icon glyph={icon} size={10} color={tone} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    pointerEvents: 'none',
  },
});
