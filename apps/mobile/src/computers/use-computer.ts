import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Computer, ComputerDetail } from '@wardroom/contracts/computers';
import type { ApiClient } from '../api/api-client';
import { refreshQueries } from '../api/query-client';
import { useServices } from '../services/context';
import { useTeamName } from '../teams/use-teams';
import { computerQueryKeys } from './query-keys';
import { mergeComputer, useComputerListSelector } from './use-computer-list';

/** A computer with what decides whether the user can control it. */
export type ComputerAccess = Pick<ComputerDetail, 'computer' | 'link' | 'role' | 'teamName'>;

/** Reads one computer from its team's list, which it fetches only if a poll is overdue. */
export function useComputer(
  teamId: string | undefined,
  computerId: string | undefined,
): { access: ComputerAccess | undefined; listQuery: UseQueryResult<Pick<ComputerAccess, 'role'>> } {
  const listQuery = useComputerListSelector(teamId, list => {
    const computer = list.computers.find(({ id }) => id === computerId);
    return {
      computer,
      link: list.links.find(({ id }) => id === computer?.linkId),
      role: list.role,
    };
  });
  const teamName = useTeamName(teamId) ?? '';
  const { computer, link, role } = listQuery.data ?? {};
  return { access: computer && link && role && { computer, link, role, teamName }, listQuery };
}

export type ComputerMutation<Input = void> = UseMutationResult<Computer, Error, Input>;

/** For a request that returns the changed computer. The callbacks also run after an unmount. */
export function useComputerMutation<Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Computer>,
  callbacks: {
    onSuccess?: (computer: Computer) => void;
    onError?: (error: Error, input: Input) => void;
  } = {},
): ComputerMutation<Input> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess(computer) {
      mergeComputer(queryClient, computer);
      callbacks.onSuccess?.(computer);
    },
    onError(error, input) {
      // After a conflict or a lost response, the cached computer is probably out of date.
      void refreshQueries(queryClient, computerQueryKeys.all);
      callbacks.onError?.(error, input);
    },
  });
}
