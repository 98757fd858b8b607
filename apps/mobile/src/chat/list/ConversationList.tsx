import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../services/context';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { VirtualList } from '../../shell/VirtualList';
import { useStore } from '../../state/store';
import { useChatEngine } from '../ChatProvider';
import { readDrafts, type DraftsByKey } from '../draft';
import {
  isArchivedConversation,
  isListedConversation,
  type LocalConversation,
} from '../local-conversation';
import { ArchiveRow } from './ArchiveRow';
import { ConversationMenu } from './ConversationMenu';
import { ConversationRow } from './ConversationRow';

interface ConversationListProps {
  /** Lists the archived conversations instead of the others. */
  isArchive?: boolean;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** Read when the screen gains focus, so that typing in a conversation renders nothing here. */
function useDrafts(): DraftsByKey | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: ['drafts'],
    // A reader waits for the writer of the last keystroke.
    queryFn: () => database.read(() => readDrafts(database)),
    subscribed: useIsFocused(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function ConversationList({
  isArchive = false,
  header,
  emptyState,
}: ConversationListProps): ReactElement | null {
  const engine = useChatEngine();
  const { clock, playHaptic } = engine.services.capabilities;
  const drafts = useDrafts();
  const conversations = useStore(engine.conversations)?.filter(isListedConversation);
  const [menu, setMenu] = useState({ conversationId: '', isOpen: false });
  const menuConversation = conversations?.find(({ id }) => id === menu.conversationId);
  const rows = (conversations ?? [])
    .filter(conversation => isArchivedConversation(conversation, clock.now()) === isArchive)
    .sort((left, right) => Number(right.isPinned) - Number(left.isPinned));
  const archivedCount = isArchive || !conversations ? 0 : conversations.length - rows.length;

  const openMenu = useCallback(
    (conversationId: string) => {
      playHaptic('impact');
      setMenu({ conversationId, isOpen: true });
    },
    [playHaptic],
  );
  const renderItem = useCallback(
    ({ item }: { item: LocalConversation }) => (
      <ConversationRow conversation={item} draft={drafts?.[item.id]} onOpenMenu={openMenu} />
    ),
    [drafts, openMenu],
  );
  const refreshControl = useMemo(
    () => <PullToRefresh onRefresh={() => engine.sync.syncAllConversations()} />,
    [engine],
  );
  const footer = useMemo(
    () => (archivedCount > 0 ? <ArchiveRow count={archivedCount} /> : null),
    [archivedCount],
  );
  if (!conversations) return null;

  return (
    <>
      {rows.length + archivedCount === 0 ? (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.empty}>
          {header}
          {emptyState}
        </ScrollView>
      ) : (
        <VirtualList
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={renderItem}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          refreshControl={refreshControl}
        />
      )}
      {menuConversation && (
        <ConversationMenu
          key={menuConversation.id}
          conversation={menuConversation}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
