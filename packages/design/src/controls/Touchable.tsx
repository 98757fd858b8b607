import { use, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ControlsLockContext } from './controls-lock';
import { useAcceptTap } from './DoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything pressable: a button role, a pressed state, and one press per double tap. */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isLocked = use(ControlsLockContext);
  const acceptTap = useAcceptTap();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled || isLocked}
      onPress={event => {
        if (onPress && acceptTap(event)) onPress(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
