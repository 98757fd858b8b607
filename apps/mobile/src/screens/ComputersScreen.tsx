import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { canManageProviderLink } from '@wardroom/contracts/computers';
import { IconButton, Screen } from '@wardroom/design';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plug from 'lucide-react-native/icons/plug';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoTeamState } from '../computers/list/EmptyStates';
import { ListSkeleton } from '../computers/list/ListSkeleton';
import { TeamComputers } from '../computers/list/TeamComputers';
import { useSelectedTeam } from '../computers/list/use-selected-team';
import { useComputerListSelector } from '../computers/use-computer-list';
import { QueryFallback } from '../shell/QueryFallback';
import { SearchableTabHeader } from '../shell/SearchableTabHeader';
import { useTeams } from '../teams/use-teams';
import type { TabParams } from './routes';

export function ComputersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabNavigation = useNavigation<NavigationProp<TabParams, 'Computers'>>();
  const teamsQuery = useTeams();
  const teams = teamsQuery.data ?? [];
  const team = useSelectedTeam(teams, useRoute<RouteProp<TabParams, 'Computers'>>().params?.teamId);
  const hasComputers =
    useComputerListSelector(team?.id, list => list.computers.length > 0).data ?? false;
  const [searchText, setSearchText] = useState('');

  function renderContent(): ReactElement {
    if (team) {
      return (
        <TeamComputers
          key={team.id}
          team={team}
          teams={teams}
          onSelectTeam={teamId => tabNavigation.setParams({ teamId })}
          searchText={searchText}
          onClearSearch={() => setSearchText('')}
        />
      );
    }
    if (teamsQuery.data?.length === 0) return <NoTeamState />;
    return <QueryFallback query={teamsQuery} skeleton={<ListSkeleton />} />;
  }

  return (
    <Screen>
      <SearchableTabHeader
        title={t('tabs.Computers')}
        searchLabel={t('computers.list.search')}
        canSearch={hasComputers}
        searchText={searchText}
        onChangeSearchText={setSearchText}
      >
        {team && hasComputers && (
          <IconButton
            icon={ChartColumn}
            variant="raised"
            label={t('usage.title')}
            onPress={() => navigation.navigate('Usage', { teamId: team.id })}
          />
        )}
        {team && canManageProviderLink(team.role) && (
          <IconButton
            icon={Plug}
            variant="raised"
            label={t('providers.title')}
            onPress={() => navigation.navigate('ProviderAccounts', { teamId: team.id })}
          />
        )}
      </SearchableTabHeader>
      {renderContent()}
    </Screen>
  );
}
