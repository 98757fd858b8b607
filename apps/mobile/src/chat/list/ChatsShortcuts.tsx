import { useNavigation } from '@react-navigation/native';
import { Column, Pill, PillRow, spacing } from '@wardroom/design';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIncomingRequestCount } from '../../discovery/use-relationships';
import { StaleDataBanner } from '../../shell/StaleDataBanner';
import { useStore } from '../../state/store';
import { useChatEngine } from '../ChatProvider';

/** At the default text size. On a narrower screen, icons would push the Requests badge out of view. */
const MIN_WIDTH_FOR_ICONS = 380;

/** Everything above the conversations: the pills, the offline banner and `children`. */
export function ChatsShortcuts({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCount = useIncomingRequestCount();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width >= MIN_WIDTH_FOR_ICONS * fontScale;
  const { sync } = useChatEngine();
  const { syncedAtMs, error } = useStore(sync.status);
  const refetch = (): Promise<void> => sync.syncAllConversations();
  return (
    <Column gap="md" style={styles.shortcuts}>
      <PillRow canWrap={fontScale > 1}>
        <Pill
          icon={hasIcons ? MessageCircle : undefined}
          label={t('chat.list.newChat')}
          onPress={() => navigation.navigate('NewChat')}
        />
        <Pill
          icon={hasIcons ? Users : undefined}
          label={t('chat.list.newGroup')}
          onPress={() => navigation.navigate('NewGroup')}
        />
        <Pill
          label={t('discovery.requests.title')}
          badgeCount={requestCount}
          onPress={() => navigation.navigate('Requests')}
        />
      </PillRow>
      {syncedAtMs !== null && (
        <StaleDataBanner query={{ dataUpdatedAt: syncedAtMs, isError: error !== null, refetch }} />
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
