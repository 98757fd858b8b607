import type { ReplyOutcome } from '@wardroom/contracts/assistant';
import { spacing } from '@wardroom/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalMessage } from '../../chat';
import { InlineNotice } from '../../shell/InlineNotice';
import { useShowError } from '../../shell/use-show-error';
import { useStore } from '../../state/store';
import { useAssistantClient } from '../AssistantProvider';
import type { AskAssistant } from '../use-ask-assistant';
import { useAssistantConversation } from '../use-assistant-conversation';
import { useIsRefreshingStatus } from '../use-assistant-status';

interface LastReplyNoticeProps {
  /** Oldest first. */
  messages: LocalMessage[];
  canAsk: boolean;
  onAsk: AskAssistant;
}

interface IncompleteNoticeProps {
  /** Undefined when this device has received no outcome. */
  outcome: Exclude<ReplyOutcome, 'completed'> | undefined;
  hasText: boolean;
  onRetry?: () => void;
}

function IncompleteNotice({ outcome, hasText, onRetry }: IncompleteNoticeProps): ReactElement {
  const { t } = useTranslation();
  const isFailure = outcome === 'failed';
  const reason = isFailure && hasText ? 'interrupted' : (outcome ?? 'missing');
  return (
    <InlineNotice
      icon={isFailure ? CircleAlert : undefined}
      color={isFailure ? 'danger' : 'muted'}
      text={t(`assistant.incompleteReasons.${reason}`)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Omits the last reply, which has a `LastReplyNotice`. */
export function EarlierReplyNotice({ reply }: { reply: LocalMessage }): ReactElement | null {
  const { localId, replyOutcome = 'completed' } = reply;
  const isLast = useAssistantConversation(({ lastMessage }) => lastMessage?.localId === localId);
  if (isLast || replyOutcome === 'completed') return null;
  return <IncompleteNotice outcome={replyOutcome} hasText />;
}

/** Shows why the last question has no complete reply, and offers Retry. */
export function LastReplyNotice({
  messages,
  canAsk,
  onAsk,
}: LastReplyNoticeProps): ReactElement | null {
  const showError = useShowError();
  const isRefreshingStatus = useIsRefreshingStatus();
  const exchange = useStore(useAssistantClient().exchange);
  const lastMessage = messages.at(-1);
  const previousMessage = messages.at(-2);
  if (!lastMessage) return null;

  const hasText = lastMessage.senderId === null;
  const ownStatus =
    exchange?.question.clientId === lastMessage.clientId ? exchange.status : undefined;
  const outcome = lastMessage.replyOutcome ?? ownStatus;
  const isIncomplete = outcome === 'stopped' || outcome === 'failed';
  // Without an outcome, only the status distinguishes a reply in progress from a missing one.
  if (!isIncomplete && (hasText || outcome || isRefreshingStatus)) return null;

  /** A question has at most one reply, so after a partial one it is asked as a new message. */
  function retryQuestion({ body, clientId }: LocalMessage): void {
    const request =
      hasText && previousMessage ? onAsk(previousMessage.body) : onAsk(body, clientId);
    request.catch(showError);
  }

  return (
    <View aria-live="polite" style={styles.notice}>
      <IncompleteNotice
        outcome={isIncomplete ? outcome : undefined}
        hasText={hasText}
        onRetry={canAsk ? () => retryQuestion(lastMessage) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
