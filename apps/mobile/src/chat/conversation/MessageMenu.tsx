import {
  controlSize,
  createThemedStyles,
  darkColors,
  Icon,
  MAX_COMPACT_FONT_SCALE,
  motionDurationMs,
  radius,
  SheetPortal,
  spacing,
  Text,
  Touchable,
  useBackButton,
  type MenuItem,
} from '@wardroom/design';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { REACTION_PICKER_HEIGHT } from './Reactions';

interface MessageMenuProps {
  bubble: ReactElement;
  /** The top of the pressed bubble. Its copy stays there unless the menu needs the room. */
  windowY: number;
  indent: number;
  isOutgoing: boolean;
  reactionPicker: ReactElement | false;
  items: MenuItem[];
  onClose: () => void;
}

const TIMING = { duration: motionDurationMs.normal, easing: Easing.out(Easing.cubic) };

/** Lifts a message above a backdrop, with the reactions over it and its actions under it. */
export function MessageMenu(props: MessageMenuProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(true, props.onClose);
  return (
    <SheetPortal onClose={props.onClose}>
      <MenuLayer {...props} />
    </SheetPortal>
  );
}

function MenuLayer({
  bubble,
  windowY,
  indent,
  isOutgoing,
  reactionPicker,
  items,
  onClose,
}: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const layerRef = useRef<View>(null);
  const [originalY, setOriginalY] = useState(0);
  const liftedY = useSharedValue<number | null>(null);
  const progress = useSharedValue(0);

  useLayoutEffect(() => {
    setOriginalY(windowY - (layerRef.current?.getBoundingClientRect().y ?? 0));
    progress.set(withTiming(1, TIMING));
  }, [windowY, progress]);

  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const lift = useAnimatedStyle(() => ({
    transform: [{ translateY: (originalY - (liftedY.get() ?? originalY)) * (1 - progress.get()) }],
  }));

  const paddingTop = insets.top + spacing.sm;
  const pickerHeight = reactionPicker ? REACTION_PICKER_HEIGHT + spacing.sm : 0;
  const side = isOutgoing ? styles.right : styles.left;
  return (
    <View
      ref={layerRef}
      role="dialog"
      aria-label={t('chat.actions.title')}
      aria-modal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.backdrop, fade]} />
      <Touchable aria-label={t('common.close')} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.content, { paddingTop, paddingBottom: insets.bottom + spacing.sm }]}>
        <View
          style={[styles.spacer, { flexBasis: Math.max(originalY - paddingTop - pickerHeight, 0) }]}
        />
        {reactionPicker && (
          <Animated.View style={[styles.picker, side, fade]}>{reactionPicker}</Animated.View>
        )}
        <View
          aria-hidden
          onLayout={({ nativeEvent }) => liftedY.set(nativeEvent.layout.y)}
          style={[styles.bubble, { marginLeft: indent }]}
        >
          <Animated.View style={[styles.clip, lift]}>{bubble}</Animated.View>
          <Touchable onPress={onClose} style={StyleSheet.absoluteFill} />
        </View>
        <Animated.View style={[styles.menu, side, { marginLeft: indent }, fade]}>
          <ScrollView alwaysBounceVertical={false}>
            {items.map(({ label, icon, isDestructive, onPress }, index) => (
              <Touchable
                key={label}
                onPress={() => {
                  onClose();
                  onPress();
                }}
                style={[styles.item, index > 0 && styles.separator]}
              >
                <Text
                  variant="message"
                  color={isDestructive ? 'danger' : 'text'}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                  style={styles.label}
                >
                  {label}
                </Text>
                {icon && <Icon glyph={icon} color={isDestructive ? 'danger' : 'text'} />}
              </Touchable>
            ))}
          </ScrollView>
        </Animated.View>
      </View>
    </View>
  );
}

// Without enough height the spacer shrinks first, and then the bubble is cut.
const useStyles = createThemedStyles(colors => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: darkColors.backdrop },
  content: { flex: 1, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  left: { alignSelf: 'flex-start' },
  right: { alignSelf: 'flex-end' },
  spacer: { flexShrink: 100_000, width: 0 },
  picker: { marginBottom: spacing.sm },
  bubble: { flexShrink: 1 },
  clip: { flexShrink: 1, overflow: 'hidden' },
  menu: {
    minWidth: 232,
    maxWidth: '100%',
    maxHeight: '66%',
    marginTop: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: {
    minHeight: controlSize.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
  },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
  label: { flexShrink: 1, paddingVertical: spacing.sm },
}));
