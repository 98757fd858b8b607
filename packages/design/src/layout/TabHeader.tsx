import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../content/Text';
import { spacing } from '../theme/tokens';
import { Row } from './Stack';

interface TabHeaderProps {
  title: string;
  /** Icon buttons. */
  children?: ReactNode;
}

export const TAB_HEADER_HEIGHT = 60;

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <Row gap="sm" style={styles.header}>
      <Text
        role="heading"
        variant="display"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.title}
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
});
