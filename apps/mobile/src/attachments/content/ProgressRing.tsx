import { darkColors } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  /** Drawn in the centre. */
  children: ReactNode;
}

const STROKE_WIDTH = 2.5;
/** A short arc shows that the transfer has started. */
const MIN_FRACTION = 0.04;

/** Decorative: the control or text beside it carries the value. */
export function ProgressRing({ fraction, size, children }: ProgressRingProps): ReactElement {
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: darkColors.white,
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} strokeOpacity={0.25} />
          <Circle
            {...circleProps}
            strokeLinecap="round"
            strokeDasharray={[Math.max(fraction, MIN_FRACTION) * circumference, circumference]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
