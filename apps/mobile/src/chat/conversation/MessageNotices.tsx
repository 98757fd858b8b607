import { isErrorCode } from '@wardroom/contracts/errors';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../shell/use-show-error';
import { retryMessage } from '../engine/unsent-messages';
import type { LocalMessage } from '../local-message';
import { InlineNotice } from '../messages/InlineNotice';
import { useChatEngine } from '../use-chat-engine';

/** Says why a message failed, and offers Retry. */
export function FailureNotice({ message }: { message: LocalMessage }): ReactElement {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const showError = useShowError();
  const { failureCode } = message;
  return (
    <InlineNotice
      color="danger"
      align="right"
      text={
        failureCode && isErrorCode(failureCode)
          ? t(`errors.${failureCode}`)
          : t('chat.messages.uploadFailed')
      }
      action={{
        label: t('common.retry'),
        onPress: () => void retryMessage(engine, message).catch(showError),
      }}
    />
  );
}

/** Stands in for a blocked person's consecutive messages in a group. */
export function BlockedMessagesNotice({ onReveal }: { onReveal: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <InlineNotice
      icon={EyeOff}
      text={t('chat.messages.blocked')}
      action={{ label: t('chat.messages.show'), onPress: onReveal }}
    />
  );
}
