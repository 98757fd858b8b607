import { useNavigation } from '@react-navigation/native';
import { isBlankText } from '@wardroom/contracts/common';
import { IconButton, Screen } from '@wardroom/design';
import Compass from 'lucide-react-native/icons/compass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssistantCard } from '../assistant/AssistantCard';
import { SyncFailureStrip } from '../chat/conversation/ConnectionStrip';
import { ChatsEmptyState } from '../chat/list/ChatsEmptyState';
import { ChatsShortcuts } from '../chat/list/ChatsShortcuts';
import { ConversationList } from '../chat/list/ConversationList';
import { SearchResults } from '../chat/search/SearchResults';
import { useHasConversations } from '../chat/use-conversations';
import { SearchableTabHeader } from '../shell/SearchableTabHeader';
import { InviteTeamButton } from '../teams/InviteTeamButton';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const isSearching = !isBlankText(searchText);
  const hasConversations = useHasConversations();
  return (
    <Screen>
      <SearchableTabHeader
        title={t('tabs.Chats')}
        searchLabel={t('chat.list.search')}
        canSearch={hasConversations}
        searchText={searchText}
        onChangeSearchText={setSearchText}
      >
        <IconButton
          icon={Compass}
          variant="raised"
          label={t('discovery.discover.title')}
          onPress={() => navigation.navigate('Discover')}
        />
      </SearchableTabHeader>
      {hasConversations && !isSearching && <SyncFailureStrip />}
      {isSearching ? (
        <SearchResults searchText={searchText} />
      ) : (
        <ConversationList
          header={
            <ChatsShortcuts>
              <AssistantCard />
            </ChatsShortcuts>
          }
          emptyState={
            <ChatsEmptyState>
              <InviteTeamButton />
            </ChatsEmptyState>
          }
        />
      )}
    </Screen>
  );
}
