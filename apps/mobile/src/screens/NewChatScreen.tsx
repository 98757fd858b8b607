import type { PublicProfile } from '@wardroom/contracts/common';
import { ListGroup, ListRow, Screen, Spinner } from '@wardroom/design';
import Compass from 'lucide-react-native/icons/compass';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UserAvatar } from '../attachments/UserAvatar';
import { ContactList } from '../chat/groups/contacts/ContactList';
import { useOpenDirectConversation } from '../chat/use-open-direct-conversation';
import type { ScreenProps } from './routes';
import { ScreenHeader } from '../shell/ScreenHeader';
import { InviteTeamButton } from '../teams/InviteTeamButton';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactElement {
  const { t } = useTranslation();
  const {
    mutate: openConversation,
    isPending,
    variables: peerId,
  } = useOpenDirectConversation('replace');

  const renderContact = (contact: PublicProfile): ReactElement => (
    <ListRow
      aria-label={contact.displayName}
      leading={<UserAvatar profile={contact} />}
      title={contact.displayName}
      trailing={isPending && contact.id === peerId && <Spinner />}
      disabled={isPending}
      onPress={() => openConversation(contact.id)}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('chat.list.newChat')} />
      <ContactList
        renderContact={renderContact}
        emptyAction={<InviteTeamButton />}
        shortcuts={
          <ListGroup>
            <ListRow
              icon={Users}
              tone="accent"
              title={t('chat.list.newGroup')}
              hasChevron
              onPress={() => navigation.replace('NewGroup')}
            />
            <ListRow
              icon={Compass}
              tone="accent"
              title={t('chat.list.discoverPeople')}
              hasChevron
              onPress={() => navigation.navigate('Discover')}
            />
          </ListGroup>
        }
      />
    </Screen>
  );
}
