import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from '../content/Text';
import { MIN_REGULAR_WINDOW_WIDTH, spacing } from '../theme/tokens';
import { Row } from './Stack';

interface TabHeaderProps {
  title: string;
  /** Icon buttons. */
  children?: ReactNode;
}

export const TAB_HEADER_HEIGHT = 60;

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  const isNarrowWindow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  return (
    <Row gap="sm" style={styles.header}>
      <Text
        role="heading"
        variant="display"
        numberOfLines={1}
        maxFontSizeMultiplier={isNarrowWindow ? 1 : 1.2}
        style={[styles.title, isNarrowWindow && styles.narrowTitle]}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TAB_HEADER_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  // Leaves room for three buttons.
  narrowTitle: { fontSize: 26 },
});
