import { Column, EmptyState, Screen, spacing, Text } from '@wardroom/design';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConversationList } from '../chat/list/ConversationList';
import { ScreenHeader } from '../shell/ScreenHeader';

export function ArchivedChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <Screen>
      <ScreenHeader title={t('conversations.archive.title')} />
      <Column isFlexible style={{ paddingBottom }}>
        <ConversationList
          isArchive
          header={
            <Text variant="caption" color="muted" style={styles.note}>
              {t('conversations.archive.note')}
            </Text>
          }
          emptyState={
            <EmptyState
              icon={Archive}
              title={t('conversations.archive.emptyTitle')}
              message={t('conversations.archive.emptyMessage')}
            />
          }
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
