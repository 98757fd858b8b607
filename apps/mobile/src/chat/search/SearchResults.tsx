import { normalizeSearchText } from '@wardroom/contracts/common';
import { Column, EmptyState, SectionHeader, spacing, TextButton } from '@wardroom/design';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { VirtualList } from '../../shell/VirtualList';
import { useStore } from '../../state/store';
import { useChatEngine } from '../ChatProvider';
import { getConversationTitle } from '../conversation-text';
import { ConversationRow } from '../list/ConversationRow';
import {
  isFromBlockedUser,
  isListedConversation,
  type LocalConversation,
} from '../local-conversation';
import type { LocalMessage } from '../local-message';
import { splitSearchTerms } from './highlight';
import { IncompleteHistoryBanner } from './IncompleteHistoryBanner';
import { MessageResultRow } from './MessageResultRow';
import { useMessageSearch } from './use-message-search';

interface SearchResultsProps {
  searchText: string;
  /** Without it, every conversation and its title are searched. */
  conversationId?: string;
}

export function SearchResults({ searchText, conversationId }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const paddingBottom = useSafeAreaInsets().bottom;
  const conversations = useStore(engine.conversations)?.filter(isListedConversation) ?? [];
  const terms = useMemo(() => splitSearchTerms(searchText), [searchText]);
  const matches = {
    messages: useMessageSearch('messages', terms, conversationId),
    files: useMessageSearch('files', terms, conversationId),
  };

  function hasMatchingTitle(conversation: LocalConversation): boolean {
    const title = normalizeSearchText(getConversationTitle(conversation, engine.userId));
    return terms.every(term => title.includes(term));
  }

  function renderMessage(message: LocalMessage): ReactElement | [] {
    const conversation = conversations.find(({ id }) => id === message.conversationId);
    if (!conversation || isFromBlockedUser(conversation, message)) return [];
    return (
      <MessageResultRow
        key={message.localId}
        conversation={conversation}
        message={message}
        terms={terms}
        isTitledBySender={conversationId !== undefined}
      />
    );
  }

  function addHeading(
    section: 'chats' | keyof typeof matches,
    rows: ReactElement[],
  ): ReactElement[] {
    const heading = (
      <Column key={section} style={styles.heading}>
        <SectionHeader title={t(`conversations.search.sections.${section}`)} />
      </Column>
    );
    return rows.length > 0 ? [heading, ...rows] : [];
  }

  function renderSection(section: keyof typeof matches): ReactElement[] {
    const { messages = [], loadNextPage } = matches[section];
    const rows = messages.flatMap(renderMessage);
    if (loadNextPage) {
      rows.push(
        <Column key={`more-${section}`} style={styles.moreButton}>
          <TextButton label={t(`conversations.search.more.${section}`)} onPress={loadNextPage} />
        </Column>,
      );
    }
    return addHeading(section, rows);
  }

  const chatRows = (conversationId ? [] : conversations.filter(hasMatchingTitle)).map(
    conversation => <ConversationRow key={conversation.id} conversation={conversation} />,
  );
  const rows = [
    ...addHeading('chats', chatRows),
    ...renderSection('messages'),
    ...renderSection('files'),
  ];
  const isEmpty = rows.length === 0 && matches.files.messages !== undefined;
  return (
    <>
      <IncompleteHistoryBanner conversationId={conversationId} />
      {isEmpty ? (
        <EmptyState
          icon={SearchX}
          title={t('conversations.search.noMatchTitle')}
          message={t('conversations.search.noMatchMessage', { searchText: searchText.trim() })}
        />
      ) : (
        <VirtualList
          data={rows}
          keyExtractor={({ key }) => String(key)}
          renderItem={({ item }) => item}
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  moreButton: { paddingVertical: 14 },
});
