import { useNavigation } from '@react-navigation/native';
import { IconButton, Screen } from '@wardroom/design';
import Compass from 'lucide-react-native/icons/compass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssistantCard } from '../assistant/AssistantCard';
import { ChatsShortcuts } from '../chat/list/ChatsShortcuts';
import { ConversationList } from '../chat/list/ConversationList';
import { SearchableTabHeader } from '../shell/SearchableTabHeader';
import { InviteTeamButton } from '../teams/InviteTeamButton';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen>
      <SearchableTabHeader
        title={t('tabs.Chats')}
        searchLabel={t('chat.list.search')}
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
      <ConversationList
        searchText={searchText}
        header={
          <ChatsShortcuts>
            <AssistantCard />
          </ChatsShortcuts>
        }
        emptyAction={<InviteTeamButton />}
      />
    </Screen>
  );
}
