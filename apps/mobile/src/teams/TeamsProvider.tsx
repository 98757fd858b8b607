import { invitesUpdatedEvent, teamUpdatedEvent } from '@wardroom/contracts/teams';
import type { ReactNode } from 'react';
import { useSocketEvent, useSocketReady } from '../api/hooks';
import { useServices } from '../services/context';
import { teamQueryKeys } from './query-keys';

interface TeamsProviderProps {
  children: ReactNode;
}

/** Keeps the team queries current. */
export function TeamsProvider({ children }: TeamsProviderProps): ReactNode {
  const { queryClient } = useServices();
  const refreshTeams = (): void =>
    void queryClient.invalidateQueries({ queryKey: teamQueryKeys.all });
  useSocketEvent(teamUpdatedEvent, refreshTeams);
  useSocketEvent(invitesUpdatedEvent, refreshTeams);
  useSocketReady(refreshTeams);
  return children;
}
