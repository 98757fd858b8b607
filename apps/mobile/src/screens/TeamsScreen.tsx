import { useNavigation } from '@react-navigation/native';
import { IconButton, Screen, TabHeader } from '@wardroom/design';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamComputerChips, useComputerSummaries } from '../computers/TeamComputerChips';
import { TeamList } from '../teams/TeamList';

export function TeamsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaries = useComputerSummaries();
  return (
    <Screen>
      <TabHeader title={t('tabs.Teams')}>
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('teams.newTeam')}
          onPress={() => navigation.navigate('CreateTeam')}
        />
      </TabHeader>
      <TeamList
        renderTeamStatus={teamId => (
          <TeamComputerChips summary={summaries?.find(summary => summary.teamId === teamId)} />
        )}
      />
    </Screen>
  );
}
