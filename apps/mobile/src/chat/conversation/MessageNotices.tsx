import { isErrorCode } from '@wardroom/contracts/errors';
import { Icon, Row, spacing, Text, TextButton } from '@wardroom/design';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShowError } from '../../shell/use-show-error';
import { retryMessage } from '../engine/unsent-messages';
import type { LocalMessage } from '../local-message';
import { useChatEngine } from '../use-chat-engine';

/** Says why a message failed, and offers Retry. */
export function FailureNotice({ message }: { message: LocalMessage }): ReactElement {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const showError = useShowError();
  const { failureCode } = message;
  return (
    <Row gap="md" justify="flex-end" style={styles.notice}>
      <Text variant="caption" color="danger" align="right" style={styles.text}>
        {failureCode && isErrorCode(failureCode)
          ? t(`errors.${failureCode}`)
          : t('chat.messages.uploadFailed')}
      </Text>
      <TextButton
        label={t('common.retry')}
        onPress={() => void retryMessage(engine, message).catch(showError)}
      />
    </Row>
  );
}

/** Stands in for a blocked person's consecutive messages in a group. */
export function BlockedMessagesNotice({ onReveal }: { onReveal: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.notice}>
      <Icon glyph={EyeOff} size={16} color="muted" />
      <Text variant="caption" color="muted" style={styles.text}>
        {t('chat.messages.blocked')}
      </Text>
      <TextButton label={t('chat.messages.show')} onPress={onReveal} />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.sm, paddingVertical: 6 },
  text: { flexShrink: 1 },
});
