import { normalizeSearchText } from '@wardroom/contracts/common';
import { EmptyState, SkeletonRows } from '@wardroom/design';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { DiscoverPeopleButton } from '../../discovery/DiscoverPeopleButton';
import { useBlockedUserIds } from '../../discovery/use-blocks';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { QueryFallback } from '../../shell/QueryFallback';
import { VirtualList } from '../../shell/VirtualList';
import { useStore } from '../../state/store';
import { getConversationTitle } from '../conversation-text';
import { isListedConversation, type LocalConversation } from '../local-conversation';
import { useChatEngine } from '../use-chat-engine';
import { ConversationRow, ROW_AVATAR_SIZE } from './ConversationRow';
import { useDrafts } from './use-drafts';

interface ConversationListProps {
  searchText: string;
  header: ReactElement;
  emptyAction: ReactElement;
}

/** Otherwise a conversation that moves to the top would be inserted above the viewport. */
const CONTENT_POSITION = { disabled: true };

export function ConversationList({
  searchText,
  header,
  emptyAction,
}: ConversationListProps): ReactElement | null {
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
        {header}
        <EmptyListContent>{emptyAction}</EmptyListContent>
      </ScrollView>
    );
  }
  return (
    <VirtualList
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={normalizedText === '' ? header : null}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={CONTENT_POSITION}
    />
  );
}

/** An empty database means that there are no conversations only after the first sync. */
function EmptyListContent({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { sync } = useChatEngine();
  const { syncedAtMs, isSyncing, error } = useStore(sync.status);
  if (syncedAtMs !== null) {
    return (
      <EmptyState
        icon={MessageCircleMore}
        title={t('chat.list.emptyTitle')}
        message={t('chat.list.emptyMessage')}
      >
        <DiscoverPeopleButton />
        {children}
      </EmptyState>
    );
  }
  return (
    <QueryFallback
      query={{ error, isFetching: isSyncing, refetch: () => sync.syncAllConversations() }}
      skeleton={<SkeletonRows rowCount={7} avatarSize={ROW_AVATAR_SIZE} />}
    />
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
