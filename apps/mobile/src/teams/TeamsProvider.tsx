import { invitesUpdatedEvent, teamUpdatedEvent } from '@wardroom/contracts/teams';
import type { ReactNode } from 'react';
import { useRefreshOnReconnect, useSocketEvent } from '../services/api-hooks';
import { useRefreshTeams } from './use-teams';

interface TeamsProviderProps {
  children: ReactNode;
}

/** Keeps the team queries current, whichever screen is open. */
export function TeamsProvider({ children }: TeamsProviderProps): ReactNode {
  const refreshTeams = useRefreshTeams();
  useSocketEvent(teamUpdatedEvent, () => void refreshTeams());
  useSocketEvent(invitesUpdatedEvent, () => void refreshTeams());
  useRefreshOnReconnect(() => void refreshTeams());
  return children;
}
