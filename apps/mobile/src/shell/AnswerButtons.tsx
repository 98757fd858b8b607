import { Button, Row } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export type Answer = 'accepted' | 'declined';

interface AnswerButtonsProps {
  acceptLabel: string;
  declineLabel: string;
  /** The answer that is being sent. */
  pendingAnswer: Answer | null;
  isCompact?: boolean;
  onAnswer: (answer: Answer) => void;
}

/** For a team invite or a chat request. The buttons stack when large text needs the width. */
export function AnswerButtons({
  acceptLabel,
  declineLabel,
  pendingAnswer,
  isCompact,
  onAnswer,
}: AnswerButtonsProps): ReactElement {
  return (
    <Row gap="sm" style={styles.row}>
      <Button
        label={declineLabel}
        variant="secondary"
        isCompact={isCompact}
        isLoading={pendingAnswer === 'declined'}
        isDisabled={pendingAnswer === 'accepted'}
        onPress={() => onAnswer('declined')}
        style={styles.button}
      />
      <Button
        label={acceptLabel}
        isCompact={isCompact}
        isLoading={pendingAnswer === 'accepted'}
        isDisabled={pendingAnswer === 'declined'}
        onPress={() => onAnswer('accepted')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '45%' },
});
