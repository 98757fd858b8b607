import { Button } from '@wardroom/design';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** A child of `CardButtons`. */
export function CardButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button variant="secondary" {...props} isCompact style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: 6 },
});
