import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from '../content/Text';
import { createThemedStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';

export interface SheetContentProps {
  children: ReactNode;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
}

const GUTTER = 20;

export function SheetContent({ children, footer }: SheetContentProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.sm, spacing.lg);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.round(contentHeight - viewportHeight) > 0;
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.body, !footer && { paddingBottom }]}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      {Boolean(footer) && (
        <View style={[styles.footer, isScrollable && styles.divider, { paddingBottom }]}>
          <FontScaleLimit>{footer}</FontScaleLimit>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  body: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  divider: { borderTopColor: colors.border },
}));
