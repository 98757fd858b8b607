import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { createThemedStyles } from '../theme/theme';
import {
  controlSize,
  MAX_COMPACT_FONT_SCALE,
  motionDurationMs,
  radius,
  spacing,
} from '../theme/tokens';

type ToastTone = 'success' | 'danger';
type ShowToast = (message: string, tone?: ToastTone) => void;

const VISIBLE_DURATION_MS: Record<ToastTone, number> = { success: 2500, danger: 5000 };

const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider');
  return showToast;
}

/** Shows one toast at a time, at the top, where the keyboard cannot cover it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.xs;
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.layer, { top }]}>
          <Animated.View
            role="status"
            entering={FadeInUp.duration(motionDurationMs.normal)}
            style={styles.toast}
          >
            <Icon
              glyph={toast.tone === 'success' ? CircleCheck : CircleAlert}
              size={18}
              color={toast.tone}
            />
            <Text
              weight="medium"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.message}
            >
              {toast.message}
            </Text>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  toast: {
    minHeight: controlSize.height,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px -8px ${colors.backdrop}`,
  },
  message: { flexShrink: 1 },
}));
