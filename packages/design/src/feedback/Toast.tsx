import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../content/Icon';
import { FontScaleLimit, Text } from '../content/Text';
import { TextButton } from '../controls/TextButton';
import { createThemedStyles } from '../theme/theme';
import { controlSize, motionDurationMs, radius, spacing } from '../theme/tokens';

const TONE_ICONS = { success: CircleCheck, accent: Info, danger: CircleAlert };
const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 5000;

interface Toast {
  message: string;
  tone: keyof typeof TONE_ICONS;
  /** Such as Undo. A press on it or on the toast hides the toast. */
  action?: { label: string; onPress: () => void };
}

type ShowToast = (message: string, tone?: Toast['tone'], action?: Toast['action']) => void;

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
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success', action) => {
    setToast({ message, tone, action });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const durationMs =
      toast.tone === 'danger' || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Pressable
          accessible={false}
          onPress={() => setToast(null)}
          style={[styles.layer, { top, pointerEvents: toast.action ? 'auto' : 'none' }]}
        >
          <Animated.View
            role="status"
            entering={FadeInUp.duration(motionDurationMs.normal)}
            style={styles.toast}
          >
            <Icon glyph={TONE_ICONS[toast.tone]} size={18} color={toast.tone} />
            <FontScaleLimit>
              <Text weight="medium" style={styles.message}>
                {toast.message}
              </Text>
              {toast.action && <TextButton label={toast.action.label} onPress={runAction} />}
            </FontScaleLimit>
          </Animated.View>
        </Pressable>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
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
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px -8px ${colors.backdrop}`,
  },
  message: { flex: 1 },
}));
