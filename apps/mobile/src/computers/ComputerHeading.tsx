import type { Computer } from '@wardroom/contracts/computers';
import { Column, Row, Text, useIsLargeText } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatSpecs, joinDetails } from './format';
import { StateChip } from './StateChip';

interface ComputerHeadingProps {
  computer: Computer;
  linkName?: string;
  /** An icon tile, which large text drops. */
  leading?: ReactNode;
}

/** The first row of a card: the computer's name, size and state. */
export function ComputerHeading({
  computer,
  linkName,
  leading,
}: ComputerHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md" style={styles.row}>
      {!isLargeText && leading}
      <Column style={isLargeText ? styles.fullWidthText : styles.text}>
        {/* Never truncated, because names often differ only in their suffix. */}
        <Text variant="heading">{computer.name}</Text>
        <Text variant="caption" color="muted">
          {joinDetails(linkName, formatSpecs(computer))}
        </Text>
      </Column>
      <StateChip key={computer.id} state={computer.state} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  text: { flexGrow: 1, flexBasis: 88 },
  fullWidthText: { flexBasis: '100%' },
});
