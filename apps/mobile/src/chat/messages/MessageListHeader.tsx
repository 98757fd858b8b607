import { Column, spacing, Spinner } from '@wardroom/design';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../services/api-hooks';
import { useStore } from '../../state/store';
import { useStoreSelector } from '../../state/use-store-selector';
import { InlineNotice } from '../../shell/InlineNotice';
import type { MessageHistory } from './message-history';

interface MessageListHeaderProps {
  history: MessageHistory;
  /** Shown above the conversation's first message. */
  securityNotice?: string;
}

/** The state of the page of older messages. */
export function MessageListHeader({
  history,
  securityNotice,
}: MessageListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isAtStart = useStoreSelector(history.messageWindow, loaded => loaded?.startMs === 0);
  const hasFailed = useStore(history.hasOlderPageFailed);
  return (
    <Column align="center" justify="center" style={styles.header}>
      {isAtStart && securityNotice && (
        <InlineNotice icon={Lock} align="center" text={securityNotice} />
      )}
      {!isAtStart && !hasFailed && <Spinner />}
      {hasFailed && (
        <InlineNotice
          align="center"
          text={t(isOnline ? 'chat.messages.olderFailed' : 'chat.messages.olderOffline')}
          action={isOnline && { label: t('common.retry'), onPress: history.loadOlderMessages }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // It keeps its height without the spinner, so that the last page does not move the rows.
  header: { minHeight: 48, paddingHorizontal: spacing.sm },
});
