import { Row } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

interface FieldPairProps {
  /** At the default text size. */
  minFieldWidth?: number;
  children: [ReactElement, ReactElement];
}

/** Two fields side by side, or one above the other on a narrow screen and with large text. */
export function FieldPair({
  minFieldWidth = 120,
  children: [first, second],
}: FieldPairProps): ReactElement {
  const fieldSize = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: minFieldWidth * useWindowDimensions().fontScale,
  };
  return (
    <Row gap="md" align="flex-start" style={styles.pair}>
      <View style={fieldSize}>{first}</View>
      <View style={fieldSize}>{second}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { flexWrap: 'wrap' } });
