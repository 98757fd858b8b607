import { normalizeSearchText } from '@wardroom/contracts/common';
import { EmptyState, SkeletonRows } from '@wardroom/design';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useBlockedUserIds } from '../../discovery/use-blocks';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { QueryFallback } from '../../shell/QueryFallback';
import { VirtualList } from '../../shell/VirtualList';
import { useStore } from '../../state/store';
import { getConversationTitle } from '../conversation-text';
import { isListedConversation, type LocalConversation } from '../local-conversation';
import { useChatEngine } from '../use-chat-engine';
import { ChatsEmptyState } from './ChatsEmptyState';
import { ChatsShortcuts } from './ChatsShortcuts';
import { ConversationRow, ROW_AVATAR_SIZE } from './ConversationRow';
import { useDrafts } from './use-drafts';

interface ConversationListProps {
  searchText: string;
}

/** Otherwise a conversation that moves to the top would be inserted above the viewport. */
const CONTENT_POSITION = { disabled: true };

export function ConversationList({ searchText }: ConversationListProps): ReactElement | null {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const blockedUserIds = useBlockedUserIds();
  const drafts = useDrafts();
  const conversations = useStore(engine.conversations);
  const renderItem = useCallback(
    ({ item }: { item: LocalConversation }) => (
      <ConversationRow
        conversation={item}
        draft={drafts?.[item.id]}
        blockedUserIds={blockedUserIds}
      />
    ),
    [drafts, blockedUserIds],
  );
  const refreshControl = useMemo(
    () => <PullToRefresh onRefresh={() => engine.sync.syncAllConversations()} />,
    [engine],
  );
  if (!conversations) return null;

  const normalizedText = normalizeSearchText(searchText);
  const isMatch = (conversation: LocalConversation): boolean =>
    normalizedText === '' ||
    normalizeSearchText(getConversationTitle(conversation, engine.userId)).includes(normalizedText);
  const matches = conversations.filter(isListedConversation).filter(isMatch);

  if (matches.length === 0 && normalizedText !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('chat.list.noMatchTitle')}
        message={t('chat.list.noMatchMessage', { searchText })}
      />
    );
  }
  if (matches.length === 0) {
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.empty}>
        <ChatsShortcuts />
        <EmptyListContent />
      </ScrollView>
    );
  }
  return (
    <VirtualList
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={normalizedText === '' ? ChatsShortcuts : null}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={CONTENT_POSITION}
    />
  );
}

/** An empty database means that there are no conversations only after the first sync. */
const EmptyListContent = memo(function EmptyListContent(): ReactElement {
  const { sync } = useChatEngine();
  const { syncedAtMs, isSyncing, error } = useStore(sync.status);
  if (syncedAtMs !== null) return <ChatsEmptyState />;
  return (
    <QueryFallback
      query={{ error, isFetching: isSyncing, refetch: () => sync.syncAllConversations() }}
      skeleton={<SkeletonRows rowCount={7} avatarSize={ROW_AVATAR_SIZE} />}
    />
  );
});

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
