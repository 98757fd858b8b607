import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import {
  COMPUTER_POLL_INTERVAL_MS,
  listSparklinesEndpoint,
  type Computer,
} from '@wardroom/contracts/computers';
import { useColors } from '@wardroom/design';
import { scaleLinear } from 'd3-scale';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useServices } from '../../services/context';
import { appendCurrentValue } from '../chart/cpu-statistics';
import { CpuArea } from '../chart/CpuArea';
import { computerQueryKeys } from '../query-keys';

interface SparklineProps {
  computer: Computer;
  /** Comma-separated. A batch without a card on screen makes no request. */
  batchIds: string;
  isStale: boolean;
}

const HEIGHT = 32;
const STROKE_WIDTH = 1.5;

/** The last hour's CPU usage, which ends at the current value. It takes the width that is left. */
export function Sparkline({
  computer: { id, teamId, cpuPct },
  batchIds,
  isStale,
}: SparklineProps): ReactElement {
  const { api } = useServices();
  const color = useColors()[isStale ? 'muted' : 'accent'];
  const [width, setWidth] = useState(0);
  const { data } = useQuery({
    queryKey: computerQueryKeys.getSparklinesKey(batchIds),
    queryFn: () =>
      api.request(listSparklinesEndpoint, { params: { teamId }, query: { ids: batchIds } }),
    staleTime: COMPUTER_POLL_INTERVAL_MS,
    enabled: useIsFocused(),
  });
  const averages = data?.sparklines.find(({ computerId }) => computerId === id)?.cpuPcts ?? [];
  const cpuPcts = appendCurrentValue(averages, cpuPct);

  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && cpuPcts.length > 1 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <CpuArea
            cpuPcts={cpuPcts}
            xScale={scaleLinear([0, cpuPcts.length - 1], [STROKE_WIDTH, width - STROKE_WIDTH])}
            yScale={scaleLinear([0, 100], [HEIGHT - STROKE_WIDTH, STROKE_WIDTH])}
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            fill={`${color}22`}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, flexBasis: 36, height: HEIGHT } });
