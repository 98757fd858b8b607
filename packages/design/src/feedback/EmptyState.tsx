import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconGlyph } from '../content/Icon';
import { Text } from '../content/Text';
import { Column } from '../layout/Stack';
import type { Tone } from '../theme/colors';
import { createThemedStyles, useColors } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

interface EmptyStateProps {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills the space that it is given, and scrolls when large text needs more. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View aria-hidden style={[styles.disc, { backgroundColor: colors[`${tone}Subtle`] }]}>
        <View style={styles.card}>
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </View>
        <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
          <Icon glyph={icon} size={26} color="onAccent" />
        </View>
      </View>
      <Column gap="sm" style={styles.column}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="md" style={styles.column}>
        {children}
      </Column>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.lg,
  },
  column: { width: '100%', maxWidth: 296 },
  disc: { width: 120, height: 120, borderRadius: radius.full },
  card: {
    position: 'absolute',
    top: 20,
    left: -14,
    width: 100,
    gap: 6,
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  line: { height: 6, borderRadius: radius.full, backgroundColor: colors.border },
  shortLine: { width: '60%' },
  badge: {
    position: 'absolute',
    top: 50,
    right: -8,
    width: 60,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.message,
  },
}));
