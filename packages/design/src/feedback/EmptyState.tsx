import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconGlyph } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';
import { Column } from '../layout/Stack';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

// All at the default text size. In a shorter window, the artwork would displace the buttons.
const MIN_HEIGHT_FOR_ILLUSTRATION = 600;
const MIN_HEIGHT_FOR_ICON = 350;
const MAX_COLUMN_WIDTH = 296;

/** Fills the space that it is given, and scrolls when large text needs more. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const columnStyle = [styles.column, { maxWidth: MAX_COLUMN_WIDTH * fontScale }];
  const hasIllustration = height >= MIN_HEIGHT_FOR_ILLUSTRATION * fontScale;
  const hasIcon = !hasIllustration && height >= MIN_HEIGHT_FOR_ICON * fontScale;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, { paddingBottom }]}
    >
      {hasIllustration && <Illustration icon={icon} tone={tone} />}
      {hasIcon && <IconTile icon={icon} tone={tone} size={52} />}
      <Column gap="sm" style={columnStyle}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="md" style={columnStyle}>
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  column: { width: '100%' },
});
