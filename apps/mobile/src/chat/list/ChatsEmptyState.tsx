import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '@wardroom/design';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartTeamInvite } from '../../teams/use-start-team-invite';

export function ChatsEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startInvite = useStartTeamInvite();
  return (
    <EmptyState
      icon={MessageCircleMore}
      title={t('chat.list.emptyTitle')}
      message={t('chat.list.emptyMessage')}
    >
      <Button
        icon={Compass}
        label={t('chat.list.discoverPeople')}
        onPress={() => navigation.navigate('Discover')}
      />
      <Button
        icon={UserPlus}
        label={t('chat.list.inviteTeam')}
        variant="secondary"
        onPress={startInvite}
      />
    </EmptyState>
  );
}
