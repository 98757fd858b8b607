import {
  COMPUTER_POLL_INTERVAL_MS,
  type ComputerDetail,
  type ComputerList,
} from '@wardroom/contracts/computers';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTeams } from '../teams/use-teams';
import { useComputerList } from './use-computer-list';

/** A computer with what decides whether the user can control it. */
export type ComputerAccess = Pick<ComputerDetail, 'computer' | 'link' | 'role' | 'teamName'>;

/** Reads one computer from its team's list, which it fetches only if a poll is overdue. */
export function useComputer(
  teamId: string | undefined,
  computerId: string,
): { access: ComputerAccess | undefined; listQuery: UseQueryResult<ComputerList> } {
  const listQuery = useComputerList(teamId, COMPUTER_POLL_INTERVAL_MS);
  const teamName = useTeams(Infinity).data?.find(({ id }) => id === teamId)?.name ?? '';
  const { computers, link, role } = listQuery.data ?? {};
  const computer = computers?.find(({ id }) => id === computerId);
  return {
    access: computer && link && role ? { computer, link, role, teamName } : undefined,
    listQuery,
  };
}
