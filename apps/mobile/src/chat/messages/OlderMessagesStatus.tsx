import { Row, spacing, Spinner, Text, TextButton } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../api/hooks';
import type { MessageHistory } from './use-message-history';

interface OlderMessagesStatusProps {
  history: MessageHistory;
}

export function OlderMessagesStatus({ history }: OlderMessagesStatusProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { hasOlderMessages, error, loadOlderMessages } = history;
  return (
    <Row gap="md" justify="center" style={styles.status}>
      {hasOlderMessages && !error && <Spinner />}
      {error && (
        <Text variant="caption" color="muted" align="center" style={styles.text}>
          {t(isOnline ? 'chat.messages.olderFailed' : 'chat.messages.olderOffline')}
        </Text>
      )}
      {error && isOnline && <TextButton label={t('common.retry')} onPress={loadOlderMessages} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // It keeps its height when empty, so that the last page does not move the rows.
  status: { minHeight: 48, paddingHorizontal: spacing.lg },
  text: { flexShrink: 1 },
});
