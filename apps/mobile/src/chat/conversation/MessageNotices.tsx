import { isErrorCode } from '@wardroom/contracts/errors';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineNotice } from '../../shell/InlineNotice';
import { useCopyText } from '../../shell/use-copy-text';
import { useShowError } from '../../shell/use-show-error';
import { useChatEngine } from '../ChatProvider';
import { dismissChangeFailure } from '../engine/pending-changes';
import { retryMessage } from '../engine/unsent-messages';
import type { LocalMessage } from '../local-message';
import { listRowMessages, type RowContent } from '../messages/message-items';

/** The cause of a failed send, with Retry. */
export function FailureNotice(row: RowContent): ReactElement {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const showError = useShowError();
  const { failureCode } = row.message;
  const messages = listRowMessages(row);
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
        onPress: () =>
          void Promise.all(messages.map(message => retryMessage(engine, message))).catch(showError),
      }}
    />
  );
}

/** The cause of a reverted edit, reaction or deletion of a cancelled message. */
export function ChangeFailureNotice({ message }: { message: LocalMessage }): ReactElement {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const showError = useShowError();
  const copyText = useCopyText();
  const { changeFailureCode: code, revertedEditBody } = message;
  const reason =
    code === 'edit_window_expired' || code === 'deletion_window_expired' ? code : 'other';
  return (
    <InlineNotice
      color="danger"
      align={message.senderId === engine.userId ? 'right' : 'left'}
      text={t(`chat.changeFailures.${reason}`)}
      secondaryAction={
        revertedEditBody
          ? { label: t('chat.changeFailures.copyEdit'), onPress: () => copyText(revertedEditBody) }
          : undefined
      }
      action={{
        label: t('chat.changeFailures.dismiss'),
        onPress: () => void dismissChangeFailure(engine, message).catch(showError),
      }}
    />
  );
}

/** Replaces a blocked user's consecutive messages in a group. */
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
