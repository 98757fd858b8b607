import { Button, Row } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export type Decision = 'accepted' | 'declined';

interface DecisionButtonsProps {
  acceptLabel: string;
  declineLabel: string;
  /** The decision that is being sent. */
  pendingDecision: Decision | null;
  isCompact?: boolean;
  onDecide: (decision: Decision) => void;
}

/** For a team invite or a chat request. The buttons stack when large text needs the width. */
export function DecisionButtons({
  acceptLabel,
  declineLabel,
  pendingDecision,
  isCompact,
  onDecide,
}: DecisionButtonsProps): ReactElement {
  return (
    <Row gap="sm" style={styles.row}>
      <Button
        label={declineLabel}
        variant="secondary"
        isCompact={isCompact}
        isLoading={pendingDecision === 'declined'}
        isDisabled={pendingDecision === 'accepted'}
        onPress={() => onDecide('declined')}
        style={styles.button}
      />
      <Button
        label={acceptLabel}
        isCompact={isCompact}
        isLoading={pendingDecision === 'accepted'}
        isDisabled={pendingDecision === 'declined'}
        onPress={() => onDecide('accepted')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '45%' },
});
