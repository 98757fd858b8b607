import { IconButton, Row, spacing } from '@wardroom/design';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Draft } from '../draft';
import type { ConversationDetails } from '../local-conversation';
import { Quote } from '../messages/Quote';

interface DraftQuoteProps {
  conversation: ConversationDetails;
  messageId: string;
  kind: 'reply' | 'edit';
  updateDraft: (fields: Partial<Draft>) => void;
}

/** The message that the composer replies to or edits. */
export const DraftQuote = memo(function DraftQuote({
  conversation,
  messageId,
  kind,
  updateDraft,
}: DraftQuoteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      <Quote
        conversation={conversation}
        messageId={messageId}
        variant={kind}
        style={styles.quote}
      />
      <IconButton
        icon={X}
        color="muted"
        label={t(kind === 'edit' ? 'chat.composer.cancelEdit' : 'chat.composer.cancelReply')}
        onPress={() =>
          updateDraft(kind === 'edit' ? { edit: undefined } : { replyToId: undefined })
        }
      />
    </Row>
  );
});

const styles = StyleSheet.create({ row: { paddingBottom: spacing.xs }, quote: { flex: 1 } });
