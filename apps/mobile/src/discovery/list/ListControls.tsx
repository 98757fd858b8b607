import { Column, spacing } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface ListControlsProps {
  children: ReactNode;
}

/** Holds the controls and banners that stay above a `PeopleList` while it scrolls. */
export function ListControls({ children }: ListControlsProps): ReactElement {
  return (
    <Column gap="md" style={styles.controls}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
