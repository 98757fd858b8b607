import { controlSize, Icon, Row, spacing, Text, TextButton } from '@wardroom/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LocalMessage } from '../../chat/local-message';
import { useShowError } from '../../shell/use-show-error';
import { isInProgress, type Exchange } from '../exchange';
import type { AskAssistant } from '../use-ask-assistant';

interface ReplyNoticeProps {
  lastMessage: LocalMessage;
  exchange: Exchange | null;
  canAsk: boolean;
  onAsk: AskAssistant;
}

type Ending = 'failed' | 'interrupted' | 'stopped' | 'missing';

function getEnding({ senderId, clientId }: LocalMessage, exchange: Exchange | null): Ending | null {
  if (isInProgress(exchange)) return null;
  const hasReply = senderId === null;
  const status = exchange?.question.clientId === clientId ? exchange.status : undefined;
  if (status === 'stopped') return 'stopped';
  if (status === 'failed') return hasReply ? 'interrupted' : 'failed';
  return hasReply || status === 'completed' ? null : 'missing';
}

/** Says why the last question has no complete reply, and offers Retry. */
export function ReplyNotice({
  lastMessage,
  exchange,
  canAsk,
  onAsk,
}: ReplyNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const showError = useShowError();
  const ending = getEnding(lastMessage, exchange);
  if (!ending) return null;
  const isFailure = ending === 'failed' || ending === 'interrupted';

  /** A question has at most one reply, so after a partial one it is asked as a new message. */
  function retryQuestion(): Promise<boolean> {
    if (lastMessage.senderId === null && exchange) return onAsk(exchange.question.body);
    return onAsk(lastMessage.body, lastMessage.clientId);
  }

  return (
    <Row gap="sm" aria-live="polite" style={styles.notice}>
      {isFailure && <Icon glyph={CircleAlert} size={16} color="danger" />}
      <Text variant="caption" color={isFailure ? 'danger' : 'muted'} style={styles.text}>
        {t(`assistant.endings.${ending}`)}
      </Text>
      {canAsk && (
        <TextButton
          label={t('common.retry')}
          onPress={() => void retryQuestion().catch(showError)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: controlSize.touchTarget, paddingHorizontal: spacing.sm },
  text: { flexShrink: 1, paddingVertical: spacing.sm },
});
