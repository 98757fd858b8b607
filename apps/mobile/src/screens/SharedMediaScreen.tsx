import { EmptyState, Screen, SegmentedControl, spacing } from '@wardroom/design';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TILE_MARGIN, SharedDocument, SharedMediaTile } from '../chat/info/SharedAttachments';
import { KINDS_BY_GROUP, useAttachmentMessages } from '../chat/info/use-attachment-messages';
import { IncompleteHistoryBanner } from '../chat/search/IncompleteHistoryBanner';
import { ListControls } from '../discovery/list/ListControls';
import { ScreenHeader } from '../shell/ScreenHeader';
import { VirtualList } from '../shell/VirtualList';
import type { ScreenProps } from './routes';

type Group = keyof typeof KINDS_BY_GROUP;

interface AttachmentListProps {
  conversationId: string;
  group: Group;
}

const GROUPS: Group[] = ['media', 'documents'];
const GRID_COLUMN_COUNT = 3;
const PAGE_SIZE = 120;

export function SharedMediaScreen({ route }: ScreenProps<'SharedMedia'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId, initialGroup } = route.params;
  const [group, setGroup] = useState<Group>(initialGroup);
  const options = GROUPS.map(value => ({ value, label: t(`conversations.media.${value}.tab`) }));
  return (
    <Screen>
      <ScreenHeader title={t('conversations.media.title')} />
      <ListControls>
        <SegmentedControl options={options} value={group} onChange={setGroup} />
      </ListControls>
      <IncompleteHistoryBanner conversationId={conversationId} />
      <AttachmentList key={group} conversationId={conversationId} group={group} />
    </Screen>
  );
}

function AttachmentList({ conversationId, group }: AttachmentListProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const messages = useAttachmentMessages(conversationId, KINDS_BY_GROUP[group], limit);
  const isGrid = group === 'media';
  if (messages?.length === 0) {
    return (
      <EmptyState
        icon={isGrid ? Images : FileText}
        title={t(`conversations.media.${group}.emptyTitle`)}
        message={t('conversations.media.emptyMessage')}
      />
    );
  }
  return (
    <VirtualList
      data={messages}
      numColumns={isGrid ? GRID_COLUMN_COUNT : 1}
      keyExtractor={({ localId }) => localId}
      renderItem={({ item }) =>
        isGrid ? (
          <SharedMediaTile message={item} />
        ) : (
          <View style={styles.document}>
            <SharedDocument message={item} />
          </View>
        )
      }
      onEndReached={() => messages?.length === limit && setLimit(limit + PAGE_SIZE)}
      onEndReachedThreshold={2}
      contentContainerStyle={{ paddingHorizontal: spacing.lg - TILE_MARGIN, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  document: { paddingHorizontal: TILE_MARGIN, paddingVertical: spacing.sm },
});
