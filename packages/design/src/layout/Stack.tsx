import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[layout, isFlexible && styles.flexible, style]} />;
}

export function Row({ align = 'center', style, ...stackProps }: StackProps): ReactElement {
  return <Column {...stackProps} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, flexible: { flex: 1 } });
