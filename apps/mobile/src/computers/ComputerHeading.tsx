import type { Computer } from '@wardroom/contracts/computers';
import { Column, Row, spacing, Text, useIsLargeText } from '@wardroom/design';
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

/** The top of a card: the computer's name, state and size. */
export function ComputerHeading({
  computer,
  linkName,
  leading,
}: ComputerHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md">
      {!isLargeText && leading}
      <Column isFlexible>
        <Row style={[styles.titleRow, isLargeText && styles.wrapping]}>
          {/* Never truncated, because names often differ only in their suffix. */}
          <Text variant="heading" style={styles.name}>
            {computer.name}
          </Text>
          <StateChip key={computer.id} state={computer.state} />
        </Row>
        <Text variant="caption" color="muted">
          {joinDetails(linkName, formatSpecs(computer))}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  titleRow: { columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1 },
});
