import { FontScaleLimit, IconButton, Row, spacing } from '@wardroom/design';
import X from 'lucide-react-native/icons/x';
import { memo, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Draft } from '../draft';
import type { ConversationDetails } from '../local-conversation';
import { Quote } from '../messages/Quote';
import { useQuotedMessage } from '../messages/use-quoted-message';

interface DraftQuoteProps {
  conversation: ConversationDetails;
  messageId: string;
  kind: 'reply' | 'edit';
  updateDraft: (fields: Partial<Draft>) => void;
}

const CANCELLED_FIELDS = { reply: { replyToId: undefined }, edit: { edit: undefined } };

/** The message that the composer replies to or edits. Its erasure cancels the reply or the edit. */
export const DraftQuote = memo(function DraftQuote({
  conversation,
  messageId,
  kind,
  updateDraft,
}: DraftQuoteProps): ReactElement {
  const { t } = useTranslation();
  const message = useQuotedMessage(conversation.id, messageId);
  const isErased =
    typeof message === 'string' ? message === 'unavailable' : message.state === 'deleted';
  useEffect(() => {
    if (isErased) updateDraft(CANCELLED_FIELDS[kind]);
  }, [isErased, kind, updateDraft]);
  return (
    <Row style={styles.row}>
      <FontScaleLimit>
        <Quote
          conversation={conversation}
          messageId={messageId}
          variant={kind}
          style={styles.quote}
        />
      </FontScaleLimit>
      <IconButton
        icon={X}
        color="muted"
        label={t(kind === 'edit' ? 'chat.composer.cancelEdit' : 'chat.composer.cancelReply')}
        onPress={() => updateDraft(CANCELLED_FIELDS[kind])}
      />
    </Row>
  );
});

const styles = StyleSheet.create({ row: { paddingBottom: spacing.xs }, quote: { flex: 1 } });
