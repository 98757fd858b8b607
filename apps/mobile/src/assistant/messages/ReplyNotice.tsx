import { spacing } from '@wardroom/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalMessage } from '../../chat/local-message';
import { InlineNotice } from '../../chat/messages/InlineNotice';
import type { MessageHistory } from '../../chat/messages/message-history';
import { useShowError } from '../../shell/use-show-error';
import { useStore } from '../../state/store';
import { useStoreSelector } from '../../state/use-store-selector';
import { isInProgress, type Exchange } from '../exchange';
import type { AskAssistant } from '../use-ask-assistant';
import { useAssistantClient } from '../use-assistant-client';
import { useAppendExchange } from './use-append-exchange';

interface ReplyNoticeProps {
  history: MessageHistory;
  canAsk: boolean;
  onAsk: AskAssistant;
}

type Ending = 'failed' | 'interrupted' | 'stopped' | 'missing';

function getEnding({ senderId, clientId }: LocalMessage, exchange: Exchange | null): Ending | null {
  const hasReply = senderId === null;
  const status = exchange?.question.clientId === clientId ? exchange.status : undefined;
  if (status === 'stopped') return 'stopped';
  if (status === 'failed') return hasReply ? 'interrupted' : 'failed';
  return hasReply || status === 'completed' ? null : 'missing';
}

/** Says why the last question has no complete reply, and offers Retry. */
export function ReplyNotice({ history, canAsk, onAsk }: ReplyNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const showError = useShowError();
  const exchange = useStore(useAssistantClient().exchange);
  const appendExchange = useAppendExchange(exchange);
  const lastMessage = useStoreSelector(history.messageWindow, loaded =>
    isInProgress(exchange) ? undefined : appendExchange(loaded?.messages ?? []).at(-1),
  );
  const ending = lastMessage && getEnding(lastMessage, exchange);
  if (!ending) return null;
  const isFailure = ending === 'failed' || ending === 'interrupted';

  /** A question has at most one reply, so after a partial one it is asked as a new message. */
  function retryQuestion({ senderId, body, clientId }: LocalMessage): Promise<boolean> {
    return senderId === null && exchange ? onAsk(exchange.question.body) : onAsk(body, clientId);
  }

  return (
    <View aria-live="polite" style={styles.notice}>
      <InlineNotice
        icon={isFailure ? CircleAlert : undefined}
        color={isFailure ? 'danger' : 'muted'}
        text={t(`assistant.endings.${ending}`)}
        action={
          canAsk && {
            label: t('common.retry'),
            onPress: () => void retryQuestion(lastMessage).catch(showError),
          }
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
