import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/theme';
import { motionDurationMs, radius } from '../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

const THUMB_OFFSET = 20;

/** The whole row is the switch, so the touch target and the spoken label include the title. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} isDisabled={isDisabled} />}
    />
  );
}

/** Presentational. Its pressable parent has the `switch` role. */
export function SwitchIndicator({
  isOn,
  isDisabled,
}: Pick<SwitchRowProps, 'isOn' | 'isDisabled'>): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: motionDurationMs.fast }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { width: 48, padding: 2, borderRadius: radius.full, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.switchTrack },
  disabled: { opacity: 0.45 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    backgroundColor: colors.white,
    boxShadow: `0 1px 2px ${colors.backdrop}`,
  },
}));
