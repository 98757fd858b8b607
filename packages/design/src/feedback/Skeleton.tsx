import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Column, Row } from '../layout/Stack';
import { useColors } from '../theme/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

interface SkeletonRowsProps {
  rowCount?: number;
  avatarSize?: number;
}

const PULSE_DURATION_MS = 800;

export function Skeleton({
  width = '100%',
  height = 12,
  borderRadius = 6,
}: SkeletonProps): ReactElement {
  const backgroundColor = useColors().border;
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[{ width, height, borderRadius, backgroundColor }, pulse]} />;
}

/** Placeholder rows, each with an avatar and two lines. */
export function SkeletonRows({ rowCount = 5, avatarSize = 40 }: SkeletonRowsProps): ReactElement {
  return (
    <Column>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={avatarSize} height={avatarSize} borderRadius={avatarSize / 2} />
          <Column gap="sm" isFlexible>
            <Skeleton width={index % 2 === 0 ? '45%' : '35%'} height={14} />
            <Skeleton width={index % 2 === 0 ? '65%' : '75%'} height={10} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
