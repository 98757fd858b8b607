import { useNavigation } from '@react-navigation/native';
import { TEAM_MANAGER_ROLES } from '@wardroom/contracts/teams';
import { Button } from '@wardroom/design';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeams } from './use-teams';

/** Opens the invite form, after Create team if the user manages no team. Otherwise they choose one. */
export function InviteTeamButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const managedTeams = useTeams().data?.filter(team => TEAM_MANAGER_ROLES.includes(team.role));

  function startInvite(): void {
    const onlyTeam = managedTeams?.length === 1 ? managedTeams[0] : undefined;
    if (onlyTeam) navigation.navigate('InviteMember', { teamId: onlyTeam.id });
    else if (managedTeams?.length === 0) navigation.navigate('CreateTeam', { next: 'invite' });
    else navigation.navigate('Tabs', { screen: 'Teams' }, { pop: true });
  }

  return (
    <Button
      icon={UserPlus}
      label={t('chat.list.inviteTeam')}
      variant="secondary"
      onPress={startInvite}
    />
  );
}
