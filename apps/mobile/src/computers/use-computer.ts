import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  COMPUTER_POLL_INTERVAL_MS,
  type Computer,
  type ComputerDetail,
  type ComputerList,
} from '@wardroom/contracts/computers';
import type { ApiClient } from '../api/api-client';
import { refreshQueries } from '../api/query-client';
import { useServices } from '../services/context';
import { useTeamName } from '../teams/use-teams';
import { computerQueryKeys } from './query-keys';
import { mergeComputer, useComputerList } from './use-computer-list';

/** A computer with what decides whether the user can control it. */
export type ComputerAccess = Pick<ComputerDetail, 'computer' | 'link' | 'role' | 'teamName'>;

/** Reads one computer from its team's list, which it fetches only if a poll is overdue. */
export function useComputer(
  teamId: string | undefined,
  computerId: string | undefined,
): { access: ComputerAccess | undefined; listQuery: UseQueryResult<ComputerList> } {
  const listQuery = useComputerList(teamId, COMPUTER_POLL_INTERVAL_MS);
  const teamName = useTeamName(teamId) ?? '';
  const { computers, links, role } = listQuery.data ?? {};
  const computer = computers?.find(({ id }) => id === computerId);
  const link = links?.find(({ id }) => id === computer?.linkId);
  return { access: computer && link && role && { computer, link, role, teamName }, listQuery };
}

export type ComputerMutation<Input = void> = UseMutationResult<Computer, Error, Input>;

/** For a request that returns the changed computer. The callbacks also run after an unmount. */
export function useComputerMutation<Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Computer>,
  callbacks: { onSuccess?: (computer: Computer) => void; onError?: (error: Error) => void } = {},
): ComputerMutation<Input> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess(computer) {
      mergeComputer(queryClient, computer);
      callbacks.onSuccess?.(computer);
    },
    onError(error) {
      // After a conflict or a lost response, the cached computer is probably out of date.
      void refreshQueries(queryClient, computerQueryKeys.all);
      callbacks.onError?.(error);
    },
  });
}
