import type { ReactElement, ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from '../content/Text';
import { createThemedStyles } from '../theme/theme';
import { controlSize, spacing } from '../theme/tokens';

interface ContainerProps {
  children: ReactNode;
}

/** Space between the keyboard and the focused field, for the footer and the field's error. */
const FOCUSED_FIELD_OFFSET = controlSize.height + 2 * spacing.md + spacing.xxxl;

/** The root of every screen. It keeps its children below the status bar. */
export function Screen({ children }: ContainerProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** Scrolling content with the screen's gutter. It keeps the focused field above the keyboard. */
export function ScreenBody({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.body, { paddingBottom }, contentContainerStyle]}
    />
  );
}

/** Holds a pushed screen's main action, above the home indicator or the keyboard. */
export function ScreenFooter({ children }: ContainerProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.md);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View style={[styles.footer, { paddingBottom }]}>
        <FontScaleLimit>{children}</FontScaleLimit>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
