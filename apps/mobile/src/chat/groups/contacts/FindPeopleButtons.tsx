import { useNavigation } from '@react-navigation/native';
import { Button } from '@wardroom/design';
import Compass from 'lucide-react-native/icons/compass';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartTeamInvite } from '../../../teams/use-start-team-invite';

/** The two ways to get a contact. */
export function FindPeopleButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startInvite = useStartTeamInvite();
  return (
    <>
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
    </>
  );
}
