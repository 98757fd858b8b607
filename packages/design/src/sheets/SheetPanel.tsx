import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../controls/Touchable';
import { createThemedStyles } from '../theme/theme';
import { motionDurationMs, radius, spacing } from '../theme/tokens';

interface SheetPanelProps {
  isOpen: boolean;
  onClose: () => void;
  label: string;
  children: ReactNode;
}

const CLOSE_DRAG_DISTANCE = 80;
const TIMING = { duration: motionDurationMs.normal, easing: Easing.out(Easing.cubic) };

export function SheetPanel({ isOpen, onClose, label, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const screenHeight = useSafeAreaFrame().height;
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const dragStartY = useRef(0);

  useEffect(() => progress.set(withTiming(isOpen ? 1 : 0, TIMING)), [progress, isOpen]);

  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * screenHeight + dragDistance.get() }],
  }));

  function getDragDistance(event: GestureResponderEvent): number {
    return Math.max(0, event.nativeEvent.pageY - dragStartY.current);
  }

  function finishDrag(event: GestureResponderEvent): void {
    if (getDragDistance(event) > CLOSE_DRAG_DISTANCE) onClose();
    dragDistance.set(withTiming(0, TIMING));
  }

  return (
    <View aria-hidden={!isOpen} style={styles.layer}>
      <Animated.View style={[styles.layer, styles.backdrop, fade]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.layer}
      >
        <Touchable
          role="none"
          aria-hidden
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View
          role="dialog"
          aria-label={label}
          aria-modal={isOpen}
          onAccessibilityEscape={onClose}
          style={[styles.panel, slide]}
        >
          <View
            style={styles.handleArea}
            onStartShouldSetResponder={() => true}
            onResponderGrant={event => {
              dragStartY.current = event.nativeEvent.pageY;
            }}
            onResponderMove={event => dragDistance.set(getDragDistance(event))}
            onResponderRelease={finishDrag}
            onResponderTerminate={finishDrag}
          >
            <View style={styles.handle} />
          </View>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      {!isOpen && <View collapsable={false} style={styles.layer} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  backdrop: { backgroundColor: colors.backdrop },
  outside: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { height: spacing.xxl, alignItems: 'center', paddingTop: spacing.sm },
  handle: { width: 36, height: 5, borderRadius: radius.full, backgroundColor: colors.border },
}));
