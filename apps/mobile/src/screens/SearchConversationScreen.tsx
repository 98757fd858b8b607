import { isBlankText } from '@wardroom/contracts/common';
import { EmptyState, Screen, SearchField } from '@wardroom/design';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useAccount } from '../account/use-account';
import { getConversationTitle } from '../chat/conversation-text';
import { ConversationFallback } from '../chat/conversation/ConversationFallback';
import { SearchResults } from '../chat/search/SearchResults';
import { useConversationDetails } from '../chat/use-conversations';
import { ListControls } from '../discovery/list/ListControls';
import { ScreenHeader } from '../shell/ScreenHeader';
import type { ScreenProps } from './routes';

export function SearchConversationScreen({
  route,
}: ScreenProps<'SearchConversation'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const conversation = useConversationDetails(conversationId);
  const userId = useAccount().id;
  const [searchText, setSearchText] = useState('');
  if (!conversation) return <ConversationFallback conversationId={conversationId} />;

  const name = getConversationTitle(conversation, userId);
  return (
    <Screen>
      <ScreenHeader title={t('conversations.search.action')} subtitle={name} />
      <ListControls>
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('conversations.search.placeholder')}
          clearLabel={t('common.clearSearch')}
        />
      </ListControls>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        {isBlankText(searchText) ? (
          <EmptyState
            icon={Search}
            title={t('conversations.search.promptTitle')}
            message={t('conversations.search.promptMessage')}
          />
        ) : (
          <SearchResults searchText={searchText} conversationId={conversationId} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ results: { flex: 1 } });
