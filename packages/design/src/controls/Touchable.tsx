import { createContext, use, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAcceptTap } from './DoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** While true, every input below it is read-only and everything pressable is disabled. */
export const ControlsLockContext = createContext(false);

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
