import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { Team } from '@wardroom/contracts/teams';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import type { Preference } from '../../database/preferences';
import { usePreference } from '../../services/use-preference';
import type { TabParams } from '../../screens/routes';

const SELECTED_TEAM_ID: Preference<string | null> = {
  key: 'selectedTeamId',
  schema: z.string(),
  defaultValue: null,
};

/** The team that the route names, else the one last shown, else the first. Undefined while loading. */
export function useSelectedTeam(teams: Team[]): [Team | undefined, (teamId: string) => void] {
  const navigation = useNavigation<NavigationProp<TabParams, 'Computers'>>();
  const routeTeamId = useRoute<RouteProp<TabParams, 'Computers'>>().params?.teamId;
  const [storedTeamId, setStoredTeamId] = usePreference(SELECTED_TEAM_ID);

  const storeTeamId = useEffectEvent(setStoredTeamId);
  useEffect(() => {
    if (routeTeamId) storeTeamId(routeTeamId);
  }, [routeTeamId]);

  const teamId = routeTeamId ?? storedTeamId;
  const team =
    teamId === undefined ? undefined : (teams.find(({ id }) => id === teamId) ?? teams[0]);
  return [team, selectedId => navigation.setParams({ teamId: selectedId })];
}
