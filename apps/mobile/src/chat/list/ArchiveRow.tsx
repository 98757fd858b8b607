import { useNavigation } from '@react-navigation/native';
import { IconTile, ListRow, spacing, Text } from '@wardroom/design';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROW_AVATAR_SIZE } from './PreviewRow';

export function ArchiveRow({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      aria-label={t('conversations.archive.rowLabel', { count })}
      leading={<IconTile icon={Archive} tone="muted" shape="circle" size={ROW_AVATAR_SIZE} />}
      title={t('conversations.archive.title')}
      trailing={<Text color="muted">{count}</Text>}
      hasChevron
      onPress={() => navigation.navigate('ArchivedChats')}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg } });
