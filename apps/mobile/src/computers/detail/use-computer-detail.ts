import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getComputerEndpoint, type ComputerDetail } from '@wardroom/contracts/computers';
import { hasErrorCode } from '../../api/api-error';
import { useServices } from '../../services/context';
import { computerQueryKeys } from '../query-keys';
import { useComputer, type ComputerAccess } from '../use-computer';
import { getCachedComputers, mergeComputer } from '../use-computer-list';

/** What the detail screen shows beyond the team's list. */
export type DetailFields = Pick<ComputerDetail, 'activity'> & { teamId: string };

interface ComputerDetailState {
  access: ComputerAccess | undefined;
  /** Null when the computer does not exist or the user may not see it. */
  detail: DetailFields | null | undefined;
  /** The query whose failure or loading state the screen shows. */
  query: UseQueryResult;
}

/** A computer in a cached list is available at once, also offline. */
export function useComputerDetail(computerId: string): ComputerDetailState {
  const { api, queryClient } = useServices();
  const detailQuery = useQuery({
    queryKey: computerQueryKeys.getDetailKey(computerId),
    async queryFn() {
      try {
        const params = { computerId };
        const { computer, activity } = await api.request(getComputerEndpoint, {
          params,
          query: {},
        });
        mergeComputer(queryClient, computer);
        return { teamId: computer.teamId, activity };
      } catch (error) {
        // A deep link can carry a malformed id.
        if (hasErrorCode(error, 'not_found', 'invalid_request')) return null;
        throw error;
      }
    },
    enabled: useIsFocused(),
  });
  const detail = detailQuery.data;
  const { teamId } =
    detail ?? getCachedComputers(queryClient).find(({ id }) => id === computerId) ?? {};
  const { access, listQuery } = useComputer(teamId, computerId);
  return { access, detail, query: listQuery.isError ? listQuery : detailQuery };
}
