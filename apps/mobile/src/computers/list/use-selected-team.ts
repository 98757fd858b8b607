import type { Team } from '@wardroom/contracts/teams';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import type { Preference } from '../../database/preferences';
import { usePreference } from '../../services/use-preference';

const SELECTED_TEAM_ID: Preference<string | null> = {
  key: 'selectedTeamId',
  schema: z.string(),
  defaultValue: null,
};

/** The team that the route names, else the one last shown, else the first. Undefined while loading. */
export function useSelectedTeam(teams: Team[], routeTeamId: string | undefined): Team | undefined {
  const [storedTeamId, setStoredTeamId] = usePreference(SELECTED_TEAM_ID);

  const storeTeamId = useEffectEvent(setStoredTeamId);
  useEffect(() => {
    if (routeTeamId) storeTeamId(routeTeamId);
  }, [routeTeamId]);

  const teamId = routeTeamId ?? storedTeamId;
  return teamId === undefined ? undefined : (teams.find(({ id }) => id === teamId) ?? teams[0]);
}
